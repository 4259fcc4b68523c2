import { fireEvent } from '@testing-library/react-native'

import { translator } from '@/i18n/translator'
import { openApp, screen, see, seeIn, tap, type, wait } from '@/tests/support/app'
import { phone } from '@/tests/support/phone'
import { aFarm, backupOf, tablesOf } from '@/tests/support/records'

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

test('a file refused on the first run can be read about in any language, and left', async () => {
  await openApp({ language: null })
  phone.willPick('a photo')
  fireEvent.press(screen.getByTestId('restore-backup'))
  await wait()
  await tap('हिन्दी')
  await seeIn('restore-refused', 'यह फ़ाइल खेत बही का बैकअप नहीं है।')
  await tap('रद्द करें')
  await tap('मराठी')
  await see('तुमचे पहिले शेत जोडा')
})

test('the language changes at once in Settings, and stays after a restart', async () => {
  const app = await openApp()
  await tap('Settings')
  await tap(/^Language/)
  await tap('हिन्दी')
  await see('सेटिंग')
  await app.restart()
  await see('अपना पहला खेत जोड़ें')
})

test.each([
  ['en', ' delete '],
  ['hi', 'हटाओ'],
  ['mr', 'काढा'],
  ['mr', 'DELETE'],
])('Delete all data in %s offers a backup, needs “%s” typed, and ends on the first run', async (language, word) => {
  const t = translator(language)
  const app = await openApp({ language, records: { farms: [aFarm()] } })
  await tap(t('common.settings'))
  await tap(t('settings.erase.title'))
  await tap(t('backup.makeFirst'))
  await tap(t('common.saveToFolder'))
  await tap(t('common.back'))
  await type(t('settings.erase.typeWord'), 'yes')
  await tap(t('settings.erase.confirm'))
  await seeIn('complaint', t('settings.erase.typeWord'))
  expect(await app.disk.rows('farms')).toHaveLength(1)

  await type(t('settings.erase.typeWord'), word)
  await tap(t('settings.erase.confirm'))
  await see('मराठी')
  expect(await app.disk.dump()).toEqual(tablesOf())
  expect([phone.saved.length, phone.cached.length, phone.storage.size]).toEqual([1, 0, 0])
  await tap('English')
  await see('Create your first farm')
})
