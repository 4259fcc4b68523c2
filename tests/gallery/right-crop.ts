import type { Walk } from '@/scripts/screenshots/walk'

/** Two onions on one farm, the first entry from before either was sown, and a second farm of the same name. */
export default async function rightCrop({ app, book, shot }: Walk): Promise<void> {
  if (book) return
  const { t } = app
  await app.tap(t('tabs.Farms'))
  await app.tap(t('farms.add'))
  await app.type(t('common.name'), 'विहिरीचा मळा')
  await app.type(t('farms.area'), '2')
  await app.tap(t('common.save'))
  for (const [variety, year] of [
    ['लाल', '2025'],
    ['पांढरा', '2026'],
  ] as const) {
    await app.tap(t('farms.addCrop'))
    await app.type(t('common.crop'), 'कांदा')
    await app.type(t('farms.variety'), variety)
    await app.type(t('periods.year'), year)
    await app.tap(t('common.save'))
  }
  await app.tap(t('kinds.expense'))
  await app.type(t('common.amount'), '900')
  await app.tap(t('categories.seed'))
  await app.tap(app.byId('link'))
  await app.see(t('common.noFarm'))
  await shot('picker')
  await app.tap(t('common.close'))
  await app.tap(t('common.save'))
  await app.see(t('farms.whichCrop'))
  await shot('question')
  await app.tap(/^कांदा · लाल/)
  await app.byId('farm-ready').waitFor()
  await app.back()
  await shot('card')
  await app.tap(t('farms.compare'))
  await app.reach(t('units.tonne'))
  await shot('compare-unit')
  await app.back()
  await app.tap(t('farms.add'))
  await app.type(t('common.name'), 'विहिरीचा मळा')
  await app.byId('namesakes').waitFor()
  await shot('namesake')
}
