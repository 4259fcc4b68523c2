import type { Book } from '@/db/engine/book'
import { remove, type Receipt } from '@/db/engine/changes'
import { isNamed, type Nameable } from '@/db/queries/usage'

export { isNamed, type Nameable }

/** Null, with nothing changed, when something names the record. A farm takes its empty crop cycles with it. */
export async function deleteUnused(book: Book, table: Nameable, id: string): Promise<Receipt | null> {
  let named = false
  const receipt = await book.commit(async (db) => {
    named = await isNamed(db, table, id)
    if (named) return []
    const cycles = table === 'farms' ? (await db.list('cropCycles')).filter(({ farmId }) => farmId === id) : []
    return [remove(table, id), ...cycles.map((cycle) => remove('cropCycles', cycle.id))]
  })
  return named ? null : receipt
}
