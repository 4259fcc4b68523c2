import type { Reader } from '@/db/engine/reader'
import { rowFilterSql, type RowFilter } from '@/db/queries/rowFilterSql'
import { LEDGER_ADJUSTMENTS } from '@/db/queries/workers/ledgerAdjustments'
import type { Day } from '@/domain/days'

/** Days worked, second works, payments and adjustments. A worker has up to three rows, and none without such records. */
export function countLedgerRecords(
  db: Reader,
  rowFilter: Pick<RowFilter, 'workerId' | 'period'>,
): Promise<{ workerId: string; count: number }[]> {
  const { where, values } = rowFilterSql(rowFilter)
  return db.all(
    `SELECT workerId, count(*) + count(second) AS count FROM attendance ${where} AND status <> 'absent' GROUP BY workerId
     UNION ALL SELECT workerId, count(*) FROM workerPayments ${where} GROUP BY workerId
     UNION ALL SELECT workerId, count(*) FROM ${LEDGER_ADJUSTMENTS} ${where} GROUP BY workerId`,
    [...values, ...values, ...values],
  )
}

/** The days on which annual workers had a payment or adjustment. */
export function selectSalaryMoneyDays(
  db: Reader,
  rowFilter: Pick<RowFilter, 'workerId' | 'period'>,
): Promise<{ workerId: string; date: Day }[]> {
  const { where, values } = rowFilterSql(rowFilter)
  const annual = `${where} AND workerId IN (SELECT id FROM workers WHERE kind = 'annual')`
  return db.all(
    `SELECT workerId, date FROM workerPayments ${annual} UNION SELECT workerId, date FROM ${LEDGER_ADJUSTMENTS} ${annual}`,
    [...values, ...values],
  )
}
