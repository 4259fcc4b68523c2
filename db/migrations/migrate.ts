import { buildDerived, DERIVED_DIFFER, dropDerived, rebuildDerived } from '@/db/derived/install'
import { inTransaction, type Driver } from '@/db/engine/driver'
import { DAY_COUNTS } from '@/db/migrations/001-dayCounts'
import { PAYMENT_SUMS } from '@/db/migrations/001-paymentSums'
import { RECORDS } from '@/db/migrations/001-records'
import { MIGRATION_2 } from '@/db/migrations/002'
import { runStep, type Step } from '@/db/migrations/steps'

/**
 * Append only: a database's `user_version` is how many of these it has been through. Each is a function, so that a
 * launch with nothing to migrate loads none of them.
 */
const MIGRATIONS: readonly (() => readonly Step[])[] = [() => [RECORDS, DAY_COUNTS, PAYMENT_SUMS], () => MIGRATION_2]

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

/** Runs every migration after `version` in one transaction, so a kill leaves the old version or the newest. */
async function upgrade(driver: Driver, version: number): Promise<void> {
  // Rebuilding drops tables that others refer to, and SQLite ignores this pragma inside a transaction.
  await driver.exec('PRAGMA foreign_keys = OFF')
  try {
    await inTransaction(driver, async () => {
      await dropDerived(driver)
      for (const step of MIGRATIONS.slice(version).flatMap((steps) => steps())) await runStep(driver, step)
      const [broken] = await driver.all<{ table: string }>('SELECT * FROM pragma_foreign_key_check LIMIT 1')
      if (broken) throw new Error(`A migration broke a reference in ${broken.table}`)
      await buildDerived(driver)
      await driver.exec(`PRAGMA user_version = ${MIGRATIONS.length}`)
    })
  } finally {
    await driver.exec('PRAGMA foreign_keys = ON')
  }
}

/** Sets up a connection and brings its database up to date. */
export async function migrate(driver: Driver): Promise<void> {
  // A usual launch finds no row here, which takes the fewest calls across to SQLite.
  const [outdated] = await driver.all<{ version: number }>(
    `SELECT user_version AS version FROM pragma_user_version WHERE version <> ? OR ${DERIVED_DIFFER.sql}`,
    [MIGRATIONS.length, DERIVED_DIFFER.value],
  )
  const version = outdated?.version ?? MIGRATIONS.length
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${version}`)

  await driver.exec(CONNECTION)
  if (outdated) await (version < MIGRATIONS.length ? upgrade(driver, version) : rebuildDerived(driver))
}
