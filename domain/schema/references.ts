import get from 'lodash/get'

import type { Reference } from '@/domain/schema/parser'
import { SCHEMA, TABLES, type Table } from '@/domain/schema/tables'

/** Points at one record. */
export interface RecordKey {
  table: Table
  id: string
}

/** A reference as one row fills it in. */
export interface Named extends RecordKey {
  reference: Reference
  /** The row, or the nested field of it, that holds the id. */
  holder: Record<string, unknown>
}

/** The records that `row` names. The row may be incomplete, as the values of a half-filled form are. */
export function namedBy(table: Table, row: object): Named[] {
  return SCHEMA[table].references.flatMap((reference) => {
    const { path, target } = reference
    const id: unknown = get(row, path)
    if (typeof id !== 'string' || reference.builtIn?.includes(id)) return []
    const holder = path.length > 1 ? get(row, path.slice(0, -1)) : row
    return { table: target.name as Table, id, reference, holder }
  })
}

/** Every field, in any table, that can name a record of `target`. */
export function referencesTo(target: Table): { table: Table; path: readonly string[] }[] {
  return TABLES.flatMap((table) =>
    SCHEMA[table].references
      .filter((reference) => reference.target.name === target)
      .map(({ path }) => ({ table, path })),
  )
}
