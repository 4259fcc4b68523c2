import type { Reader } from '@/db/engine/reader'
import { tallyAttendance, tallyWorkerMoney } from '@/db/queries/tallies'
import { findDateBehind, findOpeningId, selectLedgerRecords, tallyModes } from '@/db/queries/workers/ledgerRecords'
import type { Account } from '@/domain/accounts/accounts'
import { workerLedger, type WorkerLedger } from '@/domain/accounts/ledger'
import { ledgerTotals, type LedgerTotals } from '@/domain/accounts/ledgerTotals'
import { addDays, earlierDay, laterDay, type Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import { monthAround, untilToday, type Period } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import type { Directory } from '@/i18n/labels'
import { readAccount } from '@/services/accounts/accounts'
import { readDirectory } from '@/services/directory'

async function readBroughtForward(db: Reader, worker: Worker, period: Period, today: Day): Promise<Paise> {
  return (await readAccount(db, worker, earlierDay(addDays(period.from, -1), today))).balancePaise
}

/** Loads one period's lines and the balance before them. The period is cut off at today. */
export async function readLedger(db: Reader, worker: Worker, asked: Period, today: Day): Promise<WorkerLedger> {
  const period = untilToday(asked, today)
  const [broughtForwardPaise, records] = await Promise.all([
    readBroughtForward(db, worker, period, today),
    selectLedgerRecords(db, worker.id, period),
  ])
  return workerLedger({ worker, broughtForwardPaise, ...records }, period)
}

/** A period's sums, without loading its lines. */
export async function readLedgerTotals(db: Reader, worker: Worker, asked: Period, today: Day): Promise<LedgerTotals> {
  const period = untilToday(asked, today)
  const rowFilter = { workerId: worker.id, period }
  const [broughtForwardPaise, days, money, modes] = await Promise.all([
    readBroughtForward(db, worker, period, today),
    tallyAttendance(db, rowFilter, ['categoryId']),
    tallyWorkerMoney(db, rowFilter),
    tallyModes(db, worker.id, period),
  ])
  return ledgerTotals({ worker, broughtForwardPaise, days, money, modes }, period)
}

/** What the farmer has asked to see of a ledger. */
interface LedgerView {
  period: Period
  /** At least this many of the period's latest lines are loaded. */
  leastLines: number
  withTotals: boolean
}

interface LedgerPage {
  /** Through today, whatever the period. */
  account: Account
  /** The latest whole months of the period, opening on the true balance before them. */
  latest: WorkerLedger
  hasEarlier: boolean
  totals: LedgerTotals | null
  openingId: string | null
  directory: Directory
  everyone: readonly Worker[]
}

async function readLatest(db: Reader, worker: Worker, view: LedgerView, today: Day): Promise<WorkerLedger> {
  const period = untilToday(view.period, today)
  const date = await findDateBehind(db, worker.id, period, view.leastLines)
  const from = date === null ? period.from : laterDay(monthAround(date).from, period.from)
  return readLedger(db, worker, { ...period, from }, today)
}

/** Null when the worker is gone. */
export async function readLedgerPage(
  db: Reader,
  workerId: string,
  view: LedgerView,
  today: Day,
): Promise<LedgerPage | null> {
  const everyone = await db.list('workers')
  const worker = everyone.find(({ id }) => id === workerId)
  if (!worker) return null
  const [account, latest, totals, openingId, directory] = await Promise.all([
    readAccount(db, worker, today),
    readLatest(db, worker, view, today),
    view.withTotals ? readLedgerTotals(db, worker, view.period, today) : null,
    findOpeningId(db, workerId),
    readDirectory(db),
  ])
  return { account, latest, hasEarlier: latest.period.from > view.period.from, totals, openingId, directory, everyone }
}
