import type { Walk } from '@/scripts/screenshots/walk'

async function nobodyYet({ app, shot }: Walk): Promise<void> {
  await app.tap(app.t('home.payWorker'))
  await app.reach(app.t('common.close'))
  await shot('nobody-to-pay')
  await app.tap(app.t('common.close'))
}

async function noDailyWorkers({ app, shot }: Walk): Promise<void> {
  await app.tap(app.t('attendance.monthSheet.title'))
  await app.see(app.t('attendance.sheet.noWorkers'))
  await shot('month-empty')
  await app.back()
}

async function timeAway({ app, shot }: Walk): Promise<void> {
  const { t } = app
  await app.tap(new RegExp(`^${t('common.away')}`))
  await shot('away')
  await app.tap(t('common.delete'))
  await shot('away-delete')
  await app.tap(t('common.cancel'))
  await app.back()
}

/** Those who hold an advance come last on pay day. */
async function recovery({ app, shot }: Walk): Promise<void> {
  const { t } = app
  const sentence = t('workers.payDay.recovery', { earned: '.*', keep: '.*', pay: '.*' })
  const line = app.page.getByTestId(/^pay-/).filter({ hasText: new RegExp(sentence) })
  await app.tap(line.getByRole('checkbox'))
  await app.page.getByRole('textbox', { name: new RegExp(`^${t('workers.payDay.keep')}: `) }).fill('100')
  await shot('pay-day-recovery')
}

export default async function workers(walk: Walk): Promise<void> {
  const { app, book, shot } = walk
  const { t } = app
  const openEdit = async (name: string): Promise<void> => {
    await app.tap(t('common.search'))
    await app.type(t('common.search'), name)
    await app.tap(new RegExp(`^${name}`))
    await app.tap(t('common.edit'))
  }
  const setDay = (label: string, day: string): Promise<void> => app.field(new RegExp(`^${label}`)).fill(day)

  if (!book) await nobodyYet(walk)
  await app.tap(t('tabs.Workers'))
  await shot('list')
  await app.tap(t('workers.add'))
  await shot('new-daily')
  await app.tap(t('workerKinds.contract'))
  await app.tap(t('common.save'))
  await shot('new-contract-problems')
  await app.tap(t('workerKinds.annual'))
  await app.type(t('common.name'), 'Vitthal Jadhav')
  await app.type(t('workers.pay.annual'), '120000')
  await setDay(t('workers.startDate'), '2025-01-01')
  await app.tap(t('workers.salaryPer.month'))
  await shot('new-monthly')
  await app.tap(t('workers.salaryPer.year'))
  await shot('new-annual')
  await app.tap(t('common.save'))
  if (!book) await noDailyWorkers(walk)
  await app.tap(t('workers.add'))
  await app.type(t('common.name'), 'Vitthal Jadhav')
  await shot('namesake')
  await app.back()
  await app.tap(t('form.leave'))

  await app.tap(t('workers.payDay.title'))
  await shot('pay-day')
  if (book) await recovery(walk)
  else await app.tap(t('workers.payDay.tickAll'))
  const amounts = app.page.getByRole('textbox', { name: new RegExp(`^${t('common.amount')}: `) })
  await amounts.first().fill('1,5')
  await app.tap(app.byId('save'))
  await shot('pay-day-problem')
  await amounts.first().fill('100')
  await shot('pay-day-part')
  await amounts.first().fill('99999')
  await app.tap(app.page.getByTestId(/^pay-/).getByRole('button', { name: new RegExp(`: ${t('modes.cash')}$`) }))
  await shot('pay-day-mode')
  await app.tap(t('modes.phonepe'))
  await shot('pay-day-changed')
  await app.tap(app.byId('save'))
  await shot('pay-day-overpayment')
  await app.tap(book ? t('ledger.payment.goOn') : new RegExp(`^${t('ledger.payment.payAnyway', { amount: '.*' })}$`))
  await shot('pay-day-confirm')
  await app.tap(t('common.cancel'))
  await app.back()
  await app.tap(t('form.leave'))

  await openEdit('Vitthal Jadhav')
  await shot('edit')
  await app.type(t('workers.pay.annual'), '150000')
  await app.tap(t('common.save'))
  await shot('rate-question')
  await app.tap(new RegExp(`^${t('workers.rate.newFrom')}`))
  await setDay(t('workers.rate.firstDay'), '2025-04-01')
  await shot('rate-from-a-date')
  await app.tap(t('common.save'))

  await app.tap(t('common.edit'))
  await app.tap(t('workers.leaving.mark'))
  await setDay(t('workers.lastDay'), '2025-05-31')
  await shot('leaving')
  await app.tap(t('workers.leaving.mark'))
  await app.tap(t('common.edit'))
  await shot('left')
  await app.tap(t('workers.back.mark'))
  await shot('coming-back')
  await app.tap(t('workers.back.mark'))

  await app.tap(t('common.edit'))
  const oldest = await app.reach(/^₹1,20,000/)
  await shot('earlier-rates')
  await app.tap(oldest)
  await shot('earlier-rate')
  await app.tap(t('common.delete'))
  await shot('earlier-rate-delete')
  await app.tap(t('common.cancel'))
  await app.back()
  await timeAway(walk)
  await app.tap(t('workers.deleting.label'))
  await shot('delete')
  await app.tap(t('common.cancel'))
  await app.back()
  await app.back()
  await shot('search')
  await app.type(t('common.search'), 'zzz')
  await app.see(t('workers.noMatchHint'))
  await shot('no-matches')
  await app.tap(t('common.close'))
  if (!book) return

  await app.tap(t('workers.filters.left'))
  await shot('list-left')
  await app.tap(t('workers.filters.daily'))
  await app.tap(app.page.getByTestId(/^worker-/))
  await app.tap(t('common.edit'))
  await app.tap(t('workers.deleting.label'))
  await shot('delete-blocked')
  await app.tap(t('common.cancel'))
  await app.goHome()
  await app.tap(t('home.payWorker'))
  await shot('choose-worker')
}
