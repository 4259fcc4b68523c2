import type { Book } from '@/db/engine/book'
import { prefer } from '@/db/engine/changes'
import type { Reader } from '@/db/engine/reader'
import type { WriteExportFile } from '@/device/types'
import { backupStatus, type BackupStatus } from '@/domain/backup/status'
import type { Day } from '@/domain/days'
import { writeSnapshot, type Snapshot, type Snapshotting } from '@/services/backup/snapshot'

export async function readBackupStatus(db: Reader, today: Day): Promise<BackupStatus> {
  return backupStatus(await db.preferences(), today)
}

/** A backup that the farmer is waiting for. Writes wait for it, so nothing can interrupt it. */
export function writeBackup(book: Book, writeFile: WriteExportFile, options: Snapshotting): Promise<Snapshot> {
  return book.read((db) => writeSnapshot((query) => query(db), writeFile, options))
}

/** For a snapshot that is known to be saved or sent. What was entered after it still needs a backup. */
export async function countBackup(book: Book, { takenAt, changeCount }: Snapshot): Promise<void> {
  await book.commit([prefer({ lastBackupAt: takenAt, backedUpCount: changeCount })])
}
