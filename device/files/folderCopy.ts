import { File, FileMode, type Directory } from 'expo-file-system'
import { AppState } from 'react-native'

import { deleteQuietly } from '@/device/files/cache'
import { freeFileName } from '@/device/files/fileName'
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
      // Each write blocks, so the screen gets a turn between them. In the background, Android's timers stand still.
      const pauses = offset + PIECE_BYTES < size && AppState.currentState !== 'background'
      if (pauses) await new Promise((resolve) => setTimeout(resolve))
    }
  } finally {
    reader.close()
  }
}

const hasProvider = ({ uri }: File | Directory): boolean => uri.startsWith('content:')

/** Copies `source` to `target` and reads it back. Resolves to its size, or rejects and leaves no `target`. */
export async function fillAndCheck(source: File, target: File): Promise<number> {
  try {
    await (hasProvider(target) ? writeInPieces(source, target) : source.copy(target))
    const { md5 } = target
    if (md5 === null || md5 !== source.md5) throw new Error('The saved file does not read back as it was written')
    return source.size
  } catch (error) {
    deleteQuietly(target)
    throw error
  }
}

/** Leaves either a whole copy of `source` in the folder, or nothing. */
export async function copyToFolder(source: File, folder: Directory, { name, mimeType }: ExportFile): Promise<void> {
  if (!source.exists) throw new Error(`${name} is no longer in the cache`)

  const isTaken = (candidate: string): boolean => new File(folder, candidate).exists
  // A provider numbers a repeated name by itself; on iOS it would be an error.
  const target = hasProvider(folder) ? folder.createFile(name, mimeType) : new File(folder, freeFileName(name, isTaken))
  await fillAndCheck(source, target)
}
