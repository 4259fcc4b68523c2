import { LANGUAGES } from '@/domain/choices'
import { expect, test } from '@/tests/support/browser/test'
import { aCrop, aFarm, anAttendance, aPayment, aWorker, backupOf, rupees } from '@/tests/support/records'

const book = backupOf({
  workers: [aWorker({ id: 'sunita' }), aWorker({ id: 'asha', name: 'Asha', dailyRatePaise: rupees(300) })],
  attendance: ['2025-07-08', '2025-07-09'].flatMap((date) => [
    anAttendance({ workerId: 'sunita', date }),
    anAttendance({ workerId: 'asha', date }),
  ]),
})

test('pay day in full takes four taps from Home, and survives a reload', async ({ app }) => {
  await app.open({ book })
  await app.tap('Workers')
  await app.tap('Pay day')
  await app.tap('Pay ₹1,400')
  await app.tap('Save payments')
  await app.see('₹1,400 paid to 2 workers')
  expect(app.taps).toBe(4)

  await app.reload()
  await app.tap('Workers')
  await expect(app.byId('worker-sunita')).toContainText('Settled')
  await expect(app.byId('worker-asha')).toContainText('Settled')
})

test('a part payment takes one more tap, since typing replaces the amount offered', async ({ app }) => {
  await app.open({ book })
  await app.tap('Workers')
  await app.tap('Pay day')
  await app.tap(app.field('Amount: Asha'))
  await expect(app.field('Amount: Asha')).toHaveJSProperty('selectionStart', 0)
  await app.page.keyboard.type('250')
  await app.tap('Pay ₹1,050')
  await app.tap('Save payments')
  await expect(app.byId('worker-asha')).toContainText('₹350.00')
  expect(app.taps).toBe(5)
})

test('a bad amount far down a long pay day is brought into view', async ({ app }) => {
  const workers = Array.from({ length: 60 }, (_, index) => aWorker({ name: `Worker ${index + 1}` }))
  await app.open({ book: backupOf({ workers, attendance: workers.map(({ id }) => anAttendance({ workerId: id })) }) })
  await app.tap('Workers')
  await app.tap('Pay day')
  const scrollTo = (name: string, by: number) =>
    expect(async () => {
      await app.page.mouse.move(180, 300)
      await app.page.mouse.wheel(0, by)
      await expect(app.field(`Amount: ${name}`)).toBeAttached({ timeout: 200 })
    }).toPass({ intervals: [0] })
  await scrollTo('Worker 50', 600)
  await app.type('Amount: Worker 50', '4oo')
  await scrollTo('Worker 12', -600)
  await app.tap(app.byId('save'))
  await app.see('Worker 50: Use digits only')
  await expect(app.field('Amount: Worker 50')).toBeInViewport()
})

test('a raise from a date is still there after a reload', async ({ app }) => {
  await app.open({ book })
  await app.tap('Workers')
  await app.tap(app.byId('worker-sunita'))
  await app.tap('Edit')
  await app.type('Daily rate', '450')
  await app.tap('Save')
  await app.tap(/^New rate from a date/)
  await app.type('First day of the new rate', '2025-07-09')
  await expect(app.byId('balance-new-rate')).toContainText('₹850.00 due')
  await app.tap('Save')
  await app.see('Saved')

  await app.reload()
  await app.tap('Workers')
  await expect(app.byId('worker-sunita')).toContainText('₹850.00')
})

const crew = Array.from({ length: 30 }, (_, index) =>
  aWorker({ id: `w${index}`, name: `Sunita Pawar ${index + 10}`, phone: '90000 12345' }),
)
const [farm, dates] = [aFarm(), ['2025-06-29', '2025-06-30', '2025-07-07', '2025-07-08', '2025-07-09']]
const crop = aCrop({ farmId: farm.id })
const crewBook = backupOf({
  farms: [farm],
  cropCycles: [crop],
  workers: crew,
  attendance: crew.flatMap(({ id }) =>
    dates.map((date) => anAttendance({ workerId: id, date, farmId: farm.id, cropCycleId: crop.id })),
  ),
  workerPayments: [aPayment({ workerId: 'w1', date: '2025-07-01', amountPaise: rupees(5000) })],
})

for (const language of LANGUAGES) {
  test(`five workers, five lines of a ledger and five of pay day are whole in view (${language})`, async ({ app }) => {
    async function expectFiveAbove(rows, pinned, name) {
      await app.screenshot(`${name}-${language}`)
      const [fifth, below] = [await rows.nth(4).boundingBox(), await pinned.boundingBox()]
      expect.soft(fifth!.y + fifth!.height, name).toBeLessThanOrEqual(below!.y)
    }
    await app.open({ book: crewBook, language })
    await app.tap(app.t('tabs.Workers'))
    await app.byId('worker-w4').waitFor()
    await expectFiveAbove(app.page.getByTestId(/^worker-/), app.page.getByRole('tablist'), 'workers')
    await app.tap(app.byId('worker-w0'))
    await app.byId('ledger-line').nth(4).waitFor()
    await expectFiveAbove(app.byId('ledger-line'), app.byId('footer'), 'ledger')
    await app.back()
    await app.tap(app.t('workers.payDay.title'))
    await app.byId('mode-totals').waitFor()
    await expectFiveAbove(app.page.getByTestId(/^pay-w/), app.byId('footer'), 'pay-day')
    const box = app.page.getByRole('textbox').first()
    for (const amount of ['2000', '48000', '10000000.00']) {
      await box.fill(amount)
      await expect.poll(() => box.evaluate((input) => input.scrollWidth - input.clientWidth), amount).toBe(0)
    }
  })
}

test('a long list whose rows a pay day has moved still draws only those near the screen', async ({ app }) => {
  // Beside an amount such a name takes two lines, and beside "Settled" one.
  const workers = Array.from({ length: 200 }, (_, index) => aWorker({ name: `Anand Deshmukh ${index + 10}` }))
  const owed = workers.filter((_, index) => index % 2 === 0)
  const attendance = owed.map(({ id }) => anAttendance({ workerId: id, ratePaise: rupees(100_000) }))
  await app.open({ book: backupOf({ workers, attendance }) })
  await app.tap('Workers')
  await app.page.waitForTimeout(1000)
  await app.tap('Pay day')
  await app.tap(app.byId('save'))
  await app.tap('Save payments')
  await app.see('paid to 100 workers')
  await app.page.waitForTimeout(2000)
  expect(await app.page.getByTestId(/^worker-/).count()).toBeLessThan(30)
})
