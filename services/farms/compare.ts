import type { Reader } from '@/db/engine/reader'
import {
  compareSubject,
  compareYears,
  type CompareChoice,
  type CompareSubject,
  type Comparison,
} from '@/domain/farms/compare'
import type { Farm } from '@/domain/schema/farms'
import { readCropTotals } from '@/services/reports/totals'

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
  return {
    farms,
    compared: { ...subject, ...compareYears(subject.cycles, await readCropTotals(db, cycleIds), choice.unit) },
  }
}
