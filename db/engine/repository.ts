import type { Driver, SqlValue } from '@/db/engine/driver'
import { selectAsJson, type JsonFields } from '@/db/engine/selectAsJson'
import { sameData } from '@/domain/sameData'
import type { FieldTraits } from '@/domain/schema/parser'
import { SCHEMA, type Records, type Table } from '@/domain/schema/tables'

/** Large enough to make the native calls few, small enough to keep each piece of JSON modest. */
export const BATCH_ROWS = 2000

/** For `column ${IN_LIST}`, with the list bound as one JSON text. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))'

function valuesOf<Name extends Table>(table: Name, record: Records[Name]): unknown[] {
  return SCHEMA[table].fields.map((field) => record[field])
}

export function sameRecord<Name extends Table>(table: Name, a: Records[Name] | null, b: Records[Name] | null): boolean {
  return sameData(a && valuesOf(table, a), b && valuesOf(table, b))
}

function jsonFieldsOf(table: Table): JsonFields {
  return Object.entries<FieldTraits>(SCHEMA[table].rules).map(([field, { stored }]) => {
    if (stored === 'flag') return [field, `json(CASE ${field} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`]
    return [field, stored === 'json' ? `json(${field})` : field]
  })
}

/** `clause` follows `FROM table`. */
export function selectRecords<Name extends Table>(
  driver: Driver,
  table: Name,
  clause: string,
  values?: readonly SqlValue[],
): Promise<Records[Name][]> {
  return selectAsJson(driver, jsonFieldsOf(table), `SELECT * FROM ${table} ${clause}`, values)
}

/** Adds each record, or replaces the one with its id. */
export async function saveRecords<Name extends Table>(
  driver: Driver,
  table: Name,
  records: readonly Records[Name][],
  onSaved?: (count: number) => void,
): Promise<void> {
  const { fields } = SCHEMA[table]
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
