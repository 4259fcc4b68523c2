import type { SqlValue } from '@/db/engine/driver'
import type { Reader } from '@/db/engine/reader'
import { asNamed, selectAsJson } from '@/db/engine/selectAsJson'
import { rowFilterSql, type RowFilter } from '@/db/queries/rowFilterSql'
import type { Category, Species } from '@/domain/choices'
import type { SaleSum } from '@/domain/reports/cropFigures'
import type { KindSum } from '@/domain/reports/totals'
import type { AdjustmentTally, WageSplit } from '@/domain/work/labour'
import type { WorkerMoney } from '@/domain/workers/account'
import type { AttendanceTally } from '@/domain/workers/wages'

// The named counts and sums that figures are made from. They add integers only: the domain does the pricing.

/** What a tally can be split by, and the type that each split adds to its rows. */
interface Splits {
  categoryId: string
  farmId: string | null
  cropCycleId: string | null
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

function attendanceSql(rowFilter: RowFilter, splits: readonly WageSplit[]): [sql: string, values: SqlValue[]] {
  const { where, values } = rowFilterSql(rowFilter)
  const { columns, groups } = splitBy(splits)
  const sql = `SELECT ${columns} workerId, rateEnd AS date, status, ratePaise, count(*) AS count
    FROM derived_workedAttendance ${where} GROUP BY ${groups} workerId, rateEnd, status, ratePaise`
  return [sql, values]
}

/** Each worker's days, in groups that are priced alike. */
export function tallyAttendance<Split extends WageSplit = never>(
  db: Reader,
  rowFilter: RowFilter,
  splits: readonly Split[] = [],
): Promise<(AttendanceTally & Pick<Splits, Split>)[]> {
  return selectAsJson(db, asNamed([...splits, ...ATTENDANCE_TALLY]), ...attendanceSql(rowFilter, splits))
}

/**
 * The daily workers' days, for costs, where it does not matter who worked. Days at the same wage are counted together
 * under any one of their workers, so hundreds of workers make a few rows.
 */
export function tallyAttendanceByWage<Split extends WageSplit>(
  db: Reader,
  rowFilter: RowFilter,
  splits: readonly Split[],
): Promise<(AttendanceTally & Pick<Splits, Split>)[]> {
  const [byWorker, values] = attendanceSql(rowFilter, splits)
  const groups = splits.map((split) => `days.${split}, `).join('')
  return selectAsJson(
    db,
    asNamed([...splits, ...ATTENDANCE_TALLY]),
    `SELECT ${groups} days.workerId, date, status, ratePaise, sum(count) AS count FROM (${byWorker}) AS days
     CROSS JOIN workers ON workers.id = days.workerId AND kind = 'daily'
     LEFT JOIN derived_rateEnds AS rates ON rates.workerId = days.workerId AND lastDay = date
     GROUP BY ${groups} status, coalesce(ratePaise, earlierPaise, dailyRatePaise)`,
    values,
  )
}

/** Payments, and adjustments by kind. */
export function tallyWorkerMoney(
  db: Reader,
  rowFilter: Pick<RowFilter, 'period' | 'workerId'>,
): Promise<WorkerMoney[]> {
  const { where, values } = rowFilterSql(rowFilter)
  return db.all(
    `SELECT 'payment' AS kind, coalesce(sum(amountPaise), 0) AS amountPaise FROM workerPayments ${where}
     UNION ALL
     SELECT kind, sum(amountPaise) FROM workerAdjustments ${where} GROUP BY kind`,
    [...values, ...values],
  )
}

/** Quantities have three decimals, so they are added as whole thousandths. */
const THOUSANDTHS = 'coalesce(sum(CAST(round(quantity * 1000) AS INTEGER)), 0) AS thousandths'

/** Extras and deductions, which change what was earned, by unit. */
export function tallyEarnedAdjustments(
  db: Reader,
  rowFilter: RowFilter,
  splits: readonly WageSplit[],
): Promise<AdjustmentTally[]> {
  const { where, values } = rowFilterSql({ ...rowFilter, kind: ['extra', 'deduction'] })
  const { columns, groups } = splitBy(splits)
  return selectAsJson(
    db,
    asNamed([...splits, 'kind', 'unit', 'thousandths', 'amountPaise']),
    `SELECT ${columns} kind, unit, ${THOUSANDTHS}, sum(amountPaise) AS amountPaise
     FROM workerAdjustments ${where} GROUP BY ${groups} kind, unit`,
    values,
  )
}

/** Income and expense entries. */
export function tallyEntries<Split extends 'category' | 'species' | 'farmId' | 'cropCycleId' | 'month' = never>(
  db: Reader,
  rowFilter: RowFilter,
  splits: readonly Split[] = [],
): Promise<(KindSum & { count: number } & Pick<Splits, Split>)[]> {
  const { where, values } = rowFilterSql(rowFilter)
  const { columns, groups } = splitBy(splits)
  return selectAsJson(
    db,
    asNamed([...splits, 'kind', 'amountPaise', 'count']),
    `SELECT ${columns} kind, sum(amountPaise) AS amountPaise, count(*) AS count
     FROM transactions ${where} GROUP BY ${groups} kind`,
    values,
  )
}

/** A crop's sales that say how much was sold, by unit. */
export function tallySales(db: Reader, cropCycleId: string): Promise<SaleSum[]> {
  return db.all(
    `SELECT unit, ${THOUSANDTHS}, sum(amountPaise) AS amountPaise FROM transactions
     WHERE cropCycleId = ? AND kind = 'income' AND category = 'cropSale' AND quantity IS NOT NULL GROUP BY unit`,
    [cropCycleId],
  )
}
