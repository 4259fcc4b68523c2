import type { Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import { NO_PLACE, type Place } from '@/domain/schema/farms'
import type { Worker, WorkerAdjustment } from '@/domain/schema/workers'
import { PERSON } from '@/domain/work/labour'
import type { LabourLine } from '@/domain/work/labourReport'
import { workerMovements, type LedgerRecords } from '@/domain/workers/movements'
import { DAYS_WORKED } from '@/domain/workers/wages'

/** One thing that changed what a worker has earned. */
export interface WorkDone extends Place, Pick<LabourLine, 'source' | 'categoryId'> {
  workerId: string
  date: Day
  days: number | null
  quantity: number | null
  unit: string | null
  /** For a full day, a head or one unit. */
  ratePaise: Paise | null
  /** Below zero for a deduction. */
  amountPaise: Paise
  note: string | null
}

const BLANK = { ...NO_PLACE, categoryId: null, days: null, quantity: null, unit: null, ratePaise: null, note: null }

function adjustmentDetails(adjustment: WorkerAdjustment): Partial<WorkDone> & Pick<WorkDone, 'source'> {
  const { kind, farmId, cropCycleId, categoryId, quantity, unit, ratePaise, note } = adjustment
  if (kind === 'deduction') return { source: kind, farmId, cropCycleId, note }
  const measure = unit === PERSON ? { days: quantity } : { quantity, unit }
  return { source: categoryId ? 'attendance' : 'extra', categoryId, farmId, cropCycleId, ...measure, ratePaise, note }
}

/** The lines of one worker's ledger that are wages, which add up to that worker's part of the period's expense. */
export function workDone(
  worker: Worker,
  records: Omit<LedgerRecords, 'payments'>,
  period: Period,
  today: Day,
): WorkDone[] {
  return workerMovements(worker, { ...records, payments: [] }, period, today).flatMap((line): WorkDone[] => {
    const { date, amountPaise } = line
    if (line.part !== 'earned' || amountPaise === 0) return []
    const row = { ...BLANK, workerId: worker.id, date, amountPaise }
    switch (line.type) {
      case 'attendance': {
        const { categoryId, farmId, cropCycleId, status } = line.attendance
        return [
          {
            ...row,
            source: 'attendance',
            categoryId,
            farmId,
            cropCycleId,
            days: DAYS_WORKED[status],
            ratePaise: line.ratePaise,
          },
        ]
      }
      case 'adjustment':
        return [{ ...row, ...adjustmentDetails(line.adjustment) }]
      case 'contract':
        return [
          { ...row, source: 'contract', farmId: worker.farmId, cropCycleId: worker.cropCycleId, note: worker.note },
        ]
      default:
        return [{ ...row, source: 'salary' }]
    }
  })
}
