import fc from 'fast-check'

import { addDays } from '@/domain/days'
import { offeredLine, payDayPayments, readLine } from '@/domain/workers/payLines'
import { balanceAs, editedWorker } from '@/domain/workers/workerEdits'
import { readAccounts } from '@/services/workers/accounts'
import { readPayDay } from '@/services/workers/payDay'
import { savePayments } from '@/services/workers/payments'
import { changeWorker, deleteWorker, readWorkerFile } from '@/services/workers/workers'
import { committed, openTestBook, refusedFor } from '@/tests/support/book'
import { anAdjustment, anAttendance, aPayment, aWorker, rupees, TODAY } from '@/tests/support/records'

const SEEDED = { seed: 7, numRuns: 40 }

const day = fc.integer({ min: 0, max: 45 }).map((back) => addDays(TODAY, -back))
const rate = fc.constantFrom(300, 325.25, 400, 73_000).map(rupees)
const marks = fc.uniqueArray(
  fc.record({
    date: day,
    status: fc.constantFrom('present', 'half', 'absent'),
    ratePaise: fc.option(rate, { freq: 2 }),
  }),
  { selector: ({ date }) => date, maxLength: 20 },
)

const workerOf = (kind, pay) =>
  aWorker({ kind, dailyRatePaise: kind === 'daily' ? pay : null, salaryPaise: kind === 'daily' ? null : pay })
const daysOf = (worker, days) =>
  worker.kind === 'daily' ? days.map((one) => anAttendance({ ...one, workerId: worker.id })) : []
const balances = async (book) => (await book.read((db) => readAccounts(db, TODAY))).map((one) => one.balancePaise)

test('the balance shown before a change of rate is the balance after saving it', async () => {
  const changes = fc.array(fc.record({ pay: rate, from: fc.option(day) }), { minLength: 1, maxLength: 4 })
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('daily', 'annual'), marks, changes, async (kind, days, steps) => {
      const worker = workerOf(kind, rupees(350))
      const workerPayments = [aPayment({ workerId: worker.id })]
      const { book } = await openTestBook({ workers: [worker], attendance: daysOf(worker, days), workerPayments })
      for (const { pay, from } of steps) {
        const file = (await book.read((db) => readWorkerFile(db, worker.id, TODAY)))!
        const edit = (stored) => editedWorker(stored, { ...workerOf(kind, pay), id: worker.id }, from, TODAY)
        const shown = balanceAs(edit(file.worker), file, TODAY)
        await committed(book, changeWorker(worker.id, edit, TODAY))
        expect(await balances(book)).toEqual([shown])
      }
    }),
    SEEDED,
  )
})

test('deleting a worker and undoing it changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(marks, marks, day, async (days, othersDays, lastDay) => {
      const other = aWorker()
      const worker = aWorker({ earlierRates: [{ lastDay, ratePaise: rupees(300) }] })
      const attendance = [...daysOf(worker, days), ...daysOf(other, othersDays)]
      const { book, disk } = await openTestBook({ workers: [other, worker], attendance })
      const before = [await disk.dump(), await balances(book)]

      const receipt = await committed(book, deleteWorker(worker.id))
      expect(await disk.rows('workers')).toEqual([other])
      expect(await disk.rows('attendance')).toHaveLength(othersDays.length)

      expect(await book.undo(receipt)).toMatchObject({ saved: true })
      expect([await disk.dump(), await balances(book)]).toEqual(before)
    }),
    SEEDED,
  )
})

test.each([
  ['a payment', { workerPayments: [aPayment({ workerId: 'w' })] }],
  ['an adjustment', { workerAdjustments: [anAdjustment({ workerId: 'w' })] }],
])('%s keeps a worker from being deleted or changing kind', async (_, records) => {
  const { book, disk } = await openTestBook({ workers: [aWorker({ id: 'w' })], ...records })
  const before = await disk.dump()
  expect(await book.commit(deleteWorker('w'))).toEqual(refusedFor('inUse'))
  expect(await book.commit(changeWorker('w', () => ({ ...workerOf('annual', 100), id: 'w' }), TODAY))).toEqual(
    refusedFor('kindLocked'),
  )
  expect(await disk.dump()).toEqual(before)
})

test('absences do not lock the kind, and go when it changes', async () => {
  const attendance = [anAttendance({ workerId: 'w', status: 'absent' })]
  const { book, disk } = await openTestBook({ workers: [aWorker({ id: 'w' })], attendance })
  await committed(
    book,
    changeWorker('w', () => ({ ...workerOf('annual', 100), id: 'w' }), TODAY),
  )
  expect(await disk.dump()).toMatchObject({ workers: [{ kind: 'annual' }], attendance: [] })
})

test('pay day counts the days worked after the last payment, up to its date', async () => {
  const worker = aWorker()
  const days = [
    { date: '2025-07-03' },
    { date: '2025-07-04' },
    { date: '2025-07-05', status: 'half' },
    { date: '2025-07-06', status: 'absent' },
    { date: '2025-07-11' },
  ]
  const workerPayments = ['2025-06-20', '2025-07-03'].map((date) => aPayment({ workerId: worker.id, date }))
  const { book } = await openTestBook({ workers: [worker], attendance: daysOf(worker, days), workerPayments })
  const { owed } = await book.read((db) => readPayDay(db, TODAY, TODAY))
  expect(owed).toMatchObject([
    { lastPaidOn: '2025-07-03', daysWorked: 1.5, duePaise: rupees(800), earnedSincePaise: rupees(600) },
  ])
})

test('pay day in full settles exactly those ticked, and one undo takes it all back', async () => {
  const crew = fc.array(
    fc.record({ kind: fc.constantFrom('daily', 'annual', 'contract'), pay: rate, days: marks, ticked: fc.boolean() }),
    { maxLength: 6 },
  )
  await fc.assert(
    fc.asyncProperty(crew, async (people) => {
      const workers = people.map(({ kind, pay }) => workerOf(kind, pay))
      const { book, disk } = await openTestBook({
        workers,
        attendance: workers.flatMap((worker, index) => daysOf(worker, people[index]!.days)),
        workerPayments: workers.map(({ id }) => aPayment({ workerId: id, amountPaise: rupees(400) })),
      })
      const [records, before] = [await disk.dump(), await balances(book)]
      const isTicked = (id) => people[workers.findIndex((worker) => worker.id === id)]!.ticked

      const { owed } = await book.read((db) => readPayDay(db, TODAY, TODAY))
      const lines = owed.map((one) => ({
        ...offeredLine(one, `pay-${one.worker.id}`),
        ticked: isTicked(one.worker.id) && one.duePaise > 0,
      }))
      const payments = payDayPayments(
        lines.map((line) => readLine(line)),
        { date: TODAY, createdAt: null },
      )
      const receipt = await committed(book, savePayments(payments, TODAY))

      expect(await balances(book)).toEqual(before.map((was, index) => (people[index]!.ticked && was > 0 ? 0 : was)))
      await book.undo(receipt!)
      expect(await disk.dump()).toEqual(records)
    }),
    SEEDED,
  )
})
