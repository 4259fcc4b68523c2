import groupBy from 'lodash/groupBy'

import { standingOf, totalDues, type Dues } from '@/domain/accounts/accounts'
import type { Category } from '@/domain/choices'
import { addDays, calendarDay, earlierDay, laterDay, monthOf, yearOf, type Day } from '@/domain/days'
import { inCategoryOrder } from '@/domain/entries/categories'
import { paise, sumPaise, type Paise } from '@/domain/money'
import { overlap, splitByMonth, type Period } from '@/domain/periods'
import { totalsOf, type KindSum, type Totals } from '@/domain/reports/totals'
import { accountOf, workerAccount, type WorkerAccount, type WorkerMoney } from '@/domain/workers/account'
import type { AttendanceTally } from '@/domain/workers/wages'

/** More months than this cannot be told apart on a phone, so they are added up by year. */
const MOST_MONTHS = 24
const MOST_MONTH_ENDS = 12

/** `month` is `YYYY-MM`. */
type Monthly<Row> = Row & { month: string }

export interface MoneyTrend {
  by: 'month' | 'year'
  /** Oldest first. `from` is a day of that month or year. */
  steps: (Totals & { from: Day })[]
}

/** Income and expense, wages paid included, from the period's first record to today or the period's end. */
export function moneyTrend(
  { entries, workerMoney }: { entries: readonly Monthly<KindSum>[]; workerMoney: readonly Monthly<WorkerMoney>[] },
  period: Period,
  today: Day,
): MoneyTrend {
  const wages = workerMoney.filter((movement) => accountOf([movement]).paidPaise !== 0)
  const days = [...entries, ...wages].map(({ month }) => `${month}-01`)
  if (days.length === 0) return { by: 'month', steps: [] }

  // A record can lie after today when the phone's clock has been wrong.
  const to = days.reduce(laterDay, earlierDay(period.to, today))
  const months = splitByMonth({ from: days.reduce(earlierDay), to }).map(({ from }) => from)
  const by = months.length > MOST_MONTHS ? 'year' : 'month'
  const stepOf = (dayOrMonth: string): string => dayOrMonth.slice(0, by === 'year' ? 4 : 7)
  const entriesOf = groupBy(entries, ({ month }) => stepOf(month))
  const wagesOf = groupBy(wages, ({ month }) => stepOf(month))
  const steps = months
    .filter((from, index) => by === 'month' || index === 0 || monthOf(from) === 1)
    .map((from) => ({
      from,
      ...totalsOf(entriesOf[stepOf(from)] ?? [], accountOf(wagesOf[stepOf(from)] ?? []).paidPaise),
    }))
  return { by, steps }
}

export interface ExpenseShare {
  category: Category | 'wages'
  amountPaise: Paise
  /** Of all that went out, from 0 to 1. Null for wages when workers handed back more than they were paid. */
  share: number | null
}

/** The largest first. The amounts add up to the period's expense. */
export function expenseShares(sums: readonly (KindSum & { category: Category })[], wagesPaise: Paise): ExpenseShare[] {
  const byCategory = groupBy(
    sums.filter(({ kind }) => kind === 'expense'),
    'category',
  )
  const parts = [
    ...inCategoryOrder(Object.keys(byCategory)).map((category) => ({
      category,
      amountPaise: sumPaise(byCategory[category] ?? [], (sum) => sum.amountPaise),
    })),
    { category: 'wages' as const, amountPaise: wagesPaise },
  ]
  const spent = sumPaise(parts, ({ amountPaise }) => Math.max(amountPaise, 0))
  return parts
    .filter(({ amountPaise }) => amountPaise !== 0)
    .map(({ category, amountPaise }) => ({
      category,
      amountPaise,
      share: amountPaise > 0 ? amountPaise / spent : null,
    }))
    .sort((a, b) => b.amountPaise - a.amountPaise)
}

/** The end of each of the period's last twelve months. The last is the period's own end, or today if that is earlier. */
export function monthEnds(period: Period, today: Day): Day[] {
  const to = earlierDay(period.to, today)
  const from = calendarDay(yearOf(to), monthOf(to) - MOST_MONTH_ENDS + 1, 1)
  return splitByMonth(overlap(period, { from, to })).map((month) => month.to)
}

export interface MonthEndDues extends Dues {
  day: Day
}

/**
 * Dues on each of `ends`, which are those of `monthEnds`. It starts from the accounts `through` a day, and takes
 * back a month at a time, so `tallies` need to cover only the days after the first.
 */
export function duesAtMonthEnds(
  closing: readonly WorkerAccount[],
  tallies: { days: readonly Monthly<AttendanceTally>[]; money: readonly Monthly<WorkerMoney & { workerId: string }>[] },
  ends: readonly Day[],
  through: Day,
): MonthEndDues[] {
  // What a wrong clock dated after the last month counts in that month.
  const lastMonth = ends.at(-1)?.slice(0, 7) ?? ''
  const keyOf = ({ month, workerId }: Monthly<{ workerId: string }>): string => earlierDay(month, lastMonth) + workerId
  const [days, money] = [groupBy(tallies.days, keyOf), groupBy(tallies.money, keyOf)]
  let balances: readonly Pick<WorkerAccount, 'worker' | 'balancePaise'>[] = closing

  const newestFirst = [...ends].reverse()
  const dues = newestFirst.map((day, index) => {
    const nextEnd = newestFirst[index - 1]
    if (nextEnd) {
      balances = balances.map(({ worker, balancePaise }) => {
        const key = nextEnd.slice(0, 7) + worker.id
        const month = { from: addDays(day, 1), to: index === 1 ? through : nextEnd }
        const account = workerAccount(worker, { days: days[key] ?? [], money: money[key] ?? [] }, nextEnd, month)
        return { worker, balancePaise: paise(balancePaise - account.balancePaise) }
      })
    }
    return { day, ...totalDues(balances) }
  })
  return dues.reverse()
}

export interface RankedDues extends Dues {
  /** Those who are owed the most, the largest first. */
  largest: WorkerAccount[]
  /** Everyone else who is owed. */
  others: WorkerAccount[]
  othersPaise: Paise
}

export function rankDues(accounts: readonly WorkerAccount[], most: number): RankedDues {
  const owed = accounts
    .filter(({ balancePaise }) => standingOf(balancePaise) === 'due')
    .sort((a, b) => b.balancePaise - a.balancePaise)
  const others = owed.slice(most)
  return {
    ...totalDues(accounts),
    largest: owed.slice(0, most),
    others,
    othersPaise: totalDues(others).owedPaise,
  }
}
