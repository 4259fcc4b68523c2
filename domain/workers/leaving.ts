import { addDays, earlierDay, type Day } from '@/domain/days'
import { ZERO } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import { withoutTimesAway, withRateDuring } from '@/domain/workers/rates'

export function offeredLastDay({ endDate }: Worker, today: Day): Day {
  return earlierDay(endDate ?? today, today)
}

type Attended = { worker: Pick<Worker, 'kind' | 'startDate'>; tallies: { attendance: readonly { date: Day }[] } }

/** Days can be marked before a daily worker's start date. A last day among them moves the start back to the first. */
export function startDateFor({ worker, tallies }: Attended, lastDay: Day): Day {
  if (worker.kind !== 'daily' || lastDay >= worker.startDate) return worker.startDate
  return tallies.attendance.reduce((first, { date }) => earlierDay(first, date), worker.startDate)
}

export function afterLeaving(worker: Worker, lastDay: Day, startDate = worker.startDate): Worker {
  return { ...worker, active: false, startDate, endDate: lastDay }
}

/** The days between an annual worker's last day and coming back; null when there are none. */
export function timeAway({ kind, endDate }: Worker, backOn: Day): Period | null {
  if (kind !== 'annual' || endDate === null) return null
  const away = { from: addDays(endDate, 1), to: addDays(backOn, -1) }
  return away.from <= away.to ? away : null
}

/** The gap takes the place of any time away that it overlaps, since the farmer is then correcting those dates. */
export function afterComingBack(worker: Worker, backOn: Day): Worker {
  const away = timeAway(worker, backOn)
  const dayAfter = worker.endDate && addDays(worker.endDate, 1)
  const cleared = dayAfter ? withoutTimesAway(worker, away ?? { from: dayAfter, to: dayAfter }) : worker
  return { ...(away ? withRateDuring(cleared, away, ZERO) : cleared), active: true, endDate: null }
}
