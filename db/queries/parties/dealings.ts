import type { Reader } from '@/db/engine/reader'
import { asNamed, selectAsJson } from '@/db/engine/selectAsJson'
import { rowFilterSql, type RowFilter } from '@/db/queries/rowFilterSql'
import type { DealingSum } from '@/domain/parties/balances'

/** Each party's entries and payments, added up by dealing from covering indexes. */
export function tallyDealings(db: Reader, rowFilter: RowFilter): Promise<DealingSum[]> {
  const { where, values } = rowFilterSql(rowFilter)
  const sumsOf = (table: string, dealing: string): string => `
    SELECT partyId, ${dealing} AS dealing, sum(amountPaise) AS amountPaise, count(*) AS count
    FROM ${table} INDEXED BY ${table}ByParty ${where} AND partyId IS NOT NULL GROUP BY partyId, ${dealing}`
  return selectAsJson(
    db,
    asNamed(['partyId', 'dealing', 'amountPaise', 'count']),
    `${sumsOf('transactions', 'kind')} UNION ALL ${sumsOf('partyPayments', 'direction')}`,
    [...values, ...values],
  )
}
