import type { Walk } from '@/scripts/screenshots/walk'

export default async function reports({ app, book, shot }: Walk): Promise<void> {
  /** The list draws a card only when the one before it is near. */
  async function showCards(...cards: string[]): Promise<void> {
    for (const card of cards) await app.byId(card).evaluate((element) => element.scrollIntoView())
  }

  await app.tap(app.t('tabs.Reports'))
  await app.byId('trend').waitFor()
  await shot('season')
  if (book) {
    await showCards('trend', 'shares', 'dues')
    await shot('dues')
    await showCards('month-ends')
    await shot('month-ends')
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
