import type { Account } from '@/domain/accounts/accounts'
import type { Day } from '@/domain/days'
import { paise, type Paise } from '@/domain/money'
import type { WorkerAccount } from '@/domain/workers/account'

/** A worker who can be paid on a pay day. The account holds every saved record, whatever the pay day's date. */
export interface Owed extends WorkerAccount {
  /** Below zero for one who still holds an advance. */
  duePaise: Paise
  lastPaidOn: Day | null
  /** Days worked and wages earned after that payment, or ever when there was none. A half day counts as 0.5. */
  daysWorked: number
  earnedSincePaise: Paise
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
