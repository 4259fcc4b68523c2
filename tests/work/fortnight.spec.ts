// Two weeks of July on a farm, entered day by day through the screens. The expected figures come from the sums
// written here, with none of the app's own arithmetic.
import type { App } from '@/tests/support/browser/app'
import { sharePdf } from '@/tests/support/browser/share'
import { expect, test } from '@/tests/support/browser/test'

/** In paise. */
const CREW = {
  // No work on the 5th and 6th, and a raise from the 8th.
  Sunita: { days: 9, wages: 5 * 400_00 + 4 * 450_00, extra: 0, paid: 2000_00 },
  // One day of spraying at its own wage, and an advance larger than all that he earns.
  Ramesh: { days: 9, wages: 8 * 450_00 + 600_00, extra: 0, paid: 5000_00 },
  // Half of ₹325.25 rounds up, and 42.5 kg picked at ₹10.
  Kavita: { days: 8.5, wages: 8 * 325_25 + 162_63, extra: 425_00, paid: 3189_63 },
  // Joins on the 7th, and was wrongly marked on the 9th.
  Balu: { days: 4, wages: 4 * 350_00, extra: 0, paid: 1400_00 },
}
const DUE = 1800_00
const ADVANCES = 800_00
const WAGES_PAID = 2000_00 + 5000_00 + 3189_63 + 1400_00

const money = (paise) => `₹${(Math.abs(paise) / 100).toLocaleString('en-IN', { minimumFractionDigits: 2 })}`
const short = (paise) => money(paise).replace('.00', '')

async function morningOf(app: App, day: number) {
  await app.setToday(`2025-07-${String(day).padStart(2, '0')}`)
  await app.reload()
  await app.byId('home-ready').waitFor()
  app.resetTaps()
}

async function tapAll(app: App, ...names) {
  for (const name of names) await app.tap(name)
}

async function addWorker(app: App, name: string, rate: string) {
  await app.tap('Add worker')
  await app.type('Name', name)
  await app.type('Daily rate', rate)
  await app.tap('Save')
  await app.field('Daily rate').waitFor({ state: 'hidden' })
}

async function mark(app: App, name: string, status: string) {
  await app.tap(app.page.getByRole('radiogroup', { name }).getByRole('radio', { name: status }))
}

async function saveAttendance(app: App) {
  await app.tap('Save')
  await app.see('Attendance saved')
}

async function sameCrew(app: App, day: number) {
  await morningOf(app, day)
  await tapAll(app, 'Attendance', 'Same as last time')
  await saveAttendance(app)
  expect(app.taps).toBe(3)
}

