import fc from 'fast-check'
import sumBy from 'lodash/sumBy'

import { ATTENDANCE_STATUSES } from '@/domain/choices'
import {
  allPresent,
  billOf,
  changeCrew,
  movableRows,
  moveRows,
  setStatus,
  sheetRows,
} from '@/domain/work/attendanceSheet'
import { sameAsLastTime } from '@/domain/work/lastTime'
import { NO_WORK } from '@/domain/work/marks'
import { statusOn } from '@/domain/work/monthSheet'
import { workLabel } from '@/i18n/labels'
import { translator } from '@/i18n/translator'
import { readSheet, saveSheet } from '@/services/work/attendance'
import { readMonthSheet } from '@/services/work/monthSheet'
import { archiveWorkCategory, findNamesake, saveWorkCategory } from '@/services/work/workCategories'
import { readAccounts } from '@/services/workers/accounts'
import { committed, openTestBook, refusedFor } from '@/tests/support/book'
import { aFarm, anAttendance, aWorker, rupees, TODAY } from '@/tests/support/records'

let lastId = 0
const newId = () => `new-${++lastId}`

const FRESH = { crew: NO_WORK, changes: [] }
const workers = [
  aWorker({ id: 'a', dailyRatePaise: rupees(333.33) }),
  aWorker({ id: 'b', earlierRates: [{ lastDay: TODAY, ratePaise: rupees(275.55) }] }),
  aWorker({ id: 'constructor', startDate: '2025-08-01' }),
  aWorker({ id: 'left', endDate: '2025-07-01' }),
]
const sheetOn = (book) => book.read((db) => readSheet(db, TODAY))

test('an absent row keeps its id and a category, but no place or wage, and a hidden worker’s row is let be', async () => {
  const hidden = anAttendance({ workerId: 'left' })
  const worked = anAttendance({ workerId: 'a', farmId: 'north', ratePaise: rupees(600) })
  const { book, disk } = await openTestBook({ workers, farms: [aFarm({ id: 'north' })], attendance: [hidden, worked] })
  const { saved: day } = await sheetOn(book)
  const crew = { ...NO_WORK, categoryId: 'sowing', farmId: 'north', ratePaise: rupees(500) }
  await committed(book, saveSheet(TODAY, setStatus(day, { crew, changes: [] }, 'a', 'absent'), newId))

  const rows = await disk.rows('attendance')
  expect(rows).toHaveLength(4)
  expect(rows).toContainEqual(hidden)
  expect(rows).toContainEqual({ ...worked, status: 'absent', farmId: null, ratePaise: null })
  expect(rows).toContainEqual(
    anAttendance({ id: expect.any(String), workerId: 'b', status: 'absent', categoryId: 'sowing' }),
  )
})

test('two sheets of one day, saved together, keep each other’s marks', async () => {
  const { book } = await openTestBook({ workers })
  const { saved: day } = await sheetOn(book)
  const marking = (id) => setStatus(day, changeCrew(day, FRESH, { categoryId: 'sowing' }), id, 'present')
  await Promise.all(['a', 'b'].map((id) => committed(book, saveSheet(TODAY, marking(id), newId))))
  expect((await sheetOn(book)).saved.listed.map(({ mark }) => mark.status)).toEqual(['present', 'present', 'absent'])
})

test('last time skips days on which nobody came, and the last wage is what most were given', async () => {
  const spraying = (workerId, date, wage) =>
    anAttendance({ workerId, date, categoryId: 'spraying', ratePaise: rupees(wage) })
  const attendance = [
    spraying('a', '2025-07-01', 450),
    spraying('a', '2025-07-05', 500),
    spraying('b', '2025-07-05', 600),
    spraying('constructor', '2025-07-05', 600),
    anAttendance({ workerId: 'b', date: '2025-07-07' }),
    anAttendance({ workerId: 'a', date: '2025-07-09', status: 'absent' }),
    anAttendance({ workerId: 'a' }),
  ]
  const { lastTime, lastWages } = await sheetOn((await openTestBook({ workers, attendance })).book)
  expect(lastTime).toEqual([attendance[4]])
  expect(lastWages.filter(({ ratePaise }) => ratePaise)).toEqual([{ categoryId: 'spraying', ratePaise: rupees(600) }])
})

