import groupBy from 'lodash/groupBy'
import sortBy from 'lodash/sortBy'

import { sumMovements, type Account, type Movement } from '@/domain/accounts/accounts'
import { paise, sumPaise, type Paise } from '@/domain/money'

export interface Measure {
  quantity: number
  /** `DAY_UNIT`, or a record's own unit. */
  unit: string | null
}

export const DAY_UNIT = 'day'

/** One movement, or the sum of several alike, with what a summary needs to know about it. */
export interface Item extends Movement {
  /** Items of one part and heading share a line of the summary. */
  heading: string
  measure?: Measure
  /** Money that was paid on its date or at any time after: nobody wrote down when. */
  undated?: boolean
}

export interface Subtotal extends Movement {
  heading: string
  /** One for each unit. */
  measures: Measure[]
}

/** A period of a ledger in sums. Each part's subtotals add up to it, and the parts to the closing balance. */
export interface LedgerTotals {
  broughtForwardPaise: Paise
  /** The period's own movements, without what was brought forward. */
  movement: Account
  /** The largest first. */
  subtotals: Subtotal[]
  closingPaise: Paise
  /** The undated money that is in the balance brought forward, and in the closing one. */
  undatedPaise: { broughtForward: Paise; closing: Paise }
}

const undatedIn = (items: readonly Item[]): Paise => sumPaise(items, (item) => (item.undated ? item.amountPaise : 0))

/** Quantities are added in whole thousandths, which keeps 0.1 + 0.2 exact. */
export function sumMeasures(measures: readonly Measure[]): Measure[] {
  const thousandths = new Map<Measure['unit'], number>()
  for (const { quantity, unit } of measures) {
    thousandths.set(unit, (thousandths.get(unit) ?? 0) + Math.round(quantity * 1000))
  }
  return sortBy([...thousandths], ([unit]) => unit !== DAY_UNIT, 0).map(([unit, sum]) => ({
    unit,
    quantity: sum / 1000,
  }))
}

function subtotalsOf(items: readonly Item[]): Subtotal[] {
  const groups = Object.values(groupBy(items, ({ part, heading }) => `${part} ${heading}`)) as [Item, ...Item[]][]
  const subtotals = groups.map((group) => ({
    part: group[0].part,
    heading: group[0].heading,
    amountPaise: sumPaise(group, (item) => item.amountPaise),
    measures: sumMeasures(group.flatMap(({ measure }) => measure ?? [])),
  }))
  return sortBy(
    subtotals.filter(({ amountPaise }) => amountPaise !== 0),
    ({ amountPaise }) => -amountPaise,
    'heading',
  )
}

/** From all that came `before` a period, and all that lies `within` it. */
export function ledgerTotals(before: readonly Item[], within: readonly Item[]): LedgerTotals {
  const broughtForwardPaise = sumMovements(before).balancePaise
  const movement = sumMovements(within)
  return {
    broughtForwardPaise,
    movement,
    subtotals: subtotalsOf(within),
    closingPaise: paise(broughtForwardPaise + movement.balancePaise),
    undatedPaise: { broughtForward: undatedIn(before), closing: paise(undatedIn(before) + undatedIn(within)) },
  }
}
