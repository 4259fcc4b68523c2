import { MAX_BACKUP_BYTES } from '@/constants/limits'
import { selectContents } from '@/db/backup/contents'
import { replaceAllRecords } from '@/db/backup/replaceAllRecords'
import { selectSafetyCopy, writeSafetyCopy } from '@/db/backup/safetyCopy'
import type { Book } from '@/db/engine/book'
import { writePreferences } from '@/db/engine/changes'
import { inTransaction } from '@/db/engine/driver'
import type { Reader } from '@/db/engine/reader'
import type { PickedFile } from '@/device/types'
import { contentsOf, holdsRecords, totalRows, type Contents } from '@/domain/backup/contents'
import { readBackup, type Backup, type BackupReading } from '@/domain/backup/readBackup'
import { isBehind, keepsSafetyCopy, type Preferences, type SafetyCopy } from '@/domain/preferences'
import { rowCounter, type OnProgress } from '@/services/backup/progress'

export type RestoreSource = 'file' | 'safetyCopy'

/** What a restore would replace, and what would become of it. */
export interface Replaced {
  contents: Contents
  /** `taken`: it becomes the safety copy. `kept`: the earlier copy stays. `none`: there is nothing to lose. */
  copy: 'taken' | 'kept' | 'none'
  earlierCopy: SafetyCopy | null
  /** Some change is in no backup. */
  behind: boolean
}

const UNREADABLE: BackupReading = { ok: false, fault: { cause: 'unreadable' } }
const NOT_TEXT: BackupReading = { ok: false, fault: { cause: 'notText' } }

/** Judges a file by its content alone. One that is too large is refused unread. */
export async function checkBackupFile(file: Pick<PickedFile, 'size' | 'readText'>): Promise<BackupReading> {
  if (file.size > MAX_BACKUP_BYTES) return { ok: false, fault: { cause: 'tooLarge' } }
  return file.readText().then(readBackup, (error: Error) => (error.name === 'TypeError' ? NOT_TEXT : UNREADABLE))
}

export function checkSafetyCopy(book: Book): Promise<BackupReading> {
  return book.read(selectSafetyCopy).then(readBackup, () => UNREADABLE)
}

export async function readSafetyCopy(db: Reader): Promise<SafetyCopy | null> {
  return (await db.preferences()).safetyCopy
}

export async function readReplaced(db: Reader, from: RestoreSource): Promise<Replaced> {
  const [contents, preferences] = await Promise.all([selectContents(db), db.preferences()])
  const neverUsed = preferences.changeCount === 0 && !holdsRecords(contents)
  // Bringing the safety copy back is a swap, so that it cannot lose what was entered since.
  const copy = from === 'file' && keepsSafetyCopy(preferences) ? 'kept' : neverUsed ? 'none' : 'taken'
  return { contents, copy, earlierCopy: preferences.safetyCopy, behind: isBehind(preferences) }
}

/** A file is a backup of its own records. The safety copy's records may be in no file at all. */
function afterRestore(old: Preferences, backup: Backup, from: RestoreSource): Partial<Preferences> {
  const changeCount = old.changeCount + 1
  return from === 'file'
    ? { changeCount, restoredCount: changeCount, backedUpCount: changeCount, lastBackupAt: backup.exportedAt }
    : { changeCount, lastBackupAt: old.safetyCopy?.lastBackupAt ?? null }
}

/** Keeps a safety copy and replaces all records, in one transaction. */
export function restoreBackup(
  book: Book,
  backup: Backup,
  { now, from = 'file', onProgress }: { now: Date; from?: RestoreSource; onProgress?: OnProgress },
): Promise<void> {
  return book.rewriteAll((driver, db) =>
    inTransaction(driver, async () => {
      const takenAt = now.toISOString()
      const old = await db.preferences()
      const { contents, copy } = await readReplaced(db, from)
      const copying = copy === 'taken'
      const count = rowCounter(totalRows(contentsOf(backup.tables)) + (copying ? totalRows(contents) : 0), onProgress)
      if (copying) await writeSafetyCopy(driver, db, takenAt, count)
      await replaceAllRecords(driver, backup.tables, count)
      await writePreferences(driver, {
        ...afterRestore(old, backup, from),
        linkUses: [],
        firstChangeAt: old.firstChangeAt ?? takenAt,
        safetyCopy: copying ? { takenAt, lastBackupAt: old.lastBackupAt } : old.safetyCopy,
      })
    }),
  )
}
