import { MAX_AMOUNT_PAISE } from '@/constants/limits'
import { DAY_UNIT } from '@/domain/accounts/totals'
import { isOneOf, type AdjustmentKind } from '@/domain/choices'
import { countDays, type Day, type Moment } from '@/domain/days'
import { amountText, paise, priceOf, type Paise } from '@/domain/money'
import { quantityText } from '@/domain/numbers'
import { NO_PLACE } from '@/domain/schema/farms'
import * as field from '@/domain/schema/fields'
import { recordParser, type FormValues, type Parsed, type Source } from '@/domain/schema/parser'
import { SCHEMA } from '@/domain/schema/tables'
import type { Worker, WorkerAdjustment } from '@/domain/schema/workers'
import { isAway } from '@/domain/workers/rates'
import { salaryMonthAround } from '@/domain/workers/salaryMonths'
import { isMonthly, rateSpans } from '@/domain/workers/wages'

export const OPENING_KINDS = ['openingDue', 'openingAdvance'] as const
export const EVERYDAY_KINDS = ['extra', 'deduction', 'repayment'] as const

export type OpeningKind = (typeof OPENING_KINDS)[number]

export const isOpening = (kind: AdjustmentKind): kind is OpeningKind => isOneOf(OPENING_KINDS, kind)

/** A salary or contract is earned from the start date, so only what was paid is missing from the book. */
export function openingKindFor({ kind }: Pick<Worker, 'kind'>, chosen: OpeningKind = 'openingDue'): OpeningKind {
  return kind === 'daily' ? chosen : 'openingAdvance'
}

type PieceWorkPay = { ok: true; paise: Paise } | { ok: false; problem: 'amountTooLarge' | 'zero' }

/** Quantity × rate, rounded half up to the paisa. */
export function pieceWorkPay(quantity: number, ratePaise: Paise): PieceWorkPay {
  const price = priceOf(quantity, ratePaise)
  return price.ok ? price : { ok: false, problem: price.problem === 'zero' ? 'zero' : 'amountTooLarge' }
}

/** What `days` off cost at the salary of `date`, rounded to the rupee. */
export function daysOffPay(worker: Worker, date: Day, days: number): Paise {
  const month = salaryMonthAround(worker.startDate, date)
  const daysPaidFor = isMonthly(worker) ? countDays(month.from, month.to) : 365
  const [span] = rateSpans(worker, { from: date, to: date })
  return paise(Math.round(((span?.ratePaise ?? 0) * Math.round(days * 1000)) / (daysPaidFor * 100_000)) * 100)
}

export const isDaysOff = ({ kind, unit }: Pick<WorkerAdjustment, 'kind' | 'unit'>): boolean =>
  kind === 'deduction' && unit === DAY_UNIT

/** `measured` is a plain amount with a quantity beside it: from a backup, or days off at a salary since corrected. */
export type Pricing = 'amount' | 'piece' | 'daysOff' | 'measured'

export interface AdjustmentValues extends FormValues<WorkerAdjustment> {
  pricing: Pricing
}

export const USUAL_UNIT = 'kg'

/** The old notebook's balance is dated at the worker's start, and a contract's next job starts on its crop. */
export function newAdjustmentValues(
  worker: Worker,
  kind: AdjustmentKind,
  made: { id: string; today: Day; createdAt: Moment },
  pricing: Pricing = 'amount',
): AdjustmentValues {
  return {
    id: made.id,
    workerId: worker.id,
    kind,
    pricing,
    amountPaise: '',
    quantity: '',
    unit: USUAL_UNIT,
    ratePaise: '',
    gangPart: null,
    date: isOpening(kind) && worker.startDate < made.today ? worker.startDate : made.today,
    note: null,
    categoryId: null,
    ...(kind === 'extra' ? { farmId: worker.farmId, cropCycleId: worker.cropCycleId } : NO_PLACE),
    createdAt: made.createdAt,
  }
}

