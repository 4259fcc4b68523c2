import sortBy from 'lodash/sortBy'

import { balanceWith, changeOf, PARTS, type Part } from '@/domain/accounts/accounts'
import { ledgerTotals, type Item, type LedgerTotals } from '@/domain/accounts/totals'
import { earlierDay, LAST_DAY, laterDay, type Day } from '@/domain/days'
import { paise, type Paise } from '@/domain/money'
import { untilToday, type NamedPeriod } from '@/domain/periods'

/** One line of a ledger, before its balance is known. */
export interface DatedMovement extends Item {
  /** Unique in its ledger. */
  key: string
  date: Day
  /** Sorts the movements of one date and part. */
  order: string
  /** Within its day, the line stands among those of this part in place of its own: a sale before its payment. */
  standsWith?: Part
}

/** `Detail` is whatever the account's owner needs in order to word the line and open its record. */
export type LedgerLine<Detail> = Detail &
  DatedMovement & {
    /** What the line adds to the balance: below zero for a payment or deduction. */
    changePaise: Paise
    balancePaise: Paise
    /** The undated money that is in that balance. */
    undatedPaise: Paise
  }

export interface Ledger<Detail> extends LedgerTotals {
  /** Oldest first. */
  lines: LedgerLine<Detail>[]
}

/** An opening balance comes first whatever its date. Within a day, earnings come before payments. */
function inOrder<Line extends DatedMovement>(movements: readonly Line[]): Line[] {
  const firstDate = movements.reduce((first, { date }) => earlierDay(first, date), LAST_DAY)
  return sortBy(
    movements.map((movement) => (movement.part === 'opening' ? { ...movement, date: firstDate } : movement)),
    ({ date, part, standsWith = part, order, key }) => `${date} ${PARTS.indexOf(standsWith)} ${order} ${key}`,
  )
}

/** A period's movements, each with the balance that it left, opening on the sum of all that came `before`. */
export function ledgerOf<Detail>(
  before: readonly Item[],
  movements: readonly (Detail & DatedMovement)[],
): Ledger<Detail> {
  const totals = ledgerTotals(before, movements)
  let balancePaise = totals.broughtForwardPaise
  let undatedPaise = totals.undatedPaise.broughtForward
  const lines = inOrder(movements).map((movement) => {
    balancePaise = balanceWith(balancePaise, movement)
    if (movement.undated) undatedPaise = paise(undatedPaise + movement.amountPaise)
    return { ...movement, changePaise: changeOf(movement), balancePaise, undatedPaise }
  })
  return { ...totals, lines }
}

/** The days of `period` that a statement speaks for: up to today, or to its last line if the clock is behind that. */
export function coveredPeriod(period: NamedPeriod, lines: readonly DatedMovement[], today: Day): NamedPeriod {
  return untilToday(period, laterDay(today, lines.at(-1)?.date ?? today))
}
