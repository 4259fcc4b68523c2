import max from 'lodash/max'
import sumBy from 'lodash/sumBy'

import { findDateBehind, selectLedgerRecords, tallyLedger } from '@/db/queries/workers/ledgerRecords'
import { countLedgerRecords, selectSalaryMoneyDays } from '@/db/queries/workers/statementRows'
import { ALL_TIME } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import { workerMovements, workerSums, type WorkerDetail } from '@/domain/workers/movements'
import { byWorker } from '@/domain/workers/roster'
import { countFixedLines, lastFixedPayDay } from '@/domain/workers/salaryLines'
import { workerWording } from '@/i18n/workerWording'
import type { AccountSource } from '@/services/accounts/source'
import { readAccounts } from '@/services/workers/accounts'

/** How the shared ledger, payment form and statement read a worker's account. */
export const workerSource: AccountSource<Worker, WorkerDetail> = {
  list: (db) => db.list('workers'),

  movements: async (db, worker, period, today) =>
    workerMovements(worker, await selectLedgerRecords(db, worker.id, period), period, today),

  sums: async (db, worker, period, today) =>
    workerSums(worker, await tallyLedger(db, worker.id, period), period, today),

  dateBehind: findDateBehind,

  async lastDate(db, worker, today) {
    const workers = worker ? [worker] : await db.list('workers')
    const dates = [
      await findDateBehind(db, worker?.id, ALL_TIME, 0),
      ...workers.map((one) => lastFixedPayDay(one, today)),
    ]
    return max(dates) ?? null
  },

  async countLines(db, worker, period, today) {
    const rowFilter = { workerId: worker?.id, period }
    const countsOf = byWorker(await countLedgerRecords(db, rowFilter))
    const moneyDaysOf = byWorker(await selectSalaryMoneyDays(db, rowFilter))
    return (one) => sumBy(countsOf(one), 'count') + countFixedLines(one, period, today, moneyDaysOf(one))
  },

  balances: (db, day, today) => readAccounts(db, today, day),

  wording: workerWording,
}
