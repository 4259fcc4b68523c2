import sumBy from 'lodash/sumBy'

import { selectOldestEntries, tallyMatches } from '@/db/entries'
import type { Reader } from '@/db/reader'
import { tallyEntries } from '@/db/tallies'
import { entryRow, financialPaper } from '@/documents/financialReport'
import type { TableRow } from '@/documents/table'
import type { NamedPeriod } from '@/domain/periods'
import type { Farm } from '@/domain/records'
import type { Totals } from '@/domain/totals'
import { isTooLong, readContext, type WritePaper } from '@/services/papers'
import { readTotals } from '@/services/totals'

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

export function financialWriter({ period, farmId }: FinancialChoice): WritePaper {
  return async (db, job) => {
    const among = { period, farmId }
    const rows = await countEntries(db, among)
    if (isTooLong(rows)) return 'tooLong'
    const [context, totals, byCategory] = await Promise.all([
      readContext(db, job),
      readTotals(db, period, farmId),
      tallyEntries(db, among, ['category']),
    ])
    const entryRows: TableRow[] = []
    for (let skip = 0; skip < rows; skip += ENTRIES_PER_READ) {
      const entries = await selectOldestEntries(db, among, skip, ENTRIES_PER_READ)
      entryRows.push(...entries.map((entry) => entryRow(context, entry)))
      job.onProgress(entryRows.length / rows)
    }
    const farm = context.directory.farms.find(({ id }) => id === farmId) ?? null
    return financialPaper(context, { period, farm, totals, byCategory, entryRows })
  }
}
