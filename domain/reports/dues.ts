import groupBy from 'lodash/groupBy'

import { standingOf, totalDues, type Dues } from '@/domain/accounts/accounts'
import { addDays, calendarDay, earlierDay, monthOf, yearOf, type Day } from '@/domain/days'
import { paise, type Paise } from '@/domain/money'
import { overlap, splitByMonth, type Period } from '@/domain/periods'
import type { Monthly } from '@/domain/reports/trends'
import { workerAccount, type WorkerAccount, type WorkerMoney } from '@/domain/workers/account'
import type { AttendanceTally } from '@/domain/workers/wages'

const MOST_MONTH_ENDS = 12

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
  tallies: {
    attendance: readonly Monthly<AttendanceTally>[]
    money: readonly Monthly<WorkerMoney & { workerId: string }>[]
  },
  ends: readonly Day[],
  through: Day,
): MonthEndDues[] {
  // What a wrong clock dated after the last month counts in that month.
  const lastMonth = ends.at(-1)?.slice(0, 7) ?? ''
  const keyOf = ({ month, workerId }: Monthly<{ workerId: string }>): string => earlierDay(month, lastMonth) + workerId
  const [attendance, money] = [groupBy(tallies.attendance, keyOf), groupBy(tallies.money, keyOf)]
  let balances: readonly Pick<WorkerAccount, 'worker' | 'balancePaise'>[] = closing

  const newestFirst = [...ends].reverse()
  const dues = newestFirst.map((day, index) => {
    const nextEnd = newestFirst[index - 1]
    if (nextEnd) {
      balances = balances.map(({ worker, balancePaise }) => {
        const key = nextEnd.slice(0, 7) + worker.id
        const month = { from: addDays(day, 1), to: index === 1 ? through : nextEnd }
        const account = workerAccount(
          worker,
          { attendance: attendance[key] ?? [], money: money[key] ?? [] },
          nextEnd,
          month,
        )
        return { worker, balancePaise: paise(balancePaise - account.balancePaise) }
      })
    }
    return { day, ...totalDues(balances) }
  })
  return dues.reverse()
}

export interface RankedDues<Owed> extends Dues {
  /** Those who are owed the most, the largest first. */
  largest: Owed[]
  /** Everyone else who is owed. */
  others: Owed[]
  othersPaise: Paise
}

export function rankDues<Owed extends { balancePaise: Paise }>(
  accounts: readonly Owed[],
  most: number,
): RankedDues<Owed> {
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
