import { save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import type { Day } from '@/domain/days'
import { askFirst, type Unconfirmed } from '@/domain/refusals'
import type { WorkerPayment } from '@/domain/schema/workers'
import { overpaymentsOf, type Overpayment } from '@/domain/workers/overpayments'
import { readAccounts } from '@/services/workers/accounts'

async function readOverpayments(db: Reader, payments: readonly WorkerPayment[], today: Day): Promise<Overpayment[]> {
  const [accounts, replaced] = await Promise.all([
    readAccounts(db, today),
    db.getAll(
      'workerPayments',
      payments.map(({ id }) => id),
    ),
  ])
  return overpaymentsOf(payments, accounts, replaced)
}

/**
 * Saves new or corrected payments, all or none. It asks first about any that is above its worker's balance, unless the
 * farmer has `agreed` to an advance at least as large.
 */
export function savePayments(
  payments: readonly WorkerPayment[],
  today: Day,
  agreed: readonly Overpayment[] = [],
): Plan<Unconfirmed<Overpayment[]>> {
  const isAgreed = ({ worker, advancePaise }: Overpayment): boolean =>
    agreed.some((one) => one.worker.id === worker.id && advancePaise <= one.advancePaise)
  return async (db) => {
    const overpayments = await readOverpayments(db, payments, today)
    return overpayments.every(isAgreed)
      ? payments.map((payment) => save('workerPayments', payment))
      : askFirst(overpayments)
  }
}
