import type { Reader } from '@/db/engine/reader'
import { asNamed, selectAsJson } from '@/db/engine/selectAsJson'
import { ATTENDANCE_TALLY } from '@/db/queries/tallies'
import { ADJUSTMENT_GROUPS, ADJUSTMENT_SUM, ADJUSTMENT_SUMS } from '@/db/queries/workers/ledgerRecords'
import type { Day } from '@/domain/days'
import type { AdjustmentSum } from '@/domain/workers/movements'
import type { Owed } from '@/domain/workers/payDay'
import type { AttendanceTally } from '@/domain/workers/wages'

/** Each given worker with the date of their last payment, whatever the clock says. */
const LAST_PAID = `paid AS MATERIALIZED (
  SELECT value AS id, (SELECT max(date) FROM workerPayments WHERE workerId = value) AS lastPaidOn FROM json_each(?1))`

// A day's work comes before its payments, so what is unpaid starts on the day after.
const SINCE_PAID = "workerId = paid.id AND date > coalesce(lastPaidOn, '') AND date <= ?2"

type Own<Row> = Row & { workerId: string }

interface SinceLastPayment {
  lastPayments: Own<Pick<Owed, 'lastPaidOn' | 'lastKeptPaise'>>[]
  attendance: AttendanceTally[]
  adjustments: Own<AdjustmentSum>[]
}

/** These workers' last payments, and their days, extras and deductions after them, through `day`. */
export async function tallySinceLastPayment(
  db: Reader,
  workerIds: readonly string[],
  day: Day,
): Promise<SinceLastPayment> {
  const ids = JSON.stringify(workerIds)
  const [lastPayments, attendance, adjustments] = await Promise.all([
    selectAsJson<SinceLastPayment['lastPayments'][number]>(
      db,
      asNamed(['workerId', 'lastPaidOn', 'lastKeptPaise']),
      `WITH ${LAST_PAID} SELECT id AS workerId, lastPaidOn,
         (SELECT keptPaise FROM workerPayments WHERE workerId = paid.id AND keptPaise IS NOT NULL
          ORDER BY date DESC, createdAt DESC LIMIT 1) AS lastKeptPaise
       FROM paid`,
      [ids],
    ),
    selectAsJson<AttendanceTally>(
      db,
      asNamed(ATTENDANCE_TALLY),
      // Grouped in one step, SQLite would first read everyone's days of all years.
      `WITH ${LAST_PAID}, since AS MATERIALIZED (
         SELECT workerId, rateEnd, status, ratePaise FROM paid CROSS JOIN derived_workedAttendance WHERE ${SINCE_PAID})
       SELECT workerId, rateEnd AS date, status, ratePaise, count(*) AS count
       FROM since GROUP BY workerId, rateEnd, status, ratePaise`,
      [ids, day],
    ),
    selectAsJson<Own<AdjustmentSum>>(
      db,
      asNamed(['workerId', ...ADJUSTMENT_SUM]),
      `WITH ${LAST_PAID} SELECT workerId, ${ADJUSTMENT_SUMS}
       FROM paid CROSS JOIN workerAdjustments WHERE kind IN ('extra', 'deduction') AND ${SINCE_PAID}
       GROUP BY workerId, ${ADJUSTMENT_GROUPS}`,
      [ids, day],
    ),
  ])
  return { lastPayments, attendance, adjustments }
}
