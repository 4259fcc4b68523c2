import type { SqlValue } from '@/db/engine/driver'
import { IN_LIST } from '@/db/engine/repository'
import type { Period } from '@/domain/periods'

/** Which rows to count. Each given field narrows them; a list matches any of its values. */
export interface RowFilter {
  period?: Period
  workerId?: string | readonly string[]
  farmId?: string | readonly string[] | null
  cropCycleId?: string | readonly string[]
  /** Only rows that name a farm but no crop. */
  withoutCrop?: boolean
  animalId?: string
  kind?: string
  scope?: string
  category?: string
}

export function rowFilterSql({ period, withoutCrop, ...columns }: RowFilter): { where: string; values: SqlValue[] } {
  const terms = period ? ['date BETWEEN ? AND ?'] : []
  const values: SqlValue[] = period ? [period.from, period.to] : []
  if (withoutCrop) terms.push('farmId IS NOT NULL AND cropCycleId IS NULL')
  for (const [column, wanted] of Object.entries(columns)) {
    if (wanted === undefined || wanted === null) continue
    const isList = typeof wanted !== 'string'
    terms.push(isList ? `${column} ${IN_LIST}` : `${column} = ?`)
    values.push(isList ? JSON.stringify(wanted) : wanted)
  }
  return { where: `WHERE ${terms.join(' AND ') || 'true'}`, values }
}
