// Wages as a cost. They count when they are earned, paid yet or not, and every report adds up these same sums.
import type { Measure } from '@/domain/accounts/totals'
import { earlierDay, type Day } from '@/domain/days'
import { paise, sumPaise, type Paise } from '@/domain/money'
import { overlap, splitByMonth, type Period } from '@/domain/periods'
import type { Place } from '@/domain/schema/farms'
import type { Worker } from '@/domain/schema/workers'
import { fixedPayWithin } from '@/domain/workers/account'
import { currentRate, DAYS_WORKED, tallyPay, type AttendanceTally } from '@/domain/workers/wages'

/** The unit of a gang's heads. One is a day's work. */
export const PERSON = 'person'

/** What sums of wages can be kept apart by. `month` is `YYYY-MM`. */
interface WageSplits extends Place {
  categoryId: string | null
  month: string
}

export type WageSplit = keyof WageSplits

export const WAGE_SOURCES = ['attendance', 'extra', 'contract', 'salary', 'deduction'] as const
export type WageSource = (typeof WAGE_SOURCES)[number]

/** Some wages of one source, with whichever splits were asked for. */
export interface WageSum extends Partial<WageSplits> {
  source: WageSource
  /** Below zero for a deduction. */
  amountPaise: Paise
  /** How much work it paid for. Days count in the unit `person`, as a gang's heads do. */
  measure?: Measure
}

export const totalWages = (sums: readonly WageSum[]): Paise => sumPaise(sums, ({ amountPaise }) => amountPaise)

/** Prices the tallies of many workers, each at that worker's own rates. */
export function dayWages(
  workers: readonly Worker[],
  tallies: readonly (AttendanceTally & Partial<WageSplits>)[],
): WageSum[] {
  const byId = new Map(workers.map((worker) => [worker.id, worker]))
  return tallies.map((tally) => {
    const { workerId, status, count, categoryId, farmId, cropCycleId, month } = tally
    const worker = byId.get(workerId)
    if (!worker) throw new Error(`No worker ${workerId}`)
    const measure = { unit: PERSON, quantity: DAYS_WORKED[status] * count }
    return {
      source: 'attendance',
      amountPaise: tallyPay(worker, tally),
      measure,
      categoryId,
      farmId,
      cropCycleId,
      month,
    }
  })
}

/** Extras or deductions of one unit, added up. */
export interface AdjustmentTally extends Partial<WageSplits> {
  kind: 'extra' | 'deduction'
  unit: string | null
  thousandths: number
  amountPaise: Paise
}

/** A deduction belongs to no work, and its quantity is not work done. */
export function adjustmentWages({ kind, unit, thousandths, amountPaise, ...splits }: AdjustmentTally): WageSum {
  if (kind === 'deduction') return { ...splits, source: kind, categoryId: null, amountPaise: paise(-amountPaise) }
  return { ...splits, source: kind, amountPaise, measure: { unit, quantity: thousandths / 1000 } }
}

/** A contract counts in full on its start date, in the place that it names. */
export function contractWages(workers: readonly Worker[]): (WageSum & Place & { date: Day })[] {
  return workers
    .filter(({ kind }) => kind === 'contract')
    .map((worker) => {
      const { farmId, cropCycleId, startDate: date } = worker
      return {
        source: 'contract',
        amountPaise: currentRate(worker),
        farmId,
        cropCycleId,
        date,
        month: date.slice(0, 7),
      }
    })
}

/** A salary names no place, and stops at today. Its months add up to the whole, since each is a step in one sum. */
export function salaryWages(workers: readonly Worker[], period: Period, today: Day, byMonth: boolean): WageSum[] {
  return workers.flatMap((worker): WageSum[] => {
    if (worker.kind !== 'annual') return []
    const employed = overlap(period, { from: worker.startDate, to: earlierDay(worker.endDate ?? today, today) })
    if (employed.to < employed.from) return []
    return (byMonth ? splitByMonth(employed) : [employed]).map((part) => ({
      source: 'salary',
      amountPaise: fixedPayWithin(worker, part, today),
      month: byMonth ? part.from.slice(0, 7) : undefined,
    }))
  })
}
