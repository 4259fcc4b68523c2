import type { ExportFile, SaveToFolder, ShareFile } from '@/device/types'

/** The ways in which a file leaves the app. `device/files/exportFiles` has both. */
interface FileOutlets {
  shareFile: ShareFile
  saveToFolder: SaveToFolder
}

/** Only 'saved' may be announced: a phone does not tell whether anything was sent from a sheet that 'opened'. */
export type Delivery = 'opened' | 'saved' | 'cancelled'

/** Opens the share sheet, or else saves to a folder that the farmer picks. Rejects if that save is not whole. */
export async function deliverFile(outlets: FileOutlets, file: ExportFile, dialogTitle: string): Promise<Delivery> {
  return (await outlets.shareFile(file, dialogTitle)) === 'opened' ? 'opened' : outlets.saveToFolder(file)
}
