import fc from 'fast-check'
import orderBy from 'lodash/orderBy'

import { PAGE_SIZE } from '@/constants/limits'
import { remove, save } from '@/db/engine/changes'
import { addDays } from '@/domain/days'
import { lineAmount } from '@/domain/entries/dayBook'
import { animalLink } from '@/domain/entries/links'
import { dayBookWords } from '@/i18n/dayBookLines'
import { searchTerms } from '@/i18n/entrySearch'
import { translator } from '@/i18n/translator'
import { findDayBookLines, findDayBookTotals, readDayBookNames } from '@/services/entries/dayBook'
import { committed, openTestBook } from '@/tests/support/book'
import { AFTER_HARVEST, cotton, CREDIT_BOOK, onCrop } from '@/tests/support/credit'
import { aCrop, aFarm, anAnimal, anEntry, rupees, TODAY } from '@/tests/support/records'

const idOf = (line) => (line.type === 'entries' ? line.entries[0] : line.payment).id

async function found(book, filter) {
  const { lines } = await findDayBookLines(book.read, filter, Infinity)
  expect((await findDayBookTotals(book.read, filter)).count).toBe(lines.length)
  return lines
}

async function search(book, text, language = 'en') {
  const terms = searchTerms(translator(language), await book.read(readDayBookNames), text, AFTER_HARVEST)
  return (await found(book, { search: terms })).map(idOf)
}

const totalsOf = async (book, filter) => Object.values(await findDayBookTotals(book.read, filter)).slice(0, 4)

describe('a season on credit', () => {
  let book
  beforeAll(async () => ({ book } = await openTestBook(CREDIT_BOOK)))

  async function linesInWords(filter) {
    const names = await book.read(readDayBookNames)
    return (await found(book, filter)).map((line) => {
      const { title, detail } = dayBookWords(translator('en'), names, line)
      return [title, lineAmount(line) / 100, detail]
    })
  }

  test('lists every entry and payment, newest first, and a bill as one line', async () => {
    expect(await linesInWords({})).toEqual([
      [
        'Crop sale',
        54468,
        'Shah Traders · Plot 20 · Soybean · 12 quintal × ₹4,600 · After cuts of ₹732 · ₹30,000 received on the spot',
      ],
      ['Credit society', -20000, 'Paid · Bank or cheque'],
      ['Interest', -4375, 'Credit society'],
      ['Other', 160, ''],
      ['Sunita Pawar', 300, 'Money returned'],
      ['Sunita Pawar', -1000, 'Wages paid · PhonePe'],
      ['Pesticide', -1850.5, 'Plot 2 · Cotton · 2 tins'],
      ['Fertilizer', -10000, 'Krishi Kendra · Cotton, Soybean · 30 bag · ₹2,500 paid on the spot · Urea'],
      ['Credit society', 150000, 'Loan taken · Bank or cheque'],
    ])
  })

  test('totals only the money that changed hands, and credit apart', async () => {
    const moneyIn = 150000 + 30000 + 160 + 300
    const moneyOut = 2500 + 20000 + 1850.5 + 1000
    expect(await totalsOf(book, {})).toEqual([moneyIn, moneyOut, 55200, 10000 + 732 + 4375].map(rupees))
    expect(await totalsOf(book, { period: { from: '2025-07-02', to: '2025-07-05' } })).toEqual(
      [0, 2850.5, 0, 0].map(rupees),
    )
  })

  test('a crop shows its own share of a bill, and says what it is part of', async () => {
    expect(await linesInWords({ cropCycleId: cotton.id })).toEqual([
      ['Pesticide', -1850.5, 'Plot 2 · Cotton · 2 tins'],
      ['Fertilizer', -6666.67, 'Krishi Kendra · Plot 2 · Cotton · 20 bag · Part of a bill of ₹10,000 · Urea'],
    ])
    expect(await totalsOf(book, { cropCycleId: cotton.id })).toEqual([0, 1850.5, 0, 6666.67].map(rupees))
  })

  test('payments alone include those made on the spot, which lead to their bills', async () => {
    const lines = await found(book, { kind: 'payment' })
    expect(lines.map(idOf)).toEqual(['sale-received', 'instalment', 'returned', 'wages', 'urea-paid', 'loan'])
    expect(lines[4]).toMatchObject({ bill: { entryId: 'urea-cotton' } })
    expect(await found(book, { kind: 'payment', category: 'seed' })).toEqual([])
  })

  const november = ['sale', 'instalment', 'interest', 'scrap']
  test.each([
    ['1850', ['spray']],
    ['1850.50', ['spray']],
    ['1850.40', []],
    ['185', []],
    ['10,000', ['urea-cotton']],
    ['3333', ['urea-cotton']],
    ['54468', ['sale']],
    ['30000', ['sale']],
    ['1.5 lakh', ['loan']],
    ['20 Nov', ['sale']],
    ['20nov', ['sale']],
    ['Nov 20', ['sale']],
    ['20th November 2025', ['sale']],
    ['20 Nov 2024', []],
    ['20/11', ['sale']],
    ['20-11-25', ['sale']],
    ['20.11.2025', ['sale']],
    ['2025-11-20', ['sale']],
    ['२० नोव्हेंबर', ['sale']],
    ['20 नवंबर', ['sale']],
    ['2 Nov', ['scrap']],
    ['november', november],
    ['11/2025', november],
    ['sunita', ['returned', 'wages']],
    ['pawar 5 jul', ['wages']],
    ['shah', ['sale']],
    ['credit society', ['instalment', 'interest', 'loan']],
    ['loan', ['loan']],
    ['phonepe', ['wages']],
    ['market charges', ['sale']],
    ['Plot 2', ['spray', 'urea-cotton']],
    ['plot2', ['spray', 'urea-cotton']],
    ['Plot 20', ['sale', 'urea-cotton']],
    ['plot 2 pesticide', ['spray']],
    ['2 tins', ['spray']],
    ['cotton urea', ['urea-cotton']],
    ['Kharif 2025', ['sale', 'returned', 'wages', 'spray', 'urea-cotton', 'loan']],
    ['Rabi 2025–26', ['instalment', 'interest', 'scrap']],
    ['rabi', ['instalment', 'interest', 'scrap']],
    ['Kharif 2024', []],
  ])('%j finds %j', async (text, ids) => expect(await search(book, text)).toEqual(ids))
})

