import { File } from 'expo-file-system'
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print'
import { Platform } from 'react-native'

import { PAPER } from '@/device/documents/pageSize'
import { cachedExport, deleteQuietly } from '@/device/files/cache'
import { safeFileName, withExtension } from '@/device/files/fileName'
import type { ExportFile, MakePdf, PrintDocument } from '@/device/types'
import { nullIfDismissed, unlessBusy } from '@/device/unlessBusy'

/** WebKit prints a table's header once and cuts rows at the page's end, so there a template starts a table per page. */
export const REPEATS_TABLE_HEADERS: boolean = Platform.OS !== 'ios'

const RENDER_TIMEOUT_MS = 120_000

const PAGE: FilePrintOptions = {
  width: PAPER.width,
  height: PAPER.height,
  margins: { top: PAPER.margin, right: PAPER.margin, bottom: PAPER.margin, left: PAPER.margin },
  // Otherwise Android scales the page's text by the phone's font size.
  textZoom: 100,
}

function withTimeout<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The PDF was not ready in time')), RENDER_TIMEOUT_MS)
    work.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

async function render(html: string, name: string): Promise<ExportFile> {
  const rendered = new File((await withTimeout(printToFileAsync({ ...PAGE, html }))).uri)
  try {
    await rendered.move(cachedExport(name), { overwrite: true })
  } catch (error) {
    deleteQuietly(rendered)
    throw error
  }
  return { name, mimeType: 'application/pdf' }
}

// Two renders at once can hang, so each waits for the one before it.
let lastRender: Promise<unknown> = Promise.resolve()

export const makePdf: MakePdf = (html, name) => {
  const result = lastRender.then(() => render(html, safeFileName(withExtension(name, '.pdf'))))
  lastRender = result.catch(() => undefined)
  return result
}

// Given HTML, Android's print can lose its page and never answer. Given a finished file, it has nothing to wait for.
export const printDocument: PrintDocument = unlessBusy(undefined, async ({ name }) => {
  await printAsync({ uri: cachedExport(name).uri }).catch(nullIfDismissed)
})
