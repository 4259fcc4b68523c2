import { remove, save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { balanceWithout } from '@/domain/accounts/balances'
import { overpaymentsOf, type Overpayment } from '@/domain/accounts/payments'
import type { Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import { askFirst, type Unconfirmed } from '@/domain/refusals'
import type { Worker, WorkerPayment } from '@/domain/schema/workers'
import { readAccount, readAccounts } from '@/services/accounts/accounts'

export interface PaymentStart {
  worker: Worker
  everyone: readonly Worker[]
  /** The payment being corrected. */
  payment: WorkerPayment | null
  /** Today's, without that payment. */
  balancePaise: Paise
}

/** Null when the worker, or the payment that `id` names, is gone. */
export async function readPaymentStart(
  db: Reader,
  workerId: string,
  id: string | null,
  today: Day,
): Promise<PaymentStart | null> {
  const [worker, everyone, payment] = await Promise.all([
    db.get('workers', workerId),
    db.list('workers'),
    id === null ? null : db.get('workerPayments', id),
  ])
  if (!worker || (id !== null && !payment)) return null
  const { balancePaise } = await readAccount(db, worker, today)
  return {
    worker,
    everyone,
    payment,
    balancePaise: payment ? balanceWithout(balancePaise, { ...payment, kind: 'payment' }, today) : balancePaise,
  }
}

async function readOverpayments(db: Reader, payments: readonly WorkerPayment[], today: Day): Promise<Overpayment[]> {
  const [accounts, replaced] = await Promise.all([
    readAccounts(db, today),
    db.getAll(
      'workerPayments',
      payments.map(({ id }) => id),
    ),
  ])
  return overpaymentsOf(payments, { accounts, replaced, today })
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

export const deletePayment = (id: string): Plan => [remove('workerPayments', id)]
