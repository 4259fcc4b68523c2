import type { Walk } from '@/scripts/screenshots/walk'

async function putOnCredit({ app }: Walk, name: string): Promise<void> {
  const { t } = app
  await app.tap(t('parties.onCredit'))
  const nameBox = app.field(t('common.name'))
  await nameBox.or(app.control(t('parties.newName'))).waitFor()
  if (!(await nameBox.isVisible())) await app.tap(t('parties.newName'))
  await nameBox.fill(name)
  await app.tap(t('common.add'))
}

async function sale(walk: Walk): Promise<void> {
  const { app, shot } = walk
  const { t } = app
  await app.tap(t('kinds.income'))
  await app.tap(app.byId('link'))
  await app.tap(new RegExp(`^${t('common.noFarm')}`))
  await app.tap(t('categories.cropSale'))
  await app.tap(t('money.parts.quantity'))
  await app.type(t('common.quantity'), '12')
  await app.type(t('money.rate'), '4600')
  await app.tap(t('units.quintal'))
  await shot('quantity')
  await app.tap(t('money.parts.cuts'))
  await app.type(t('categories.marketCharges'), '552+180')
  await app.byId('after-cuts').scrollIntoViewIfNeeded()
  await shot('cuts')
  await putOnCredit(walk, 'Agrawal Traders')
  await app.type(t('money.spot.income'), '30000')
  await app.byId('credit-left').scrollIntoViewIfNeeded()
  await shot('credit')
  await app.tap(app.byId('save'))
  await app.tap(app.byId('entry').first())
  await app.tap(t('common.delete'))
  await shot('delete')
  await app.tap(t('common.cancel'))
  await app.back()
}

async function purchase({ app, book, shot }: Walk): Promise<void> {
  const { t } = app
  await app.tap(t('kinds.expense'))
  await app.tap(app.byId('link'))
  await app.tap(new RegExp(`^${t('common.noFarm')}`))
  await shot('plain')
  await app.type(t('common.amount'), '1,00,00,000')
  await app.tap(t('common.more'))
  await shot('more')
  await app.tap(t('money.categories.add'))
  await app.type(t('money.categories.name'), 'Mulching paper')
  await shot('new-category')
  await app.tap(t('common.add'))
  if (book) {
    await app.tap(t('money.parts.shares'))
    for (const at of [0, 1]) await app.tap(app.page.getByRole('checkbox').nth(at))
    await shot('shares')
    await app.tap(t('money.shares.typed'))
    await app.page.getByRole('textbox').nth(1).fill('500')
    await app.tap(app.byId('save'))
    await shot('shares-typed')
    await app.tap(t('money.shares.equal'))
  }
  await app.tap(app.byId('save'))
}

export default async function bills(walk: Walk): Promise<void> {
  const { app, shot } = walk
  await sale(walk)
  await purchase(walk)
  await app.tap(app.t('common.settings'))
  await app.tap(app.t('money.categories.title'))
  await shot('own-categories')
}
