import sumBy from 'lodash/sumBy'

import type { Reader } from '@/db/engine/reader'
import { selectOldestEntries, tallyMatches } from '@/db/queries/entries/entries'
import { tallyEntries } from '@/db/queries/tallies'
import { entryRow, financialDocument } from '@/documents/financialReport'
import type { TableRow } from '@/documents/table'
import type { NamedPeriod } from '@/domain/periods'
import type { Totals } from '@/domain/reports/totals'
import type { Farm } from '@/domain/schema/farms'
import { isTooLong, readContext, type WriteDocument } from '@/services/reports/documents'
import { readTotals } from '@/services/reports/totals'

export interface FinancialChoice {
  period: NamedPeriod
  /** Null for the whole book. */
  farmId: string | null
}

interface FinancialOutline {
  farms: readonly Farm[]
  totals: Totals
  rows: number
}

const ENTRIES_PER_READ = 500

async function countEntries(db: Reader, { period, farmId }: FinancialChoice): Promise<number> {
  return sumBy(await tallyMatches(db, { period, farmId: farmId ?? undefined }), 'count')
}

export async function readFinancialOutline(db: Reader, { period, farmId }: FinancialChoice): Promise<FinancialOutline> {
  const [farms, totals, rows] = await Promise.all([
    db.list('farms'),
    readTotals(db, period, farmId),
    countEntries(db, { period, farmId }),
  ])
  return { farms, totals, rows }
}

export function financialWriter({ period, farmId }: FinancialChoice): WriteDocument {
  return async (db, job) => {
    const rowFilter = { period, farmId }
    const rows = await countEntries(db, rowFilter)
    if (isTooLong(rows)) return 'tooLong'
    const [context, totals, byCategory] = await Promise.all([
      readContext(db, job),
      readTotals(db, period, farmId),
      tallyEntries(db, rowFilter, ['category']),
    ])
    const entryRows: TableRow[] = []
    for (let skip = 0; skip < rows; skip += ENTRIES_PER_READ) {
      const entries = await selectOldestEntries(db, rowFilter, skip, ENTRIES_PER_READ)
      entryRows.push(...entries.map((entry) => entryRow(context, entry)))
      job.onProgress(entryRows.length / rows)
    }
    const farm = context.directory.farms.find(({ id }) => id === farmId) ?? null
    return financialDocument(context, { period, farm, totals, byCategory, entryRows })
  }
}
