import groupBy from 'lodash/groupBy'
import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'

import type { Adjustment, Attendance, CropCycle, Payment, Worker } from './backup'
import { cyclesOn, linkTo } from './land'
import { dayBetween, daysFrom, type Plan } from './plan'

/** Roughly what fell due on a day. It only sizes the payments: the app's own rules give the balances. */
interface Earning {
  date: string
  paise: number
}

const MODES = ['cash', 'cash', 'cash', 'gpay', 'phonepe', 'phonepe', 'paytm']
const SIGNS = { extra: 1, repayment: 1, openingDue: 1, deduction: -1, openingAdvance: -1 }
const ROUND_SUM = 50_00

export function makeAdjustments({ counts, random, today }: Plan, workers: Worker[], cycles: CropCycle[]): Adjustment[] {
  const openings = workers
    .filter(({ kind }, index) => kind === 'daily' && index % 4 === 1)
    .map(({ id, startDate }): Adjustment => {
      const kind = random.pick(['openingDue', 'openingAdvance'] as const)
      return { id: random.id(), workerId: id, date: startDate, kind, amountPaise: random.rupees(200, 3_000, 50) }
    })
  const later = Array.from({ length: counts.payments / 8 }, (_, index): Adjustment => {
    const { id, startDate, endDate } = random.pick(workers)
    const date = dayBetween(random, startDate, endDate ?? today)
    const row = { id: random.id(), workerId: id, date, amountPaise: random.rupees(100, 600, 50) }
    if (index % 6 === 0) return { ...row, kind: 'deduction', note: 'किराणा' }
    if (index % 6 === 1) return { ...row, kind: 'repayment' }
    if (index % 6 === 2) return { ...row, kind: 'extra', note: 'Overtime' }
    const quantity = random.int(20, 90)
    const piece = { quantity, unit: 'kg', amountPaise: quantity * 10_00, categoryId: 'harvesting' }
    return { ...row, kind: 'extra', ...piece, ...linkTo(random.pick(cyclesOn(cycles, date))) }
  })
  return [...openings, ...later]
}

function wages(worker: Worker, days: Attendance[], today: string): Earning[] {
  const rateOn = (date: string): number =>
    worker.earlierRates?.find(({ lastDay }) => date <= lastDay)?.ratePaise ??
    worker.dailyRatePaise ??
    worker.salaryPaise ??
    0
  if (worker.kind === 'daily') {
    const share = { present: 1, half: 0.5, absent: 0 }
    return days.map(({ date, status, ratePaise }) => ({ date, paise: (ratePaise ?? rateOn(date)) * share[status] }))
  }
  const employed = daysFrom(worker.startDate, worker.endDate ?? today)
  if (worker.kind === 'annual') return employed.map((date) => ({ date, paise: rateOn(date) / 365 }))
  const job = employed.slice(0, 60)
  return job.map((date) => ({ date, paise: rateOn(date) / job.length }))
}

/** Round sums that trail the earnings, so most end with a little due, and every seventh worker with an advance. */
function payWorker({ random }: Plan, workerId: string, earnings: Earning[], count: number, place: number): Payment[] {
  const lastPaid = Math.max(1, earnings.length - random.int(0, 10))
  let due = 0
  let from = 0
  return Array.from({ length: count }, (_, index) => {
    const to = Math.ceil(((index + 1) * lastPaid) / count)
    due += sumBy(earnings.slice(from, to), 'paise')
    from = to
    const isLast = index === count - 1
    const isAdvance = isLast ? place % 7 === 2 : random.chance(6)
    const part = !isLast && random.chance(25) ? 0.6 : 1
    const sum = isAdvance ? Math.max(due, 0) + random.rupees(1_000, isLast ? 9_000 : 2_000, 500) : due * part
    const amountPaise = Math.max(ROUND_SUM, Math.floor(sum / ROUND_SUM) * ROUND_SUM)
    due -= amountPaise
    const note = isAdvance ? random.pick(['मुलीच्या शाळेची फी', 'Festival', undefined]) : undefined
    const { date } = earnings[to - 1] as Earning
    return { id: random.id(), workerId, date, amountPaise, mode: random.pick(MODES), isAdvance, note }
  })
}

export function makePayments(
  plan: Plan,
  workers: Worker[],
  attendance: Attendance[],
  adjustments: Adjustment[],
): Payment[] {
  const daysOf = groupBy(attendance, 'workerId')
  const adjustmentsOf = groupBy(adjustments, 'workerId')
  const accounts = workers.map((worker) => {
    const adjusted = (adjustmentsOf[worker.id] ?? []).map(({ date, kind, amountPaise }) => ({
      date,
      paise: SIGNS[kind] * amountPaise,
    }))
    const earnings = sortBy([...wages(worker, daysOf[worker.id] ?? [], plan.today), ...adjusted], 'date')
    // Daily workers are paid about four times as often, for each day in the book, as the others.
    return { worker, earnings, weight: earnings.length * (worker.kind === 'daily' ? 4 : 1) }
  })
  let paymentsLeft = plan.counts.payments
  let weightLeft = sumBy(accounts, 'weight')
  return accounts.flatMap(({ worker, earnings, weight }, place) => {
    const count = weight && Math.round((paymentsLeft * weight) / weightLeft)
    paymentsLeft -= count
    weightLeft -= weight
    return payWorker(plan, worker.id, earnings, count, place)
  })
}
