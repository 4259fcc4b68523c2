import fc from 'fast-check'

import { MAX_PDF_ROWS } from '@/constants/limits'
import { readBackup } from '@/domain/backup/readBackup'
import { addDays } from '@/domain/days'
import { shownName } from '@/domain/names'
import { periodAround } from '@/domain/periods'
import { readLedger } from '@/services/accounts/ledger'
import { readStatementMessage, readStatementOutline, statementWriter } from '@/services/accounts/statements'
import { workerSource } from '@/services/workers/accountSource'
import { openTestBook } from '@/tests/support/book'
import { generateBook } from '@/tests/support/generateBook'
import { paperRows, paperText, writePaper } from '@/tests/support/paper'
import { anAdjustment, anAttendance, aPayment, aWorker, daysBack, rupees, TODAY } from '@/tests/support/records'

const JULY = periodAround('month', TODAY)
const EVER = periodAround('all', TODAY)

const sunita = aWorker()
const ramesh = aWorker({ name: 'Ramesh', dailyRatePaise: rupees(555), phone: '9876543210' })
const of = { workerId: sunita.id }
const records = {
  workers: [sunita, ramesh],
  attendance: [
    anAttendance({ ...of, date: '2025-06-30' }),
    anAttendance({ ...of, date: '2025-07-01', categoryId: 'sowing' }),
    anAttendance({ ...of, date: '2025-07-02', status: 'half' }),
    anAttendance({ ...of, date: '2025-07-03', status: 'absent' }),
    anAttendance({ workerId: ramesh.id, date: '2025-07-01', categoryId: 'spraying' }),
  ],
  workerPayments: [aPayment({ ...of, date: '2025-07-02', amountPaise: rupees(1500), mode: 'gpay', isAdvance: true })],
  workerAdjustments: [
    anAdjustment({
      ...of,
      date: '2025-07-04',
      amountPaise: rupees(420),
      quantity: 42,
      unit: 'kg',
      ratePaise: rupees(10),
    }),
    anAdjustment({ ...of, date: '2025-07-05', kind: 'deduction', amountPaise: rupees(20), note: 'Sickle' }),
    anAdjustment({ ...of, date: '2025-07-06', kind: 'repayment', amountPaise: rupees(300) }),
  ],
}

const accountFor = (holder) => ({ source: workerSource, holder, today: TODAY })

async function statement(tables, workerId, period, job?) {
  const { book } = await openTestBook(tables)
  return writePaper(book, statementWriter(workerSource, { holderId: workerId, period }), job)
}

test('a statement runs from the balance brought forward to the closing one, in words', async () => {
  const { html, fileName } = await statement(records, sunita.id, JULY)
  expect(fileName).toBe('Sunita - Worker ledger - July 2025.pdf')
  expect(paperRows(html)).toEqual([
    ['', 'Brought forward', '', '', '₹400.00 due'],
    ['1 Jul 2025', 'Sowing', '₹400.00', '', '₹800.00 due'],
    ['2 Jul 2025', 'Weeding · Half day · ₹400 a day', '₹200.00', '', '₹1,000.00 due'],
    ['2 Jul 2025', 'Advance · GPay', '', '₹1,500.00', '₹500.00 advance'],
    ['4 Jul 2025', 'Piece work · 42 kg × ₹10', '₹420.00', '', '₹80.00 advance'],
    ['5 Jul 2025', 'Deduction · Sickle', '−₹20.00', '', '₹100.00 advance'],
    ['6 Jul 2025', 'Money returned', '', '−₹300.00', '₹200.00 due'],
    ['', 'Total', '₹1,000.00', '₹1,200.00', '₹200.00 due'],
    ['Piece work · 42 kg', '₹420.00'],
    ['Sowing · 1 day', '₹400.00'],
    ['Weeding · 0.5 days', '₹200.00'],
    ['Deduction', '−₹20.00'],
    ['GPay', '₹1,500.00'],
    ['Money returned', '−₹300.00'],
  ])
  expect(paperText(html)).toContain('Balance on 10 Jul 2025 Sunita · July 2025 · 1 Jul – 10 Jul 2025 ₹200.00 due')
})

test('a balance from the old notebook is neither earned nor paid', async () => {
  const workerAdjustments = [anAdjustment({ ...of, kind: 'openingAdvance', amountPaise: rupees(900) })]
  const { html } = await statement({ workers: [sunita], workerAdjustments }, sunita.id, EVER)
  expect(paperRows(html)[1].slice(1)).toEqual(['Advance from the old notebook · ₹900.00', '', '', '₹900.00 advance'])
  expect(paperText(html)).toContain('From the old notebook ₹900.00 advance Earned ₹0.00 Paid ₹0.00')
})

