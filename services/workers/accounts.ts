import type { Reader } from '@/db/engine/reader'
import { tallyAllAttendanceThrough, tallyAllMoneyThrough } from '@/db/queries/workers/accountTallies'
import { FIRST_DAY, LAST_DAY, type Day } from '@/domain/days'
import { workerAccount, type WorkerAccount } from '@/domain/workers/account'
import { byWorker } from '@/domain/workers/roster'

export const ACCOUNT_TABLES = ['workers', 'attendance', 'workerPayments', 'workerAdjustments'] as const

/**
 * Every worker's account, those who left included, in the order in which they were added. It holds every saved record,
 * or with `through` those up to that day.
 */
export function readAccounts(db: Reader, today: Day, through: Day = LAST_DAY): Promise<readonly WorkerAccount[]> {
  // Remembered apart, so that a chart of the past does not make Home count again.
  const span = through === LAST_DAY ? 'ever' : 'dated'
  return db.remember({ name: `accounts ${span}`, variant: `${today} ${through}`, from: ACCOUNT_TABLES }, async () => {
    const [workers, attendance, money] = await Promise.all([
      db.list('workers'),
      db.remember({ name: `allAttendance ${span}`, variant: through, from: ['workers', 'attendance'] }, () =>
        tallyAllAttendanceThrough(db, through),
      ),
      db.remember(
        { name: `allWorkerMoney ${span}`, variant: through, from: ['workers', 'workerPayments', 'workerAdjustments'] },
        () => tallyAllMoneyThrough(db, through),
      ),
    ])
    const [attendanceOf, moneyOf] = [byWorker(attendance), byWorker(money)]
    const period = { from: FIRST_DAY, to: through }
    return workers.map((worker) => ({
      worker,
      ...workerAccount(worker, { attendance: attendanceOf(worker), money: moneyOf(worker) }, today, period),
    }))
  })
}
