import type { SqlValue } from '@/db/driver'
import type { Reader } from '@/db/reader'
import { BATCH_ROWS, FLAG_COLUMNS } from '@/db/repository'
import { BACKUP_VERSION } from '@/domain/backup'
import type { Language } from '@/domain/choices'
import { PARSERS } from '@/domain/parse/records'
import { TABLES, type Moment, type Table } from '@/domain/records'

/** A query whose one value, `text`, is the next piece of a backup. `rows` is how many records that holds. */
interface Piece {
  sql: string
  values: SqlValue[]
  rows: number
}

interface PieceText {
  text: string
  bytes: number
}

/** SQL for `,"field":value`, or for nothing where the value is null. */
function member(table: Table, field: string): string {
  // `quote` writes every digit of a fraction, where the JSON functions stop at fifteen.
  let value = `CASE typeof(${field}) WHEN 'null' THEN NULL WHEN 'text' THEN json_quote(${field}) ELSE quote(${field}) END`
  if (field === FLAG_COLUMNS[table]) value = `iif(${field}, 'true', 'false')`
  if (field === 'earlierRates') value = field
  return `coalesce(',"${field}":' || ${value}, '')`
}

/** Attendance has no rowid, and goes by whole days. */
const keyOf = (table: Table): string => (table === 'attendance' ? 'date' : 'rowid')

/** Where the page after a key ends, and how many rows it has. */
function boundsQuery(table: Table): string {
  const key = keyOf(table)
  return `
    SELECT max(${key}) AS last, count(*) AS rows FROM ${table} WHERE ${key} > ?1 AND ${key} <= (
      SELECT max(key) FROM (SELECT ${key} AS key FROM ${table} WHERE ${key} > ?1 ORDER BY ${key} LIMIT ${BATCH_ROWS}))`
}

/** Some leading text, then the rows between two keys as JSON, one to a line. */
function textQuery(table: Table): string {
  const key = keyOf(table)
  const members = PARSERS[table].fields.filter((field) => field !== 'id').map((field) => member(table, field))
  return `
    SELECT ? || char(10) || group_concat(json, ',' || char(10)) AS text FROM (
      SELECT '{"id":' || json_quote(id) || ${members.join(' || ')} || '}' AS json FROM ${table}
      WHERE ${key} > ? AND ${key} <= ? ORDER BY ${key})`
}

/**
 * A backup, piece by piece. SQLite builds the text, so no record becomes an object, and a copy that stays in the
 * database never passes through JavaScript. The caller holds the queue, which makes it one snapshot.
 */
export async function forEachPiece(
  db: Reader,
  { exportedAt, language }: { exportedAt: Moment; language?: Language },
  take: (piece: Piece) => Promise<void>,
): Promise<void> {
  const { lastBackupAt } = await db.preferences()
  const head = { schemaVersion: BACKUP_VERSION, exportedAt, settings: { language, pinHash: null, lastBackupAt } }
  let leading = JSON.stringify(head).slice(0, -1)
  for (const table of TABLES) {
    leading += `,\n"${table}":[`
    for (let after: SqlValue = 0, more = true; more;) {
      const [page]: { last: SqlValue; rows: number }[] = await db.all(boundsQuery(table), [after])
      if (!page?.rows) break
      await take({ sql: textQuery(table), values: [after === 0 ? leading : ',', after, page.last], rows: page.rows })
      leading = ''
      after = page.last
      more = page.rows >= BATCH_ROWS
    }
    leading += ']'
  }
  await take({ sql: 'SELECT ? AS text', values: [`${leading}}\n`], rows: 0 })
}

export async function selectPiece(db: Reader, { sql, values }: Piece): Promise<PieceText> {
  const [row] = await db.all<PieceText>(`SELECT text, length(CAST(text AS BLOB)) AS bytes FROM (${sql})`, values)
  return row as PieceText
}
