import { sumMovements, type Account, type Movement, type Part } from '@/domain/accounts/accounts'
import type { AdjustmentKind } from '@/domain/choices'
import { addDays, FIRST_DAY, type Day } from '@/domain/days'
import { paise, sumPaise, ZERO, type Paise } from '@/domain/money'
import { ALL_TIME, untilToday, type Period } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import { fixedPayThrough, tallyPay, type AttendanceTally } from '@/domain/workers/wages'

type MoneyKind = 'payment' | AdjustmentKind

/** A payment or adjustment, or the sum of several of one kind. */
export interface WorkerMoney {
  kind: MoneyKind
  amountPaise: Paise
}

const EFFECTS: Record<MoneyKind, readonly [part: Part, sign: 1 | -1]> = {
  extra: ['earned', 1],
  deduction: ['earned', -1],
  payment: ['paid', 1],
  repayment: ['paid', -1],
  openingDue: ['opening', 1],
  openingAdvance: ['opening', -1],
}

function effectOf({ kind, amountPaise }: WorkerMoney): Movement {
  const [part, sign] = EFFECTS[kind]
  return { part, amountPaise: paise(sign * amountPaise) }
}

/** A period's money as the reports count it, where all that comes from the old notebook is an opening balance. */
export const accountOf = (money: readonly WorkerMoney[]): Account => sumMovements(money.map(effectOf))

/** A salary or contract is earned from the start date, so what the old notebook paid since then is part of paid. */
export function isAlreadyPaid(worker: Pick<Worker, 'kind'>, kind: MoneyKind): boolean {
  return kind === 'openingAdvance' && worker.kind !== 'daily'
}

/** What a payment or adjustment does to this worker's account. */
export function movementOf(worker: Pick<Worker, 'kind'>, money: WorkerMoney): Movement {
  return isAlreadyPaid(worker, money.kind) ? { part: 'paid', amountPaise: money.amountPaise } : effectOf(money)
}

/** Salary or a contract within `period`. Only a salary stops at today: a saved contract counts whatever the clock says. */
export function fixedPayWithin(worker: Worker, period: Period, today: Day): Paise {
  const { from, to } = worker.kind === 'annual' ? untilToday(period, today) : period
  if (to < from) return ZERO
  return paise(fixedPayThrough(worker, to) - (from > FIRST_DAY ? fixedPayThrough(worker, addDays(from, -1)) : 0))
}

/** One worker's days and money, counted over some period. */
export interface WorkerTallies {
  attendance: readonly AttendanceTally[]
  money: readonly WorkerMoney[]
}

/** The account over the `period` that the tallies cover. */
export function workerAccount(
  worker: Worker,
  { attendance, money }: WorkerTallies,
  today: Day,
  period = ALL_TIME,
): Account {
  const workPaise = paise(
    fixedPayWithin(worker, period, today) + sumPaise(attendance, (tally) => tallyPay(worker, tally)),
  )
  return sumMovements([{ part: 'earned', amountPaise: workPaise }, ...money.map((sum) => movementOf(worker, sum))])
}

export interface WorkerAccount extends Account {
  worker: Worker
}

export const takesAway = (kind: MoneyKind): kind is Excess['kind'] => kind === 'deduction' || kind === 'repayment'

/** A deduction above what was earned, or money returned above what was paid. `totalPaise` is that sum without it. */
export interface Excess {
  kind: 'deduction' | 'repayment'
  totalPaise: Paise
}

/** `account` holds `replaced`, the same record as it is saved. A correction that takes no more than before is no excess. */
export function excessOf(
  worker: Worker,
  account: Account,
  money: WorkerMoney,
  replaced: WorkerMoney | null,
): Excess | null {
  const { kind, amountPaise } = money
  if (!takesAway(kind)) return null
  const part = kind === 'deduction' ? 'earnedPaise' : 'paidPaise'
  const saved = sumMovements(replaced ? [movementOf(worker, replaced)] : [])[part]
  // An advance from the old notebook can be handed back, and wages due from it can be cut.
  const fromNotebook = Math.max(0, kind === 'deduction' ? account.openingPaise : -account.openingPaise)
  const totalPaise = paise(account[part] - saved + fromNotebook)
  return amountPaise > totalPaise && amountPaise > -saved ? { kind, totalPaise } : null
}
