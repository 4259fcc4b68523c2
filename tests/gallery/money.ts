import { shootList, type Walk } from '@/scripts/screenshots/walk'
import { firstCategory } from '@/tests/support/browser/categories'

async function income({ app, shot }: Walk): Promise<void> {
  const { t } = app
  await app.tap(t('kinds.income'))
  await app.field(t('common.amount')).waitFor()
  await shot('income')
  await app.tap(app.byId('link'))
  await app.tap(app.page.getByRole('radio', { name: t('species.cow') }).filter({ hasText: t('money.wholeSpecies') }))
  await app.type(t('common.amount'), '4200')
  await app.tap(t('categories.milk'))
  await app.type(t('common.quantity'), '120')
  await app.tap(t('units.litre'))
  await shot('milk-sale')
  await app.back()
  await app.reach(t('form.leave'))
  await shot('leave')
  await app.tap(t('form.leave'))
}

async function filters(walk: Walk): Promise<void> {
  const { app, book, shot } = walk
  const { t } = app
  await app.tap(t('money.filters'))
  await shot('filters')
  await shootList(walk, t('common.category'), 'categories')
  if (book) await shootList(walk, t('common.farm'), 'farms')
  await app.tap(t('money.filters'))
}

export default async function money(walk: Walk): Promise<void> {
  const { app, book, shot } = walk
  const { t } = app
  await shot('home')
  await income(walk)

  await app.tap(t('kinds.expense'))
  await app.tap(app.byId('save'))
  await shot('form-unfilled')
  await app.tap(app.byId('link'))
  await shot('links')
  await app.tap(new RegExp(`^${t('common.noFarm')}`))
  await app.type(t('common.amount'), '10000000')
  await app.tap(firstCategory(app))
  await shot('form')
  await app.tap(t('common.more'))
  await app.tap(app.page.getByRole('dialog').getByRole('radio', { name: t('categories.labour') }))
  await shot('form-labour')

  await app.page.waitForTimeout(600)
  await app.reload()
  await app.reach(t('home.continue'))
  await shot('home-draft')
  await app.tap(t('home.discard'))
  await shot('discard')
  await app.tap(t('common.cancel'))
  await app.tap(t('home.continue'))
  await app.reach(t('form.startAfresh'))
  await shot('form-draft')
  await app.tap(app.byId('save'))

  await app.tap(t('common.seeAll'))
  await app.byId('entries-net').waitFor()
  await shot('entries')
  await filters(walk)
  await app.tap(app.byId('entry').first())
  await app.tap(t('common.delete'))
  await shot('delete')
  await app.tap(t('common.cancel'))
  await app.back()
  await app.type(t('common.search'), 'zzz')
  await app.see(t('common.noMatches'))
  await shot('no-matches')

  if (!book) return
  await app.setToday('2025-07-01')
  await app.reload()
  await app.text(t('home.wrongDateTitle')).scrollIntoViewIfNeeded()
  await shot('home-wrong-date')
}
