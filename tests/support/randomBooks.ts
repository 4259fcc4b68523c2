// Small books made at random, for property tests of the figures.
import fc from 'fast-check'

import { addDays } from '@/domain/days'
import { speciesLink } from '@/domain/entries/links'
import { NO_PLACE } from '@/domain/schema/farms'
import { openTestBook } from '@/tests/support/book'
import {
  aCrop,
  aFarm,
  anAdjustment,
  anAttendance,
  anEntry,
  aParty,
  aPartyPayment,
  aPayment,
  aWorker,
} from '@/tests/support/records'

export const CROPS = [
  aCrop({ id: 'cotton', farmId: 'north', year: 2024 }),
  aCrop({ id: 'wheat', farmId: 'north', season: 'rabi', year: 2024 }),
  aCrop({ id: 'melon', farmId: 'south', season: 'zaid' }),
  aCrop({ id: 'mango', farmId: 'south', season: 'perennial', year: 2020 }),
]
const FARMS = ['north', 'south']
export const SPAN = { from: '2024-06-01', to: '2025-10-31' }

export const date = fc.nat(450).map((days) => addDays(SPAN.from, days))
export const amountPaise = fc.integer({ min: 1, max: 999_999 })
const place = fc.constantFrom(
  NO_PLACE,
  ...FARMS.map((farmId) => ({ farmId, cropCycleId: null })),
  ...CROPS.map(({ id, farmId }) => ({ farmId, cropCycleId: id })),
)
const placed = (fields) => fc.tuple(fc.record(fields), place).map(([row, where]) => ({ ...row, ...where }))
export const workerId = fc.constantFrom('lata', 'ravi')
const categoryId = fc.constantFrom('weeding', 'harvesting')
const work = { categoryId, ratePaise: fc.option(amountPaise, { freq: 2 }) }
const some = (row) => fc.array(row, { maxLength: 12, size: 'max' })

const partyId = fc.constantFrom('shop', 'trader')
const note = fc.option(
  fc.oneof(fc.constantFrom('=1+1', '-5', '@me', '+91', 'a,"b"\nc', 'खत; बी'), fc.string({ minLength: 1 })),
)
const workerPayments = some(fc.record({ workerId, date, amountPaise, note })).map((rows) => rows.map(aPayment))
const partyPayments = some(
  fc.record({ partyId, date, amountPaise, direction: fc.constantFrom('paid', 'received') }),
).map((rows) => rows.map(aPartyPayment))

const entries = some(
  placed({
    date,
    amountPaise,
    kind: fc.constantFrom('income', 'expense'),
    isHerd: fc.boolean(),
    partyId: fc.option(partyId, { freq: 2 }),
    note,
  }),
).map((rows) =>
  rows.map(({ isHerd, ...row }) =>
    anEntry(row.farmId ? { ...row, scope: 'crop' } : { ...row, ...(isHerd && speciesLink('cow')) }),
  ),
)
const days = fc
  .uniqueArray(
    placed({
      workerId,
      date,
      ...work,
      status: fc.constantFrom('present', 'half', 'absent'),
      second: fc.option(placed(work), { freq: 2 }),
    }),
    { selector: (day) => day.workerId + day.date, maxLength: 20, size: 'max' },
  )
  .map((rows) => rows.map((day) => anAttendance({ ...day, second: day.status === 'present' ? day.second : null })))
const adjustments = some(
  placed({
    workerId,
    date,
    amountPaise,
    kind: fc.constantFrom('extra', 'extra', 'extra', 'deduction', 'repayment', 'openingDue', 'openingAdvance'),
    categoryId: fc.option(categoryId),
    quantity: fc.option(fc.integer({ min: 1, max: 99_999 }).map((thousandths) => thousandths / 1000)),
    unit: fc.constantFrom('kg', 'person', 'bag'),
  }),
).map((rows) => rows.map(anAdjustment))
const fixedPay = fc.array(
  placed({
    kind: fc.constantFrom('annual', 'contract'),
    salaryPaise: amountPaise,
    salaryPer: fc.constantFrom(null, 'month'),
    startDate: date,
  }),
  { maxLength: 3 },
)

const books = fc
  .record({
    transactions: entries,
    attendance: days,
    workerAdjustments: adjustments,
    workerPayments,
    partyPayments,
    fixedPay,
  })
  .map(({ fixedPay: others, ...tables }) => ({
    ...tables,
    farms: FARMS.map((id) => aFarm({ id })),
    cropCycles: CROPS,
    parties: [aParty({ id: 'shop', openingPaise: 40_001 }), aParty({ id: 'trader', name: '=Shah, "Sons"' })],
    workers: [
      aWorker({ id: 'lata', dailyRatePaise: 37_501, earlierRates: [{ lastDay: '2024-12-15', ratePaise: 30_001 }] }),
      aWorker({ id: 'ravi', name: 'रवी' }),
      ...others.map(aWorker),
    ],
  }))

/** Runs `check` on random books. `more` are further arbitraries, whose values it is given too. */
export function forAnyBook(check, ...more) {
  const run = async (tables, ...rest) => {
    const { book } = await openTestBook(tables)
    await check({ book, tables, read: (query, ...args) => book.read((db) => query(db, ...args)) }, ...rest)
  }
  return fc.assert(fc.asyncProperty(books, ...more, run), { numRuns: 20, seed: 11 })
}
