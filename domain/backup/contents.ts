import type { Day } from '@/domain/days'
import { SCHEMA, TABLES, type Records, type Table, type Tables } from '@/domain/schema/tables'

/** What a book or a backup holds, for setting one beside the other. */
export interface Contents {
  rows: Record<Table, number>
  /** The date of the newest entry, day's work or payment. */
  lastDay: Day | null
}

type DatedTable = { [Name in Table]: 'date' extends keyof Records[Name] ? Name : never }[Table]

/** The tables whose every record happened on a day, its `date`. */
export const DATED_TABLES = TABLES.filter((table): table is DatedTable => 'date' in SCHEMA[table].rules)

export function contentsOf(tables: Tables): Contents {
  let lastDay: Day | null = null
  for (const table of DATED_TABLES) {
    for (const { date } of tables[table]) if (lastDay === null || date > lastDay) lastDay = date
  }
  return { rows: Object.fromEntries(TABLES.map((table) => [table, tables[table].length])) as Contents['rows'], lastDay }
}

export function totalRows({ rows }: Contents): number {
  return TABLES.reduce((total, table) => total + rows[table], 0)
}

/** Work categories aside, which every new book starts with. */
export function holdsRecords(contents: Contents): boolean {
  return totalRows(contents) > contents.rows.workCategories
}