test('after a fortnight, the list, ledgers, month sheet, Home and the PDFs agree to the paisa', async ({
  app,
  pdf,
}) => {
  test.slow()
  await app.open({ today: '2025-07-01' })

  await test.step('three workers weed for two days', async () => {
    await app.tap('Workers')
    await addWorker(app, 'Sunita', '400')
    await addWorker(app, 'Ramesh', '450')
    await addWorker(app, 'Kavita', '325.25')
    await tapAll(app, 'Attendance', 'Weeding', 'All present')
    await saveAttendance(app)
    await sameCrew(app, 2)
  })

  await test.step('two crews on different work', async () => {
    await morningOf(app, 3)
    await tapAll(app, 'Attendance', 'Weeding')
    await mark(app, 'Sunita', 'Present')
    await mark(app, 'Kavita', 'Present')
    await tapAll(app, 'Spraying', /Only those I mark next/, 'Day’s wage')
    await app.type('Amount', '600')
    await app.tap('OK')
    await mark(app, 'Ramesh', 'Present')
    await expect(app.byId('wage-bill')).toContainText(short(400_00 + 325_25 + 600_00))
    await saveAttendance(app)
  })

  await test.step('a half day', async () => {
    await morningOf(app, 4)
    await tapAll(app, 'Attendance', 'Weeding', 'All present')
    await mark(app, 'Kavita', 'Half day')
    await saveAttendance(app)
  })

  await test.step('an advance', async () => {
    await morningOf(app, 5)
    await tapAll(app, 'Payment', /Ramesh/)
    await app.type('Amount', '5000')
    await tapAll(app, 'GPay', /^Advance/, 'Save')
    await app.see(`an advance of ${money(5000_00 - 3 * 450_00 - 600_00)}`)
    await app.tap(/^Yes, pay/)
    await app.see('paid to Ramesh')
  })

  await test.step('a new labourer joins in the middle of marking', async () => {
    await morningOf(app, 7)
    await tapAll(app, 'Attendance', 'Sowing', 'All present')
    await addWorker(app, 'Balu', '350')
    await mark(app, 'Balu', 'Present')
    await saveAttendance(app)
  })

  await test.step('a raise, and four more days', async () => {
    await morningOf(app, 8)
    await tapAll(app, 'Workers', /Sunita/, 'Edit')
    await app.type('Daily rate', '450')
    await tapAll(app, 'Save', /New rate from a date/, 'Save')
    await expect(app.byId('terms')).toContainText('₹450 a day')
    for (const day of [8, 9, 10, 11]) await sameCrew(app, day)
  })

  await test.step('piece work', async () => {
    await morningOf(app, 12)
    await tapAll(app, 'Workers', /Kavita/, 'Other entry', /Extra work/, 'Piece work')
    await app.type('Quantity', '42.5')
    await app.type('Rate', '10')
    await app.tap('Save')
    await app.see('42.5 kg × ₹10')
  })

  await test.step('a day is corrected from the month sheet', async () => {
    await morningOf(app, 13)
    await tapAll(app, 'Workers', 'Month sheet')
    // That day starts half under the names.
    const day = 'Balu · 9 Jul · Present'
    await app.control(day).evaluate((cell) => cell.scrollIntoView({ inline: 'center' }))
    await tapAll(app, day, 'Absent')
    await saveAttendance(app)
  })

  await test.step('pay day, with one part payment', async () => {
    await morningOf(app, 14)
    await tapAll(app, 'Workers', 'Pay day', app.field('Amount: Sunita'))
    await app.page.keyboard.type('2000')
    await tapAll(app, `Pay ${short(WAGES_PAID - CREW.Ramesh.paid)}`, 'Save payments')
    await app.see('paid to 3 workers')
    expect(app.taps).toBeLessThanOrEqual(4 + 2)
  })

  await test.step('Home and the worker list', async () => {
    await morningOf(app, 14)
    await expect(app.byId('home-dues')).toHaveText(`Due to workers${short(DUE)}Advances: ${short(ADVANCES)}`)
    await expect(app.byId('home-ready')).toContainText(`−${money(WAGES_PAID + DUE - ADVANCES)}`)
    await app.tap('Workers')
    await expect(app.byId('workers-due')).toHaveText(`Total due${short(DUE)}`)
    await expect(app.byId('workers-advances')).toHaveText(`Advances${short(ADVANCES)}`)
  })

  await test.step('the month sheet', async () => {
    await app.tap('Month sheet')
    for (const [name, { days, wages, extra }] of Object.entries(CREW)) {
      await expect(
        app.page
          .getByTestId(/^month-/)
          .getByText(name)
          .locator('..'),
      ).toHaveText(`${name}${days} days${extra ? '42.5 kg' : ''}${short(wages + extra)}`)
    }
  })

  const papers = {}
  for (const [name, { wages, extra, paid }] of Object.entries(CREW)) {
    await test.step(`${name}’s row, ledger and statement`, async () => {
      const balance = wages + extra - paid
      const standing = balance === 0 ? 'Settled' : balance > 0 ? 'Balance due' : 'Advance outstanding'
      const onPaper = balance === 0 ? 'Settled' : `${money(balance)} ${balance > 0 ? 'due' : 'advance'}`
      await morningOf(app, 14)
      await app.tap('Workers')
      await expect(app.control(new RegExp(name))).toContainText(balance === 0 ? standing : money(balance) + standing)

      await app.tap(new RegExp(name))
      await expect(app.byId('balance')).toHaveText(standing + money(balance))
      await expect(app.byId('earned')).toContainText(money(wages + extra))
      await expect(app.byId('paid')).toContainText(money(paid))

      await app.tap('Share')
      const { text } = await pdf((await sharePdf(app)).html, `fortnight-${name}`)
      expect(app.taps).toBe(4)
      papers[name] = text.replace(/ +/g, ' ')
      expect(papers[name]).toContain(`Total ${money(wages + extra)} ${money(paid)} ${onPaper}`)
    })
  }

  expect(papers.Sunita).toMatch(/3 Jul 2025 Weeding ₹400.00[^]*7 Jul 2025 Sowing ₹400.00[^]*8 Jul 2025 Sowing ₹450.00/)
  expect(papers.Ramesh).toMatch(/3 Jul 2025 Spraying.* ₹600.00[^]*5 Jul 2025 Advance · GPay ₹5,000.00/)
  expect(papers.Kavita).toMatch(/4 Jul 2025 Weeding · Half day.* ₹162.63[^]*42.5 kg × ₹10 ₹425.00/)
  expect(papers.Balu).not.toContain('9 Jul 2025')

  await morningOf(app, 14)
  await tapAll(app, 'Reports', 'Financial PDF')
  const { text } = await pdf((await sharePdf(app)).html, 'fortnight-financial')
  expect(text.replace(/ +/g, ' ')).toContain(`Wages ${money(WAGES_PAID + DUE - ADVANCES)}`)
})
