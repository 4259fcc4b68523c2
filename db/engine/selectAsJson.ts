import type { Driver, SqlValue } from '@/db/engine/driver'

/** For each field of a row, the SQL for its value, in terms of the query's columns. */
export type JsonFields = readonly (readonly [field: string, value: string])[]

export const asNamed = (columns: readonly string[]): JsonFields => columns.map((column) => [column, column])

/**
 * Brings a query's rows over as one JSON text. Value by value, a few thousand rows take several times as long to
 * cross from SQLite as to find. The rows keep their order: SQLite honours a subquery's ORDER BY under this aggregate.
 */
export async function selectAsJson<Row>(
  source: Pick<Driver, 'all'>,
  packing: JsonFields,
  sql: string,
  values?: readonly SqlValue[],
): Promise<Row[]> {
  const members = packing.map(([field, value]) => `'${field}', ${value}`).join(', ')
  // expo-sqlite needs one call to say that there is no row, and three to bring one.
  const packed = `SELECT json_group_array(json_object(${members})) AS json FROM (${sql}) HAVING count(*) > 0`
  const [row] = await source.all<{ json: string }>(packed, values)
  return JSON.parse(row?.json ?? '[]')
}
