import { expect, test } from '@/tests/support/browser/test'
import { anAttendance, aWorker, backupOf } from '@/tests/support/records'

const workers = ['Asha', 'Babu', 'Chanda'].map((name) => aWorker({ id: name, name }))
const mark = (app, name, status) => app.tap(app.byId(`mark-${name}`).getByRole('radio', { name: status }))

test('marking a present worker absent takes the day’s wage away, also after a reload', async ({ app }) => {
  const attendance = [anAttendance({ workerId: 'Asha' }), anAttendance({ workerId: 'Asha', date: '2025-07-09' })]
  await app.open({ book: backupOf({ workers, attendance }) })
  await app.see('₹800')
  await app.tap('Attendance')
  await mark(app, 'Asha', 'Absent')
  await app.tap('Save')
  await app.see('Attendance saved')

  await app.reload()
  await app.see('₹400')
  await app.tap('Workers')
  await app.tap('Month sheet')
  await expect(app.control('Asha · 10 Jul · Absent')).toHaveCount(1)
  await expect(app.byId('month-Asha')).toContainText('1 day₹400')
})

test('a fresh crew takes three taps and one each, and the same crew next day takes three', async ({ app }) => {
  await app.open({ book: backupOf({ workers }) })
  await app.tap('Attendance')
  await expect(app.byId('mark-Asha')).toBeInViewport({ ratio: 1 })
  await app.tap('Weeding')
  await mark(app, 'Asha', 'Present')
  await mark(app, 'Chanda', 'Half day')
  await app.tap('Save')
  await app.see('Attendance saved')
  expect(app.taps).toBe(3 + 2)

  await app.setToday('2025-07-11')
  await app.reload()
  await app.see('₹600')
  app.resetTaps()
  await app.tap('Attendance')
  await app.tap('Same as last time')
  await app.tap('Save')
  await app.see('₹1,200')
  expect(app.taps).toBe(3)
})

test('unsaved marks are still there after the app is killed', async ({ app }) => {
  await app.open({ book: backupOf({ workers }) })
  await app.tap('Attendance')
  await app.tap('Sowing')
  await mark(app, 'Babu', 'Half day')
  await app.page.waitForTimeout(1500)
  await app.reopen()
  await app.tap('Attendance')
  await expect(app.byId('mark-Babu')).toContainText('Sowing')
  await expect(app.byId('wage-bill')).toContainText('₹200')
})

test('the month sheet opens on today, and its names and dates stay put while it scrolls', async ({ app }) => {
  const many = Array.from({ length: 30 }, (_, index) => aWorker({ id: `w${index}`, name: `Worker ${index}` }))
  await app.open({ today: '2025-07-28', book: backupOf({ workers: many }) })
  await app.tap('Workers')
  await app.tap('Month sheet')
  await expect(app.control('Mon 28 Jul')).toBeInViewport({ ratio: 0.9 })

  await app.page.mouse.move(250, 350)
  await app.page.mouse.wheel(-2000, 0)
  await expect(app.control('Tue 1 Jul')).toBeInViewport({ ratio: 0.9 })
  await expect(app.byId('month-w0')).toBeInViewport({ ratio: 0.9 })
  await app.page.mouse.wheel(0, 400)
  await expect(app.byId('month-w0')).not.toBeInViewport()
  await expect(app.control('Tue 1 Jul')).toBeInViewport({ ratio: 0.9 })

  await app.tap('Worker 9 · 2 Jul · Not marked')
  await app.tap('Present')
  await app.tap('Sowing')
  await app.tap('Save')
  await expect(app.control('Worker 9 · 2 Jul · Present')).toBeInViewport()
  await expect(app.byId('month-w9')).toBeInViewport({ ratio: 0.9 })
})

test('Same as last time also marks the lines that were drawn below the screen', async ({ app }) => {
  const many = Array.from({ length: 12 }, (_, index) => aWorker({ id: `w${index + 1}`, name: `Worker ${index + 1}` }))
  const attendance = many.map(({ id }) => anAttendance({ workerId: id, date: '2025-07-09' }))
  await app.open({ book: backupOf({ workers: many, attendance }) })
  await app.tap('Attendance')
  const lastPresent = app.byId('mark-w12').getByRole('radio', { name: 'Present' })
  await expect(lastPresent).not.toBeChecked()
  await app.tap('Same as last time')
  await expect(lastPresent).toBeChecked()
})
