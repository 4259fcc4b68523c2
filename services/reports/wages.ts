import type { Reader } from '@/db/engine/reader'
import type { RowFilter } from '@/db/queries/rowFilterSql'
import { tallyAttendanceByWage, tallyEarnedAdjustments } from '@/db/queries/tallies'
import { LAST_DAY } from '@/domain/days'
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

/** What attendance, extras and deductions come to. Each answer is kept while only entries and payments are written. */
async function readDatedWages(db: Reader, filter: RowFilter, splits: readonly WageSplit[]): Promise<WageSum[]> {
  const { before } = filter
  const asked = JSON.stringify([filter, splits])
  const daysMemo = { name: `dayWages ${asked}`, from: ['attendance', 'workers', 'cropCycles'], before } as const
  const extrasMemo = { name: `adjustmentWages ${asked}`, from: ['workerAdjustments', 'cropCycles'], before } as const
  const workers = await db.list('workers')
  const [attendance, adjustments] = await Promise.all([
    db.remember(daysMemo, async () => dayWages(workers, await tallyAttendanceByWage(db, filter, splits))),
    db.remember(extrasMemo, () => tallyEarnedAdjustments(db, filter, splits)),
  ])
  return [...attendance, ...adjustments.map(adjustmentWages)]
}

async function readContractWages(db: Reader, filter: CostFilter): Promise<WageSum[]> {
  const [workers, cycles] = await Promise.all([db.list('workers'), db.list('cropCycles')])
  return contractWages(workers).filter((contract) => passes(filter, contract, cycles))
}

/** All wages that can name a farm or crop, which is all but salaries. */
export async function readPlacedWages(
  db: Reader,
  filter: CostFilter,
  splits: readonly WageSplit[] = [],
): Promise<WageSum[]> {
  return (await Promise.all([readDatedWages(db, filter, splits), readContractWages(db, filter)])).flat()
}

/** The wages in a report's expense. The days before today are counted apart, so saving today's does not recount them. */
export async function readWages(db: Reader, coverage: Coverage, splits: readonly WageSplit[] = []): Promise<WageSum[]> {
  const { period, today, farmId } = coverage
  const filter = filterOf(coverage)
  const [workers, ...placed] = await Promise.all([
    db.list('workers'),
    readDatedWages(db, { ...filter, before: today }, splits),
    readDatedWages(db, { ...filter, period: { from: today, to: LAST_DAY } }, splits),
    readContractWages(db, filter),
  ])
  return [...placed.flat(), ...(farmId ? [] : salaryWages(workers, period, today, splits.includes('month')))]
}
