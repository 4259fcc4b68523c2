import { readFileSync } from 'node:fs'

import { parse } from 'csv-parse/sync'
import sumBy from 'lodash/sumBy'

import { sharePdf } from '@/tests/support/browser/share'
import { expect, test } from '@/tests/support/browser/test'
import { cotton, CREDIT_BOOK, soybean, sunita } from '@/tests/support/credit'
import { anAdjustment, anAttendance, anEntry, backupOf, rupees } from '@/tests/support/records'

const onSoybean = { farmId: soybean.farmId, cropCycleId: soybean.id }
const season = {
  ...CREDIT_BOOK,
  cropCycles: [cotton, { ...soybean, area: 2, areaUnit: 'acre', actualYield: 12 }],
  transactions: [
    ...CREDIT_BOOK.transactions.filter(({ billId }) => billId !== null),
    anEntry({ date: '2025-11-28', category: 'diesel', amountPaise: rupees(900) }),
  ],
  attendance: [anAttendance({ workerId: sunita.id, date: '2025-11-03', categoryId: 'harvesting', ...onSoybean })],
  workerAdjustments: [
    anAdjustment({
      workerId: sunita.id,
      date: '2025-11-04',
      categoryId: 'harvesting',
      ...onSoybean,
      quantity: 8,
      unit: 'person',
      amountPaise: rupees(2000),
    }),
  ],
}
const today = '2025-12-05'

test('Home, a crop’s page, the PDF and the spreadsheets agree on a season that ran into November', async ({
  app,
  pdf,
}) => {
  await app.open({ book: backupOf(season), today })
  // Urea 10,000, cuts 732, and wages of 400 and 2,000.
  await expect(app.byId('home-expense')).toContainText('₹13,132.00')
  await expect(app.byId('home-net')).toContainText('₹42,068.00')
  await expect(app.byId('home-second')).toContainText('−₹900.00')

  await app.tap('Farms')
  await app.tap(/^Plot 20/)
  await app.tap(app.byId('crop-card'))
  await expect(app.byId('crop-page-expense')).toContainText('₹6,465.33')
  await expect(app.byId('labour-harvesting')).toContainText('9 days')
  await expect(app.byId('price-quintal')).toContainText('₹4,600.00')
  await expect(app.byId('area-yield')).toContainText('6 quintal')

  await app.goHome()
  await app.tap('Reports')
  await app.tap('Financial PDF')
  const printed = await pdf((await sharePdf(app)).html, 'season')
  await printed.pictures()
  expect(printed.text).toMatch(/Harvesting · 9 days\s+₹2,400\.00/)
  expect(printed.text).toMatch(/Shah Traders\s+₹24,468\.00/)
  expect(printed.text).toContain('₹42,068.00')

  await app.back()
  await app.tap('Spreadsheets')
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Save to a folder')])
  const bytes = readFileSync(await download.path())
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
  const rows = parse(bytes, { bom: true, columns: true })
  const ofKharif = rows.filter((row) => row.Season === 'Kharif 2025')
  expect(['Income', 'Expense'].map((column) => Math.round(sumBy(ofKharif, (row) => 100 * row[column])))).toEqual([
    rupees(55_200),
    rupees(10_732),
  ])
})

for (const language of ['en', 'hi', 'mr'] as const) {
  test(`in ${language}, Home has all its figures above the dock`, async ({ app }) => {
    await app.open({ book: backupOf(season), today, language })
    await app.byId('home-second').waitFor()
    await app.screenshot(`home-${language}`)
    const [card, last, dock] = await Promise.all(
      [app.byId('home-ready'), app.byId('home-credit'), app.page.getByRole('tablist')].map((part) =>
        part.boundingBox(),
      ),
    )
    expect(card.height).toBeLessThanOrEqual(200)
    expect(last.y + last.height).toBeLessThanOrEqual(dock.y)
  })
}
