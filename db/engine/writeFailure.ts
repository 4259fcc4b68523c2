import type { Driver } from '@/db/engine/driver'

/** SQLite failed during a save, as when the disk is full, and nothing was saved. */
export class WriteFailedError extends Error {
  override name = 'WriteFailedError'
}

const fromSqlite = new WeakSet<Error>()

function note(error: Error): never {
  fromSqlite.add(error)
  throw error
}

/** The same connection, whose failures can be told from faults in the app's own code. */
export const notingFailures = (driver: Driver): Driver => ({
  ...driver,
  exec: (sql) => driver.exec(sql).catch(note),
  run: (sql, values) => driver.run(sql, values).catch(note),
  all: <Row>(...args: Parameters<Driver['all']>) => driver.all<Row>(...args).catch(note),
})

/** For a save's `catch`. SQLite's failure becomes a `WriteFailedError`, and any other error is thrown on as it is. */
export function failWrite(error: Error): never {
  throw fromSqlite.has(error) ? new WriteFailedError(error.message, { cause: error }) : error
}
