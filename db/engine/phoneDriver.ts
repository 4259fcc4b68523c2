import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite'

import type { Driver, SqlValue } from '@/db/engine/driver'

/** Searches build queries of many shapes; beyond this many, the one unused the longest is dropped. */
const MOST_KEPT = 100

/** Finalizing repeats a query's last error, which has been reported already. */
const finalize = (prepared: SQLiteStatement): Promise<void> => prepared.finalizeAsync().catch(() => undefined)

export async function openPhoneDriver(): Promise<Driver> {
  // A cached connection can be dead after Android recreates the activity.
  const database = await openDatabaseAsync('khet-bahi.db', { useNewConnection: true })
  // Prepared queries are kept, which saves two calls across to SQLite each time. One in use is not in here.
  const idle = new Map<string, SQLiteStatement>()

  async function keep(sql: string, prepared: SQLiteStatement): Promise<void> {
    if (idle.has(sql)) return finalize(prepared)
    idle.set(sql, prepared)
    const [oldest] = idle.size > MOST_KEPT ? idle : []
    if (oldest && idle.delete(oldest[0])) await finalize(oldest[1])
  }

  /** Reads to the end, so that no query is left running. */
  async function all<Row>(sql: string, values: readonly SqlValue[] = []): Promise<Row[]> {
    const kept = idle.get(sql)
    idle.delete(sql)
    const prepared = kept ?? (await database.prepareAsync(sql))
    try {
      const rows = await (await prepared.executeAsync<Row>([...values])).getAllAsync()
      await keep(sql, prepared)
      return rows
    } catch (error) {
      await finalize(prepared)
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
