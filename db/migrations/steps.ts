import type { Driver } from '@/db/engine/driver'

/** Gives an existing table new columns and constraints. Its rows stay, in their order; its indexes go. */
interface Rebuild {
  rebuild: string
  /** What follows `CREATE TABLE name`. It must keep every column, and give a default to a new one that is NOT NULL. */
  as: string
}

/** One step of a migration: SQL, or the rebuilding of a table. */
export type Step = string | Rebuild

/** The four steps of https://sqlite.org/lang_altertable.html#otheralter. Foreign keys must be off. */
async function rebuildTable(driver: Driver, { rebuild: table, as }: Rebuild): Promise<void> {
  const columns = await driver.all<{ name: string }>('SELECT name FROM pragma_table_info(?)', [table])
  const names = columns.map(({ name }) => name).join(', ')
  await driver.exec(`CREATE TABLE new_${table} ${as}`)
  await driver.exec(`INSERT INTO new_${table} (${names}) SELECT ${names} FROM ${table} NOT INDEXED`)
  await driver.exec(`DROP TABLE ${table}`)
  await driver.exec(`ALTER TABLE new_${table} RENAME TO ${table}`)
}

export function runStep(driver: Driver, step: Step): Promise<void> {
  return typeof step === 'string' ? driver.exec(step) : rebuildTable(driver, step)
}
