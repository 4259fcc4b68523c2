import { totalPaid } from '@/domain/accounts/payments'
import { paise, type Paise } from '@/domain/money'
import type { Worker, WorkerPayment } from '@/domain/schema/workers'
import type { WorkerAccount } from '@/domain/workers/account'
import { byWorker } from '@/domain/workers/roster'

/** A worker who would be paid more than the balance. */
export interface Overpayment {
  worker: Worker
  /** The advance outstanding after the payments. */
  advancePaise: Paise
}

/**
 * The advances that `payments` would create or enlarge. They overwrite `replaced`, whose amounts do not count against
 * them. The advance flag makes no difference: a slip of the thumb is as likely with it as without.
 */
export function overpaymentsOf(
  payments: readonly WorkerPayment[],
  accounts: readonly WorkerAccount[],
  replaced: readonly WorkerPayment[] = [],
): Overpayment[] {
  const [paymentsOf, replacedOf] = [byWorker(payments), byWorker(replaced)]
  return accounts.flatMap(({ worker, balancePaise }) => {
    const morePaise = totalPaid(paymentsOf(worker)) - totalPaid(replacedOf(worker))
    return morePaise > 0 && morePaise > balancePaise ? [{ worker, advancePaise: paise(morePaise - balancePaise) }] : []
  })
}
