import type { Walk } from '@/scripts/screenshots/walk'
import type { Backup } from '@/tests/support/generateBook'

const DRAFT_WRITTEN_MS = 600

/** The counts are for everyday names. One of forty letters wraps and takes a second row's room, rather than be cut. */
export function changeBook(small: Backup): Backup {
  const workers = small.workers.map((one) => ({ ...one, name: one.name.split(' ').slice(-2).join(' ') }))
  return { ...small, workers }
}

/** The lists that a farmer opens every day, and how many rows each must show on opening. */
export default async function lists({ app, book, shot }: Walk): Promise<void> {
  if (!book) return
  const { t, page } = app
  const dues = app.byId('home-dues').or(app.byId('home-livestock')).or(app.byId('home-credit'))
  await app.tap(t('kinds.expense'))
  await app.type(t('common.amount'), '250')
  await page.waitForTimeout(DRAFT_WRITTEN_MS)
  await app.reload()
  await app.see(t('form.draftTitle'))
  // Large text puts the quick-adds first, and the dues a scroll away.
  await shot('home-with-notice', { rows: dues, least: 3, leastIfLarge: 0 })

  await app.tap(app.byId('home-credit'))
  await shot('parties', { rows: app.byId('party-row'), least: 5 })
  await app.tap(app.byId('party-row'))
  await shot('party-ledger', { rows: app.byId('ledger-line'), least: 5 })
  await app.goHome()

  await app.tap(t('tabs.Workers'))
  await shot('workers', { rows: page.getByTestId(/^worker-/), least: 5 })

  await app.tap(t('common.attendance'))
  await shot('attendance', { rows: page.getByTestId(/^mark-/), least: 6 })
  await page
    .getByTestId(/^mark-/)
    .first()
    .evaluate((row) => {
      const list = row.closest('[data-testid="sheet-list"]')
      const pinned = list?.querySelector('[data-testid="sheet-columns"]')
      list?.scrollBy(0, (pinned?.getBoundingClientRect().top ?? 0) - list.getBoundingClientRect().top)
    })
  await shot('attendance-scrolled', { rows: page.getByTestId(/^mark-/), least: 8 })
  await app.back()

  await app.tap(t('attendance.monthSheet.title'))
  await shot('month', { rows: app.byId('month-grid').getByTestId(/^month-/), least: 7 })
  await app.back()

  await app.tap(t('workers.payDay.title'))
  await shot('pay-day', { rows: page.getByTestId(/^pay-/), least: 5 })
  await app.back()

  await app.tap(t('common.search'))
  await app.type(t('common.search'), 'Sunita Pawar')
  await app.tap(/^Sunita Pawar/)
  await shot('ledger', { rows: app.byId('ledger-line'), least: 5 })
}
