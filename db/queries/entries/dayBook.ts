import uniq from 'lodash/uniq'

import type { Reader } from '@/db/engine/reader'
import { IN_LIST } from '@/db/engine/repository'
import { asNamed, selectAsJson } from '@/db/engine/selectAsJson'
import { joinConditions, searchSql, SIGNED_AMOUNT, type Condition } from '@/db/queries/entries/searchSql'
import { rowFilterSql, type RowFilter } from '@/db/queries/rowFilterSql'
import type { Day } from '@/domain/days'
import {
  DAY_BOOK_TABLES,
  type BillSum,
  type DayBookFilter,
  type DayBookTable,
  type DayBookTotals,
} from '@/domain/entries/dayBook'
import { SCHEMA, type Tables } from '@/domain/schema/tables'

/** For each table that a filter lets through, which of its rows. */
type Matches = ReadonlyMap<DayBookTable, Condition>

function filtered({ period, kind, search: _search, ...entryFields }: DayBookFilter): Matches {
  const rows = (rowFilter: RowFilter): Condition => {
    const { where, values } = rowFilterSql({ period, ...rowFilter })
    return [where.replace('WHERE ', ''), ...values]
  }
  const matches = new Map<DayBookTable, Condition>()
  if (kind !== 'payment') matches.set('transactions', rows({ kind, ...entryFields }))
  if ((kind ?? 'payment') === 'payment' && Object.values(entryFields).every((value) => value === undefined)) {
    matches.set('partyPayments', rows({})).set('workerPayments', rows({}))
    matches.set('workerAdjustments', rows({ kind: 'repayment' }))
  }
  return matches
}

/** One query over all the tables, with the `columns` of each. It has no rows when no table is let through. */
function union(matches: Matches, columns: (table: DayBookTable) => string): Condition {
  const parts = matches.size > 0 ? [...matches] : [['transactions', ['false']] as [DayBookTable, Condition]]
  return [
    parts.map(([table, [where]]) => `SELECT ${columns(table)} FROM ${table} WHERE ${where}`).join(' UNION ALL '),
    ...parts.flatMap(([, [, ...values]]) => values),
  ]
}

const hasBills = (table: DayBookTable): boolean => 'billId' in SCHEMA[table].rules

/** A bill is found whole when any of its records is. */
function matching(filter: DayBookFilter, dates?: readonly Day[]): Matches {
  const { search = [] } = filter
  const onDates: Condition[] = dates ? [[`date ${IN_LIST}`, JSON.stringify(dates)]] : []
  // Beside a range of dates, SQLite would walk the range and not look the days up.
  const rows = filtered(dates ? { ...filter, period: undefined } : filter)
  const narrowed = (tables: readonly DayBookTable[], own: (table: DayBookTable) => Condition): Matches =>
    new Map(
      [...rows]
        .filter(([table]) => tables.includes(table))
        .map(([table, condition]) => [table, joinConditions([condition, ...onDates, own(table)], 'AND')]),
    )
  if (search.length === 0) return narrowed(DAY_BOOK_TABLES, () => ['true'])
  // The plus keeps SQLite on the index of dates.
  const found = (billTest: string, table: DayBookTable): Condition =>
    joinConditions([[`+billId ${billTest}`], searchSql(table, search)], 'AND')
  const inBills = narrowed(DAY_BOOK_TABLES.filter(hasBills), (table) => found('IS NOT NULL', table))
  const [bills, ...values] = union(inBills, () => 'billId')
  return narrowed(DAY_BOOK_TABLES, (table) =>
    hasBills(table)
      ? joinConditions([[`+billId IN (${bills})`, ...values], found('IS NULL', table)], 'OR')
      : searchSql(table, search),
  )
}

/** A search spends as long on a record as on this many bytes of its note. */
const RECORD_BYTES = 12

