import type { Reader } from '@/db/engine/reader'
import { tallyEntries, tallyWorkerMoney } from '@/db/queries/tallies'
import { SPECIES, type Species } from '@/domain/choices'
import type { Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import { totalsOf, type Coverage, type Totals } from '@/domain/reports/totals'
import type { Place } from '@/domain/schema/farms'
import { totalWages } from '@/domain/work/labour'
import { accountOf } from '@/domain/workers/account'
import { filterOf, readPlacedWages, readWages, type CostFilter } from '@/services/reports/wages'

/** A period's figures for the whole book, or for one farm. */
export async function readTotals(db: Reader, coverage: Coverage): Promise<Totals> {
  const [sums, wages] = await Promise.all([tallyEntries(db, filterOf(coverage)), readWages(db, coverage)])
  return totalsOf(sums, totalWages(wages))
}

/** The figures of several farms or crops at once, from the records that also pass `filter`. */
export async function readPlaceTotals(
  db: Reader,
  column: keyof Place,
  ids: readonly string[],
  filter: CostFilter = {},
): Promise<Map<string, Totals>> {
  const there = { ...filter, [column]: ids }
  const [sums, wages] = await Promise.all([tallyEntries(db, there, [column]), readPlacedWages(db, there, [column])])
  return new Map(
    ids.map((id) => {
      const isHere = (sum: Partial<Place>): boolean => sum[column] === id
      return [id, totalsOf(sums.filter(isHere), totalWages(wages.filter(isHere)))]
    }),
  )
}

/** Each crop's own result, from all its entries and wages, whatever their dates. */
export function readCropTotals(db: Reader, cycleIds: readonly string[]): Promise<Map<string, Totals>> {
  return readPlaceTotals(db, 'cropCycleId', cycleIds)
}

export async function readLivestockTotals(db: Reader, period: Period): Promise<Record<Species | 'all', Totals>> {
  const sums = await tallyEntries(db, { countedIn: period, scope: 'livestock' }, ['species'])
  const bySpecies = SPECIES.map((species) => [species, totalsOf(sums.filter((sum) => sum.species === species))])
  return { all: totalsOf(sums), ...Object.fromEntries(bySpecies) }
}

/** Payments to workers within the period's dates, less money that they returned. It is no part of any expense. */
export async function readWagesPaid(db: Reader, period: Period): Promise<Paise> {
  return accountOf(await tallyWorkerMoney(db, { period })).paidPaise
}
