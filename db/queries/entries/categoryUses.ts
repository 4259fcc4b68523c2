import type { Reader } from '@/db/engine/reader'
import { IN_LIST } from '@/db/engine/repository'
import { DAILY_PRODUCE, type CategoryUse, type LastSale } from '@/domain/entries/categories'

/** Enough to span a year of most books, and few enough that a form opens as fast after ten. */
const LATEST_ENTRIES = 750

export function tallyCategoryUses(db: Reader): Promise<CategoryUse[]> {
  return db.remember({ name: 'categoryUses', from: ['transactions'] }, () =>
    db.all<CategoryUse>(
      `SELECT iif(scope = 'livestock', scope, 'crop') AS scope, kind, category, count(*) AS count
       FROM (SELECT scope, kind, category FROM transactions ORDER BY date DESC LIMIT ${LATEST_ENTRIES})
       GROUP BY 1, 2, 3`,
    ),
  )
}

export function selectLastSales(db: Reader): Promise<LastSale[]> {
  return db.remember({ name: 'lastSales', from: ['transactions', 'animals'] }, () =>
    // With one max() in a query, SQLite takes the other columns from the row that holds it.
    db.all<LastSale>(
      `SELECT category, species, amountPaise, quantity, unit, ratePaise, max(date || createdAt) AS latest,
         (SELECT id FROM animals WHERE animals.id = animalId AND status = 'active') AS animalId
       FROM transactions
       WHERE quantity IS NOT NULL AND position IN (
         SELECT position FROM (SELECT position, category FROM transactions ORDER BY date DESC LIMIT ${LATEST_ENTRIES})
         WHERE category ${IN_LIST})
       GROUP BY category, species ORDER BY latest DESC`,
      [JSON.stringify(Object.keys(DAILY_PRODUCE))],
    ),
  )
}
