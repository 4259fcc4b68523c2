import type { RowFault } from '@/domain/backup/faults'
import { namedBy, referencesTo } from '@/domain/schema/references'
import { SCHEMA, TABLES, type Table, type Tables } from '@/domain/schema/tables'

type Row = Record<string, unknown> & { id: string }

/** Also fills in a field that the row shares with what it names, such as a crop's farm, where the file left it out. */
function brokenReference(
  table: Table,
  record: Row,
  known: ReadonlyMap<Table, ReadonlyMap<string, Row>>,
): { cause: 'badValue' | 'danglingReference'; field: string } | null {
  for (const { table: targetTable, id, reference, holder } of namedBy(table, record)) {
    const { path, shares } = reference
    const target = known.get(targetTable)?.get(id)
    if (!target) return { cause: 'danglingReference', field: path.join('.') }
    if (shares && (holder[shares] ??= target[shares]) !== target[shares]) {
      return { cause: 'badValue', field: [...path.slice(0, -1), shares].join('.') }
    }
  }
  return null
}

/** Checks the records of a backup against each other: ids, what must be unique, and every reference. */
export function checkLinks(tables: Tables): RowFault | null {
  const known = new Map<Table, Map<string, Row>>()
  for (const table of TABLES) {
    const { unique } = SCHEMA[table]
    const byId = new Map<string, Row>()
    const taken = new Set<string>()
    let row = 0
    for (const record of tables[table] as Row[]) {
      row += 1
      const broken = brokenReference(table, record, known)
      if (broken) return { ...broken, table, row }
      if (byId.set(record.id, record).size < row) return { cause: 'repeatedId', table, row }
      // No stored text holds a NUL. As in SQL, rows with an empty field never clash.
      const values = unique?.map((field) => record[field])
      if (!values || values.includes(null)) continue
      const key = values.join('\0')
      if (taken.has(key)) return { cause: 'repeatedValues', table, row }
      taken.add(key)
    }
    if (referencesTo(table).length > 0) known.set(table, byId)
  }
  return null
}