describe('searching notes and names', () => {
  const farm = aFarm()
  const crop = aCrop({ farmId: farm.id })
  const cow = anAnimal({ tag: 'MH-41' })
  const land = { farms: [farm], cropCycles: [crop], animals: [cow] }
  const cropLink = onCrop(crop)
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
    expect(await search(book, text, language)).toEqual(ids)
  })

  test('any text at all is a search that runs', async () => {
    const { book } = await openTestBook(CREDIT_BOOK)
    const word = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 6 }),
      fc.string({ maxLength: 6 }),
      fc.constantFrom('20', 'nov', 'rabi', '2025', 'Plot', '(2', '\\'),
    )
    await fc.assert(
      fc.asyncProperty(fc.array(word, { maxLength: 5 }), async (words) => {
        expect((await search(book, words.join(' '))).length).toBeLessThanOrEqual(9)
      }),
      { seed: 2, numRuns: 60 },
    )
  })
})

// Many share a day and a moment, so that pages end in the middle of a tie.
const manyEntries = (count, days = 7) =>
  Array.from({ length: count }, (_, index) =>
    anEntry({ date: addDays(TODAY, -(index % days)), kind: index % 4 ? 'expense' : 'income', category: 'other' }),
  )

test('however much of the list is read, it is the top of the true list, whatever was moved or deleted', async () => {
  const transactions = manyEntries(4 * PAGE_SIZE)
  const entries = fc.constantFrom(...transactions)
  const steps = fc.oneof(
    fc.record({ gone: entries }),
    fc.record({ moved: entries, back: fc.nat(9), kind: fc.constantFrom('income', 'expense') }),
  )
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { minLength: 8, maxLength: 16 }), fc.nat(4 * PAGE_SIZE), async (plan, most) => {
      const { book, disk } = await openTestBook({ transactions })
      for (const { gone, moved, back, kind } of plan) {
        const change = gone
          ? remove('transactions', gone.id)
          : save('transactions', { ...moved, kind, date: addDays(TODAY, -back) })
        await committed(book, [change])
      }
      const expenses = (await disk.rows('transactions')).filter(({ kind }) => kind === 'expense')
      const truth = orderBy(expenses, ['date', 'createdAt', 'id'], ['desc', 'desc', 'desc']).map(({ id }) => id)
      const { lines } = await findDayBookLines(book.read, { kind: 'expense' }, most)
      expect(lines.map(idOf)).toEqual(truth.slice(0, Math.max(most, lines.length)))
    }),
    { seed: 5, numRuns: 12 },
  )
})

test('a long search lets another screen read in between, and goes through the notes once', async () => {
  const transactions = manyEntries(3000, 600).map((entry, index) => ({
    ...entry,
    note: (index % 1000 ? 'urea ' : 'rare ').repeat(100).trim(),
  }))
  const { book, disk } = await openTestBook({ transactions })
  const filter = { search: searchTerms(translator('en'), await book.read(readDayBookNames), 'rare', TODAY) }
  let [turns, passes] = [0, 0]
  disk.failWhen((sql) => void (passes += Number(sql.includes('GROUP BY date ORDER BY'))))
  const counting = (query) => book.read((db) => (turns++, query(db)))
  const searching = Promise.all([findDayBookLines(counting, filter, PAGE_SIZE), findDayBookTotals(counting, filter)])
  const turnsWaited = await book.read(async () => turns)
  const [{ lines }, totals] = await searching
  expect([lines.length, totals.count, turnsWaited]).toEqual([3, 3, 2])
  // 3,000 notes of 500 letters, about 400 to a stretch.
  expect(passes).toBe(8)
})

test('a search gives its newest lines first, and says while there may be more', async () => {
  const transactions = manyEntries(1500, 300).map((entry, index) => ({
    ...entry,
    note: (index % 3 ? 'urea ' : 'seed ').repeat(100).trim(),
  }))
  const { book } = await openTestBook({ transactions })
  const filter = { search: searchTerms(translator('en'), await book.read(readDayBookNames), 'urea', TODAY) }
  const matches = transactions.filter(({ note }) => note.startsWith('urea'))
  const truth = orderBy(matches, ['date', 'createdAt', 'id'], ['desc', 'desc', 'desc']).map(({ id }) => id)
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 1200 }), async (least) => {
      const { lines, hasEarlier } = await findDayBookLines(book.read, filter, least)
      expect(lines.map(idOf)).toEqual(truth.slice(0, Math.max(least, lines.length)))
      expect(hasEarlier).toBe(least < truth.length)
    }),
    { seed: 6, numRuns: 12 },
  )
})
