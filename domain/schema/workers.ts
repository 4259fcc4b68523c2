import { ADJUSTMENT_KINDS, GANG_PARTS, PAYMENT_MODES, SALARY_PERIODS, WORKER_KINDS } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { ZERO, type Paise } from '@/domain/money'
import { defineTable, nested, refersTo, type RowOf } from '@/domain/schema/defineTable'
import { placeFields } from '@/domain/schema/farms'
import * as field from '@/domain/schema/fields'
import { optional } from '@/domain/schema/fields'
import { gang } from '@/domain/schema/gangs'
import { Invalid, type FieldRule, type Source } from '@/domain/schema/parser'
import { workCategories } from '@/domain/schema/workCategories'

/** The daily rate or salary that held through `lastDay`; 0 for an annual worker's time away. */
export interface EarlierRate {
  lastDay: Day
  ratePaise: Paise
}

const earlierRate = nested({
  lastDay: field.anyDay,
  ratePaise: (value: unknown, source: Source) => (value === 0 ? ZERO : field.amount(value, source)),
})

/** Oldest first. */
const earlierRates: FieldRule<EarlierRate[]> = (value, source) => {
  if (value === undefined || value === null) return []
  if (!Array.isArray(value)) return new Invalid('badValue')
  const rates = new Map<string, EarlierRate>()
  for (const item of value) {
    const rate = earlierRate(item, source)
    if (rate instanceof Invalid || rates.has(rate.lastDay)) return new Invalid('badValue')
    rates.set(rate.lastDay, rate)
  }
  return [...rates.values()].sort((a, b) => (a.lastDay < b.lastDay ? -1 : 1))
}

export const workers = defineTable(
  'workers',
  {
    name: field.name,
    kind: field.oneOf(WORKER_KINDS),
    /** The salary, or a contract's total. */
    salaryPaise: optional(field.amount),
    /** What the salary and its earlier rates are for. Null means a year. */
    salaryPer: optional(field.oneOf(SALARY_PERIODS)),
    dailyRatePaise: optional(field.amount),
    /** Makes a daily worker the leader of a gang. */
    gang: optional(gang),
    earlierRates: field.withTraits(earlierRates, { stored: 'json' }),
    startDate: field.pastDay,
    endDate: optional(field.anyDay),
    phone: optional(field.phone),
    note: optional(field.note),
    ...placeFields,
    active: field.flag,
  },
  {
    together: ({ kind, salaryPaise, dailyRatePaise, startDate, endDate }) => {
      if (kind === 'daily' && dailyRatePaise === null) return { dailyRatePaise: 'required' }
      if (kind && kind !== 'daily' && salaryPaise === null) return { salaryPaise: 'required' }
      return startDate && endDate && endDate < startDate ? { endDate: 'endBeforeStart' } : null
    },
  },
)

export type Worker = RowOf<typeof workers>

export const workerPayments = defineTable('workerPayments', {
  workerId: refersTo(workers),
  amountPaise: field.amount,
  date: field.pastDay,
  mode: field.oneOf(PAYMENT_MODES),
  isAdvance: field.flag,
  /** What pay day kept back from the wages to recover an advance. It moves no balance, and is offered next time. */
  keptPaise: optional(field.orZero(field.amount) as FieldRule<Paise>),
  note: optional(field.note),
  createdAt: optional(field.moment),
})

export type WorkerPayment = RowOf<typeof workerPayments>

export const workerAdjustments = defineTable('workerAdjustments', {
  workerId: refersTo(workers),
  kind: field.oneOf(ADJUSTMENT_KINDS),
  /** Piece work: `quantity` of `unit` at `ratePaise` each. */
  quantity: optional(field.quantity),
  unit: optional(field.name),
  ratePaise: optional(field.amount),
  /** A commission that has a `ratePaise` is by the head. */
  gangPart: optional(field.oneOf(GANG_PARTS)),
  amountPaise: field.amount,
  date: field.pastDay,
  note: optional(field.note),
  categoryId: optional(refersTo(workCategories)),
  ...placeFields,
  createdAt: optional(field.moment),
})

export type WorkerAdjustment = RowOf<typeof workerAdjustments>
