import { awaitsStatus, crewOf, setStatus, sheetRows, UNTOUCHED } from '@/domain/work/attendanceSheet'
import { billOf } from '@/domain/work/bill'
import { changeCrew, movableRows, moveRows, workChoice } from '@/domain/work/crewChanges'
import { NO_CREW } from '@/domain/work/crews'
import { chosenWork, rowsAtOdds, sameAsLastTime } from '@/domain/work/lastTime'
import { choicesOf } from '@/domain/work/markChoices'
import { hasCome } from '@/domain/work/marks'
import { savedSheet } from '@/domain/work/savedSheet'
import { aCrop, aFarm, anAttendance, aWork, aWorker, rupees, tablesOf, TODAY } from '@/tests/support/records'

const SOY = { farmId: 'north', cropCycleId: 'soy' }
const crew = ['a', 'b', 'c'].map((id) => aWorker({ id, name: id }))
const choices = tablesOf({
  farms: [aFarm({ id: 'north' }), aFarm({ id: 'sold', archived: true })],
  cropCycles: [aCrop({ id: 'soy', farmId: 'north' })],
  workCategories: [aWork({ id: 'ginning', name: 'Ginning', archived: true })],
})

const FRESH = UNTOUCHED
const dayWith = (attendance = [], workers = crew, tables = choices) =>
  savedSheet({ date: TODAY, workers, records: { attendance, pieces: [] }, choices: choicesOf(tables) })
const after = (day, ...steps) => steps.reduce((sheet, step) => step(day, sheet), FRESH)

const mark = (id, status) => (day, sheet) => setStatus(day, sheet, [id], status)
const choose = (change) => (day, sheet) => changeCrew(day, sheet, change)
const work = (categoryId) => (day, sheet) => changeCrew(day, sheet, workChoice(day, sheet, categoryId))
const wage = (amount) => choose({ ratePaise: rupees(amount) })
const rowsOf = (records) => dayWith(records).listed.filter(({ mark }) => hasCome(mark))
const repeat = (records) => (day, sheet) => sameAsLastTime(day, sheet, rowsOf(records))
const allPresent = (day, sheet) =>
  setStatus(
    day,
    sheet,
    sheetRows(day, sheet)
      .filter(awaitsStatus)
      .map(({ worker }) => worker.id),
    'present',
  )
const moveTo = (categoryId) => (day, sheet) => {
  const change = workChoice(day, sheet, categoryId)
  return moveRows(day, sheet, change, movableRows(day, sheet, change)[0])
}

const shown = (day, ...steps) =>
  sheetRows(day, after(day, ...steps)).map(({ mark: { status, categoryId, farmId, ratePaise } }) =>
    [status, categoryId, farmId, ratePaise / 100].filter(Boolean).join(' '),
  )
const offered = (day, sheet, change) =>
  movableRows(day, sheet, change).map((group) => group.map(({ worker }) => worker.id).join(''))

test('a row shows its saved status, or else Absent', () => {
  const day = dayWith([
    anAttendance({ workerId: 'a', status: 'half' }),
    anAttendance({ workerId: 'b', status: 'absent' }),
  ])
  expect(shown(day)).toEqual(['half weeding', 'absent', 'absent'])
})

test('a row takes the crew’s work when it is first marked, and keeps it through any change of status', () => {
  const first = [work('spraying'), choose(SOY), wage(600), mark('a', 'present'), work('sowing')]
  expect(shown(dayWith(), ...first, mark('a', 'half'))[0]).toBe('half spraying north 600')
  expect(shown(dayWith(), ...first, mark('a', 'absent'), mark('a', 'half'))[0]).toBe('half spraying north 600')
})

test('a slip to Absent and back leaves nothing to save, whatever work is chosen', () => {
  const day = dayWith([anAttendance({ workerId: 'a', ...SOY, ratePaise: rupees(600) })])
  expect(after(day, mark('a', 'absent'), mark('a', 'present')).changes).toEqual([])
  expect(after(day, mark('a', 'absent'), work('sowing'), mark('a', 'present')).changes).toEqual([])
})

