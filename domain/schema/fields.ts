import {
  FIRST_YEAR,
  LAST_YEAR,
  MAX_AMOUNT_PAISE,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_QUANTITY,
  MAX_STORED_TEXT_LENGTH,
} from '@/constants/limits'
import { isOneOf } from '@/domain/choices'
import { isDay, yearOf, type Day } from '@/domain/days'
import { parseAmount, type Paise } from '@/domain/money'
import { cleanName, cleanNote, shownName } from '@/domain/names'
import { parseCount, parseQuantity, tidyTyped, type NumberResult } from '@/domain/numbers'
import { Invalid, type FieldRule, type FieldTraits, type Problem } from '@/domain/schema/parser'

const isBlank = (value: unknown): boolean =>
  value === undefined || value === null || (typeof value === 'string' && value.trim() === '')

const invalid = (value: unknown, problem: Problem): Invalid => new Invalid(isBlank(value) ? 'required' : problem)

/** A copy of `rule` that also has `traits`. */
export function withTraits<Value>(rule: FieldRule<Value>, traits: FieldTraits): FieldRule<Value> {
  const copy: FieldRule<Value> = (value, source) => rule(value, source)
  return Object.assign(copy, rule, traits)
}

export function optional<Value>(rule: FieldRule<Value>): FieldRule<Value | null> {
  const read: FieldRule<Value | null> = (value, source) => {
    const parsed = isBlank(value) ? null : rule(value, source)
    // Text can turn out blank only after its rule has cleaned it.
    return isBlank(parsed) || (parsed instanceof Invalid && parsed.problem === 'required') ? null : parsed
  }
  const { shown } = rule
  return withTraits(read, { ...rule, shown: shown && ((stored) => (cleanName(stored) === '' ? null : shown(stored))) })
}

/** For a yield or quantity, where nothing at all is a true answer. */
export function orZero(rule: FieldRule<number>): FieldRule<number> {
  return (value, source) => {
    const read = value === 0 ? 0 : rule(value, source)
    return read instanceof Invalid && read.problem === 'zero' ? 0 : read
  }
}

// Control characters other than line breaks and tabs, and halves of a character: SQLite's text cannot hold them all.
const UNSTORABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff]/gu

export const id: FieldRule<string> = (value) => {
  if (isBlank(value)) return new Invalid('notChosen')
  const fits = typeof value === 'string' && value.length <= MAX_STORED_TEXT_LENGTH && value.search(UNSTORABLE) < 0
  return fits ? value : new Invalid('badValue')
}

export const flag: FieldRule<boolean> = withTraits(
  (value) => (typeof value === 'boolean' ? value : invalid(value, 'badValue')),
  { stored: 'flag' },
)

export function oneOf<Choice extends string>(choices: readonly Choice[]): FieldRule<Choice> {
  return (value) => (isOneOf(choices, value) ? value : new Invalid(isBlank(value) ? 'notChosen' : 'badValue'))
}

/** A form's text is cleaned and must fit. A backup's is kept as it is, but for what SQLite cannot hold. */
function text(clean: (typed: string) => string, most: number, tooLong: Problem): FieldRule<string> {
  return (value, source) => {
    if (typeof value !== 'string') return invalid(value, 'badValue')
    const storable = value.replace(UNSTORABLE, '')
    if (source.from === 'backup') return storable
    const kept = clean(storable).trim()
    if (kept === '') return new Invalid('required')
    return kept.length > most && [...kept].length > most ? new Invalid(tooLong) : kept
  }
}

/** Stands for a stored name of which nothing can be seen. */
const NAMELESS = '—'

export const name = withTraits(text(cleanName, MAX_NAME_LENGTH, 'nameTooLong'), {
  shown: (stored) => shownName(stored) || NAMELESS,
})

const noteText = text(cleanNote, MAX_NOTE_LENGTH, 'noteTooLong')

export const note: FieldRule<string> = withTraits(
  (value, source) =>
    typeof value === 'string' && value.length > MAX_STORED_TEXT_LENGTH
      ? new Invalid('noteTooLong')
      : noteText(value, source),
  { shown: cleanNote },
)

export const phone: FieldRule<string> = withTraits((value, source) => {
  if (source.from === 'backup' || typeof value !== 'string') return name(value, source)
  const tidy = tidyTyped(cleanName(value))
  const fits = tidy.length <= MAX_PHONE_LENGTH && /^\+?\d{6,15}$/.test(tidy.replace(/[ ().-]/g, ''))
  return fits ? tidy : new Invalid('notAPhone')
}, name)

function storedNumber(value: unknown, most: number, whole: boolean): NumberResult {
  if (typeof value !== 'number' || !Number.isFinite(value)) {
    return { ok: false, problem: isBlank(value) ? 'required' : 'notANumber' }
  }
  if (whole && !Number.isInteger(value)) return { ok: false, problem: 'tooManyDecimals' }
  if (value <= 0) return { ok: false, problem: value === 0 ? 'zero' : 'negative' }
  return value > most ? { ok: false, problem: 'tooLarge' } : { ok: true, value }
}

function number(
  typed: (text: string) => NumberResult,
  stored: (value: unknown) => NumberResult,
  reworded: Partial<Record<Problem, Problem>> = {},
): FieldRule<number> {
  return (value, source) => {
    const read = source.from === 'form' && typeof value === 'string' ? typed(value) : stored(value)
    return read.ok ? read.value : new Invalid(reworded[read.problem] ?? read.problem)
  }
}

function typedAmount(typed: string): NumberResult {
  const read = parseAmount(typed)
  return read.ok ? { ok: true, value: read.paise } : read
}

/** An amount has its own words for these. */
export const AMOUNT_PROBLEMS: Partial<Record<Problem, Problem>> = {
  tooLarge: 'amountTooLarge',
  tooManyDecimals: 'amountDecimals',
}

export const amount = number(
  typedAmount,
  (value) => storedNumber(value, MAX_AMOUNT_PAISE, true),
  AMOUNT_PROBLEMS,
) as FieldRule<Paise>

export const quantity = number(parseQuantity, (value) => storedNumber(value, MAX_QUANTITY, false))

export const count = number(parseCount, (value) => storedNumber(value, MAX_QUANTITY, true), {
  tooManyDecimals: 'notWhole',
})

export const year: FieldRule<number> = (value, source) => {
  const read = count(value, source)
  // A crop may be planned for next year.
  const last = source.from === 'form' ? yearOf(source.today) + 1 : LAST_YEAR
  return read instanceof Invalid || read < FIRST_YEAR || read > last ? invalid(value, 'notAYear') : read
}

export const anyDay: FieldRule<Day> = (value) => (isDay(value) ? value : invalid(value, 'notADay'))

/** A saved record keeps its date, in a form or a backup, since the phone's clock may be the one that is wrong. */
export const pastDay: FieldRule<Day> = (value, source) =>
  source.from === 'form' && isDay(value) && value > source.today && !source.savedDays?.includes(value)
    ? new Invalid('futureDay')
    : anyDay(value, source)

export const moment: FieldRule<string> = (value) =>
  typeof value === 'string' && /^\d{4}-\d\d-\d\d[\d:.+TZ -]{0,30}$/.test(value) && !Number.isNaN(Date.parse(value))
    ? value
    : invalid(value, 'badValue')
