import sortBy from 'lodash/sortBy'

import { attendance } from '@/domain/schema/attendance'
import type { RowOf, TableDefinition } from '@/domain/schema/defineTable'
import { transactions } from '@/domain/schema/entries'
import { entryCategories } from '@/domain/schema/entryCategories'
import { cropCycles, farms } from '@/domain/schema/farms'
import { animals } from '@/domain/schema/livestock'
import { parties, partyPayments } from '@/domain/schema/parties'
import { workCategories } from '@/domain/schema/workCategories'
import { workerAdjustments, workerPayments, workers } from '@/domain/schema/workers'

const DEFINITIONS = [
  farms,
  cropCycles,
  animals,
  entryCategories,
  transactions,
  workers,
  workCategories,
  attendance,
  workerPayments,
  workerAdjustments,
  parties,
  partyPayments,
] as const

/** Each table's record, by the table's name. */
export type Records = { [Definition in (typeof DEFINITIONS)[number] as Definition['name']]: RowOf<Definition> }

export type Table = keyof Records

export type Tables = { [Name in Table]: Records[Name][] }

export const SCHEMA = Object.fromEntries(DEFINITIONS.map((definition) => [definition.name, definition])) as unknown as {
  [Name in Table]: TableDefinition<Records[Name]>
}

/** Each table refers only to those before it. */
export const TABLES: readonly Table[] = sortBy(DEFINITIONS, 'depth').map(({ name }) => name)

type DatedTable = { [Name in Table]: 'date' extends keyof Records[Name] ? Name : never }[Table]

/** The tables whose every record happened on a day, its `date`. */
export const DATED_TABLES = TABLES.filter((table): table is DatedTable => 'date' in SCHEMA[table].rules)