/** Cuts the day book into stretches that each take as long to search as `bytes` of notes. The latest start comes first. */
export async function selectStretchStarts(db: Reader, bytes: number): Promise<Day[]> {
  const [sql, ...values] = union(filtered({}), () => `date, ${RECORD_BYTES} + coalesce(octet_length(note), 0) AS bytes`)
  const starts = await db.all<{ date: Day }>(
    `SELECT min(date) AS date FROM (
       SELECT date, sum(sum(bytes)) OVER (ORDER BY date DESC) AS upToHere FROM (${sql}) GROUP BY date
     ) GROUP BY upToHere / CAST(? AS INTEGER) ORDER BY 1 DESC`,
    [...values, bytes],
  )
  return starts.map(({ date }) => date)
}

/** The date of the record that has `count` later ones. Null when there are no more than `count`. */
export async function findDayBookDateBehind(db: Reader, filter: DayBookFilter, count: number): Promise<Day | null> {
  const [sql, ...values] = union(filtered(filter), () => 'date')
  const [row] = await db.all<{ date: Day }>(`${sql} ORDER BY date DESC LIMIT 1 OFFSET ?`, [...values, count])
  return row?.date ?? null
}

/** `dates` take the place of the filter's period. */
export async function selectDayBookRecords(
  db: Reader,
  filter: DayBookFilter,
  dates?: readonly Day[],
): Promise<Pick<Tables, DayBookTable>> {
  const matches = matching(filter, dates)
  const tables = DAY_BOOK_TABLES.map(async (table) => {
    const [where, ...values] = matches.get(table) ?? []
    return [table, where ? await db.select(table, `WHERE ${where}`, values) : []]
  })
  return Object.fromEntries(await Promise.all(tables))
}

/** The whole bills that these records are part of. */
export async function selectBillSums(db: Reader, records: readonly { billId: string | null }[]): Promise<BillSum[]> {
  const ids = uniq(records.flatMap(({ billId }) => billId ?? []))
  if (ids.length === 0) return []
  return db.all(
    `SELECT billId, min(id) AS entryId, sum(${SIGNED_AMOUNT}) AS netPaise
     FROM transactions WHERE billId ${IN_LIST} GROUP BY billId`,
    [JSON.stringify(ids)],
  )
}

/** The total that each table's rows count towards. */
const FLOWS: Record<DayBookTable, string> = {
  transactions: "iif(partyId IS NULL, iif(kind = 'income', 'in', 'out'), kind)",
  partyPayments: "iif(direction = 'received', 'in', 'out')",
  workerPayments: "'out'",
  workerAdjustments: "'in'",
}

const sumOf = (flow: string): string => `coalesce(sum(amountPaise) FILTER (WHERE flow = '${flow}'), 0)`

const TOTALS: Record<keyof DayBookTotals, string> = {
  inPaise: sumOf('in'),
  outPaise: sumOf('out'),
  incomeOnCreditPaise: sumOf('income'),
  expenseOnCreditPaise: sumOf('expense'),
  count: 'count(*) - count(bill) + count(DISTINCT bill)',
}

function tally<Row>(db: Reader, filter: DayBookFilter, grouping: string): Promise<Row[]> {
  const [sql, ...values] = union(
    matching(filter),
    (table) => `date, ${FLOWS[table]} AS flow, amountPaise, ${hasBills(table) ? 'date || billId' : 'NULL'} AS bill`,
  )
  const totals = Object.entries(TOTALS).map(([name, sum]) => `${sum} AS ${name}`)
  const fields = asNamed(['date', ...Object.keys(TOTALS)])
  return selectAsJson(db, fields, `SELECT date, ${totals.join(', ')} FROM (${sql}) ${grouping}`, values)
}

/** The totals of all that matches, as one row. */
export const tallyDayBook = (db: Reader, filter: DayBookFilter): Promise<DayBookTotals[]> => tally(db, filter, '')

export type DayTotals = DayBookTotals & { date: Day }

/** The days that hold a match, the latest first. */
export const tallyDayBookByDay = (db: Reader, filter: DayBookFilter): Promise<DayTotals[]> =>
  tally(db, filter, 'GROUP BY date ORDER BY date DESC')
