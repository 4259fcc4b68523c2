import { standingOf, type WorkerAccount } from '@/domain/accounts'
import type { Day } from '@/domain/days'
import { paise, sumPaise, type Paise } from '@/domain/money'
import type { Worker, WorkerPayment } from '@/domain/records'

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

/** The advance flag makes no difference: a slip of the thumb is as likely with it as without. */
export function overpaymentsOf(payments: readonly WorkerPayment[], facts: PaymentFacts): Overpayment[] {
  const counted = facts.replaced.filter(({ date }) => date <= facts.today)
  return facts.accounts.flatMap(({ worker, balancePaise: stored }) => {
    const totalOf = (some: readonly WorkerPayment[]): Paise =>
      sumPaise(some, ({ workerId, amountPaise }) => (workerId === worker.id ? amountPaise : 0))
    const paying = totalOf(payments)
    if (paying === 0) return []
    const balancePaise = paise(stored + totalOf(counted))
    const left = paise(balancePaise - paying)
    return standingOf(left) === 'advance' ? [{ worker, balancePaise, advancePaise: paise(-left) }] : []
  })
}
