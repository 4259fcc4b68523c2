// Renders every icon in assets/ from assets/logo.svg. Run: npm run icons
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { chromium } from '@playwright/test'

import { expo } from '@/app.json'
import { launchOptions } from '@/tests/support/browser/chromium'

const ASSETS = path.join(__dirname, '../assets')
const MARK = readFileSync(path.join(ASSETS, 'logo.svg'), 'utf8').replace(/<\/?svg[^>]*>/g, '')
const GREEN = expo.android.adaptiveIcon.backgroundColor

// The mark is drawn on Android's 108-unit canvas, of which a launcher shows the middle 72.
const WHOLE_CANVAS = '0 0 108 108'
const LAUNCHER_CROP = '17 16 74 74'

const onGreen = (cornerRadius: number): string =>
  `<rect x="17" y="16" width="74" height="74" rx="${cornerRadius}" fill="${GREEN}"/>${MARK}`

// Android tints this one by its alpha alone.
const SILHOUETTE = `
  <style>mask > path { fill: white; stroke: none } mask > path[stroke] { stroke: white } .ink { stroke: black }</style>
  <mask id="mark">${MARK}</mask>
  <rect width="108" height="108" mask="url(#mark)"/>`

const ICONS = [
  { file: 'icon.png', pixels: 1024, viewBox: LAUNCHER_CROP, drawing: onGreen(0) },
  { file: 'adaptive-icon.png', pixels: 432, viewBox: WHOLE_CANVAS, drawing: MARK },
  { file: 'monochrome-icon.png', pixels: 432, viewBox: WHOLE_CANVAS, drawing: SILHOUETTE },
  { file: 'splash.png', pixels: 576, viewBox: LAUNCHER_CROP, drawing: onGreen(37) },
  { file: 'favicon.png', pixels: 96, viewBox: LAUNCHER_CROP, drawing: onGreen(16) },
]

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions())
  try {
    const page = await browser.newPage()
    for (const { file, pixels, viewBox, drawing } of ICONS) {
      await page.setViewportSize({ width: pixels, height: pixels })
      await page.setContent(`<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${drawing}</svg>`)
      await page.screenshot({ path: path.join(ASSETS, file), omitBackground: true })
    }
  } finally {
    await browser.close()
  }
}

void drawIcons()
