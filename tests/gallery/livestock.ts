import type { Walk } from '@/scripts/screenshots/walk'

export default async function livestock({ app, book, shot }: Walk): Promise<void> {
  const { t } = app
  await app.tap(t('tabs.Livestock'))
  await app.byId('livestock-ready').waitFor()
  await shot('herd')
  await app.tap(t('livestock.result'))
  await app.byId('livestock-net').waitFor()
  await shot('result')
  await app.back()

  if (!book) {
    await app.tap(t('livestock.add'))
    await app.tap(t('species.poultry'))
    await app.type(t('livestock.count'), '50')
    await shot('new-animal')
    await app.type(t('livestock.price'), '10000')
    await app.reach(t('livestock.recordPurchase'))
    await shot('purchase')
    await app.tap(t('common.save'))
  }

  await app.tap(app.byId('animal-row'))
  await app.byId('animal-ready').waitFor()
  await shot('animal')
  await app.tap(t('livestock.edit'))
  await app.field(t('livestock.breed')).waitFor()
  await shot('form')
  await app.tap(t('common.delete'))
  await app.reach(t(book ? 'common.ok' : 'common.cancel'))
  await shot('delete')
  await app.tap(t(book ? 'common.ok' : 'common.cancel'))
  await app.back()

  await app.tap(t('livestock.markGone'))
  await app.field(t('livestock.salePrice')).waitFor()
  await shot('sold')
  await app.tap(t('livestock.statuses.dead'))
  await shot('died')
  if (book) return
  await app.tap(t('livestock.statuses.sold'))
  await app.type(t('livestock.howMany.sold'), '60')
  await app.tap(t('common.save'))
  await app.see(t('problems.moreThanKept'))
  await shot('too-many')
  await app.type(t('livestock.howMany.sold'), '10')
  await app.type(t('livestock.salePrice'), '4500')
  await app.tap(t('common.save'))
  await app.byId('animal-ready').waitFor()
  await app.back()
  await app.see(t('livestock.gone'))
  await shot('herd-after-sale')
  await app.tap(app.byId('animal-row').last())
  await app.byId('animal-ready').waitFor()
  await shot('sold-animal')
}
