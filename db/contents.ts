import { selectLatestDay } from '@/db/entries'
import type { Reader } from '@/db/reader'
import type { Contents } from '@/domain/contents'
import { TABLES } from '@/domain/records'

const COUNTS = TABLES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`).join(', ')

export function selectContents(db: Reader): Promise<Contents> {
  return db.remember({ name: 'contents', subjects: TABLES }, async () => {
    const [rows] = await db.all<Contents['rows']>(`SELECT ${COUNTS}`)
    return { rows: rows as Contents['rows'], lastDay: await selectLatestDay(db) }
  })
}
