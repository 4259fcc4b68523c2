import type { Reader } from '@/db/engine/reader'
import { asNamed, selectAsJson } from '@/db/engine/selectAsJson'
import { selectBillSums } from '@/db/queries/entries/dayBook'
import { rowFilterSql } from '@/db/queries/rowFilterSql'
import type { Day } from '@/domain/days'
import type { PartyRecords, PartyTallies } from '@/domain/parties/movements'
import type { Period } from '@/domain/periods'

/** What one party's lines in a period are made from. */
export async function selectPartyRecords(db: Reader, partyId: string, period: Period): Promise<PartyRecords> {
  const { where, values } = rowFilterSql({ partyId, period })
  const [entries, payments] = await Promise.all([
    db.select('transactions', `${where} ORDER BY id`, values),
    db.select('partyPayments', where, values),
  ])
  return { entries, payments, bills: await selectBillSums(db, payments) }
}

/** The same records in sums. */
export async function tallyPartyLedger(db: Reader, partyId: string, period: Period): Promise<PartyTallies> {
  const { where, values } = rowFilterSql({ partyId, period })
  const [entries, payments] = await Promise.all([
    selectAsJson<PartyTallies['entries'][number]>(
      db,
      asNamed(['kind', 'category', 'unit', 'quantity', 'amountPaise']),
      `SELECT kind, category, unit, sum(round(quantity * 1000)) / 1000 AS quantity, sum(amountPaise) AS amountPaise
       FROM transactions ${where} GROUP BY kind, category, unit`,
      values,
    ),
    selectAsJson<PartyTallies['payments'][number]>(
      db,
      asNamed(['direction', 'mode', 'isLoan', 'amountPaise']),
      `SELECT direction, mode, isLoan, sum(amountPaise) AS amountPaise
       FROM partyPayments ${where} GROUP BY direction, mode, isLoan`,
      values,
    ),
  ])
  return { entries, payments }
}

/**
 * The date of the record that has `count` later ones in the period, in one party's ledger or else in everyone's.
 * Null when there are no more than `count`.
 */
export async function findPartyDateBehind(
  db: Reader,
  partyId: string | undefined,
  period: Period,
  count: number,
): Promise<Day | null> {
  const { where, values } = rowFilterSql({ partyId, period })
  const [row] = await db.all<{ date: Day }>(
    `SELECT date FROM transactions ${where} AND partyId IS NOT NULL
     UNION ALL SELECT date FROM partyPayments ${where}
     ORDER BY date DESC LIMIT 1 OFFSET ?`,
    [...values, ...values, count],
  )
  return row?.date ?? null
}
