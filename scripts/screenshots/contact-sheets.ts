import { readFileSync } from 'node:fs'
import { basename } from 'node:path'

import type { Browser } from '@playwright/test'
import chunk from 'lodash/chunk'
import escape from 'lodash/escape'

import { SCREEN } from '@/tests/support/browser/chromium'

const COLUMNS = 4
const GAP = 12

const STYLE = `
  body { margin: 0; padding: ${GAP}px; background: dimgray; color: white; font: 15px sans-serif;
    display: grid; grid-template-columns: repeat(${COLUMNS}, ${SCREEN.width}px); gap: ${GAP}px }
  figure { margin: 0 }
  img { display: block; width: 100%; margin-top: 4px }`

function figure(path: string): string {
  const source = `data:image/png;base64,${readFileSync(path, 'base64')}`
  return `<figure>${escape(basename(path, '.png'))}<img src="${source}"></figure>`
}

/** Lays pictures side by side, a few rows to a file, as PATH-1.png and so on. */
export async function drawSheets(browser: Browser, pictures: string[], rows: number, path: string): Promise<void> {
  const page = await browser.newPage({
    viewport: { width: COLUMNS * (SCREEN.width + GAP) + GAP, height: SCREEN.height },
  })
  for (const [index, sheet] of chunk(pictures, rows * COLUMNS).entries()) {
    await page.setContent(`<!doctype html><style>${STYLE}</style>${sheet.map(figure).join('')}`)
    await page.screenshot({ path: `${path}-${index + 1}.png`, fullPage: true })
  }
  await page.close()
}
