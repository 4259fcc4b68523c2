import { execFileSync } from 'node:child_process'
import { mkdirSync, readdirSync, rmSync } from 'node:fs'
import { join } from 'node:path'

import type { Browser } from '@playwright/test'

export interface Pdf {
  path: string
  /** Laid out as on paper. */
  text: string
  pages: string[]
  /** Draws each page as a PNG beside the PDF, and gives their paths. */
  pictures: () => string[]
}

/** Prints a document as Android's WebView does, on A4 with scripts off, to out/pdf/NAME/. Needs poppler-utils. */
export async function printPdf(browser: Browser, html: string, name: string): Promise<Pdf> {
  const folder = join('out', 'pdf', name)
  const path = join(folder, 'document.pdf')
  rmSync(folder, { recursive: true, force: true })
  mkdirSync(folder, { recursive: true })

  const page = await browser.newPage({ javaScriptEnabled: false })
  await page.setContent(html)
  await page.pdf({ path, format: 'A4', preferCSSPageSize: true, printBackground: true })
  await page.close()

  const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8', maxBuffer: Infinity })
  const pictures = (): string[] => {
    execFileSync('pdftoppm', ['-png', '-r', '80', path, join(folder, 'page')])
    return readdirSync(folder)
      .filter((file) => file.endsWith('.png'))
      .map((file) => join(folder, file))
  }
  return { path, text, pages: text.split('\f').slice(0, -1), pictures }
}
