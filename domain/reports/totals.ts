import type { EntryKind } from '@/domain/choices'
import { paise, sumPaise, ZERO, type Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { Place } from '@/domain/schema/farms'
import type { Worker } from '@/domain/schema/workers'
import { labourPricer, type Extra } from '@/domain/work/labour'
import type { AttendanceTally } from '@/domain/workers/wages'

/** One entry, or the sum of several of one kind. */
export interface KindSum {
  kind: EntryKind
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
  const sumOf = (kind: EntryKind): Paise => sumPaise(sums, (sum) => (sum.kind === kind ? sum.amountPaise : 0))
  const incomePaise = sumOf('income')
  const expensePaise = paise(sumOf('expense') + wagesPaise)
  return { incomePaise, expensePaise, wagesPaise, netPaise: paise(incomePaise - expensePaise) }
}

type Placed<Row> = readonly (Row & Partial<Place>)[]

/** What was counted for several farms or crops at once. */
interface PlacedTallies {
  sums: Placed<KindSum>
  days: Placed<AttendanceTally>
  extras: Placed<Extra>
}

/** Gives the result of one farm or crop, from the rows and contracts that are there. */
export function placeTotaller(
  workers: readonly Worker[],
  period: Period,
  { sums, days, extras }: PlacedTallies,
): (isHere: (place: Partial<Place>) => boolean) => Totals {
  const labourUsed = labourPricer(workers, period)
  return (isHere) =>
    totalsOf(sums.filter(isHere), labourUsed({ days: days.filter(isHere), extras: extras.filter(isHere), isHere }))
}
