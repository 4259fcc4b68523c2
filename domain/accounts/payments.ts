import { MAX_AMOUNT_PAISE } from '@/constants/limits'
import { standingOf, type WorkerAccount } from '@/domain/accounts/accounts'
import { balanceWith, balanceWithout } from '@/domain/accounts/balances'
import type { Day } from '@/domain/days'
import { paise, sumPaise, type Paise } from '@/domain/money'
import type { Worker, WorkerPayment } from '@/domain/schema/workers'
import { byWorker } from '@/domain/workers/roster'

/** A worker who would be paid more than the balance. */
export interface Overpayment {
  worker: Worker
  /** The balance without the payments in question. */
  balancePaise: Paise
  /** The advance outstanding after them. */
  advancePaise: Paise
}

interface PaymentFacts {
  /** Through today. */
  accounts: readonly WorkerAccount[]
  /** What the payments would overwrite. Those amounts do not count against the new ones. */
  replaced: readonly WorkerPayment[]
  today: Day
}

export const totalPaid = (payments: readonly WorkerPayment[]): Paise => sumPaise(payments, (one) => one.amountPaise)

/** The advance flag makes no difference: a slip of the thumb is as likely with it as without. */
export function overpaymentsOf(payments: readonly WorkerPayment[], facts: PaymentFacts): Overpayment[] {
  const [paymentsOf, replacedOf] = [byWorker(payments), byWorker(facts.replaced)]
  return facts.accounts.flatMap(({ worker, balancePaise: stored }) => {
    const own = paymentsOf(worker)
    if (own.length === 0) return []
    const balancePaise = replacedOf(worker).reduce(
      (balance, old) => balanceWithout(balance, { ...old, kind: 'payment' }, facts.today),
      stored,
    )
    const left = balanceWith(balancePaise, { kind: 'payment', amountPaise: totalPaid(own) })
    return standingOf(left) === 'advance' ? [{ worker, balancePaise, advancePaise: paise(-left) }] : []
  })
}

/** What a payment form offers: all that is due, as far as one payment can hold it. */
export function offeredPayment(balance: Paise): Paise | null {
  return standingOf(balance) === 'due' ? paise(Math.min(balance, MAX_AMOUNT_PAISE)) : null
}
