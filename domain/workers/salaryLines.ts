import { addDays, earlierDay, type Day } from '@/domain/days'
import { holds, monthAround, splitByMonth, untilToday, type Period } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import { isAway } from '@/domain/workers/rates'
import { salaryMonthAround } from '@/domain/workers/salaryMonths'
import { isMonthly, rateSpans, type RateSpan } from '@/domain/workers/wages'

/** The period cut after each of `days`, which are in order. */
function splitAfter(period: Period, days: readonly Day[]): Period[] {
  const ends = [...days.filter((day) => holds(period, day) && day < period.to), period.to]
  return ends.map((to, index) => {
    const before = ends[index - 1]
    return { from: before ? addDays(before, 1) : period.from, to }
  })
}

/** A salary by the month is cut at the ends of its own months, so that each whole one shows as exactly the salary. */
function monthsOf(worker: Worker, period: Period): Period[] {
  return splitByMonth(period, isMonthly(worker) ? (day) => salaryMonthAround(worker.startDate, day) : monthAround)
}

/**
 * What each salary line of `period` covers, up to today. A line ends with its month, and on each day that money was
 * paid or adjusted, so that the balance beside that money counts the salary earned by then.
 */
export function salarySpans(worker: Worker, period: Period, today: Day, money: readonly { date: Day }[]): RateSpan[] {
  if (worker.kind !== 'annual') return []
  const cuts = [...new Set(money.map(({ date }) => date))].sort()
  return rateSpans(worker, untilToday(period, today)).flatMap((span) => {
    const parts = isAway(span) ? [span] : monthsOf(worker, span).flatMap((month) => splitAfter(month, cuts))
    return parts.map((part) => ({ ...span, ...part }))
  })
}

/** How many lines of salary or contract a period holds. Time away with no salary beside it counts for none. */
export function countFixedLines(worker: Worker, period: Period, today: Day, money: readonly { date: Day }[]): number {
  if (worker.kind === 'contract') return holds(period, worker.startDate) ? 1 : 0
  const spans = salarySpans(worker, period, today, money)
  return spans.every(isAway) ? 0 : spans.length
}

/** The date of the last line of salary or contract. */
export function lastFixedPayDay(worker: Worker, today: Day): Day | null {
  if (worker.kind === 'contract') return worker.startDate
  return worker.kind === 'annual' && worker.startDate <= today ? earlierDay(worker.endDate ?? today, today) : null
}
