import type { Reader } from '@/db/engine/reader'
import type { CategoryUse } from '@/domain/entries/categories'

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
