import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'

import type { Reader } from '@/db/engine/reader'
import { tallySinceLastPayment } from '@/db/queries/workers/payDay'
import { addDays, FIRST_DAY, type Day } from '@/domain/days'
import { ZERO } from '@/domain/money'
import type { Worker } from '@/domain/schema/workers'
import { workerAccount, type WorkerAccount } from '@/domain/workers/account'
import { countedByWork, dueOnPayDay, holdsAdvance, isOnPayDay, type Owed } from '@/domain/workers/payDay'
import { byWorker } from '@/domain/workers/roster'
import { DAYS_WORKED } from '@/domain/workers/wages'
import { ACCOUNT_TABLES, readAccounts } from '@/services/workers/accounts'
import { readRoster } from '@/services/workers/roster'

export interface PayDay {
  date: Day
  /** Daily workers who are owed come first and those who hold an advance last, each by name. */
  owed: readonly Owed[]
  /** Everyone's, as they stand, in the order added. */
  accounts: readonly WorkerAccount[]
  everyone: readonly Worker[]
}

async function addUpPayDay(db: Reader, date: Day, today: Day): Promise<PayDay> {
  const [roster, accounts, throughDate, works] = await Promise.all([
    readRoster(db, today),
    readAccounts(db, today),
    readAccounts(db, today, date),
    db.list('workCategories'),
  ])
  const earnedThroughDate = new Map(throughDate.map(({ worker, earnedPaise }) => [worker.id, earnedPaise]))
  const unsettled = roster.accounts
    .map((account) => ({
      ...account,
      duePaise: dueOnPayDay(account, earnedThroughDate.get(account.worker.id) ?? ZERO),
    }))
    .filter(({ duePaise }) => duePaise !== 0)
  const since = await tallySinceLastPayment(
    db,
    unsettled.map(({ worker }) => worker.id),
    date,
  )
  const [lastOf, attendanceOf, adjustmentsOf] = [
    byWorker(since.lastPayments),
    byWorker(since.attendance),
    byWorker(since.adjustments),
  ]

  const owed = unsettled.map((account): Owed => {
    const { worker } = account
    const { lastPaidOn = null, lastKeptPaise = null } = lastOf(worker)[0] ?? {}
    const tallies = { attendance: attendanceOf(worker), money: adjustmentsOf(worker) }
    const period = { from: lastPaidOn ? addDays(lastPaidOn, 1) : FIRST_DAY, to: date }
    return {
      ...account,
      lastPaidOn,
      lastKeptPaise,
      daysWorked: sumBy(tallies.attendance, ({ status, count }) => DAYS_WORKED[status] * count),
      counted: countedByWork(tallies.money, works),
      earnedSincePaise: workerAccount(worker, tallies, today, period).earnedPaise,
    }
  })
  const listed = sortBy(owed.filter(isOnPayDay), holdsAdvance, ({ worker }) => worker.kind !== 'daily')
  return { date, owed: listed, accounts, everyone: roster.everyone }
}

/** Remembered, because the screen reads it once to start its form, and again for the form's date. */
export function readPayDay(db: Reader, date: Day, today: Day): Promise<PayDay> {
  return db.remember({ name: 'payDay', variant: `${date} ${today}`, from: [...ACCOUNT_TABLES, 'workCategories'] }, () =>
    addUpPayDay(db, date, today),
  )
}
