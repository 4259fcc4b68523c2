import type { Walk } from '@/scripts/screenshots/walk'
import type { App } from '@/tests/support/browser/app'

async function sheetWithWorkers({ app, shot }: Walk): Promise<void> {
  const { t } = app
  const cancel = (): Promise<void> => app.tap(t('common.cancel'))

  await app.tap(t('periods.previous'))
  await shot('sheet-yesterday')
  await app.tap(t('periods.next'))
  await app.tap(t('statuses.half'))
  await app.tap(t('common.save'))
  await shot('sheet-work-missing')
  await app.tap(t('seededWork.spraying'))
  await shot('sheet-work-chosen')
  await app.tap(t('attendance.sheet.allPresent'))
  await app.tap(app.byId('crew-wage'))
  await shot('crew-wage')
  await app.type(t('common.amount'), '550')
  await app.tap(t('common.ok'))
  await shot('wage-for-whom')
  await app.tap(app.page.getByRole('dialog').getByRole('button', { name: '₹' }))
  await app.tap(app.byId('crew-place'))
  await app.tap(app.page.getByRole('dialog').getByRole('radio').nth(1))
  await app.tap(app.page.getByRole('dialog').getByRole('button', { name: '₹' }))
  await shot('sheet-marked')
  await app.tap(t('seededWork.sowing'))
  await shot('work-for-whom')
  await cancel()
  await app.reach(app.page.getByTestId(/^mark-/).nth(3))
  await shot('sheet-rows')
  await app.tap(app.page.getByTestId(/^mark-/).getByRole('button'))
  await shot('row')
  await cancel()
  await app.tap(t('periods.previous'))
  await shot('unsaved')
  await app.tap(t('attendance.sheet.dropAndGo'))
}

async function openMonthSheet(app: App): Promise<void> {
  await app.goHome()
  await app.tap(app.tabs().nth(3))
  await app.tap(app.t('attendance.monthSheet.title'))
}

async function renameAndBringBack({ app, shot }: Walk): Promise<void> {
  const { t } = app
  const answer = (label: string): Promise<void> =>
    app.tap(app.page.getByRole('dialog').getByText(label, { exact: true }))
  await answer(t('attendance.work.rename'))
  await shot('category-rename')
  await app.tap(t('common.cancel'))
  await app.tap(t('seededWork.sowing'))
  await answer(t('attendance.work.archive'))
  await app.byId('toast').first().waitFor()
  await shot('categories-archived')
  await app.tap(t('seededWork.sowing'))
  await shot('category-bring-back')
  await answer(t('attendance.work.bringBack'))
  await app.see(t('attendance.work.broughtBack'))
}

/** The empty app reaches the month sheet and pay day through a worker who has no days yet. */
async function nothingYet({ app, shot }: Walk): Promise<void> {
  const { t } = app
  await app.goHome()
  await app.tap(t('tabs.Workers'))
  await app.tap(t('workers.add'))
  await app.type(t('common.name'), 'Sunita Pawar')
  await app.type(t('workers.pay.daily'), '400')
  await app.tap(t('common.save'))
  await app.tap(t('workers.payDay.title'))
  await app.see(t('workers.payDay.nobodyOwed'))
  await shot('nobody-owed')
  await openMonthSheet(app)
  await shot('month-unmarked')
}

export default async function attendance(walk: Walk): Promise<void> {
  const { app, book, shot } = walk
  const { t } = app

  await app.tap(t('common.attendance'))
  await shot('sheet')
  if (book) await sheetWithWorkers(walk)

  await app.tap(t('attendance.work.title'))
  await shot('categories')
  await app.tap(t('seededWork.sowing'))
  await shot('category')
  await renameAndBringBack(walk)
  await app.tap(t('attendance.work.add'))
  await app.tap(t('common.add'))
  await shot('category-name')
  await app.tap(t('common.cancel'))

  if (!book) return nothingYet(walk)
  await openMonthSheet(app)
  await app.byId('toast').first().waitFor({ state: 'hidden' })
  await shot('month')
  await app.tap(new RegExp(` · ${t('statuses.present')}$`))
  await shot('day')
}
