import partition from 'lodash/partition'
import range from 'lodash/range'
import sumBy from 'lodash/sumBy'

import { sumMeasures, type Measure } from '@/domain/accounts/totals'
import { ATTENDANCE_STATUSES, type AttendanceStatus } from '@/domain/choices'
import { addDays, countDays, dayOfMonth, type Day } from '@/domain/days'
import { paise, sumPaise, type Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import { headsAtWork } from '@/domain/work/bill'
import { canBeMarked } from '@/domain/work/marks'
import { isHeads } from '@/domain/work/pieceWork'
import { DAYS_WORKED, tallyPay, type AttendanceTally } from '@/domain/workers/wages'

/** One worker's month in three numbers. The lowest bit of each is the first of the month. */
export type MonthStatuses = Record<AttendanceStatus, number>

/** One worker's piece work of one day, in one unit. A commission or a fare has no quantity. */
export interface PieceTally extends Measure {
  workerId: string
  date: Day
  amountPaise: Paise
}

export interface MonthRow extends MonthStatuses {
  worker: Worker
  /** A gang's heads and a picker's quantities. */
  counts: readonly Pick<PieceTally, 'date' | 'unit' | 'quantity'>[]
  /** A half day counts as 0.5, and a gang's heads as a day each. */
  days: number
  quantities: readonly Measure[]
  wagesPaise: Paise
}

export interface MonthColumn {
  date: Day
  heads: number
}

export interface MonthSheet extends Pick<MonthRow, 'days' | 'quantities' | 'wagesPaise'> {
  columns: readonly MonthColumn[]
  rows: readonly MonthRow[]
}

const bitOf = (date: Day): number => 1 << (dayOfMonth(date) - 1)

/** Null for a day that was never marked. */
export function statusOn(marks: MonthStatuses, date: Day): AttendanceStatus | null {
  const bit = bitOf(date)
  return ATTENDANCE_STATUSES.find((status) => marks[status] & bit) ?? null
}

export const countsOn = ({ counts }: MonthRow, date: Day): MonthRow['counts'] =>
  counts.filter((count) => count.date === date)

const headsIn = (counts: readonly Measure[]): number => sumBy(counts.filter(isHeads), ({ quantity }) => quantity)

interface WorkerMonth {
  marks: MonthStatuses | undefined
  tallies: readonly AttendanceTally[]
  pieces: readonly PieceTally[]
}

export function monthRow(worker: Worker, { marks, tallies, pieces }: WorkerMonth): MonthRow {
  const counts = pieces.filter(({ quantity }) => quantity > 0)
  const dayWages = sumPaise(tallies, (tally) => tallyPay(worker, tally))
  return {
    worker,
    present: marks?.present ?? 0,
    half: marks?.half ?? 0,
    absent: marks?.absent ?? 0,
    counts,
    days: sumBy(tallies, ({ status, count }) => DAYS_WORKED[status] * count) + headsIn(counts),
    quantities: sumMeasures(counts.filter((count) => !isHeads(count))),
    wagesPaise: paise(dayWages + sumPaise(pieces, ({ amountPaise }) => amountPaise)),
  }
}

function headsOn(rows: readonly MonthRow[], date: Day): number {
  const bit = bitOf(date)
  return sumBy(rows, (row) => {
    const [hasDay, counts] = [((row.present | row.half) & bit) !== 0, countsOn(row, date)]
    return hasDay || counts.length > 0 ? headsAtWork(headsIn(counts), hasDay) : 0
  })
}

const hasWork = ({ days, wagesPaise }: MonthRow): boolean => days > 0 || wagesPaise > 0

/** `period` lies within one month. Those who worked in it come first, then those who still can be marked in it. */
export function monthSheet(period: Period, byName: readonly MonthRow[]): MonthSheet {
  const [worked, idle] = partition(byName, hasWork)
  const dates = range(countDays(period.from, period.to)).map((index) => addDays(period.from, index))
  return {
    columns: dates.map((date) => ({ date, heads: headsOn(worked, date) })),
    rows: [...worked, ...idle.filter(({ worker }) => canBeMarked(worker, period.from))],
    days: sumBy(worked, (row) => row.days),
    quantities: sumMeasures(worked.flatMap((row) => row.quantities)),
    wagesPaise: sumPaise(worked, (row) => row.wagesPaise),
  }
}
