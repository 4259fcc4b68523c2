import { salarySpans } from '@/domain/accounts/ledger'
import { earlierDay, type Day } from '@/domain/days'
import { holds, periodAround, type NamedPeriod, type Period } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import { isAway } from '@/domain/workers/rates'

/** How many lines of salary or contract a period holds. Time away with no salary beside it counts for none. */
export function countFixedLines(worker: Worker, period: Period, money: readonly { date: Day }[]): number {
  if (worker.kind === 'contract') return holds(period, worker.startDate) ? 1 : 0
  const spans = worker.kind === 'annual' ? salarySpans(worker, period, money) : []
  return spans.every(isAway) ? 0 : spans.length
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
