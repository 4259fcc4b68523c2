import type { Reader } from '@/db/engine/reader'
import { tallyAttendance } from '@/db/queries/tallies'
import { selectMonthStatuses } from '@/db/queries/work/attendance'
import type { Period } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import { monthRow, monthSheet, type MonthSheet } from '@/domain/work/monthSheet'
import { byWorker } from '@/domain/workers/roster'

export interface MonthFacts extends MonthSheet {
  period: Period
  workers: readonly Worker[]
}

/** `period` lies within one month. */
export async function readMonthSheet(db: Reader, period: Period): Promise<MonthFacts> {
  const [workers, marks, tallies] = await Promise.all([
    db.list('workers'),
    selectMonthStatuses(db, period),
    tallyAttendance(db, { period }),
  ])
  const [marksOf, talliesOf] = [byWorker(marks), byWorker(tallies)]
  const everyone = workers.map((worker) => monthRow(worker, marksOf(worker)[0], talliesOf(worker)))
  return { period, workers, ...monthSheet(period, everyone) }
}
