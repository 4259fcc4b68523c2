import fc from 'fast-check'
import sum from 'lodash/sum'

import { MAX_PDF_ROWS } from '@/constants/limits'
import { readBackup } from '@/domain/backup/readBackup'
import { addDays } from '@/domain/days'
import { formatMoney } from '@/domain/money'
import { periodAround } from '@/domain/periods'
import { financialWriter } from '@/services/reports/financialReport'
import { readTotals } from '@/services/reports/totals'
import { openTestBook } from '@/tests/support/book'
import { CREDIT_BOOK } from '@/tests/support/credit'
import { generateBook } from '@/tests/support/generateBook'
import { paperRows, paperText, writePaper } from '@/tests/support/paper'
import { aFarm, anAttendance, anEntry, aPayment, aWorker, rupees, TODAY } from '@/tests/support/records'

const JULY = periodAround('month', TODAY)

const farm = aFarm({ name: 'North <plot>' })
const worker = aWorker()
const onFarm = { scope: 'crop', farmId: farm.id } as const
const records = {
  farms: [farm],
  workers: [worker],
  attendance: [anAttendance({ workerId: worker.id, farmId: farm.id })],
  workerPayments: [aPayment({ workerId: worker.id, amountPaise: rupees(250) })],
  transactions: [
    anEntry({ ...onFarm, date: '2025-07-03', amountPaise: rupees(3000), quantity: 2, unit: 'bag', note: '<b>&"' }),
    anEntry({ date: '2025-07-01', kind: 'income', scope: 'livestock', species: 'cow', category: 'milk' }),
    anEntry({ ...onFarm, date: '2025-06-30', category: 'fertilizer' }),
  ],
}

async function report(tables, farmId, job?) {
  const { book } = await openTestBook(tables)
  return writePaper(book, financialWriter({ period: JULY, farmId }), job)
}

test('the whole book shows totals, categories with wages earned, the wages by work, and then the entries', async () => {
  const { html, fileName } = await report(records, null)
  expect(fileName).toBe('All farms - Financial report - July 2025.pdf')
  expect(paperText(html)).toContain('Income ₹500.00 Expense ₹3,400.00 Net −₹2,900.00')
  expect(paperRows(html)).toEqual([
    ['Milk', '₹500.00'],
    ['Total', '₹500.00'],
    ['Seed', '₹3,000.00'],
    ['Wages', '₹400.00'],
    ['Total', '₹3,400.00'],
    ['Weeding · 1 day', '₹400.00'],
    ['Total', '₹400.00'],
    ['Workers', '₹150.00', ''],
    ['Total', '₹150.00', '₹0.00'],
    ['1 Jul 2025', 'Milk · Cow', '₹500.00', ''],
    ['3 Jul 2025', 'Seed · 2 bag · North <plot> · <b>&"', '', '₹3,000.00'],
    ['', 'Wages', '', '₹400.00'],
    ['', 'Total', '₹500.00', '₹3,400.00'],
  ])
})

test('one farm shows its own entries and the wages earned on it', async () => {
  const text = paperText((await report(records, farm.id)).html)
  expect(text).toContain('Seed ₹3,000.00 Wages ₹400.00 Total ₹3,400.00')
  expect(text).not.toMatch(/Milk/)
})

test('a period with nothing says so, and one with only wages lists them by work', async () => {
  expect(paperText((await report({}, null)).html)).toMatch(/Net ₹0.00 No entries$/)
  const { html } = await report({ ...records, transactions: [] }, null)
  expect(paperText(html)).toMatch(/Wages by work Amount Weeding · 1 day ₹400.00 Total ₹400.00 Balance on/)
  expect(paperText(html)).not.toContain('No entries')
})

test('the whole book names the party of an entry on credit, and lists who is owed and who owes', async () => {
  const { book } = await openTestBook(CREDIT_BOOK)
  const { html } = await writePaper(book, financialWriter({ period: periodAround('all', TODAY), farmId: null }), {
    today: '2025-12-31',
  })
  expect(paperRows(html).filter((row) => row.length === 3)).toEqual(
    expect.arrayContaining([
      ['Credit society', '₹1,34,375.00', ''],
      ['Krishi Kendra', '₹11,500.00', ''],
      ['Shah Traders', '', '₹24,468.00'],
    ]),
  )
  expect(paperText(html)).toMatch(/Crop sale · 12 quintal · Plot 20 · Soybean · Shah Traders/)
})

test('the most entries that a PDF holds each come once, with progress, and one more is refused', async () => {
  const transactions = Array.from({ length: MAX_PDF_ROWS }, (_, index) => anEntry({ note: `Bill ${index}` }))
  const onProgress = jest.fn()
  const bills = (await report({ transactions }, null, { onProgress })).html.match(/Bill \d+/g)
  expect([bills.length, new Set(bills).size]).toEqual([MAX_PDF_ROWS, MAX_PDF_ROWS])
  expect(onProgress.mock.calls.flat()).toEqual([0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1])
  expect(await report({ transactions: [...transactions, anEntry()] }, null)).toBe('tooLong')
})

test('for any period and farm, the printed categories, wages and entries all add up to the app’s totals', async () => {
  const { tables } = readBackup(JSON.stringify(generateBook({ size: 'small', seed: 5, today: TODAY }))).backup
  const { book } = await openTestBook(tables)
  const farmIds = fc.constantFrom(null, ...tables.farms.map(({ id }) => id))
  const added = (rows, column) => sum(rows.map((row) => Number(row[column].replace(/[₹,.]/g, '').replace('−', '-'))))
  await fc.assert(
    fc.asyncProperty(farmIds, fc.nat(700), fc.nat(400), async (farmId, back, days) => {
      const period = { kind: 'custom', from: addDays(TODAY, -back), to: addDays(TODAY, days - back) }
      const { incomePaise, expensePaise, wagesPaise, netPaise } = await book.read((db) =>
        readTotals(db, { period, farmId, today: TODAY }),
      )
      const { html } = await writePaper(book, financialWriter({ period, farmId }))
      const rows = paperRows(html).filter((row) => !row.includes('Total'))
      const entries = rows.filter((row) => row.length === 4)
      expect(paperText(html)).toContain(`Net ${formatMoney(netPaise)}`)
      expect(
        added(
          rows.filter((row) => row.length === 2),
          1,
        ),
      ).toBe(incomePaise + expensePaise + wagesPaise)
      if (entries.length > 0) expect([added(entries, 2), added(entries, 3)]).toEqual([incomePaise, expensePaise])
    }),
    { seed: 6, numRuns: 60 },
  )
})
