import type { Reader } from '@/db/engine/reader'
import { tallyExtras } from '@/db/queries/tallies'
import type { Period } from '@/domain/periods'
import { labourReport, type LabourReport } from '@/domain/work/labourReport'
import { readLabourByWork } from '@/services/reports/totals'

export async function readLabourReport(db: Reader, period: Period, farmId: string | null): Promise<LabourReport> {
  const [workers, work, extras] = await Promise.all([
    db.list('workers'),
    readLabourByWork(db, period, farmId),
    tallyExtras(db, { period, farmId }),
  ])
  return labourReport({ workers, work, extras }, period, farmId)
}
