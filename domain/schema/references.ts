import type { Reference } from '@/domain/schema/parser'
import { SCHEMA, TABLES, type Table } from '@/domain/schema/tables'

/** Points at one record. */
export interface RecordKey {
  table: Table
  id: string
}

type Holder = Record<string, unknown>

/** A reference as one row fills it in. */
export interface Named extends RecordKey {
  reference: Reference
  /** The row, or the nested field of it, that holds the id. */
  holder: Holder
}

/** The records that `row` names. The row may be incomplete, as the values of a half-filled form are. */
export function namedBy(table: Table, row: object): Named[] {
  // A plain loop, since a restore asks this of every row.
  const named: Named[] = []
  for (const reference of SCHEMA[table].references) {
    const { path, target } = reference
    const last = path.length - 1
    let holder = row as Holder | undefined
    for (let depth = 0; depth < last; depth += 1) holder = holder?.[path[depth] as string] as Holder | undefined
    const id = holder?.[path[last] as string]
    if (holder && typeof id === 'string' && !reference.builtIn?.includes(id)) {
      named.push({ table: target.name as Table, id, reference, holder })
    }
  }
  return named
}

/** Every field, in any table, that can name a record of `target`. */
export function referencesTo(target: Table): { table: Table; path: readonly string[] }[] {
  return TABLES.flatMap((table) =>
    SCHEMA[table].references
      .filter((reference) => reference.target.name === target)
      .map(({ path }) => ({ table, path })),
  )
}