test('one worker’s statement holds nothing of anyone else', async () => {
  const alone = { ...records, workers: [sunita], attendance: records.attendance.slice(0, -1) }
  expect(await statement(records, sunita.id, JULY)).toEqual(await statement(alone, sunita.id, JULY))
})

test('a namesake’s statement, file name and message say which one it is, and nothing of the other', async () => {
  const [own, other] = [{ ...sunita, note: 'Wadi' }, aWorker({ note: 'Mala' })]
  const { book } = await openTestBook({ workers: [own, other] })
  const { html, fileName } = await writePaper(
    book,
    statementWriter(workerSource, { holderId: sunita.id, period: JULY }),
  )
  expect(fileName).toBe('Sunita · Wadi - Worker ledger - July 2025.pdf')
  expect(paperText(html)).toContain('Sunita · Wadi Daily wage')
  expect(html).not.toContain('Mala')
  const message = await book.read((db) => readStatementMessage(db, accountFor(own), JULY, 'en'))
  expect(message).toMatch(/^Sunita · Wadi · Worker ledger/)
})

test('all workers get a section each, except those with no line and no balance', async () => {
  const idle = aWorker({ name: 'Idle' })
  const owed = aWorker({ name: 'Anil', kind: 'contract', salaryPaise: rupees(7000), active: false })
  const { html } = await statement({ ...records, workers: [sunita, ramesh, idle, owed] }, null, JULY)
  const names = html
    .split('<section>')
    .slice(1)
    .map((section) => /<h1[^>]*>(.*)<\/h1>/.exec(section)[1])
  expect(names).toEqual(['Anil', 'Ramesh', 'Sunita'])
})

test('an empty period says so and still shows the balance', async () => {
  const { html } = await statement(records, sunita.id, { kind: 'custom', from: '2025-07-08', to: '2025-07-09' })
  expect(paperText(html)).toMatch(/No entries Balance on 9 Jul 2025 .* ₹200.00 due/)
  expect(paperText((await statement({}, null, JULY)).html)).toMatch(/All workers .*No entries$/)
})

test.each(['hi', 'mr'])('a statement in %s has no English but what was typed', async (language) => {
  const { html } = await statement(records, sunita.id, JULY, { language })
  expect(html).toContain(`<html lang="${language}">`)
  expect(new Set(paperText(html).match(/[a-z]+/gi))).toEqual(new Set(['Sunita', 'GPay', 'Sickle']))
})

test('any name, work or note comes out as typed', async () => {
  const pieces = [
    '<b>',
    '&',
    '"',
    "'",
    '</td>',
    '&amp;',
    '<!--',
    '{{day}}',
    '$t(common.save)',
    '$&',
    'सु',
    'a  b',
    'x\ny',
  ]
  const typed = fc.array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 3 }).map((parts) => parts.join(''))
  const { book } = await openTestBook()
  async function write(name, work, note) {
    await book.commit([
      { table: 'workers', id: sunita.id, after: { ...sunita, name } },
      { table: 'workCategories', id: 'own', after: { id: 'own', name: work, archived: false } },
      { table: 'attendance', id: 'day', after: anAttendance({ ...of, id: 'day', categoryId: 'own' }) },
      { table: 'workerPayments', id: 'paid', after: aPayment({ ...of, id: 'paid', note }) },
    ])
    return (await writePaper(book, statementWriter(workerSource, { holderId: sunita.id, period: JULY }))).html
  }
  const tags = (html) => html.match(/<[^>]*>?/g)
  const plainTags = tags(await write('a', 'b', 'c'))

  await fc.assert(
    fc.asyncProperty(typed, typed, typed, async (name, work, note) => {
      const html = await write(name, work, note)
      expect(tags(html)).toEqual(plainTags)
      expect(paperText(html)).toContain(`${name.replace(/\s+/g, ' ')} Daily wage`)
      expect(
        paperRows(html)
          .slice(1, 3)
          .map((row) => row[1]),
      ).toEqual([shownName(work), `Payment · Cash · ${note}`])
    }),
    { seed: 9, numRuns: 60, examples: [['<b>&"', '<b>&"', '<b>&"']] },
  )
})

