import sumBy from 'lodash/sumBy'

import { html, type Html } from '@/documents/html'

export interface Column {
  heading: string
  /** `words` takes the room that the others leave, and is the only one that wraps. */
  kind: 'date' | 'words' | 'money'
}

type Cell = string | { title: string; detail: string }

export interface TableRow {
  cells: readonly Cell[]
  /** Either one stays on the page of the row before it. */
  look?: 'strong' | 'total'
}

interface Table {
  /** Repeats with the headings, so that a loose page says whose it is. */
  caption?: string
  columns: readonly Column[]
  rows: readonly TableRow[]
}

// Heights are guessed in lines of text, generously: a table that ends early costs paper, one that runs over cuts a row.
const LINES_ON_PAGE = 44
const LINES_UNDER_LETTERHEAD = 32
const LETTERS_IN_LINE = 34
const ROW_PADDING = 0.4

function heightOf({ cells }: TableRow): number {
  const lines = cells.map((cell) => {
    const text = typeof cell === 'string' ? cell : `${cell.title} · ${cell.detail}`
    return sumBy(text.split('\n'), (line) => Math.ceil(line.length / LETTERS_IN_LINE) || 1)
  })
  return Math.max(...lines) + ROW_PADDING
}

function splitIntoPages(rows: readonly TableRow[]): TableRow[][] {
  let page: TableRow[] = []
  let room = LINES_UNDER_LETTERHEAD
  const pages = [page]
  for (const row of rows) {
    const height = heightOf(row)
    if (height > room && page.length > 0 && !row.look) {
      pages.push((page = []))
      room = LINES_ON_PAGE
    }
    page.push(row)
    room -= height
  }
  return pages
}

// Cells keep their spaces and line breaks as typed, so the formatter must add none.
// prettier-ignore
function rowHtml(columns: readonly Column[], { cells, look }: TableRow): Html {
  return html`<tr class="${look ?? ''}">${columns.map(({ kind }, index) => {
    const cell = cells[index] ?? ''
    const content = typeof cell === 'string' ? cell : [cell.title, cell.detail && html`<span class="soft"> · ${cell.detail}</span>`]
    return html`<td class="${kind}">${content}</td>`
  })}</tr>`
}

// prettier-ignore
export function table({ caption, columns, rows }: Table): Html {
  const captionRow = caption ? html`<tr class="caption"><th colspan="${String(columns.length)}">${caption}</th></tr>` : null
  const headings = columns.map(({ kind, heading }) => html`<th class="${kind}">${heading}</th>`)
  const body = rows.map((row) => rowHtml(columns, row))
  return html`<table><thead>${captionRow}<tr>${headings}</tr></thead><tbody>${body}</tbody></table>`
}

/** A table that may run over many pages, with its headings on each and no row cut. */
export function longTable(whole: Table, repeatsHeaders: boolean): Html {
  if (repeatsHeaders) return table(whole)
  return html`${splitIntoPages(whole.rows).map((rows) => html`<div class="together">${table({ ...whole, rows })}</div>`)}`
}
