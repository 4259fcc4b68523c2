import chunk from 'lodash/chunk'

import type { Driver, SqlValue } from '@/db/engine/driver'

/** For each field of a row, the SQL for its value, in terms of the query's columns. */
export type JsonFields = readonly (readonly [field: string, value: string])[]

export const asNamed = (columns: readonly string[]): JsonFields => columns.map((column) => [column, column])

interface Asked {
  /** Gives one row, with the JSON text, or none. */
  sql: string
  values: readonly SqlValue[]
  resolve: (json: string) => void
  reject: (error: unknown) => void
}

/** SQLite joins at most 500 queries into one. */
const MOST_TOGETHER = 50

/** For each connection, the queries that are about to be sent. */
const waitingFor = new WeakMap<Driver['all'], Asked[]>()

async function sendTogether(all: Driver['all'], queries: readonly Asked[]): Promise<void> {
  const values: SqlValue[] = []
  const parts = queries.map(({ sql, values: own }, place) => {
    const renumbered = sql.replace(/\?(\d+)/g, (_, number: string) => `?${Number(number) + values.length}`)
    values.push(...own)
    return `SELECT ${place} AS place, ${renumbered}`
  })
  const rows = await all<{ place: number; json: string }>(parts.join(' UNION ALL '), values)
  queries.forEach(({ resolve }, place) => resolve(rows.find((row) => row.place === place)?.json ?? '[]'))
}

/** Sends the query once the running code has paused, together with any others that it asked meanwhile. */
function ask(all: Driver['all'], query: Asked): void {
  const waiting = waitingFor.get(all)
  if (waiting) return void waiting.push(query)
  const asked = [query]
  waitingFor.set(all, asked)
  void Promise.resolve().then(() => {
    waitingFor.delete(all)
    for (const queries of chunk(asked, MOST_TOGETHER)) {
      sendTogether(all, queries).catch((error: unknown) => queries.forEach(({ reject }) => reject(error)))
    }
  })
}

/**
 * Brings a query's rows over as one JSON text. Value by value, a few thousand rows take several times as long to
 * cross from SQLite as to find. The rows keep their order: SQLite honours a subquery's ORDER BY under this aggregate.
 * Sending SQL costs three or four calls across, so queries that are asked side by side are sent together.
 */
export async function selectAsJson<Row>(
  { all }: Pick<Driver, 'all'>,
  packing: JsonFields,
  query: string,
  values: readonly SqlValue[] = [],
): Promise<Row[]> {
  const members = packing.map(([field, value]) => `'${field}', ${value}`).join(', ')
  // expo-sqlite needs one call to say that there is no row, and three to bring one.
  const sql = `json_group_array(json_object(${members})) AS json FROM (${query}) HAVING count(*) > 0`
  return JSON.parse(await new Promise<string>((resolve, reject) => ask(all, { sql, values, resolve, reject })))
}
