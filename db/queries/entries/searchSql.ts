import type { SqlValue } from '@/db/engine/driver'
import { IN_LIST } from '@/db/engine/repository'
import type { DayBookTable } from '@/domain/entries/dayBook'
import type { DatePattern, SearchTerm } from '@/domain/entries/search'
import { SCHEMA } from '@/domain/schema/tables'

export type Condition = [sql: string, ...values: SqlValue[]]

export function joinConditions(conditions: readonly Condition[], word: 'AND' | 'OR'): Condition {
  const sql = conditions.map(([own]) => `(${own})`).join(` ${word} `)
  return [sql || String(word === 'AND'), ...conditions.flatMap(([, ...values]) => values)]
}

/** An entry's amount, below zero for an expense. */
export const SIGNED_AMOUNT = "iif(kind = 'income', amountPaise, -amountPaise)"

// Keyboards differ in the joiners that they leave, and people in whether they dot a letter, so a search sees neither.
const UNSEEN = /[\u200c\u200d\u093c]/g
const PLAIN_NOTE = "replace(replace(replace(note, char(0x200c), ''), char(0x200d), ''), char(0x93c), '')"
const DOTTED_LETTERS = [...'\u0929\u0931\u0934\u0958\u0959\u095a\u095b\u095c\u095d\u095e\u095f']

const plain = (text: string): string => text.normalize('NFD').replace(UNSEEN, '').normalize('NFC')

/** A GLOB pattern, since LIKE folds the case of English letters only. A number in it must stand whole. */
function globFor(text: string): string {
  const characters = [...plain(text)].map((character) => {
    const twins = [character.toLowerCase(), character.toUpperCase()].filter((twin) => [...twin].length === 1)
    const dotted = DOTTED_LETTERS.filter((letter) => plain(letter) === character)
    const forms = new Set([character, ...twins, ...dotted])
    return forms.size > 1 || '*?['.includes(character) ? `[${[...forms].join('')}]` : character
  })
  const edge = (isDigit: boolean): string => (isDigit ? '[^0-9]' : '')
  return `*${edge(/^\d/.test(text))}${characters.join('')}${edge(/\d$/.test(text))}*`
}

function inNote(text: string): Condition {
  const exact: Condition = [`note IS NOT NULL AND ' ' || ${PLAIN_NOTE} || ' ' GLOB ?`, globFor(text)]
  // For English letters and digits LIKE is many times faster, so it rules out most notes first.
  return /^[ -~]+$/.test(text) ? joinConditions([['note LIKE ?', `%${text}%`], exact], 'AND') : exact
}

function onDates(patterns: readonly DatePattern[]): Condition {
  return joinConditions(
    patterns.map((pattern) => ['date GLOB ?', pattern]),
    'OR',
  )
}

function meanings(table: DayBookTable, { fields, amounts, dates, season, ...term }: SearchTerm): Condition {
  const conditions = Object.entries(fields)
    .filter(([field]) => field in SCHEMA[table].rules)
    .map(([field, values]): Condition => [`${field} ${IN_LIST}`, JSON.stringify(values)])
  const isEntry = table === 'transactions'
  if (amounts) conditions.push(['amountPaise BETWEEN ? AND ?', amounts.least, amounts.most])
  if (amounts && isEntry) {
    const billTotal = `(SELECT abs(sum(${SIGNED_AMOUNT})) FROM transactions AS own WHERE own.billId = transactions.billId)`
    conditions.push([`billId IS NOT NULL AND ${billTotal} BETWEEN ? AND ?`, amounts.least, amounts.most])
  }
  if (season) {
    const byDate: Partial<Record<DayBookTable, Condition>> = {
      transactions: [`cropCycleId IS NULL OR cropCycleId NOT ${IN_LIST}`, JSON.stringify(season.exceptCrops)],
      // Money that changed hands on the spot goes with its bill.
      partyPayments: ['billId IS NULL'],
    }
    conditions.push(joinConditions([onDates(season.dates), byDate[table] ?? ['true']], 'AND'))
  }
  return joinConditions([...conditions, onDates(dates), inNote(term.inNote)], 'OR')
}

/** True for a record of `table` that matches every term. */
export function searchSql(table: DayBookTable, search: readonly SearchTerm[]): Condition {
  return joinConditions(
    search.map((term) => meanings(table, term)),
    'AND',
  )
}
