import type { Walk } from '@/scripts/screenshots/walk'
import type { App } from '@/tests/support/browser/app'
import { PICKING } from '@/tests/support/generate/piecework'

/** The work may be a chip already, and is always in the list under "More". */
async function chooseWork(app: App, name: string): Promise<void> {
  await app.tap(app.t('common.more'))
  await app.tap(app.page.getByRole('dialog').getByRole('radio', { name }))
}

const inDialog = (app: App, name: string): Promise<void> =>
  app.tap(app.page.getByRole('dialog').getByRole('button', { name }))

async function gangAndPicking({ app, shot }: Walk): Promise<void> {
  const { t, page } = app
  const women = page.getByRole('textbox', { name: t('attendance.gang.women') })
  const gang = page.getByTestId(/^mark-/).filter({ has: women })
  await (await app.reach(women)).fill('14.3')
  await shot('gang-bad-heads')
  await women.fill('14')
  await app.tap(gang.getByRole('button').first())
  await shot('gang-day')
  await app.tap(t('common.cancel'))

  await chooseWork(app, PICKING.name)
  const weights = page.getByPlaceholder(t('units.kg'))
  await weights.nth(0).fill('37.5')
  await weights.nth(1).fill('12.5+14')
  await shot('picking')
  await app.tap(app.byId('crew-wage'))
  await shot('picking-rate')
  await app.tap(t('common.cancel'))
  await app.tap(t('common.save'))
  await shot('wage-as-well')
  await app.tap(t('common.cancel'))
}

async function sheetWithWorkers(walk: Walk): Promise<void> {
  const { app, shot } = walk
  const { t } = app
  const cancel = (): Promise<void> => app.tap(t('common.cancel'))

  await app.tap(t('periods.previous'))
  await shot('sheet-yesterday')
  await app.tap(t('attendance.clear.action'))
  await shot('clear')
  await cancel()
  await app.tap(t('periods.next'))
  await app.tap(t('statuses.half'))
  await app.tap(t('common.save'))
  await shot('sheet-work-missing')
  await chooseWork(app, t('seededWork.spraying'))
  await shot('sheet-work-chosen')
  await app.tap(t('attendance.sheet.allPresent'))
  await app.tap(app.byId('crew-wage'))
  await shot('crew-wage')
  await app.type(t('common.amount'), '550')
  await app.tap(t('common.ok'))
  await shot('wage-for-whom')
  await inDialog(app, '₹')
  await shot('sheet-marked')
  await chooseWork(app, t('seededWork.sowing'))
  await shot('work-for-whom')
  await cancel()
  await app.tap(app.page.getByTestId(/^mark-/).getByRole('button', { name: '₹550' }))
  await shot('row')
  await app.tap(t('attendance.day.addSecond'))
  await shot('second-work')
  await cancel()
  await gangAndPicking(walk)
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
