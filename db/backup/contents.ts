import type { Reader } from '@/db/engine/reader'
import { selectLatestDay } from '@/db/queries/entries/entries'
import type { Contents } from '@/domain/backup/contents'
import { TABLES } from '@/domain/schema/tables'

const COUNTS = TABLES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`).join(', ')

export function selectContents(db: Reader): Promise<Contents> {
  return db.remember({ name: 'contents', from: TABLES }, async () => {
    const [rows] = await db.all<Contents['rows']>(`SELECT ${COUNTS}`)
    return { rows: rows as Contents['rows'], lastDay: await selectLatestDay(db) }
  })
}
