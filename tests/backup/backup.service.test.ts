import fc from 'fast-check'

import { save } from '@/db/engine/changes'
import { readBackup } from '@/domain/backup/readBackup'
import { TABLES } from '@/domain/schema/tables'
import { countBackup, readBackupStatus } from '@/services/backup/backup'
import { checkBackupFile } from '@/services/backup/check'
import { restoreBackup } from '@/services/backup/restore'
import { readAccounts } from '@/services/workers/accounts'
import { backUp, checked, SAMPLE } from '@/tests/support/backup'
import { aDraft, openTestBook } from '@/tests/support/book'
import { generateBook } from '@/tests/support/generateBook'
import { aFarm, anEntry, backupOf, TODAY } from '@/tests/support/records'

const now = new Date('2025-07-10T06:00:00Z')
const restore = (book, file, options = {}) => restoreBackup(book, checked(file), { now, ...options })
const status = (book) => book.read((db) => readBackupStatus(db, TODAY))
const balances = (book) => book.read((db) => readAccounts(db, TODAY))
const farmNamed = (name) => backupOf({ farms: [aFarm({ name })] })

describe('a backup', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 30 })
  const awkward = fc.oneof(text, fc.constantFrom('"}]', "'); --", '\\u0000', 'a\r\nb\t', '\u2028', '{"id":1}', '007'))
  const quantity = fc.oneof(
    fc.integer({ min: 1, max: 1e10 }).map((n) => n / 1000),
    fc.constant(0.1 + 0.2),
  )

  test('restores to the same tables and balances, whatever was typed', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(), fc.array(fc.record({ note: awkward, quantity })), async (seed, typed) => {
        const file = generateBook({ size: 'small', seed, today: TODAY })
        file.transactions.push(...typed.map(anEntry))
        const [old, fresh] = [await openTestBook(), await openTestBook()]
        await restore(old.book, file)
        await restore(fresh.book, (await backUp(old.book)).text)
        expect(JSON.stringify(await fresh.disk.dump())).toBe(JSON.stringify(await old.disk.dump()))
        expect(await balances(fresh.book)).toEqual(await balances(old.book))
      }),
      { numRuns: 12 },
    )
  })

  test('holds every field, and leaves out those that are empty', async () => {
    const { book } = await openTestBook(checked(SAMPLE).tables)
    const { text, snapshot } = await backUp(book, { now: new Date('2025-07-09T23:30:00Z') })
    const [written, sample] = [JSON.parse(text), JSON.parse(SAMPLE)]
    for (const table of TABLES) expect(written[table]).toEqual(sample[table] ?? [])
    expect(written.settings).toEqual({ language: 'en', pinHash: null, lastBackupAt: null })
    expect(snapshot.file.name).toBe('khet-bahi-backup-2025-07-10.json')
  })

  test('of many pages is one snapshot, and covers nothing entered while it was written', async () => {
    const file = generateBook({ size: 'usual', seed: 1, today: TODAY })
    const { book } = await openTestBook()
    await restore(book, file)
    const progress = []
    const writes = []
    const { text, pieces, snapshot } = await backUp(book, {
      onProgress: (done) => {
        progress.push(done)
        writes.push(book.commit([save('transactions', anEntry())]))
      },
    })
    await Promise.all(writes)
    await countBackup(book, snapshot)

    const { tables } = checked(text)
    for (const table of TABLES) expect(tables[table]).toHaveLength(file[table]?.length ?? 0)
    expect(Math.max(...pieces.map((piece) => piece.length))).toBeLessThan(text.length / 4)
    expect(progress).toEqual([...progress].sort((a, b) => a - b))
    expect(progress.at(-1)).toBe(1)
    expect(await status(book)).toMatchObject({ behind: true })
  })
})

