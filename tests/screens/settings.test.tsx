import { fireEvent } from '@testing-library/react-native'

import { openApp, screen, see, seeIn, tap, wait } from '@/tests/support/app'
import { phone } from '@/tests/support/phone'
import { aFarm, backupOf } from '@/tests/support/records'

test('the first run restores a backup in the language that it was made in, then asks for a language', async () => {
  const { disk } = await openApp({ language: null })
  const farm = aFarm()
  phone.willPick(JSON.stringify({ ...backupOf({ farms: [farm] }), settings: { language: 'mr' } }))

  fireEvent.press(screen.getByTestId('restore-backup'))
  await wait()
  await seeIn('preview-farms', 'शेते1')
  await tap('हा हिशोब परत आणा')
  await seeIn('restore-done', 'बॅकअप परत आला')
  expect(phone.storage.size).toBe(0)
  await tap('English')

  await see('Home')
  expect(await disk.rows('farms')).toEqual([farm])
})
