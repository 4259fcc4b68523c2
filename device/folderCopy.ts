import { File, FileMode, type Directory } from 'expo-file-system'

import { deleteQuietly } from '@/device/cache'
import { freeFileName } from '@/device/fileName'
import type { ExportFile } from '@/device/types'

const PIECE_BYTES = 4 * 1024 * 1024

// An Android folder belongs to a document provider. `copy` does not say which document it made there, and a handle
// opened on one never closes its descriptor, so the pieces go through `write`.
async function writeInPieces(source: File, target: File): Promise<void> {
  const size = source.size
  const reader = source.open(FileMode.ReadOnly)
  try {
    for (let offset = 0; offset < size; offset += PIECE_BYTES) {
      target.write(reader.readBytes(PIECE_BYTES), { append: offset > 0 })
      // Each write blocks, so the screen gets a turn between them.
      if (offset + PIECE_BYTES < size) await new Promise((resolve) => setTimeout(resolve))
    }
  } finally {
    reader.close()
  }
}

/** Leaves either a whole copy of `source` in the folder, or nothing. */
export async function copyToFolder(source: File, folder: Directory, { name, mimeType }: ExportFile): Promise<void> {
  if (!source.exists) throw new Error(`${name} is no longer in the cache`)

  const hasProvider = folder.uri.startsWith('content:')
  const isTaken = (candidate: string): boolean => new File(folder, candidate).exists
  // A provider numbers a repeated name by itself; on iOS it would be an error.
  const target = hasProvider ? folder.createFile(name, mimeType) : new File(folder, freeFileName(name, isTaken))
  try {
    await (hasProvider ? writeInPieces(source, target) : source.copy(target))
    if (target.size !== source.size) throw new Error(`Saved ${target.size} of ${source.size} bytes of ${name}`)
  } catch (error) {
    deleteQuietly(target)
    throw error
  }
}
