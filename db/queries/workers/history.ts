import type { Reader } from '@/db/engine/reader'
import type { AttendanceTally } from '@/domain/workers/wages'
import type { WorkerHistory } from '@/domain/workers/workerEdits'

/** One worker's days, each by its own date. The usual tallies group days by the stored rates. */
export function tallyAttendanceByDate(db: Reader, workerId: string): Promise<AttendanceTally[]> {
  return db.all(
    `SELECT workerId, date, status, ratePaise, 1 AS count FROM derived_workedAttendance WHERE workerId = ?`,
    [workerId],
  )
}

export async function countHistory(db: Reader, workerId: string): Promise<WorkerHistory> {
  const [history] = await db.all<WorkerHistory>(
    `SELECT (SELECT count(*) FROM attendance WHERE workerId = ? AND status <> 'absent') AS daysMarked,
       (SELECT count(*) FROM workerPayments WHERE workerId = ?) +
       (SELECT count(*) FROM workerAdjustments WHERE workerId = ?) AS moneyLines`,
    [workerId, workerId, workerId],
  )
  return history as WorkerHistory
}

export async function selectAttendanceIds(db: Reader, workerId: string): Promise<string[]> {
  const rows = await db.all<{ id: string }>('SELECT id FROM attendance WHERE workerId = ?', [workerId])
  return rows.map(({ id }) => id)
}
