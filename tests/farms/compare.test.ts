import { compareSubject, compareYears } from '@/domain/farms/compare'
import { totalsOf } from '@/domain/reports/totals'
import { aCrop, rupees } from '@/tests/support/records'

describe('what is compared', () => {
  const cycles = [
    aCrop({ id: 'old', farmId: 'north', crop: 'SOY  BEAN', year: 2023 }),
    aCrop({ id: 'new', farmId: 'south', crop: 'Soybean', year: 2024 }),
    aCrop({ id: 'summer', farmId: 'south', crop: 'soybean', season: 'zaid', year: 2025 }),
    aCrop({ id: 'cotton', farmId: 'north', crop: 'Cotton', year: 2025 }),
  ]
  const ids = (choice) => compareSubject(cycles, { farmId: null, ...choice })?.cycles.map(({ id }) => id)

  test('starts on a crop with two years, however its name was typed', () => {
    expect(compareSubject(cycles, { farmId: null })).toMatchObject({
      crop: 'Soybean',
      season: 'kharif',
      crops: ['Cotton', 'Soybean'],
      seasons: ['zaid', 'kharif'],
    })
    expect(ids({})).toEqual(['new', 'old'])
  })

  test('follows the farm, crop and season that are chosen', () => {
    expect(ids({ crop: 'cotton' })).toEqual(['cotton'])
    expect(ids({ crop: 'Soybean', season: 'zaid' })).toEqual(['summer'])
    expect(ids({ farmId: 'north', crop: 'Soybean' })).toEqual(['old'])
  })

  test('falls back when the choice is not grown there, and is nothing without crops', () => {
    expect(ids({ crop: 'Cotton', season: 'zaid' })).toEqual(['cotton'])
    expect(ids({ farmId: 'south', crop: 'Cotton' })).toEqual(['summer'])
    expect(ids({ farmId: 'bare' })).toBeUndefined()
  })
})

describe('a year’s cost per unit', () => {
  function compare(...rows: [year: number, expense: number, actualYield: number | null, yieldUnit: any][]) {
    const cycles = rows.map(([year, , actualYield, yieldUnit]) => aCrop({ year, actualYield, yieldUnit }))
    const spent = (index) => totalsOf([{ kind: 'expense', amountPaise: rupees(rows[index][1]) }])
    const { unit, years } = compareYears(cycles, new Map(cycles.map(({ id }, index) => [id, spent(index)])))
    return [unit, ...years.map((one) => [one.year, one.harvest, one.costPerUnitPaise])]
  }

  test('converts weights to the unit of the latest harvest', () => {
    expect(
      compare([2025, 700, null, 'kg'], [2024, 4500, 9, 'quintal'], [2023, 3000, 1, 'tonne'], [2023, 2000, 500, 'kg']),
    ).toEqual(['quintal', [2025, null, null], [2024, 9, rupees(500)], [2023, 15, rupees(333.33)]])
  })

  test('never mixes a count with a weight', () => {
    expect(compare([2025, 900, 300, 'count'], [2024, 900, 300, 'kg'])).toEqual([
      'count',
      [2025, 300, rupees(3)],
      [2024, null, null],
    ])
  })

  test.each`
    expense | actualYield | harvest | cost
    ${6000} | ${0}        | ${12}   | ${rupees(3000)}
    ${6000} | ${null}     | ${null} | ${null}
    ${0}    | ${null}     | ${12}   | ${rupees(2500)}
  `(
    '12 quintal at ₹30,000, beside a plot at ₹$expense that yields $actualYield',
    ({ expense, actualYield, harvest, cost }) => {
      expect(compare([2025, 30_000, 12, 'quintal'], [2025, expense, actualYield, 'quintal'])).toEqual([
        'quintal',
        [2025, harvest, cost],
      ])
    },
  )

  test('is unknown when the whole year failed', () => {
    expect(compare([2025, 900, 0, 'quintal'])).toEqual(['quintal', [2025, 0, null]])
  })

  test('is given in the unit that is picked, which is never a count for a weight', () => {
    const cycle = aCrop({ actualYield: 12 })
    const totals = new Map([[cycle.id, totalsOf([{ kind: 'expense', amountPaise: rupees(30_000) }])]])
    const inUnit = (unit) => compareYears([cycle], totals, unit).years.map((one) => [one.harvest, one.costPerUnitPaise])
    expect(['kg', 'tonne', 'count'].flatMap(inUnit)).toEqual([
      [1200, rupees(25)],
      [1.2, rupees(25_000)],
      [12, rupees(2500)],
    ])
  })

  test('leaves out a year in which nothing is recorded', () => {
    expect(compare([2026, 0, null, 'kg'], [2025, 100, 1, 'kg'])).toEqual(['kg', [2025, 1, rupees(100)]])
  })
})
