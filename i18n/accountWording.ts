import { standingOf, type Part, type Standing } from '@/domain/accounts/accounts'
import type { LedgerLine } from '@/domain/accounts/ledger'
import { DAY_UNIT, type LedgerTotals, type Measure, type Subtotal } from '@/domain/accounts/totals'
import type { Day } from '@/domain/days'
import { formatMoney, unsigned, type Paise } from '@/domain/money'
import { afterTodayLabel } from '@/i18n/dates'
import type { Figure } from '@/i18n/figures'
import { daysLabel, joined, quantityLabel } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

/** What a line is, and how its amount came about. Neither holds the line's own date, amount or balance. */
export interface LineWords {
  title: string
  /** May be empty. */
  detail: string
}

/** The words of one kind of account, in one language, for its screens and its statement alike. */
export interface Wording<Holder, Detail> {
  labels: Record<'holder' | 'holders' | 'allHolders' | 'statement' | 'signs' | 'nothingYet', string>
  /** The names of an account's parts: over a period, and over all time. */
  parts: Record<'earned' | 'paid' | 'earnedInAll' | 'paidInAll' | 'openingDue' | 'openingAdvance', string>
  standing: (standing: Standing) => string
  /** A balance with its amount, never as a bare minus. `undatedPaise` is the undated money that is in it. */
  balance: (balancePaise: Paise, undatedPaise?: Paise) => string
  /** What tells a holder from others of the same name; empty when there are none. */
  hint: (holder: Holder) => string
  /** Under the name in a list, and on a statement. */
  caption: (holder: Holder, today: Day) => string
  about: (holder: Holder) => string
  line: (holder: Holder, line: LedgerLine<Detail>) => LineWords
  heading: (holder: Holder, heading: string) => string
  /** What a reader must be told about a period's balances; mostly empty. */
  caveat: (holder: Holder, totals: LedgerTotals) => string
  /** Closes a message, which has no room for the lines themselves. */
  postscript: (lines: readonly LedgerLine<Detail>[]) => string[]
}

/** ₹400.00 due, Settled, or ₹600.00 advance. */
export function balanceLabel(t: Translate, balance: Paise): string {
  const standing = standingOf(balance)
  if (standing === 'settled') return t('standings.settled')
  return t(`ledger.balances.${standing}`, { amount: formatMoney(unsigned(balance)) })
}

/** 3.5 days · 42 kg */
export function measuresLabel(t: Translate, measures: readonly Measure[]): string {
  return joined(
    ...measures.map(({ quantity, unit }) =>
      unit === DAY_UNIT ? daysLabel(t, quantity) : quantityLabel(t, quantity, unit),
    ),
  )
}

/** One account's words: whose it is, and how its kind is worded. */
export interface Worded<Holder, Detail> {
  t: Translate
  holder: Holder
  wording: Wording<Holder, Detail>
}

/** The name, and for a namesake what tells them apart. */
export function holderLabel<Holder extends { name: string }, Detail>({
  holder,
  wording,
}: Worded<Holder, Detail>): string {
  return joined(holder.name, wording.hint(holder))
}

/** A line's words, with a mark if it is dated after today. */
export function lineWords<Holder, Detail>(
  { t, holder, wording }: Worded<Holder, Detail>,
  line: LedgerLine<Detail>,
  today: Day,
): LineWords {
  const { title, detail } = wording.line(holder, line)
  return { title, detail: joined(afterTodayLabel(t, line.date, today), detail) }
}

/** Weeding · 3.5 days */
export function subtotalLabel<Holder, Detail>(
  { t, holder, wording }: Worded<Holder, Detail>,
  { heading, measures }: Subtotal,
): string {
  return joined(wording.heading(holder, heading), measuresLabel(t, measures))
}

export const closingLabel = <Holder, Detail>({ wording }: Worded<Holder, Detail>, totals: LedgerTotals): string =>
  wording.balance(totals.closingPaise, totals.undatedPaise.closing)

/** Not "Settled" for zero, which would speak of a past that a new account does not have. */
export function broughtForwardLabel<Holder, Detail>({ wording }: Worded<Holder, Detail>, totals: LedgerTotals): string {
  const { broughtForwardPaise: balance, undatedPaise } = totals
  return balance === 0 ? formatMoney(balance) : wording.balance(balance, undatedPaise.broughtForward)
}

/** The figures that head a statement, which add up to the last. Earned and paid say which part they are. */
export function statementFigures<Holder, Detail>(
  worded: Worded<Holder, Detail>,
  totals: LedgerTotals,
): (Figure & { part?: Part })[] {
  const { t, wording } = worded
  const { openingPaise, earnedPaise, paidPaise } = totals.movement
  return [
    { label: t('common.broughtForward'), value: broughtForwardLabel(worded, totals) },
    ...(openingPaise === 0 ? [] : [{ label: t('documents.fromNotebook'), value: wording.balance(openingPaise) }]),
    { label: wording.parts.earned, value: formatMoney(earnedPaise), part: 'earned' },
    { label: wording.parts.paid, value: formatMoney(paidPaise), part: 'paid' },
    { label: t('documents.closingBalance'), value: closingLabel(worded, totals) },
  ]
}
