import groupBy from 'lodash/groupBy'

import type { DatedMovement } from '@/domain/accounts/ledger'
import { sumMeasures, type Item } from '@/domain/accounts/totals'
import { earlierDay, FIRST_DAY, type Day } from '@/domain/days'
import type { BillSum } from '@/domain/entries/dayBook'
import { paise, sumPaise, type Paise } from '@/domain/money'
import { dealingMovement } from '@/domain/parties/balances'
import type { Period } from '@/domain/periods'
import type { Entry } from '@/domain/schema/entries'
import type { Party, PartyPayment } from '@/domain/schema/parties'

/** What a line of a party's ledger comes from. The shares of one bill are one line, as they are on the shop's paper. */
export type PartyDetail =
  | { type: 'opening' }
  | { type: 'entries'; entries: readonly [Entry, ...Entry[]] }
  | { type: 'payment'; payment: PartyPayment; bill: BillSum | null }

type EntryFacts = Pick<Entry, 'kind' | 'category' | 'amountPaise' | 'quantity' | 'unit'>
type PaymentFacts = Pick<PartyPayment, 'direction' | 'mode' | 'amountPaise'> & { isLoan: boolean | number | null }

/** A summary's lines are headed by a category, by `paid cash` and the like, or by `received loan` or `paid loan`. */
export const CATEGORY_HEADING = 'category '

function entryItem({ kind, category, amountPaise, quantity, unit }: EntryFacts): Item {
  const measure = quantity === null ? undefined : { quantity, unit }
  return { ...dealingMovement(kind, amountPaise), heading: CATEGORY_HEADING + category, measure }
}

function paymentItem({ direction, mode, isLoan, amountPaise }: PaymentFacts): Item {
  return { ...dealingMovement(direction, amountPaise), heading: `${direction} ${isLoan ? 'loan' : mode}` }
}

function openingItems({ openingPaise }: Party, period: Period): Item[] {
  return openingPaise && period.from <= FIRST_DAY
    ? [{ part: 'opening', heading: 'opening', amountPaise: openingPaise }]
    : []
}

/** A period's entries and payments, added up by what a summary tells apart. */
export interface PartyTallies {
  entries: readonly EntryFacts[]
  payments: readonly PaymentFacts[]
}

export function partySums(party: Party, { entries, payments }: PartyTallies, period: Period): Item[] {
  return [...openingItems(party, period), ...entries.map(entryItem), ...payments.map(paymentItem)]
}

export interface PartyRecords {
  entries: readonly Entry[]
  payments: readonly PartyPayment[]
  bills: readonly BillSum[]
}

function entriesMovement(entries: [Entry, ...Entry[]]): PartyDetail & DatedMovement {
  const [first] = entries
  const [measure] = sumMeasures(entries.flatMap((entry) => entryItem(entry).measure ?? []))
  return {
    ...entryItem({ ...first, amountPaise: sumPaise(entries, ({ amountPaise }) => amountPaise) }),
    measure,
    type: 'entries',
    entries,
    key: `entry ${first.id}`,
    date: first.date,
    standsWith: 'earned',
    // A sale comes before its cuts.
    order: `${first.createdAt} ${first.billId ?? ''} ${first.kind === 'income' ? 0 : 1}`,
  }
}

/** With no other line to stand before, the opening balance is dated today. */
export function partyMovements(
  party: Party,
  { entries, payments, bills }: PartyRecords,
  period: Period,
  today: Day,
): (PartyDetail & DatedMovement)[] {
  const lines = groupBy(entries, ({ id, billId, date, kind, category, unit }) =>
    JSON.stringify(billId === null ? [id] : [billId, date, kind, category, unit]),
  )
  const opening = { type: 'opening', key: 'opening', date: earlierDay(today, period.to), order: '' } as const
  return [
    ...openingItems(party, period).map((item) => ({ ...item, ...opening })),
    ...Object.values(lines).map((group) => entriesMovement(group as [Entry, ...Entry[]])),
    ...payments.map((payment): PartyDetail & DatedMovement => ({
      ...paymentItem(payment),
      type: 'payment',
      payment,
      bill: bills.find(({ billId }) => billId === payment.billId) ?? null,
      key: `payment ${payment.id}`,
      date: payment.date,
      standsWith: 'paid',
      order: payment.createdAt ?? '',
    })),
  ]
}

/**
 * What a line adds to the amount outstanding, whichever side owed it just before. So milk adds to what the dairy owes,
 * as seed adds to what the shop is owed, and a payment takes from either.
 */
export function changeOfOutstanding({ changePaise, balancePaise }: { changePaise: Paise; balancePaise: Paise }): Paise {
  const before = balancePaise - changePaise
  return paise((before || balancePaise) < 0 ? -changePaise : changePaise)
}
