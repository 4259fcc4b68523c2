import { buildDerived, dropDerived } from '@/db/derived/install'
import type { Driver } from '@/db/engine/driver'
import { saveRecords } from '@/db/engine/repository'
import { TABLES, type Tables } from '@/domain/schema/tables'

/** Puts `tables` in place of every record, and drops the drafts that spoke of the old ones. Run it in a transaction. */
export async function replaceAllRecords(
  driver: Driver,
  tables: Tables,
  onSaved?: (rows: number) => void,
): Promise<void> {
  // Counting once at the end is quicker than a trigger for each row.
  await dropDerived(driver)
  await driver.exec(['drafts', ...[...TABLES].reverse()].map((table) => `DELETE FROM ${table};`).join(''))
  for (const table of TABLES) await saveRecords(driver, table, tables[table], onSaved)
  await buildDerived(driver)
}
