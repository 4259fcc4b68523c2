import { shootList, type Walk } from '@/scripts/screenshots/walk'
import type { App } from '@/tests/support/browser/app'

async function scrollLines(app: App, top: number): Promise<void> {
  await app.byId('ledger-lines').evaluate((list, to) => (list.scrollTop = to), top)
}

async function leave(app: App): Promise<void> {
  await app.back()
  await app.tap(app.t('form.leave'))
}

async function anotherJob({ app, shot }: Walk): Promise<void> {
  await app.tap(app.t('ledger.otherEntry'))
  await app.tap(new RegExp(`^${app.t('ledger.anotherJob')}`))
  await app.type(app.t('common.amount'), '8000')
  await shot('another-job')
  await leave(app)
}

async function daysOff({ app, shot }: Walk): Promise<void> {
  await app.tap(app.t('ledger.otherEntry'))
  await app.tap(new RegExp(`^${app.t('ledger.lines.daysOff')}`))
  await app.type(app.t('ledger.daysOff.days'), '3')
  await shot('days-off')
  await leave(app)
}

async function editAdjustment({ app, shot }: Walk): Promise<void> {
  const { t } = app
  await app.tap(app.byId('ledger-line').filter({ hasText: t('adjustmentKinds.deduction') }))
  await app.field(t('common.amount')).waitFor()
  await shot('adjustment-edit')
  await app.tap(t('common.delete'))
  await shot('adjustment-delete')
  await app.tap(t('common.cancel'))
  await app.back()
}

async function otherLedgers(walk: Walk): Promise<void> {
  const { app, book, shot } = walk
  const workers = book?.workers ?? []
  const others = {
    'long-name': workers[1],
    annual: workers.find(({ kind }) => kind === 'annual'),
    contract: workers.find(({ kind }) => kind === 'contract'),
    left: workers.find(({ active }) => !active),
  }
  for (const [name, worker] of Object.entries(others)) {
    if (!worker) continue
    await app.back()
    if (name === 'left') await app.tap(app.t('workers.filters.left'))
    await app.type(app.t('common.search'), worker.name)
    await app.tap(app.byId(`worker-${worker.id}`))
    await shot(name)
    if (name === 'annual') await daysOff(walk)
    if (name === 'contract') await anotherJob(walk)
  }
}

export default async function ledger(walk: Walk): Promise<void> {
  const { app, book, shot } = walk
  const { t } = app
  await app.tap(t('tabs.Workers'))
  if (!book) {
    await app.tap(t('workers.add'))
    await app.type(t('common.name'), 'Sunita Pawar')
    await app.type(t('workers.pay.daily'), '400')
    await app.tap(t('common.save'))
  }
  await app.tap(t('common.search'))
  await app.type(t('common.search'), 'Sunita Pawar')
  await app.tap(/Sunita Pawar/)
  await shot('ledger')

  await app.tap(t('ledger.pay'))
  await shot('payment')
  await app.type(t('common.amount'), '100')
  await shot('part-payment')
  const advance = app.page.getByRole('switch', { name: t('common.advance') })
  await app.tap(advance)
  await shot('advance')
  await app.tap(advance)
  await app.type(t('common.amount'), '10000000')
  await app.tap(t('common.save'))
  await shot('overpayment')
  await app.tap(t('ledger.payment.payAnyway', { amount: '₹1,00,00,000.00' }))
  await app.byId('toast').first().waitFor()
  await shot('largest-advance')
  await app.tap(app.byId('ledger-line').filter({ hasText: '−₹1,00,00,000.00' }))
  await shot('payment-edit')
  await app.tap(t('common.delete'))
  await shot('payment-delete')
  await app.tap(app.page.getByRole('dialog').getByRole('button', { name: t('common.delete') }))

  await app.tap(t('ledger.otherEntry'))
  await shot('other-entry')
  await app.tap(new RegExp(`^${t('adjustmentKinds.extra')}`))
  await shot('extra')
  await app.tap(t('ledger.extra.piece'))
  await app.type(t('common.quantity'), '42')
  await app.type(t('ledger.extra.rate'), '10')
  await shot('piece-work')
  await shootList(walk, t('common.unit'), 'units')
  await app.tap(t('seededWork.harvesting'))
  await shot('piece-work-place')
  if (book) await shootList(walk, t('common.farmAndCrop'), 'farm-and-crop')
  await app.tap(t('common.save'))

  for (const title of ['adjustmentKinds.deduction', 'adjustmentKinds.repayment', 'ledger.opening.title'] as const) {
    await app.tap(t('ledger.otherEntry'))
    await app.tap(new RegExp(`^${t(title)}`))
    await app.type(t('common.amount'), title === 'adjustmentKinds.repayment' ? '9000000' : '150')
    await shot(title.replace(/\W/g, '-'))
    await app.tap(t('common.save'))
    if (title !== 'adjustmentKinds.repayment') continue
    await shot('more-than-was-paid')
    await app.tap(t('ledger.payment.changeAmount'))
    await leave(app)
  }

  await app.byId('toast').first().waitFor({ state: 'hidden' })
  await scrollLines(app, 170)
  await shot('lines')
  await editAdjustment(walk)
  await app.tap(t('ledger.showTotals'))
  await scrollLines(app, 110)
  await shot('totals')
  await app.tap(app.byId('period'))
  await app.tap(t('periods.month'))
  await scrollLines(app, 110)
  await shot('month')
  await otherLedgers(walk)
}
