import type { Reader } from '@/db/reader'
import type { Transaction } from '@/domain/records'

/** An animal's whole history, so not for a screen. */
export function selectAnimalEntries(db: Reader, animalId: string): Promise<Transaction[]> {
  return db.select('transactions', 'WHERE animalId = ?', [animalId])
}

export async function hasTradeEntry(
  db: Reader,
  animalId: string,
  category: 'animalPurchase' | 'animalSale',
): Promise<boolean> {
  const sql = `SELECT 1 FROM transactions WHERE animalId = ? AND category = ? LIMIT 1`
  return (await db.all(sql, [animalId, category])).length > 0
}
