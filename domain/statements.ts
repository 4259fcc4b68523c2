import { earlierDay, type Day } from '@/domain/days'
import { holds, periodAround, splitByMonth, type NamedPeriod, type Period } from '@/domain/periods'
import type { Worker } from '@/domain/records'
import { rateSpans } from '@/domain/wages'

/** How many lines of salary or contract a period holds, time away aside. */
export function countFixedLines(worker: Worker, period: Period): number {
  if (worker.kind === 'contract') return holds(period, worker.startDate) ? 1 : 0
  const earning = worker.kind === 'annual' ? rateSpans(worker, period).filter((span) => span.ratePaise > 0) : []
  return earning.flatMap(splitByMonth).length
}

function lastFixedPayDay(worker: Worker, today: Day): Day | null {
  if (worker.kind === 'daily' || worker.startDate > today) return null
  return worker.kind === 'annual' ? earlierDay(worker.endDate ?? today, today) : worker.startDate
}

/** The latest season in which any of `workers` earned or was paid, so it has lines and closes on today's balance. */
export function latestSeason(workers: readonly Worker[], lastRecordDay: Day | null, today: Day): NamedPeriod {
  const days = [lastRecordDay, ...workers.map((worker) => lastFixedPayDay(worker, today))].filter((day) => day !== null)
  return periodAround('season', days.sort().at(-1) ?? today)
}
