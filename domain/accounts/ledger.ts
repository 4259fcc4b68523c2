import sortBy from 'lodash/sortBy'

import { accountOf, type Account, type Movement, type MovementKind } from '@/domain/accounts/accounts'
import { PAYMENT_MODES, type PaymentMode } from '@/domain/choices'
import { addDays, countDays, type Day } from '@/domain/days'
import { paise, sumPaise, type Paise } from '@/domain/money'
import { holds, splitByMonth, type Period } from '@/domain/periods'
import type { Attendance } from '@/domain/schema/attendance'
import type { Worker, WorkerAdjustment, WorkerPayment } from '@/domain/schema/workers'
import { labourByWork, type WorkTotal } from '@/domain/work/labour'
import { isAway } from '@/domain/workers/rates'
import {
  attendancePay,
  attendanceWage,
  currentRate,
  rateSpans,
  salaryThrough,
  type RateSpan,
} from '@/domain/workers/wages'

/** What a line stands for. A salary line with a rate of 0 is time away. */
type LineSource =
  | { type: 'day'; day: Attendance; ratePaise: Paise }
  | { type: 'salary'; span: RateSpan; days: number }
  | { type: 'contract' }
  | { type: 'payment'; payment: WorkerPayment }
  | { type: 'adjustment'; adjustment: WorkerAdjustment }

type DatedMovement = LineSource & Movement & { key: string; date: Day; createdAt?: string | null }

export type LedgerLine = DatedMovement & {
  /** What the line adds to the balance: below zero for a payment or deduction. */
  changePaise: Paise
  balancePaise: Paise
}

/** One worker's records that are dated within a period, and the balance before it. */
export interface LedgerFacts {
  worker: Worker
  broughtForwardPaise: Paise
  attendance: readonly Attendance[]
  payments: readonly WorkerPayment[]
  adjustments: readonly WorkerAdjustment[]
}

export interface WorkerLedger {
  worker: Worker
  period: Period
  broughtForwardPaise: Paise
  /** Oldest first. Absent days are left out. */
  lines: LedgerLine[]
  /** The period's own movements, without what was brought forward. */
  movement: Account
  closingPaise: Paise
  byWork: WorkTotal[]
  byMode: ModeTotal[]
}

export interface ModeTotal {
  mode: PaymentMode
  paidPaise: Paise
}

/** Leaves out the modes that were not used. */
export function paidByMode(payments: readonly Pick<WorkerPayment, 'mode' | 'amountPaise'>[]): ModeTotal[] {
  return PAYMENT_MODES.map((mode) => ({
    mode,
    paidPaise: sumPaise(payments, (payment) => (payment.mode === mode ? payment.amountPaise : 0)),
  })).filter(({ paidPaise }) => paidPaise > 0)
}

// Within a day, earnings come before payments.
const ORDER_IN_DAY: readonly MovementKind[] = [
  'openingDue',
  'openingAdvance',
  'work',
  'extra',
  'deduction',
  'payment',
  'repayment',
]

/** The period cut after each of `days`, which are in order. */
function splitAfter(period: Period, days: readonly Day[]): Period[] {
  const ends = [...days.filter((day) => holds(period, day) && day < period.to), period.to]
  return ends.map((to, index) => {
    const before = ends[index - 1]
    return { from: before ? addDays(before, 1) : period.from, to }
  })
}

/**
 * What each salary line covers. A line ends with its month, and on each day that money was paid or adjusted, so that
 * the balance beside that money counts the salary earned by then.
 */
export function salarySpans(worker: Worker, period: Period, money: readonly { date: Day }[]): RateSpan[] {
  const cuts = [...new Set(money.map(({ date }) => date))].sort()
  return rateSpans(worker, period).flatMap((span) => {
    const parts = isAway(span) ? [span] : splitByMonth(span).flatMap((month) => splitAfter(month, cuts))
    return parts.map((part) => ({ ...span, ...part }))
  })
}

/** Each line is a step in the once-rounded sum, so any split into months or periods adds up to it. */
function salaryMovements({ worker, payments, adjustments }: LedgerFacts, period: Period): DatedMovement[] {
  return salarySpans(worker, period, [...payments, ...adjustments]).map((span) => ({
    type: 'salary',
    kind: 'work',
    key: `salary:${span.from}`,
    date: span.to,
    span,
    days: countDays(span.from, span.to),
    amountPaise: paise(salaryThrough(worker, span.to) - salaryThrough(worker, addDays(span.from, -1))),
  }))
}

function fixedPayMovements(facts: LedgerFacts, period: Period): DatedMovement[] {
  const { worker } = facts
  if (worker.kind === 'annual') return salaryMovements(facts, period)
  if (worker.kind === 'daily' || !holds(period, worker.startDate)) return []
  return [{ type: 'contract', kind: 'work', key: 'contract', date: worker.startDate, amountPaise: currentRate(worker) }]
}

function attendanceMovement(worker: Worker, day: Attendance): DatedMovement {
  const ratePaise = attendanceWage(worker, day)
  const amountPaise = attendancePay(worker, day)
  return { type: 'day', kind: 'work', key: `day:${day.id}`, date: day.date, day, ratePaise, amountPaise }
}

function paymentMovement(payment: WorkerPayment): DatedMovement {
  const { id, date, amountPaise, createdAt } = payment
  return { type: 'payment', kind: 'payment', key: `payment:${id}`, date, createdAt, payment, amountPaise }
}

function adjustmentMovement(adjustment: WorkerAdjustment): DatedMovement {
  const { id, kind, date, amountPaise, createdAt } = adjustment
  return { type: 'adjustment', kind, key: `adjustment:${id}`, date, createdAt, adjustment, amountPaise }
}

/** `period` must not run past today, or salary not yet earned would show. */
export function workerLedger(facts: LedgerFacts, period: Period): WorkerLedger {
  const { worker, broughtForwardPaise, payments } = facts
  const worked = facts.attendance.filter((day) => day.status !== 'absent')
  const movements = sortBy(
    [
      ...fixedPayMovements(facts, period),
      ...worked.map((day) => attendanceMovement(worker, day)),
      ...payments.map(paymentMovement),
      ...facts.adjustments.map(adjustmentMovement),
    ],
    (movement) => `${movement.date} ${ORDER_IN_DAY.indexOf(movement.kind)} ${movement.createdAt ?? ''} ${movement.key}`,
  )

  let balancePaise = broughtForwardPaise
  const lines = movements.map((movement) => {
    const changePaise = accountOf([movement]).balancePaise
    balancePaise = paise(balancePaise + changePaise)
    return { ...movement, changePaise, balancePaise }
  })

  return {
    worker,
    period,
    broughtForwardPaise,
    lines,
    movement: accountOf(movements),
    closingPaise: balancePaise,
    byWork: labourByWork(
      [worker],
      worked.map((day) => ({ ...day, count: 1 })),
    ),
    byMode: paidByMode(payments),
  }
}
