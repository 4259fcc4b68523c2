import { setStatus, UNTOUCHED } from '@/domain/work/attendanceSheet'
import { changeCrew } from '@/domain/work/crewChanges'
import { markOf, NO_WORK } from '@/domain/work/marks'
import { statusOn } from '@/domain/work/monthSheet'
import { workLabel } from '@/i18n/labels'
import { translator } from '@/i18n/translator'
import { readSheet } from '@/services/work/attendance'
import { readMonthSheet } from '@/services/work/monthSheet'
import { saveSheet } from '@/services/work/saveMarks'
import { archiveWorkCategory, findNamesake, saveWorkCategory } from '@/services/work/workCategories'
import { committed, openTestBook, refusedFor } from '@/tests/support/book'
import { aFarm, anAttendance, aWork, aWorker, rupees, TODAY } from '@/tests/support/records'

let lastId = 0
const newId = () => `new-${++lastId}`

const FRESH = UNTOUCHED
const marking = { date: TODAY, today: TODAY, createdAt: `${TODAY}T12:00:00.000Z`, newId }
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
  await committed(book, saveSheet(setStatus(day, { ...FRESH, crew }, ['a'], 'absent'), marking))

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
  const present = (id) => setStatus(day, changeCrew(day, FRESH, { categoryId: 'sowing' }), [id], 'present')
  await Promise.all(['a', 'b'].map((id) => committed(book, saveSheet(present(id), marking))))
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
  expect(lastTime).toEqual([{ worker: workers[1], mark: markOf(attendance[4]) }])
  expect(lastWages.filter(({ ratePaise }) => ratePaise)).toEqual([{ categoryId: 'spraying', ratePaise: rupees(600) }])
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
  const named = (name, id = newId()) => aWork({ id, name })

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
    await committed(book, saveWorkCategory(named('Weeding', 'weeding'), 'mr'))
    expect(await inHindi()).toBe('Weeding')
    await committed(book, saveWorkCategory({ ...named('Weeding', 'weeding'), renamed: true }, 'en'))
    expect(await inHindi()).toBe('निराई')
  })
})