test('a latecomer on a saved day takes its work, place and wage', () => {
  const day = dayWith([anAttendance({ workerId: 'a', categoryId: 'harvesting', ...SOY, ratePaise: rupees(600) })])
  expect(shown(day, mark('b', 'present'))[1]).toBe('present harvesting north 600')
})

test('the first category goes to the rows marked before it', () => {
  const day = dayWith()
  const before = [wage(600), mark('b', 'present')]
  expect(offered(day, after(day, ...before), { categoryId: 'spraying' })).toEqual([])
  expect(shown(day, ...before, work('spraying'))).toEqual(['absent', 'present spraying 600', 'absent'])
})

test('a second crew’s wage that is typed before its work is kept', () => {
  const steps = [
    work('weeding'),
    mark('a', 'present'),
    wage(600),
    work('sowing'),
    work('spraying'),
    mark('b', 'present'),
  ]
  expect(shown(dayWith(), ...steps)).toEqual(['present weeding', 'present spraying 600', 'absent'])
})

test('another category is offered to the last crew and to everyone marked, and moves nobody by itself', () => {
  const day = dayWith()
  const steps = [work('weeding'), mark('a', 'present'), work('sowing'), mark('b', 'half')]
  expect(offered(day, after(day, ...steps), { categoryId: 'spraying' })).toEqual(['b', 'ab'])
  expect(shown(day, ...steps, work('spraying'))).toEqual(['present weeding', 'half sowing', 'absent'])
  expect(shown(day, ...steps, moveTo('spraying'))).toEqual(['present weeding', 'half spraying', 'absent'])
})

test('a farm or wage is offered only to those on the chosen work', () => {
  const day = dayWith([anAttendance({ workerId: 'a' })])
  expect(offered(day, FRESH, SOY)).toEqual(['a'])
  expect(offered(day, after(day, work('spraying')), SOY)).toEqual([])
  expect(offered(day, after(day, work('spraying'), mark('b', 'half')), { ratePaise: rupees(600) })).toEqual(['b'])
})

test('one category’s wage carries over neither to the next marks nor to moved rows', () => {
  const steps = [work('spraying'), wage(600), mark('a', 'present'), moveTo('sowing'), mark('b', 'present')]
  expect(shown(dayWith(), ...steps)).toEqual(['present sowing', 'present sowing', 'absent'])
})

test('"All present" touches only Absent rows', () => {
  const day = dayWith([anAttendance({ workerId: 'a', status: 'half' })])
  expect(shown(day, work('sowing'), allPresent)).toEqual(['half weeding', 'present sowing', 'present sowing'])
})

