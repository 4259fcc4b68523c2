import fc from 'fast-check'

import { save } from '@/db/engine/changes'
import { addDays } from '@/domain/days'
import { animalLink, placeLink } from '@/domain/entries/links'
import { periodAround } from '@/domain/periods'
import { deleteEntry, readEntryStart } from '@/services/entries/entries'
import { readHome } from '@/services/home'
import { saveEntry } from '@/tests/support/bills'
import { aDraft, committed, openTestBook, refusedFor } from '@/tests/support/book'
import {
  aCrop,
  aFarm,
  anAdjustment,
  anAnimal,
  anAttendance,
  anEntry,
  aPayment,
  aWorker,
  rupees,
  TODAY,
} from '@/tests/support/records'

const NOW = new Date('2025-07-10T05:00:00.000Z')
const farm = aFarm()
const crop = aCrop({ farmId: farm.id })
const cow = anAnimal({ tag: 'MH-41' })
const land = { farms: [farm], cropCycles: [crop], animals: [cow] }
const cropLink = placeLink({ farmId: farm.id, cropCycleId: crop.id })
const usualLink = async (book) => (await book.read((db) => readEntryStart(db, { kind: 'expense' }))).first.link
const home = (book) => book.read((db) => readHome(db, periodAround('season', TODAY), TODAY))

// Many share a day and a moment, so that pages end in the middle of a tie.
const manyEntries = (count) =>
  Array.from({ length: count }, (_, index) =>
    anEntry({ date: addDays(TODAY, -(index % 7)), kind: index % 4 ? 'expense' : 'income', category: 'other' }),
  )

describe('saving', () => {
  test('a new entry is stamped at the save, and a correction keeps the stamp', async () => {
    const { book, disk } = await openTestBook()
    const entry = anEntry()
    await committed(book, saveEntry(entry, NOW))
    await committed(book, saveEntry({ ...entry, amountPaise: rupees(9) }, new Date('2025-08-01')))
    expect(await disk.rows('transactions')).toEqual([{ ...entry, amountPaise: 900, createdAt: NOW.toISOString() }])
  })

  test('the next entry starts with the crop or animal last used, while it is in use', async () => {
    const old = anEntry(cropLink)
    const { book } = await openTestBook({ ...land, transactions: [old] })
    expect(await usualLink(book)).toEqual(cropLink)

    await committed(book, saveEntry(anEntry({ ...animalLink(cow), category: 'feed' }), NOW))
    await committed(book, saveEntry(anEntry(), NOW))
    await committed(book, saveEntry({ ...old, note: 'Corrected' }, NOW))
    expect(await usualLink(book)).toEqual(animalLink(cow))

    await book.commit([save('animals', { ...cow, status: 'sold', statusDate: TODAY })])
    expect(await usualLink(book)).toEqual(cropLink)
  })

  test('an entry for a crop that is gone is refused, and its draft is kept', async () => {
    const { book, disk } = await openTestBook({ farms: [farm] })
    await book.keepDraft('form', aDraft())
    const outcome = await book.commit(saveEntry(anEntry(cropLink), NOW), 'form')
    expect(outcome).toEqual(refusedFor('gone', { table: 'cropCycles' }))
    expect(await disk.rows('transactions')).toEqual([])
    expect(book.drafts().has('form')).toBe(true)
  })

  test('deleting entries and undoing in any order changes nothing', async () => {
    const transactions = [
      ...manyEntries(6),
      anEntry({ ...cropLink, quantity: 2.125, unit: 'bag', note: 'उधार\n"50%"' }),
      anEntry({ ...animalLink(cow), kind: 'income', category: 'milk', amountPaise: rupees(1e7) }),
    ]
    const { book, disk } = await openTestBook({ ...land, transactions })
    const before = [await disk.dump(), await home(book)]
    const orders = fc
      .shuffledSubarray(transactions, { minLength: 1 })
      .chain((some) => fc.tuple(fc.constant(some), fc.shuffledSubarray(some, { minLength: some.length })))
    await fc.assert(
      fc.asyncProperty(orders, async ([deleted, undone]) => {
        const receipts = new Map()
        for (const { id } of deleted) receipts.set(id, await committed(book, deleteEntry(id)))
        expect(await disk.rows('transactions')).toHaveLength(transactions.length - deleted.length)
        for (const { id } of undone) expect(await book.undo(receipts.get(id))).toMatchObject({ saved: true })
        expect([await disk.dump(), await home(book)]).toEqual(before)
      }),
      { seed: 3, numRuns: 25 },
    )
  })
})

test.each([
  ['transactions', () => anEntry({ date: '2025-08-01' })],
  ['attendance', (workerId) => anAttendance({ workerId, date: '2025-08-01' })],
  ['workerPayments', (workerId) => aPayment({ workerId, date: '2025-08-01' })],
  ['workerAdjustments', (workerId) => anAdjustment({ workerId, date: '2025-08-01' })],
  ['workers', () => aWorker({ startDate: '2025-08-01' })],
])('Home finds %s dated after today', async (table, later) => {
  const worker = aWorker({ endDate: '2026-01-01' })
  const { book } = await openTestBook({ workers: [worker], transactions: [anEntry()] })
  expect((await home(book)).futureDay).toBeNull()
  await book.commit([save(table, later(worker.id))])
  expect((await home(book)).futureDay).toBe('2025-08-01')
})
