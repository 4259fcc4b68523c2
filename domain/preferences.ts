import type { Link, Moment } from '@/domain/records'

/** What the app remembers beside the records. */
export interface Preferences {
  /** The crop or animal last used or created. */
  lastLink: Link | null
  lastBackupAt: Moment | null
  /** Rises with every change to the records, so "anything new since?" needs no clock. */
  changeCount: number
  firstChangeAt: Moment | null
}

export const NO_PREFERENCES: Preferences = { lastLink: null, lastBackupAt: null, changeCount: 0, firstChangeAt: null }
