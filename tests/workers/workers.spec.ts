import { LANGUAGES } from '@/domain/choices'
import { expect, test } from '@/tests/support/browser/test'
import { anAttendance, aWorker, backupOf, rupees } from '@/tests/support/records'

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

for (const language of LANGUAGES) {
  test(`two workers show on the first screen of a small phone (${language})`, async ({ app }) => {
    await app.open({ book, language })
    await app.tap(app.t('tabs.Workers'))
    const row = await app.byId('worker-sunita').boundingBox()
    const pill = await app.control(app.t('workers.add')).boundingBox()
    expect(row!.y + row!.height).toBeLessThan(pill!.y)
  })
}
