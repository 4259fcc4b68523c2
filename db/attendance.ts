import type { Reader } from '@/db/reader'
import type { Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import type { Attendance } from '@/domain/records'

export function selectDay(db: Reader, date: Day): Promise<Attendance[]> {
  return db.select('attendance', 'WHERE date = ?', [date])
}

/** Those who worked on the latest day before `date` on which anyone did. */
export function selectLastWorkedDay(db: Reader, date: Day): Promise<Attendance[]> {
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
