import { parse } from 'csv-parse/sync'

import type { App } from './app'

interface Shared {
  name: string
  /** The page that a phone would print to a PDF. */
  html: string
}

/** Taps the button and gives what reached the share sheet. Desktop Chromium has none, so this stands in for it. */
async function shareFile(app: App, button: string): Promise<{ name: string; text: string }> {
  const sheet = await app.page.evaluateHandle(() => ({
    opened: new Promise<ShareData>((resolve) =>
      Object.assign(navigator, { canShare: () => true, share: async (data: ShareData) => resolve(data) }),
    ),
  }))
  await app.tap(button)
  return sheet.evaluate(async ({ opened }) => {
    const [file] = (await opened).files ?? []
    if (!file) throw new Error('No file was shared')
    return { name: file.name, text: await file.text() }
  })
}

export async function sharePdf(app: App): Promise<Shared> {
  const { name, text } = await shareFile(app, app.t('documents.sharePdf'))
  return { name, html: text }
}

/** The rows of the spreadsheet that is chosen, each by its column headings. */
export async function shareSpreadsheet(app: App): Promise<Record<string, string>[]> {
  return parse((await shareFile(app, app.t('reports.sheets.share'))).text, { bom: true, columns: true })
}
