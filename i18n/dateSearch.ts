// Reads dates and seasons as people type them into a search, in any of the app's languages.
import { LANGUAGES, SEASONS, type Language, type Season } from '@/domain/choices'
import { addDays, type Day } from '@/domain/days'
import { datePattern, type DatePattern } from '@/domain/entries/search'
import { nameKey } from '@/domain/names'
import { tidyTyped } from '@/domain/numbers'
import { translator, type Translate } from '@/i18n/translator'

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const

/** Shorter than this, a word must be the whole name: "no" is not yet November. */
const LEAST_LETTERS = 3

// People differ in whether they dot a letter: फ़रवरी, फरवरी.
const undotted = (text: string): string =>
  nameKey(text)
    .normalize('NFD')
    .replace(/\u093c/g, '')

function startsName(word: string, nameIn: (t: Translate) => string): boolean {
  const typed = undotted(word)
  // A language's table is built when it is first asked, and English letters can match no other.
  const languages: readonly Language[] = /^[ -~]*$/.test(typed) ? ['en'] : LANGUAGES
  return languages
    .map((language) => undotted(nameIn(translator(language))))
    .some((name) => name === typed || (typed.length >= LEAST_LETTERS && name.startsWith(typed)))
}

const monthNamed = (word: string): number | undefined =>
  MONTHS.find((month) => startsName(word, (t) => t(`months.${month}`)))

/** D is a day, M a month in digits, N a month's name, and Y a year. */
const LAYOUTS = ['Y', 'N', 'DN', 'ND', 'NY', 'DNY', 'NDY']
const LAYOUTS_IN_DIGITS = ['DM', 'MY', 'DMY', 'YM', 'YMD']

function upTo(most: number, part: string): number | undefined {
  const value = Number(/^(\d\d?)(st|nd|rd|th)?$/.exec(part)?.[1])
  return value >= 1 && value <= most ? value : undefined
}

function readLayout(layout: string, parts: readonly string[]): DatePattern | null {
  if (layout.length !== parts.length) return null
  const date: { year?: number; month?: number; day?: number } = {}
  for (const [index, part] of parts.entries()) {
    const role = layout[index]
    if (role === 'D') date.day = upTo(31, part)
    else if (role === 'M') date.month = upTo(12, part)
    else if (role === 'N') date.month = monthNamed(part)
    // Only a whole date may end in a year of two digits.
    else if (index === 2 && /^\d\d$/.test(part)) date.year = 2000 + Number(part)
    else date.year = /^(19|20)\d\d$/.test(part) ? Number(part) : undefined
  }
  return Object.values<number | undefined>(date).includes(undefined) ? null : datePattern(date)
}

/** The dates that a phrase such as "20 Nov", "20/11/26", "November 2026" or "today" means. Empty when it is no date. */
export function datesMeant(t: Translate, phrase: string, today: Day): DatePattern[] {
  if (nameKey(phrase) === nameKey(t('common.today'))) return [today]
  if (nameKey(phrase) === nameKey(t('common.yesterday'))) return [addDays(today, -1)]
  const typed = tidyTyped(phrase)
  const parts = typed
    .replace(/^(\d\d?)(?!st|nd|rd|th)(?=[^\d\s,./-])/, '$1 ')
    .split(/[\s,./-]+/)
    .filter(Boolean)
  // With one point, as in 20.11, digits are an amount.
  const layouts = /^\d+([/-]\d+|([./-]\d+){2})$/.test(typed) ? LAYOUTS_IN_DIGITS : LAYOUTS
  return layouts.flatMap((layout) => readLayout(layout, parts) ?? [])
}

/** The season that a phrase such as "kharif" or "Rabi 2025–26" means; its year is null when none was typed. */
export function seasonMeant(phrase: string): { season: Season; year: number | null } | null {
  const [, word = '', year] = /^(\D+?)(?: ?((?:19|20)\d\d)(?:[-–/]\d{0,4})?)?$/.exec(tidyTyped(phrase)) ?? []
  const season = SEASONS.find((one) => startsName(word, (t) => t(`seasons.${one}`)))
  return season ? { season, year: year ? Number(year) : null } : null
}