describe('"Same as last time"', () => {
  const lastTime = [
    anAttendance({ workerId: 'a', status: 'half', categoryId: 'spraying', ...SOY, ratePaise: rupees(600) }),
    anAttendance({ workerId: 'b' }),
  ]

  test('repeats half days, each with that day’s work and place but not its wage', () => {
    expect(shown(dayWith(), repeat(lastTime))).toEqual(['half spraying north', 'present weeding', 'absent'])
  })

  test('leaves rows that are already marked', () => {
    expect(shown(dayWith(), work('sowing'), mark('a', 'half'), repeat(lastTime))[0]).toBe('half sowing')
  })

  test('gives today’s wage only to those on today’s work', () => {
    const rows = shown(dayWith(), work('spraying'), wage(700), repeat(lastTime))
    expect(rows).toEqual(['half spraying north 700', 'present weeding', 'absent'])
  })

  test('lets one more person join the main work with one tap', () => {
    expect(shown(dayWith(), repeat(lastTime.slice(0, 1)), mark('c', 'present'))[2]).toBe('present spraying north')
  })

  test('offers what was chosen to the rows that it marked otherwise, and to no others', () => {
    const day = dayWith()
    const atOdds = (...steps) => {
      const before = after(day, ...steps)
      return rowsAtOdds(day, before, repeat(lastTime)(day, before), chosenWork(day, before)).map((group) =>
        group.map(({ worker }) => worker.id).join(''),
      )
    }
    expect(atOdds()).toEqual([])
    expect(atOdds(work('harvesting'))).toEqual(['ab'])
    expect(atOdds(work('spraying'), wage(700))).toEqual(['b'])
    expect(atOdds(work('weeding'), choose(SOY))).toEqual(['b', 'ab'])
    expect(atOdds(choose(SOY))).toEqual(['b'])
    expect(atOdds(work('sowing'), mark('a', 'half'), work('harvesting'))).toEqual(['b'])
  })

  test.each([
    ['the farm’s current crop', [aCrop({ id: 'wheat', farmId: 'north', season: 'rabi' })], 'wheat'],
    ['the farm alone', [], null],
  ])('gives a closed crop’s work to %s', (_, others, cropCycleId) => {
    const cropCycles = [aCrop({ id: 'soy', farmId: 'north', status: 'closed' }), ...others]
    const day = dayWith([], crew, { ...choices, cropCycles })
    const sheet = after(day, repeat(lastTime))
    expect(sheetRows(day, sheet)[0].mark).toMatchObject({ farmId: 'north', cropCycleId })
    expect(sheet.crew).toMatchObject({ farmId: 'north', cropCycleId })
  })

  test('never gives an archived category or farm', () => {
    const gone = repeat([
      anAttendance({ workerId: 'a', categoryId: 'ginning', farmId: 'sold' }),
      anAttendance({ workerId: 'b' }),
    ])
    expect(shown(dayWith(), gone)).toEqual(['present', 'present weeding', 'absent'])
    expect(shown(dayWith(), work('sowing'), gone)[0]).toBe('present sowing')
  })
})

test('a saved row keeps its archived category, but unsaved marks lose what was archived or deleted meanwhile', () => {
  const day = dayWith([anAttendance({ workerId: 'a', categoryId: 'ginning' })])
  expect(shown(day, mark('a', 'half'))[0]).toBe('half ginning')

  const stale = { categoryId: 'ginning', farmId: 'north', cropCycleId: 'deleted', ratePaise: null }
  const draft = { ...FRESH, crew: stale, changes: [['b', { ...stale, status: 'present' }]] }
  expect(shown(day, () => draft)[1]).toBe('present')
  expect(crewOf(day, draft)).toEqual(NO_CREW)
})

test.each`
  who                            | fields                                  | listed
  ${'who starts later'}          | ${{ startDate: '2025-08-01' }}          | ${true}
  ${'whose last day it is'}      | ${{ endDate: TODAY, active: false }}    | ${true}
  ${'whose last day has passed'} | ${{ endDate: '2025-07-09' }}            | ${false}
  ${'who left with no last day'} | ${{ active: false }}                    | ${false}
  ${'who is paid by the year'}   | ${{ kind: 'annual', salaryPaise: 100 }} | ${false}
`('a worker $who is listed: $listed', ({ fields, listed }) => {
  expect(dayWith([], [aWorker(fields)]).listed).toHaveLength(listed ? 1 : 0)
})

test('the bill prices each day at its own wage or that date’s rate, and rounds each half day up', () => {
  const earlierRates = [{ lastDay: TODAY, ratePaise: rupees(333.33) }]
  const day = dayWith([], [aWorker({ id: 'a', earlierRates }), aWorker({ id: 'b', earlierRates }), ...crew.slice(2)])
  const sheet = after(day, mark('a', 'half'), mark('b', 'half'), wage(600), mark('c', 'present'))
  expect(billOf(day, sheetRows(day, sheet))).toEqual({ heads: 3, halves: 2, measures: [], wagesPaise: rupees(933.34) })
})
