import type { Book } from '@/db/book'
import { remove, save, type Receipt } from '@/db/changes'
import type { Reader } from '@/db/reader'
import { IN_LIST } from '@/db/repository'
import type { Day } from '@/domain/days'
import { overpaymentsOf, type Overpayment } from '@/domain/payments'
import type { WorkerPayment } from '@/domain/records'
import { readAccounts } from '@/services/accounts'

/** Stops a commit, so that nothing is written and the form's draft stays. */
class NotAgreed {
  constructor(readonly overpayments: readonly Overpayment[]) {}
}

async function readOverpayments(db: Reader, payments: readonly WorkerPayment[], today: Day): Promise<Overpayment[]> {
  const [accounts, replaced] = await Promise.all([
    readAccounts(db, today),
    db.select('workerPayments', `WHERE id ${IN_LIST}`, [JSON.stringify(payments.map(({ id }) => id))]),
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
  return attempt([])
}

export function deletePayment(book: Book, id: string): Promise<Receipt> {
  return book.commit([remove('workerPayments', id)])
}
