import type { Receipt } from '@/db/engine/changes'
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

const SUBJECTS = ['workers', 'attendance', 'workerPayments', 'workerAdjustments'] as const

function workersTouched(changes: Receipt): Set<string> {
  const records = changes.flatMap(({ before, after }) => [before, after].filter((record) => record !== null))
  return new Set(records.map((record) => ('workerId' in record ? record.workerId : record.id)))
}

/**
 * Every worker's account through `day`, those who left included, in the order in which they were added.
 * After a write only the workers that it touched are counted again; the others' accounts stay the same objects.
 */
export function readAccounts(db: Reader, day: Day): Promise<readonly WorkerAccount[]> {
  const memo = { name: 'accounts', variant: day, subjects: SUBJECTS }
  return db.remember<readonly WorkerAccount[]>(memo, async (outdated) => {
    const touched = outdated && workersTouched(outdated.changes)
    const workerId = touched && [...touched]
    const [workers, days, money] = await Promise.all([
      db.list('workers'),
      tallyAllAttendanceThrough(db, day, workerId),
      tallyAllMoneyThrough(db, day, workerId),
    ])
    const [daysOf, moneyOf] = [byWorker(days), byWorker(money)]
    const kept = new Map(outdated?.result.map((account) => [account.worker.id, account]))
    return workers.map(
      (worker) =>
        (!touched?.has(worker.id) && kept.get(worker.id)) || {
          worker,
          ...workerAccount(worker, { days: daysOf(worker), money: moneyOf(worker) }, day),
        },
    )
  })
}

/** One worker's account through `day`, at the rates that are stored. */
export async function readAccount(db: Reader, worker: Worker, day: Day): Promise<Account> {
  const rowFilter = { workerId: worker.id, period: { from: FIRST_DAY, to: day } }
  const [days, money] = await Promise.all([tallyAttendance(db, rowFilter), tallyWorkerMoney(db, rowFilter)])
  return workerAccount(worker, { days, money }, day)
}
