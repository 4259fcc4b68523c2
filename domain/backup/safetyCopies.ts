import type { Moment } from '@/domain/days'

/** The records and drafts that a restore replaced. */
export interface SafetyCopy {
  /** Rises with each copy, so the newest is known without the clock. */
  number: number
  takenAt: Moment
  /** When those records were last backed up by hand. */
  lastBackupAt: Moment | null
  /** Some change to those records is in no backup made by hand. */
  behind: boolean
  drafts: number
}

/** A file, or the number of a safety copy. */
export type RestoreSource = 'file' | number

const MOST_COPIES = 3

/** The copy that must go when a restore takes a new one. One that is brought back makes room itself. */
export function copyToDrop(newestFirst: readonly SafetyCopy[], from: RestoreSource): SafetyCopy | null {
  return from === 'file' ? (newestFirst[MOST_COPIES - 1] ?? null) : null
}

/** No backup holds drafts. */
export const holdsUnsaved = ({ behind, drafts }: SafetyCopy): boolean => behind || drafts > 0
