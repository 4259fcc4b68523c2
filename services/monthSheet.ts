import { selectMonthMarks } from '@/db/attendance'
import type { Reader } from '@/db/reader'
import { tallyDays } from '@/db/tallies'
import { monthRow, monthSheet, type MonthSheet } from '@/domain/monthSheet'
import type { Period } from '@/domain/periods'
import type { Worker } from '@/domain/records'
import { byWorker } from '@/domain/roster'

export interface MonthFacts extends MonthSheet {
  period: Period
  workers: readonly Worker[]
}

/** `period` lies within one month. */
export async function readMonthSheet(db: Reader, period: Period): Promise<MonthFacts> {
  const [workers, marks, tallies] = await Promise.all([
    db.list('workers'),
    selectMonthMarks(db, period),
    tallyDays(db, { period }),
  ])
  const [marksOf, talliesOf] = [byWorker(marks), byWorker(tallies)]
  const everyone = workers.map((worker) => monthRow(worker, marksOf(worker)[0], talliesOf(worker)))
  return { period, workers, ...monthSheet(period, everyone) }
}
