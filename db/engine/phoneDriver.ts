import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite'

import type { Driver, SqlValue } from '@/db/engine/driver'

/** Searches build statements of many shapes; beyond this many, the one unused the longest is dropped. */
const MOST_KEPT = 100

/** Finalizing repeats a statement's last error, which has been reported already. */
const finalize = (statement: SQLiteStatement): Promise<void> => statement.finalizeAsync().catch(() => undefined)

export async function openPhoneDriver(): Promise<Driver> {
  // A cached connection can be dead after Android recreates the activity.
  const database = await openDatabaseAsync('khet-bahi.db', { useNewConnection: true })
  // Prepared statements are kept, which saves two calls across to SQLite each time. One in use is not in here.
  const idle = new Map<string, SQLiteStatement>()

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idle.has(sql)) return finalize(statement)
    idle.set(sql, statement)
    const [oldest] = idle.size > MOST_KEPT ? idle : []
    if (oldest && idle.delete(oldest[0])) await finalize(oldest[1])
  }

  /** Reads to the end, so that no statement is left running. */
  async function all<Row>(sql: string, values: readonly SqlValue[] = []): Promise<Row[]> {
    const kept = idle.get(sql)
    idle.delete(sql)
    const statement = kept ?? (await database.prepareAsync(sql))
    try {
      const rows = await (await statement.executeAsync<Row>([...values])).getAllAsync()
      await keep(sql, statement)
      return rows
    } catch (error) {
      await finalize(statement)
      throw error
    }
  }

  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, values) => void (await all(sql, values)),
    all,
    close: () => database.closeAsync(),
  }
}
