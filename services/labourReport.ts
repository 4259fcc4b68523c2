import type { Reader } from '@/db/reader'
import { tallyExtras } from '@/db/tallies'
import { labourReport, type LabourReport } from '@/domain/labourReport'
import type { Period } from '@/domain/periods'
import { readLabourByWork } from '@/services/totals'

export async function readLabourReport(db: Reader, period: Period, farmId: string | null): Promise<LabourReport> {
  const [workers, work, extras] = await Promise.all([
    db.list('workers'),
    readLabourByWork(db, period, farmId),
    tallyExtras(db, { period, farmId }),
  ])
  return labourReport({ workers, work, extras }, period, farmId)
}
