// npm run screenshots:docs
import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { chromium, type Browser, type Page } from '@playwright/test'

import type { Language } from '@/domain/choices'
import { runCommand } from '@/scripts/command-line'
import { settle } from '@/scripts/screenshots/in-page'
import { App } from '@/tests/support/browser/app'
import { launchOptions, PHONE, SCREEN } from '@/tests/support/browser/chromium'
import { serveBuild } from '@/tests/support/browser/server'

import { BOOK, TODAY } from './book'
import { TOURS, type Tour } from './tours'

const FOLDER = join('docs', 'images')
/** Sharp at the width that the docs show, and small enough to keep in Git. */
const PIXEL_RATIO = 1.5

/** Asks Chromium itself, which also writes WebP, at a quarter of a PNG's size. */
async function savePicture(page: Page, file: string): Promise<void> {
  const session = await page.context().newCDPSession(page)
  const { data } = await session.send('Page.captureScreenshot', {
    format: file.endsWith('.webp') ? 'webp' : 'png',
    quality: 85,
    clip: { x: 0, y: 0, ...SCREEN, scale: PIXEL_RATIO },
  })
  writeFileSync(join(FOLDER, file), data, 'base64')
}

/** Each tour has an install of its own, so that what one leaves unsaved is in no other's pictures. */
async function photograph(browser: Browser, url: string, language: Language, tour: Tour): Promise<string[]> {
  const context = await browser.newContext(PHONE)
  const app = new App(context, url)
  await app.open({ language, today: TODAY, book: BOOK })
  await tour(app, async (file) => {
    await app.byId('toast').first().waitFor({ state: 'hidden' })
    await app.page.evaluate(settle)
    await savePicture(app.page, file)
  })
  await context.close()
  return app.problems
}

runCommand(async () => {
  const browser = await chromium.launch(launchOptions())
  const site = await serveBuild()
  try {
    rmSync(FOLDER, { recursive: true, force: true })
    mkdirSync(FOLDER)
    const problems: string[] = []
    for (const tour of TOURS) problems.push(...(await photograph(browser, site.url, 'en', tour)))
    problems.push(...(await photograph(browser, site.url, 'mr', (_, shot) => shot('home-mr.png'))))
    console.log(`The pictures are in ${FOLDER}.`)
    return problems
  } finally {
    site.close()
    await browser.close()
  }
})
