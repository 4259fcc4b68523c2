import type { Reader } from '@/db/engine/reader'
import { tallyAttendance, tallyEntries } from '@/db/queries/tallies'
import { tallyAllMoneyByMonth } from '@/db/queries/workers/accountTallies'
import { addDays, type Day } from '@/domain/days'
import { paise } from '@/domain/money'
import type { PartyAccount } from '@/domain/parties/balances'
import type { Period } from '@/domain/periods'
import { duesAtMonthEnds, monthEnds, rankDues, type MonthEndDues, type RankedDues } from '@/domain/reports/dues'
import { totalsOf, type Totals } from '@/domain/reports/totals'
import { expenseShares, moneyTrend, type ExpenseShare, type MoneyTrend } from '@/domain/reports/trends'
import type { Party } from '@/domain/schema/parties'
import type { Worker } from '@/domain/schema/workers'
import { totalWages } from '@/domain/work/labour'
import type { WorkerAccount } from '@/domain/workers/account'
import { readClosingBalances } from '@/services/reports/balances'
import { filterOf, readWages } from '@/services/reports/wages'

const NAMES_CHARTED = 6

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
  day: Day
  workers: readonly Worker[]
  ranked: RankedDues<WorkerAccount>
  parties: readonly Party[]
  /** The parties that the farmer owes, and those that owe the farmer, each with a balance above zero. */
  credit: Record<'due' | 'advance', RankedDues<PartyAccount>>
  monthEnds: MonthEndDues[]
}

export async function readDuesCharts(db: Reader, period: Period, today: Day): Promise<DuesCharts> {
  const { day, through, workers, parties } = await readClosingBalances(db, period, today)
  const ends = monthEnds({ from: period.from, to: day }, today)
  const afterFirstEnd = { from: addDays(ends[0] ?? day, 1), to: through }
  const [attendance, money] = await Promise.all([
    tallyAttendance(db, { period: afterFirstEnd }, ['month']),
    tallyAllMoneyByMonth(db, afterFirstEnd),
  ])
  const turnedRound = parties.map((account) => ({ ...account, balancePaise: paise(-account.balancePaise) }))
  return {
    day,
    workers: workers.map(({ worker }) => worker),
    ranked: rankDues(workers, NAMES_CHARTED),
    parties: parties.map(({ party }) => party),
    credit: { due: rankDues(parties, NAMES_CHARTED), advance: rankDues(turnedRound, NAMES_CHARTED) },
    monthEnds: duesAtMonthEnds(workers, { attendance, money }, ends, through),
  }
}
