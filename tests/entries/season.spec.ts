// One Kharif on credit, entered through the screens. Every figure below is worked out by hand.
import sumBy from 'lodash/sumBy'

import { sharePdf, shareSpreadsheet } from '@/tests/support/browser/share'
import { expect, test } from '@/tests/support/browser/test'
import { aCrop, aFarm, backupOf } from '@/tests/support/records'

const [well, hill] = [aFarm({ name: 'Well', area: 4 }), aFarm({ name: 'Hill', area: 2 })]
const cropCycles = [aCrop({ farmId: well.id, crop: 'Cotton' }), aCrop({ farmId: hill.id, crop: 'Soybean' })]

/** Does one job from Home on `day`, and gives its taps. A step is a control to tap, or a field and what to type in it. */
async function job(app, day, ...steps) {
  await app.setToday(day)
  await app.reload()
  app.resetTaps()
  for (const step of [...steps, 'Save']) await (Array.isArray(step) ? app.type(...step) : app.tap(step))
  await app.byId('home-ready').waitFor()
  return app.taps
}

const shows = async (app, figures) => {
  for (const [testID, text] of Object.entries(figures)) await expect(app.byId(testID)).toContainText(text)
}

async function enterSeason(app) {
  const lender = ['Add a shop, trader or lender', ['Name', 'Society'], 'Add']
  expect(await job(app, '2025-06-05', 'Payment', ...lender, ['Amount', '1.5 lakh'], 'Received', 'Loan')).toBe(6)

  const link = (crop) => [/^Farm or animal/, crop]
  const newParty = (name) => ['On credit', 'New name', ['Name', name], 'Add']
  const urea = ['Expense', ['Amount', '10000'], 'Fertilizer', 'Share among crops', /^Well · Cotton/, /^Hill · Soybean/]
  expect(await job(app, '2025-06-20', ...urea, ...newParty('Krishi Kendra'), ['Paid now', '2500'])).toBe(9)
  expect(await job(app, '2025-06-22', 'Expense', ['Amount', '14×250'], 'Seed', 'On credit', /^Krishi Kendra/)).toBe(5)
  expect(await job(app, '2025-07-15', 'Expense', ['Amount', '300+85+40'], 'Pesticide')).toBe(3)
  const twine = ['More', 'Add a category', ['Name of the category', 'सुतळी'], 'Add']
  expect(await job(app, '2025-10-01', 'Expense', ['Amount', '240'], ...twine)).toBe(5)

  const sale = ['Crop sale', 'Quantity × rate', ['Quantity', '12'], ['Rate', '4600'], 'quintal']
  const settled = ['Cuts', ['Market charges', '732'], ...newParty('Shah Traders'), ['Received now', '30000']]
  expect(await job(app, '2025-11-02', 'Income', ...link(/^Hill · Soybean/), ...sale, ...settled)).toBe(11)
  // The loan, and the shop's 10,000 + 3,500 − 2,500. The trader owes 55,200 − 732 − 30,000.
  await shows(app, { 'home-credit-due': '₹1,61,000', 'home-credit-advance': '₹24,468' })

  expect(await job(app, '2025-11-10', 'Payment', /^Shah Traders/)).toBe(3)
  expect(await job(app, '2025-11-12', 'Payment', /^Krishi Kendra/)).toBe(3)
}

async function checkLedgers(app) {
  await app.tap(app.byId('home-credit'))
  for (const [name, balance, lines] of [
    ['Krishi Kendra', 'Settled₹0.00', ['₹11,000', '₹3,500', '₹2,500', '₹10,000']],
    ['Shah Traders', 'Settled₹0.00', ['₹24,468', '₹30,000', '₹54,468']],
    ['Society', 'To pay₹1,50,000.00', ['₹1,50,000']],
  ]) {
    await app.tap(new RegExp(`^${name}`))
    await shows(app, { balance })
    await expect(app.byId('ledger-line')).toContainText(lines)
    await app.back()
  }
  await app.goHome()
}

async function checkCrops(app) {
  const pages = {
    // 6,666.67 + 3,500 + 425 + 240
    Well: [
      /^Cotton/,
      { 'crop-page-expense': '₹10,831.67', 'crop-expense-fertilizer': '₹6,666.67', 'crop-expense-categories': 'सुतळी' },
    ],
    // 3,333.33 + 732
    Hill: [
      /^Soybean/,
      { 'crop-page-expense': '₹4,065.33', 'crop-page-net': '₹51,134.67', 'crop-harvest': /12 quintal.*₹4,600/ },
    ],
  }
  for (const [farm, [crop, figures]] of Object.entries(pages)) {
    for (const name of ['Farms', new RegExp(`^${farm}`), crop]) await app.tap(name)
    await shows(app, figures)
    await app.goHome()
  }
}

async function checkSpreadsheets(app) {
  await app.tap('Spreadsheets')
  const dayBook = await shareSpreadsheet(app)
  const paiseIn = (column) => sumBy(dayBook, (row) => Math.round(Number(row[column]) * 100))
  expect(['Income', 'Expense', 'Money in', 'Money out'].map(paiseIn)).toEqual([
    55_200_00, 14_897_00, 2_04_468_00, 14_165_00,
  ])
  expect(dayBook).toContainEqual(expect.objectContaining({ Date: '2025-10-01', Category: 'सुतळी', Crop: 'Cotton' }))
  await app.tap('Balances')
  const balances = (await shareSpreadsheet(app)).map((row) => [
    row.Name,
    Number(row['To pay']),
    Number(row['To receive']),
  ])
  expect(balances.sort()).toEqual([
    ['Krishi Kendra', 0, 0],
    ['Shah Traders', 0, 0],
    ['Society', 150000, 0],
  ])
}

test('a season on credit gives the same figures on every screen and paper', async ({ app, pdf }) => {
  test.slow()
  await app.open({ today: '2025-06-05', book: backupOf({ farms: [well, hill], cropCycles }) })
  await enterSeason(app)

  // Expense is 10,000 + 3,500 + 425 + 240 + 732. No loan or payment is in it.
  await shows(app, {
    'home-ready': 'Kharif 2025',
    'home-income': '₹55,200',
    'home-expense': '₹14,897',
    'home-net': '₹40,303',
  })
  await shows(app, { 'home-credit-due': '₹1,50,000', 'home-credit-advance': '₹0' })
  await checkLedgers(app)
  await checkCrops(app)

  // In: 1,50,000 + 30,000 + 24,468. Out: 2,500 + 425 + 240 + 11,000.
  await app.tap('See all')
  await shows(app, { 'entries-income': '₹2,04,468.00', 'entries-expense': '₹14,165.00' })
  await app.goHome()

  await app.tap('Reports')
  await app.tap(app.t('reports.financial'))
  const { text } = await pdf((await sharePdf(app)).html, 'season')
  expect(text).toContain('Kharif 2025')
  expect(text).toMatch(/₹55,200.00 +₹14,897.00 +₹40,303.00/)
  expect(text).toMatch(/Fertilizer +₹10,000.00/)
  expect(text).toMatch(/Society +₹1,50,000.00/)
  await app.back()
  await checkSpreadsheets(app)
})
