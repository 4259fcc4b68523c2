import { addDays, earlierDay, type Day } from '@/domain/days'
import { ZERO } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import { withRateDuring } from '@/domain/workers/rates'

export function offeredLastDay({ endDate }: Worker, today: Day): Day {
  return earlierDay(endDate ?? today, today)
}

export function afterLeaving(worker: Worker, lastDay: Day): Worker {
  return { ...worker, active: false, endDate: lastDay }
}

/** The days between an annual worker's last day and coming back; null when there are none. */
export function timeAway({ kind, endDate }: Worker, backOn: Day): Period | null {
  if (kind !== 'annual' || endDate === null) return null
  const away = { from: addDays(endDate, 1), to: addDays(backOn, -1) }
  return away.from <= away.to ? away : null
}

export function afterComingBack(worker: Worker, backOn: Day): Worker {
  const away = timeAway(worker, backOn)
  return { ...(away ? withRateDuring(worker, away, ZERO) : worker), active: true, endDate: null }
}
