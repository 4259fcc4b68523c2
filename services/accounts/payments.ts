import type { Book } from '@/db/engine/book'
import { remove, save, type Receipt } from '@/db/engine/changes'
import type { Reader } from '@/db/engine/reader'
import { selectPayments } from '@/db/queries/workers/ledgerRecords'
import { balanceWithout } from '@/domain/accounts/balances'
import { overpaymentsOf, type Overpayment } from '@/domain/accounts/payments'
import type { Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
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

/** Stops a commit, so that nothing is written and the form's draft stays. */
class NotAgreed {
  constructor(readonly overpayments: readonly Overpayment[]) {}
}

async function readOverpayments(db: Reader, payments: readonly WorkerPayment[], today: Day): Promise<Overpayment[]> {
  const [accounts, replaced] = await Promise.all([
    readAccounts(db, today),
    selectPayments(
      db,
      payments.map(({ id }) => id),
    ),
  ])
  return overpaymentsOf(payments, { accounts, replaced, today })
}

/**
 * Saves new or corrected payments, all or none. If any is above its worker's balance, `agree` is asked first, and
 * asked again should the advance have grown by the time of the answer. Null when it says no.
 */
export async function recordPayments(
  book: Book,
  payments: readonly WorkerPayment[],
  today: Day,
  agree: (overpayments: readonly Overpayment[]) => Promise<boolean>,
  agreedAlready: readonly Overpayment[] = [],
): Promise<Receipt | null> {
  async function attempt(agreed: readonly Overpayment[]): Promise<Receipt | null> {
    const isAgreed = ({ worker, advancePaise }: Overpayment): boolean =>
      agreed.some((one) => one.worker.id === worker.id && advancePaise <= one.advancePaise)
    try {
      return await book.commit(async (db) => {
        const overpayments = await readOverpayments(db, payments, today)
        if (!overpayments.every(isAgreed)) throw new NotAgreed(overpayments)
        return payments.map((payment) => save('workerPayments', payment))
      })
    } catch (error) {
      if (!(error instanceof NotAgreed)) throw error
      return (await agree(error.overpayments)) ? attempt(error.overpayments) : null
    }
  }
  return attempt(agreedAlready)
}

export function deletePayment(book: Book, id: string): Promise<Receipt> {
  return book.commit([remove('workerPayments', id)])
}
