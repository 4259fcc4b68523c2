import type { Reader } from '@/db/engine/reader'
import {
  tallyAllAttendanceThrough,
  tallyAllMoneyThrough,
  tallyAttendance,
  tallyWorkerMoney,
} from '@/db/queries/tallies'
import { workerAccount, type Account, type WorkerAccount } from '@/domain/accounts/accounts'
import { FIRST_DAY, type Day } from '@/domain/days'
import type { Worker } from '@/domain/schema/workers'
import { byWorker } from '@/domain/workers/roster'

/** Every worker's account through `day`, those who left included, in the order in which they were added. */
export function readAccounts(db: Reader, day: Day): Promise<readonly WorkerAccount[]> {
  const from = ['workers', 'attendance', 'workerPayments', 'workerAdjustments'] as const
  return db.remember({ name: 'accounts', variant: day, from }, async () => {
    const [workers, days, money] = await Promise.all([
      db.list('workers'),
      db.remember({ name: 'allAttendance', variant: day, from: ['workers', 'attendance'] }, () =>
        tallyAllAttendanceThrough(db, day),
      ),
      db.remember({ name: 'allWorkerMoney', variant: day, from: ['workerPayments', 'workerAdjustments'] }, () =>
        tallyAllMoneyThrough(db, day),
      ),
    ])
    const [daysOf, moneyOf] = [byWorker(days), byWorker(money)]
    return workers.map((worker) => ({
      worker,
      ...workerAccount(worker, { days: daysOf(worker), money: moneyOf(worker) }, day),
    }))
  })
}

/** One worker's account through `day`, at the rates that are stored. */
export async function readAccount(db: Reader, worker: Worker, day: Day): Promise<Account> {
  const rowFilter = { workerId: worker.id, period: { from: FIRST_DAY, to: day } }
  const [days, money] = await Promise.all([tallyAttendance(db, rowFilter), tallyWorkerMoney(db, rowFilter)])
  return workerAccount(worker, { days, money }, day)
}
