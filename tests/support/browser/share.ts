import type { App } from './app'

export interface Shared {
  name: string
  /** The page that a phone would print to a PDF. */
  html: string
}

/** Taps Share PDF and gives what reached the share sheet. Desktop Chromium has none, so this stands in for it. */
export async function sharePdf(app: App): Promise<Shared> {
  const sheet = await app.page.evaluateHandle(() => ({
    opened: new Promise<ShareData>((resolve) =>
      Object.assign(navigator, { canShare: () => true, share: async (data: ShareData) => resolve(data) }),
    ),
  }))
  await app.tap(app.t('documents.sharePdf'))
  return sheet.evaluate(async ({ opened }) => {
    const [file] = (await opened).files ?? []
    if (!file) throw new Error('No file was shared')
    return { name: file.name, html: await file.text() }
  })
}
