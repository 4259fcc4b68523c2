import type { Driver, SqlValue } from '@/db/driver'
import { selectPacked, type Packing } from '@/db/packed'
import { PARSERS } from '@/domain/parse/records'
import type { Records, Table } from '@/domain/records'
import { sameData } from '@/domain/sameData'

export const FLAG_COLUMNS: Partial<Record<Table, string>> = {
  farms: 'archived',
  workCategories: 'archived',
  workers: 'active',
  workerPayments: 'isAdvance',
}

/** Large enough to make the native calls few, small enough to keep each piece of JSON modest. */
export const BATCH_ROWS = 2000

/** For `column ${IN_LIST}`, with the list bound as one JSON text. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))'

function valuesOf<Name extends Table>(table: Name, record: Records[Name]): unknown[] {
  return PARSERS[table].fields.map((field) => record[field])
}

export function sameRecord<Name extends Table>(table: Name, a: Records[Name] | null, b: Records[Name] | null): boolean {
  return sameData(a && valuesOf(table, a), b && valuesOf(table, b))
}

function packingOf(table: Table): Packing {
  return PARSERS[table].fields.map((field) => {
    if (field === FLAG_COLUMNS[table]) return [field, `json(iif(${field}, 'true', 'false'))`]
    return [field, field === 'earlierRates' ? `json(${field})` : field]
  })
}

/** `clause` follows `FROM table`. */
export function selectRecords<Name extends Table>(
  driver: Driver,
  table: Name,
  clause: string,
  values?: readonly SqlValue[],
): Promise<Records[Name][]> {
  return selectPacked(driver, packingOf(table), `SELECT * FROM ${table} ${clause}`, values)
}

/** Adds each record, or replaces the one with its id. */
export async function saveRecords<Name extends Table>(
  driver: Driver,
  table: Name,
  records: readonly Records[Name][],
  onSaved?: (count: number) => void,
): Promise<void> {
  const { fields } = PARSERS[table]
  const updates = fields.filter((field) => field !== 'id').map((field) => `${field} = excluded.${field}`)
  const sql = `
    INSERT INTO ${table} (${fields.join(', ')})
    SELECT ${fields.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`
  for (let start = 0; start < records.length; start += BATCH_ROWS) {
    const batch = records.slice(start, start + BATCH_ROWS)
    await driver.run(sql, [JSON.stringify(batch.map((record) => valuesOf(table, record)))])
    onSaved?.(batch.length)
  }
}

export async function deleteRecords(driver: Driver, table: Table, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await driver.run(`DELETE FROM ${table} WHERE id ${IN_LIST}`, [JSON.stringify(ids)])
}
