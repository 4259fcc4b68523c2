import type { SqlValue } from '@/db/engine/driver'
import type { Reader } from '@/db/engine/reader'
import { BATCH_ROWS, orderColumn } from '@/db/engine/repository'
import { BACKUP_VERSION } from '@/domain/backup/upgrade'
import type { Language } from '@/domain/choices'
import type { Moment } from '@/domain/days'
import type { FieldTraits } from '@/domain/schema/parser'
import { SCHEMA, TABLES, type Table } from '@/domain/schema/tables'

/** A query whose one value, `text`, is the next piece of a backup. `rows` is how many records that holds. */
interface Piece {
  sql: string
  values: SqlValue[]
  rows: number
}

interface Page {
  name: Table
  after: SqlValue
  last: SqlValue
  rows: number
}

interface PieceText {
  text: string
  bytes: number
}

/** SQL for `,"field":value`, or for nothing where the value is null. */
function member(field: string, { stored }: FieldTraits): string {
  // `quote` writes every digit of a fraction, where the JSON functions stop at fifteen.
  let value = `CASE typeof(${field}) WHEN 'null' THEN NULL WHEN 'text' THEN json_quote(${field}) ELSE quote(${field}) END`
  if (stored === 'flag') value = `CASE ${field} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END`
  if (stored === 'json') value = field
  return `coalesce(',"${field}":' || ${value}, '')`
}

/** Cuts a table into pages: the rows whose key is above `after`, up to `last`. */
function pagesQuery(table: Table): string {
  const key = orderColumn(table)
  return `SELECT * FROM (
    WITH RECURSIVE pages (after, last) AS (
      SELECT NULL, 0 UNION ALL
      SELECT last, (
        SELECT max(key) FROM (SELECT ${key} AS key FROM ${table} WHERE ${key} > last ORDER BY 1 LIMIT ${BATCH_ROWS}))
      FROM pages WHERE last IS NOT NULL)
    SELECT '${table}' AS name, after, last,
      (SELECT count(*) FROM ${table} WHERE ${key} > after AND ${key} <= last) AS rows
    FROM pages WHERE last > after)`
}

/** Some leading text, then the rows between two keys as JSON, one to a line. */
function textQuery(table: Table): string {
  const key = orderColumn(table)
  const members = Object.entries<FieldTraits>(SCHEMA[table].rules).flatMap(([field, traits]) =>
    field === 'id' ? [] : member(field, traits),
  )
  return `
    SELECT ? || char(10) || group_concat(json, ',' || char(10)) AS text FROM (
      SELECT '{"id":' || json_quote(id) || ${members.join(' || ')} || '}' AS json FROM ${table}
      WHERE ${key} > ? AND ${key} <= ? ORDER BY ${key})`
}

/**
 * The queries whose texts make up a backup. SQLite builds the text, so no record becomes an object, and a copy that
 * stays in the database never passes through JavaScript. They hold only until the next change to the records.
 */
export async function planPieces(
  db: Reader,
  { exportedAt, language }: { exportedAt: Moment; language?: Language },
): Promise<Piece[]> {
  const { lastBackupAt } = await db.preferences()
  const head = { schemaVersion: BACKUP_VERSION, exportedAt, settings: { language, pinHash: null, lastBackupAt } }
  const pages = await db.all<Page>(`${TABLES.map(pagesQuery).join(' UNION ALL ')} ORDER BY name, last`)
  const pieces: Piece[] = []
  let leading = JSON.stringify(head).slice(0, -1)
  for (const table of TABLES) {
    leading += `,\n"${table}":[`
    for (const { after, last, rows } of pages.filter(({ name }) => name === table)) {
      pieces.push({ sql: textQuery(table), values: [after === 0 ? leading : ',', after, last], rows })
      leading = ''
    }
    leading += ']'
  }
  return [...pieces, { sql: 'SELECT ? AS text', values: [`${leading}}\n`], rows: 0 }]
}

export async function selectPiece(db: Reader, { sql, values }: Piece): Promise<PieceText> {
  const [row] = await db.all<PieceText>(`SELECT text, length(CAST(text AS BLOB)) AS bytes FROM (${sql})`, values)
  return row as PieceText
}
