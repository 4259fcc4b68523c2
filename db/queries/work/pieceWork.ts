import type { Reader } from '@/db/engine/reader'
import { asNamed, selectAsJson } from '@/db/engine/selectAsJson'
import type { Day } from '@/domain/days'
import type { Period } from '@/domain/periods'
import type { WorkerAdjustment } from '@/domain/schema/workers'
import { PERSON } from '@/domain/work/labour'
import type { PieceTally } from '@/domain/work/monthSheet'

/**
 * The adjustments that the attendance sheet shows: work with a quantity, a gang's commission and fare, and any other
 * amount for the work that a gang did that day. A bonus or overtime with no quantity stays in the ledger alone.
 */
const IS_PIECE_WORK = `kind = 'extra' AND (quantity IS NOT NULL OR gangPart IS NOT NULL OR EXISTS (
  SELECT 1 FROM workerAdjustments AS heads INDEXED BY adjustmentsByWorker
  WHERE heads.workerId = workerAdjustments.workerId AND heads.kind = 'extra' AND heads.date = workerAdjustments.date
    AND heads.unit = '${PERSON}' AND heads.categoryId = workerAdjustments.categoryId))`

export function selectPieceWorkOn(db: Reader, date: Day): Promise<WorkerAdjustment[]> {
  return db.select('workerAdjustments', `WHERE date = ? AND ${IS_PIECE_WORK} ORDER BY position`, [date])
}

export function tallyPieceWork(db: Reader, { from, to }: Period): Promise<PieceTally[]> {
  return selectAsJson(
    db,
    asNamed(['workerId', 'date', 'unit', 'quantity', 'amountPaise']),
    `SELECT workerId, date, unit, total(round(quantity * 1000)) / 1000 AS quantity, sum(amountPaise) AS amountPaise
     FROM workerAdjustments WHERE date BETWEEN ? AND ? AND ${IS_PIECE_WORK} GROUP BY +workerId, date, unit`,
    [from, to],
  )
}
