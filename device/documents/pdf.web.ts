import { writeExportFile } from '@/device/files/exportFiles'
import { withExtension } from '@/device/files/fileName'
import type { ExportFile, MakePdf, PrintDocument } from '@/device/types'

export const REPEATS_TABLE_HEADERS: boolean = true

const pages = new WeakMap<ExportFile, string>()

/** A script cannot make a browser write a PDF, so the file is the page itself, which prints to the same sheets. */
export const makePdf: MakePdf = async (html, name) => {
  const file = await writeExportFile(withExtension(name, '.html'), 'text/html', async (append) => append(html))
  pages.set(file, html)
  return file
}

export const printDocument: PrintDocument = async (file) => {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: pages.get(file), hidden: true })
  // As on Android, the page runs no script.
  frame.sandbox.add('allow-same-origin', 'allow-modals')
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve)
    document.body.append(frame)
  })
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove())
  frame.contentWindow?.print()
}
