import { Directory, FileMode } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { logError } from '@/device/errors/errorLog'
import { cachedExport, deleteQuietly, emptyCache } from '@/device/files/cache'
import { safeFileName } from '@/device/files/fileName'
import { copyToFolder } from '@/device/files/folderCopy'
import type {
  ClearExportFiles,
  DiscardExportFile,
  ExportFile,
  SaveToFolder,
  ShareFile,
  WriteExportFile,
} from '@/device/types'
import { nullIfDismissed, unlessBusy } from '@/device/unlessBusy'

export type { ExportFile }

export const writeExportFile: WriteExportFile = async (name, mimeType, fill) => {
  const exported = { name: safeFileName(name), mimeType }
  const file = cachedExport(exported.name)
  const encoder = new TextEncoder()
  try {
    file.create({ overwrite: true })
    // On iOS a handle reports a full disk as an error, where an appending `write` raises an Objective-C exception.
    const writer = file.open(FileMode.WriteOnly)
    try {
      await fill((text) => writer.writeBytes(encoder.encode(text)))
    } finally {
      writer.close()
    }
  } catch (error) {
    deleteQuietly(file)
    throw error
  }
  return exported
}

export const shareFile: ShareFile = unlessBusy('opened', async ({ name, mimeType }, dialogTitle) => {
  try {
    const file = cachedExport(name)
    // Android would open the sheet for a missing file, and fail only in the receiving app.
    if (!file.exists) return 'unavailable'
    // The receiver may read the file long after this resolves, so it stays until `clearExportFiles`.
    await shareAsync(file.uri, { mimeType, dialogTitle })
    return 'opened'
  } catch (error) {
    void logError('share', error)
    return 'unavailable'
  }
})

export const saveToFolder: SaveToFolder = unlessBusy('cancelled', async (file) => {
  const folder = await Directory.pickDirectoryAsync().catch(nullIfDismissed)
  if (!folder) return 'cancelled'
  await copyToFolder(cachedExport(file.name), folder, file)
  return 'saved'
})

export const discardExportFile: DiscardExportFile = ({ name }) => deleteQuietly(cachedExport(name))

export const clearExportFiles: ClearExportFiles = async () => emptyCache()
