export type SqlValue = string | number | null

/** All that the app asks of SQLite. Values are always bound, never written into the SQL. */
export interface Driver {
  /** Several SQL commands, with no values. */
  exec(sql: string): Promise<void>
  run(sql: string, values?: readonly SqlValue[]): Promise<void>
  all<Row>(sql: string, values?: readonly SqlValue[]): Promise<Row[]>
  close(): Promise<void>
}

/** All of `work` or none of it. The caller holds the queue, so nothing else can join the transaction. */
export async function inTransaction<Result>(driver: Driver, work: () => Promise<Result>): Promise<Result> {
  await driver.exec('BEGIN IMMEDIATE')
  try {
    const result = await work()
    await driver.exec('COMMIT')
    return result
  } catch (error) {
    // After some failures, a full disk among them, SQLite has rolled back by itself and refuses to again.
    await driver.exec('ROLLBACK').catch(() => undefined)
    throw error
  }
}
