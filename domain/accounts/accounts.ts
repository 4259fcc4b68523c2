import { paise, sumPaise, ZERO, type Paise } from '@/domain/money'

/** Balance = opening + earned − paid, above zero when the farmer owes. It is always derived, never stored. */
export interface Account {
  openingPaise: Paise
  earnedPaise: Paise
  paidPaise: Paise
  balancePaise: Paise
}

export const PARTS = ['opening', 'earned', 'paid'] as const
export type Part = (typeof PARTS)[number]

/** Anything that moves a balance. An amount below zero takes from its part, as money handed back takes from paid. */
export interface Movement {
  part: Part
  amountPaise: Paise
}

/** What a movement adds to the balance. */
export const changeOf = ({ part, amountPaise }: Movement): Paise => paise(part === 'paid' ? -amountPaise : amountPaise)

export const balanceWith = (balance: Paise, movement: Movement): Paise => paise(balance + changeOf(movement))

export const balanceWithout = (balance: Paise, movement: Movement): Paise => paise(balance - changeOf(movement))

export function sumMovements(movements: readonly Movement[]): Account {
  const sums = { opening: ZERO, earned: ZERO, paid: ZERO }
  for (const { part, amountPaise } of movements) sums[part] = paise(sums[part] + amountPaise)
  const { opening, earned, paid } = sums
  return { openingPaise: opening, earnedPaise: earned, paidPaise: paid, balancePaise: paise(opening + earned - paid) }
}

export type Standing = 'due' | 'settled' | 'advance'

export function standingOf(balance: Paise): Standing {
  return balance > 0 ? 'due' : balance < 0 ? 'advance' : 'settled'
}

export interface Dues {
  owedPaise: Paise
  advancesPaise: Paise
}

/** Kept apart, so that one person's advance never hides what another is owed. */
export function totalDues(accounts: readonly Pick<Account, 'balancePaise'>[]): Dues {
  return {
    owedPaise: sumPaise(accounts, ({ balancePaise }) => Math.max(balancePaise, 0)),
    advancesPaise: sumPaise(accounts, ({ balancePaise }) => Math.max(-balancePaise, 0)),
  }
}
