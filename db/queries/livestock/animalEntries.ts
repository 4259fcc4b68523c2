import type { Reader } from '@/db/engine/reader'
import { IN_LIST } from '@/db/engine/repository'
import type { Entry } from '@/domain/schema/entries'

/** All that names these animals, so not for a screen. */
export function selectAnimalEntries(db: Reader, animalIds: readonly string[]): Promise<Entry[]> {
  return db.select('transactions', `WHERE animalId ${IN_LIST}`, [JSON.stringify(animalIds)])
}

/** The sale and purchase entries that name these animals. */
export function selectTrades(db: Reader, animalIds: readonly string[]): Promise<Entry[]> {
  const isTrade = `(kind, category) IN (VALUES ('income', 'animalSale'), ('expense', 'animalPurchase'))`
  return db.select('transactions', `WHERE animalId ${IN_LIST} AND ${isTrade}`, [JSON.stringify(animalIds)])
}
