import type { AttendanceStatus, WorkerKind } from '@/domain/choices'
import { addDays, countDays, FIRST_DAY, LAST_DAY, type Day } from '@/domain/days'
import { paise, ZERO, type Paise } from '@/domain/money'
import { overlap, type Period } from '@/domain/periods'
import type { EarlierRate, Worker } from '@/domain/schema/workers'
import { monthlyPay } from '@/domain/workers/salaryMonths'

/** The latest daily rate, salary or contract total. */
export function currentRate(worker: Worker): Paise {
  return (worker.kind === 'daily' ? worker.dailyRatePaise : worker.salaryPaise) ?? ZERO
}

/** A worker's rates as one line of steps through all time: the earlier rates, then the current one, which never ends. */
export function stepsOf(worker: Worker): EarlierRate[] {
  return [...worker.earlierRates, { lastDay: LAST_DAY, ratePaise: currentRate(worker) }]
}

export function rateOn(worker: Worker, day: Day): Paise {
  return worker.earlierRates.find((rate) => day <= rate.lastDay)?.ratePaise ?? currentRate(worker)
}

interface PricedAttendance {
  date: Day
  status: AttendanceStatus
  ratePaise: Paise | null
}

export const DAYS_WORKED: Record<AttendanceStatus, number> = { present: 1, half: 0.5, absent: 0 }

/** What a full day of this attendance earns. A salary or a contract already pays for its worker's days. */
export function attendanceWage(worker: Worker, { date, ratePaise }: Omit<PricedAttendance, 'status'>): Paise {
  return worker.kind === 'daily' ? (ratePaise ?? rateOn(worker, date)) : ZERO
}

/** A half day is rounded by itself, half up, so that lines always add up to totals. */
export function attendancePay(worker: Worker, attendance: PricedAttendance): Paise {
  return paise(Math.round(attendanceWage(worker, attendance) * DAYS_WORKED[attendance.status]))
}

/** A number of one worker's days that are all priced alike. `date` is any day under the same rate. */
export interface AttendanceTally extends PricedAttendance {
  workerId: string
  count: number
}

export function tallyPay(worker: Worker, tally: AttendanceTally): Paise {
  return paise(attendancePay(worker, tally) * tally.count)
}

export interface RateSpan extends Period {
  ratePaise: Paise
}

/** The days of `period` on which the worker was employed, cut where the rate changes. */
export function rateSpans(worker: Worker, period: Period): RateSpan[] {
  const employed = overlap(period, { from: worker.startDate, to: worker.endDate ?? LAST_DAY })
  const rates = stepsOf(worker)
  return rates.flatMap(({ lastDay, ratePaise }, index) => {
    const before = rates[index - 1]
    const span = overlap(employed, { from: before ? addDays(before.lastDay, 1) : FIRST_DAY, to: lastDay })
    return span.from <= span.to ? [{ ...span, ratePaise }] : []
  })
}

export const isMonthly = ({ kind, salaryPer }: Pick<Worker, 'kind' | 'salaryPer'>): boolean =>
  kind === 'annual' && salaryPer === 'month'

/** What a worker's rates are for: a day, a month, a year or the whole contract. */
export type PayKind = WorkerKind | 'monthly'

export const payKindOf = (worker: Pick<Worker, 'kind' | 'salaryPer'>): PayKind =>
  isMonthly(worker) ? 'monthly' : worker.kind

/** An annual worker's salary from the start through `day`, rounded to the rupee once. */
export function salaryThrough(worker: Worker, day: Day): Paise {
  const spans = rateSpans(worker, { from: FIRST_DAY, to: day })
  if (isMonthly(worker)) return paise(Math.round(monthlyPay(worker.startDate, spans) / 100) * 100)
  const paiseDays = spans.reduce((total, span) => total + span.ratePaise * countDays(span.from, span.to), 0)
  return paise(Math.round(paiseDays / 36_500) * 100)
}

/** What a worker has earned through `day` apart from attendance and adjustments. */
export function fixedPayThrough(worker: Worker, day: Day): Paise {
  if (worker.kind === 'annual') return salaryThrough(worker, day)
  return worker.kind === 'contract' && worker.startDate <= day ? currentRate(worker) : ZERO
}