describe('a restore', () => {
  test('refuses a file over 100 MB unread', async () => {
    const readBytes = jest.fn()
    expect(await checkBackupFile({ size: 100 * 1024 * 1024 + 1, readBytes })).toMatchObject({
      fault: { cause: 'tooLarge' },
    })
    expect(readBytes).not.toHaveBeenCalled()
  })

  test('gives the same balances with the rows in any order', async () => {
    const file = JSON.parse(SAMPLE)
    for (const table of TABLES) file[table]?.reverse()
    const [usual, reversed] = [await openTestBook(checked(SAMPLE).tables), await openTestBook()]
    await restore(reversed.book, file)
    expect(await reversed.disk.dump()).toEqual(await usual.disk.dump())
    expect(await balances(reversed.book)).toEqual(expect.arrayContaining(await balances(usual.book)))
  })

  const place = fc.nat(SAMPLE.length)
  const badBytes = fc
    .tuple(place, fc.nat(40), fc.string({ maxLength: 3 }))
    .map(([at, length, put]) => SAMPLE.slice(0, at) + put + SAMPLE.slice(at + (length % 4 ? put.length : length)))
  const sampleTables = TABLES.filter((table) => table in JSON.parse(SAMPLE))
  const likelyValues = sampleTables.flatMap((table) => JSON.parse(SAMPLE)[table].flatMap(Object.values))
  const badValue = fc
    .tuple(
      fc.constantFrom(...sampleTables),
      fc.nat(),
      fc.nat(),
      fc.oneof(fc.jsonValue(), fc.constantFrom(undefined, ...likelyValues)),
    )
    .map(([table, row, field, value]) => {
      const file = JSON.parse(SAMPLE)
      const record = file[table][row % file[table].length]
      record[Object.keys(record)[field % Object.keys(record).length]] = value
      return JSON.stringify(file)
    })

  test('of a damaged file is either refused, or gives a sound book that backs up again', async () => {
    const { book, disk } = await openTestBook()
    const outcomes = new Set()
    await fc.assert(
      fc.asyncProperty(fc.oneof(badBytes, badValue), async (text) => {
        const reading = readBackup(text)
        outcomes.add(reading.ok)
        if (!reading.ok) return
        await restoreBackup(book, reading.backup, { now })
        expect(await disk.memory.all('PRAGMA foreign_key_check')).toEqual([])
        for (const { balancePaise } of await balances(book)) expect(Number.isSafeInteger(balancePaise)).toBe(true)
        const { tables } = checked((await backUp(book)).text)
        for (const table of TABLES) expect(tables[table]).toHaveLength(reading.backup.tables[table].length)
      }),
      { numRuns: 1500 },
    )
    expect(outcomes.size).toBe(2)
  })

  test('leaves all or none, whichever statement fails', async () => {
    const { book, disk } = await openTestBook()
    await restore(book, farmNamed('First'))
    await restore(book, generateBook({ size: 'small', seed: 2, today: TODAY }))
    await book.commit([save('farms', aFarm())])
    await book.keepDraft('form', aDraft())
    const everything = async () =>
      JSON.stringify([
        await disk.dump(),
        await balances(book),
        [...book.drafts()],
        ...(await Promise.all(
          ['safetyCopies', 'safetyCopyPieces', 'safetyCopyDrafts', 'preferences', 'sqlite_schema'].map((table) =>
            disk.memory.all(`SELECT * FROM ${table}`),
          ),
        )),
      ])
    const before = await everything()

    let failing = 0
    for (let restored = false; !restored; failing += 1) {
      expect(await everything()).toBe(before)
      let statement = 0
      disk.failWhen(() => statement++ === failing)
      restored = await restore(book, SAMPLE).then(
        () => true,
        () => false,
      )
      disk.failWhen(null)
    }
    expect(failing).toBeGreaterThan(20)
    expect(await disk.dump()).toEqual(await (await openTestBook(checked(SAMPLE).tables)).disk.dump())
    expect(book.drafts().size).toBe(0)
  })
})
