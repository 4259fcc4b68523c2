import isEmpty from 'lodash/isEmpty'
import pick from 'lodash/pick'

import type { Bill, Cut, Share } from '@/domain/entries/bills'
import { parseSpot } from '@/domain/entries/credit'
import { isOpen, type EntryValues, type FormPart } from '@/domain/entries/entryValues'
import { shareOut, type Land } from '@/domain/entries/shares'
import { parseAmount, priceOf, sumPaise, ZERO, type Paise } from '@/domain/money'
import { quantityText } from '@/domain/numbers'
import type { Entry } from '@/domain/schema/entries'
import * as field from '@/domain/schema/fields'
import { Invalid, type Problem, type Problems, type Source } from '@/domain/schema/parser'
import { SCHEMA } from '@/domain/schema/tables'

type Read<Value> = Value | Invalid

/** A share or a cut, as it is typed. */
interface TypedLine {
  amountPaise: string
}

/** What is wrong with one line's amount, if anything. */
export function lineProblem({ amountPaise }: TypedLine): Problem | undefined {
  const read = parseAmount(amountPaise)
  return read.ok ? undefined : (field.AMOUNT_PROBLEMS[read.problem] ?? read.problem)
}

function lineAmount({ amountPaise }: TypedLine): Paise {
  const read = parseAmount(amountPaise)
  return read.ok ? read.paise : ZERO
}

function readLines<Line extends TypedLine>(
  lines: readonly Line[],
): Read<(Omit<Line, 'amountPaise'> & { amountPaise: Paise })[]> {
  const problem = lines.map(lineProblem).find(Boolean)
  return problem ? new Invalid(problem) : lines.map((line) => ({ ...line, amountPaise: lineAmount(line) }))
}

/** What the lines that can be read add up to. */
export const sumOfLines = (lines: readonly TypedLine[]): Paise => sumPaise(lines, lineAmount)

function readShares({ shares, shareBy }: EntryValues, total: Paise, land: Land): Read<Share[]> {
  if (shares.length === 0) return new Invalid('notChosen')
  if (shareBy === 'typed') {
    const typed = readLines(shares)
    return typed instanceof Invalid || sumOfLines(shares) === total ? typed : new Invalid('sharesDoNotAddUp')
  }
  const amounts = shareOut(total, shareBy, shares, land)
  if (!amounts) return new Invalid('areasUnlike')
  if (amounts.includes(ZERO)) return new Invalid('tooLittleToShare')
  return shares.map((share, index) => ({ ...share, amountPaise: amounts[index] ?? ZERO }))
}

export const isBlankLine = ({ amountPaise }: TypedLine): boolean => amountPaise.trim() === ''

function readCuts({ cuts }: EntryValues, total: Paise): Read<Cut[]> {
  const typed = readLines(cuts.filter((cut) => !isBlankLine(cut)))
  return typed instanceof Invalid || sumOfLines(cuts) <= total ? typed : new Invalid('cutsAboveSale')
}

/** What stops a quantity and its rate from giving the amount. */
function priceProblems({ quantity, ratePaise }: EntryValues, source: Source): Problems<EntryValues> {
  if (ratePaise.trim() === '') return {}
  const [measure, rate] = [field.quantity(quantity, source), field.amount(ratePaise, source)]
  if (measure instanceof Invalid) return { quantity: measure.problem }
  if (rate instanceof Invalid) return { ratePaise: rate.problem }
  const price = priceOf(measure, rate)
  return price.ok ? {} : { ratePaise: field.AMOUNT_PROBLEMS[price.problem] ?? price.problem }
}

/** A backup may hold what no form would take, such as a longer note. It stays as it is unless it is edited. */
function untouchedOf(values: EntryValues, stored: Entry | null): Partial<Entry> {
  if (!stored) return {}
  return {
    ...(values.note === stored.note && { note: stored.note }),
    ...(values.unit === stored.unit && { unit: stored.unit }),
    ...(values.quantity === quantityText(stored.quantity) && { quantity: stored.quantity }),
    ...(values.kind === stored.kind && values.category === stored.category && { category: stored.category }),
  }
}

const ALWAYS_VALID = { note: null, unit: null, quantity: null, category: 'other' }

type ParsedBill = { ok: true; record: Bill } | { ok: false; problems: Problems<EntryValues> }

/** Reads the entry form. `stored` is the entry that it corrects. */
export function parseBill(typed: EntryValues, source: Source, land: Land, stored: Entry | null = null): ParsedBill {
  const values = isOpen(typed, 'quantity') ? typed : { ...typed, quantity: '', ratePaise: '' }
  const untouched = untouchedOf(values, stored)
  const entry = SCHEMA.transactions.parse({ ...values, ...pick(ALWAYS_VALID, Object.keys(untouched)) }, source)
  const price = priceProblems(values, source)
  const credit = parseSpot(values, source)
  const total = field.amount(values.amountPaise, source)
  const has = (part: FormPart): boolean => !(total instanceof Invalid) && isOpen(values, part)
  const shares = has('shares') ? readShares(values, total as Paise, land) : []
  const cuts = has('cuts') ? readCuts(values, total as Paise) : []

  if (entry.ok && credit.ok && isEmpty(price) && !(shares instanceof Invalid) && !(cuts instanceof Invalid)) {
    const record = { ...entry.record, ...untouched }
    return {
      ok: true,
      record: {
        entry: { ...record, unit: record.quantity === null ? null : record.unit },
        shares,
        cuts,
        spot: credit.spot,
      },
    }
  }
  const own = entry.ok ? {} : entry.problems
  return {
    ok: false,
    problems: {
      // While a rate is to give the amount, an empty amount is no fault of its own.
      ...(isEmpty(price) || values.amountPaise !== '' ? own : { ...own, amountPaise: undefined }),
      ...price,
      ...(!credit.ok && credit.problems),
      ...(shares instanceof Invalid && { shares: shares.problem }),
      ...(cuts instanceof Invalid && { cuts: cuts.problem }),
    },
  }
}
