import { openShareSheet } from '@/device/files/browserShare'
import { safeFileName } from '@/device/files/fileName'
import type { ClearExportFiles, DiscardExportFile, SaveToFolder, ShareFile, WriteExportFile } from '@/device/types'

const cache = new Map<string, { file: File; url: string }>()

function forget(name: string): void {
  const cached = cache.get(name)
  if (cached) URL.revokeObjectURL(cached.url)
  cache.delete(name)
}

export const writeExportFile: WriteExportFile = async (requestedName, mimeType, fill) => {
  const name = safeFileName(requestedName)
  forget(name)
  // A blob for each piece keeps the text out of the script's heap.
  const pieces: Blob[] = []
  await fill((text) => pieces.push(new Blob([text])))
  const file = new File(pieces, name, { type: mimeType })
  cache.set(name, { file, url: URL.createObjectURL(file) })
  return { name, mimeType }
}

export const shareFile: ShareFile = async ({ name }, dialogTitle) => {
  const cached = cache.get(name)
  return cached && (await openShareSheet({ files: [cached.file], title: dialogTitle })) ? 'opened' : 'unavailable'
}

export const saveToFolder: SaveToFolder = async ({ name }) => {
  const cached = cache.get(name)
  if (!cached) throw new Error(`${name} is no longer in the cache`)
  Object.assign(document.createElement('a'), { href: cached.url, download: name }).click()
  return 'saved'
}

export const discardExportFile: DiscardExportFile = ({ name }) => forget(name)

export const clearExportFiles: ClearExportFiles = async () => [...cache.keys()].forEach(forget)
