import type { SqlValue } from '@/db/engine/driver'
import { IN_LIST } from '@/db/engine/repository'
import type { Day } from '@/domain/days'
import { seasonOfPeriod, type Period } from '@/domain/periods'

/** Which rows to count. Each given field narrows them; a list matches any of its values. */
export interface RowFilter {
  /** Rows dated within it. */
  period?: Period
  /** Rows that count in its income and expense, which for a season follow their crops. */
  countedIn?: Period
  /** Leaves out the rows of this day and after. */
  before?: Day
  workerId?: string | readonly string[]
  partyId?: string
  farmId?: string | readonly string[] | null
  cropCycleId?: string | readonly string[]
  /** Only rows that name a farm but no crop. */
  withoutCrop?: boolean
  animalId?: string | readonly string[]
  kind?: string | readonly string[]
  scope?: string
  category?: string
}

const DATED = 'date BETWEEN ? AND ?'

/** The same rule as `seasonOfRecord` in the domain. */
const IN_SEASON = `(
  cropCycleId IN (SELECT id FROM cropCycles WHERE season = ? AND year = ?)
  OR (${DATED} AND (cropCycleId IS NULL OR +cropCycleId IN (SELECT id FROM cropCycles WHERE season = 'perennial'))))`

export function rowFilterSql(rowFilter: RowFilter): { where: string; values: SqlValue[] } {
  const { period, countedIn, before, withoutCrop, ...columns } = rowFilter
  const terms = period ? [DATED] : []
  const values: SqlValue[] = period ? [period.from, period.to] : []
  if (countedIn) {
    const season = seasonOfPeriod(countedIn)
    terms.push(season ? IN_SEASON : DATED)
    values.push(...(season ? [season.season, season.year] : []), countedIn.from, countedIn.to)
  }
  if (before) {
    // The plus keeps SQLite from walking all of the past by date.
    terms.push('+date < ?')
    values.push(before)
  }
  if (withoutCrop) terms.push('farmId IS NOT NULL AND cropCycleId IS NULL')
  for (const [column, wanted] of Object.entries(columns)) {
    if (wanted === undefined || wanted === null) continue
    const isList = typeof wanted !== 'string'
    terms.push(isList ? `${column} ${IN_LIST}` : `${column} = ?`)
    values.push(isList ? JSON.stringify(wanted) : wanted)
  }
  return { where: `WHERE ${terms.join(' AND ') || 'true'}`, values }
}
