import { sharePdf } from '@/tests/support/browser/share'
import { expect, test } from '@/tests/support/browser/test'
import { AFTER_HARVEST, CREDIT_BOOK } from '@/tests/support/credit'
import { backupOf } from '@/tests/support/records'

const opening = { book: backupOf(CREDIT_BOOK), today: AFTER_HARVEST }

test('from Home, three taps pay a shop in full, and the day book shows it', async ({ app }) => {
  await app.open(opening)
  await app.tap('Payment')
  await app.tap(/^Krishi Kendra/)
  await app.tap('Save')
  expect(app.taps).toBe(3)
  await expect(app.byId('home-credit-due')).toContainText('₹1,34,375')

  await app.reload()
  await app.tap('See all')
  await app.type('Search', 'krishi today')
  await app.see('1 entry')
  await expect(app.byId('entries-expense')).toContainText('₹11,500.00')
})

test('from Home, four taps take a trader’s statement to the share sheet', async ({ app, pdf }) => {
  await app.open(opening)
  for (const name of [app.byId('home-credit'), /^Shah Traders/, 'Share']) await app.tap(name)
  const { html } = await sharePdf(app)
  expect(app.taps).toBe(4)

  const paper = await pdf(html, 'party-statement')
  expect(paper.text).toMatch(/Crop sale · 12 quintal × ₹4,600.* ₹55,200.00 +₹55,200.00 to receive/)
  expect(paper.text).toMatch(/Received · Cash +₹30,000.00 +₹24,468.00 to receive/)
  expect(paper.text).not.toMatch(/Krishi|society|Sunita/)
})
