import type { Reader } from '@/db/engine/reader'
import { asNamed, selectAsJson } from '@/db/engine/selectAsJson'
import { rowFilterSql, type RowFilter } from '@/db/queries/rowFilterSql'
import type { Day } from '@/domain/days'
import type { Entry } from '@/domain/schema/entries'
import { DATED_TABLES } from '@/domain/schema/tables'

/** An entry's place in every list: the greatest comes first. */
const ENTRY_ORDER = ['date', 'createdAt', 'id']

export function selectOldestEntries(db: Reader, rowFilter: RowFilter, skip: number, take: number): Promise<Entry[]> {
  const { where, values } = rowFilterSql(rowFilter)
  const clause = `${where} ORDER BY ${ENTRY_ORDER.join(', ')} LIMIT ? OFFSET ?`
  return db.select('transactions', clause, [...values, take, skip])
}

/** The last day on which any money or work is recorded. */
export async function selectLatestDay(db: Reader): Promise<Day | null> {
  const latest = DATED_TABLES.map((table) => `SELECT max(date) AS date FROM ${table}`)
  const [row] = await selectAsJson<{ date: Day | null }>(
    db,
    asNamed(['date']),
    `SELECT max(date) AS date FROM (${latest.join(' UNION ALL ')})`,
  )
  return row?.date ?? null
}
