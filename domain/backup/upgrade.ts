import { SCHEMA, TABLES, type Table } from '@/domain/schema/tables'

export const BACKUP_VERSION = 2

/** The tables that a backup of `version` must hold. Those added since, or that a backup may lack, start empty. */
export function tablesRequiredIn(version: number): Table[] {
  return TABLES.filter((table) => (SCHEMA[table].since ?? 1) <= version && !SCHEMA[table].mayBeMissing)
}

type RowUpgrade = (table: Table, row: object) => object

/** The first turns a row of version 1 into one of version 2, and so on. Version 2 added only optional fields. */
const UPGRADES: readonly RowUpgrade[] = [(_, row) => row]

/** Takes a row of `version` through each later version in turn. */
export function rowUpgradeFrom(version: number): RowUpgrade {
  return UPGRADES.slice(version - 1).reduce(
    (earlier, later) => (table, row) => later(table, earlier(table, row)),
    (_, row) => row,
  )
}
