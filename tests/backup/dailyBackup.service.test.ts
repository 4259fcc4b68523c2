import { File } from 'expo-file-system'

import { save } from '@/db/engine/changes'
import { clearExportFiles, discardExportFile, writeExportFile } from '@/device/files/exportFiles'
import { keptFolders } from '@/device/files/keptFolders'
import { addDays, noonOf } from '@/domain/days'
import { readBackupStatus } from '@/services/backup/backup'
import { keepDailyBackupsIn, writeDailyBackup } from '@/services/backup/dailyBackup'
import { eraseEverything } from '@/services/backup/erase'
import { restoreBackup } from '@/services/backup/restore'
import { checked, SAMPLE } from '@/tests/support/backup'
import { openTestBook } from '@/tests/support/book'
import { phone } from '@/tests/support/phone'
import { anEntry, TODAY } from '@/tests/support/records'

const TOOLS = { folders: keptFolders, writeFile: writeExportFile, discardFile: discardExportFile }

const enter = (book) => book.commit([save('transactions', anEntry())])
const numbers = () => phone.saved.map(({ name }) => Number(/no-(\d+)/.exec(name)[1]))
const entriesIn = ({ text }) => checked(text).tables.transactions.length
const turnOn = async (book) => book.commit(keepDailyBackupsIn(await keptFolders.pick()))
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index)

function backUpOn(book, day, tools = {}) {
  return writeDailyBackup(book, { ...TOOLS, ...tools }, { now: noonOf(day), language: 'en' }).catch(() => 'failed')
}

/** An entry and its backup on each of some days, counted from today. */
async function work(book, days) {
  for (const day of days) {
    await enter(book)
    expect(await backUpOn(book, addDays(TODAY, day))).toBe('done')
  }
}

async function afterDays(count) {
  const { book, disk } = await openTestBook()
  await turnOn(book)
  await work(book, range(1 - count, 0))
  return { book, disk, earlier: phone.saved }
}

const TOMORROW = addDays(TODAY, 1)

test('only a day with changes gets a backup, and later changes that day replace it', async () => {
  const { book, disk } = await afterDays(2)
  await backUpOn(book, TOMORROW)
  expect(numbers()).toEqual([1, 2])

  await work(book, [0])
  expect(phone.saved.map(({ name }) => name)).toEqual([
    'khet-bahi-backup-2025-07-09-no-1.json',
    'khet-bahi-backup-2025-07-10-no-3.json',
  ])
  expect(checked(phone.saved[1].text).tables.transactions).toEqual(await disk.rows('transactions', 'position'))
  expect(phone.cached).toEqual([])
  expect(await book.read((db) => readBackupStatus(db, TODAY))).toMatchObject({ lastDay: null, behind: true })
})

test('the newest fourteen are kept by their number, whatever the clock says', async () => {
  const { book } = await afterDays(15)
  expect(numbers()).toEqual(range(2, 15))
  await work(book, [3000, -3000, -5, 1])
  expect(numbers()).toEqual(range(6, 19))
  expect(phone.saved.map(entriesIn)).toEqual(range(6, 19))
})

test.each([
  ['folderPermission', 'lostFolder'],
  ['writeCache', 'failed'],
  ['writeFolder', 'failed'],
  ['shortWrite', 'failed'],
  ['garbledWrite', 'failed'],
])('after %s the earlier backups are whole, and the next try carries on', async (fault, problem) => {
  const { book, earlier } = await afterDays(14)
  await enter(book)
  phone.fail(fault)
  expect(await backUpOn(book, TOMORROW)).toBe(problem)
  expect(phone.saved).toEqual(earlier)

  phone.mend(fault)
  await turnOn(book)
  await backUpOn(book, TOMORROW)
  expect(numbers()).toEqual(range(2, 15))
})

test('whichever statement a full disk fails, the earlier backups are whole', async () => {
  const { book, disk, earlier } = await afterDays(14)
  await enter(book)
  let failing = 0
  for (; ; failing += 1) {
    let statement = 0
    disk.failWhen((sql) => statement++ >= failing && sql !== 'ROLLBACK')
    const outcome = await backUpOn(book, TOMORROW)
    disk.failWhen(null)
    if (outcome === 'done') break
    expect(phone.saved.slice(0, 14)).toEqual(earlier)
  }
  expect(failing).toBeGreaterThan(6)
  expect(numbers()).toEqual(range(2, 15))
})

