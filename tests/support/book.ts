import { replaceAllRecords } from '@/db/backup/replaceAllRecords'
import { createBook } from '@/db/engine/book'
import { inTransaction } from '@/db/engine/driver'
import { openMemoryDriver } from '@/db/engine/memoryDriver'
import { selectStoredRecords } from '@/db/engine/repository'
import { TABLES, type Tables } from '@/domain/schema/tables'

import { tablesOf } from './records'

/** A database in memory that outlives the books opened on it, as a phone's file outlives the app. */
export async function createDisk(file?: Uint8Array) {
  const memory = await openMemoryDriver(file)
  let fails: ((sql: string) => boolean) | null = null
  let slow: typeof fails = null
  const guarded = (call) => async (sql, values) => {
    if (slow?.(sql)) await new Promise((resolve) => setTimeout(resolve, 1000))
    if (fails?.(sql)) throw new Error('database or disk is full')
    return call(sql, values)
  }
  const driver = {
    exec: guarded(memory.exec),
    run: guarded(memory.run),
    all: guarded(memory.all),
    close: async () => {},
  }

  return {
    memory,
    openBook: () =>
      createBook(
        async () => driver,
        () => new Date(),
      ),
    /** Statements for which `test` is true fail from now on; null mends the disk. */
    failWhen: (test: typeof fails) => void (fails = test),
    /** Statements for which `test` is true take a second from now on. */
    slowWhen: (test: typeof fails) => void (slow = test),
    rows: async (table, order = 'id') =>
      (await selectStoredRecords(memory, table, `ORDER BY ${order}`)).map(({ position, ...record }) => record),
    /** Every record, to compare before and after. */
    async dump() {
      return Object.fromEntries(
        await Promise.all(TABLES.map(async (table) => [table, await this.rows(table)])),
      ) as Tables
    },
  }
}

/** The real schema and queries on SQLite in memory, holding `records`. */
export async function openTestBook(records?: Partial<Tables>) {
  const disk = await createDisk()
  const book = disk.openBook()
  await book.open()
  if (records)
    await book.rewriteAll((driver) => inTransaction(driver, () => replaceAllRecords(driver, tablesOf(records))))
  return { book, disk }
}

/** Commits a plan that must be saved, and gives its receipt. */
export async function committed(book, plan) {
  const outcome = await book.commit(plan)
  if (!outcome.saved) throw new Error(`Refused: ${JSON.stringify(outcome.reason)}`)
  return outcome.receipt
}

export const refusedFor = (cause, more = {}) => ({ saved: false, reason: { cause, ...more } })

/** A draft that belongs to no record. */
export const aDraft = (json = '{}') => ({ json, belongsTo: null })
