import type { Walk } from '@/scripts/screenshots/walk'

export default async function farms({ app, book, shot }: Walk): Promise<void> {
  const { t } = app
  await app.tap(t('tabs.Farms'))
  await app.byId('farms-ready').waitFor()
  await shot('list')

  if (book) {
    await app.tap(app.byId('farm-card'))
    await app.byId('farm-ready').waitFor()
    await shot('farm')
    await app.tap(app.byId('crop-card'))
    await app.field(t('farms.variety')).waitFor()
    await shot('crop-form')
    await app.tap(t('common.delete'))
    await app.reach(t('common.ok'))
    await shot('crop-in-use')
    await app.tap(t('common.ok'))
    await app.back()
    await app.tap(t('farms.addCrop'))
    await app.field(t('farms.variety')).waitFor()
    await shot('new-crop')
    await app.back()
    await app.tap(t('farms.edit'))
    await app.field(t('farms.area')).waitFor()
    await shot('form')
    await app.tap(t('common.delete'))
    await app.see(t('farms.cannotDelete'))
    await shot('in-use')
    await app.tap(app.page.getByRole('button', { name: t('farms.archive') }))
    await app.reach(app.text(t('farms.archivedFarms')))
    await shot('list-archived')
    await app.tap(app.byId('farm-card').last())
    await app.reach(t('farms.bringBack'))
    await shot('archived')
    return
  }

  await app.tap(t('farms.add'))
  await app.tap(t('common.save'))
  await shot('form-problems')
  await app.type(t('common.name'), 'विहिरीचा मळा')
  await app.type(t('farms.area'), '2.5')
  await app.tap(t('common.save'))
  await app.byId('farm-ready').waitFor()
  await shot('new-farm')
  await app.tap(t('farms.edit'))
  await app.tap(t('common.delete'))
  await app.see(t('farms.deleteHelp'))
  await shot('delete')
}
