import type { Reader } from '@/db/engine/reader'
import { asNamed, selectAsJson } from '@/db/engine/selectAsJson'
import { rowFilterSql } from '@/db/queries/rowFilterSql'
import { tallyAttendance } from '@/db/queries/tallies'
import { LEDGER_ADJUSTMENTS } from '@/db/queries/workers/ledgerAdjustments'
import { LAST_DAY, type Day } from '@/domain/days'
import type { Period } from '@/domain/periods'
import type { AdjustmentSum, LedgerRecords, LedgerTallies, PaymentSum } from '@/domain/workers/movements'

/** What one worker's lines in a period are made from. */
export async function selectLedgerRecords(db: Reader, workerId: string, period: Period): Promise<LedgerRecords> {
  const { where, values } = rowFilterSql({ workerId, period })
  const [attendance, payments, adjustments] = await Promise.all([
    db.select('attendance', where, values),
    db.select('workerPayments', where, values),
    db.select('workerAdjustments', `WHERE id IN (SELECT id FROM ${LEDGER_ADJUSTMENTS} ${where})`, values),
  ])
  return { attendance, payments, adjustments }
}

/**
 * The date of the line that has `count` later ones in the period, in one worker's ledger or else in everyone's.
 * Null when there are no more than `count`.
 */
export async function findDateBehind(
  db: Reader,
  workerId: string | undefined,
  period: Period,
  count: number,
): Promise<Day | null> {
  const { where, values } = rowFilterSql({ workerId, period })
  const [row] = await db.all<{ date: Day }>(
    `SELECT date FROM attendance ${where} AND status <> 'absent'
     UNION ALL SELECT date FROM workerPayments ${where}
     UNION ALL SELECT date FROM ${LEDGER_ADJUSTMENTS} ${where}
     ORDER BY date DESC LIMIT 1 OFFSET ?`,
    [...values, ...values, ...values, count],
  )
  return row?.date ?? null
}

export const ADJUSTMENT_SUM = ['kind', 'categoryId', 'gangPart', 'unit', 'quantity', 'amountPaise']

/** The columns of an `AdjustmentSum`. Quantities are added in whole thousandths. */
export const ADJUSTMENT_SUMS =
  'kind, categoryId, gangPart, unit, sum(round(quantity * 1000)) / 1000 AS quantity, sum(amountPaise) AS amountPaise'

export const ADJUSTMENT_GROUPS = 'kind, categoryId, gangPart, unit, quantity IS NULL'

/** The same records in counts and sums. */
export async function tallyLedger(db: Reader, workerId: string, period: Period): Promise<LedgerTallies> {
  const { where, values } = rowFilterSql({ workerId, period })
  // Days are the one long count. Those of all time and those of one other period are kept while only money is written.
  const name = `ledgerDays ${period.to === LAST_DAY}`
  const memo = { name, variant: JSON.stringify([workerId, period]), from: ['attendance', 'workers'] } as const
  const [attendance, payments, adjustments] = await Promise.all([
    db.remember(memo, () => tallyAttendance(db, { workerId, period }, ['categoryId'])),
    selectAsJson<PaymentSum>(
      db,
      asNamed(['mode', 'amountPaise']),
      `SELECT mode, sum(amountPaise) AS amountPaise FROM workerPayments ${where} GROUP BY mode`,
      values,
    ),
    selectAsJson<AdjustmentSum>(
      db,
      asNamed(ADJUSTMENT_SUM),
      `SELECT ${ADJUSTMENT_SUMS} FROM ${LEDGER_ADJUSTMENTS} ${where} GROUP BY ${ADJUSTMENT_GROUPS}`,
      values,
    ),
  ])
  return { attendance, payments, adjustments }
}

/** The id of the balance that was carried over from the old notebook, if one was. */
export async function findOpeningId(db: Reader, workerId: string): Promise<string | null> {
  const [row] = await db.all<{ id: string }>(
    `SELECT id FROM workerAdjustments WHERE workerId = ? AND kind IN ('openingDue', 'openingAdvance') LIMIT 1`,
    [workerId],
  )
  return row?.id ?? null
}
