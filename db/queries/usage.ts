import type { Reader } from '@/db/engine/reader'
import type { Table } from '@/domain/schema/tables'

/** The records that entries and work can name. */
export type Nameable = 'farms' | 'cropCycles' | 'animals'

const PLACED: readonly Table[] = ['transactions', 'workers', 'workerAdjustments', 'attendance']

const NAMED_BY: Record<Nameable, { column: string; tables: readonly Table[] }> = {
  farms: { column: 'farmId', tables: PLACED },
  cropCycles: { column: 'cropCycleId', tables: PLACED },
  animals: { column: 'animalId', tables: ['transactions'] },
}

/** Whether any entry, day, extra or contract names the record. It stops at the first that does. */
export async function isNamed(db: Reader, table: Nameable, id: string): Promise<boolean> {
  const { column, tables } = NAMED_BY[table]
  const searches = tables.map((other) => `SELECT 1 FROM ${other} WHERE ${column} = ?`)
  const found = await db.all(
    `${searches.join(' UNION ALL ')} LIMIT 1`,
    tables.map(() => id),
  )
  return found.length > 0
}
