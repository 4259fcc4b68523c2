import type { Reader } from '@/db/engine/reader'
import { rowFilterSql } from '@/db/queries/rowFilterSql'
import type { Period } from '@/domain/periods'

/** The crops that an entry, a day's work or an adjustment within `period` names. */
export async function selectCropsNamedWithin(db: Reader, period: Period): Promise<string[]> {
  const { where, values } = rowFilterSql({ period })
  const tables = ['transactions', 'derived_workedAttendance', 'workerAdjustments']
  const rows = await db.all<{ id: string }>(
    tables
      .map((table) => `SELECT cropCycleId AS id FROM ${table} ${where} AND +cropCycleId IS NOT NULL`)
      .join(' UNION '),
    tables.flatMap(() => values),
  )
  return rows.map(({ id }) => id)
}
