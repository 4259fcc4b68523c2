import differenceBy from 'lodash/differenceBy'

import { remove, save, type Change } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { selectBillRecords } from '@/db/queries/entries/bills'
import type { PaymentDirection } from '@/domain/choices'
import { netOfBill, NO_RECORDS, owedThrough, recordsOf, type Bill, type BillRecords } from '@/domain/entries/bills'
import { placeLink } from '@/domain/entries/links'
import { paise, type Paise } from '@/domain/money'
import { askFirst, type Refused, type Unconfirmed } from '@/domain/refusals'
import type { Party } from '@/domain/schema/parties'
import { rememberLink } from '@/services/farms/firstLink'
import { readPartyAccount } from '@/services/parties/accounts'

/** The bill that this entry is part of, which may be the entry alone. Empty when it is gone. */
export async function readBillRecords(db: Reader, entryId: string): Promise<BillRecords> {
  const entry = await db.get('transactions', entryId)
  if (!entry) return NO_RECORDS
  return entry.billId === null ? { entries: [entry], payments: [] } : selectBillRecords(db, entry.billId)
}

/** The changes that put `next` in the place of `stored`. */
export function replaceRecords(stored: BillRecords, next: BillRecords): Change[] {
  return [
    ...next.entries.map((entry) => save('transactions', entry)),
    ...next.payments.map((payment) => save('partyPayments', payment)),
    ...differenceBy(stored.entries, next.entries, 'id').map(({ id }) => remove('transactions', id)),
    ...differenceBy(stored.payments, next.payments, 'id').map(({ id }) => remove('partyPayments', id)),
  ]
}

/** More changes hands on the spot than the bill and the party's balance come to. */
export interface SpotQuestion {
  party: Party
  direction: PaymentDirection
  amountPaise: Paise
  /** How far the balance is then turned round. */
  overPaise: Paise
}

async function findSpotQuestion(
  db: Reader,
  bill: Bill,
  stored: BillRecords,
  next: BillRecords,
): Promise<SpotQuestion | null> {
  const [payment] = next.payments
  const account = payment && payment.amountPaise > netOfBill(bill) && (await readPartyAccount(db, payment.partyId))
  if (!account) return null
  const { partyId, direction, amountPaise } = payment
  const over = (balance: number): number => (direction === 'paid' ? -balance : balance)
  const after = account.balancePaise - owedThrough(stored, partyId) + owedThrough(next, partyId)
  const grows = over(after) > Math.max(0, over(account.balancePaise))
  return grows ? { party: account.party, direction, amountPaise, overPaise: paise(over(after)) } : null
}

interface BillSaving {
  now: Date
  newId: () => string
  /** The farmer has answered the `SpotQuestion`. */
  confirmed?: boolean
}

/** The changes that save a bill in the place of `stored`, for a plan that has more to save with it. */
export async function billChanges(
  db: Reader,
  bill: Bill,
  stored: BillRecords,
  { now, newId, confirmed }: BillSaving,
): Promise<Change[] | Refused<Unconfirmed<SpotQuestion>>> {
  const createdAt = stored.entries[0]?.createdAt ?? now.toISOString()
  const next = recordsOf({ ...bill, entry: { ...bill.entry, createdAt } }, stored, newId)
  const question = confirmed ? null : await findSpotQuestion(db, bill, stored, next)
  return question ? askFirst(question) : replaceRecords(stored, next)
}

/** A new bill is stamped with `now`, and its link is where the next one starts. */
export function saveBill(bill: Bill, saving: BillSaving): Plan<Unconfirmed<SpotQuestion>> {
  const {
    entry,
    shares: [share],
  } = bill
  return async (db) => {
    const stored = await readBillRecords(db, entry.id)
    const changes = await billChanges(db, bill, stored, saving)
    // Correcting an old entry says nothing of what the farmer is busy with now.
    if ('reason' in changes || stored.entries.length > 0) return changes
    return [...changes, ...(await rememberLink(db, entry.kind, share ? placeLink(share) : entry))]
  }
}

/** Deletes the whole bill that this entry is part of. */
export function deleteBill(entryId: string): Plan {
  return async (db) => replaceRecords(await readBillRecords(db, entryId), NO_RECORDS)
}

export const readBill = selectBillRecords
