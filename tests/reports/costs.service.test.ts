// Properties of the one cost rule, on small books made at random.
import fc from 'fast-check'
import sumBy from 'lodash/sumBy'

import { remove, save } from '@/db/engine/changes'
import { sumMovements } from '@/domain/accounts/accounts'
import { addDays } from '@/domain/days'
import { ALL_TIME, periodAround, stepPeriod } from '@/domain/periods'
import { seasonOfRecord } from '@/domain/reports/seasons'
import { totalsOf } from '@/domain/reports/totals'
import { NO_PLACE } from '@/domain/schema/farms'
import { labourReport } from '@/domain/work/labourReport'
import { workParts } from '@/domain/work/workParts'
import { attendancePay } from '@/domain/workers/wages'
import { readWithoutCrop } from '@/services/farms/withoutCrop'
import { readMoneyCharts } from '@/services/reports/charts'
import { readCropTotals, readLivestockTotals, readTotals } from '@/services/reports/totals'
import { readPlacedWages } from '@/services/reports/wages'
import { readLabourReport } from '@/services/work/labourReport'
import { readAccounts } from '@/services/workers/accounts'
import { workerSource } from '@/services/workers/accountSource'
import { committed, openTestBook } from '@/tests/support/book'
import { amountPaise, CROPS, date, forAnyBook, SPAN, workerId } from '@/tests/support/randomBooks'
import {
  anAdjustment,
  anAttendance,
  aParty,
  aPartyPayment,
  aPayment,
  aWorker,
  rupees,
  TODAY,
} from '@/tests/support/records'

const added = (parts) =>
  Object.fromEntries(
    ['incomePaise', 'expensePaise', 'wagesPaise', 'netPaise'].map((name) => [name, sumBy(parts, name)]),
  )

const totalsIn = (read, period, farmId?) => read(readTotals, { period, farmId, today: TODAY })

function periodsOf(kind) {
  const all = [periodAround(kind, SPAN.from)]
  while (all.at(-1).to < SPAN.to) all.push(stepPeriod(all.at(-1), 1))
  return all
}

test('all seasons add up to all time, and so do all months and years, for the book and for a farm', () =>
  forAnyBook(async ({ read }) => {
    for (const farmId of [null, 'south']) {
      const whole = await totalsIn(read, ALL_TIME, farmId)
      for (const kind of ['season', 'month', 'financialYear']) {
        expect(added(await Promise.all(periodsOf(kind).map((period) => totalsIn(read, period, farmId))))).toEqual(whole)
      }
    }
  }))

test('a season holds the entries that a save’s toast says it does', () =>
  forAnyBook(async ({ read, tables }) => {
    for (const period of periodsOf('season')) {
      const own = tables.transactions.filter((entry) => seasonOfRecord(entry, CROPS).from === period.from)
      expect((await totalsIn(read, period)).incomePaise).toBe(totalsOf(own).incomePaise)
    }
  }))

test('the wages of all time are what all workers have earned', () =>
  forAnyBook(async ({ read }) => {
    expect((await totalsIn(read, ALL_TIME)).wagesPaise).toBe(sumBy(await read(readAccounts, TODAY), 'earnedPaise'))
  }))

test('crops, livestock and what names neither add up to the whole', () =>
  forAnyBook(async ({ read, tables }) => {
    const isLoose = ({ cropCycleId, species }) => !cropCycleId && !species
    const loose = await openTestBook({
      ...tables,
      transactions: tables.transactions.filter(isLoose),
      attendance: [],
      workerAdjustments: tables.workerAdjustments.filter(isLoose),
      workers: tables.workers.filter((worker) => worker.kind !== 'contract' || isLoose(worker)),
    })
    const looseDays = sumBy(tables.attendance.flatMap(workParts).filter(isLoose), (day) =>
      attendancePay(
        tables.workers.find(({ id }) => id === day.workerId),
        day,
      ),
    )
    const parts = [
      ...(
        await read(
          readCropTotals,
          CROPS.map(({ id }) => id),
        )
      ).values(),
      (await read(readLivestockTotals, ALL_TIME)).all,
      await loose.book.read((db) => readTotals(db, { period: ALL_TIME, today: TODAY })),
      totalsOf([], looseDays),
    ]
    expect(added(parts)).toEqual(await totalsIn(read, ALL_TIME))
  }))

test('a farm’s crops and what names the farm alone add up to the farm', () =>
  forAnyBook(async ({ read }) => {
    const crops = await read(readCropTotals, ['cotton', 'wheat'])
    const alone = await read(readWithoutCrop, ['north'])
    expect(added([...crops.values(), ...alone.values()])).toEqual(await totalsIn(read, ALL_TIME, 'north'))
  }))

