import type { Driver } from '@/db/engine/driver'

/** SQLite did not take a write, as when the disk is full. Any other error is a fault in the app. */
export class WriteFailedError extends Error {
  override name = 'WriteFailedError'

  constructor(cause: Error) {
    super(cause.message, { cause })
  }
}

function fail(cause: Error): never {
  throw new WriteFailedError(cause)
}

/** The same connection, on which a statement that writes fails with a `WriteFailedError`. */
export const forWriting = (driver: Driver): Driver => ({
  ...driver,
  exec: (sql) => driver.exec(sql).catch(fail),
  run: (sql, values) => driver.run(sql, values).catch(fail),
})
