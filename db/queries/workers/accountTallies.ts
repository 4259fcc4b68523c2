import type { Reader } from '@/db/engine/reader'
import { asNamed, selectAsJson } from '@/db/engine/selectAsJson'
import { ATTENDANCE_TALLY } from '@/db/queries/tallies'
import { LEDGER_ADJUSTMENTS } from '@/db/queries/workers/ledgerAdjustments'
import type { Day } from '@/domain/days'
import type { Period } from '@/domain/periods'
import type { WorkerMoney } from '@/domain/workers/account'
import type { AttendanceTally } from '@/domain/workers/wages'

/** Everyone's days through `day`: the running counts, less the days that are dated later. */
export function tallyAllAttendanceThrough(db: Reader, day: Day): Promise<AttendanceTally[]> {
  return selectAsJson(
    db,
    asNamed(ATTENDANCE_TALLY),
    `SELECT workerId, rateEnd AS date, status, nullif(ownPaise, 0) AS ratePaise, count FROM derived_attendanceCounts
     UNION ALL
     SELECT workerId, rateEnd, status, ratePaise, -count(*) FROM derived_workedAttendance
     WHERE date > ? GROUP BY +workerId, rateEnd, status, ratePaise`,
    [day],
  )
}

type MoneySum = WorkerMoney & { workerId: string }

/** Everyone's money through `day`: payments, and adjustments by kind. */
export function tallyAllMoneyThrough(db: Reader, day: Day): Promise<MoneySum[]> {
  return selectAsJson(
    db,
    asNamed(['workerId', 'kind', 'amountPaise']),
    `SELECT workerId, 'payment' AS kind, sum(amountPaise) AS amountPaise
     FROM workerPayments INDEXED BY paymentsByWorker WHERE +date <= ? GROUP BY workerId
     UNION ALL
     SELECT workerId, kind, sum(amountPaise) FROM ${LEDGER_ADJUSTMENTS} WHERE +date <= ? GROUP BY workerId, kind`,
    [day, day],
  )
}

/** The same within a period, for each `YYYY-MM`. */
export function tallyAllMoneyByMonth(db: Reader, { from, to }: Period): Promise<(MoneySum & { month: string })[]> {
  return selectAsJson(
    db,
    asNamed(['workerId', 'month', 'kind', 'amountPaise']),
    `SELECT workerId, substr(date, 1, 7) AS month, 'payment' AS kind, sum(amountPaise) AS amountPaise
     FROM workerPayments INDEXED BY paymentsByWorker WHERE date BETWEEN ? AND ? GROUP BY workerId, month
     UNION ALL
     SELECT workerId, substr(date, 1, 7) AS month, kind, sum(amountPaise)
     FROM ${LEDGER_ADJUSTMENTS} WHERE date BETWEEN ? AND ? GROUP BY workerId, month, kind`,
    [from, to, from, to],
  )
}
