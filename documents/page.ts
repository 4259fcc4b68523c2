import { html, type Content } from '@/documents/html'
import { STYLES } from '@/documents/styles'
import type { Language } from '@/domain/choices'
import type { Day } from '@/domain/days'
import type { Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

/** What every template needs beside its own figures. */
export interface Context {
  t: Translate
  language: Language
  today: Day
  directory: Directory
  /** Whether whatever prints the page repeats a table's header by itself. */
  repeatsHeaders: boolean
}

export interface Printable {
  html: string
  fileName: string
}

/** A file is searched for with ordinary spaces, not the no-break ones of a date. */
export const documentName = (names: readonly string[]): string => names.join(' - ').replace(/\u00a0/g, ' ')

/** Each section starts a new page. `names` say what the document is, most telling first, and become its file name. */
export function paper({ language }: Context, names: readonly string[], sections: readonly Content[]): Printable {
  const title = documentName(names)
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        ${sections.map((section) => html`<section>${section}</section>`)}
      </body>
    </html>`
  return { html: page.text, fileName: `${title}.pdf` }
}
