import { addDays } from '@/domain/days'
import type { App } from '@/tests/support/browser/app'
import { expect, test } from '@/tests/support/browser/test'
import { aWorker, backupOf, daysBack, TODAY } from '@/tests/support/records'

const sunita = aWorker()

async function openLedger(app: App, name: string) {
  await app.tap('Workers')
  await app.tap(new RegExp(name))
}

test('three and a half days at ₹400, less ₹1,000 by PhonePe, leave ₹400 due after a reload', async ({ app }) => {
  await app.open()
  await app.tap('Workers')
  await app.tap('Add worker')
  await app.type('Name', 'Sunita')
  await app.type('Daily rate', '400')
  await app.tap('Save')
  await app.tap('Home')
  for (const [back, status] of ['Half day', 'Present', 'Present', 'Present'].entries()) {
    await app.tap('Attendance')
    if (back > 0) await app.type('Attendance', addDays(TODAY, -back))
    await app.tap('Weeding')
    await app.tap(status)
    await app.tap('Save')
    await expect(app.byId('sheet-date')).toHaveCount(0)
  }
  await app.tap('Payment')
  await app.tap(/Sunita/)
  await expect(app.field('Amount')).toBeFocused()
  await expect(app.field('Amount')).toHaveValue('1400')
  // The offered amount is selected, so the first key replaces it.
  await expect(app.field('Amount')).toHaveJSProperty('selectionStart', 0)
  await app.page.keyboard.type('1000')
  await expect(app.byId('balance-after')).toContainText('₹400.00 due')
  await app.tap('PhonePe')
  await app.tap('Save')
  await app.see('₹1,000.00 paid to Sunita')

  await app.reload()
  await openLedger(app, 'Sunita')
  await expect(app.byId('earned')).toContainText('₹1,400.00')
  await expect(app.byId('balance')).toHaveText('Balance due₹400.00')
  await expect(app.byId('ledger-line').first()).toContainText('Payment · PhonePe−₹1,000.00₹400.00 due')
})

test('an annual worker’s ₹5,000 advance is flagged and in the balance after a reload', async ({ app }) => {
  await app.open()
  await app.tap('Workers')
  await app.tap('Add worker')
  await app.tap('Annual')
  await app.type('Name', 'Ganpat')
  await app.type('Yearly salary', '120000')
  await app.tap('Save')
  await app.tap(/Ganpat/)
  await app.tap('Pay')
  await app.type('Amount', '5000')
  await app.tap('Advance')
  await app.tap('Save')
  await app.see('an advance of ₹4,671.00')
  await app.tap('Yes, pay ₹5,000.00')
  await expect(app.byId('balance')).toHaveText('Advance outstanding₹4,671.00')

  await app.reload()
  await openLedger(app, 'Ganpat')
  await expect(app.byId('balance')).toHaveText('Advance outstanding₹4,671.00')
  await expect(app.byId('ledger-line').first()).toContainText('Advance · Cash−₹5,000.00')
})

for (const [mode, taps] of [
  ['Cash', 3],
  ['GPay', 4],
] as const) {
  test(`paying in full by ${mode} takes ${taps} taps from Home`, async ({ app }) => {
    await app.open({ book: backupOf({ workers: [sunita], attendance: daysBack(sunita.id, 3) }) })
    await app.tap('Payment')
    await app.tap(/Sunita/)
    if (mode !== 'Cash') await app.tap(mode)
    await app.tap('Save')
    await app.see('₹1,200.00 paid to Sunita')
    expect(app.taps).toBe(taps)
    await openLedger(app, 'Sunita')
    await expect(app.byId('ledger-line').first()).toContainText(`Payment · ${mode}−₹1,200.00Settled`)
  })
}

test('scrolling goes back to the very first day, and a correction there moves every later balance', async ({ app }) => {
  await app.open({ book: backupOf({ workers: [sunita], attendance: daysBack(sunita.id, 180) }) })
  await openLedger(app, 'Sunita')
  const list = app.byId('ledger-lines')
  const firstDay = app.byId('ledger-line').filter({ hasText: '+₹400.00₹400.00 due' })
  await expect(async () => {
    await list.evaluate((lines) => (lines.scrollTop = lines.scrollHeight))
    await expect(firstDay).toBeVisible({ timeout: 100 })
  }).toPass({ intervals: [50] })
  await expect(app.byId('brought-forward')).toHaveCount(0)

  // React Native Web reads the offset again 100 ms after a scroll, and a list that is covered by then reads 0.
  await firstDay.scrollIntoViewIfNeeded()
  await app.page.waitForTimeout(500)
  await app.tap(firstDay)
  await app.tap('Half day')
  await app.tap('Save')
  await app.see('+₹200.00')
  await expect(app.byId('balance')).toContainText('₹71,800.00')
})

test('cash and the three apps stand in one row in Marathi, with the bank beneath', async ({ app }) => {
  await app.open({ language: 'mr', book: backupOf({ workers: [sunita], attendance: daysBack(sunita.id, 2) }) })
  await app.tap(app.t('home.payWorker'))
  await app.tap(/Sunita/)
  await expect(app.control(app.t('modes.paytm'))).toBeVisible()
  const tops = await app.page
    .getByRole('radio')
    .evaluateAll((chips) => chips.map((chip) => chip.getBoundingClientRect().top))
  expect(tops).toEqual([...Array(4).fill(tops[0]), expect.any(Number)])
})
