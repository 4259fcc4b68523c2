// A week of November on a cotton farm, entered day by day through the screens. The expected figures come from the sums
// written here, with none of the app's own arithmetic.
import type { App } from '@/tests/support/browser/app'
import { rowsInView } from '@/tests/support/browser/rowsInView'
import { sharePdf } from '@/tests/support/browser/share'
import { expect, test } from '@/tests/support/browser/test'
import { aCrop, aFarm, anAdjustment, anAttendance, aPayment, aWork, aWorker, backupOf } from '@/tests/support/records'

// In paise. The named workers are at ₹300 a day.
const GANG_MONDAY = 14 * 250_00 + 2 * 400_00 + 16 * 10_00 + 300_00
const GANG_TUESDAY = 11.5 * 250_00 + 2 * 400_00 + 13.5 * 10_00 + 300_00
const CREW = {
  // Weeds for two days and picks 26.5 kg.
  Asha: { done: '2 days · 26.5 kg', earned: 2 * 300_00 + 265_00, paid: 865_00 },
  // Two half days of weeding, and 40 kg.
  Babu: { done: '1 day · 40 kg', earned: 2 * 150_00 + 400_00, paid: 700_00 },
  // Holds an advance of ₹3,000, of which pay day keeps ₹200 back.
  Chanda: { done: '2 days · 37 kg', earned: 2 * 300_00 + 370_00, paid: 3000_00 + 770_00 },
  // Sprays the soybean at ₹600 in the morning, and weeds the cotton after.
  Deva: { done: '1 day', earned: 300_00 + 150_00, paid: 450_00 },
  Gangubai: { done: '29.5 days', earned: GANG_MONDAY + GANG_TUESDAY, paid: GANG_MONDAY + GANG_TUESDAY },
}
const SPRAYING = 300_00
const PICKING = 1035_00
const WEEDING = 5.5 * 300_00 + GANG_MONDAY + GANG_TUESDAY
const WAGES = SPRAYING + PICKING + WEEDING

const money = (paise) => `₹${(Math.abs(paise) / 100).toLocaleString('en-IN', { minimumFractionDigits: 2 })}`
const short = (paise) => money(paise).replace('.00', '')

const named = (name) => aWorker({ id: name, name, dailyRatePaise: 300_00 })
const others = Array.from({ length: 25 }, (_, index) => named(`Worker ${index}`))
const book = backupOf({
  farms: [aFarm({ id: 'well', name: 'Well field' })],
  cropCycles: [aCrop({ id: 'soy', farmId: 'well' }), aCrop({ id: 'cotton', farmId: 'well', crop: 'Cotton' })],
  workCategories: [
    aWork({ id: 'spraying', name: 'Spraying', ratePaise: 600_00 }),
    aWork({ id: 'picking', name: 'Picking' }),
  ],
  workers: [...['Asha', 'Babu', 'Chanda', 'Deva'].map(named), ...others],
  workerPayments: [aPayment({ workerId: 'Chanda', date: '2025-10-20', amountPaise: 3000_00, isAdvance: true })],
})

async function morningOf(app: App, day: number) {
  await app.setToday(`2025-11-${String(day).padStart(2, '0')}`)
  await app.reload()
  await app.byId('home-ready').waitFor()
  app.resetTaps()
}

async function tapAll(app: App, ...names) {
  for (const name of names) await app.tap(name)
}

const mark = (app: App, name, status) => app.tap(app.byId(`mark-${name}`).getByRole('radio', { name: status }))

async function save(app: App) {
  await app.tap('Save')
  await app.see('Attendance saved')
}

async function typeInto(app: App, label, text) {
  await app.tap(app.field(label))
  await app.page.keyboard.type(text)
}

