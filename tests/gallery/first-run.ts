import { LANGUAGE_NAMES } from '@/i18n/translator'
import type { Walk } from '@/scripts/screenshots/walk'

export const startsAtFirstRun = true

export default async function firstRun({ app, shot }: Walk): Promise<void> {
  const language = app.page.getByRole('radio', { name: LANGUAGE_NAMES[app.language] })
  await app.see(LANGUAGE_NAMES[app.language])
  await shot('languages')
  await app.chooseFile(app.byId('restore-backup'), 'tests/fixtures/version-1.db')
  await app.tap(language)
  await app.see(app.t('backup.faults.notText'))
  await shot('refused')
  await app.chooseFile(app.byId('restore-backup'), 'tests/fixtures/version-1.json')
  await app.byId('restore-preview').waitFor()
  await app.tap(language)
  await shot('preview')
  await app.tap(app.byId('restore-confirm'))
  await app.byId('restore-done').waitFor()
  await shot('restored')
}
