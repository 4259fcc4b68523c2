import type { SqlValue } from '@/db/engine/driver'
import type { Reader } from '@/db/engine/reader'
import { IN_LIST } from '@/db/engine/repository'
import { rowFilterSql, type RowFilter } from '@/db/queries/rowFilterSql'
import type { Day } from '@/domain/days'
import type { EntryFilter, SearchTerm } from '@/domain/entries/entries'
import type { KindSum } from '@/domain/reports/totals'
import type { Entry } from '@/domain/schema/entries'
import { DATED_TABLES } from '@/domain/schema/tables'

type Condition = [sql: string, ...values: SqlValue[]]

/** An entry's place in every list: the greatest comes first. */
const ENTRY_ORDER = ['date', 'createdAt', 'id']
const NEWEST_FIRST = `ORDER BY ${ENTRY_ORDER.map((column) => `${column} DESC`).join(', ')}`

// Keyboards differ in the joiners that they leave, and people in whether they dot a letter, so a search sees neither.
const UNSEEN = /[\u200c\u200d\u093c]/g
const PLAIN_NOTE = "replace(replace(replace(note, char(0x200c), ''), char(0x200d), ''), char(0x93c), '')"
const DOTTED_LETTERS = [...'\u0929\u0931\u0934\u0958\u0959\u095a\u095b\u095c\u095d\u095e\u095f']

const plain = (text: string): string => text.normalize('NFD').replace(UNSEEN, '').normalize('NFC')

/** A GLOB pattern, since LIKE folds the case of English letters only. Each character stands for itself alone. */
function holding(text: string): string {
  const characters = [...plain(text)].map((character) => {
    const twins = [character.toLowerCase(), character.toUpperCase()].filter((twin) => [...twin].length === 1)
    const dotted = DOTTED_LETTERS.filter((letter) => plain(letter) === character)
    const forms = new Set([character, ...twins, ...dotted])
    return forms.size > 1 || '*?['.includes(character) ? `[${[...forms].join('')}]` : character
  })
  return `*${characters.join('')}*`
}

function join(conditions: readonly Condition[], word: 'AND' | 'OR'): Condition {
  return [conditions.map(([sql]) => `(${sql})`).join(` ${word} `), ...conditions.flatMap(([, ...values]) => values)]
}

function matching({ inNote, amountPaise, ...lists }: SearchTerm): Condition {
  const named = Object.entries(lists)
    .filter(([, list]) => list.length > 0)
    .map(([column, list]): Condition => [`${column} ${IN_LIST}`, JSON.stringify(list)])
  const noted: Condition = [`note IS NOT NULL AND ${PLAIN_NOTE} GLOB ?`, holding(inNote)]
  return join([...named, ['amountPaise = ?', amountPaise], noted], 'OR')
}

function whereEntries({ search = [], ...rowFilter }: EntryFilter): Condition {
  const { where, values } = rowFilterSql(rowFilter)
  const [sql, ...own] = join(search.map(matching), 'AND')
  return [sql ? `${where} AND ${sql}` : where, ...values, ...own]
}

/** The newest `limit` entries that match. */
export function selectEntries(db: Reader, filter: EntryFilter, limit: number): Promise<Entry[]> {
  const [where, ...values] = whereEntries(filter)
  return db.select('transactions', `${where} ${NEWEST_FIRST} LIMIT ?`, [...values, limit])
}

export function selectOldestEntries(db: Reader, rowFilter: RowFilter, skip: number, take: number): Promise<Entry[]> {
  const { where, values } = rowFilterSql(rowFilter)
  const clause = `${where} ORDER BY ${ENTRY_ORDER.join(', ')} LIMIT ? OFFSET ?`
  return db.select('transactions', clause, [...values, take, skip])
}

export function tallyMatches(db: Reader, filter: EntryFilter): Promise<(KindSum & { count: number })[]> {
  const [where, ...values] = whereEntries(filter)
  return db.all(
    `SELECT kind, sum(amountPaise) AS amountPaise, count(*) AS count FROM transactions ${where} GROUP BY kind`,
    values,
  )
}

/** The last day on which any money or work is recorded. */
export async function selectLatestDay(db: Reader): Promise<Day | null> {
  const latest = DATED_TABLES.map((table) => `SELECT max(date) AS date FROM ${table}`)
  const [row] = await db.all<{ date: Day | null }>(`SELECT max(date) AS date FROM (${latest.join(' UNION ALL ')})`)
  return row?.date ?? null
}
