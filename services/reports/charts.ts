import type { Reader } from '@/db/engine/reader'
import { tallyAttendance, tallyEntries } from '@/db/queries/tallies'
import { tallyAllMoneyByMonth } from '@/db/queries/workers/accountTallies'
import { addDays, earlierDay, LAST_DAY, type Day } from '@/domain/days'
import type { Period } from '@/domain/periods'
import { duesAtMonthEnds, monthEnds, rankDues, type MonthEndDues, type RankedDues } from '@/domain/reports/dues'
import { totalsOf, type Totals } from '@/domain/reports/totals'
import { expenseShares, moneyTrend, type ExpenseShare, type MoneyTrend } from '@/domain/reports/trends'
import type { Worker } from '@/domain/schema/workers'
import { totalWages } from '@/domain/work/labour'
import { filterOf, readWages } from '@/services/reports/wages'
import { readAccounts } from '@/services/workers/accounts'

const WORKERS_CHARTED = 6

export interface MoneyCharts {
  totals: Totals
  trend: MoneyTrend
  shares: ExpenseShare[]
}

export async function readMoneyCharts(db: Reader, period: Period, today: Day): Promise<MoneyCharts> {
  const coverage = { period, today }
  const [entries, wages] = await Promise.all([
    tallyEntries(db, filterOf(coverage), ['month', 'category']),
    readWages(db, coverage, ['month']),
  ])
  const wagesPaise = totalWages(wages)
  return {
    totals: totalsOf(entries, wagesPaise),
    trend: moneyTrend({ entries, wages }, period, today),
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
