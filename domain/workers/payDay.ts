import type { Account } from '@/domain/accounts/accounts'
import { sumMeasures, type Measure } from '@/domain/accounts/totals'
import type { Day } from '@/domain/days'
import { paise, type Paise } from '@/domain/money'
import type { WorkCategory } from '@/domain/schema/workCategories'
import type { WorkerAccount } from '@/domain/workers/account'
import type { AdjustmentSum } from '@/domain/workers/movements'

/** A worker who can be paid on a pay day. The account holds every saved record, whatever the pay day's date. */
export interface Owed extends WorkerAccount {
  /** Below zero for one who still holds an advance. */
  duePaise: Paise
  lastPaidOn: Day | null
  /** Days worked and wages earned after that payment, or ever when there was none. A half day counts as 0.5. */
  daysWorked: number
  earnedSincePaise: Paise
  /** A gang's heads and a picker's quantities in that time, by work. */
  counted: { work: WorkCategory | undefined; measures: Measure[] }[]
  /** What the last pay day that recovered an advance kept back. */
  lastKeptPaise: Paise | null
}

/** The opening balance and what was earned through the pay day's date, less everything paid, so nothing is paid twice. */
export function dueOnPayDay({ openingPaise, paidPaise }: Account, earnedThroughDate: Paise): Paise {
  return paise(openingPaise + earnedThroughDate - paidPaise)
}

export const holdsAdvance = ({ duePaise }: Owed): boolean => duePaise < 0

/** Those who are owed, and those who hold an advance but have worked since their last payment. */
export function isOnPayDay(owed: Owed): boolean {
  // Without a dated payment, nobody knows how much of a salary or contract came after what was already paid.
  const isSinceKnown = owed.worker.kind === 'daily' || owed.lastPaidOn !== null
  return holdsAdvance(owed) ? isSinceKnown && owed.earnedSincePaise > 0 : owed.duePaise > 0
}

export function countedByWork(sums: readonly AdjustmentSum[], works: readonly WorkCategory[]): Owed['counted'] {
  const counted = sums.flatMap(({ kind, quantity, ...sum }) =>
    kind === 'extra' && quantity ? { ...sum, quantity } : [],
  )
  return [...new Set(counted.map(({ categoryId }) => categoryId))].map((categoryId) => ({
    work: works.find(({ id }) => id === categoryId),
    measures: sumMeasures(counted.filter((sum) => sum.categoryId === categoryId)),
  }))
}
