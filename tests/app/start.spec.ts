import { TODAY } from '@/tests/support/browser/app'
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
