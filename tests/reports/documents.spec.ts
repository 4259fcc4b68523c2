import { readFile } from 'node:fs/promises'

import { addDays } from '@/domain/days'
import { periodAround } from '@/domain/periods'
import { statementWriter } from '@/services/accounts/statements'
import { workerSource } from '@/services/workers/accountSource'
import { openTestBook } from '@/tests/support/book'
import { sharePdf } from '@/tests/support/browser/share'
import { expect, test } from '@/tests/support/browser/test'
import { writePaper } from '@/tests/support/paper'
import { anAttendance, aPayment, aWorker, backupOf, rupees, TODAY } from '@/tests/support/records'

const sunita = aWorker({ name: 'Sunita <b>&"' })
const ramesh = aWorker({ name: 'Ramesh' })
const book = backupOf({
  workers: [sunita, ramesh],
  attendance: [
    ...['2025-07-01', '2025-07-02', '2025-07-03'].map((date) => anAttendance({ workerId: sunita.id, date })),
    anAttendance({ workerId: sunita.id, date: '2025-07-04', status: 'half' }),
  ],
  workerPayments: [
    aPayment({ workerId: sunita.id, date: '2025-07-05', amountPaise: rupees(1000), mode: 'phonepe' }),
    aPayment({ workerId: ramesh.id, date: '2025-07-06', amountPaise: rupees(750), isAdvance: true }),
  ],
})

test('from Reports, the share sheet gets a PDF of dates, modes and balances, a page for each worker', async ({
  app,
  pdf,
}) => {
  await app.open({ book })
  await app.reload()
  await app.tap('Reports')
  await app.tap('Worker ledger PDF')
  const { pages } = await pdf((await sharePdf(app)).html, 'all-workers')

  expect(pages).toHaveLength(2)
  expect(pages[0]).toMatch(/6 Jul 2025 +Advance · Cash +₹750.00 +₹750.00 advance/)
  expect(pages[0]).not.toContain('Sunita')
  expect(pages[1]).toContain('Sunita <b>&"')
  expect(pages[1]).toMatch(/5 Jul 2025 +Payment · PhonePe +₹1,000.00 +₹400.00 due/)
})

test('from Home, four taps take one worker’s statement to the share sheet', async ({ app, pdf }) => {
  await app.open({ book })
  for (const name of ['Workers', /Sunita/, 'Share']) await app.tap(name)
  const { name, html } = await sharePdf(app)

  expect(app.taps).toBe(4)
  expect(name).toMatch(/^Sunita .* - Worker ledger - Kharif 2025\./)
  const { text } = await pdf(html, 'one-worker')
  expect(text).toMatch(/Total +₹1,400.00 +₹1,000.00 +₹400.00 due/)
  expect(text).not.toContain('Ramesh')
})

test('with the network off, an entry is added and its PDF is saved', async ({ app, context, pdf }) => {
  await app.open()
  await context.setOffline(true)
  await app.tap('Expense')
  await app.type('Amount', '3000')
  for (const name of ['Seed', 'Save', 'Reports', 'Financial PDF']) await app.tap(name)
  // This browser has no share sheet, so the file is saved instead.
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Share PDF')])

  await app.see('Saved to files')
  const { text } = await pdf(await readFile(await download.path(), 'utf8'), 'offline')
  expect(text).toMatch(/10 Jul 2025 +Seed +₹3,000.00/)
})

async function statementWithNotes(notes, repeatsHeaders) {
  const workerPayments = notes.map((note, index) =>
    aPayment({ workerId: ramesh.id, date: addDays(TODAY, index - notes.length), note }),
  )
  const { book } = await openTestBook({ workers: [ramesh], workerPayments })
  const write = statementWriter(workerSource, { holderId: ramesh.id, period: periodAround('all', TODAY) })
  return (await writePaper(book, write, { repeatsHeaders })).html
}

for (const repeatsHeaders of [true, false]) {
  const layout = repeatsHeaders ? 'one-table' : 'table-per-page'

  test(`a long statement has its header on every page and cuts no row (${layout})`, async ({ pdf }) => {
    const notes = Array.from({ length: 120 }, (_, row) => `Start${row}. ${'w'.repeat((row * 37) % 300)} End${row}.`)
    const html = await statementWithNotes(notes, repeatsHeaders)
    // As WebKit does, this header prints only where its table starts.
    const asWebKit = '<style>thead { display: table-row-group } tr { break-inside: auto !important }</style>'
    const { pages, text } = await pdf(repeatsHeaders ? html : html + asWebKit, layout)

    const withRows = pages.filter((page) => /(Start|End)\d/.test(page))
    expect(withRows.length).toBeGreaterThan(8)
    for (const page of withRows) {
      expect(page).toMatch(/Ramesh · All time\s+Date +Details +Earned +Paid +Balance[^]*?Start/)
      expect(page.match(/(?<=End)\d+/g)).toEqual(page.match(/(?<=Start)\d+/g))
    }
    // Nothing ran off the page's edge.
    expect(text.match(/₹100.00 +₹[\d,.]+ advance/g)).toHaveLength(notes.length)
  })
}

test('wherever the pages break, the signatures are under the name and balance that they agree to', async ({ pdf }) => {
  const pageCounts = new Set()
  for (let rows = 16; rows <= 32; rows += 2) {
    const { pages } = await pdf(await statementWithNotes(Array(rows).fill(null), true), 'signatures')
    pageCounts.add(pages.length)
    expect(pages.at(-1)).toMatch(/Paid +Amount[^]*Balance on 10 Jul 2025[^]*Ramesh[^]*signature or thumbprint/)
  }
  expect([...pageCounts]).toEqual([1, 2])
})
