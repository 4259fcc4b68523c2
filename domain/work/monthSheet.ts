import range from 'lodash/range'
import sumBy from 'lodash/sumBy'

import { ATTENDANCE_STATUSES, type AttendanceStatus } from '@/domain/choices'
import { addDays, countDays, dayOfMonth, type Day } from '@/domain/days'
import { sumPaise, type Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import { canBeMarked } from '@/domain/work/marks'
import { byWorkerName } from '@/domain/workers/roster'
import { DAYS_WORKED, tallyPay, type AttendanceTally } from '@/domain/workers/wages'

/** One worker's month in three numbers. The lowest bit of each is the first of the month. */
export type MonthStatuses = Record<AttendanceStatus, number>

export interface MonthRow extends MonthStatuses {
  worker: Worker
  /** A half day counts as 0.5. */
  days: number
  wagesPaise: Paise
}

export interface MonthColumn {
  date: Day
  heads: number
}

export interface MonthSheet {
  columns: readonly MonthColumn[]
  rows: readonly MonthRow[]
  days: number
  wagesPaise: Paise
}

const bitOf = (date: Day): number => 1 << (dayOfMonth(date) - 1)

/** Null for a day that was never marked. */
export function statusOn(marks: MonthStatuses, date: Day): AttendanceStatus | null {
  const bit = bitOf(date)
  return ATTENDANCE_STATUSES.find((status) => marks[status] & bit) ?? null
}

export function monthRow(
  worker: Worker,
  marks: MonthStatuses | undefined,
  tallies: readonly AttendanceTally[],
): MonthRow {
  return {
    worker,
    present: marks?.present ?? 0,
    half: marks?.half ?? 0,
    absent: marks?.absent ?? 0,
    days: sumBy(tallies, ({ status, count }) => DAYS_WORKED[status] * count),
    wagesPaise: sumPaise(tallies, (tally) => tallyPay(worker, tally)),
  }
}

/** `period` lies within one month. Listed are those who worked in it, and those who still can be marked in it. */
export function monthSheet(period: Period, everyone: readonly MonthRow[]): MonthSheet {
  const rows = byWorkerName(everyone.filter(({ worker, days }) => days > 0 || canBeMarked(worker, period.from)))
  const columns = range(countDays(period.from, period.to)).map((index) => {
    const date = addDays(period.from, index)
    const bit = bitOf(date)
    return { date, heads: rows.filter(({ present, half }) => (present | half) & bit).length }
  })
  return { columns, rows, days: sumBy(rows, (row) => row.days), wagesPaise: sumPaise(rows, (row) => row.wagesPaise) }
}
