// Derived tables, views and triggers hold nothing that the records do not, so they need no migration: when their
// definitions change, they are dropped and built again. They are known by the start of their names.
import { ATTENDANCE_COUNTS } from '@/db/derived/attendanceCounts'
import { inTransaction, type Driver } from '@/db/engine/driver'

interface Derived {
  /** One CREATE command each, spelt as SQLite keeps it: capitals, single spaces up to the name, no semicolon after. */
  create: readonly string[]
  /** Fills the new, empty tables from the records. */
  fill: string
}

const DERIVED: readonly Derived[] = [ATTENDANCE_COUNTS]

const DEFINITIONS = DERIVED.flatMap(({ create }) => create)

const INSTALLED = "SELECT type, name, sql FROM sqlite_schema WHERE name GLOB 'derived_*' ORDER BY sql"

export async function dropDerived(driver: Driver): Promise<void> {
  const installed = await driver.all<{ type: string; name: string }>(INSTALLED)
  for (const { type, name } of installed) await driver.exec(`DROP ${type} IF EXISTS ${name}`)
}

/** Run it after `dropDerived`, in the same transaction. */
export async function buildDerived(driver: Driver): Promise<void> {
  await driver.exec(DEFINITIONS.join(';'))
  for (const { fill } of DERIVED) await driver.exec(fill)
}

/** True in SQL, with its one value, when what is installed is not what this version defines. */
export const DERIVED_DIFFER = {
  sql: `(SELECT group_concat(sql, ';') FROM (${INSTALLED})) IS NOT ?`,
  value: [...DEFINITIONS].sort().join(';'),
}

export function rebuildDerived(driver: Driver): Promise<void> {
  return inTransaction(driver, async () => {
    await dropDerived(driver)
    await buildDerived(driver)
  })
}
