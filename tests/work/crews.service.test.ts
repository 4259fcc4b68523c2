import fc from 'fast-check'
import sumBy from 'lodash/sumBy'

import { ATTENDANCE_STATUSES } from '@/domain/choices'
import { setMark, setQuantity, setStatus, sheetRows, UNTOUCHED } from '@/domain/work/attendanceSheet'
import { billOf } from '@/domain/work/bill'
import { changeCrew, movableRows, moveRows, workChoice } from '@/domain/work/crewChanges'
import { labourReport } from '@/domain/work/labourReport'
import { sameAsLastTime } from '@/domain/work/lastTime'
import { readPlacedWages } from '@/services/reports/wages'
import { readSheet } from '@/services/work/attendance'
import { readMonthSheet } from '@/services/work/monthSheet'
import { clearDate, saveSheet } from '@/services/work/saveMarks'
import { readAccounts } from '@/services/workers/accounts'
import { committed, openTestBook } from '@/tests/support/book'
import {
  aCrop,
  aFarm,
  aGang,
  anAdjustment,
  anAttendance,
  aPayment,
  aWork,
  aWorker,
  rupees,
  TODAY,
} from '@/tests/support/records'

let lastId = 0
const on = (date, more = {}) => ({
  date,
  today: TODAY,
  createdAt: `${TODAY}T12:00:00.000Z`,
  newId: () => `new-${++lastId}`,
  ...more,
})

const PLACES = [
  { farmId: 'north', cropCycleId: 'soy' },
  { farmId: 'north', cropCycleId: 'cotton' },
]
const records = {
  farms: [aFarm({ id: 'north' })],
  cropCycles: [aCrop({ id: 'soy', farmId: 'north' }), aCrop({ id: 'cotton', farmId: 'north', crop: 'Cotton' })],
  workCategories: [
    aWork({ id: 'spraying', name: 'Spraying', ratePaise: rupees(600.25) }),
    aWork({ id: 'picking', name: 'Picking', ratePaise: rupees(10.25), unit: 'kg' }),
  ],
  workers: [
    aWorker({ id: 'a', name: 'a', dailyRatePaise: rupees(333.33) }),
    aWorker({ id: 'constructor', name: 'b', earlierRates: [{ lastDay: '2025-07-09', ratePaise: rupees(275.55) }] }),
    aGang({ id: 'gang', name: 'gang' }),
  ],
}
const sheetOn = (book, date) => book.read((db) => readSheet(db, date))

/** Saves what these steps make of a date's sheet. */
async function fill(book, date, steps, more = {}) {
  const facts = await sheetOn(book, date)
  const sheet = steps.reduce((sofar, step) => step(facts.saved, sofar, facts), UNTOUCHED)
  const outcome = await book.commit(saveSheet(sheet, on(date, more)))
  return { outcome, bill: billOf(facts.saved, sheetRows(facts.saved, sheet)) }
}
const work = (id) => (day, sheet) => changeCrew(day, sheet, workChoice(day, sheet, id))
const count =
  (workerId, text, index = 0) =>
  (day, sheet) =>
    setQuantity(day, sheet, { workerId, index, text })
const mark = (id, status) => (day, sheet) => setStatus(day, sheet, [id], status)
const repeat = (day, sheet, { lastTime }) => sameAsLastTime(day, sheet, lastTime)

const extras = async (disk, date) =>
  (await disk.rows('workerAdjustments', 'position'))
    .filter((record) => record.date === date)
    .map(({ gangPart, quantity, unit, amountPaise }) =>
      [gangPart, quantity, unit, amountPaise / 100].filter(Boolean).join(' '),
    )

test('correcting a gang’s heads reprices its commission in the same records, and no heads deletes them all', async () => {
  const { book, disk } = await openTestBook(records)
  await fill(book, TODAY, [work('weeding'), count('gang', '14'), count('gang', '2', 1)])
  expect(await extras(disk, TODAY)).toEqual(['women 14 person 3500', 'men 2 person 800', 'commission 160', 'fare 300'])
  expect((await disk.rows('attendance')).map(({ status }) => status)).toEqual(['absent', 'absent', 'absent'])

  const ids = (await disk.rows('workerAdjustments')).map(({ id }) => id)
  await fill(book, TODAY, [count('gang', '11.5'), count('gang', '', 1)])
  expect(await extras(disk, TODAY)).toEqual(['women 11.5 person 2875', 'commission 115', 'fare 300'])
  expect(ids).toEqual(expect.arrayContaining((await disk.rows('workerAdjustments')).map(({ id }) => id)))

  await fill(book, TODAY, [count('gang', '0')])
  expect(await extras(disk, TODAY)).toEqual([])
})

