// Spreadsheets as CSV (RFC 4180), in the form that Excel opens without asking anything.
import { formatMoney, type Paise } from '@/domain/money'
import { quantityText } from '@/domain/numbers'

/** Text, an amount in rupees, any other number, or nothing. A day is text, and Excel reads its ISO form as a date. */
export type CsvCell = string | { paise: Paise } | number | null

export const CSV_TYPE = 'text/csv'

/** Without this mark at the start, Excel does not read a file as UTF-8, and garbles Devanagari. */
export const CSV_START = '\ufeff'

/** A spreadsheet would run text that starts like this as a formula. An apostrophe keeps it text. */
const FORMULA = /^\s*[=+\-@]/

function cellText(cell: CsvCell): string {
  if (cell === null) return ''
  if (typeof cell === 'number') return quantityText(cell)
  if (typeof cell !== 'string') return formatMoney(cell.paise).replace(/[₹,]/g, '').replace('−', '-')
  const text = FORMULA.test(cell) ? `'${cell}` : cell
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text
}

export function csvLines(rows: readonly (readonly CsvCell[])[]): string {
  return rows.map((row) => `${row.map(cellText).join(',')}\r\n`).join('')
}
