import { remove, save } from '@/db/engine/changes'
import { restoreBackup } from '@/services/backup/restore'
import { backUp, checked } from '@/tests/support/backup'
import { openTestBook } from '@/tests/support/book'
import { aFarm, anAnimal, aWorker, backupOf } from '@/tests/support/records'

const list = (book, table) => book.read((db) => db.list(table))

test('a stored name never refuses a book, is shown cleaned and shortened, and stays whole', async () => {
  const names = ['Ram\u202e 05', '\u200b', '', ' ', 'ल'.repeat(20_000), 'x'.repeat(41)]
  const workers = names.map((name, index) => aWorker({ id: `w${index}`, name, note: 'a\u202e\nb' }))
  const farms = names.map((name, index) => aFarm({ id: `f${index}`, name }))
  const { book } = await openTestBook()
  await restoreBackup(book, checked(backupOf({ workers, farms, animals: [anAnimal({ name: '\u200b' })] })), {
    now: new Date(),
  })

  const shown = ['Ram 05', '—', '—', '—', `${'ल'.repeat(39)}…`, `${'x'.repeat(39)}…`]
  expect(await list(book, 'workers')).toMatchObject(shown.map((name) => ({ name, note: 'a\nb' })))
  expect(await list(book, 'farms')).toMatchObject(shown.map((name) => ({ name })))
  expect(await list(book, 'animals')).toMatchObject([{ name: null }])

  await book.commit((await list(book, 'farms')).map((farm) => save('farms', { ...farm, archived: true })))
  const [first] = await list(book, 'workers')
  await book.commit([save('workers', { ...first, name: 'Ram' })])
  const { tables } = checked((await backUp(book)).text)
  expect(tables.farms).toMatchObject(names.map((name) => ({ name, archived: true })))
  expect(tables.workers.map(({ name }) => name)).toEqual(['Ram', ...names.slice(1)])
})

test('Undo puts a record back in its place, though another was added meanwhile, and a backup keeps that order', async () => {
  const { book } = await openTestBook({ workers: ['z', 'm', 'b'].map((id) => aWorker({ id })) })
  const first = await book.commit([remove('workers', 'z')])
  const last = await book.commit([remove('workers', 'b')])
  await book.commit([save('workers', aWorker({ id: 'a' })), save('workers', aWorker({ id: 'm', phone: '9000000000' }))])
  await book.undo(last.receipt)
  await book.undo(first.receipt)

  const ids = (workers) => workers.map(({ id }) => id).join('')
  expect(ids(await list(book, 'workers'))).toBe('zmba')
  expect(ids(checked((await backUp(book)).text).tables.workers)).toBe('zmba')
})