function pricingOf(adjustment: WorkerAdjustment, worker: Worker): Pricing {
  const { quantity, ratePaise, amountPaise, date } = adjustment
  if (quantity === null) return 'amount'
  if (isDaysOff(adjustment)) return daysOffPay(worker, date, quantity) === amountPaise ? 'daysOff' : 'measured'
  const pay = ratePaise === null ? null : pieceWorkPay(quantity, ratePaise)
  return pay?.ok && pay.paise === amountPaise ? 'piece' : 'measured'
}

export function adjustmentValues(adjustment: WorkerAdjustment, worker: Worker): AdjustmentValues {
  const { amountPaise, quantity, unit, ratePaise } = adjustment
  return {
    ...adjustment,
    pricing: pricingOf(adjustment, worker),
    amountPaise: amountText(amountPaise),
    quantity: quantityText(quantity),
    unit: quantity === null ? USUAL_UNIT : unit,
    ratePaise: amountText(ratePaise),
  }
}

const parsePiece = recordParser<{ quantity: number; ratePaise: Paise }>({
  quantity: field.quantity,
  ratePaise: field.amount,
})

const parsePlainAmount = recordParser<{ amountPaise: Paise }>({ amountPaise: field.amount })

const parseDaysOff = recordParser<{ quantity: number; date: Day }>({ quantity: field.quantity, date: field.anyDay })

export const pricesDaysOff = ({ kind, pricing }: AdjustmentValues): boolean =>
  kind === 'deduction' && pricing === 'daysOff'

function daysOffAmount(values: AdjustmentValues, source: Source, worker: Worker): Parsed<{ amountPaise: Paise }> {
  const days = parseDaysOff(values, source)
  if (!days.ok) return days as Parsed<never>
  const amountPaise = daysOffPay(worker, days.record.date, days.record.quantity)
  if (amountPaise > 0 && amountPaise <= MAX_AMOUNT_PAISE) return { ok: true, record: { amountPaise } }
  const hasSalary = rateSpans(worker, { from: values.date, to: values.date }).some((span) => !isAway(span))
  return { ok: false, problems: { amountPaise: !hasSalary ? 'noSalary' : amountPaise > 0 ? 'amountTooLarge' : 'zero' } }
}

/** The amount as it stands, typed or worked out, whatever the rest of the form holds. */
export function adjustmentAmount(
  values: AdjustmentValues,
  source: Source,
  worker: Worker,
): Parsed<{ amountPaise: Paise }> {
  if (pricesDaysOff(values)) return daysOffAmount(values, source, worker)
  if (values.kind !== 'extra' || values.pricing !== 'piece') return parsePlainAmount(values, source)
  const piece = parsePiece(values, source)
  if (!piece.ok) return piece as Parsed<never>
  const pay = pieceWorkPay(piece.record.quantity, piece.record.ratePaise)
  return pay.ok
    ? { ok: true, record: { amountPaise: pay.paise } }
    : { ok: false, problems: { amountPaise: pay.problem } }
}

/** What was typed in fields that are no longer shown is neither checked nor saved. */
function shownValues(values: AdjustmentValues): object {
  const noPiece = { quantity: null, unit: null, ratePaise: null }
  const plain = { ...values, ...noPiece, categoryId: null, ...NO_PLACE }
  if (pricesDaysOff(values) || (values.pricing === 'measured' && isDaysOff(values)))
    return { ...plain, quantity: values.quantity, unit: DAY_UNIT }
  if (values.kind !== 'extra') return plain
  if (values.pricing === 'piece') return values
  return values.pricing === 'measured' && values.quantity.trim() !== ''
    ? { ...values, ratePaise: null }
    : { ...values, ...noPiece }
}

export function parseAdjustmentValues(
  values: AdjustmentValues,
  source: Source,
  worker: Worker,
): Parsed<WorkerAdjustment> {
  const amount = adjustmentAmount(values, source, worker)
  const parsed = SCHEMA.workerAdjustments.parse({ ...shownValues(values), ...(amount.ok && amount.record) }, source)
  if (amount.ok) return parsed
  // Piece work and days off have no typed amount to find fault with.
  return { ok: false, problems: { ...(!parsed.ok && parsed.problems), amountPaise: undefined, ...amount.problems } }
}
