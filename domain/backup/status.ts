import { countDays, dayAt, type Day } from '@/domain/days'
import type { Preferences } from '@/domain/preferences'

const REMIND_AFTER_DAYS = 14

export interface BackupStatus {
  /** Of the last backup made by hand. */
  lastDay: Day | null
  /** Some change is in no backup made by hand. */
  behind: boolean
  due: boolean
}

/** A daily backup does not count, since it is lost with the phone. */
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
