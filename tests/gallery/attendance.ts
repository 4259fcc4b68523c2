import type { Walk } from '@/scripts/screenshots/walk'
import type { App } from '@/tests/browser/support/app'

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
  await app.tap(t('common.cancel'))
  await app.tap(t('attendance.work.add'))
  await app.tap(t('common.add'))
  await shot('category-name')
  await app.tap(t('common.cancel'))

  if (!book) return
  await openMonthSheet(app)
  await shot('month')
  await app.tap(new RegExp(` · ${t('statuses.present')}$`))
  await shot('day')
}
