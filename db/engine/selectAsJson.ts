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

/** For each connection that is answering, the queries that wait to be sent next. */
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

async function sendWaiting(all: Driver['all'], waiting: Asked[]): Promise<void> {
  while (waiting.length > 0) {
    const queries = waiting.splice(0, MOST_TOGETHER)
    await sendTogether(all, queries).catch((error: unknown) => queries.forEach(({ reject }) => reject(error)))
  }
  waitingFor.delete(all)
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
  const json = await new Promise<string>((resolve, reject) => {
    const waiting = waitingFor.get(all) ?? []
    waiting.push({ sql, values, resolve, reject })
    if (waitingFor.has(all)) return
    waitingFor.set(all, waiting)
    void Promise.resolve().then(() => sendWaiting(all, waiting))
  })
  return JSON.parse(json)
}
