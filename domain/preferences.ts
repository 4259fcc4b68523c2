import type { DailySeries } from '@/domain/backup/dailyBackup'
import type { Day, Moment } from '@/domain/days'
import type { LinkUse } from '@/domain/entries/firstLink'
import type { Crew } from '@/domain/work/crews'

/** What the app remembers beside the records. */
export interface Preferences {
  /** The crops and animals lately used or added, the latest first. */
  linkUses: readonly LinkUse[]
  /** The crew that was marked last on each date saved lately. Attendance keeps no order, and a date reopens on it. */
  lastCrews: readonly (readonly [date: Day, crew: Crew])[]
  /** Rises with every change to the records, so "anything new since?" needs no clock. */
  changeCount: number
  firstChangeAt: Moment | null
  lastBackupAt: Moment | null
  /** The `changeCount` that the last backup made by hand holds. */
  backedUpCount: number
  /** Null while there is no daily backup to a folder. */
  dailySeries: DailySeries | null
  /** The farmer has turned the daily backup down, so Home no longer offers it. */
  dailyDeclined: boolean
  /** Ties a PIN in secure storage to this database, and is null while there is none. It tells nothing of the digits. */
  lockId: string | null
  /** All data was deleted, and the file has not been rewritten since. */
  tracesLeft: boolean
}

export const NO_PREFERENCES: Preferences = {
  linkUses: [],
  lastCrews: [],
  changeCount: 0,
  firstChangeAt: null,
  lastBackupAt: null,
  backedUpCount: 0,
  dailySeries: null,
  dailyDeclined: false,
  lockId: null,
  tracesLeft: false,
}
