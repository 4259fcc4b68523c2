import type { TransactionKind } from '@/domain/choices'
import { paise, sumPaise, ZERO, type Paise } from '@/domain/money'

/** One entry, or the sum of several of one kind. */
export interface KindSum {
  kind: TransactionKind
  amountPaise: Paise
}

export interface Totals {
  incomePaise: Paise
  /** Includes `wagesPaise`. */
  expensePaise: Paise
  /** Wages paid, for the whole book; labour used, for a farm or crop. Either way wages count once. */
  wagesPaise: Paise
  netPaise: Paise
}

export function totalsOf(sums: readonly KindSum[], wagesPaise: Paise = ZERO): Totals {
  const sumOf = (kind: TransactionKind): Paise => sumPaise(sums, (sum) => (sum.kind === kind ? sum.amountPaise : 0))
  const incomePaise = sumOf('income')
  const expensePaise = paise(sumOf('expense') + wagesPaise)
  return { incomePaise, expensePaise, wagesPaise, netPaise: paise(incomePaise - expensePaise) }
}
