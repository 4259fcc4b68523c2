import type { Reader } from '@/db/engine/reader'
import { ATTENDANCE_STATUSES } from '@/domain/choices'
import type { Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { Attendance } from '@/domain/schema/attendance'
import type { MonthStatuses } from '@/domain/work/monthSheet'

export function selectAttendanceOn(db: Reader, date: Day): Promise<Attendance[]> {
  return db.select('attendance', 'WHERE date = ?', [date])
}

/** Those who worked on the latest day before `date` on which anyone did. */
export function selectLastCrew(db: Reader, date: Day): Promise<Attendance[]> {
  return db.select(
    'attendance',
    `WHERE status <> 'absent'
     AND date = (SELECT date FROM attendance WHERE date < ? AND status <> 'absent' ORDER BY date DESC LIMIT 1)`,
    [date],
  )
}

export interface LastWage {
  categoryId: string
  ratePaise: Paise | null
}

/** For each category, the wage that most were given on the latest day that had one of its own. */
export function selectLastWages(db: Reader): Promise<LastWage[]> {
  const ownWages = `FROM attendance WHERE categoryId = work.id AND ratePaise IS NOT NULL AND status <> 'absent'`
  return db.all(
    `SELECT id AS categoryId, (
       SELECT ratePaise ${ownWages} AND date = (SELECT max(date) ${ownWages})
       GROUP BY ratePaise ORDER BY count(*) DESC, ratePaise LIMIT 1
     ) AS ratePaise FROM workCategories AS work`,
  )
}

/** One row a worker, however many days were marked. `period` lies within one month. */
export function selectMonthStatuses(
  db: Reader,
  { from, to }: Period,
): Promise<(MonthStatuses & { workerId: string })[]> {
  const bits = ATTENDANCE_STATUSES.map((status) => `sum((status = '${status}') << (substr(date, 9) - 1)) AS ${status}`)
  // The plus keeps SQLite on the month's stretch of the table, and off the index of every worker's whole history.
  return db.all(`SELECT workerId, ${bits.join(', ')} FROM attendance WHERE date BETWEEN ? AND ? GROUP BY +workerId`, [
    from,
    to,
  ])
}
