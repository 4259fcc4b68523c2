import type { Driver, SqlValue } from '@/db/engine/driver'
import { asNamed, selectAsJson, type JsonFields } from '@/db/engine/selectAsJson'
import { sameData } from '@/domain/sameData'
import type { FieldTraits } from '@/domain/schema/parser'
import { showTexts } from '@/domain/schema/shownTexts'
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

/** The column that a table's rows are stored in the order of. */
export function orderColumn(table: Table): string {
  const { storedByUnique, unique } = SCHEMA[table]
  return (storedByUnique && unique?.[0]) || 'position'
}

/** A record as the database holds it. `position` is its place in the order of adding, where its table keeps one. */
type StoredRecord<Name extends Table> = Records[Name] & { position?: number }

const positionColumn = (table: Table): string[] => (SCHEMA[table].storedByUnique ? [] : ['position'])

/** Records with their texts whole, for writing them back. `clause` follows `FROM table`. */
export function selectStoredRecords<Name extends Table>(
  driver: Driver,
  table: Name,
  clause: string,
  values?: readonly SqlValue[],
): Promise<StoredRecord<Name>[]> {
  const fields = [...jsonFieldsOf(table), ...asNamed(positionColumn(table))]
  return selectAsJson(driver, fields, `SELECT * FROM ${table} ${clause}`, values)
}

/** Records as screens and documents get them, with names cleaned and shortened. `clause` follows `FROM table`. */
export async function selectRecords<Name extends Table>(
  driver: Driver,
  table: Name,
  clause: string,
  values?: readonly SqlValue[],
): Promise<Records[Name][]> {
  const sql = `SELECT * FROM ${table} ${clause}`
  return showTexts(table, await selectAsJson<Records[Name]>(driver, jsonFieldsOf(table), sql, values))
}

/** Adds each record, last in order unless it has a position, or replaces the one with its id where that stands. */
export async function saveRecords<Name extends Table>(
  driver: Driver,
  table: Name,
  records: readonly StoredRecord<Name>[],
  onSaved?: (count: number) => void,
): Promise<void> {
  const { fields } = SCHEMA[table]
  const columns = [...fields, ...positionColumn(table)] as (keyof StoredRecord<Name>)[]
  const updates = fields.filter((field) => field !== 'id').map((field) => `${field} = excluded.${field}`)
  const sql = `
    INSERT INTO ${table} (${columns.join(', ')})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`
  for (let start = 0; start < records.length; start += BATCH_ROWS) {
    const batch = records.slice(start, start + BATCH_ROWS)
    await driver.run(sql, [JSON.stringify(batch.map((record) => columns.map((column) => record[column])))])
    onSaved?.(batch.length)
  }
}

export async function deleteRecords(driver: Driver, table: Table, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await driver.run(`DELETE FROM ${table} WHERE id ${IN_LIST}`, [JSON.stringify(ids)])
}
