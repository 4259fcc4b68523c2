import unescape from 'lodash/unescape'

import { TODAY } from './records'

const textOf = (markup: string) => unescape(markup.replace(/<[^>]*>/g, '')).replace(/\u00a0/g, ' ')

/** What a reader sees of a document, with spaces and line breaks run together. */
export const paperText = (html: string) =>
  textOf(html.slice(html.indexOf('<body>')).replace(/<\/(td|th|p|h1|b)>/g, ' '))
    .replace(/\s+/g, ' ')
    .trim()

/** The cells of every table's rows, headings aside, as they print. */
export const paperRows = (html: string) =>
  [...html.matchAll(/<tr class="(?!caption)[^>]*>(.*?)<\/tr>/gs)].map(([, row]) =>
    [...row.matchAll(/<td[^>]*>(.*?)<\/td>/gs)].map(([, cell]) => textOf(cell)),
  )

/** Writes a document as the app does. */
export const writePaper = (book, write, job = {}) =>
  book.read((db) => write(db, { language: 'en', today: TODAY, repeatsHeaders: true, onProgress() {}, ...job }))
