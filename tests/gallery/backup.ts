import type { Walk } from '@/scripts/screenshots/walk'

const FILE = 'tests/fixtures/version-1.json'

async function restore({ app }: Walk): Promise<void> {
  await app.tap(app.t('common.settings'))
  await app.tap(app.byId('settings-restore'))
  await app.chooseFile(app.byId('restore-backup'), FILE)
  await app.tap(app.byId('restore-confirm'))
}

export default async function backup(walk: Walk): Promise<void> {
  const { app, shot } = walk
  await app.tap(app.t('kinds.expense'))
  await app.type(app.t('common.amount'), '777')
  await app.tap(app.page.getByRole('radiogroup').last().getByRole('radio').first())
  await app.tap(app.byId('save'))
  await app.byId('toast').first().waitFor({ state: 'hidden' })
  await app.setToday('2025-08-01')
  await app.byId('backup-reminder').scrollIntoViewIfNeeded()
  await shot('reminder')
  for (let restores = 0; restores < 4; restores += 1) await restore(walk)
  await app.see(app.t('backup.drop.title'))
  await shot('drop-safety-copy')
  await app.tap(app.t('common.cancel'))
  await app.chooseFile(app.t('backup.chooseAnother'), 'package.json')
  await app.byId('restore-refused').waitFor()
  await shot('refused')
  await app.back()
  await app.reach(app.byId('settings-pin'))
  await shot('three-safety-copies')
}
