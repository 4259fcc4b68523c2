import type { Day } from '@/domain/days'
import { paise, type Paise } from '@/domain/money'
import type { Attendance } from '@/domain/schema/attendance'
import type { Worker, WorkerAdjustment } from '@/domain/schema/workers'
import { markOf, markPay, workOf, type Mark } from '@/domain/work/marks'
import { piecePay } from '@/domain/work/piecePay'

/** The attendance record for a mark. `base` is the day's saved record, or the start of a new one. */
export function attendanceOf(
  base: Pick<Attendance, 'id' | 'workerId' | 'date' | 'categoryId'>,
  mark: Mark,
): Attendance {
  const worked = markOf(mark)
  const second = worked.second?.categoryId ? { ...worked.second, categoryId: worked.second.categoryId } : null
  return { ...base, ...workOf(worked), status: worked.status, second, categoryId: worked.categoryId ?? base.categoryId }
}

type NewRecord = Pick<WorkerAdjustment, 'id' | 'workerId' | 'date' | 'createdAt'>

/** One record for each line that earns something. A line that was saved before keeps its id and note. */
export function pieceRecordsOf(
  mark: Mark,
  saved: readonly WorkerAdjustment[],
  start: () => NewRecord,
): WorkerAdjustment[] {
  return mark.pieces.flatMap((piece) =>
    piece.lines.flatMap(({ saved: own, gangPart, unit }, index): WorkerAdjustment[] => {
      const pay = piecePay(piece).lines[index]
      if (!pay?.amountPaise) return []
      const { categoryId, farmId, cropCycleId } = piece
      const { amountPaise, ratePaise } = pay
      const base = saved.find(({ id }) => id === own?.id) ?? { ...start(), note: null }
      const priced = { quantity: pay.quantity || null, unit, ratePaise, amountPaise }
      return [{ ...base, kind: 'extra', gangPart, ...priced, categoryId, farmId, cropCycleId }]
    }),
  )
}

/** A worker who would be left holding an advance, or a larger one, because a day earns less than it was saved with. */
export interface Lowering {
  worker: Worker
  balancePaise: Paise
}

export interface Remarking {
  worker: Worker
  before: Mark
  after: Mark
}

export const dropInPay = ({ worker, before, after }: Remarking, date: Day): number =>
  markPay(worker, date, before) - markPay(worker, date, after)

export function loweringsOf(
  remarked: readonly Remarking[],
  date: Day,
  balanceOf: (worker: Worker) => Paise,
): Lowering[] {
  return remarked.flatMap((one) => {
    const drop = dropInPay(one, date)
    const balancePaise = paise(balanceOf(one.worker) - drop)
    return drop > 0 && balancePaise < 0 ? { worker: one.worker, balancePaise } : []
  })
}