test('whatever is tapped, balances and the month sheet move by the change in the bill, and Undo takes it back', async () => {
  const attendance = [
    anAttendance({ workerId: 'left' }),
    anAttendance({ workerId: 'a' }),
    anAttendance({ workerId: 'b', date: '2025-07-09' }),
  ]
  const { book, disk } = await openTestBook({ workers, attendance })
  const facts = await sheetOn(book)
  const { saved: day } = facts
  const owed = async () => sumBy(await book.read((db) => readAccounts(db, TODAY)), 'balancePaise')
  const month = () => book.read((db) => readMonthSheet(db, { from: '2025-07-01', to: TODAY }))
  const before = { owed: await owed(), month: await month(), bill: billOf(day, day.listed), dump: await disk.dump() }

  const change = fc.oneof(
    fc.record({ categoryId: fc.constantFrom('sowing', 'weeding') }),
    fc.record({ ratePaise: fc.option(fc.integer({ min: 1, max: 99_999 })) }),
  )
  const step = fc.oneof(
    fc.tuple(fc.constantFrom(...workers), fc.constantFrom(...ATTENDANCE_STATUSES)).map(
      ([worker, status]) =>
        (sheet) =>
          setStatus(day, sheet, worker.id, status),
    ),
    fc.tuple(change, fc.nat(2)).map(
      ([to, group]) =>
        (sheet) =>
          moveRows(day, sheet, to, movableRows(day, sheet, to)[group] ?? []),
    ),
    fc.constantFrom(
      (sheet) => allPresent(day, sheet),
      (sheet) => sameAsLastTime(day, sheet, facts.lastTime),
    ),
  )

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
      const sheet = changeCrew(
        day,
        steps.reduce((sofar, next) => next(sofar), FRESH),
        { categoryId: 'spraying' },
      )
      const bill = billOf(day, sheetRows(day, sheet))
      const receipt = await committed(book, saveSheet(TODAY, sheet, newId))

      const rise = bill.wagesPaise - before.bill.wagesPaise
      const { wagesPaise, columns } = await month()
      expect((await owed()) - before.owed).toBe(rise)
      expect(wagesPaise - before.month.wagesPaise).toBe(rise)
      expect(columns.at(-1).heads).toBe(bill.heads)
      expect((await sheetOn(book)).saved.listed).toEqual(sheetRows(day, sheet))

      await book.undo(receipt)
      expect(await disk.dump()).toEqual(before.dump)
    }),
    { seed: 7, numRuns: 60 },
  )
})

test('the month sheet holds the first and the thirty-first, and leaves out who left before it', async () => {
  const attendance = [
    anAttendance({ workerId: 'a', date: '2025-08-01', status: 'half' }),
    anAttendance({ workerId: 'a', date: '2025-08-02', status: 'absent' }),
    anAttendance({ workerId: 'a', date: '2025-08-31' }),
    anAttendance({ workerId: 'a', date: '2025-09-03' }),
  ]
  const { book } = await openTestBook({ workers, attendance })
  const { rows, columns } = await book.read((db) => readMonthSheet(db, { from: '2025-08-01', to: '2025-08-31' }))
  expect(rows.map(({ worker }) => worker.id)).toEqual(['a', 'b', 'constructor'])
  expect(rows[0]).toMatchObject({ days: 1.5, wagesPaise: rupees(500) })
  expect(columns.map(({ date }) => statusOn(rows[0], date))).toEqual([
    'half',
    'absent',
    ...Array(28).fill(null),
    'present',
  ])
})

describe('work categories', () => {
  const named = (name, id = newId()) => ({ id, name, archived: false })

  test.each(['WEEDING', 'weed ing', 'निराई', 'खुरपणी'])('"%s" is the seeded Weeding', async (name) => {
    const { book, disk } = await openTestBook()
    expect(await book.read((db) => findNamesake(db, named(name)))).toMatchObject({ id: 'weeding' })
    expect(await book.commit(saveWorkCategory(named(name, 'sowing'), 'en'))).toEqual(
      refusedFor('badFields', { problems: { name: 'nameTaken' } }),
    )
    expect(await disk.rows('workCategories')).toHaveLength(4)
  })

  test('adding an archived name brings it back', async () => {
    const { book, disk } = await openTestBook({ workCategories: [{ id: 'gin', name: 'Ginning', archived: true }] })
    await committed(book, archiveWorkCategory(await book.read((db) => findNamesake(db, named('ginning'))), false))
    expect(await disk.rows('workCategories')).toContainEqual(named('Ginning', 'gin'))
  })

  test('a seeded one follows the language until its name really changes', async () => {
    const { book } = await openTestBook()
    const inHindi = async () =>
      workLabel(translator('hi'), await book.read((db) => db.get('workCategories', 'weeding')))
    await committed(book, saveWorkCategory(named('खुरपणी', 'weeding'), 'mr'))
    expect(await inHindi()).toBe('निराई')
    await committed(book, saveWorkCategory(named('निंदणी', 'weeding'), 'mr'))
    expect(await inHindi()).toBe('निंदणी')
  })
})
