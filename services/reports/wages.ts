import type { Reader } from '@/db/engine/reader'
import { tallyAttendanceByWage, tallyEarnedAdjustments } from '@/db/queries/tallies'
import type { Period } from '@/domain/periods'
import { countsIn, type Counted } from '@/domain/reports/seasons'
import type { Coverage } from '@/domain/reports/totals'
import type { CropCycle, Place } from '@/domain/schema/farms'
import {
  adjustmentWages,
  contractWages,
  dayWages,
  salaryWages,
  type WageSplit,
  type WageSum,
} from '@/domain/work/labour'

/** Narrows wages and entries to a period, and to some farms or crops. */
export interface CostFilter {
  countedIn?: Period
  farmId?: string | readonly string[] | null
  cropCycleId?: readonly string[]
  withoutCrop?: boolean
}

export const filterOf = ({ period, farmId }: Coverage): CostFilter => ({ countedIn: period, farmId })

function passes(filter: CostFilter, contract: Place & Counted, cycles: readonly CropCycle[]): boolean {
  const isWanted = (column: keyof Place): boolean =>
    !filter[column] || [filter[column]].flat().some((id) => id === contract[column])
  return (
    isWanted('farmId') &&
    isWanted('cropCycleId') &&
    (!filter.withoutCrop || (contract.farmId !== null && contract.cropCycleId === null)) &&
    (!filter.countedIn || countsIn(filter.countedIn, contract, cycles))
  )
}

/** All wages that can name a farm or crop, which is all but salaries. */
export async function readPlacedWages(
  db: Reader,
  filter: CostFilter,
  splits: readonly WageSplit[] = [],
): Promise<WageSum[]> {
  // Each answer is kept while only entries and payments are written.
  const asked = JSON.stringify([filter, splits])
  const daysMemo = { name: `dayWages ${asked}`, from: ['attendance', 'workers', 'cropCycles'] } as const
  const extrasMemo = { name: `adjustmentWages ${asked}`, from: ['workerAdjustments', 'cropCycles'] } as const
  const [workers, cycles] = await Promise.all([db.list('workers'), db.list('cropCycles')])
  const [attendance, adjustments] = await Promise.all([
    db.remember(daysMemo, async () => dayWages(workers, await tallyAttendanceByWage(db, filter, splits))),
    db.remember(extrasMemo, () => tallyEarnedAdjustments(db, filter, splits)),
  ])
  const contracts = contractWages(workers).filter((contract) => passes(filter, contract, cycles))
  return [...attendance, ...adjustments.map(adjustmentWages), ...contracts]
}

/** The wages in a report's expense. */
export async function readWages(db: Reader, coverage: Coverage, splits: readonly WageSplit[] = []): Promise<WageSum[]> {
  const [placed, workers] = await Promise.all([readPlacedWages(db, filterOf(coverage), splits), db.list('workers')])
  if (coverage.farmId) return placed
  return [...placed, ...salaryWages(workers, coverage.period, coverage.today, splits.includes('month'))]
}
