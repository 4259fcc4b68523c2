import { balanceWith, balanceWithout, type Movement } from '@/domain/accounts/accounts'
import type { PaymentDirection } from '@/domain/choices'
import { NO_LINK } from '@/domain/entries/links'
import { paise, unsigned, ZERO, type Paise } from '@/domain/money'
import { dealingMovement } from '@/domain/parties/balances'
import type { Entry } from '@/domain/schema/entries'
import type { PartyPayment } from '@/domain/schema/parties'

type Moved = Pick<PartyPayment, 'direction' | 'amountPaise'>

const paymentMovement = ({ direction, amountPaise }: Moved): Movement => dealingMovement(direction, amountPaise)

/** The way in which money must go to settle a balance. */
export const settlingDirection = (balance: Paise): PaymentDirection => (balance < 0 ? 'received' : 'paid')

/** The balance once `payment` is saved, in place of the `stored` one that it corrects. */
export function balanceAfterPayment(balance: Paise, payment: Moved, stored: Moved | null): Paise {
  return balanceWith(stored ? balanceWithout(balance, paymentMovement(stored)) : balance, paymentMovement(payment))
}

/**
 * How far past settled a payment takes the balance. Zero for a loan, which is meant to, and for a correction that
 * takes it no further than it stands.
 */
export function overshootOf(balance: Paise, payment: PartyPayment, stored: Moved | null): Paise {
  const past = (amount: Paise): number => (payment.direction === 'paid' ? -amount : amount)
  const overshoot = past(balanceAfterPayment(balance, payment, stored))
  return !payment.isLoan && overshoot > Math.max(0, past(balance)) ? paise(overshoot) : ZERO
}

/** Whether a payment goes towards settling `balance` and leaves some of it. */
export function isPartPayment(balance: Paise, payment: Moved): boolean {
  return payment.direction === settlingDirection(balance) && payment.amountPaise < unsigned(balance)
}

/** What the entry of a forgiven amount needs, beside the amount. */
export type Forgiving = Pick<Entry, 'id' | 'date' | 'note' | 'createdAt'> & { partyId: string }

/** The entry that takes `balance` to nothing: income if the farmer owed it, else expense. */
export function forgivenEntry(balance: Paise, forgiving: Forgiving): Entry {
  return {
    ...forgiving,
    ...NO_LINK,
    kind: balance > 0 ? 'income' : 'expense',
    category: 'other',
    amountPaise: unsigned(balance),
    quantity: null,
    unit: null,
    ratePaise: null,
    billId: null,
  }
}
