// What a worker's ledger is made of: line by line from the records, or in sums from their tallies.
import type { DatedMovement, LedgerLine } from '@/domain/accounts/ledger'
import { DAY_UNIT, type Item } from '@/domain/accounts/totals'
import { GANG_PARTS } from '@/domain/choices'
import { countDays, type Day, type Moment } from '@/domain/days'
import type { Paise } from '@/domain/money'
import { holds, type Period } from '@/domain/periods'
import type { Attendance } from '@/domain/schema/attendance'
import type { Worker, WorkerAdjustment, WorkerPayment } from '@/domain/schema/workers'
import { workParts } from '@/domain/work/workParts'
import { fixedPayWithin, isAlreadyPaid, movementOf } from '@/domain/workers/account'
import { isDaysOff } from '@/domain/workers/adjustments'
import { salarySpans } from '@/domain/workers/salaryLines'
import {
  attendanceWage,
  currentRate,
  DAYS_WORKED,
  tallyPay,
  type AttendanceTally,
  type RateSpan,
} from '@/domain/workers/wages'

/** What a line stands for. A salary line with a rate of 0 is time away. */
export type WorkerDetail =
  /** A day of two works is two lines, each for one `half`. */
  | { type: 'attendance'; attendance: Attendance; ratePaise: Paise; half?: 'first' | 'second' }
  | { type: 'salary'; span: RateSpan; days: number }
  | { type: 'contract' }
  | { type: 'payment'; payment: WorkerPayment }
  | { type: 'adjustment'; adjustment: WorkerAdjustment }

export type WorkerLedgerLine = LedgerLine<WorkerDetail>

type WorkerMovement = WorkerDetail & DatedMovement

/** A work's heading is this and its category's id. Any other is one of the next three, a mode, a part or a kind. */
export const WORK_HEADING = 'work-'
export const FIXED_PAY = 'fixed'
export const DAYS_OFF = 'daysOff'
export const UNNAMED_QUANTITY = 'quantity'

type WorkTally = AttendanceTally & { categoryId: string }
export type PaymentSum = Pick<WorkerPayment, 'mode' | 'amountPaise'>
export type AdjustmentSum = Pick<
  WorkerAdjustment,
  'kind' | 'amountPaise' | 'quantity' | 'unit' | 'categoryId' | 'gangPart'
>

const fixedPayItem = (amountPaise: Paise): Item => ({ part: 'earned', heading: FIXED_PAY, amountPaise })

function workItem(worker: Worker, tally: WorkTally): Item {
  return {
    part: 'earned',
    heading: WORK_HEADING + tally.categoryId,
    amountPaise: tallyPay(worker, tally),
    measure: { quantity: DAYS_WORKED[tally.status] * tally.count, unit: DAY_UNIT },
  }
}

const paymentItem = ({ mode, amountPaise }: PaymentSum): Item => ({ part: 'paid', heading: mode, amountPaise })

/** Work goes under its own name. Only a bonus or overtime that names none is an extra, and a contract's is a job. */
export function adjustmentHeading(worker: Worker, adjustment: AdjustmentSum): string {
  const { kind, quantity, categoryId, gangPart } = adjustment
  if (kind !== 'extra') return isDaysOff(adjustment) ? DAYS_OFF : kind
  if (gangPart === 'commission' || gangPart === 'fare') return gangPart
  if (worker.kind === 'contract') return kind
  if (categoryId !== null) return WORK_HEADING + categoryId
  return quantity === null ? kind : UNNAMED_QUANTITY
}

function adjustmentItem(worker: Worker, adjustment: AdjustmentSum): Item {
  const { kind, quantity, unit } = adjustment
  return {
    ...movementOf(worker, adjustment),
    heading: adjustmentHeading(worker, adjustment),
    measure: quantity === null ? undefined : { quantity, unit },
    undated: isAlreadyPaid(worker, kind),
  }
}

/** One worker's counts and sums within a period. */
export interface LedgerTallies {
  attendance: readonly WorkTally[]
  payments: readonly PaymentSum[]
  adjustments: readonly AdjustmentSum[]
}

