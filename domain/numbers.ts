import findLast from 'lodash/findLast'

import { MAX_NUMBER_LENGTH, MAX_QUANTITY } from '@/constants/limits'

export type NumberProblem =
  | 'required'
  | 'notANumber'
  | 'noDigits'
  | 'twoNumbers'
  | 'unclearRest'
  | 'unfinishedSum'
  | 'otherSign'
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

const TIMES = /[×x*✕✖]/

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

/** "1 lakh 20" may mean 20 rupees more or 20 thousand, and "2 thousand 5" may mean 5 hundred. */
function couldLackWord(rest: number, room: number, powerBefore: number): boolean {
  const lowerPower = findLast(POWER_WORDS, ([, power]) => power < powerBefore)?.[1]
  return lowerPower !== undefined && rest * 10 ** lowerPower < room
}

/**
 * Reads one tidied figure as a whole number of 10^-decimals units: `12.5` with two decimals is 1250.
 * It takes falling multiples too, as in `1 lakh 20 thousand 500`.
 */
export function readFigure(text: string, decimals: number): NumberResult {
  if (text === '') return refuse('required')
  if (!/\d/.test(text)) return refuse('noDigits')
  if (/^[-−–] ?[\d.]/.test(text)) return refuse('negative')
  if (/^[^\d.,]/.test(text)) return refuse('notANumber')
  if (/\d ?[-−–/÷] ?\d/.test(text)) return refuse('otherSign')

  let total = 0
  let room = Infinity
  let powerBefore = 0
  for (const [, digits = '', rest = ''] of text.matchAll(/([\d.,]+)([^\d.,]*)/g)) {
    const word = rest.trim()
    const power = word === '' ? 0 : POWER_WORDS.find(([words]) => words.test(word))?.[1]
    if (power === undefined) return refuse('notANumber')
    const part = readDigits(digits, decimals + power)
    if (!part.ok) return digits.endsWith(',') && rest === ' ' ? refuse('twoNumbers') : part
    if (part.value >= room) return refuse('twoNumbers')
    if (power === 0 && couldLackWord(part.value, room, powerBefore)) return refuse('unclearRest')
    total += part.value
    room = power === 0 || digits.includes('.') ? 0 : 10 ** (decimals + power)
    powerBefore = power
  }
  return Number.isSafeInteger(total) ? { ok: true, value: total } : refuse('tooLarge')
}

/** The product of whole numbers, without its last `drop` digits, rounded half up. */
export function roundedProduct(factors: readonly number[], drop: number): number {
  const product = factors.reduce((total, factor) => total * BigInt(factor), BigInt(1))
  const divisor = BigInt('1'.padEnd(drop + 1, '0'))
  return Number((product + divisor / BigInt(2)) / divisor)
}

/** What one kind of number field takes. */
export interface NumberKind {
  decimals: number
  /** A figure that is multiplied may have more, as a weight has in an amount. */
  factorDecimals: number
  /** In 10^-decimals units. */
  most: number
  readFigure: (text: string, decimals: number) => NumberResult
}

function readTerm(factors: readonly string[], kind: NumberKind): NumberResult {
  const decimals = factors.length === 1 ? kind.decimals : kind.factorDecimals
  const values: number[] = []
  for (const factor of factors) {
    const read = kind.readFigure(factor, decimals)
    if (!read.ok) return read
    values.push(read.value)
  }
  return { ok: true, value: roundedProduct(values, decimals * values.length - kind.decimals) }
}

/** Reads a figure, or a sum of them with + and ×, as whole 10^-decimals units. Each product is rounded half up. */
export function readSum(text: string, kind: NumberKind): NumberResult {
  if (text.length > MAX_NUMBER_LENGTH) return refuse('tooLarge')
  const tidy = tidyTyped(text)
  if (/^0x/.test(tidy)) return refuse('notANumber')
  const terms = tidy.split('+').map((term) => term.split(TIMES).map((factor) => factor.trim()))
  if (/\d/.test(tidy) && terms.flat().includes('')) return refuse('unfinishedSum')

  let total = 0
  for (const factors of terms) {
    const term = readTerm(factors, kind)
    if (!term.ok) return term
    total += term.value
  }
  if (total === 0) return refuse('zero')
  return total > kind.most ? refuse('tooLarge') : { ok: true, value: total }
}

export type Sign = '+' | '×'

const LAST_SIGN = /\s*[+×x*]\s*$/i

export const endsInSign = (text: string): boolean => LAST_SIGN.test(text)

/** What a field holds after its + or × key. A second sign replaces the first, and a sum cannot start with one. */
export function withSign(text: string, sign: Sign): string {
  return text.trim() === '' ? text : text.replace(LAST_SIGN, '') + sign
}

const QUANTITY: NumberKind = { decimals: 3, factorDecimals: 3, most: MAX_QUANTITY * 1000, readFigure }
const COUNT: NumberKind = { decimals: 0, factorDecimals: 0, most: MAX_QUANTITY, readFigure }

/** An area, yield or weight, to three decimals (grams in a kilo). */
export function parseQuantity(text: string): NumberResult {
  const read = readSum(text, QUANTITY)
  return read.ok ? { ok: true, value: read.value / 1000 } : read
}

export function parseCount(text: string): NumberResult {
  return readSum(text, COUNT)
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
