import { openDatabaseAsync } from 'expo-sqlite'

import type { Driver } from '@/db/driver'

export async function openPhoneDriver(): Promise<Driver> {
  // A cached connection can be dead after Android recreates the activity.
  const database = await openDatabaseAsync('khet-bahi.db', { useNewConnection: true })
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, values = []) => void (await database.runAsync(sql, [...values])),
    all: (sql, values = []) => database.getAllAsync(sql, [...values]),
    close: () => database.closeAsync(),
  }
}