test('after a cotton week, the sheets, ledgers, labour by work, the crop and the PDFs agree', async ({ app, pdf }) => {
  test.slow()
  await app.open({ today: '2025-11-03', book })
  const { keyboard } = app.page

  await test.step('Monday: three weeders and a new gang', async () => {
    await tapAll(app, 'Workers', 'Add worker')
    await app.type('Name', 'Gangubai')
    await app.tap('Leads a gang')
    await app.type('Rate per head', '250')
    await app.type('Men’s rate', '400')
    await app.type('Commission', '10')
    await app.type('Fare', '300')
    await tapAll(app, 'For each head', 'Save')
    await app.field('Fare').waitFor({ state: 'hidden' })
    await tapAll(app, 'Attendance', 'Weeding', app.byId('crew-place'), /Well field · Cotton/)
    await mark(app, 'Asha', 'Present')
    await mark(app, 'Babu', 'Half day')
    await mark(app, 'Chanda', 'Present')
    await typeInto(app, 'Gangubai · Women', '14\n2')
    await expect(app.byId('wage-bill')).toHaveText(`18 full, 1 halfWages ${short(750_00 + GANG_MONDAY)}`)
    await save(app)
  })

  await test.step('Tuesday: the same again, with today’s head count', async () => {
    await morningOf(app, 4)
    await tapAll(app, 'Attendance', 'Same as last time')
    await typeInto(app, 'Gangubai · Women', '11.5')
    await expect(app.byId('wage-bill')).toContainText(short(750_00 + GANG_TUESDAY))
    await app.screenshot('cotton-gang')
    await save(app)
    expect(app.taps).toBe(4)
  })

  await test.step('Wednesday: one man, two works', async () => {
    await morningOf(app, 5)
    await tapAll(app, 'Attendance', 'Spraying', app.byId('crew-place'), /Well field · Soybean/)
    await mark(app, 'Deva', 'Present')
    await tapAll(app, /^Deva/, 'Add a second work')
    const second = app.byId('second-work')
    await tapAll(
      app,
      second.getByRole('radio', { name: 'Weeding' }),
      second.getByRole('button', { name: /^Farm and crop/ }),
    )
    await tapAll(app, /^Well field · Cotton/, 'OK')
    await expect(app.byId('mark-Deva')).toContainText('₹450 · Spraying + Weeding · Cotton')
    await save(app)
  })

  await test.step('Thursday: the first picking sets its rate', async () => {
    await morningOf(app, 6)
    await tapAll(
      app,
      'Attendance',
      'More',
      'Picking',
      app.byId('crew-place'),
      /Well field · Cotton/,
      'Day’s wage',
      'By quantity',
    )
    await app.type('Rate', '10')
    await app.tap('OK')
    await typeInto(app, 'Asha · kg', '12.5')
    await app.tap('Plus')
    await keyboard.type('14\n20')
    await expect(app.byId('wage-bill')).toHaveText('2 people · 46.5 kgWages ₹465')
    await app.screenshot('cotton-picking')
    await save(app)
  })

  await test.step('Friday: an evening’s picking, walked down with the next key', async () => {
    await morningOf(app, 7)
    await tapAll(app, 'Attendance', 'Picking')
    await typeInto(app, 'Babu · kg', '20\n37')
    await expect(app.byId('wage-bill')).toHaveText('2 people · 57 kgWages ₹570')
    await save(app)
    expect(app.taps).toBe(4)
  })

  await test.step('Saturday: pay day keeps back part of an advance', async () => {
    await morningOf(app, 8)
    await tapAll(app, 'Workers', 'Pay day')
    await app.see('Weeding · 29.5 people')
    await app.tap(app.byId('pay-Chanda').getByRole('checkbox'))
    await app.type('Keep for the advance: Chanda', '200')
    await app.see('Earned ₹970, keep ₹200, pay ₹770')
    await tapAll(app, `Pay ${short(WAGES - 200_00)}`, 'Save payments')
    await app.see('paid to 5 workers')
  })

  await test.step('the month sheet', async () => {
    await morningOf(app, 9)
    await tapAll(app, 'Workers', 'Month sheet')
    for (const [name, { done, earned }] of Object.entries(CREW)) {
      await expect(
        app.page
          .getByTestId(/^month-/)
          .getByText(name)
          .locator('..'),
      ).toHaveText(name + done.replace(' · ', '') + short(earned))
    }
    for (const [day, heads] of [
      [3, 19],
      [4, 16.5],
      [5, 1],
      [6, 2],
      [7, 2],
    ]) {
      await expect(app.byId(`heads-2025-11-0${day}`)).toHaveText(String(heads))
    }
    await expect(app.control('Gangubai · 4 Nov · 13.5 people')).toHaveText('13.5')
    await expect(app.control('Asha · 6 Nov · 26.5 kg')).toHaveText('26.5')
    await expect(app.byId('month-total')).toHaveText(`35.5 days · 103.5 kgWages ${short(WAGES)}`)
    await app.screenshot('cotton-month')
  })

  const papers = {}
  for (const [name, { earned, paid }] of Object.entries(CREW)) {
    await test.step(`${name}’s ledger and statement`, async () => {
      await morningOf(app, 9)
      await tapAll(app, 'Workers', new RegExp(name))
      await expect(app.byId('earned')).toContainText(money(earned))
      await expect(app.byId('paid')).toContainText(money(paid))
      await expect(app.byId('balance')).toContainText(money(earned - paid))
      await app.screenshot(`cotton-ledger-${name}`)
      await app.tap('Share')
      papers[name] = (await pdf((await sharePdf(app)).html, `cotton-${name}`)).text.replace(/ +/g, ' ')
      expect(papers[name]).not.toMatch(/extra/i)
    })
  }
  expect(papers.Gangubai).toMatch(/Weeding · Women[^]*14 people × ₹250[^]*Commission[^]*₹160.00[^]*Fare[^]*₹300.00/)
  expect(papers.Asha).toMatch(/6 Nov 2025 Picking[^]*26.5 kg × ₹10/)
  expect(papers.Deva).toMatch(/Spraying · Half day[^]*₹300.00[^]*Weeding · Second half[^]*₹150.00/)

  await test.step('labour by work, the crop and the financial PDF', async () => {
    await morningOf(app, 9)
    await tapAll(app, 'Reports', /Labour by work/)
    await expect(app.byId('labour-weeding')).toContainText(new RegExp(`35 days.*${short(WEEDING)}`))
    await expect(app.byId('labour-picking')).toContainText(new RegExp(`103.5 kg.*${short(PICKING)}`))
    await expect(app.byId('labour-spraying')).toContainText(new RegExp(`0.5 days.*${short(SPRAYING)}`))
    await app.back()
    await app.tap('Financial PDF')
    const { text } = await pdf((await sharePdf(app)).html, 'cotton-financial')
    expect(text.replace(/ +/g, ' ')).toMatch(
      new RegExp(`Weeding.* 35 days.* ${money(WEEDING)}[^]*Picking.* 103.5 kg.* ${money(PICKING)}`),
    )
    await app.goHome()
    await app.tap('Farms')
    await app.see(`−${short(WEEDING + PICKING)}`)
    await app.see(`−${short(SPRAYING)}`)
  })
})

