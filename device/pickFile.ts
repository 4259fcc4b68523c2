import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

import { deleteQuietly } from '@/device/cache'
import { unlessBusy } from '@/device/dialogs'
import type { PickedFile, PickFile } from '@/device/types'

export const pickFile: PickFile = unlessBusy(null, async (): Promise<PickedFile | null> => {
  // Messengers relabel JSON as they like, and the picker greys out whatever does not match the type.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
  if (!assets?.[0]) return null

  const copy = new File(assets[0].uri)
  return {
    // The picker's own figure comes from the file's provider, and may be missing.
    size: copy.size,
    // Android's `text()` keeps a byte-order mark.
    readText: async () => new TextDecoder('utf-8', { fatal: true }).decode(await copy.bytes()),
    discard: () => deleteQuietly(copy),
  }
})