test('"Same as last time" copies heads, commission and fare at the usual pay, and never weights', async () => {
  const { book, disk } = await openTestBook(records)
  const atOwnWage = (day, sheet) => changeCrew(day, sheet, { ratePaise: rupees(700), unit: null })
  const yesterday = [
    work('spraying'),
    atOwnWage,
    mark('a', 'half'),
    count('gang', '14'),
    work('picking'),
    count('constructor', '30'),
  ]
  await fill(book, '2025-07-09', yesterday)
  const { bill } = await fill(book, TODAY, [repeat])
  expect(await extras(disk, TODAY)).toEqual(['women 14 person 3500', 'commission 140', 'fare 300'])
  expect(bill).toEqual({ heads: 15, halves: 1, measures: [], wagesPaise: rupees(300.13 + 3940) })

  await fill(book, TODAY, [repeat, count('constructor', '20')])
  expect(await extras(disk, TODAY)).toContain('20 kg 205')
})

test('a saved day reopens on the crew that was marked last, though it is the smaller', async () => {
  const { book } = await openTestBook(records)
  await fill(book, TODAY, [
    work('weeding'),
    mark('a', 'present'),
    count('gang', '9'),
    work('spraying'),
    mark('constructor', 'half'),
  ])
  expect((await sheetOn(book, TODAY)).saved.crew).toMatchObject({ categoryId: 'spraying', ratePaise: rupees(600.25) })
})

test('piece work from one ledger shows on its line, and leaves an unmarked day to open on no work', async () => {
  const overtime = anAdjustment({ workerId: 'a', quantity: 2, unit: 'hour', categoryId: 'sowing' })
  const { saved } = await sheetOn((await openTestBook({ ...records, workerAdjustments: [overtime] })).book, TODAY)
  expect(saved.crew).toMatchObject({ categoryId: null, unit: null })
  expect(billOf(saved, saved.listed).measures).toEqual([{ quantity: 2, unit: 'hour' }])
})

test('those who came last time lead the sheet, then those who came lately, and the most used work leads the chips', async () => {
  const workers = ['a', 'b', 'c', 'd'].map((id) => aWorker({ id, name: id, startDate: '2024-01-01' }))
  const { book } = await openTestBook({
    workers,
    attendance: [
      anAttendance({ workerId: 'a', date: '2024-12-01' }),
      anAttendance({ workerId: 'b', date: '2025-03-01', categoryId: 'spraying' }),
      anAttendance({ workerId: 'b', date: '2025-03-02', categoryId: 'spraying' }),
    ],
    workerAdjustments: [
      anAdjustment({ workerId: 'd', date: '2025-03-05', quantity: 5, unit: 'kg', categoryId: 'sowing' }),
    ],
  })
  const { saved, categories } = await sheetOn(book, TODAY)
  expect(saved.listed.map(({ worker }) => worker.id)).toEqual(['d', 'b', 'a', 'c'])
  expect(categories.map(({ id }) => id)).toEqual(['spraying', 'sowing', 'harvesting', 'weeding'])
})

test('a gang’s amounts that name no part are on its line, and a bonus is not', async () => {
  const extra = (workerId, fields) => anAdjustment({ workerId, categoryId: 'weeding', ...fields })
  const { book, disk } = await openTestBook({
    ...records,
    workerAdjustments: [
      extra('a', { quantity: 14, unit: 'person', ratePaise: rupees(250), amountPaise: rupees(3500) }),
      extra('a', { amountPaise: rupees(160), note: 'Commission' }),
      extra('constructor', { amountPaise: rupees(50), note: 'Bonus' }),
    ],
  })
  expect((await fill(book, TODAY, [count('a', '12')])).bill).toMatchObject({ heads: 12, wagesPaise: rupees(3160) })
  await committed(book, clearDate(on(TODAY)))
  expect(await disk.rows('workerAdjustments')).toMatchObject([{ note: 'Bonus' }])
  expect(await disk.rows('attendance')).toEqual([])
})

