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
import { parseCount, parseQuantity, tidyTyped, type NumberResult } from '@/domain/numbers'
import { Refusal, type FieldRule, type Problem } from '@/domain/parse/parser'

const isBlank = (value: unknown): boolean =>
  value === undefined || value === null || (typeof value === 'string' && value.trim() === '')

const refuse = (value: unknown, problem: Problem): Refusal => new Refusal(isBlank(value) ? 'required' : problem)

export function optional<Value>(rule: FieldRule<Value>): FieldRule<Value | null> {
  return (value, source) => (isBlank(value) ? null : rule(value, source))
}

/** For a yield or quantity, where nothing at all is a true answer. */
export function orZero(rule: FieldRule<number>): FieldRule<number> {
  return (value, source) => {
    const read = value === 0 ? 0 : rule(value, source)
    return read instanceof Refusal && read.problem === 'zero' ? 0 : read
  }
}

// Control characters other than line breaks and tabs, and halves of a character: SQLite's text cannot hold them all.
const UNSTORABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff]/gu

export const id: FieldRule<string> = (value) => {
  if (isBlank(value)) return new Refusal('notChosen')
  const fits = typeof value === 'string' && value.length <= MAX_STORED_TEXT_LENGTH && value.search(UNSTORABLE) < 0
  return fits ? value : new Refusal('badValue')
}

export const flag: FieldRule<boolean> = (value) => (typeof value === 'boolean' ? value : refuse(value, 'badValue'))

export function oneOf<Choice extends string>(choices: readonly Choice[]): FieldRule<Choice> {
  return (value) => (isOneOf(choices, value) ? value : new Refusal(isBlank(value) ? 'notChosen' : 'badValue'))
}

function text(most: { form: number; backup: number }, tooLong: Problem): FieldRule<string> {
  return (value, source) => {
    if (typeof value !== 'string') return refuse(value, 'badValue')
    if (value.length > MAX_STORED_TEXT_LENGTH) return new Refusal(tooLong)
    const storable = value.replace(UNSTORABLE, '')
    if (isBlank(storable)) return new Refusal('required')
    const kept = source.from === 'form' ? storable.trim() : storable
    return kept.length > most[source.from] && [...kept].length > most[source.from] ? new Refusal(tooLong) : kept
  }
}

export const name = text({ form: MAX_NAME_LENGTH, backup: MAX_STORED_TEXT_LENGTH }, 'nameTooLong')
export const farmName = text({ form: MAX_NAME_LENGTH, backup: MAX_NAME_LENGTH }, 'nameTooLong')
export const note = text({ form: MAX_NOTE_LENGTH, backup: MAX_STORED_TEXT_LENGTH }, 'noteTooLong')

export const phone: FieldRule<string> = (value, source) => {
  if (source.from === 'backup' || typeof value !== 'string') return name(value, source)
  const tidy = tidyTyped(value)
  const fits = tidy.length <= MAX_PHONE_LENGTH && /^\+?\d{6,15}$/.test(tidy.replace(/[ ().-]/g, ''))
  return fits ? tidy : new Refusal('notAPhone')
}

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
    return read.ok ? read.value : new Refusal(reworded[read.problem] ?? read.problem)
  }
}

function typedAmount(typed: string): NumberResult {
  const read = parseAmount(typed)
  return read.ok ? { ok: true, value: read.paise } : read
}

export const amount = number(typedAmount, (value) => storedNumber(value, MAX_AMOUNT_PAISE, true), {
  tooLarge: 'amountTooLarge',
  tooManyDecimals: 'amountDecimals',
}) as FieldRule<Paise>

export const quantity = number(parseQuantity, (value) => storedNumber(value, MAX_QUANTITY, false))

export const count = number(parseCount, (value) => storedNumber(value, MAX_QUANTITY, true), {
  tooManyDecimals: 'notWhole',
})

export const year: FieldRule<number> = (value, source) => {
  const read = count(value, source)
  // A crop may be planned for next year.
  const last = source.from === 'form' ? yearOf(source.today) + 1 : LAST_YEAR
  return read instanceof Refusal || read < FIRST_YEAR || read > last ? refuse(value, 'notAYear') : read
}

export const anyDay: FieldRule<Day> = (value) => (isDay(value) ? value : refuse(value, 'notADay'))

/** A backup's days are not held against today, since the phone's clock may be the one that is wrong. */
export const pastDay: FieldRule<Day> = (value, source) =>
  source.from === 'form' && isDay(value) && value > source.today ? new Refusal('futureDay') : anyDay(value, source)

export const moment: FieldRule<string> = (value) =>
  typeof value === 'string' && /^\d{4}-\d\d-\d\d[\d:.+TZ -]{0,30}$/.test(value) && !Number.isNaN(Date.parse(value))
    ? value
    : refuse(value, 'badValue')
