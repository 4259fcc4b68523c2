import { newId, sha256 } from '@/device/crypto'
import { clearExportFiles, writeExportFile } from '@/device/files/exportFiles'
import { deleteSecret, readSecret, writeSecret } from '@/device/lock/secrets'
import { NO_PREFERENCES } from '@/domain/preferences'
import { writeBackup } from '@/services/backup/backup'
import { eraseEverything } from '@/services/backup/erase'
import { restoreBackup } from '@/services/backup/restore'
import { tidyAfterLaunch } from '@/services/launch'
import { createPinKeeper } from '@/services/lock/pin'
import { checked, SAMPLE } from '@/tests/support/backup'
import { aDraft, openTestBook } from '@/tests/support/book'
import { phone } from '@/tests/support/phone'
import { aWorker, tablesOf } from '@/tests/support/records'

const TRACES = ['Kapila', 'मीरा', 'meera', 'In the safety copy', 'In a draft']

const keeperOf = (book, tools = {}) =>
  createPinKeeper(book, { readSecret, writeSecret, deleteSecret, sha256, newId, steadyNow: () => 0, ...tools })
const tracesIn = (disk) => {
  const bytes = Buffer.from(disk.memory.bytes())
  return TRACES.filter((trace) => bytes.includes(trace))
}

async function usedPhone() {
  const { book, disk } = await openTestBook({ workers: [aWorker({ name: 'In the safety copy' })] })
  await restoreBackup(book, checked(SAMPLE), { now: new Date() })
  await book.keepDraft('form', aDraft('"In a draft"'))
  await writeBackup(book, writeExportFile, { now: new Date(), language: 'en' })
  const keeper = keeperOf(book)
  await keeper.set('2580')
  return { book, disk, erase: () => eraseEverything(book, { removePin: keeper.remove, clearExportFiles }) }
}

test('erasing leaves a new install, with no trace in the database file or its log', async () => {
  expect(tracesIn((await usedPhone()).disk)).toEqual(TRACES)
  const { book, disk, erase } = await usedPhone()
  await erase()

  // The one page in the log is the note that the traces are gone.
  const [{ log }] = await disk.memory.all('PRAGMA wal_checkpoint(PASSIVE)')
  expect(log).toBeLessThanOrEqual(2)
  expect(await disk.memory.all('PRAGMA journal_mode')).toEqual([{ journal_mode: 'wal' }])
  expect(await disk.dump()).toEqual(tablesOf())
  expect(await book.read((db) => db.preferences())).toEqual(NO_PREFERENCES)
  expect([book.drafts().size, phone.secrets.size, phone.cached.length]).toEqual([0, 0, 0])
  expect(tracesIn(disk)).toEqual([])
})

test('wherever an erase is cut off, the next launch has locked records or neither records nor traces', async () => {
  const outcomes = new Set()
  for (let last = 0, statement = Infinity; statement > last; last += 1) {
    phone.mend('deleteSecret')
    const { disk, erase } = await usedPhone()
    statement = 0
    phone.fail('deleteSecret')
    // SQLite itself rolls back what a killed app left open.
    disk.failWhen((sql) => statement++ >= last && sql !== 'ROLLBACK')
    await erase().catch(() => undefined)
    disk.failWhen(null)

    const book = disk.openBook()
    const locked = await keeperOf(book).load()
    await tidyAfterLaunch(book, clearExportFiles)
    outcomes.add(locked)
    expect(await disk.rows('workers')).toHaveLength(locked ? 3 : 0)
    expect(tracesIn(disk)).toEqual(locked ? TRACES : [])
    expect(phone.cached).toEqual([])
  }
  expect(outcomes.size).toBe(2)
})

test('a guess is counted even if the app is killed before it is judged', async () => {
  const { book } = await usedPhone()
  for (let guess = 0; guess < 5; guess += 1) {
    const killed = keeperOf(book, { sha256: () => Promise.reject(new Error('killed')) })
    await killed.load()
    await expect(killed.attempt('0000')).rejects.toThrow('killed')
  }
  const keeper = keeperOf(book)
  await keeper.load()
  expect(keeper.secondsToWait()).toBe(60)
  expect(await keeper.attempt('2580')).toMatchObject({ right: false })
})

test('the same PIN hashes differently each time, and a restore leaves it in force', async () => {
  const { book } = await usedPhone()
  const first = JSON.parse(phone.secrets.get('pin')).hash
  await keeperOf(book).set('2580')
  expect(JSON.parse(phone.secrets.get('pin')).hash).not.toBe(first)
  await restoreBackup(book, checked(SAMPLE), { now: new Date() })
  expect(await keeperOf(book).load()).toBe(true)
})

test('with no PIN stored, the check does not wait for the database', async () => {
  expect(await keeperOf({ read: () => new Promise(() => {}) }).load()).toBe(false)
})

describe('while secure storage cannot be read', () => {
  const broken = () => Promise.reject(new Error('broken'))
  const launch = (disk) => keeperOf(disk.openBook(), { readSecret: broken }).load()

  test('a book opens unless it has a PIN', async () => {
    const { book, disk } = await openTestBook()
    expect(await launch(disk)).toBe(false)
    await keeperOf(book).set('2580')
    await expect(launch(disk)).rejects.toThrow('broken')
    await keeperOf(book, { deleteSecret: broken }).remove()
    expect(await launch(disk)).toBe(false)
    expect(await keeperOf(disk.openBook()).load()).toBe(false)
  })

  test('a book opens after an erase', async () => {
    const { disk, erase } = await usedPhone()
    await erase()
    expect(await launch(disk)).toBe(false)
  })

  test('a book opens after setting its PIN was cut off at either step', async () => {
    const { book, disk } = await openTestBook()
    await expect(keeperOf(book, { writeSecret: broken }).set('2580')).rejects.toThrow('broken')
    expect(await launch(disk)).toBe(false)
    disk.failWhen((sql) => sql === 'COMMIT')
    await expect(keeperOf(book).set('2580')).rejects.toThrow('full')
    disk.failWhen(null)
    expect(await launch(disk)).toBe(false)
    expect(await keeperOf(disk.openBook()).load()).toBe(false)
  })

  test('a book opens once the farmer has let go of a PIN that the phone lost', async () => {
    const { book, disk } = await usedPhone()
    phone.secrets.clear()
    const keeper = keeperOf(book)
    await keeper.load()
    expect(await keeper.isLost()).toBe(true)
    await keeper.remove()
    expect(await launch(disk)).toBe(false)
  })
})
