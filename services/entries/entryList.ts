import sumBy from 'lodash/sumBy'

import type { Reader } from '@/db/engine/reader'
import { selectEntries, tallyMatches } from '@/db/queries/entries/entries'
import type { EntryFilter } from '@/domain/entries/entries'
import { totalsOf, type Totals } from '@/domain/reports/totals'
import type { Entry } from '@/domain/schema/entries'

export interface EntryTotals extends Totals {
  count: number
}

/** Of everything that matches, however much of it is loaded. */
export async function readEntryTotals(db: Reader, filter: EntryFilter): Promise<EntryTotals> {
  const sums = await tallyMatches(db, filter)
  return { ...totalsOf(sums), count: sumBy(sums, (sum) => sum.count) }
}

/** The newest `most` entries that match. */
export function readEntries(db: Reader, filter: EntryFilter, most: number): Promise<Entry[]> {
  return selectEntries(db, filter, most)
}
