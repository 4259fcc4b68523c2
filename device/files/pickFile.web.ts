import { getDocumentAsync } from 'expo-document-picker'

import type { PickFile } from '@/device/types'

export const pickFile: PickFile = async () => {
  // With `base64` left on, the picker reads the whole file before its size can be checked.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false })
  if (!assets?.[0]?.file) return null

  const { file, uri } = assets[0]
  return {
    name: file.name,
    size: file.size,
    readBytes: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  }
}
