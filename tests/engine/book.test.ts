import { prefer, remove, save, writeRecords } from '@/db/engine/changes'
import { inTransaction } from '@/db/engine/driver'
import { NewerDatabaseError } from '@/db/migrations/migrate'
import { aDraft, committed, createDisk, openTestBook } from '@/tests/support/book'
import { aCrop, aFarm, anAttendance, anEntry, aPayment, aWorker, rupees } from '@/tests/support/records'

const sunita = aWorker({ name: `Sunita'); DROP TABLE workers; -- "<b>" 🌾` })
const payment = aPayment({ workerId: sunita.id, isAdvance: true })

/** Makes the disk fail once, at its nth statement from now. */
function failAt(disk, nth) {
  const run = { statements: 0 }
  disk.failWhen(() => ++run.statements === nth)
  return run
}

test('a record comes back exactly as it was saved', async () => {
  const { book } = await openTestBook()
  const raised = { ...sunita, earlierRates: [{ lastDay: '2025-06-30', ratePaise: rupees(350) }] }
  await book.commit([save('workerPayments', payment), save('workers', raised)])
  expect(await book.read((db) => db.list('workers'))).toEqual([raised])
  expect(await book.read((db) => db.get('workerPayments', payment.id))).toEqual(payment)
})

test('saving the same record twice at once stores it once', async () => {
  const { book, disk } = await openTestBook({ workers: [sunita] })
  await Promise.all([1, 2].map(() => book.commit([save('workerPayments', payment)])))
  expect(await disk.rows('workerPayments')).toEqual([payment])
})

const [north, south] = [aFarm(), aFarm()]
const soybean = aCrop({ farmId: north.id })

test.each([
  ['a payment to nobody', save('workerPayments', aPayment({ workerId: 'nobody' }))],
  ['an amount of nothing', save('workerPayments', { ...payment, amountPaise: 0 })],
  ['a fraction of a paisa', save('workerPayments', { ...payment, amountPaise: 1.5 })],
  ['a day that is not in the calendar', save('workerPayments', { ...payment, date: '2025-02-30' })],
  ['a second row for one worker and day', save('attendance', anAttendance({ workerId: sunita.id }))],
  ["another farm's crop", save('transactions', anEntry({ scope: 'crop', farmId: south.id, cropCycleId: soybean.id }))],
  ['deleting a worker who has a day', remove('workers', sunita.id)],
])('the tables refuse %s, and the rest of that commit with it', async (_, change) => {
  const records = {
    farms: [north, south],
    cropCycles: [soybean],
    workers: [sunita],
    attendance: [anAttendance({ workerId: sunita.id })],
  }
  const { book, disk } = await openTestBook(records)
  const before = await disk.dump()
  // Past commit's own checks, which would refuse some of these first.
  const write = (driver) => inTransaction(driver, () => writeRecords(driver, [save('farms', aFarm()), change]))
  await expect(book.rewriteAll(write)).rejects.toThrow()
  expect(await disk.dump()).toEqual(before)
})

describe('undo', () => {
  test('brings back the same record', async () => {
    const { book, disk } = await openTestBook({ workers: [sunita], workerPayments: [payment] })
    expect(await book.undo(await committed(book, [remove('workerPayments', payment.id)]))).toMatchObject({
      saved: true,
    })
    expect(await disk.rows('workerPayments')).toEqual([payment])
  })

  test('changes nothing once the record has been corrected', async () => {
    const { book, disk } = await openTestBook({ workers: [sunita] })
    const receipt = await committed(book, [save('workerPayments', payment)])
    await book.commit([save('workerPayments', { ...payment, mode: 'gpay' })])
    expect(await book.undo(receipt)).toMatchObject({ saved: false })
    expect(await disk.rows('workerPayments')).toEqual([{ ...payment, mode: 'gpay' }])
  })

  test('changes nothing once the worker has gone', async () => {
    const { book, disk } = await openTestBook({ workers: [sunita], workerPayments: [payment] })
    const receipt = await committed(book, [remove('workerPayments', payment.id)])
    await book.commit([remove('workers', sunita.id)])
    expect(await book.undo(receipt)).toMatchObject({ saved: false })
    expect(await disk.rows('workerPayments')).toEqual([])
  })
})

test('a failure at any statement of a save leaves none of it, and keeps the draft', async () => {
  const entry = anEntry()
  for (let nth = 1; ; nth += 1) {
    const { book, disk } = await openTestBook({ workers: [sunita], workerPayments: [payment] })
    await book.keepDraft('form', aDraft())
    const before = await disk.dump()
    const changes = [save('transactions', entry), remove('workerPayments', payment.id), prefer({ linkUses: [] })]
    const run = failAt(disk, nth)
    const saved = await book.commit(changes, 'form').then(
      () => true,
      () => false,
    )
    disk.failWhen(null)

    const reopened = disk.openBook()
    await reopened.open()
    expect(saved).toBe(run.statements < nth)
    expect(await disk.dump()).toEqual(saved ? { ...before, transactions: [entry], workerPayments: [] } : before)
    expect([book.drafts().has('form'), reopened.drafts().has('form')]).toEqual([!saved, !saved])
    expect((await book.read((db) => db.preferences())).changeCount).toBe(saved ? 1 : 0)
    if (saved) return expect(nth).toBeGreaterThan(6)
  }
})

test('a failure at any statement of a migration leaves all of it or none, and opening again succeeds', async () => {
  for (let nth = 1; ; nth += 1) {
    const disk = await createDisk()
    const book = disk.openBook()
    const run = failAt(disk, nth)
    const opened = await book.open().then(
      () => true,
      () => false,
    )
    disk.failWhen(null)

    const [{ user_version: version }] = await disk.memory.all('PRAGMA user_version')
    const tables = await disk.memory.all('SELECT name FROM sqlite_master')
    expect(opened).toBe(run.statements < nth)
    expect(tables.length > 0).toBe(version > 0)
    await book.open()
    expect(await book.read((db) => db.list('workCategories'))).toHaveLength(4)
    if (opened) return expect(nth).toBeGreaterThan(4)
  }
})

test('a migration that breaks half-way leaves no table behind', async () => {
  const disk = await createDisk()
  await disk.memory.exec('CREATE TABLE drafts (inTheWay)')
  await expect(disk.openBook().open()).rejects.toThrow('already exists')
  expect(await disk.memory.all('SELECT name FROM sqlite_master')).toEqual([{ name: 'drafts' }])
})

test('a database from a later version is not opened', async () => {
  const disk = await createDisk()
  await disk.memory.exec('PRAGMA user_version = 99')
  await expect(disk.openBook().open()).rejects.toThrow(NewerDatabaseError)
})