test('a kill in mid-write leaves the earlier backups whole, and the next launch clears what was begun', async () => {
  const { book, disk, earlier } = await afterDays(14)
  await enter(book)
  await new Promise((killed) => {
    const fill = (address) => new Promise(() => killed(new File(address).write('{"schemaVersion":2,"fa')))
    void backUpOn(book, TOMORROW, { folders: { ...keptFolders, fill } })
  })
  expect(phone.saved).toMatchObject([...earlier, { text: '{"schemaVersion":2,"fa' }])

  await backUpOn(disk.openBook(), TOMORROW)
  expect(phone.saved.map(entriesIn)).toEqual(range(2, 15))
})

test.each([
  ['erased', (book) => eraseEverything(book, { removePin: async () => {}, clearExportFiles }).then(() => turnOn(book))],
  ['replaced', (book) => restoreBackup(book, checked(SAMPLE), { now: new Date() })],
])('the backups of a book that was %s are never removed', async (_, end) => {
  const { book, earlier } = await afterDays(14)
  await end(book)
  await work(book, range(0, 16))
  expect(phone.saved.slice(0, 14)).toEqual(earlier)
  expect(phone.saved).toHaveLength(28)
})

test('a new install leaves the files of an earlier one alone, even where the names are the same', async () => {
  const { earlier } = await afterDays(16)
  await afterDays(16)
  expect(phone.saved.slice(0, 14)).toEqual(earlier)
  expect(phone.saved).toHaveLength(28)
})

test('a file that someone has put in place of a daily backup is not removed', async () => {
  const { book, earlier } = await afterDays(14)
  new File(await keptFolders.pick(), earlier[0].name).write('My own notes')
  await work(book, [1])
  expect(phone.saved[0].text).toBe('My own notes')
})

test('a restore while the file is being copied keeps that file out of the new book’s series', async () => {
  const { book } = await afterDays(1)
  await enter(book)
  const fill = (...args) =>
    restoreBackup(book, checked(SAMPLE), { now: new Date() }).then(() => keptFolders.fill(...args))
  expect(await backUpOn(book, TODAY, { folders: { ...keptFolders, fill } })).toBe('interrupted')
  await work(book, [0, 0])
  expect(phone.saved.map(entriesIn)).toEqual([1, 2, 7])
})

test('a save does not wait for the backup, and the backup is then not written half old and half new', async () => {
  const { book, earlier } = await afterDays(1)
  await enter(book)
  const writeFile = (name, type, fill) => writeExportFile(name, type, (append) => enter(book).then(() => fill(append)))
  expect(await backUpOn(book, TOMORROW, { writeFile })).toBe('interrupted')
  expect([phone.saved, phone.cached]).toEqual([earlier, []])
})

test('a backup too large to restore pushes out no other', async () => {
  const { book, earlier } = await afterDays(1)
  await enter(book)
  const limit = jest.replaceProperty(jest.requireActual('@/constants/limits'), 'MAX_BACKUP_BYTES', 500)
  expect(await backUpOn(book, TODAY)).toBe('tooLarge')
  limit.restore()
  expect(phone.saved).toEqual(earlier)
})

test('an iPhone is not offered a folder that it would forget', () => {
  jest.isolateModules(() => {
    jest.requireActual('react-native').Platform.OS = 'ios'
    expect(jest.requireActual('@/device/files/keptFolders').keptFolders).toBeNull()
    jest.requireActual('react-native').Platform.OS = 'android'
  })
})

test('a whole file that a full disk left unnoted stays until another can take its place', async () => {
  const { book, disk } = await afterDays(1)
  await enter(book)
  const fill = (...args) => keptFolders.fill(...args).finally(() => disk.failWhen((sql) => sql.startsWith('INSERT')))
  expect(await backUpOn(book, TOMORROW, { folders: { ...keptFolders, fill } })).toBe('failed')
  phone.fail('writeCache')
  expect(await backUpOn(book, TOMORROW)).toBe('failed')
  expect(phone.saved.map(entriesIn)).toEqual([1, 2])
})

test('a folder that someone has emptied gets a backup again, though nothing was entered', async () => {
  const { book, earlier } = await afterDays(2)
  for (const { name } of earlier) new File(await keptFolders.pick(), name).delete()
  await backUpOn(book, TOMORROW)
  expect(phone.saved.map(entriesIn)).toEqual([2])
})
