import remove from 'lodash/remove'

import { TODAY } from '@/tests/support/browser/app'
import { storedFiles } from '@/tests/support/browser/disk'
import { expect, test } from '@/tests/support/browser/test'
import { generateBook } from '@/tests/support/generateBook'

test('a restored book and the chosen language are still there after the app is closed', async ({ app }) => {
  await app.open({ language: 'mr', book: generateBook({ size: 'small', seed: 1, today: TODAY }) })
  await expect(app.byId('home-ready')).toContainText('₹1,0')
  const figures = await app.byId('home-ready').textContent()

  await app.reopen()

  await expect(app.byId('home-ready')).toHaveText(figures)
  await expect(app.control('English')).toHaveCount(0)
})

for (const made of [1, 2]) {
  test(`a reload when the very first start has made ${made} of SQLite’s files still opens the book`, async ({
    app,
    context,
  }) => {
    const WORKER = /worker-\w+\.js$/
    const STALLED = 'The worker has stalled'
    const stall = `{
      const { prototype } = FileSystemDirectoryHandle
      const { getFileHandle } = prototype
      let asked = 0
      prototype.getFileHandle = function (...args) {
        return asked++ < ${made} ? getFileHandle.apply(this, args) : new Promise(() => console.log('${STALLED}'))
      }
    }`
    await context.route(WORKER, async (route) => {
      const response = await route.fetch()
      await route.fulfill({ response, body: stall + (await response.text()) })
    })
    const stalled = context.waitForEvent('console', (message) => message.text() === STALLED)
    await app.launch()
    await stalled
    await context.unroute(WORKER)

    await app.reload()
    await expect
      .poll(() =>
        storedFiles(app.page).then(
          ({ length }) => length,
          () => 0,
        ),
      )
      .toBe(6)
    await expect(async () => {
      await app.tap('English')
      await app.byId('home-ready').waitFor({ timeout: 5000 })
    }).toPass()
    await app.tap('Expense')
    await app.type('Amount', '777')
    await app.tap('Seed')
    await app.tap('Save')
    await app.see('Saved')
    await app.reopen()
    await expect(app.byId('home-expense')).toContainText('₹777')
    // SQLite complains of the missing files before the app has made them.
    remove(app.problems, (problem) => problem.includes('cannot create file'))
  })
}

test('as soon as it is up, the app opens a sheet with no network', async ({ app, context }) => {
  await app.open()
  await context.setOffline(true)
  await app.tap(app.t('home.payWorker'))
  await app.see(app.t('workers.whoToPay'))
})
