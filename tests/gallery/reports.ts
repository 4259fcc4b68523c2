import { shootList, type Walk } from '@/scripts/screenshots/walk'

export default async function reports(walk: Walk): Promise<void> {
  const { app, book, shot } = walk
  /** The list draws a card only when the one before it is near. */
  async function showCards(...cards: string[]): Promise<void> {
    for (const card of cards) await app.byId(card).evaluate((element) => element.scrollIntoView())
  }

  await app.tap(app.t('tabs.Reports'))
  await app.byId('trend').waitFor()
  await shot('season')
  if (book) {
    await showCards('trend', 'shares')
    await shot('shares')
    await showCards('dues')
    await shot('dues')
    await app.tap(app.byId('dues-others'))
    await app.page.getByRole('dialog').waitFor()
    await shot('more-workers')
    await app.tap(app.t('common.close'))
    await showCards('month-ends')
    await shot('month-ends')
    await showCards('credit-due')
    await shot('credit')
    await app.tap(app.byId('period'))
    await app.tap(app.t('periods.all'))
    await shot('all-time')
  }

  await app.tap(app.t('reports.labour.title'))
  await shot('labour-by-work')
  await app.tap(app.byId('period'))
  await app.page.getByRole('dialog').waitFor()
  await shot('periods')
  await app.tap(app.t('periods.custom'))
  await shot('choose-dates')
  await app.back()

  await app.tap(app.t('reports.compare.title'))
  await shot('compare')
  if (book) {
    await app.tap(app.t('reports.compare.yield'))
    await shot('compare-yield')
    await app.tap(app.t('reports.compare.cost'))
    await shot('compare-cost')
    await shootList(walk, app.t('common.crop'), 'crops')
    await shootList(walk, app.t('periods.season'), 'seasons')
  }
}
