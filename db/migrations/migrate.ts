import { inTransaction, type Driver } from '@/db/engine/driver'
import { DAY_COUNTS } from '@/db/migrations/001-dayCounts'
import { PAYMENT_SUMS } from '@/db/migrations/001-paymentSums'
import { RECORDS } from '@/db/migrations/001-records'

/** Append only: a database's `user_version` is how many of these it has been through. */
const MIGRATIONS: readonly string[] = [RECORDS + DAY_COUNTS + PAYMENT_SUMS]

/** The database was written by a later version of the app, and is left untouched. */
export class NewerDatabaseError extends Error {}

// FULL makes a confirmed save survive a flat battery. The cache size is a ceiling, reached only by a large restore,
// which would also leave a log as large as the book on the phone for good, but for the limit.
const CONNECTION = `
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 4194304;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -65536;`

/** Sets up a connection and brings its database up to date. */
export async function migrate(driver: Driver): Promise<void> {
  const [row] = await driver.all<{ user_version: number }>('PRAGMA user_version')
  const version = row?.user_version ?? 0
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${version}`)

  await driver.exec(CONNECTION)
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index >= version) await inTransaction(driver, () => driver.exec(`${sql} PRAGMA user_version = ${index + 1};`))
  }
}
