import { replaceAllRecords } from '@/db/backup/replaceAllRecords'
import { writePreferences } from '@/db/engine/changes'
import { inTransaction, type Driver } from '@/db/engine/driver'
import { SEEDED_WORK } from '@/domain/choices'
import { TABLES, type Tables } from '@/domain/schema/tables'

/** Leaves what a new install has, in one transaction. The file still holds the old rows until `removeTraces`. */
export function emptyDatabase(driver: Driver): Promise<void> {
  const workCategories = Object.entries(SEEDED_WORK).map(([id, name]) => ({ id, name, archived: false }))
  const tables = { ...Object.fromEntries(TABLES.map((table) => [table, []])), workCategories } as Tables
  return inTransaction(driver, async () => {
    await replaceAllRecords(driver, tables)
    await driver.exec('DELETE FROM safetyCopies; DELETE FROM preferences')
    await writePreferences(driver, { tracesLeft: true })
  })
}

/** Rewrites the file from its live rows, and cuts the write-ahead log, which holds older pages, to nothing. */
export async function removeTraces(driver: Driver): Promise<void> {
  await driver.exec('VACUUM')
  await driver.all('PRAGMA wal_checkpoint(TRUNCATE)')
  await driver.exec("DELETE FROM preferences WHERE key = 'tracesLeft'")
}
