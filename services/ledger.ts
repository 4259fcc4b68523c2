import type { Reader } from '@/db/reader'
import { whereAmong } from '@/db/tallies'
import { addDays, earlierDay, type Day } from '@/domain/days'
import { workerLedger, type WorkerLedger } from '@/domain/ledger'
import type { Period } from '@/domain/periods'
import type { Worker } from '@/domain/records'
import { readAccount } from '@/services/accounts'

/** Loads one period's lines and the balance before them. The period is cut off at today. */
export async function readLedger(db: Reader, worker: Worker, asked: Period, today: Day): Promise<WorkerLedger> {
  const period = { from: asked.from, to: earlierDay(asked.to, today) }
  const { where, values } = whereAmong({ workerId: worker.id, period })
  const [before, attendance, payments, adjustments] = await Promise.all([
    readAccount(db, worker, earlierDay(addDays(period.from, -1), today)),
    db.select('attendance', where, values),
    db.select('workerPayments', where, values),
    db.select('workerAdjustments', where, values),
  ])
  return workerLedger({ worker, broughtForwardPaise: before.balancePaise, attendance, payments, adjustments }, period)
}