test('no payment, money returned or opening balance changes any income or expense', () =>
  forAnyBook(async ({ book, read }, money) => {
    const everything = () =>
      Promise.all([
        ...[ALL_TIME, ...periodsOf('season')].map((period) => totalsIn(read, period)),
        read(readMoneyCharts, ALL_TIME, TODAY),
        read(
          readCropTotals,
          CROPS.map(({ id }) => id),
        ),
      ])
    const before = await everything()
    const party = aParty({ openingPaise: money.amountPaise })
    await committed(book, [
      save('parties', party),
      ...['paid', 'received'].map((direction) =>
        save('partyPayments', aPartyPayment({ ...money, partyId: party.id, direction })),
      ),
      ...[true, false].map((isAdvance) => save('workerPayments', aPayment({ ...money, isAdvance }))),
      ...['repayment', 'openingDue', 'openingAdvance'].map((kind) =>
        save('workerAdjustments', anAdjustment({ ...money, kind })),
      ),
    ])
    expect(await everything()).toEqual(before)
  }, fc.record({ workerId, date, amountPaise })))

test('a work’s days, quantities and wages add up the same by worker, by day and by crop', () =>
  forAnyBook(async ({ read, tables }) => {
    const worksIn = (sums) => labourReport(sums).lines.filter(({ categoryId: id }) => id !== null)
    const wagesOf = (filter) => read(readPlacedWages, filter, ['categoryId'])
    const joinedUp = async (filters) => worksIn((await Promise.all(filters.map(wagesOf))).flat())
    const dates = new Set([...tables.attendance, ...tables.workerAdjustments].map((row) => row.date))
    const whole = await joinedUp([{}])

    expect(await joinedUp(['lata', 'ravi'].map((id) => ({ workerId: id })))).toEqual(whole)
    expect(await joinedUp([...dates].map((day) => ({ countedIn: { from: day, to: day } })))).toEqual(whole)
    const withoutCrop = (await read(readPlacedWages, {}, ['categoryId', 'cropCycleId'])).filter(
      (sum) => !sum.cropCycleId,
    )
    const byCrop = await Promise.all(CROPS.map(({ id }) => wagesOf({ cropCycleId: [id] })))
    expect(worksIn([...byCrop.flat(), ...withoutCrop])).toEqual(whole)
  }))

test('heads add to a work’s days, weights are totalled beside them, and a second work is half a day', async () => {
  const worker = aWorker({ dailyRatePaise: rupees(375) })
  const extra = (categoryId, quantity, unit, amount) =>
    anAdjustment({ workerId: worker.id, categoryId, quantity, unit, amountPaise: rupees(amount) })
  const { book } = await openTestBook({
    workers: [worker],
    attendance: [
      anAttendance({
        workerId: worker.id,
        categoryId: 'spraying',
        ratePaise: rupees(600),
        second: { categoryId: 'weeding', ...NO_PLACE, ratePaise: null },
      }),
    ],
    workerAdjustments: [
      extra('weeding', 11.5, 'person', 2875),
      extra('weeding', null, null, 160),
      extra('harvesting', 0.1, 'kg', 1),
      extra('harvesting', 0.2, 'kg', 2),
      extra(null, 12, 'bag', 180),
    ],
  })
  expect(await book.read((db) => readLabourReport(db, { period: ALL_TIME, today: TODAY }))).toMatchObject({
    days: 12.5,
    lines: [
      { categoryId: 'weeding', days: 12, quantities: [], earnedPaise: rupees(187.5 + 2875 + 160) },
      { categoryId: 'spraying', days: 0.5, earnedPaise: rupees(300) },
      { categoryId: 'harvesting', days: 0, quantities: [{ unit: 'kg', quantity: 0.3 }], earnedPaise: rupees(3) },
      { source: 'extra', quantities: [{ unit: 'bag', quantity: 12 }], earnedPaise: rupees(180) },
    ],
  })
})

test('a worker’s ledger lines add up to the same balance as the tallies, second works included', () =>
  forAnyBook(async ({ read }) => {
    for (const { worker, balancePaise } of await read(readAccounts, TODAY)) {
      const movements = await read(workerSource.movements, worker, ALL_TIME, TODAY)
      expect(sumMovements(movements).balancePaise).toBe(balancePaise)
    }
  }))

test('remembered wages stay true when work is saved, moved or deleted on either side of today', () => {
  const nearToday = fc.integer({ min: -1, max: 1 }).map((days) => addDays(TODAY, days))
  const step = fc.tuple(fc.constantFrom('attendance', 'workerAdjustments'), fc.option(nearToday))
  return forAnyBook(
    async ({ book, read }, steps) => {
      const worker = aWorker()
      const builders = { attendance: anAttendance, workerAdjustments: anAdjustment }
      const totals = () => totalsIn(read, periodAround('season', TODAY))
      await committed(book, [save('workers', worker)])
      const { wagesPaise } = await totals()
      const earned = { attendance: 0, workerAdjustments: 0 }
      for (const [table, date] of steps) {
        const record = date && builders[table]({ id: 'moving', workerId: worker.id, date })
        await committed(book, [record ? save(table, record) : remove(table, 'moving')])
        earned[table] = record ? rupees(table === 'attendance' ? 400 : 100) : 0
        expect((await totals()).wagesPaise).toBe(wagesPaise + earned.attendance + earned.workerAdjustments)
      }
    },
    fc.array(step, { minLength: 6 }),
  )
})
