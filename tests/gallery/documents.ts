import type { Walk } from '@/scripts/screenshots/walk'

export default async function documents({ app, book, shot }: Walk): Promise<void> {
  const { t } = app
  await app.tap(t('tabs.Reports'))
  await app.tap(t('reports.statement'))
  await app.see(t('documents.sharePdf'))
  await shot('all-workers')

  if (book) {
    await app.tap(`${t('documents.worker')}: ${t('documents.allWorkers')}`)
    await app.see(t('documents.ownPages'))
    await shot('choose-worker')
    await app.tap(/Ramchandra/)
    await app.see(t('documents.closingBalance'))
    await shot('one-worker')
  }

  await app.back()
  await app.tap(t('reports.financial'))
  await app.see(t('documents.sharePdf'))
  await shot('financial')
  await app.tap(t('common.saveToFolder'))
  await app.see(t('common.savedToFiles'))
  await shot('saved')

  await app.back()
  await app.tap(t('reports.sheets.title'))
  await app.see(t('reports.sheets.share'))
  await shot('spreadsheets')
}
