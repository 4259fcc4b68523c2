import sumBy from 'lodash/sumBy'

import type { Reader } from '@/db/engine/reader'
import { selectOldestEntries } from '@/db/queries/entries/entries'
import { tallyEntries } from '@/db/queries/tallies'
import { entryRow, financialDocument } from '@/documents/financialReport'
import type { TableRow } from '@/documents/table'
import { totalDues } from '@/domain/accounts/accounts'
import type { NamedPeriod } from '@/domain/periods'
import { totalsOf, type Coverage, type Totals } from '@/domain/reports/totals'
import type { Farm } from '@/domain/schema/farms'
import { readClosingBalances } from '@/services/reports/balances'
import { isTooLong, readContext, type WriteDocument } from '@/services/reports/documents'
import { readTotals } from '@/services/reports/totals'
import { filterOf } from '@/services/reports/wages'
import { readLabourReport } from '@/services/work/labourReport'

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

export async function readFinancialOutline(db: Reader, coverage: Coverage): Promise<FinancialOutline> {
  const [farms, totals, sums] = await Promise.all([
    db.list('farms'),
    readTotals(db, coverage),
    tallyEntries(db, filterOf(coverage)),
  ])
  return { farms, totals, rows: sumBy(sums, 'count') }
}

export function financialWriter({ period, farmId }: FinancialChoice): WriteDocument {
  return async (db, job) => {
    const coverage = { period, farmId, today: job.today }
    const byCategory = await tallyEntries(db, filterOf(coverage), ['category'])
    const rows = sumBy(byCategory, 'count')
    if (isTooLong(rows)) return 'tooLong'
    const [context, labour, parties, closing] = await Promise.all([
      readContext(db, job),
      readLabourReport(db, coverage),
      db.list('parties'),
      farmId === null ? readClosingBalances(db, period, job.today) : null,
    ])
    const entryRows: TableRow[] = []
    for (let skip = 0; skip < rows; skip += ENTRIES_PER_READ) {
      const entries = await selectOldestEntries(db, filterOf(coverage), skip, ENTRIES_PER_READ)
      entryRows.push(...entries.map((entry) => entryRow(context, parties, entry)))
      job.onProgress(entryRows.length / rows)
    }
    const farm = context.directory.farms.find(({ id }) => id === farmId) ?? null
    const totals = totalsOf(byCategory, labour.totalPaise)
    const balances = closing && { ...closing, workers: totalDues(closing.workers) }
    return financialDocument(context, { period, farm, totals, byCategory, labour, balances, entryRows })
  }
}
