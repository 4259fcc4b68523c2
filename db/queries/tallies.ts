import type { Reader } from '@/db/engine/reader'
import { asNamed, selectAsJson } from '@/db/engine/selectAsJson'
import { rowFilterSql, type RowFilter } from '@/db/queries/rowFilterSql'
import type { Category, Species } from '@/domain/choices'
import type { Paise } from '@/domain/money'
import type { KindSum } from '@/domain/reports/totals'
import type { WorkerMoney } from '@/domain/workers/account'
import type { AttendanceTally } from '@/domain/workers/wages'

// The named counts and sums that figures are made from. They add integers only: the domain does the pricing.

/** What a tally can be split by, and the type that each split adds to its rows. */
interface Splits {
  workerId: string
  categoryId: string
  farmId: string
  cropCycleId: string
  category: Category
  species: Species
  /** `YYYY-MM` */
  month: string
}

function splitBy(splits: readonly (keyof Splits)[]): { columns: string; groups: string } {
  return {
    columns: splits.map((split) => (split === 'month' ? 'substr(date, 1, 7) AS month, ' : `${split}, `)).join(''),
    groups: splits.map((split) => `${split}, `).join(''),
  }
}

export const ATTENDANCE_TALLY = ['workerId', 'date', 'status', 'ratePaise', 'count']

/** Days worked, in groups that are priced alike. */
export function tallyAttendance<Split extends 'categoryId' | 'farmId' | 'cropCycleId' | 'month' = never>(
  db: Reader,
  rowFilter: RowFilter,
  splits: readonly Split[] = [],
): Promise<(AttendanceTally & Pick<Splits, Split>)[]> {
  const { where, values } = rowFilterSql(rowFilter)
  const { columns, groups } = splitBy(splits)
  return selectAsJson(
    db,
    asNamed([...splits, ...ATTENDANCE_TALLY]),
    `SELECT ${columns} workerId, rateEnd AS date, status, ratePaise, count(*) AS count
     FROM derived_workedAttendance ${where} GROUP BY ${groups} workerId, rateEnd, status, ratePaise`,
    values,
  )
}

/** Payments, and adjustments by kind. */
export function tallyWorkerMoney<Split extends 'month' = never>(
  db: Reader,
  rowFilter: Pick<RowFilter, 'period' | 'workerId'>,
  splits: readonly Split[] = [],
): Promise<(WorkerMoney & Pick<Splits, Split>)[]> {
  const { where, values } = rowFilterSql(rowFilter)
  const { columns, groups } = splitBy(splits)
  const paymentGroups = splits.length > 0 ? `GROUP BY ${splits.join(', ')}` : ''
  return selectAsJson(
    db,
    asNamed([...splits, 'kind', 'amountPaise']),
    `SELECT ${columns} 'payment' AS kind, coalesce(sum(amountPaise), 0) AS amountPaise
     FROM workerPayments ${where} ${paymentGroups}
     UNION ALL
     SELECT ${columns} kind, sum(amountPaise) FROM workerAdjustments ${where} GROUP BY ${groups} kind`,
    [...values, ...values],
  )
}

/** Piece work, overtime and bonuses. */
export function tallyExtras<Split extends 'farmId' | 'cropCycleId' = never>(
  db: Reader,
  rowFilter: RowFilter,
  splits: readonly Split[] = [],
): Promise<({ amountPaise: Paise } & { [Name in Split]: Splits[Name] | null })[]> {
  return sumsByKind(db, 'workerAdjustments', { ...rowFilter, kind: 'extra' }, splits)
}

/** Income and expense entries. */
export function tallyEntries<Split extends 'category' | 'species' | 'farmId' | 'cropCycleId' | 'month' = never>(
  db: Reader,
  rowFilter: RowFilter,
  splits: readonly Split[] = [],
): Promise<(KindSum & Pick<Splits, Split>)[]> {
  return sumsByKind(db, 'transactions', rowFilter, splits)
}

function sumsByKind<Row>(
  db: Reader,
  table: 'transactions' | 'workerAdjustments',
  rowFilter: RowFilter,
  splits: readonly (keyof Splits)[],
): Promise<Row[]> {
  const { where, values } = rowFilterSql(rowFilter)
  const { columns, groups } = splitBy(splits)
  return db.all(
    `SELECT ${columns} kind, sum(amountPaise) AS amountPaise FROM ${table} ${where} GROUP BY ${groups} kind`,
    values,
  )
}