test('where headers do not repeat, the same rows come in page-sized tables that each have them', async () => {
  const tables = { workers: [sunita], attendance: daysBack(sunita.id, 100) }
  const whole = await statement(tables, sunita.id, EVER)
  const { html } = await statement(tables, sunita.id, EVER, { repeatsHeaders: false })
  expect(paperRows(html)).toEqual(paperRows(whole.html))
  const pages = html.split('<div class="together"><table>').slice(1)
  expect(pages.filter((page) => page.includes('>Details</th>'))).toHaveLength(4)
})

test('past the row limit it is refused before any ledger is read', async () => {
  const { book, disk } = await openTestBook({ workers: [sunita], attendance: daysBack(sunita.id, MAX_PDF_ROWS + 1) })
  disk.failWhen((sql) => /SELECT \* FROM attendance/.test(sql))
  expect(await writePaper(book, statementWriter(workerSource, { holderId: sunita.id, period: EVER }))).toBe('tooLong')
  await expect(writePaper(book, statementWriter(workerSource, { holderId: sunita.id, period: JULY }))).rejects.toThrow(
    'disk',
  )
})

test.each`
  who                            | worker                                                                                  | lastDay         | from
  ${'someone at work'}           | ${{}}                                                                                   | ${'2025-07-01'} | ${'2025-06-01'}
  ${'someone last seen in Rabi'} | ${{}}                                                                                   | ${'2025-01-15'} | ${'2024-11-01'}
  ${'someone new'}               | ${{}}                                                                                   | ${null}         | ${'2025-06-01'}
  ${'someone on a salary'}       | ${{ kind: 'annual', salaryPaise: 100, startDate: '2020-01-01' }}                        | ${'2021-01-15'} | ${'2025-06-01'}
  ${'an old contract'}           | ${{ kind: 'contract', salaryPaise: 100, startDate: '2024-04-10' }}                      | ${null}         | ${'2024-04-01'}
  ${'a salary that has ended'}   | ${{ kind: 'annual', salaryPaise: 100, startDate: '2020-01-01', endDate: '2023-08-01' }} | ${null}         | ${'2023-06-01'}
`('the period offered for $who is the season from $from', async ({ worker, lastDay, from }) => {
  const workerPayments = [aPayment({ workerId: ramesh.id }), ...(lastDay ? [aPayment({ ...of, date: lastDay })] : [])]
  const { book } = await openTestBook({ workers: [{ ...sunita, ...worker }, ramesh], workerPayments })
  const { period } = await book.read((db) =>
    readStatementOutline(db, workerSource, { holderId: sunita.id, period: null }, TODAY),
  )
  expect(period).toMatchObject({ kind: 'season', from })
})

test('the summary on screen agrees with the ledger for any worker and period', async () => {
  const { tables } = readBackup(JSON.stringify(generateBook({ size: 'small', seed: 3, today: TODAY }))).backup
  const { book } = await openTestBook(tables)
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...tables.workers), fc.nat(800), fc.nat(400), async (worker, back, days) => {
      const period = { kind: 'custom', from: addDays(TODAY, -back), to: addDays(TODAY, days - back) }
      const outline = await book.read((db) =>
        readStatementOutline(db, workerSource, { holderId: worker.id, period }, TODAY),
      )
      const ledger = await book.read((db) => readLedger(db, accountFor(worker), period))
      const { broughtForwardPaise, movement, closingPaise } = ledger
      expect(outline.summary).toMatchObject({ broughtForwardPaise, movement, closingPaise })
      expect(outline.rows).toBe(ledger.lines.length)
    }),
    { seed: 4, numRuns: 80 },
  )
})

test('the message gives the same account in a few lines', async () => {
  const { book } = await openTestBook(records)
  expect((await book.read((db) => readStatementMessage(db, accountFor(sunita), JULY, 'en'))).split('\n')).toEqual([
    'Sunita · Worker ledger',
    'July 2025 · 1\u00a0Jul – 10\u00a0Jul 2025',
    '',
    'Brought forward: ₹400.00 due',
    'Earned: ₹1,000.00',
    '• Piece work · 42 kg: ₹420.00',
    '• Sowing · 1 day: ₹400.00',
    '• Weeding · 0.5 days: ₹200.00',
    '• Deduction: −₹20.00',
    'Paid: ₹1,200.00',
    '• GPay: ₹1,500.00',
    '• Money returned: −₹300.00',
    'Closing balance: ₹200.00 due',
    '',
    'Dates worked',
    'July 2025: 1, 2 (Half day), 4 (42 kg)',
  ])
})
