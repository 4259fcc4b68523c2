import type { Walk } from '@/scripts/screenshots/walk'

async function addShop({ app, shot }: Walk): Promise<void> {
  const { t } = app
  await app.tap(t('parties.add'))
  await shot('form')
  await app.type(t('common.name'), 'Shah Traders')
  await app.type(t('parties.opening.amount'), '10000000')
  await shot('form-filled')
  await app.type(t('common.note'), 'Wadi')
  await app.type(t('parties.phone'), '9876543210')
  await app.tap(t('common.save'))
  await app.byId('ledger-line').waitFor()
  await shot('new-ledger')
}

async function payments({ app, shot }: Walk): Promise<void> {
  const { t } = app
  await app.tap(t('ledger.otherEntry'))
  await shot('other-entry')
  await app.tap(t('parties.loans.paid'))
  await app.type(t('common.amount'), '5000')
  await shot('loan')
  await app.tap(t('common.save'))
  await app.tap(t('ledger.pay'))
  await app.type(t('common.amount'), '10000000')
  await app.tap(t('common.save'))
  await shot('turns-round')
  await app.tap(t('ledger.payment.changeAmount'))
  await app.type(t('common.amount'), '9990000')
  await shot('part-payment')
  await app.tap(t('parties.forgive.rest'))
  await shot('forgive')
  await app.tap(t('parties.forgive.confirm'))
  await app.tap(t('ledger.showTotals'))
  await shot('totals')
  await app.tap(t('common.edit'))
  await shot('edit')
  await app.tap(t('common.delete'))
  await shot('archive')
  await app.tap(app.page.getByRole('dialog').getByRole('button', { name: t('parties.archive') }))
  await app.tap(t('parties.archived'))
  await shot('archived')
  await app.tap(t('common.all'))
}

export default async function parties(walk: Walk): Promise<void> {
  const { app, book, shot } = walk
  const { t } = app
  await app.tap(t('home.payWorker'))
  await app.reach(t('common.close'))
  await shot('who-to-pay')
  if (book) await app.type(t('common.search'), t('parties.addAny'))
  await app.tap(t('parties.addAny'))
  await app.type(t('common.name'), 'Credit society')
  await shot('new-name')
  await app.tap(t('common.cancel'))

  await app.tap(t('common.settings'))
  await app.tap(t('parties.parties'))
  await shot('list')
  await addShop(walk)
  await payments(walk)
  if (!book) return

  for (const [index, name] of ['shop', 'trader', 'dairy', 'lender'].entries()) {
    await app.tap(app.byId('party-row').filter({ hasText: book.parties[index].name }).first())
    await app.byId('ledger-line').first().waitFor()
    await shot(name)
    if (name === 'dairy') {
      await app.tap(t('common.share'))
      await app.byId('paper-summary').waitFor()
      await shot('statement')
      await app.back()
    }
    await app.back()
  }
  await app.goHome()
  await shot('home')
  await app.tap(t('common.seeAll'))
  await app.type(t('common.search'), 'Shah')
  await app.byId('entries-income-on-credit').waitFor()
  await shot('day-book')
}
