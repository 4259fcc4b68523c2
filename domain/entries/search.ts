import escapeRegExp from 'lodash/escapeRegExp'

import { paise, type Paise } from '@/domain/money'
import { nameKey } from '@/domain/names'
import { tidyTyped } from '@/domain/numbers'

/** A date with `?` for each digit that may be anything: `????-11-20` is 20 November of any year. */
export type DatePattern = string

/** One word or phrase of a search, with everything that it could mean. A record needs to match only one meaning. */
export interface SearchTerm {
  inNote: string
  /** Both ends count. */
  amounts: { least: Paise; most: Paise } | null
  dates: readonly DatePattern[]
  /** A season's months. They leave out the entries of `exceptCrops`, which count in their own crop's season. */
  season: { dates: readonly DatePattern[]; exceptCrops: readonly string[] } | null
  /** For each field, the stored values that the term names. A record that has no such field ignores it. */
  fields: Readonly<Record<string, readonly (string | number)[]>>
}

export function datePattern({ year, month, day }: { year?: number; month?: number; day?: number }): DatePattern {
  const digits = (value: number | undefined, length: number): string =>
    value === undefined ? '?'.repeat(length) : String(value).padStart(length, '0')
  return `${digits(year, 4)}-${digits(month, 2)}-${digits(day, 2)}`
}

/** People remember an amount without its paise, so 1850 also finds ₹1,850.50. */
export function amountsMeant(typed: Paise): NonNullable<SearchTerm['amounts']> {
  return { least: typed, most: typed % 100 === 0 ? paise(typed + 99) : typed }
}

/** Tells whether a name holds `phrase`, whatever the case and spaces. A number counts only whole: Plot 2 is not Plot 20. */
export function phraseTest(phrase: string): (name: string) => boolean {
  const wanted = nameKey(tidyTyped(phrase))
  if (!/\d/.test(wanted)) return (name) => nameKey(name).includes(wanted)
  const [before, after] = [/^\d/.test(wanted) ? '(^|\\D)' : '', /\d$/.test(wanted) ? '(?!\\d)' : '']
  const whole = new RegExp(before + escapeRegExp(wanted) + after)
  return (name) => whole.test(nameKey(tidyTyped(name).replace(/(\d)\s+(?=\d)/g, '$1,')))
}
