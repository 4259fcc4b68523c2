import type { Reader } from '@/db/engine/reader'
import { tallyAttendance, tallyEntries, tallyExtras, tallyWorkerMoney } from '@/db/queries/tallies'
import { SPECIES, type Species } from '@/domain/choices'
import type { Paise } from '@/domain/money'
import { ALL_TIME, type Period } from '@/domain/periods'
import { placeTotaller, totalsOf, type Totals } from '@/domain/reports/totals'
import { labourByWork, labourPricer, type WorkTotal } from '@/domain/work/labour'
import { accountOf } from '@/domain/workers/account'

/** The whole book counts wages when they are paid; one farm counts the labour used on it. */
export async function readWages(db: Reader, period: Period, farmId: string | null): Promise<Paise> {
  if (farmId === null) return accountOf(await tallyWorkerMoney(db, { period })).paidPaise
  const [workers, days, extras] = await Promise.all([
    db.list('workers'),
    tallyAttendance(db, { period, farmId }),
    tallyExtras(db, { period, farmId }),
  ])
  return labourPricer(workers, period)({ days, extras, isHere: (contract) => contract.farmId === farmId })
}

/** A period's figures for the whole book, or for one farm. */
export async function readTotals(db: Reader, period: Period, farmId: string | null = null): Promise<Totals> {
  const [sums, wagesPaise] = await Promise.all([tallyEntries(db, { period, farmId }), readWages(db, period, farmId)])
  return totalsOf(sums, wagesPaise)
}

/** Each crop's own result, from all its entries and labour, whatever their dates. */
export async function readCropTotals(db: Reader, cycleIds: readonly string[]): Promise<Map<string, Totals>> {
  const rowFilter = { cropCycleId: cycleIds }
  const [workers, sums, days, extras] = await Promise.all([
    db.list('workers'),
    tallyEntries(db, rowFilter, ['cropCycleId']),
    tallyAttendance(db, rowFilter, ['cropCycleId']),
    tallyExtras(db, rowFilter, ['cropCycleId']),
  ])
  const totalsAt = placeTotaller(workers, ALL_TIME, { sums, days, extras })
  return new Map(cycleIds.map((id) => [id, totalsAt(({ cropCycleId }) => cropCycleId === id)]))
}

export async function readLivestockTotals(db: Reader, period: Period): Promise<Record<Species | 'all', Totals>> {
  const sums = await tallyEntries(db, { period, scope: 'livestock' }, ['species'])
  const bySpecies = SPECIES.map((species) => [species, totalsOf(sums.filter((sum) => sum.species === species))])
  return { all: totalsOf(sums), ...Object.fromEntries(bySpecies) }
}

export async function readLabourByWork(db: Reader, period: Period, farmId: string | null = null): Promise<WorkTotal[]> {
  const [workers, days] = await Promise.all([
    db.list('workers'),
    tallyAttendance(db, { period, farmId }, ['categoryId']),
  ])
  return labourByWork(workers, days)
}
