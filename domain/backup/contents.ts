import type { Day } from '@/domain/days'
import { shownName } from '@/domain/names'
import { DATED_TABLES, TABLES, type Table, type Tables } from '@/domain/schema/tables'

/** What a book or a backup holds, for setting one beside the other. */
export interface Contents {
  rows: Record<Table, number>
  /** The date of the newest entry, day's work or payment. */
  lastDay: Day | null
  /** Of the first few. */
  names: Record<'farms' | 'workers', string[]>
}

/** Enough names to know a book by. */
const NAMES_SHOWN = 3

export function firstNames(records: readonly { name: string }[]): string[] {
  return records
    .slice(0, NAMES_SHOWN)
    .map(({ name }) => shownName(name))
    .filter(Boolean)
}

export function contentsOf(tables: Tables): Contents {
  let lastDay: Day | null = null
  for (const table of DATED_TABLES) {
    for (const { date } of tables[table]) if (lastDay === null || date > lastDay) lastDay = date
  }
  const names = { farms: firstNames(tables.farms), workers: firstNames(tables.workers) }
  return {
    names,
    rows: Object.fromEntries(TABLES.map((table) => [table, tables[table].length])) as Contents['rows'],
    lastDay,
  }
}

export function totalRows({ rows }: Contents): number {
  return TABLES.reduce((total, table) => total + rows[table], 0)
}

/** Work categories aside, which every new book starts with. */
export function holdsRecords(contents: Contents): boolean {
  return totalRows(contents) > contents.rows.workCategories
}
