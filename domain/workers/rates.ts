import findLast from 'lodash/findLast'

import { addDays, earlierDay, FIRST_DAY, LAST_DAY, type Day } from '@/domain/days'
import { ZERO, type Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { EarlierRate, Worker } from '@/domain/schema/workers'
import { currentRate, rateOn, stepsOf } from '@/domain/workers/wages'

export const isAway = ({ ratePaise }: Pick<EarlierRate, 'ratePaise'>): boolean => ratePaise === 0

/** Neighbours at the same rate become one step. */
function withSteps(worker: Worker, steps: readonly EarlierRate[]): Worker {
  const earlierRates = steps.filter((step, index) => step.ratePaise !== steps[index + 1]?.ratePaise)
  const current = earlierRates.pop()?.ratePaise ?? currentRate(worker)
  return { ...worker, earlierRates, [worker.kind === 'daily' ? 'dailyRatePaise' : 'salaryPaise']: current }
}

/** Sets the rate of the days in `period`. Time away stays time away. */
export function withRateDuring(worker: Worker, { from, to }: Period, ratePaise: Paise): Worker {
  const dayBefore = from > FIRST_DAY ? [addDays(from, -1)] : []
  const lastDays = [...new Set([...stepsOf(worker).map(({ lastDay }) => lastDay), ...dayBefore, to])].sort()
  const steps = lastDays.map((lastDay) => {
    const step = { lastDay, ratePaise: rateOn(worker, lastDay) }
    return lastDay < from || lastDay > to || isAway(step) ? step : { lastDay, ratePaise }
  })
  return withSteps(worker, steps)
}

/** `from: null` corrects the current rate. A day starts a new rate, which holds from then on. */
interface RateChange {
  ratePaise: Paise
  from: Day | null
}

/** The first day of the current rate, looking back past any time away that interrupted it. */
function currentRateStart(worker: Worker): Day {
  const other = findLast(worker.earlierRates, (rate) => !isAway(rate) && rate.ratePaise !== currentRate(worker))
  return other ? addDays(other.lastDay, 1) : FIRST_DAY
}

export function withRateChange(worker: Worker, { ratePaise, from }: RateChange): Worker {
  // No salary is earned before the start date, so there is no earlier one to keep. A day can be worked before it.
  const keepsNothing = worker.kind === 'annual' && from !== null && from <= worker.startDate
  const first = keepsNothing ? FIRST_DAY : (from ?? currentRateStart(worker))
  return withRateDuring(worker, { from: first, to: LAST_DAY }, ratePaise)
}

/** Whether a new rate from `day` would take the place of an earlier rate as well as the current one. */
export function reachesEarlierRates(worker: Worker, day: Day): boolean {
  const start = currentRateStart(worker)
  return start > FIRST_DAY && day < start
}

export interface DatedRate extends EarlierRate {
  /** Null for the oldest, which has no beginning. */
  firstDay: Day | null
  /** `lastDay` can move up to here and still leave the next rate a day. */
  latestLastDay: Day
}

/** Oldest first. */
export function datedRates({ earlierRates }: Worker, today: Day): DatedRate[] {
  return earlierRates.map((rate, index) => {
    const before = earlierRates[index - 1]
    const nextEnd = earlierDay(earlierRates[index + 1]?.lastDay ?? today, today)
    return { ...rate, firstDay: before ? addDays(before.lastDay, 1) : null, latestLastDay: addDays(nextEnd, -1) }
  })
}

/** Corrects the earlier rate that ends on `lastDay`. Days that it gives up or gains are the next rate's. */
export function withEarlierRate(worker: Worker, lastDay: Day, corrected: EarlierRate): Worker {
  return withSteps(
    worker,
    stepsOf(worker).map((step) => (step.lastDay === lastDay ? corrected : step)),
  )
}

/** The rate that takes over the days of a removed one: the next that is not time away. */
export function rateAfter(worker: Worker, lastDay: Day): Paise {
  return worker.earlierRates.find((rate) => rate.lastDay > lastDay && !isAway(rate))?.ratePaise ?? currentRate(worker)
}

/** A rate that only time away parts from the same rate would take its own place, so there is nothing to remove. */
export function canRemoveRate(worker: Worker, { lastDay, ratePaise }: EarlierRate): boolean {
  return rateAfter(worker, lastDay) !== ratePaise
}

export function withoutEarlierRate(worker: Worker, lastDay: Day): Worker {
  return withEarlierRate(worker, lastDay, { lastDay, ratePaise: rateAfter(worker, lastDay) })
}

/** Pays a time away again: its days before `cut` at the rate that came before it, and the rest at the rate after it. */
function withAwayPaid(worker: Worker, away: Period, cut: Day): Worker {
  const paid = withoutEarlierRate(worker, away.to)
  const before = findLast(worker.earlierRates, (rate) => rate.lastDay < away.from && !isAway(rate))
  if (!before || cut <= away.from) return paid
  return withRateDuring(paid, { from: away.from, to: earlierDay(away.to, addDays(cut, -1)) }, before.ratePaise)
}

function timesAway(worker: Worker): Period[] {
  return datedRates(worker, LAST_DAY)
    .filter(isAway)
    .map(({ firstDay, lastDay }) => ({ from: firstDay ?? FIRST_DAY, to: lastDay }))
}

/** Removes every time away that shares a day with `period`. */
export function withoutTimesAway(worker: Worker, period: Period): Worker {
  return timesAway(worker)
    .filter(({ from, to }) => from <= period.to && period.from <= to)
    .reduce((changed, away) => withAwayPaid(changed, away, period.from), worker)
}

/** Gives the time away that ends on `lastDay` other dates. Its old days are paid again. */
export function withAwayMoved(worker: Worker, lastDay: Day, dates: Period): Worker {
  const old = timesAway(worker).find(({ to }) => to === lastDay)
  return withRateDuring(old ? withAwayPaid(worker, old, dates.from) : worker, dates, ZERO)
}
