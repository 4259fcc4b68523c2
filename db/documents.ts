import type { Reader } from '@/db/reader'
import { whereAmong, type Among } from '@/db/tallies'
import type { Day } from '@/domain/days'
import type { Transaction } from '@/domain/records'

type WorkersAmong = Pick<Among, 'workerId'> & Required<Pick<Among, 'period'>>

/** One query over each table whose rows become lines of a ledger. */
function overLedgerRecords<Row>(db: Reader, among: WorkersAmong, select: (from: string) => string): Promise<Row[]> {
  const { where, values } = whereAmong(among)
  const sources = [
    `attendance ${where} AND status <> 'absent'`,
    `workerPayments ${where}`,
    `workerAdjustments ${where}`,
  ]
  return db.all(
    sources.map(select).join(' UNION ALL '),
    sources.flatMap(() => values),
  )
}

/** Days worked, payments and adjustments. A worker has up to three rows, and none without such records. */
export function countLedgerRecords(db: Reader, among: WorkersAmong): Promise<{ workerId: string; count: number }[]> {
  return overLedgerRecords(db, among, (from) => `SELECT workerId, count(*) AS count FROM ${from} GROUP BY workerId`)
}

export async function lastLedgerDay(db: Reader, among: WorkersAmong): Promise<Day | null> {
  const lasts = await overLedgerRecords<{ date: Day }>(
    db,
    among,
    (from) => `SELECT * FROM (SELECT date FROM ${from} ORDER BY date DESC LIMIT 1)`,
  )
  return (
    lasts
      .map(({ date }) => date)
      .sort()
      .at(-1) ?? null
  )
}

export async function countEntries(db: Reader, among: Among): Promise<number> {
  const { where, values } = whereAmong(among)
  const [row] = await db.all<{ count: number }>(`SELECT count(*) AS count FROM transactions ${where}`, values)
  return row?.count ?? 0
}

export function oldestEntries(db: Reader, among: Among, skip: number, take: number): Promise<Transaction[]> {
  const { where, values } = whereAmong(among)
  return db.select('transactions', `${where} ORDER BY date, createdAt, id LIMIT ? OFFSET ?`, [...values, take, skip])
}
