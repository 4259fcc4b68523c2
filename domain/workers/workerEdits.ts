import type { Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import type { Worker } from '@/domain/schema/workers'
import { workerAccount, type WorkerTallies } from '@/domain/workers/account'
import { afterComingBack } from '@/domain/workers/leaving'
import { withRateChange } from '@/domain/workers/rates'
import { currentRate, isMonthly, payKindOf } from '@/domain/workers/wages'
import type { TypedWorker } from '@/domain/workers/workerForm'

/** How many records of a worker there are, whatever their dates. */
export interface WorkerHistory {
  /** Present or half. */
  daysMarked: number
  /** Payments and adjustments. */
  moneyLines: number
}

/** A worker with all that is needed to work out the balance under other rates and dates. */
export interface WorkerFile {
  worker: Worker
  /** Days are counted date by date, so they can be priced wherever a rate ends. */
  tallies: WorkerTallies
  history: WorkerHistory
}

export function balanceAs(worker: Worker, { tallies }: Pick<WorkerFile, 'tallies'>, today: Day): Paise {
  return workerAccount(worker, tallies, today).balancePaise
}

/** Salary or a contract is history from the day after it starts, so a slip on the first day can be put right. */
export function isKindLocked(worker: Worker, { daysMarked, moneyLines }: WorkerHistory, today: Day): boolean {
  const hasAccrued = worker.kind !== 'daily' && worker.startDate < today
  return hasAccrued || daysMarked + moneyLines + worker.earlierRates.length > 0
}

export const canDelete = ({ moneyLines }: WorkerHistory): boolean => moneyLines === 0

/** Earlier rates are by the year or the month as the salary is, so they would be misread after a change between the two. */
export function breaksEarlierRates(stored: Worker, changed: Worker): boolean {
  return isMonthly(stored) !== isMonthly(changed) && stored.earlierRates.length > 0
}

/**
 * Whether the farmer has to say if a changed rate is a correction or a new rate. A contract is only ever corrected,
 * and so is a salary that changes between yearly and monthly.
 */
export function rateNeedsAsking({ worker, history }: WorkerFile, typed: Worker): boolean {
  if (payKindOf(typed) !== payKindOf(worker) || currentRate(typed) === currentRate(worker)) return false
  return worker.kind === 'annual' || (worker.kind === 'daily' && history.daysMarked > 0)
}

/** The stored worker with the form's fields. A changed rate holds from `rateFrom`; null makes it a correction. */
export function editedWorker(stored: Worker, typed: Worker, rateFrom: Day | null, today: Day): Worker {
  // Taking the last day away, or putting it off, says that the worker has not left after all.
  const staysOn = typed.endDate !== stored.endDate && (typed.endDate === null || typed.endDate > today)
  const edited = { ...typed, earlierRates: stored.earlierRates, active: stored.active || staysOn }
  if (payKindOf(typed) !== payKindOf(stored) || currentRate(typed) === currentRate(stored)) return edited
  const atOldRate = { ...edited, dailyRatePaise: stored.dailyRatePaise, salaryPaise: stored.salaryPaise }
  return withRateChange(atOldRate, { ratePaise: currentRate(typed), from: rateFrom })
}

const hasEnded = ({ endDate }: Worker, today: Day): boolean => endDate !== null && endDate < today

/** Whether the form starts again a salary that had ended, so that the farmer has to say from which day. */
export function returnNeedsAsking(stored: Worker, typed: Worker, today: Day): boolean {
  return typed.kind === 'annual' && hasEnded(stored, today) && !hasEnded(typed, today)
}

/** The edited worker as they were before coming back. A past last day in the form corrects the stored one. */
export function beforeReturn(stored: Worker, edited: Worker, today: Day): Worker {
  return hasEnded(edited, today) ? edited : { ...edited, endDate: stored.endDate }
}

/** The edited worker, back at work from `backOn` and until any new last day that the form gives. */
export function returnedWorker(stored: Worker, edited: Worker, backOn: Day, today: Day): Worker {
  const away = beforeReturn(stored, edited, today)
  return { ...afterComingBack(away, backOn), endDate: edited.endDate === away.endDate ? null : edited.endDate }
}

/** The balance that saving the form would leave. Null when it would not move, or hangs on a question yet to be asked. */
export function movedBalance(file: WorkerFile | null, { worker, opening }: TypedWorker, today: Day): Paise | null {
  if (!file) return balanceAs(worker, { tallies: { attendance: [], money: opening ? [opening] : [] } }, today) || null
  if (rateNeedsAsking(file, worker) || returnNeedsAsking(file.worker, worker, today)) return null
  const after = balanceAs(editedWorker(file.worker, worker, null, today), file, today)
  return after === balanceAs(file.worker, file, today) ? null : after
}
