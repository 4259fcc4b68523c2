import range from 'lodash/range'

import { addDays } from '@/domain/days'
import type { Walk } from '@/scripts/screenshots/walk'
import { TODAY } from '@/tests/support/browser/app'
import type { Backup } from '@/tests/support/generateBook'
import { aFarm, anAnimal, anAttendance, aWork, aWorker } from '@/tests/support/records'

import { changeBook as withEverydayNames } from './lists'

/** 200 kinds of work, 2,000 animals, 1,000 workers who all came yesterday, and 30 farms. */
export function changeBook(book: Backup): Backup {
  const small = withEverydayNames(book)
  const work = range(200).map((at) => aWork({ name: `Work ${at + 1}` }))
  const workers = range(1000).map((at) => aWorker({ name: `Worker ${at + 1}` }))
  const added = {
    workCategories: work,
    workers,
    farms: range(30).map((at) => aFarm({ name: `Plot ${at + 1}` })),
    animals: range(2000).map((at) => anAnimal({ name: `Cow ${at + 1}` })),
    attendance: workers.map(({ id }, at) =>
      anAttendance({ workerId: id, date: addDays(TODAY, -1), categoryId: work[at % work.length]?.id }),
    ),
  }
  const tables = Object.entries(added).map(([name, rows]) => [name, [...small[name as keyof typeof added], ...rows]])
  return { ...small, ...Object.fromEntries(tables) }
}

export default async function crowded({ app, book, shot }: Walk): Promise<void> {
  if (!book) return
  const { t, page } = app
  const find = async (name: string, shotName: string): Promise<void> => {
    if ((await app.field(t('common.search')).count()) === 0) await app.tap(t('common.search'))
    await app.type(t('common.search'), name)
    await app.see(name)
    await shot(shotName)
  }

  await app.tap(t('tabs.Farms'))
  await app.byId('farms-ready').waitFor()
  await shot('farms')
  await find('Plot 29', 'farm-found')
  await app.tap(t('tabs.Livestock'))
  await shot('animals', { rows: app.byId('animal-row'), least: 5 })
  await find('Cow 1999', 'animal-found')

  await app.tap(t('tabs.Workers'))
  await shot('workers', { rows: page.getByTestId(/^worker-/), least: 5 })
  await app.tap(t('workers.payDay.title'))
  await shot('pay-day', { rows: page.getByTestId(/^pay-/), least: 5 })
  await find('Worker 999', 'pay-day-found')
  await app.back()
  await app.tap(t('attendance.monthSheet.title'))
  await shot('month', { rows: app.byId('month-grid').getByTestId(/^month-/), least: 7 })
  await find('Worker 999', 'month-found')
  await app.back()

  await app.tap(t('common.attendance'))
  await shot('attendance', { rows: page.getByTestId(/^mark-/), least: 6 })
  await app.tap(t('common.more'))
  await page.getByRole('dialog').waitFor()
  await find('Work 199', 'work-found')
  await app.tap(page.getByRole('dialog').getByRole('radio', { name: 'Work 199' }))
  await find('Worker 999', 'attendance-found')
  await app.reload()

  await app.tap(t('tabs.Reports'))
  await app.tap(new RegExp(`^${t('reports.labour.title')}`))
  await app.reach(t('common.more'))
  await shot('labour')
  await app.goHome()
  await app.tap(t('kinds.expense'))
  await app.tap(new RegExp(`^${t('money.link')}: `))
  await page.getByRole('dialog').waitFor()
  await find('Cow 1999', 'link-found')
}
