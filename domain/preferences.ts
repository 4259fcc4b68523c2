import { countDays, dayAt, type Day, type Moment } from '@/domain/days'
import type { LinkUse } from '@/domain/entries/firstLink'

/** About the records that the last restore replaced. */
export interface SafetyCopy {
  takenAt: Moment
  /** When those records were last backed up. */
  lastBackupAt: Moment | null
}

/** What the app remembers beside the records. */
export interface Preferences {
  /** The crops and animals lately used or added, the latest first. */
  linkUses: readonly LinkUse[]
  /** Rises with every change to the records, so "anything new since?" needs no clock. */
  changeCount: number
  firstChangeAt: Moment | null
  lastBackupAt: Moment | null
  /** The `changeCount` that the last backup holds. */
  backedUpCount: number
  /** The `changeCount` just after a file was restored. */
  restoredCount: number | null
  safetyCopy: SafetyCopy | null
  /** Ties a PIN in secure storage to this database, and is null while there is none. It tells nothing of the digits. */
  lockId: string | null
  /** All data was deleted, and the file has not been rewritten since. */
  tracesLeft: boolean
}

export const NO_PREFERENCES: Preferences = {
  linkUses: [],
  changeCount: 0,
  firstChangeAt: null,
  lastBackupAt: null,
  backedUpCount: 0,
  restoredCount: null,
  safetyCopy: null,
  lockId: null,
  tracesLeft: false,
}

const REMIND_AFTER_DAYS = 14

export interface BackupStatus {
  lastDay: Day | null
  /** Some records are in no backup. */
  behind: boolean
  due: boolean
}

export const isBehind = ({ changeCount, backedUpCount }: Preferences): boolean => changeCount > backedUpCount

export function backupStatus(preferences: Preferences, today: Day): BackupStatus {
  const { lastBackupAt, firstChangeAt } = preferences
  const lastDay = lastBackupAt === null ? null : dayAt(new Date(lastBackupAt))
  const since = lastDay ?? (firstChangeAt === null ? today : dayAt(new Date(firstChangeAt)))
  // Either way round: a backup stamped by a clock that ran a year fast must not silence the reminder for a year.
  const age = Math.max(countDays(since, today), countDays(today, since)) - 1
  const behind = isBehind(preferences)
  return { lastDay, behind, due: behind && age >= REMIND_AFTER_DAYS }
}

/** The records are only what a file brought, so the copy from before that restore is the one worth keeping. */
export function keepsSafetyCopy({ safetyCopy, restoredCount, changeCount }: Preferences): boolean {
  return safetyCopy !== null && restoredCount === changeCount
}
