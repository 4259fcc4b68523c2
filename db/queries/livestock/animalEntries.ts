import type { Reader } from '@/db/engine/reader'
import type { Entry } from '@/domain/schema/entries'

/** An animal's whole history, so not for a screen. */
export function selectAnimalEntries(db: Reader, animalId: string): Promise<Entry[]> {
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
