import { MAX_BACKUP_BYTES } from '@/constants/limits'
import { forEachPiece, selectPiece } from '@/db/backup/backupText'
import { selectContents } from '@/db/backup/contents'
import type { Book } from '@/db/engine/book'
import { prefer } from '@/db/engine/changes'
import type { Reader } from '@/db/engine/reader'
import type { ExportFile, WriteExportFile } from '@/device/types'
import { totalRows } from '@/domain/backup/contents'
import type { Language } from '@/domain/choices'
import { dayAt, type Day, type Moment } from '@/domain/days'
import { backupStatus, type BackupStatus } from '@/domain/preferences'
import { rowCounter, type OnProgress } from '@/services/backup/progress'

/** A backup in the export cache, which protects nothing until it has left the app. */
interface Snapshot {
  file: ExportFile
  takenAt: Moment
  changeCount: number
  /** A restore would refuse it. */
  tooLarge: boolean
}

export async function readBackupStatus(db: Reader, today: Day): Promise<BackupStatus> {
  return backupStatus(await db.preferences(), today)
}

export function writeBackup(
  book: Book,
  writeFile: WriteExportFile,
  { now, language, onProgress }: { now: Date; language: Language; onProgress?: OnProgress },
): Promise<Snapshot> {
  return book.read(async (db) => {
    const takenAt = now.toISOString()
    const { changeCount } = await db.preferences()
    const count = rowCounter(totalRows(await selectContents(db)), onProgress)
    let size = 0
    const file = await writeFile(`khet-bahi-backup-${dayAt(now)}.json`, 'application/json', (append) =>
      forEachPiece(db, { exportedAt: takenAt, language }, async (piece) => {
        const { text, bytes } = await selectPiece(db, piece)
        append(text)
        size += bytes
        count(piece.rows)
      }),
    )
    return { file, takenAt, changeCount, tooLarge: size > MAX_BACKUP_BYTES }
  })
}

/** For a snapshot that is known to be saved or sent. What was entered after it still needs a backup. */
export async function countBackup(book: Book, { takenAt, changeCount }: Snapshot): Promise<void> {
  await book.commit([prefer({ lastBackupAt: takenAt, backedUpCount: changeCount })])
}
