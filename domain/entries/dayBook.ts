import groupBy from 'lodash/groupBy'
import orderBy from 'lodash/orderBy'
import partition from 'lodash/partition'
import sumBy from 'lodash/sumBy'

import type { Category, EntryKind } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { signedAmount } from '@/domain/entries/entries'
import type { SearchTerm } from '@/domain/entries/search'
import { paise, sumPaise, type Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { Entry } from '@/domain/schema/entries'
import type { PartyPayment } from '@/domain/schema/parties'
import type { Tables } from '@/domain/schema/tables'
import type { WorkerAdjustment, WorkerPayment } from '@/domain/schema/workers'

/** The tables that the day book draws on. Of a worker's adjustments it takes only the money returned. */
export const DAY_BOOK_TABLES = ['transactions', 'partyPayments', 'workerPayments', 'workerAdjustments'] as const
export type DayBookTable = (typeof DAY_BOOK_TABLES)[number]

/** Each given field narrows the day book, as does each term of the search. Payments name no category, farm or animal. */
export interface DayBookFilter {
  period?: Period
  kind?: EntryKind | 'payment'
  category?: Category
  farmId?: string
  cropCycleId?: string
  animalId?: string | readonly string[]
  search?: readonly SearchTerm[]
}

/** A whole bill, however little of it a filter lets through. */
export interface BillSum {
  billId: string
  /** Any one of its entries, by which its form is opened. */
  entryId: string
  /** Income less expense. */
  netPaise: Paise
}

type LineRecords =
  | { type: 'entries'; entries: readonly [Entry, ...Entry[]]; payments: readonly PartyPayment[]; bill: BillSum | null }
  | { type: 'partyPayment'; payment: PartyPayment; bill: BillSum | null }
  | { type: 'workerPayment'; payment: WorkerPayment }
  | { type: 'repayment'; payment: WorkerAdjustment }

/** One entry, one payment, or a bill's entries, the largest first, with the money that changed hands on the spot. */
export type DayBookLine = LineRecords & { key: string; date: Day; createdAt: string }

function lineOf(
  own: LineRecords,
  { id, date, createdAt }: Pick<PartyPayment, 'id' | 'date' | 'createdAt'>,
): DayBookLine {
  return { ...own, key: `${own.type} ${id}`, date, createdAt: createdAt ?? '' }
}

/** The records of one bill share a line, unless a backup gave them different dates. */
const lineKeyOf = ({ id, billId, date }: Entry | PartyPayment): string =>
  billId === null ? `alone ${id}` : `${date} ${billId}`

/** The newest first. */
export function dayBookLines(records: Pick<Tables, DayBookTable>, bills: readonly BillSum[]): DayBookLine[] {
  const billsById = new Map(bills.map((bill) => [bill.billId, bill]))
  const billOf = ({ billId }: Entry | PartyPayment): BillSum | null =>
    (billId !== null && billsById.get(billId)) || null
  const entriesByLine = groupBy(records.transactions, lineKeyOf)
  const [onTheSpot, later] = partition(
    records.partyPayments,
    (payment) => payment.billId !== null && lineKeyOf(payment) in entriesByLine,
  )
  const paymentsByLine = groupBy(onTheSpot, lineKeyOf)
  const entryLines = Object.entries(entriesByLine).map(([key, group]) => {
    const entries = orderBy(group, ['amountPaise', 'id'], ['desc', 'asc']) as [Entry, ...Entry[]]
    return lineOf(
      { type: 'entries', entries, payments: paymentsByLine[key] ?? [], bill: billOf(entries[0]) },
      entries[0],
    )
  })
  const lines = [
    ...entryLines,
    ...later.map((payment) => lineOf({ type: 'partyPayment', payment, bill: billOf(payment) }, payment)),
    ...records.workerPayments.map((payment) => lineOf({ type: 'workerPayment', payment }, payment)),
    ...records.workerAdjustments.map((payment) => lineOf({ type: 'repayment', payment }, payment)),
  ]
  return orderBy(lines, ['date', 'createdAt', 'key'], ['desc', 'desc', 'desc'])
}

/** What a line comes to: above zero for income and money received, below zero for expense and money paid. */
export function lineAmount(line: DayBookLine): Paise {
  if (line.type === 'entries') return sumPaise(line.entries, signedAmount)
  const isIn = line.type === 'repayment' || (line.type === 'partyPayment' && line.payment.direction === 'received')
  return paise(isIn ? line.payment.amountPaise : -line.payment.amountPaise)
}

export interface DayBookTotals {
  /** Money that changed hands: entries that name no party, all payments, and money that a worker returned. */
  inPaise: Paise
  outPaise: Paise
  /** Entries on a party's account, which move no money themselves. */
  incomeOnCreditPaise: Paise
  expenseOnCreditPaise: Paise
  /** How many lines there are. */
  count: number
}

export function addDayBookTotals(parts: readonly DayBookTotals[]): DayBookTotals {
  return {
    inPaise: sumPaise(parts, (part) => part.inPaise),
    outPaise: sumPaise(parts, (part) => part.outPaise),
    incomeOnCreditPaise: sumPaise(parts, (part) => part.incomeOnCreditPaise),
    expenseOnCreditPaise: sumPaise(parts, (part) => part.expenseOnCreditPaise),
    count: sumBy(parts, 'count'),
  }
}

/** The lines, each day's under its date. */
export function underDays<Line extends { date: Day }>(lines: readonly Line[]): (Day | Line)[] {
  return lines.flatMap((line, index) => (line.date === lines[index - 1]?.date ? [line] : [line.date, line]))
}
