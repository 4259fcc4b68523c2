import groupBy from 'lodash/groupBy'

import { MAX_NAME_LENGTH } from '@/constants/limits'

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g

// Control characters, Unicode's "default ignorable" ones, which include the direction marks, and the blank Braille cell.
const INVISIBLE =
  /[\0-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufffb\u{1bca0}-\u{1bca3}\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}]+/gu

const LINE_BREAKS = /[\t\n\r\u2028\u2029]+/g

const isDevanagari = (letter = ''): boolean => /[\u0900-\u0963\u0971-\u097f]/.test(letter)

/** One line with nothing invisible in it. A joiner inside a Devanagari word stays, since it shapes the letters. */
export function cleanName(name: string): string {
  return name
    .replace(LINE_BREAKS, ' ')
    .replace(INVISIBLE, (run: string, at: number, whole: string) => {
      const inWord = isDevanagari(whole[at - 1]) && isDevanagari(whole[at + run.length])
      return (inWord && /[\u200c\u200d]/.exec(run)?.[0]) || ''
    })
    .trim()
}

/** Drops the marks that would make an amount beside the note read backwards. */
export const cleanNote = (note: string): string => note.replace(DIRECTION_MARKS, '')

/** A stored name, cleaned and cut to what a form accepts. */
export function shownName(stored: string): string {
  const name = cleanName(stored)
  if (name.length <= MAX_NAME_LENGTH) return name
  const letters = [...name.slice(0, 2 * MAX_NAME_LENGTH + 1)]
  return letters.length <= MAX_NAME_LENGTH ? name : `${cleanName(letters.slice(0, MAX_NAME_LENGTH - 1).join(''))}…`
}

/** Equal for names that differ only in case, spaces or the invisible joiners of a Devanagari keyboard. */
export function nameKey(name: string): string {
  return cleanName(name)
    .normalize('NFKC')
    .replace(/[\s\u200c\u200d]+/g, '')
    .toLowerCase()
}

export function nameMatches(name: string, search: string): boolean {
  return nameKey(name).includes(nameKey(search))
}

// Every row of a list asks about the same people, so they are grouped once.
const groupedByName = new WeakMap<readonly object[], Map<string, object[]>>()

/** Those of `everyone` who go by this name, in the order given. */
export function thoseNamed<Person extends { name: string }>(
  everyone: readonly Person[],
  name: string,
): readonly Person[] {
  const groups = groupedByName.get(everyone) ?? new Map(Object.entries(groupBy(everyone, (one) => nameKey(one.name))))
  groupedByName.set(everyone, groups)
  return (groups.get(nameKey(name)) ?? []) as Person[]
}

let collator: Intl.Collator | undefined

/** One collator serves every sort: on Hermes, making one for each comparison takes seconds. */
export function sortByName<Item>(items: readonly Item[], nameOf: (item: Item) => string): Item[] {
  const { compare } = (collator ??= new Intl.Collator('en', { numeric: true }))
  return [...items].sort((a, b) => compare(nameOf(a), nameOf(b)))
}
