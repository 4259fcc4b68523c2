import sum from 'lodash/sum'

import { MAX_HEADS } from '@/constants/limits'
import type { Measure } from '@/domain/accounts/totals'
import { LAST_DAY } from '@/domain/days'
import { paise, sumPaise, ZERO, type Paise } from '@/domain/money'
import { quantityText } from '@/domain/numbers'
import * as field from '@/domain/schema/fields'
import { Invalid, type FieldRule, type Problem, type Problems, type Source } from '@/domain/schema/parser'
import { PERSON } from '@/domain/work/labour'
import { hasCount, isHeads, isMeasured, type PieceLine, type PieceWork } from '@/domain/work/pieceWork'
import { pieceWorkPay } from '@/domain/workers/adjustments'

export interface LinePay {
  /** 0 while none is given. */
  quantity: number
  /** Null for a line that is not priced by a rate. */
  ratePaise: Paise | null
  /** 0 for a line that is empty or has a problem. */
  amountPaise: Paise
  problems: Problems<Pick<PieceLine, 'quantity' | 'price'>>
}

export interface PiecePay {
  /** No heads or quantity are given, so nothing is earned, the commission and the fare included. */
  isEmpty: boolean
  lines: readonly LinePay[]
  heads: number
  amountPaise: Paise
  /** The first of its lines' problems. */
  problem: { field: 'quantity' | 'price'; problem: Problem } | null
}

// Neither rule reads the date.
const TYPED: Source = { from: 'form', today: LAST_DAY }

/** Nothing and 0 mean the same: no men came, no fare was paid. */
const orNothing = (rule: FieldRule<number>): FieldRule<number | null> => field.optional(field.orZero(rule))
const [typedQuantity, typedPrice] = [orNothing(field.quantity), orNothing(field.amount)]

function readQuantity(line: PieceLine): number | Invalid {
  const saved = line.saved?.quantity
  if (saved && line.quantity === quantityText(saved)) return saved
  const read = typedQuantity(line.quantity, TYPED) ?? 0
  if (read instanceof Invalid || !isHeads(line)) return read
  return Number.isInteger(read * 2) && read <= MAX_HEADS ? read : new Invalid('notHeads')
}

const NOTHING: LinePay = { quantity: 0, ratePaise: null, amountPaise: ZERO, problems: {} }

function priceLine(line: PieceLine, quantity: number | Invalid, heads: number): LinePay {
  if (quantity instanceof Invalid) return { ...NOTHING, problems: { quantity: quantity.problem } }
  const count = line.per === 'head' ? heads : line.quantity === null ? 1 : quantity
  if (count === 0) return NOTHING
  const price = typedPrice(line.price, TYPED) ?? 0
  if (price instanceof Invalid) return { ...NOTHING, quantity, problems: { price: price.problem } }
  if (price === 0) return line.quantity === null ? NOTHING : { ...NOTHING, quantity, problems: { price: 'noRate' } }
  if (line.per === 'line') return { ...NOTHING, quantity, amountPaise: paise(price) }
  const pay = pieceWorkPay(count, paise(price))
  if (pay.ok) return { quantity, ratePaise: paise(price), amountPaise: pay.paise, problems: {} }
  const problem = pay.problem === 'zero' ? 'earnsNothing' : 'earnsTooMuch'
  return { ...NOTHING, problems: { [line.quantity === null ? 'price' : 'quantity']: problem } }
}

function price(work: PieceWork): PiecePay {
  const { lines } = work
  const quantities = lines.map(readQuantity)
  const heads = sum(quantities.filter((read, index) => typeof read === 'number' && lines[index]?.unit === PERSON))
  const hasNoCount = hasCount(work) && quantities.every((read) => read === 0)
  const priced = lines.map((line, index) => (hasNoCount ? NOTHING : priceLine(line, quantities[index] ?? 0, heads)))
  const [first] = priced.flatMap(({ problems }) => Object.entries(problems)) as ['quantity' | 'price', Problem][]
  return {
    isEmpty: priced.every((line) => line === NOTHING),
    lines: priced,
    heads,
    amountPaise: sumPaise(priced, ({ amountPaise }) => amountPaise),
    problem: first ? { field: first[0], problem: first[1] } : null,
  }
}

// Each key typed on the sheet adds up every line, and only one of them has changed.
const known = new WeakMap<PieceWork['lines'], PiecePay>()

/** Quantity × rate for each line, rounded half up. A commission by the head follows the heads. */
export function piecePay(work: PieceWork): PiecePay {
  if (work.isRemoved) return { isEmpty: true, lines: [], heads: 0, amountPaise: ZERO, problem: null }
  const pay = known.get(work.lines) ?? price(work)
  known.set(work.lines, pay)
  return pay
}

export const isFilled = (work: PieceWork): boolean => !piecePay(work).isEmpty

/** What has been weighed or counted, people aside. */
export function measuresOf(work: PieceWork): Measure[] {
  const { lines } = piecePay(work)
  return work.lines.flatMap((line, index) => {
    const quantity = lines[index]?.quantity
    return quantity && isMeasured(line) ? { unit: line.unit, quantity } : []
  })
}
