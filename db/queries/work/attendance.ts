import type { Reader } from '@/db/engine/reader'
import { asNamed, selectAsJson } from '@/db/engine/selectAsJson'
import { ATTENDANCE_STATUSES } from '@/domain/choices'
import type { Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { Attendance } from '@/domain/schema/attendance'
import type { MonthStatuses } from '@/domain/work/monthSheet'

/** A contractor's job or an annual hand's overtime is no day of the crew's. */
const IS_NAMED_QUANTITY = `kind = 'extra' AND quantity IS NOT NULL AND categoryId IS NOT NULL
  AND EXISTS (SELECT 1 FROM workers WHERE workers.id = workerId AND workers.kind = 'daily')`

export function selectAttendanceOn(db: Reader, date: Day): Promise<Attendance[]> {
  return db.select('attendance', 'WHERE date = ?', [date])
}

/** The latest day before `date` on which anyone worked. Work by quantity counts when it names its work. */
export async function selectLastWorkDay(db: Reader, date: Day): Promise<Day | null> {
  const [last] = await selectAsJson<{ date: Day | null }>(
    db,
    asNamed(['date']),
    `SELECT max(date) AS date FROM (
       SELECT (SELECT date FROM attendance WHERE date < ?1 AND status <> 'absent' ORDER BY date DESC LIMIT 1) AS date
       UNION ALL
       SELECT (SELECT date FROM workerAdjustments WHERE date < ?1 AND ${IS_NAMED_QUANTITY} ORDER BY date DESC LIMIT 1)
     )`,
    [date],
  )
  return last?.date ?? null
}

export interface Lately {
  workerIds: string[]
  /** The most used first. */
  categoryIds: string[]
}

/** Who came in `period`, and which works were done. */
export async function selectLately(db: Reader, { from, to }: Period): Promise<Lately> {
  const [lately] = await selectAsJson<Lately>(
    db,
    [
      ['workerIds', 'json(workers)'],
      ['categoryIds', 'json(works)'],
    ],
    `WITH done AS MATERIALIZED (
       SELECT workerId, categoryId, date FROM attendance WHERE date BETWEEN ?1 AND ?2 AND status <> 'absent'
       UNION ALL
       SELECT workerId, categoryId, date FROM workerAdjustments WHERE date BETWEEN ?1 AND ?2 AND ${IS_NAMED_QUANTITY}
     )
     SELECT
       (SELECT json_group_array(DISTINCT workerId) FROM done) AS workers,
       (SELECT json_group_array(categoryId) FROM (
          SELECT categoryId FROM done GROUP BY categoryId ORDER BY count(DISTINCT date) DESC, max(date) DESC
       )) AS works`,
    [from, to],
  )
  return lately as Lately
}

export interface LastWage {
  categoryId: string
  ratePaise: Paise | null
}

/** For each category, the wage that most were given on the latest day that had one of its own. */
export function selectLastWages(db: Reader): Promise<LastWage[]> {
  const ownWages = `FROM attendance WHERE categoryId = work.id AND ratePaise IS NOT NULL AND status <> 'absent'`
  return selectAsJson(
    db,
    asNamed(['categoryId', 'ratePaise']),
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
  return selectAsJson(
    db,
    asNamed(['workerId', ...ATTENDANCE_STATUSES]),
    `SELECT workerId, ${bits.join(', ')} FROM attendance WHERE date BETWEEN ? AND ? GROUP BY +workerId`,
    [from, to],
  )
}
