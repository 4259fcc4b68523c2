import { parse } from 'csv-parse/sync'
import fc from 'fast-check'
import sumBy from 'lodash/sumBy'

import { tallyDayBook } from '@/db/queries/entries/dayBook'
import { CSV_START, csvLines } from '@/documents/csv'
import { SPREADSHEET_COLUMNS } from '@/documents/spreadsheets'
import { totalDues } from '@/domain/accounts/accounts'
import { periodAround } from '@/domain/periods'
import { NO_PLACE } from '@/domain/schema/farms'
import { translator } from '@/i18n/translator'
import { readPartyAccounts } from '@/services/parties/accounts'
import { writeSpreadsheet } from '@/services/reports/spreadsheets'
import { readTotals } from '@/services/reports/totals'
import { readLabourReport } from '@/services/work/labourReport'
import { readAccounts } from '@/services/workers/accounts'
import { openTestBook } from '@/tests/support/book'
import { CREDIT_BOOK } from '@/tests/support/credit'
import { date, forAnyBook } from '@/tests/support/randomBooks'
import { anAdjustment, anAttendance, aWorker, rupees, TODAY } from '@/tests/support/records'

async function textOf(book, sheet, period, language = 'en') {
  let text = ''
  const job = { t: translator(language), today: TODAY, append: (piece) => (text += piece), onProgress() {} }
  await book.read((db) => writeSpreadsheet(db, { sheet, period }, job))
  return text
}

const rowsOf = async (...args) => parse(await textOf(...args), { bom: true, columns: true })

/** A column's sum in hundredths, as a spreadsheet would read its cells. */
const added = (rows, column) => sumBy(rows, (row) => Math.round(Number(row[column]) * 100))

const ALL = periodAround('all', TODAY)
const periods = fc
  .tuple(fc.constantFrom('month', 'financialYear', 'all'), date)
  .map(([kind, day]) => periodAround(kind, day))

test('read back by a CSV library, the three spreadsheets give the book’s totals', () =>
  forAnyBook(async ({ book, read }, period) => {
    const coverage = { period, today: TODAY }
    const [totals, labour] = [await read(readTotals, coverage), await read(readLabourReport, coverage)]
    const [cash] = await read(tallyDayBook, { period })

    const dayBook = await rowsOf(book, 'dayBook', period)
    expect(['Income', 'Expense', 'Money in', 'Money out'].map((column) => added(dayBook, column))).toEqual([
      totals.incomePaise,
      totals.expensePaise - totals.wagesPaise,
      cash.inPaise,
      cash.outPaise,
    ])
    expect(dayBook.map((row) => row.Date)).toEqual(dayBook.map((row) => row.Date).sort())

    const work = await rowsOf(book, 'work', period)
    expect(added(work, 'Wages')).toBe(totals.wagesPaise)
    expect(sumBy(work, (row) => Number(row.Days))).toBeCloseTo(labour.days, 6)

    const balances = await rowsOf(book, 'balances', period)
    const dues = totalDues([
      ...(await read(readAccounts, TODAY, period.to)),
      ...(await read(readPartyAccounts, period.to)),
    ])
    expect([added(balances, 'To pay'), added(balances, 'To receive')]).toEqual([dues.owedPaise, dues.advancesPaise])
    const ofWorkers = balances.filter((row) => row.Type !== 'Shop or trader')
    expect(added(ofWorkers, 'Earned or taken')).toBe(totals.wagesPaise)
    expect(
      added(balances, 'To pay at the start') + added(balances, 'Earned or taken') - added(balances, 'Paid or given'),
    ).toBe(dues.owedPaise - dues.advancesPaise)
  }, periods))

test('any text comes back whole, and none starts a formula', () => {
  const texts = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n ",;a') }))
  fc.assert(
    fc.property(texts, (text) => {
      const [[, cell]] = parse(CSV_START + csvLines([['x', text]]), { bom: true, record_delimiter: '\r\n' })
      expect(cell).not.toMatch(/^\s*[=+\-@]/)
      expect([text, `'${text}`]).toContain(cell)
    }),
    { seed: 13, numRuns: 300 },
  )
})

test('a bill’s rows share a number, with ISO dates and plain numbers', async () => {
  const { book } = await openTestBook(CREDIT_BOOK)
  const rows = await rowsOf(book, 'dayBook', ALL)
  const { Bill } = rows.find((row) => row.Category === 'Crop sale')
  expect(rows.filter((row) => row.Bill === Bill)).toMatchObject([
    {
      Date: '2025-11-20',
      Name: 'Shah Traders',
      Crop: 'Soybean',
      Season: 'Kharif 2025',
      Quantity: '12',
      Income: '55200.00',
      'Money in': '',
      Mode: 'On credit',
    },
    { Expense: '732.00', 'Money out': '' },
    { Type: 'Received', Income: '', 'Money in': '30000.00' },
  ])
})

test('the work done has a row for each half of a split day, a gang’s heads as days, and a deduction below zero', async () => {
  const worker = aWorker({ name: 'सुनीता' })
  const line = (fields) => anAdjustment({ workerId: worker.id, ...fields })
  const { book } = await openTestBook({
    workers: [worker],
    attendance: [
      anAttendance({
        workerId: worker.id,
        date: '2025-07-08',
        second: { categoryId: 'spraying', ...NO_PLACE, ratePaise: rupees(600) },
      }),
    ],
    workerAdjustments: [
      line({
        date: '2025-07-09',
        categoryId: 'weeding',
        quantity: 14,
        unit: 'person',
        ratePaise: rupees(250),
        amountPaise: rupees(3500),
      }),
      line({ kind: 'deduction', note: '=SUM(A1)' }),
    ],
  })
  expect(await textOf(book, 'work', ALL)).toBe(
    [
      '\ufeffDate,Name,Work,Farm,Crop,Season,Days,Quantity,Unit,Rate,Wages,Note',
      '2025-07-08,सुनीता,Weeding,,,Kharif 2025,0.5,,,400.00,200.00,',
      '2025-07-08,सुनीता,Spraying,,,Kharif 2025,0.5,,,600.00,300.00,',
      '2025-07-09,सुनीता,Weeding,,,Kharif 2025,14,,,250.00,3500.00,',
      "2025-07-10,सुनीता,Deductions,,,Kharif 2025,,,,,-100.00,'=SUM(A1)",
      '',
    ].join('\r\n'),
  )
})

test.each(['hi', 'mr'])('in %s every column has a heading of its own, also for an empty book', async (language) => {
  const { book } = await openTestBook()
  for (const [sheet, columns] of Object.entries(SPREADSHEET_COLUMNS)) {
    const [headings, ...rows] = parse(await textOf(book, sheet, ALL, language), { bom: true })
    expect([new Set(headings).size, rows]).toEqual([columns.length, []])
  }
})
