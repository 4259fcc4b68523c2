import type { Reader } from '@/db/engine/reader'
import { selectLatestDay } from '@/db/queries/entries/entries'
import { firstNames, type Contents } from '@/domain/backup/contents'
import { TABLES } from '@/domain/schema/tables'

const COUNTS = TABLES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`).join(', ')

export function selectContents(db: Reader): Promise<Contents> {
  return db.remember({ name: 'contents', from: TABLES }, async () => {
    const [rows] = await db.all<Contents['rows']>(`SELECT ${COUNTS}`)
    const names = { farms: firstNames(await db.list('farms')), workers: firstNames(await db.list('workers')) }
    return { names, rows: rows as Contents['rows'], lastDay: await selectLatestDay(db) }
  })
}

export async function countDrafts(db: Reader): Promise<number> {
  const [row] = await db.all<{ count: number }>('SELECT count(*) AS count FROM drafts')
  return row?.count ?? 0
}
