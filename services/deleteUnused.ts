import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { deletesNamedRecord } from '@/db/engine/referenceChecks'
import type { RecordKey } from '@/domain/schema/references'

export type Deletable = 'farms' | 'cropCycles' | 'animals' | 'parties'

async function deletionsFor(db: Reader, table: Deletable, id: string): Promise<(RecordKey & { after: null })[]> {
  const cycles = table === 'farms' ? (await db.list('cropCycles')).filter(({ farmId }) => farmId === id) : []
  return [
    { table, id, after: null },
    ...cycles.map((cycle) => ({ table: 'cropCycles' as const, id: cycle.id, after: null })),
  ]
}

/** A farm takes its empty crop cycles with it. The commit is refused if any other record names what would go. */
export function deleteUnused(table: Deletable, id: string): Plan {
  return (db) => deletionsFor(db, table, id)
}

/** Whether `deleteUnused` would be refused. */
export async function isInUse(db: Reader, table: Deletable, id: string): Promise<boolean> {
  return deletesNamedRecord(db, await deletionsFor(db, table, id))
}
