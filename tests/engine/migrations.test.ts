import initSqlJs from 'sql.js'

import { openMemoryDriver } from '@/db/engine/memoryDriver'
import { migrate } from '@/db/migrations/migrate'
import { readAccounts } from '@/services/workers/accounts'
import { fixture } from '@/tests/support/backup'
import { createDisk, openTestBook } from '@/tests/support/book'
import { aWorker, daysBack, rupees, TODAY } from '@/tests/support/records'

/** The version, the schema and every row of a database file. */
async function contentsOf(file) {
  const { all, close } = await openMemoryDriver(file)
  const schema = await all('SELECT type, name, sql FROM sqlite_schema ORDER BY name')
  const rows = schema.filter(({ type }) => type === 'table').map(({ name }) => all(`SELECT * FROM ${name}`))
  const contents = JSON.stringify([await all('PRAGMA user_version'), schema, await Promise.all(rows)])
  await close()
  return contents
}

/** Migrates a file, and gives what is left of it if the app dies after `allowed` single statements. */
async function migrateUntil(file, allowed) {
  const database = new (await initSqlJs()).Database(Uint8Array.from(file))
  let left = allowed
  async function run(sql, values = []) {
    const rows = []
    for (const statement of database.iterateStatements(sql)) {
      if (left-- <= 0) throw new Error('killed')
      statement.bind(values)
      while (statement.step()) rows.push(statement.getAsObject())
    }
    return rows
  }
  await migrate({ exec: run, run, all: run }).catch((error) => expect(error.message).toBe('killed'))
  // SQLite itself rolls back what a killed app left open. A savepoint makes sure that there is a transaction.
  database.exec('SAVEPOINT open; ROLLBACK')
  const remains = database.export()
  database.close()
  return { remains, finished: left >= 0 }
}

test('a migration killed at any statement leaves version 1 or version 2, never a mixture', async () => {
  const file = fixture('version-1-phone.db')
  const [before, after] = [await contentsOf(file), await contentsOf((await migrateUntil(file, Infinity)).remains)]
  const outcomes = []
  for (let finished = false; !finished;) {
    const run = await migrateUntil(file, outcomes.length)
    const contents = await contentsOf(run.remains)
    outcomes.push(contents === before ? 1 : contents === after ? 2 : 'mixture')
    finished = run.finished
    if (outcomes.length % 20 === 0)
      expect(await contentsOf((await migrateUntil(run.remains, Infinity)).remains)).toBe(after)
  }
  expect(outcomes.join('')).toMatch(/^1{60,}2+$/)
})

test('a migration that would leave a broken reference changes nothing', async () => {
  const disk = await createDisk(fixture('version-1.db'))
  await disk.memory.exec("PRAGMA foreign_keys = OFF; DELETE FROM workers WHERE id = 'gang'")
  await expect(disk.openBook().open()).rejects.toThrow('broke a reference')
  expect(await disk.memory.all('PRAGMA user_version')).toEqual([{ user_version: 1 }])
})

describe('derived tables', () => {
  const records = { workers: [aWorker({ id: 'lata' })], attendance: daysBack('lata', 3) }
  const earned = async (book) => (await book.read((db) => readAccounts(db, TODAY)))[0].earnedPaise

  test('are left alone by a normal start', async () => {
    const { disk } = await openTestBook(records)
    disk.failWhen((sql) => /^(BEGIN|DROP|CREATE)/.test(sql))
    expect(await earned(disk.openBook())).toBe(rupees(1200))
  })

  test.each([
    ['one is missing', 'DROP TRIGGER derived_attendanceRemoved'],
    ['one is no longer defined', 'CREATE TABLE derived_old (count)'],
    ['one differs', 'ALTER TABLE derived_attendanceCounts ADD COLUMN old TEXT'],
  ])('are rebuilt from the records when %s', async (_, change) => {
    const { disk } = await openTestBook(records)
    const schema = () => disk.memory.all('SELECT sql FROM sqlite_schema ORDER BY name')
    const before = await schema()
    await disk.memory.exec(`${change}; UPDATE derived_attendanceCounts SET count = 99`)
    expect(await earned(disk.openBook())).toBe(rupees(1200))
    expect(await schema()).toEqual(before)
  })
})
