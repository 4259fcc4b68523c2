import { Directory, File } from 'expo-file-system'
import { Platform } from 'react-native'

import { cachedExport, deleteQuietly } from '@/device/files/cache'
import { fillAndCheck } from '@/device/files/folderCopy'
import type { KeptFolders } from '@/device/types'
import { nullIfDismissed, unlessBusy } from '@/device/unlessBusy'

const onAndroid: KeptFolders = {
  pick: unlessBusy(null, async () => (await Directory.pickDirectoryAsync().catch(nullIfDismissed))?.uri ?? null),
  // An address ends with the folder's path, such as `primary%3ADocuments%2FFarm/`.
  nameOf: (folder) => decodeURIComponent(folder).split(/[:/]/).filter(Boolean).pop() ?? '',
  exists: (folder) => new Directory(folder).exists,
  hasFile: (address) => new File(address).exists,
  create: (folder, { name, mimeType }) => new Directory(folder).createFile(name, mimeType).uri,
  fill: (address, { name }) => fillAndCheck(cachedExport(name), new File(address)),
  remove({ address, size }) {
    const file = new File(address)
    if (size === undefined || file.size === size) deleteQuietly(file)
  },
}

/** Android's picker grants a folder for good. On iOS expo-file-system keeps no bookmark, so a restart loses it. */
export const keptFolders: KeptFolders | null = Platform.OS === 'android' ? onAndroid : null
