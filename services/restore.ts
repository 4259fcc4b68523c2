import { MAX_BACKUP_BYTES } from '@/constants/limits'
import type { Book } from '@/db/book'
import { writePreferences } from '@/db/changes'
import { inTransaction } from '@/db/driver'
import { replaceRecords } from '@/db/replaceRecords'
import type { PickedFile } from '@/device/types'
import { readBackup, type Backup, type BackupReading } from '@/domain/backup'

/** Judges a file by its content alone. One that is too large is refused unread. */
export async function checkBackupFile(file: Pick<PickedFile, 'size' | 'readText'>): Promise<BackupReading> {
  if (file.size > MAX_BACKUP_BYTES) return { ok: false, fault: { cause: 'tooLarge' } }
  return file.readText().then(readBackup, () => ({ ok: false, fault: { cause: 'unreadable' } }))
}

/** Replaces all records in one transaction. */
export function restoreBackup(book: Book, backup: Backup): Promise<void> {
  return book.overhaul((driver) =>
    inTransaction(driver, async () => {
      await replaceRecords(driver, backup.tables)
      await writePreferences(driver, { lastLink: null, lastBackupAt: backup.exportedAt })
    }),
  )
}
