import { generateBook } from '@/tests/support/generateBook'

import { LANGUAGE_NAMES, TODAY } from './support/app'
import { expect, test } from './support/test'

test('a restored book and the chosen language are still there after the app is closed', async ({ app }) => {
  await app.open({ language: 'mr', book: generateBook({ size: 'small', seed: 1, today: TODAY }) })
  await app.see('1,00,00,000')

  await app.reopen()

  await expect(app.byId('home-ready')).toBeVisible()
  await expect(app.control(LANGUAGE_NAMES.en)).toHaveCount(0)
  await app.see('1,00,00,000')
})
