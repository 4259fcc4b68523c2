import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode } from 'expo-file-system'

import { deleteQuietly } from '@/device/files/cache'
import type { PickedFile, PickFile } from '@/device/types'
import { unlessBusy } from '@/device/unlessBusy'

async function readBytes(file: File, offset: number, length: number): Promise<Uint8Array> {
  // Reading blocks, so the screen gets a turn between the pieces.
  if (offset > 0) await new Promise((resolve) => setTimeout(resolve))
  const handle = file.open(FileMode.ReadOnly)
  try {
    handle.offset = offset
    return handle.readBytes(length)
  } finally {
    handle.close()
  }
}

export const pickFile: PickFile = unlessBusy(null, async (): Promise<PickedFile | null> => {
  // Messengers relabel JSON as they like, and the picker greys out whatever does not match the type.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
  if (!assets?.[0]) return null

  const copy = new File(assets[0].uri)
  return {
    name: assets[0].name,
    // The picker's own figure comes from the file's provider, and may be missing.
    size: copy.size,
    readBytes: (offset, length) => readBytes(copy, offset, length),
    discard: () => deleteQuietly(copy),
  }
})