test.each`
  paid   | status      | asked
  ${0}   | ${'absent'} | ${null}
  ${200} | ${'half'}   | ${null}
  ${400} | ${'half'}   | ${-200}
  ${500} | ${'absent'} | ${-500}
`('with ₹$paid paid for a day of ₹400, making it $status asks about $asked', async ({ paid, status, asked }) => {
  const { book } = await openTestBook({
    workers: [aWorker({ id: 'a' })],
    attendance: [anAttendance({ workerId: 'a' })],
    workerPayments: paid ? [aPayment({ workerId: 'a', amountPaise: rupees(paid) })] : [],
  })
  const { outcome } = await fill(book, TODAY, [mark('a', status)])
  const question = outcome.reason?.question
  expect(question?.[0].balancePaise).toBe(asked ? rupees(asked) : undefined)
  expect((await fill(book, TODAY, [mark('a', status)], { agreed: question })).outcome.saved).toBe(true)
})

test('whatever is tapped and typed, days, kilos and wages add up the same by worker, day, work and crop', async () => {
  const DATES = ['2025-07-08', '2025-07-09', TODAY]
  const period = { from: '2025-07-01', to: TODAY }
  const ids = fc.constantFrom('a', 'constructor', 'gang')
  const works = fc.constantFrom('weeding', 'spraying', 'picking')
  const moving = (changeOf, group) => (day, sheet) => {
    const change = changeOf(day, sheet)
    return moveRows(day, sheet, change, movableRows(day, sheet, change)[group] ?? [])
  }
  const withSecond = (id, second) => (day, sheet) =>
    setMark(day, sheet, id, ({ mark }) => (mark.status === 'present' ? { ...mark, second } : mark))
  const step = fc.oneof(
    fc.tuple(ids, fc.constantFrom(...ATTENDANCE_STATUSES)).map(([id, status]) => mark(id, status)),
    fc.tuple(ids, fc.constantFrom('', '0', '1', '11.5', '12.5+14', '37.5')).map(([id, text]) => count(id, text)),
    fc.tuple(works, fc.nat(2)).map(([id, group]) => moving((day, sheet) => workChoice(day, sheet, id), group)),
    fc.tuple(fc.constantFrom(...PLACES), fc.nat(1)).map(([place, group]) => moving(() => place, group)),
    fc
      .tuple(ids, fc.constantFrom(...PLACES), fc.option(fc.integer({ min: 1, max: 99_999 })))
      .map(([id, place, ratePaise]) => withSecond(id, { categoryId: 'sowing', ...place, ratePaise })),
    fc.constant(repeat),
  )
  const visit = fc.tuple(fc.constantFrom(...DATES), works, fc.array(step, { minLength: 3, maxLength: 10 }))
  const { book, disk } = await openTestBook(records)
  const empty = await disk.dump()
  const sumOf = (lines) => ({
    wages: sumBy(lines, (line) => line.wagesPaise ?? line.earnedPaise),
    days: sumBy(lines, 'days') ?? 0,
    grams: sumBy(
      lines.flatMap(({ quantities }) => quantities),
      ({ quantity }) => quantity * 1000,
    ),
  })

  await fc.assert(
    fc.asyncProperty(fc.array(visit, { minLength: 1, maxLength: 4 }), async (visits) => {
      const [bills, receipts] = [new Map(), []]
      for (const [date, first, steps] of visits) {
        const start = [work(first), moving(() => PLACES[0], 9)]
        const { outcome, bill } = await fill(book, date, [...start, ...steps])
        receipts.unshift(outcome.receipt)
        bills.set(date, bill)
        const { saved } = await sheetOn(book, date)
        expect(billOf(saved, saved.listed)).toEqual(bill)
      }
      const month = await book.read((db) => readMonthSheet(db, period))
      const labour = async (filter = {}) =>
        labourReport(await book.read((db) => readPlacedWages(db, filter, ['categoryId'])))
      const [soy, cotton] = [await labour({ cropCycleId: ['soy'] }), await labour({ cropCycleId: ['cotton'] })]
      const byWorker = sumOf(month.rows)
      expect(sumOf((await labour()).lines)).toEqual(byWorker)
      expect(sumOf([...soy.lines, ...cotton.lines])).toEqual(byWorker)
      expect(sumOf([...bills.values()].map((bill) => ({ ...bill, quantities: bill.measures })))).toEqual({
        ...byWorker,
        days: 0,
      })
      expect(sumBy(await book.read((db) => readAccounts(db, TODAY)), 'balancePaise')).toBe(byWorker.wages)
      for (const [date, { heads }] of bills) expect(month.columns).toContainEqual({ date, heads })

      for (const receipt of receipts) await book.undo(receipt)
      expect(await disk.dump()).toEqual(empty)
    }),
    { seed: 7, numRuns: 60 },
  )
})
