import { Directory, File, Paths } from 'expo-file-system'

const EXPORTS = 'Exports'

// expo-print and expo-document-picker leave their copies in the last two if the app is killed before it tidies up.
const FOLDERS_WITH_RECORDS = [EXPORTS, 'Print', 'DocumentPicker']

/** Where the export of this name lives. The system may empty the cache at any time, so the folder is made on each use. */
export function cachedExport(name: string): File {
  const folder = new Directory(Paths.cache, EXPORTS)
  folder.create({ idempotent: true, intermediates: true })
  return new File(folder, name)
}

export function emptyCache(): void {
  for (const name of FOLDERS_WITH_RECORDS) {
    const folder = new Directory(Paths.cache, name)
    if (folder.exists) folder.delete()
  }
}

export function deleteQuietly(file: File): void {
  try {
    file.delete()
  } catch {
    // It is gone already, or tidying up failed, which must not hide the outcome of the work itself.
  }
}
