import { remove } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import type { PaymentTable } from '@/domain/accounts/payments'
import type { Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import type { Records } from '@/domain/schema/tables'
import type { Directory } from '@/i18n/labels'
import { readAccount } from '@/services/accounts/ledger'
import type { AccountHolder, AccountSource } from '@/services/accounts/source'
import { readDirectory } from '@/services/directory'

export interface PaymentStart<Holder, Row> {
  holder: Holder
  everyone: readonly Holder[]
  directory: Directory
  /** The payment being corrected. */
  payment: Row | null
  /** As it stands, with that payment in it. */
  balancePaise: Paise
}

/** Null when the holder, or the payment that `id` names, is gone. */
export async function readPaymentStart<Holder extends AccountHolder, Detail, Name extends PaymentTable>(
  db: Reader,
  source: AccountSource<Holder, Detail>,
  { table, holderId, id }: { table: Name; holderId: string; id?: string },
  today: Day,
): Promise<PaymentStart<Holder, Records[Name]> | null> {
  const [everyone, directory, payment] = await Promise.all([
    source.list(db),
    readDirectory(db),
    id === undefined ? null : db.get(table, id),
  ])
  const holder = everyone.find((one) => one.id === holderId)
  if (!holder || (id !== undefined && !payment)) return null
  const { balancePaise } = await readAccount(db, { source, holder, today })
  return { holder, everyone, directory, payment, balancePaise }
}

export const deletePayment = (table: PaymentTable, id: string): Plan => [remove(table, id)]
