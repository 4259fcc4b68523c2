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

interface ComparePage {
  farms: readonly Farm[]
  /** Null when the chosen farm has no crop. */
  compared: (CompareSubject & Comparison) | null
}

export async function readComparison(db: Reader, choice: CompareChoice): Promise<ComparePage> {
  const [farms, cycles] = await Promise.all([db.list('farms'), db.list('cropCycles')])
  const subject = compareSubject(cycles, choice)
  if (!subject) return { farms, compared: null }
  const cycleIds = subject.cycles.map(({ id }) => id)
  return { farms, compared: { ...subject, ...compareYears(subject.cycles, await readCropTotals(db, cycleIds)) } }
}
