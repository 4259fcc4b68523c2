import type { EntryKind } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { paise, sumPaise, ZERO, type Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'

/** One entry, or the sum of several of one kind. */
export interface KindSum {
  kind: EntryKind
  amountPaise: Paise
}

export interface Totals {
  incomePaise: Paise
  /** Includes `wagesPaise`. */
  expensePaise: Paise
  /** Wages earned, paid yet or not. */
  wagesPaise: Paise
  netPaise: Paise
}

export function totalsOf(sums: readonly KindSum[], wagesPaise: Paise = ZERO): Totals {
  const sumOf = (kind: EntryKind): Paise => sumPaise(sums, (sum) => (sum.kind === kind ? sum.amountPaise : 0))
  const incomePaise = sumOf('income')
  const expensePaise = paise(sumOf('expense') + wagesPaise)
  return { incomePaise, expensePaise, wagesPaise, netPaise: paise(incomePaise - expensePaise) }
}

export const hasFigures = ({ incomePaise, expensePaise, wagesPaise }: Totals): boolean =>
  incomePaise !== 0 || expensePaise !== 0 || wagesPaise !== 0

/** What a report covers. */
export interface Coverage {
  /** A season takes in its crops' records, whatever their dates. */
  period: Period
  /** The whole book unless given. */
  farmId?: string | null
  /** Salaries are earned up to this day. */
  today: Day
}
