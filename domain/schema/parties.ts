import { PAYMENT_DIRECTIONS, PAYMENT_MODES } from '@/domain/choices'
import { paise, type Paise } from '@/domain/money'
import { defineTable, refersTo, type RowOf } from '@/domain/schema/defineTable'
import * as field from '@/domain/schema/fields'
import { optional } from '@/domain/schema/fields'
import { Invalid, type FieldRule } from '@/domain/schema/parser'

const signedAmount: FieldRule<Paise> = (value, source) => {
  if (typeof value !== 'number' || value > 0) return field.amount(value, source)
  const size = value === 0 ? 0 : field.amount(-value, source)
  return size instanceof Invalid ? size : paise(-size)
}

/** A shop, trader, dairy, neighbour or lender with whom the farmer keeps an account. */
export const parties = defineTable(
  'parties',
  {
    name: field.name,
    phone: optional(field.phone),
    note: optional(field.note),
    /** From the old notebook: above zero the farmer owes it, below zero the party does. */
    openingPaise: optional(signedAmount),
    archived: field.flag,
  },
  { since: 2, mayBeMissing: true },
)
export type Party = RowOf<typeof parties>

export const partyPayments = defineTable(
  'partyPayments',
  {
    partyId: refersTo(parties),
    direction: field.oneOf(PAYMENT_DIRECTIONS),
    amountPaise: field.amount,
    date: field.pastDay,
    mode: field.oneOf(PAYMENT_MODES),
    /** The money was lent or borrowed, and pays for no entry. */
    isLoan: optional(field.flag),
    note: optional(field.note),
    /** Set on money that changed hands on the spot, as part of a bill. */
    billId: optional(field.id),
    createdAt: optional(field.moment),
  },
  { since: 2, mayBeMissing: true },
)
export type PartyPayment = RowOf<typeof partyPayments>
