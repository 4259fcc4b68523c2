import type { AdjustmentKind } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { paise, sumPaise, ZERO, type Paise } from '@/domain/money'
import type { Worker } from '@/domain/schema/workers'
import { fixedPayThrough, tallyPay, type AttendanceTally } from '@/domain/workers/wages'

/** Balance = opening + earned − paid. It is always derived, never stored. */
export interface Account {
  openingPaise: Paise
  earnedPaise: Paise
  paidPaise: Paise
  balancePaise: Paise
}

/** Everything that can move a worker's balance. `work` is a day, salary or a contract. */
export type MovementKind = 'work' | 'payment' | AdjustmentKind

export interface Movement {
  kind: MovementKind
  amountPaise: Paise
}

const EFFECTS: Record<MovementKind, readonly [part: Exclude<keyof Account, 'balancePaise'>, sign: 1 | -1]> = {
  work: ['earnedPaise', 1],
  extra: ['earnedPaise', 1],
  deduction: ['earnedPaise', -1],
  payment: ['paidPaise', 1],
  repayment: ['paidPaise', -1],
  openingDue: ['openingPaise', 1],
  openingAdvance: ['openingPaise', -1],
}

export function accountOf(movements: readonly Movement[]): Account {
  const parts = { openingPaise: ZERO, earnedPaise: ZERO, paidPaise: ZERO }
  for (const { kind, amountPaise } of movements) {
    const [part, sign] = EFFECTS[kind]
    parts[part] = paise(parts[part] + sign * amountPaise)
  }
  return { ...parts, balancePaise: paise(parts.openingPaise + parts.earnedPaise - parts.paidPaise) }
}

/** One worker's days and money, counted through some day. */
export interface WorkerTallies {
  days: readonly AttendanceTally[]
  money: readonly Movement[]
}

export function workerAccount(worker: Worker, { days, money }: WorkerTallies, through: Day): Account {
  const workPaise = paise(fixedPayThrough(worker, through) + sumPaise(days, (tally) => tallyPay(worker, tally)))
  return accountOf([{ kind: 'work', amountPaise: workPaise }, ...money])
}

export interface WorkerAccount extends Account {
  worker: Worker
}

export type Standing = 'due' | 'settled' | 'advance'

export function standingOf(balance: Paise): Standing {
  return balance > 0 ? 'due' : balance < 0 ? 'advance' : 'settled'
}

export interface Dues {
  owedPaise: Paise
  advancesPaise: Paise
}

/** Kept apart, so that one worker's advance never hides what another is owed. */
export function totalDues(accounts: readonly Pick<Account, 'balancePaise'>[]): Dues {
  return {
    owedPaise: sumPaise(accounts, ({ balancePaise }) => Math.max(balancePaise, 0)),
    advancesPaise: sumPaise(accounts, ({ balancePaise }) => Math.max(-balancePaise, 0)),
  }
}
