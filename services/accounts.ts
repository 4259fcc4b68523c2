import groupBy from 'lodash/groupBy'

import type { Reader } from '@/db/reader'
import { tallyAllDaysThrough, tallyDays, tallyWorkerMoney } from '@/db/tallies'
import { workerAccount, type Account, type WorkerAccount } from '@/domain/accounts'
import { FIRST_DAY, type Day } from '@/domain/days'
import type { Worker } from '@/domain/records'

const SUBJECTS = ['workers', 'attendance', 'workerPayments', 'workerAdjustments'] as const

/** Every worker's account through `day`, those who left included, in the order in which they were added. */
export function readAccounts(db: Reader, day: Day): Promise<readonly WorkerAccount[]> {
  return db.remember({ name: 'accounts', variant: day, subjects: SUBJECTS }, async () => {
    const [workers, days, money] = await Promise.all([
      db.list('workers'),
      db.remember({ name: 'dayCounts', variant: day, subjects: ['workers', 'attendance'] }, () =>
        tallyAllDaysThrough(db, day),
      ),
      tallyWorkerMoney(db, { period: { from: FIRST_DAY, to: day } }, ['workerId']),
    ])
    const daysOf = byWorker(days)
    const moneyOf = byWorker(money)
    return workers.map((worker) => ({
      worker,
      ...workerAccount(worker, { days: daysOf(worker), money: moneyOf(worker) }, day),
    }))
  })
}

/** Sorts rows by worker once, and then gives any worker's own. */
export function byWorker<Row extends { workerId: string }>(rows: readonly Row[]): (worker: Worker) => Row[] {
  const groups = new Map(Object.entries(groupBy(rows, (row) => row.workerId)))
  return (worker) => groups.get(worker.id) ?? []
}

/** One worker's account through `day`, at the rates that are stored. */
export async function readAccount(db: Reader, worker: Worker, day: Day): Promise<Account> {
  const among = { workerId: worker.id, period: { from: FIRST_DAY, to: day } }
  const [days, money] = await Promise.all([tallyDays(db, among), tallyWorkerMoney(db, among)])
  return workerAccount(worker, { days, money }, day)
}
