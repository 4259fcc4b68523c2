import initSqlJs from 'sql.js'

import type { Driver, SqlValue } from '@/db/engine/driver'

interface MemoryDriver extends Driver {
  /** The database file as it stands. It reopens the connection, so take it last. */
  bytes(): Uint8Array
}

/** SQLite in memory, for tests and `inspect`. It runs the same schema and queries as the phone. */
export async function openMemoryDriver(file?: Uint8Array): Promise<MemoryDriver> {
  const database = new (await initSqlJs()).Database(file)
  return {
    exec: async (sql) => void database.exec(sql),
    run: async (sql, values = []) => void database.run(sql, [...values]),
    all: async <Row>(sql: string, values: readonly SqlValue[] = []) => {
      const prepared = database.prepare(sql, [...values])
      try {
        const rows: Row[] = []
        while (prepared.step()) rows.push(prepared.getAsObject() as Row)
        return rows
      } finally {
        prepared.free()
      }
    },
    close: async () => database.close(),
    bytes: () => database.export(),
  }
}
