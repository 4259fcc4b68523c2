import type { Reader } from '@/db/engine/reader'
import { tallyAttendance } from '@/db/queries/tallies'
import { selectMonthStatuses } from '@/db/queries/work/attendance'
import { tallyPieceWork } from '@/db/queries/work/pieceWork'
import type { Period } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import { monthRow, monthSheet, type MonthSheet } from '@/domain/work/monthSheet'
import { byWorker } from '@/domain/workers/roster'
import { readWorkersByName } from '@/services/workers/roster'

export interface MonthFacts extends MonthSheet {
  period: Period
  workers: readonly Worker[]
}

/** `period` lies within one month. */
export async function readMonthSheet(db: Reader, period: Period): Promise<MonthFacts> {
  const [workers, byName, marks, tallies, pieces] = await Promise.all([
    db.list('workers'),
    readWorkersByName(db),
    selectMonthStatuses(db, period),
    tallyAttendance(db, { period }),
    tallyPieceWork(db, period),
  ])
  const [marksOf, talliesOf, piecesOf] = [byWorker(marks), byWorker(tallies), byWorker(pieces)]
  const everyone = byName.map((worker) =>
    monthRow(worker, { marks: marksOf(worker)[0], tallies: talliesOf(worker), pieces: piecesOf(worker) }),
  )
  return { period, workers, ...monthSheet(period, everyone) }
}
