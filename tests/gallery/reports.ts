import type { Walk } from '@/scripts/screenshots/walk'

export default async function reports({ app, book, shot }: Walk): Promise<void> {
  await app.tap(app.t('tabs.Reports'))
  await shot('season')
  if (book) {
    await app.tap(app.byId('period'))
    await app.tap(app.t('periods.all'))
    await shot('all-time')
  }

  await app.tap(app.t('reports.labour.title'))
  await shot('labour-by-work')
  await app.back()

  await app.tap(app.t('reports.compare.title'))
  await shot('compare')
  if (book) {
    await app.tap(app.t('reports.compare.yield'))
    await shot('compare-yield')
  }
}
