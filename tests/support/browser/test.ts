import { expect, test as base } from '@playwright/test'

import { App } from './app'
import { printPdf, type Pdf } from './pdf'
import { serveBuild, type Site } from './server'

interface Fixtures {
  /** A new install. Any console error, uncaught error or outside request fails the test. */
  app: App
  pdf: (html: string, name: string) => Promise<Pdf>
}

export const test = base.extend<Fixtures, { site: Site }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const site = await serveBuild()
      await provide(site)
      site.close()
    },
    { scope: 'worker' },
  ],
  app: async ({ context, site }, provide) => {
    const app = new App(context, site.url)
    await provide(app)
    expect(app.problems).toEqual([])
  },
  pdf: ({ browser }, provide) => provide((html, name) => printPdf(browser, html, name)),
})

export { expect }
