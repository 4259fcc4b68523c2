import groupBy from 'lodash/groupBy'
import sumBy from 'lodash/sumBy'

import type { Category } from '@/domain/choices'
import { earlierDay, laterDay, monthOf, type Day } from '@/domain/days'
import { inCategoryOrder } from '@/domain/entries/categories'
import { sumPaise, type Paise } from '@/domain/money'
import { splitByMonth, type Period } from '@/domain/periods'
import { totalsOf, type KindSum, type Totals } from '@/domain/reports/totals'
import { totalWages, type WageSum } from '@/domain/work/labour'

/** More months than this cannot be told apart on a phone, so they are added up by year. */
const MOST_MONTHS = 24

/** `month` is `YYYY-MM`. */
export type Monthly<Row> = Row & { month: string }

export interface MoneyTrend {
  by: 'month' | 'year'
  /** Oldest first. `from` is a day of that month or year. */
  steps: (Totals & { from: Day })[]
}

/** Income and expense, wages included, from the period's first record to today or the period's end. */
export function moneyTrend(
  sums: { entries: readonly Monthly<KindSum>[]; wages: readonly WageSum[] },
  period: Period,
  today: Day,
): MoneyTrend {
  const { entries } = sums
  const wages = sums.wages.filter(({ amountPaise }) => amountPaise !== 0)
  const days = [...entries, ...wages].map(({ month }) => `${month}-01`)
  if (days.length === 0) return { by: 'month', steps: [] }

  // A crop's record can lie after its season, and any record after today when the phone's clock has been wrong.
  const to = days.reduce(laterDay, earlierDay(period.to, today))
  const months = splitByMonth({ from: days.reduce(earlierDay), to }).map(({ from }) => from)
  const by = months.length > MOST_MONTHS ? 'year' : 'month'
  const stepOf = (dayOrMonth: string): string => dayOrMonth.slice(0, by === 'year' ? 4 : 7)
  const entriesOf = groupBy(entries, ({ month }) => stepOf(month))
  const wagesOf = groupBy(wages, ({ month = '' }) => stepOf(month))
  const steps = months
    .filter((from, index) => by === 'month' || index === 0 || monthOf(from) === 1)
    .map((from) => ({
      from,
      ...totalsOf(entriesOf[stepOf(from)] ?? [], totalWages(wagesOf[stepOf(from)] ?? [])),
    }))
  return { by, steps }
}

export interface ExpenseShare {
  category: Category | 'wages'
  amountPaise: Paise
  /** Of all that was spent, from 0 to 1. Null for wages when more was deducted than earned. */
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

interface PieParts {
  /** Each has a slice of its own, or no share at all. */
  own: ExpenseShare[]
  /** The smallest, which share the last slice. Null when every category has its own. */
  rest: { parts: ExpenseShare[]; amountPaise: Paise; share: number } | null
}

/** Keeps a pie to `most` slices. */
export function pieParts(shares: readonly ExpenseShare[], most: number): PieParts {
  const drawn = shares.filter(({ share }) => share !== null)
  if (drawn.length <= most) return { own: [...shares], rest: null }
  const parts = drawn.slice(most - 1)
  return {
    own: shares.filter((one) => !parts.includes(one)),
    rest: { parts, amountPaise: sumPaise(parts, (part) => part.amountPaise), share: sumBy(parts, 'share') },
  }
}
