import type { Reader } from '@/db/engine/reader'
import type { BillRecords } from '@/domain/entries/bills'

export async function selectBillRecords(db: Reader, billId: string): Promise<BillRecords> {
  const clause = 'WHERE billId = ? ORDER BY position'
  const [entries, payments] = await Promise.all([
    db.select('transactions', clause, [billId]),
    db.select('partyPayments', clause, [billId]),
  ])
  return { entries, payments }
}
