import type { Reader } from '@/db/reader'
import {
  compareSubject,
  compareYears,
  type CompareChoice,
  type CompareSubject,
  type Comparison,
} from '@/domain/compare'
import type { Farm } from '@/domain/records'
import { readCropTotals } from '@/services/totals'

export interface ComparePage {
  farms: readonly Farm[]
  /** Null when the chosen farm has no crop. */
  compared: (CompareSubject & Comparison) | null
}

/** The cycle `cropCycleId` gives the crop and season until the farmer chooses others. */
export async function readComparison(db: Reader, choice: CompareChoice, cropCycleId?: string): Promise<ComparePage> {
  const [farms, cycles] = await Promise.all([db.list('farms'), db.list('cropCycles')])
  const start = cycles.find(({ id }) => id === cropCycleId)
  const subject = compareSubject(cycles, { crop: start?.crop, season: start?.season, ...choice })
  if (!subject) return { farms, compared: null }
  const cycleIds = subject.cycles.map(({ id }) => id)
  return { farms, compared: { ...subject, ...compareYears(subject.cycles, await readCropTotals(db, cycleIds)) } }
}
