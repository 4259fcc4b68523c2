import type { Walk } from '@/scripts/screenshots/walk'

async function backUpAndRestore({ app, book, shot }: Walk): Promise<void> {
  await app.tap(app.byId('settings-backup'))
  await shot('backup')
  await app.page.evaluate(() => Object.assign(navigator, { canShare: () => true, share: async () => undefined }))
  await app.tap(app.t('backup.send'))
  await app.see(app.t('backup.sentTitle'))
  await shot('was-it-sent')
  await app.tap(app.t('backup.sent'))
  await app.back()

  await app.tap(app.byId('settings-restore'))
  await shot('restore')
  await app.chooseFile(app.byId('restore-backup'), 'tests/fixtures/version-1.json')
  await app.byId('restore-preview').waitFor()
  await shot('preview')
  await app.tap(app.byId('restore-confirm'))
  await app.tap(app.t('common.settings'))
  if (!book) return

  await app.byId('toast').first().waitFor({ state: 'hidden' })
  await app.reach(app.byId('settings-safety-copy'))
  await shot('list-with-safety-copy')
  await app.tap(app.byId('settings-safety-copy'))
  await app.byId('restore-preview').waitFor()
  await shot('safety-copy')
  await app.tap(app.byId('restore-confirm'))
  await app.see(app.t('backup.safetyCopyBack'))
}

async function changeAndRemovePin({ app, shot }: Walk): Promise<void> {
  const { t } = app
  await app.byId('toast').first().waitFor({ state: 'hidden' })
  await app.reach(t('lock.remove'))
  await shot('list-with-pin')
  await app.tap(app.byId('settings-pin'))
  await shot('pin-change')
  await app.enterPin('2580')
  await app.see(t('lock.enterNew'))
  await shot('pin-new')
  await app.back()
  await app.tap(t('lock.remove'))
  await shot('pin-remove')
  await app.back()
}

async function showErrorReport({ app, shot }: Walk): Promise<void> {
  await app.page.evaluate(() => dispatchEvent(new ErrorEvent('error', { error: new TypeError('x is not a function') })))
  await app.tap(app.byId('settings-errors'))
  await app.see('crash: TypeError')
  await shot('error-report')
  await app.tap(app.t('common.cancel'))
}

async function lock(walk: Walk): Promise<void> {
  const { app, shot } = walk
  await app.tap(app.byId('settings-pin'))
  await shot('pin-warning')
  await app.tap(app.t('lock.choose'))
  await app.enterPin('2580')
  await app.enterPin('25')
  await shot('pin-again')
  await app.enterPin('80')
  await app.see(app.t('lock.isOn'))
  await changeAndRemovePin(walk)
  await app.reload()
  await app.enterPin('0000')
  await shot('lock')
  for (let tries = 0; tries < 4; tries += 1) await app.enterPin('0000')
  await shot('locked-out')
  await app.tap(app.t('lock.forgot'))
  await shot('forgot')
  await app.page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.endsWith('pin'))
      .forEach((key) => localStorage.removeItem(key)),
  )
  await app.reload()
  await app.see(app.t('lock.lostTitle'))
  await shot('lost-pin')
  await app.tap(app.t('lock.setAgain'))
  await shot('lost-pin-again')
}

export default async function settings(walk: Walk): Promise<void> {
  const { app, book, shot } = walk
  await app.tap(app.t('common.settings'))
  await shot('list')
  await app.tap(app.byId('settings-language'))
  await shot('language')
  await app.tap(app.t('common.close'))
  await showErrorReport(walk)
  await app.tap(app.t('settings.erase.title'))
  await app.tap(app.t('settings.erase.confirm'))
  await shot('erase')
  await app.back()
  await backUpAndRestore(walk)
  if (!book) await lock(walk)
}
