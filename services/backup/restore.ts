import { countDrafts, selectContents } from '@/db/backup/contents'
import { replaceAllRecords } from '@/db/backup/replaceAllRecords'
import { deleteSafetyCopy, restoreDrafts, selectSafetyCopies, writeSafetyCopy } from '@/db/backup/safetyCopies'
import type { Book } from '@/db/engine/book'
import { writePreferences } from '@/db/engine/changes'
import { inTransaction, type Driver } from '@/db/engine/driver'
import type { Reader } from '@/db/engine/reader'
import type { Backup } from '@/domain/backup/checkRecords'
import { contentsOf, holdsRecords, totalRows, type Contents } from '@/domain/backup/contents'
import { newSeries } from '@/domain/backup/dailyBackup'
import { copyToDrop, holdsUnsaved, type RestoreSource, type SafetyCopy } from '@/domain/backup/safetyCopies'
import { isBehind } from '@/domain/backup/status'
import type { Moment } from '@/domain/days'
import type { Preferences } from '@/domain/preferences'
import { progressCounter, type OnProgress } from '@/services/backup/progress'

/** What a restore would replace. */
export interface Replaced {
  contents: Contents
  drafts: number
  /** Some change is in no backup, not even a daily one. */
  behind: boolean
}

export const readSafetyCopies = selectSafetyCopies

/** Null for a book that was never used, which has nothing to lose. */
export async function readReplaced(db: Reader): Promise<Replaced | null> {
  const [contents, drafts, preferences] = await Promise.all([selectContents(db), countDrafts(db), db.preferences()])
  const { changeCount, dailySeries } = preferences
  if (changeCount === 0 && drafts === 0 && !holdsRecords(contents)) return null
  return { contents, drafts, behind: isBehind(preferences) && dailySeries?.heldCount !== changeCount }
}

/** A file is a backup of its own records. A safety copy's records are as well backed up as they were before. */
function preferencesAfter(
  old: Preferences,
  backup: Backup,
  copy: SafetyCopy | undefined,
  now: Moment,
): Partial<Preferences> {
  const changeCount = old.changeCount + 1
  return {
    changeCount,
    backedUpCount: copy?.behind ? 0 : changeCount,
    lastBackupAt: copy ? copy.lastBackupAt : backup.exportedAt,
    firstChangeAt: old.firstChangeAt ?? now,
    linkUses: [],
    dailySeries: old.dailySeries && newSeries(old.dailySeries.folder, changeCount, old.dailySeries),
  }
}

interface Restoring {
  now: Date
  from?: RestoreSource
  /** The number of the safety copy that the farmer has agreed to lose. */
  mayDrop?: number
  onProgress?: OnProgress
}

/** A restore that would drop a copy which holds something unsaved changes nothing until the farmer agrees. */
type RestoreOutcome = { restored: true } | { restored: false; wouldDrop: SafetyCopy }

/** Keeps a safety copy and replaces all records, in one transaction. */
export function restoreBackup(
  book: Book,
  backup: Backup,
  { now, from = 'file', mayDrop, onProgress }: Restoring,
): Promise<RestoreOutcome> {
  async function restore(driver: Driver, db: Reader): Promise<RestoreOutcome> {
    const [old, replaced, copies] = await Promise.all([db.preferences(), readReplaced(db), selectSafetyCopies(db)])
    const dropped = copyToDrop(copies, from)
    if (dropped && holdsUnsaved(dropped) && dropped.number !== mayDrop) return { restored: false, wouldDrop: dropped }

    const takenAt = now.toISOString()
    const broughtBack = copies.find(({ number }) => number === from)
    const rows = totalRows(contentsOf(backup.tables)) + (replaced ? totalRows(replaced.contents) : 0)
    const count = progressCounter(rows, onProgress)
    if (dropped) await deleteSafetyCopy(driver, dropped.number)
    if (replaced) await writeSafetyCopy(driver, db, takenAt, count)
    await replaceAllRecords(driver, backup.tables, count)
    if (broughtBack) {
      await restoreDrafts(driver, broughtBack.number)
      await deleteSafetyCopy(driver, broughtBack.number)
    }
    await writePreferences(driver, preferencesAfter(old, backup, broughtBack, takenAt))
    return { restored: true }
  }

  return book.rewriteAll((driver, db) => inTransaction(driver, () => restore(driver, db)))
}
