import type { Reader } from '@/db/engine/reader'
import { tallyAttendance, tallyEntries, tallyWorkerMoney } from '@/db/queries/tallies'
import { tallyAllMoneyByMonth } from '@/db/queries/workers/accountTallies'
import { addDays, earlierDay, LAST_DAY, type Day } from '@/domain/days'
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
import { accountOf } from '@/domain/workers/account'
import { readAccounts } from '@/services/workers/accounts'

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
  // The dues of today hold every saved record, as Home's do.
  const through = period.to < today ? period.to : LAST_DAY
  const ends = monthEnds(period, today)
  const afterFirstEnd = { period: { from: addDays(ends[0] ?? day, 1), to: through } }
  const [accounts, days, money] = await Promise.all([
    readAccounts(db, today, through),
    tallyAttendance(db, afterFirstEnd, ['month']),
    tallyAllMoneyByMonth(db, afterFirstEnd.period),
  ])
  return {
    day,
    workers: accounts.map(({ worker }) => worker),
    ranked: rankDues(accounts, WORKERS_CHARTED),
    monthEnds: duesAtMonthEnds(accounts, { days, money }, ends, through),
  }
}
