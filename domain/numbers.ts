import { MAX_NUMBER_LENGTH, MAX_QUANTITY } from '@/constants/limits'

export type NumberProblem =
  | 'required'
  | 'notANumber'
  | 'noDigits'
  | 'twoNumbers'
  | 'unclearComma'
  | 'unclearPoint'
  | 'tooManyDecimals'
  | 'negative'
  | 'zero'
  | 'tooLarge'

export type NumberResult = { ok: true; value: number } | { ok: false; problem: NumberProblem }

const refuse = (problem: NumberProblem): NumberResult => ({ ok: false, problem })

const POWER_WORDS: readonly (readonly [words: RegExp, power: number])[] = [
  [/^(सौ|शे|hundred)$/, 2],
  [/^(ह(ज|ज़|झ)ार|thousands?|ha[zj]aa?r|k)$/, 3],
  [/^(लाख|लक्ष|lakhs?|laakh|lacs?)$/, 5],
  [/^(करोड़?|कोटी|crores?|cr)$/, 7],
]

const INDIAN_GROUPS = /^[1-9]\d?(,\d\d)*,\d{3}$/
const WESTERN_GROUPS = /^[1-9]\d{0,2}(,\d{3})+$/

/** Latin digits, single spaces, lower case, and none of the invisible marks that keyboards and pasting leave. */
export function tidyTyped(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - 0x966))
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
}

/** Reads digits such as `1,500.5`, moving the point `shift` places to the right, so that no float is involved. */
function readDigits(digits: string, shift: number): NumberResult {
  const [whole = '', fraction = '', ...more] = digits.split('.')
  if (more.length > 0) return refuse('unclearPoint')
  const commasFit = !whole.includes(',') || INDIAN_GROUPS.test(whole) || WESTERN_GROUPS.test(whole)
  if (!commasFit || fraction.includes(',')) return refuse('unclearComma')
  if (whole === '' && fraction === '') return refuse('notANumber')
  if (fraction.length > shift) return refuse('tooManyDecimals')
  return { ok: true, value: Number(whole.replace(/,/g, '') + fraction.padEnd(shift, '0')) }
}

/**
 * Reads tidied text as a whole number of 10^-decimals units: `12.5` with two decimals is 1250.
 * It takes falling multiples too, as in `1 lakh 20 thousand 500`.
 */
export function readScaled(text: string, decimals: number, most: number): NumberResult {
  if (text === '') return refuse('required')
  if (text.length > MAX_NUMBER_LENGTH) return refuse('tooLarge')
  if (!/\d/.test(text)) return refuse('noDigits')
  if (/^[-−–] ?[\d.]/.test(text)) return refuse('negative')
  if (/^[^\d.,]/.test(text)) return refuse('notANumber')

  let total = 0
  let room = Infinity
  for (const [, digits = '', rest = ''] of text.matchAll(/([\d.,]+)([^\d.,]*)/g)) {
    const word = rest.trim()
    const power = word === '' ? 0 : POWER_WORDS.find(([words]) => words.test(word))?.[1]
    if (power === undefined) return refuse('notANumber')
    const part = readDigits(digits, decimals + power)
    if (!part.ok) return digits.endsWith(',') && rest === ' ' ? refuse('twoNumbers') : part
    if (part.value >= room) return refuse('twoNumbers')
    total += part.value
    room = power === 0 || digits.includes('.') ? 0 : 10 ** (decimals + power)
  }
  if (total === 0) return refuse('zero')
  return total > most ? refuse('tooLarge') : { ok: true, value: total }
}

/** An area, yield or weight, to three decimals (grams in a kilo). */
export function parseQuantity(text: string): NumberResult {
  const read = readScaled(tidyTyped(text), 3, MAX_QUANTITY * 1000)
  return read.ok ? { ok: true, value: read.value / 1000 } : read
}

export function parseCount(text: string): NumberResult {
  return readScaled(tidyTyped(text), 0, MAX_QUANTITY)
}

/** `1234567` becomes `12,34,567`. Written by hand because a phone's own `mr-IN` data groups in thousands. */
export function groupDigits(digits: string): string {
  return digits.length <= 3 ? digits : `${digits.slice(0, -3).replace(/\B(?=(\d\d)+$)/g, ',')},${digits.slice(-3)}`
}

export function formatQuantity(value: number): string {
  const [whole = '', fraction = ''] = value.toFixed(3).split('.')
  const decimals = fraction.replace(/0+$/, '')
  return groupDigits(whole) + (decimals === '' ? '' : `.${decimals}`)
}

/** A quantity as a form offers it for editing. */
export function quantityText(value: number | null): string {
  return value === null ? '' : formatQuantity(value).replace(/,/g, '')
}
