import type { Reader } from '@/db/engine/reader'
import { rowFilterSql } from '@/db/queries/rowFilterSql'
import type { Period } from '@/domain/periods'
import { DATED_TABLES } from '@/domain/schema/tables'
import type { LedgerRecords } from '@/domain/workers/movements'

/** From the first dated record or start date to the last. Null for a book that has none. */
export async function selectRecordDates(db: Reader): Promise<Period | null> {
  const ends = [
    ...DATED_TABLES.flatMap((table) => [`SELECT min(date) AS date FROM ${table}`, `SELECT max(date) FROM ${table}`]),
    'SELECT startDate FROM workers',
  ]
  const [dates] = await db.all<Period>(
    `SELECT min(date) AS "from", max(date) AS "to" FROM (${ends.join(' UNION ALL ')}) HAVING count(date) > 0`,
  )
  return dates ?? null
}

export async function selectWorkRecords(db: Reader, period: Period): Promise<Omit<LedgerRecords, 'payments'>> {
  const { where, values } = rowFilterSql({ period })
  const [attendance, adjustments] = await Promise.all([
    db.select('attendance', `${where} AND status <> 'absent'`, values),
    db.select('workerAdjustments', `${where} AND kind IN ('extra', 'deduction')`, values),
  ])
  return { attendance, adjustments }
}
