import fc from 'fast-check'

import { billOf } from '@/domain/work/bill'
import { pieceRecordsOf } from '@/domain/work/markRecords'
import { ABSENT } from '@/domain/work/marks'
import { piecePay } from '@/domain/work/piecePay'
import { newGangWork, newMeasuredWork, savedPieceWork, withLine } from '@/domain/work/pieceWork'
import { aGang, anAdjustment, aWorker, rupees, TODAY } from '@/tests/support/records'

const WEEDING = { categoryId: 'weeding', farmId: null, cropCycleId: null }

const gangDay = (women, men, terms = {}) => {
  const work = newGangWork(WEEDING, aGang({}, terms), TODAY)
  return withLine(withLine(work, 0, { quantity: women }), 1, { quantity: men })
}
const picked = (quantity, rate) =>
  withLine(newMeasuredWork(WEEDING, 'kg', null, aWorker()), 0, { quantity, price: rate })

// Women ₹250, men ₹400, commission ₹10 and a fare of ₹300.
test.each`
  women     | men    | per       | heads   | pay
  ${'14'}   | ${'2'} | ${'head'} | ${16}   | ${3500 + 800 + 160 + 300}
  ${'14'}   | ${'2'} | ${'day'}  | ${16}   | ${3500 + 800 + 10 + 300}
  ${'11.5'} | ${'0'} | ${'head'} | ${11.5} | ${2875 + 115 + 300}
  ${''}     | ${'३'} | ${'head'} | ${3}    | ${1200 + 30 + 300}
  ${''}     | ${'0'} | ${'day'}  | ${0}    | ${0}
`('$women women and $men men, with commission by the $per, earn ₹$pay', ({ women, men, per, heads, pay }) => {
  const isEmpty = heads === 0
  expect(piecePay(gangDay(women, men, { commissionPer: per }))).toMatchObject({
    heads,
    isEmpty,
    amountPaise: rupees(pay),
    problem: null,
  })
})

test.each`
  quantity     | rate       | pay
  ${'37.5'}    | ${'10'}    | ${375}
  ${'12.5+14'} | ${'10'}    | ${265}
  ${'3×20'}    | ${'8.50'}  | ${510}
  ${'42.5'}    | ${'10.25'} | ${435.63}
`('$quantity kg at ₹$rate earn ₹$pay', ({ quantity, rate, pay }) => {
  expect(piecePay(picked(quantity, rate)).amountPaise).toBe(rupees(pay))
})

test.each([
  [gangDay('14.3', ''), 'quantity', 'notHeads'],
  [gangDay('1414', ''), 'quantity', 'notHeads'],
  [gangDay('', '-2'), 'quantity', 'negative'],
  [withLine(gangDay('14', ''), 3, { price: '3,00' }), 'price', 'unclearComma'],
  [picked('12.5+', '10'), 'quantity', 'unfinishedSum'],
  [picked('12 14', '10'), 'quantity', 'twoNumbers'],
  [picked('12', ''), 'price', 'noRate'],
  [picked('12', '0'), 'price', 'noRate'],
  [picked('0.001', '1'), 'quantity', 'earnsNothing'],
  [picked('2000000', '10'), 'quantity', 'earnsTooMuch'],
])('bad line %# has its own problem, and is not taken for empty', (work, field, problem) => {
  expect(piecePay(work)).toMatchObject({ isEmpty: false, problem: { field, problem } })
})

test('the bill counts a gang by its heads and a picker once, and adds weights exactly', () => {
  const row = (pieces, day = {}) => ({ worker: aWorker(), mark: { ...ABSENT, ...day, pieces } })
  const rows = [
    row([gangDay('11.5', '2')]),
    row([picked('0.1', '10')]),
    row([picked('0.2', '10')], { status: 'half' }),
    row([picked('', '10')]),
  ]
  expect(billOf({ date: TODAY, hidden: [] }, rows)).toEqual({
    heads: 15.5,
    halves: 1,
    measures: [{ quantity: 0.3, unit: 'kg' }],
    wagesPaise: rupees(2875 + 800 + 135 + 300 + 1 + 2 + 200),
  })
})

test('any saved piece work, opened and saved again, keeps each id, quantity and amount', () => {
  const record = fc.record({
    amountPaise: fc.integer({ min: 1, max: 1_000_000_000 }),
    quantity: fc.option(
      fc.oneof(
        fc.integer({ min: 1, max: 999_999 }).map((n) => n / 1000),
        fc.double({ min: 0.00001, max: 900, noNaN: true }),
      ),
    ),
    unit: fc.constantFrom('kg', 'person', 'गोणी', null),
    ratePaise: fc.option(fc.integer({ min: 1, max: 100_000 })),
    gangPart: fc.constantFrom(null, 'women', 'men', 'commission', 'fare'),
    categoryId: fc.constantFrom('weeding', null),
  })
  const essentials = (records) => records.map(({ id, quantity, amountPaise }) => [id, quantity, amountPaise]).sort()
  fc.assert(
    fc.property(fc.array(record, { maxLength: 5 }), (some) => {
      const records = some.map(anAdjustment)
      const mark = { ...ABSENT, pieces: savedPieceWork(records, aGang(), TODAY) }
      expect(essentials(pieceRecordsOf(mark, records, () => ({ id: 'new' })))).toEqual(essentials(records))
    }),
    { seed: 12, numRuns: 300 },
  )
})
