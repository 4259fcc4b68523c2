// A bill is saved as entries and a payment that share a `billId`. An entry by itself is a bill of one record.
import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'
import uniqBy from 'lodash/uniqBy'

import { MAX_AMOUNT_PAISE, MAX_QUANTITY } from '@/constants/limits'
import { sumMovements } from '@/domain/accounts/accounts'
import type { EntryKind, PaymentDirection } from '@/domain/choices'
import { placeLink } from '@/domain/entries/links'
import { apportion } from '@/domain/entries/shares'
import { paise, sumPaise, type Paise } from '@/domain/money'
import { dealingMovement } from '@/domain/parties/balances'
import { sameData } from '@/domain/sameData'
import type { Entry } from '@/domain/schema/entries'
import type { Place } from '@/domain/schema/farms'
import type { PartyPayment } from '@/domain/schema/parties'

export type Share = Place & Pick<Entry, 'amountPaise'>
export type Cut = Pick<Entry, 'category' | 'amountPaise'>
export type SpotPayment = Pick<PartyPayment, 'amountPaise' | 'mode'>

export interface Bill {
  /** The whole purchase or sale, before any sharing or cut. It has the id of the bill's first record. */
  entry: Entry
  /** The crops that a purchase is shared among. With none, the entry's own link holds. */
  shares: readonly Share[]
  /** Taken off a sale, and saved as expenses. */
  cuts: readonly Cut[]
  /** What changed hands at once, on a bill that is on credit. */
  spot: SpotPayment | null
}

/** Each in the order of adding. */
export interface BillRecords {
  entries: readonly Entry[]
  payments: readonly PartyPayment[]
}

export const NO_RECORDS: BillRecords = { entries: [], payments: [] }

export const plainBill = (entry: Entry, spot: SpotPayment | null = null): Bill => ({
  entry,
  shares: [],
  cuts: [],
  spot,
})

const spotDirection = (kind: EntryKind): PaymentDirection => (kind === 'expense' ? 'paid' : 'received')

/** What the bill comes to after its cuts. */
export function netOfBill({ entry, cuts }: Bill): Paise {
  return paise(entry.amountPaise - sumPaise(cuts, (cut) => cut.amountPaise))
}

const thousandths = (quantity: number | null): number => Math.round((quantity ?? 0) * 1000)

/** A shared quantity is split as the money is, so that the crops' quantities add up to what was bought. */
function sharedEntries({ entry, shares }: Bill): Entry[] {
  if (shares.length === 0) return [entry]
  const quantities = apportion(
    thousandths(entry.quantity),
    shares.map(({ amountPaise }) => amountPaise),
  )
  return shares.map((share, index) => {
    const quantity = (quantities[index] ?? 0) / 1000 || null
    return {
      ...entry,
      ...placeLink(share),
      amountPaise: share.amountPaise,
      quantity,
      unit: quantity === null ? null : entry.unit,
    }
  })
}

/** Gives each entry the id of the stored one that it corrects: that of the same crop and category, or else any left. */
function keepingIds(entries: readonly Entry[], stored: readonly Entry[], freshId: () => string): Entry[] {
  const left = [...stored]
  const take = (fits: (old: Entry) => boolean): Entry | undefined => {
    const at = left.findIndex(fits)
    return at < 0 ? undefined : left.splice(at, 1)[0]
  }
  const twins = entries.map((entry) =>
    take((old) => old.kind === entry.kind && old.cropCycleId === entry.cropCycleId && old.category === entry.category),
  )
  return entries.map((entry, index) => {
    const old = twins[index] ?? take(() => true)
    return { ...entry, id: old?.id ?? freshId(), createdAt: old?.createdAt ?? entry.createdAt }
  })
}

/** The records that `bill` is saved as, in place of the `stored` ones. */
export function recordsOf(bill: Bill, stored: BillRecords, newId: () => string): BillRecords {
  const { entry, spot } = bill
  const { partyId, date, createdAt } = entry
  const bare = { ...entry, kind: 'expense', quantity: null, unit: null, ratePaise: null, note: null } as const
  const lines = [...sharedEntries(bill), ...bill.cuts.map((cut) => ({ ...bare, ...cut }))]
  const unusedIds = stored.entries.length === 0 ? [entry.id] : []
  const entries = keepingIds(lines, stored.entries, () => unusedIds.pop() ?? newId())

  const isPaid = spot !== null && partyId !== null
  const billId = entries.length > 1 || isPaid ? (stored.entries[0]?.billId ?? newId()) : null
  const [paidBefore] = stored.payments
  const payments = isPaid
    ? [
        {
          ...(paidBefore ?? { id: newId(), isLoan: null, note: null, createdAt }),
          ...spot,
          partyId,
          date,
          billId,
          direction: spotDirection(entry.kind),
        },
      ]
    : []
  return { entries: entries.map((line) => ({ ...line, billId })), payments }
}

/** The entry that a bill is known by: its sale, or else its first. */
export const leadEntry = ({ entries }: BillRecords): Entry | undefined =>
  entries.find(({ kind }) => kind === 'income') ?? entries[0]

/** Null when the form could not have made these records, as with a backup's bill of several dates or categories. */
export function asBill(records: BillRecords): Bill | null {
  const {
    entries,
    payments: [payment],
  } = records
  const lead = leadEntry(records)
  if (!lead) return null
  if (entries.length === 1 && !payment) return plainBill(lead)

  const shared = lead.kind === 'expense' && entries.length > 1 ? entries : []
  if (uniqBy(shared, 'cropCycleId').length < shared.length || shared.some(({ cropCycleId }) => cropCycleId === null))
    return null
  const whole = shared.length > 0 && {
    amountPaise: sumPaise(shared, ({ amountPaise }) => amountPaise),
    quantity: sumBy(shared, ({ quantity }) => thousandths(quantity)) / 1000 || null,
    unit: shared.find(({ unit }) => unit !== null)?.unit ?? null,
  }
  const bill: Bill = {
    entry: { ...lead, ...whole },
    shares: shared.map(({ farmId, cropCycleId, amountPaise }) => ({ farmId, cropCycleId, amountPaise })),
    cuts:
      lead.kind === 'income'
        ? entries.filter((one) => one !== lead).map(({ category, amountPaise }) => ({ category, amountPaise }))
        : [],
    spot: payment ? { amountPaise: payment.amountPaise, mode: payment.mode } : null,
  }
  const again = recordsOf(bill, records, () => '')
  const isSame =
    sameData(sortBy(again.entries, 'id'), sortBy(entries, 'id')) && sameData(again.payments, records.payments)
  const isInLimits =
    bill.entry.amountPaise <= MAX_AMOUNT_PAISE && (bill.entry.quantity ?? 0) <= MAX_QUANTITY && netOfBill(bill) >= 0
  // The form has no place for a payment's own note, nor for a loan.
  return isSame && isInLimits && !payment?.note && !payment?.isLoan ? bill : null
}

/** What the records add to the amount that the farmer owes this party. */
export function owedThrough({ entries, payments }: BillRecords, partyId: string): Paise {
  const movements = [
    ...entries
      .filter((entry) => entry.partyId === partyId)
      .map(({ kind, amountPaise }) => dealingMovement(kind, amountPaise)),
    ...payments
      .filter((payment) => payment.partyId === partyId)
      .map(({ direction, amountPaise }) => dealingMovement(direction, amountPaise)),
  ]
  return sumMovements(movements).balancePaise
}
