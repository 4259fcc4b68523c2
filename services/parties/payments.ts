import { MAX_AMOUNT_PAISE } from '@/constants/limits'
import { save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import { unsigned, ZERO, type Paise } from '@/domain/money'
import { balanceAfterPayment, forgivenEntry, overshootOf, type Forgiving } from '@/domain/parties/payments'
import { askFirst, refuse, type Unconfirmed } from '@/domain/refusals'
import type { PartyPayment } from '@/domain/schema/parties'
import { readPartyAccount } from '@/services/parties/accounts'

/** Saves a new or corrected payment. It asks first if that turns the balance round by more than the farmer `agreed` to. */
export function savePartyPayment(payment: PartyPayment, agreed: Paise = ZERO): Plan<Unconfirmed<Paise>> {
  return async (db) => {
    const [account, stored] = await Promise.all([
      readPartyAccount(db, payment.partyId),
      db.get('partyPayments', payment.id),
    ])
    if (!account) return refuse({ cause: 'gone', table: 'parties' })
    const overshoot = overshootOf(account.balancePaise, payment, stored)
    return overshoot > agreed ? askFirst(overshoot) : [save('partyPayments', payment)]
  }
}

/**
 * Saves the last payment, if there is one, and forgives what it leaves, as one write. It asks first, with that balance,
 * until it is the very one that the farmer `agreed` to.
 */
export function settleAccount(
  forgiving: Forgiving,
  payment: PartyPayment | null,
  agreed?: Paise,
): Plan<Unconfirmed<Paise>> {
  return async (db) => {
    const [account, stored] = await Promise.all([
      readPartyAccount(db, forgiving.partyId),
      payment && db.get('partyPayments', payment.id),
    ])
    if (!account) return refuse({ cause: 'gone', table: 'parties' })
    const rest = payment ? balanceAfterPayment(account.balancePaise, payment, stored) : account.balancePaise
    const paid = payment ? [save('partyPayments', payment)] : []
    if (rest === 0) return paid
    if (unsigned(rest) > MAX_AMOUNT_PAISE)
      return refuse({ cause: 'badFields', problems: { amountPaise: 'amountTooLarge' } })
    return rest === agreed ? [...paid, save('transactions', forgivenEntry(rest, forgiving))] : askFirst(rest)
  }
}
