import type { Reader } from '@/db/engine/reader'
import type { Coverage } from '@/domain/reports/totals'
import { labourReport, type LabourReport } from '@/domain/work/labourReport'
import { readWages } from '@/services/reports/wages'

export async function readLabourReport(db: Reader, coverage: Coverage): Promise<LabourReport> {
  return labourReport(await readWages(db, coverage, ['categoryId']))
}
