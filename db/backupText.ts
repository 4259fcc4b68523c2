import type { SqlValue } from '@/db/driver'
import type { Reader } from '@/db/reader'
import { BATCH_ROWS, FLAG_COLUMNS } from '@/db/repository'
import { BACKUP_VERSION } from '@/domain/backup'
import type { Language } from '@/domain/choices'
import { PARSERS } from '@/domain/parse/records'
import { TABLES, type Moment, type Table } from '@/domain/records'

/** `rows` is how many records the text holds. */
export interface Piece {
  text: string
  rows: number
}

/** SQL for `,"field":value`, or for nothing where the value is null. */
function member(table: Table, field: string): string {
  // `quote` writes every digit of a fraction, where the JSON functions stop at fifteen.
  let value = `CASE typeof(${field}) WHEN 'null' THEN NULL WHEN 'text' THEN json_quote(${field}) ELSE quote(${field}) END`
  if (field === FLAG_COLUMNS[table]) value = `iif(${field}, 'true', 'false')`
  if (field === 'earlierRates') value = field
  return `coalesce(',"${field}":' || ${value}, '')`
}

/** The rows after a key, as JSON with one to a line. Attendance has no rowid, and goes by whole days. */
function pageQuery(table: Table): string {
  const key = table === 'attendance' ? 'date' : 'rowid'
  const members = PARSERS[table].fields.filter((field) => field !== 'id').map((field) => member(table, field))
  return `
    SELECT group_concat(json, ',' || char(10)) AS text, count(*) AS rows, max(key) AS last FROM (
      SELECT ${key} AS key, '{"id":' || json_quote(id) || ${members.join(' || ')} || '}' AS json FROM ${table}
      WHERE ${key} > ?1 AND ${key} <= coalesce(
        (SELECT ${key} FROM ${table} WHERE ${key} > ?1 ORDER BY ${key} LIMIT 1 OFFSET ${BATCH_ROWS - 1}),
        (SELECT max(${key}) FROM ${table}))
      ORDER BY ${key})`
}

/** Hands over a backup's text piece by piece. The caller holds the queue, which makes it one snapshot. */
export async function writeBackupText(
  db: Reader,
  { exportedAt, language }: { exportedAt: Moment; language?: Language },
  take: (piece: Piece) => void | Promise<void>,
): Promise<void> {
  const { lastBackupAt } = await db.preferences()
  const head = { schemaVersion: BACKUP_VERSION, exportedAt, settings: { language, pinHash: null, lastBackupAt } }
  let waiting = JSON.stringify(head).slice(0, -1)
  for (const table of TABLES) {
    const sql = pageQuery(table)
    waiting += `,\n"${table}":[`
    for (let after: SqlValue = 0, more = true; more;) {
      const [page]: (Piece & { last: SqlValue })[] = await db.all(sql, [after])
      if (!page?.rows) break
      await take({ text: `${waiting}${after === 0 ? '' : ','}\n${page.text}`, rows: page.rows })
      waiting = ''
      after = page.last
      more = page.rows >= BATCH_ROWS
    }
    waiting += ']'
  }
  await take({ text: `${waiting}}\n`, rows: 0 })
}
