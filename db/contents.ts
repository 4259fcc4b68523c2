import type { Reader } from '@/db/reader'
import { DATED_TABLES, type Contents } from '@/domain/contents'
import { TABLES } from '@/domain/records'

const COUNTS = TABLES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`).join(', ')
const LAST_DAYS = DATED_TABLES.map((table) => `SELECT max(date) AS date FROM ${table}`).join(' UNION ALL ')

export function selectContents(db: Reader): Promise<Contents> {
  return db.remember({ name: 'contents', subjects: TABLES }, async () => {
    type Row = Contents['rows'] & Pick<Contents, 'lastDay'>
    const [row] = await db.all<Row>(`SELECT ${COUNTS}, (SELECT max(date) FROM (${LAST_DAYS})) AS lastDay`)
    const { lastDay, ...rows } = row as Row
    return { rows, lastDay }
  })
}
