import uniq from 'lodash/uniq'

import type { Reader } from '@/db/engine/reader'
import { IN_LIST } from '@/db/engine/repository'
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
async function matching(db: Reader, filter: DayBookFilter): Promise<Matches> {
  const { search = [] } = filter
  const rows = filtered(filter)
  if (search.length === 0) return rows
  const narrowed = (tables: readonly DayBookTable[], own: (table: DayBookTable) => Condition): Matches =>
    new Map(
      [...rows]
        .filter(([table]) => tables.includes(table))
        .map(([table, condition]) => [table, joinConditions([condition, own(table)], 'AND')]),
    )
  // The plus keeps SQLite on the index of dates.
  const found = (billTest: string, table: DayBookTable): Condition =>
    joinConditions([[`+billId ${billTest}`], searchSql(table, search)], 'AND')
  const inBills = narrowed(DAY_BOOK_TABLES.filter(hasBills), (table) => found('IS NOT NULL', table))
  const [sql, ...values] = union(inBills, () => 'billId')
  const [bills] = await db.all<{ ids: string }>(`SELECT json_group_array(billId) AS ids FROM (${sql})`, values)
  return narrowed(DAY_BOOK_TABLES, (table) =>
    hasBills(table)
      ? joinConditions([[`+billId ${IN_LIST}`, bills?.ids ?? '[]'], found('IS NULL', table)], 'OR')
      : searchSql(table, search),
  )
}

/** The date of the record that has `count` later ones, search aside. Null when there are no more than `count`. */
export async function findDayBookDateBehind(db: Reader, filter: DayBookFilter, count: number): Promise<Day | null> {
  const [sql, ...values] = union(filtered(filter), () => 'date')
  const [row] = await db.all<{ date: Day }>(`${sql} ORDER BY date DESC LIMIT 1 OFFSET ?`, [...values, count])
  return row?.date ?? null
}

export async function selectDayBookRecords(db: Reader, filter: DayBookFilter): Promise<Pick<Tables, DayBookTable>> {
  const matches = await matching(db, filter)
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

export async function tallyDayBook(db: Reader, filter: DayBookFilter): Promise<DayBookTotals> {
  const [sql, ...values] = union(
    await matching(db, filter),
    (table) => `${FLOWS[table]} AS flow, amountPaise, ${hasBills(table) ? 'date || billId' : 'NULL'} AS bill`,
  )
  const sumOf = (flow: string): string => `coalesce(sum(amountPaise) FILTER (WHERE flow = '${flow}'), 0)`
  const [totals] = await db.all<DayBookTotals>(
    `SELECT ${sumOf('in')} AS inPaise, ${sumOf('out')} AS outPaise,
       ${sumOf('income')} AS incomeOnCreditPaise, ${sumOf('expense')} AS expenseOnCreditPaise,
       count(*) - count(bill) + count(DISTINCT bill) AS count
     FROM (${sql})`,
    values,
  )
  return totals as DayBookTotals
}