export function workerSums(worker: Worker, tallies: LedgerTallies, period: Period, today: Day): Item[] {
  return [
    fixedPayItem(fixedPayWithin(worker, period, today)),
    ...tallies.attendance.map((tally) => workItem(worker, tally)),
    ...tallies.payments.map(paymentItem),
    ...tallies.adjustments.map((sum) => adjustmentItem(worker, sum)),
  ]
}

/** One worker's records that count within a period. */
export interface LedgerRecords {
  attendance: readonly Attendance[]
  payments: readonly WorkerPayment[]
  adjustments: readonly WorkerAdjustment[]
}

// Within a day's earnings and within its payments, these come in this order, and then as they were written.
const ORDER_IN_DAY = ['work', 'openingDue', 'openingAdvance', 'extra', 'deduction', 'payment', 'repayment'] as const

const orderOf = (kind: (typeof ORDER_IN_DAY)[number], createdAt: Moment | null = null): string =>
  `${ORDER_IN_DAY.indexOf(kind)} ${createdAt ?? ''}`

/** A day with a second work is two lines. */
function dayMovements(worker: Worker, record: Attendance): WorkerMovement[] {
  return workParts(record).map((attendance, index) => {
    const half = record.second ? (index === 0 ? 'first' : 'second') : undefined
    const detail = { type: 'attendance', attendance, ratePaise: attendanceWage(worker, attendance), half } as const
    const key = `${half ?? 'attendance'}:${attendance.id}`
    return {
      ...workItem(worker, { ...attendance, count: 1 }),
      ...detail,
      key,
      date: attendance.date,
      order: orderOf('work') + index,
    }
  })
}

function paymentMovement(payment: WorkerPayment): WorkerMovement {
  const { id, date, createdAt } = payment
  const order = orderOf('payment', createdAt)
  return { ...paymentItem(payment), type: 'payment', payment, key: `payment:${id}`, date, order }
}

function adjustmentMovement(worker: Worker, adjustment: WorkerAdjustment): WorkerMovement {
  const { id, kind, createdAt } = adjustment
  const date = isAlreadyPaid(worker, kind) ? worker.startDate : adjustment.date
  // The lines of a gang's day are saved at one moment. The work itself comes before its commission and fare.
  const order = `${orderOf(kind, createdAt)} ${[null, ...GANG_PARTS].indexOf(adjustment.gangPart)}`
  return { ...adjustmentItem(worker, adjustment), type: 'adjustment', adjustment, key: `adjustment:${id}`, date, order }
}

/** Each line is a step in the once-rounded sum, so any split into months or periods adds up to it. */
function salaryMovement(worker: Worker, span: RateSpan): WorkerMovement {
  const detail = { type: 'salary', span, days: countDays(span.from, span.to) } as const
  const item = fixedPayItem(fixedPayWithin(worker, span, span.to))
  return { ...item, ...detail, key: `salary:${span.from}`, date: span.to, order: orderOf('work') }
}

function contractMovement(worker: Worker): WorkerMovement {
  const item = fixedPayItem(currentRate(worker))
  return { ...item, type: 'contract', key: 'contract', date: worker.startDate, order: orderOf('work') }
}

/** Absent days are left out. */
export function workerMovements(worker: Worker, records: LedgerRecords, period: Period, today: Day): WorkerMovement[] {
  const money = [
    ...records.payments.map(paymentMovement),
    ...records.adjustments.map((adjustment) => adjustmentMovement(worker, adjustment)),
  ]
  const datedMoney = money.filter(({ part }) => part !== 'opening')
  return [
    ...(worker.kind === 'contract' && holds(period, worker.startDate) ? [contractMovement(worker)] : []),
    ...salarySpans(worker, period, today, datedMoney).map((span) => salaryMovement(worker, span)),
    ...records.attendance.flatMap((record) => dayMovements(worker, record)),
    ...money,
  ]
}