for (const language of ['en', 'hi', 'mr']) {
  test(`in ${language}, the sheet opens on six of thirty and scrolls to eight, and the month sheet shows a week of seven`, async ({
    app,
  }) => {
    await app.open({
      language,
      today: '2025-11-12',
      book: {
        ...book,
        attendance: [anAttendance({ workerId: 'Asha', date: '2025-11-11', farmId: 'well', cropCycleId: 'cotton' })],
        workerAdjustments: book.workers.map(({ id: workerId }) =>
          anAdjustment({
            workerId,
            date: '2025-11-04',
            categoryId: 'picking',
            quantity: 26.5,
            unit: 'kg',
            amountPaise: 265_00,
          }),
        ),
      },
    })
    const { t, page } = app
    const lines = page.getByTestId(/^mark-/)
    await app.tap(t('common.attendance'))
    await expect.poll(() => rowsInView(lines)).toBeGreaterThanOrEqual(6)
    await tapAll(app, t('attendance.sheet.sameAsLast'), t('attendance.sheet.allPresent'))
    expect(await rowsInView(lines)).toBeGreaterThanOrEqual(6)
    await app.screenshot(`sheet-${language}`)

    await app.byId('sheet-list').evaluate((list) => list.scrollBy(0, 156 + 3 * 56))
    await expect.poll(() => rowsInView(lines)).toBeGreaterThanOrEqual(8)
    await expect(app.byId('sheet-columns')).toContainText(t('seededWork.weeding'))
    await expect(app.byId('sheet-columns')).toBeInViewport({ ratio: 1 })
    await app.screenshot(`sheet-scrolled-${language}`)

    await tapAll(app, t('common.save'), t('tabs.Workers'), t('attendance.monthSheet.title'))
    const grid = app.byId('month-grid')
    await grid.waitFor()
    await app.byId('toast').waitFor({ state: 'hidden' })
    await expect.poll(() => rowsInView(grid.getByTestId(/^month-/))).toBeGreaterThanOrEqual(7)
    for (const day of ['06', '12']) await expect(app.byId(`heads-2025-11-${day}`)).toBeInViewport({ ratio: 1 })
    await app.screenshot(`month-${language}`)
  })
}

test('after a save from the month sheet, Undo lies over no square', async ({ app }) => {
  await app.open({ today: '2025-11-12', book })
  await tapAll(app, 'Workers', 'Month sheet', 'Tue 11 Nov', 'Weeding', 'All present', 'Save')
  await app.control('Undo').waitFor()
  const [toast, grid] = [await app.byId('toast').boundingBox(), await app.byId('month-grid').boundingBox()]
  expect(toast.y).toBeGreaterThanOrEqual(grid.y + grid.height)
})
