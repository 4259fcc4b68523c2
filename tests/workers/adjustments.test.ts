import fc from 'fast-check'

import { MAX_AMOUNT_PAISE, MAX_QUANTITY } from '@/constants/limits'
import { paise } from '@/domain/money'
import {
  adjustmentValues,
  newAdjustmentValues,
  parseAdjustmentValues,
  pieceWorkPay,
} from '@/domain/workers/adjustments'
import { anAdjustment, aWorker, rupees, TODAY } from '@/tests/support/records'

const source = { from: 'form', today: TODAY } as const
const worker = aWorker()
const made = { id: 'new', today: TODAY, createdAt: '2025-07-10T06:00:00.000Z' }
const parse = (fields) => parseAdjustmentValues({ ...newAdjustmentValues(worker, 'extra', made), ...fields }, source)

describe('piece work', () => {
  test.each`
    quantity    | rate    | pay
    ${42}       | ${10}   | ${420}
    ${1.005}    | ${1}    | ${1.01}
    ${1.004}    | ${1}    | ${1}
    ${12.345}   | ${7.5}  | ${92.59}
    ${0.5}      | ${0.01} | ${0.01}
    ${10000000} | ${1}    | ${10000000}
  `('$quantity at ₹$rate comes to ₹$pay', ({ quantity, rate, pay }) => {
    expect(pieceWorkPay(quantity, rupees(rate))).toEqual({ ok: true, paise: rupees(pay) })
  })

  test('agrees with exact arithmetic at every size, or is refused', () => {
    const upTo = (max) => fc.oneof(fc.integer({ min: 1, max: 200_000 }), fc.bigInt(1n, BigInt(max)).map(Number))
    fc.assert(
      fc.property(upTo(MAX_QUANTITY * 1000), upTo(MAX_AMOUNT_PAISE), (thousandths, rate) => {
        const exact = Number((BigInt(thousandths) * BigInt(rate) + 500n) / 1000n)
        const problem = exact === 0 ? 'zero' : exact > MAX_AMOUNT_PAISE ? 'amountTooLarge' : null
        expect(pieceWorkPay(thousandths / 1000, paise(rate))).toEqual(
          problem ? { ok: false, problem } : { ok: true, paise: exact },
        )
      }),
      { seed: 14, numRuns: 2000 },
    )
  })
})

describe('the adjustment form', () => {
  test('prices piece work, whatever was typed as an amount before', () => {
    expect(parse({ pricing: 'piece', quantity: '४२', ratePaise: '10', amountPaise: 'abc' })).toMatchObject({
      record: { amountPaise: rupees(420), quantity: 42, unit: 'kg', ratePaise: rupees(10) },
    })
  })

  test.each`
    quantity      | rate      | problems
    ${''}         | ${''}     | ${{ quantity: 'required', ratePaise: 'required' }}
    ${'4o'}       | ${'10'}   | ${{ quantity: 'notANumber' }}
    ${'10000000'} | ${'1.01'} | ${{ amountPaise: 'amountTooLarge' }}
    ${'0.001'}    | ${'1'}    | ${{ amountPaise: 'zero' }}
  `('refuses "$quantity" at "$rate" at the right field', ({ quantity, rate, problems }) => {
    expect(parse({ pricing: 'piece', quantity, ratePaise: rate })).toEqual({ ok: false, problems })
  })

  test('keeps no quantity or rate with a plain amount', () => {
    expect(parse({ amountPaise: '200', quantity: 'x', ratePaise: '10', categoryId: 'sowing' })).toMatchObject({
      record: { amountPaise: rupees(200), quantity: null, unit: null, ratePaise: null, categoryId: 'sowing' },
    })
  })

  test.each(['deduction', 'repayment', 'openingDue', 'openingAdvance'])('keeps no work or place with a %s', (kind) => {
    const work = { quantity: '42', ratePaise: '10', categoryId: 'sowing', farmId: 'farm', cropCycleId: 'crop' }
    expect(parse({ kind, pricing: 'piece', amountPaise: '200', ...work })).toMatchObject({
      record: {
        amountPaise: rupees(200),
        quantity: null,
        unit: null,
        ratePaise: null,
        categoryId: null,
        farmId: null,
        cropCycleId: null,
      },
    })
  })

  test.each([
    { quantity: 1234.5, unit: 'kg', ratePaise: rupees(2), amountPaise: rupees(2469) },
    { quantity: 7, unit: 'crate', amountPaise: rupees(100) },
    { kind: 'deduction', note: 'Grain' },
  ])('saves %j unchanged when it is only opened', (fields) => {
    const stored = anAdjustment({ workerId: worker.id, ...fields })
    expect(parseAdjustmentValues(adjustmentValues(stored), source)).toEqual({ ok: true, record: stored })
  })

  test('shows a stored quantity as it would be typed', () => {
    expect(adjustmentValues(anAdjustment({ workerId: worker.id, quantity: 1200 })).quantity).toBe('1200')
  })

  test('never reprices a stored amount that its quantity and rate do not give', () => {
    const stored = anAdjustment({ workerId: worker.id, quantity: 3, ratePaise: rupees(33), amountPaise: rupees(100) })
    expect(parseAdjustmentValues(adjustmentValues(stored), source)).toMatchObject({
      record: { amountPaise: rupees(100), quantity: 3 },
    })
  })

  test('dates the old notebook’s balance at the worker’s start', () => {
    expect(newAdjustmentValues(worker, 'openingDue', made).date).toBe(worker.startDate)
    expect(newAdjustmentValues(worker, 'deduction', made).date).toBe(TODAY)
  })
})
