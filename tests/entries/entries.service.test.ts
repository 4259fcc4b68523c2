import fc from 'fast-check'

import { PAGE_SIZE } from '@/constants/limits'
import { save } from '@/db/engine/changes'
import { selectEntries } from '@/db/queries/entries/entries'
import { addDays } from '@/domain/days'
import { newestFirst } from '@/domain/entries/entries'
import { animalLink, NO_LINK, placeLink } from '@/domain/entries/links'
import { periodAround } from '@/domain/periods'
import { searchTerms } from '@/i18n/entrySearch'
import { translator } from '@/i18n/translator'
import { readDirectory } from '@/services/directory'
import { deleteEntry, readEntryStart, saveEntry } from '@/services/entries/entries'
import { readEntryTotals, watchEntries } from '@/services/entries/entryList'
import { readHome } from '@/services/home'
import { openTestBook } from '@/tests/support/book'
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
const usualLink = async (book) => (await book.read((db) => readEntryStart(db, null))).usualLink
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
    await saveEntry(book, entry, NOW)
    await saveEntry(book, { ...entry, amountPaise: rupees(9) }, new Date('2025-08-01'))
    expect(await disk.rows('transactions')).toEqual([{ ...entry, amountPaise: 900, createdAt: NOW.toISOString() }])
  })

  test('the next entry starts with the crop or animal last used, while it is in use', async () => {
    const old = anEntry(cropLink)
    const { book } = await openTestBook({ ...land, transactions: [old] })
    expect(await usualLink(book)).toEqual(cropLink)

    await saveEntry(book, anEntry({ ...animalLink(cow), category: 'feed' }), NOW)
    await saveEntry(book, anEntry(), NOW)
    await saveEntry(book, { ...old, note: 'Corrected' }, NOW)
    expect(await usualLink(book)).toEqual(animalLink(cow))

    await book.commit([save('animals', { ...cow, status: 'sold', statusDate: TODAY })])
    expect(await usualLink(book)).toEqual(NO_LINK)
  })

  test('an entry for a crop that is gone is refused, and its draft is kept', async () => {
    const { book, disk } = await openTestBook({ farms: [farm] })
    await book.keepDraft('form', '{}')
    const drafted = { ...book, commit: (plan) => book.commit(plan, 'form') }
    expect(await saveEntry(drafted, anEntry(cropLink), NOW)).toBe(false)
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
        for (const { id } of deleted) receipts.set(id, await deleteEntry(book, id))
        expect(await disk.rows('transactions')).toHaveLength(transactions.length - deleted.length)
        for (const { id } of undone) expect(await book.undo(receipts.get(id))).toBe(true)
        expect([await disk.dump(), await home(book)]).toEqual(before)
      }),
      { seed: 3, numRuns: 25 },
    )
  })
})

describe('searching', () => {
  const transactions = [
    anEntry({ id: 'seed', ...cropLink, amountPaise: rupees(1500), note: 'Patil AGRO, 10% off' }),
    anEntry({ id: 'milk', ...animalLink(cow), kind: 'income', category: 'milk', note: 'bill_7 [a]*? ^ École' }),
    anEntry({ id: 'crew', category: 'labour', amountPaise: rupees(100000), note: 'म\u095bदूर, दुसर्\u200dया दिवशी' }),
    anEntry({ id: 'bare', category: 'other', amountPaise: rupees(15) }),
  ]

  test.each([
    ['en', 'agro', ['seed']],
    ['en', 'éCOLE', ['milk']],
    ['en', '%', ['seed']],
    ['en', '_', ['milk']],
    ['en', '*', ['milk']],
    ['en', '?', ['milk']],
    ['en', '^', ['milk']],
    ['en', '[a]', ['milk']],
    ['en', "' OR 1=1", []],
    ['en', 'मजदूर', ['crew']],
    ['en', 'मज\u093cदूर', ['crew']],
    ['en', 'दुसर्या', ['crew']],
    ['en', 'outside LABOUR', ['crew']],
    ['en', 'बियाणे', []],
    ['mr', 'बियाणे', ['seed']],
    ['mr', 'गाय', ['milk']],
    ['en', 'north', ['seed']],
    ['en', 'soy patil', ['seed']],
    ['en', 'soy milk', []],
    ['en', 'gauri', ['milk']],
    ['en', 'mh-41', ['milk']],
    ['en', '1,500', ['seed']],
    ['en', '१५००', ['seed']],
    ['en', '15', ['bare']],
    ['en', 'Rs 1 lakh', ['crew']],
    ['en', '  ', ['seed', 'milk', 'crew', 'bare']],
  ])('in %s, %j finds %j', async (language, text, ids) => {
    const { book } = await openTestBook({ ...land, transactions })
    const filter = { search: searchTerms(translator(language), await book.read(readDirectory), text) }
    expect((await book.read((db) => selectEntries(db, filter, 10))).map(({ id }) => id)).toEqual(ids)
    expect((await book.read((db) => readEntryTotals(db, filter))).count).toBe(ids.length)
  })
})

describe('the paged list', () => {
  function watch(book, filter) {
    const seen = { loaded: null }
    const onError = (error) => (seen.loaded = error)
    const list = watchEntries(book, filter, { onChange: (loaded) => (seen.loaded = loaded), onError })
    return {
      ...list,
      settled: () => new Promise((resolve) => setTimeout(resolve)).then(() => book.read(async () => seen.loaded)),
    }
  }

  test('is always the top of the true list, whatever is saved, moved or deleted between pages', async () => {
    const transactions = manyEntries(4 * PAGE_SIZE)
    const entries = fc.constantFrom(...transactions)
    const steps = fc.oneof(
      fc.constant({ more: true }),
      fc.record({ gone: entries }),
      fc.record({ moved: entries, back: fc.nat(9), kind: fc.constantFrom('income', 'expense') }),
    )
    await fc.assert(
      fc.asyncProperty(fc.array(steps, { minLength: 8, maxLength: 16 }), async (plan) => {
        const { book, disk } = await openTestBook({ transactions })
        const list = watch(book, { kind: 'expense' })
        const truth = async () =>
          newestFirst((await disk.rows('transactions')).filter(({ kind }) => kind === 'expense'))
        for (const { more, gone, moved, back, kind } of plan) {
          if (more) list.loadMore()
          if (gone) await deleteEntry(book, gone.id)
          if (moved) await saveEntry(book, { ...moved, kind, date: addDays(TODAY, -back) }, NOW)
          const { entries } = await list.settled()
          expect(entries).toEqual((await truth()).slice(0, entries.length))
        }
        while ((await list.settled()).end) list.loadMore()
        expect((await list.settled()).entries).toEqual(await truth())
      }),
      { seed: 5, numRuns: 12 },
    )
  })

  test('a save leaves the other loaded entries unread', async () => {
    const { book } = await openTestBook({ transactions: manyEntries(3 * PAGE_SIZE) })
    const list = watch(book, {})
    await list.settled()
    list.loadMore()
    list.loadMore()
    const before = (await list.settled()).entries
    await saveEntry(book, anEntry(), NOW)
    const after = (await list.settled()).entries
    expect(before).toHaveLength(2 * PAGE_SIZE)
    expect(after.filter((entry) => !before.includes(entry))).toEqual([after[0]])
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
