import { accountOf, type Account, type Movement } from '@/domain/accounts/accounts'
import { paidByMode, type ModeTotal } from '@/domain/accounts/ledger'
import { ADJUSTMENT_KINDS, type AdjustmentKind } from '@/domain/choices'
import { addDays } from '@/domain/days'
import { paise, sumPaise, ZERO, type Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { Worker, WorkerPayment } from '@/domain/schema/workers'
import { labourByWork, type WorkTotal } from '@/domain/work/labour'
import { fixedPayThrough, type AttendanceTally } from '@/domain/workers/wages'

/** One worker's counts and sums within a period, and the balance before it. */
interface TotalsFacts {
  worker: Worker
  broughtForwardPaise: Paise
  days: readonly (AttendanceTally & { categoryId: string })[]
  money: readonly Movement[]
  modes: readonly Pick<WorkerPayment, 'mode' | 'amountPaise'>[]
}

/** A period of a ledger in sums, for when it has too many lines to read them all. */
export interface LedgerTotals {
  broughtForwardPaise: Paise
  byWork: WorkTotal[]
  /** Salary, or the contract. */
  fixedPaise: Paise
  byMode: ModeTotal[]
  /** What each kind adds to the part of the account that it belongs to, so a deduction is below zero. */
  adjustments: Record<AdjustmentKind, Paise>
  movement: Account
  closingPaise: Paise
}

/** `period` must not run past today. */
export function ledgerTotals(facts: TotalsFacts, period: Period): LedgerTotals {
  const { worker, broughtForwardPaise, money } = facts
  const byWork = labourByWork([worker], facts.days)
  const fixedPaise =
    period.to < period.from
      ? ZERO
      : paise(fixedPayThrough(worker, period.to) - fixedPayThrough(worker, addDays(period.from, -1)))
  const workPaise = paise(fixedPaise + sumPaise(byWork, (work) => work.earnedPaise))
  const movement = accountOf([{ kind: 'work', amountPaise: workPaise }, ...money])

  function partOf(kind: AdjustmentKind): Paise {
    const { openingPaise, earnedPaise, paidPaise } = accountOf(money.filter((sum) => sum.kind === kind))
    return paise(openingPaise + earnedPaise + paidPaise)
  }

  return {
    broughtForwardPaise,
    byWork,
    fixedPaise,
    byMode: paidByMode(facts.modes),
    adjustments: Object.fromEntries(
      ADJUSTMENT_KINDS.map((kind) => [kind, partOf(kind)]),
    ) as LedgerTotals['adjustments'],
    movement,
    closingPaise: paise(broughtForwardPaise + movement.balancePaise),
  }
}
