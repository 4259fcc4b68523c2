import { remove, save } from '@/db/engine/changes'
import { animalLink } from '@/domain/entries/links'
import { deleteEntry } from '@/services/entries/entries'
import { aDraft, committed, openTestBook, refusedFor } from '@/tests/support/book'
import { aCrop, aFarm, anAnimal, anAttendance, anEntry, aPayment, aWorker, rupees } from '@/tests/support/records'

const [north, south] = [aFarm(), aFarm({ name: 'Old plot', archived: true })]
const soybean = aCrop({ farmId: north.id })
const cow = anAnimal()
const sunita = aWorker()
const ginning = { id: 'gin', name: 'Ginning', archived: true }
const absent = anAttendance({ workerId: sunita.id, status: 'absent', categoryId: 'gin' })
const oldEntry = anEntry({ scope: 'crop', farmId: south.id })
const records = {
  farms: [north, south],
  cropCycles: [soybean],
  animals: [cow],
  workers: [sunita],
  workCategories: [ginning],
  attendance: [absent],
  transactions: [oldEntry],
}
const onCrop = (farmId) => anEntry({ scope: 'crop', farmId, cropCycleId: soybean.id })

test.each([
  ['a payment to nobody', [save('workerPayments', aPayment({ workerId: 'nobody' }))], 'gone', 'workers'],
  ["another farm's crop", [save('transactions', onCrop(south.id))], 'gone', 'cropCycles'],
  ['a cow as a goat', [save('transactions', anEntry({ ...animalLink(cow), species: 'goat' }))], 'gone', 'animals'],
  [
    'a crop that it deletes',
    [save('transactions', onCrop(north.id)), remove('cropCycles', soybean.id)],
    'gone',
    'cropCycles',
  ],
  ['an archived farm', [save('transactions', { ...oldEntry, id: 'new' })], 'archived', 'farms'],
  [
    'the archived work that an absence was filed under',
    [save('attendance', { ...absent, status: 'present' })],
    'archived',
    'workCategories',
  ],
])('a write that names %s is refused whole, and keeps its draft', async (_, changes, cause, table) => {
  const { book, disk } = await openTestBook(records)
  await book.keepDraft('form', aDraft())
  const before = [await disk.dump(), book.revision()]
  expect(await book.commit([save('farms', aFarm()), ...changes], 'form')).toMatchObject(refusedFor(cause, { table }))
  expect([await disk.dump(), book.revision()]).toEqual(before)
  expect(await disk.memory.all('SELECT key FROM drafts')).toEqual([{ key: 'form' }])
})

test('a record is deleted only together with all that names it', async () => {
  const { book, disk } = await openTestBook(records)
  expect(await book.commit([remove('workers', sunita.id)])).toEqual(refusedFor('inUse'))
  await committed(book, [remove('workers', sunita.id), remove('attendance', absent.id)])
  expect(await disk.rows('workers')).toEqual([])
})

test('a record that names an archived farm can be corrected, deleted and brought back', async () => {
  const { book, disk } = await openTestBook(records)
  const corrected = { ...oldEntry, amountPaise: rupees(7) }
  await committed(book, [save('transactions', corrected)])
  await book.undo(await committed(book, deleteEntry(oldEntry.id)))
  expect(await disk.rows('transactions')).toEqual([corrected])
})

test('adding a worker cannot be undone once they have been paid', async () => {
  const { book } = await openTestBook()
  const added = await committed(book, [save('workers', sunita)])
  await committed(book, [save('workerPayments', aPayment({ workerId: sunita.id }))])
  expect(await book.undo(added)).toEqual(refusedFor('inUse'))
})

test('what is remembered is read again after its own tables are written, and only then', async () => {
  const { book } = await openTestBook(records)
  const farms = () => book.read((db) => db.list('farms'))
  const first = await farms()
  await committed(book, [save('transactions', anEntry())])
  expect(await farms()).toBe(first)
  await committed(book, [save('farms', { ...north, name: 'River' })])
  expect((await farms()).map(({ name }) => name)).toEqual(['River', 'Old plot'])
})
