import { expect, test } from '@/tests/support/browser/test'
import { anAttendance, aWorker, backupOf } from '@/tests/support/records'

const sunita = aWorker()
const book = backupOf({ workers: [sunita], attendance: [anAttendance({ workerId: sunita.id })] })

/** The second tap comes once `uncovered` is under the thumb, and says that it came 300 ms after the first. */
async function doubleTap(app, name, uncovered) {
  const { x, y, width, height } = await (await app.reach(name)).boundingBox()
  const spot = { clientX: x + width / 2, clientY: y + height / 2 }
  const tapAt = (timeStamp) =>
    app.page.evaluate(
      ({ timeStamp, ...at }) => {
        const click = Object.defineProperty(new MouseEvent('click', { ...at, bubbles: true }), 'timeStamp', {
          value: timeStamp,
        })
        const control = document.elementFromPoint(at.clientX, at.clientY).closest('[role=button]')
        control.dispatchEvent(click)
        return control.textContent
      },
      { ...spot, timeStamp },
    )
  const now = await app.page.evaluate(() => performance.now() + 1000)
  await tapAt(now)
  await app.reach(uncovered)
  expect(await tapAt(now + 300)).toBe(uncovered)
  await app.page.waitForTimeout(2000)
}

test('a double tap on Pay opens the form and pays nothing', async ({ app }) => {
  await app.open({ book })
  await app.tap('Workers')
  await app.tap(/^Sunita/)
  await doubleTap(app, 'Pay', 'Save')
  await expect(app.byId('balance-before')).toContainText('₹400.00')

  await app.tap('Save')
  await app.see('Settled')
})

test('a double tap on "Stay here" does not save the form beneath', async ({ app }) => {
  await app.open()
  await app.tap('Expense')
  await app.type('Amount', '77')
  await app.tap('Seed')
  await app.back()
  await doubleTap(app, 'Stay here', 'Save')
  await expect(app.field('Amount')).toHaveValue('77')
})
