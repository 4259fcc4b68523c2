import type { Reader } from '@/db/engine/reader'
import { tallyAttendance, tallyEntries, tallyWorkerMoney } from '@/db/queries/tallies'
import { accountOf } from '@/domain/accounts/accounts'
import { addDays, earlierDay, type Day } from '@/domain/days'
import type { Period } from '@/domain/periods'
import { totalsOf, type Totals } from '@/domain/reports/totals'
import {
  duesAtMonthEnds,
  expenseShares,
  moneyTrend,
  monthEnds,
  rankDues,
  type ExpenseShare,
  type MoneyTrend,
  type MonthEndDues,
  type RankedDues,
} from '@/domain/reports/trends'
import type { Worker } from '@/domain/schema/workers'
import { readAccounts } from '@/services/accounts/accounts'

const WORKERS_CHARTED = 6

export interface MoneyCharts {
  totals: Totals
  trend: MoneyTrend
  shares: ExpenseShare[]
}

export async function readMoneyCharts(db: Reader, period: Period, today: Day): Promise<MoneyCharts> {
  const [entries, workerMoney] = await Promise.all([
    tallyEntries(db, { period }, ['month', 'category']),
    tallyWorkerMoney(db, { period }, ['month']),
  ])
  const wagesPaise = accountOf(workerMoney).paidPaise
  return {
    totals: totalsOf(entries, wagesPaise),
    trend: moneyTrend({ entries, workerMoney }, period, today),
    shares: expenseShares(entries, wagesPaise),
  }
}

export interface DuesCharts {
  /** The period's last day, or today if that is earlier. */
  day: Day
  workers: readonly Worker[]
  ranked: RankedDues
  monthEnds: MonthEndDues[]
}

export async function readDuesCharts(db: Reader, period: Period, today: Day): Promise<DuesCharts> {
  const day = earlierDay(period.to, today)
  const ends = monthEnds(period, today)
  const afterFirstEnd = { period: { from: addDays(ends[0] ?? day, 1), to: day } }
  const [accounts, days, money] = await Promise.all([
    readAccounts(db, day),
    tallyAttendance(db, afterFirstEnd, ['month']),
    tallyWorkerMoney(db, afterFirstEnd, ['workerId', 'month']),
  ])
  return {
    day,
    workers: accounts.map(({ worker }) => worker),
    ranked: rankDues(accounts, WORKERS_CHARTED),
    monthEnds: duesAtMonthEnds(accounts, { days, money }, ends),
  }
}
