import fc from 'fast-check'

import { ALL_TIME, periodAround } from '@/domain/periods'
import { axisFor } from '@/domain/reports/axis'
import { monthEnds } from '@/domain/reports/dues'
import { expenseShares, moneyTrend, pieParts } from '@/domain/reports/trends'
import { percentLabel, shortMoneyLabel } from '@/i18n/shortFigures'
import { translator } from '@/i18n/translator'
import { rupees, TODAY } from '@/tests/support/records'

describe('an axis', () => {
  test.each`
    values             | ticks
    ${[]}              | ${[0, 100]}
    ${[0, 0]}          | ${[0, 100]}
    ${[1]}             | ${[0, 100]}
    ${[450_000]}       | ${[0, 200_000, 400_000, 600_000]}
    ${[-50_000]}       | ${[-60_000, -40_000, -20_000, 0]}
    ${[-100, 900_000]} | ${[-500_000, 0, 500_000, 1_000_000]}
  `('for $values has the ticks $ticks', ({ values, ticks }) => {
    expect(axisFor(values, 100).ticks).toEqual(ticks)
  })

  test('holds every value, has a zero, and has two to five ticks', () => {
    fc.assert(
      fc.property(fc.array(fc.bigInt({ min: -(10n ** 13n), max: 10n ** 13n }).map(Number)), (values) => {
        const { ticks, place } = axisFor(values, 100)
        expect(ticks).toContain(0)
        expect([2, 3, 4, 5]).toContain(ticks.length)
        expect([place(ticks[0]), place(ticks.at(-1))]).toEqual([0, 1])
        expect(values.filter((value) => !(place(value) >= 0 && place(value) <= 1))).toEqual([])
      }),
    )
  })

  test.each`
    language | amount         | label
    ${'en'}  | ${0}           | ${'₹0'}
    ${'en'}  | ${-500}        | ${'−₹500'}
    ${'en'}  | ${80_000}      | ${'₹80,000'}
    ${'en'}  | ${150_000}     | ${'₹1.5 L'}
    ${'hi'}  | ${150_000}     | ${'₹1.5 लाख'}
    ${'mr'}  | ${200_000_000} | ${'₹20 कोटी'}
  `('writes $amount rupees as $label', ({ language, amount, label }) => {
    expect(shortMoneyLabel(translator(language), rupees(amount))).toBe(label)
  })
})

describe('income and expense over time', () => {
  const spent = (month, amount) => ({ month, kind: 'expense' as const, amountPaise: rupees(amount) })
  const figures = ({ steps }) => steps.map((step) => [step.from.slice(0, 7), step.expensePaise / 100])

  test('runs from the first record to today, with quiet months as zero and wages as expense', () => {
    const wages = [
      { month: '2025-01', source: 'salary' as const, amountPaise: rupees(0) },
      { month: '2025-04', source: 'attendance' as const, amountPaise: rupees(50) },
      { month: '2025-06', source: 'deduction' as const, amountPaise: rupees(-20) },
    ]
    const trend = moneyTrend({ entries: [spent('2025-04', 100)], wages }, periodAround('year', TODAY), TODAY)
    expect(figures(trend)).toEqual([
      ['2025-04', 150],
      ['2025-05', 0],
      ['2025-06', -20],
      ['2025-07', 0],
    ])
  })

  test('goes by year past 24 months', () => {
    const from = (month) => moneyTrend({ entries: [spent(month, 1), spent('2023-12', 2)], wages: [] }, ALL_TIME, TODAY)
    expect(from('2023-08').steps).toHaveLength(24)
    expect(from('2023-07').by).toBe('year')
    expect(figures(from('2023-07'))).toEqual([
      ['2023-07', 3],
      ['2024-01', 0],
      ['2025-01', 0],
    ])
  })

  test('keeps a record that lies after the phone’s date', () => {
    const trend = moneyTrend({ entries: [spent('2025-09', 5)], wages: [] }, ALL_TIME, TODAY)
    expect(figures(trend)).toEqual([['2025-09', 5]])
  })
})

describe('expense by category', () => {
  const sums = [
    { kind: 'expense', category: 'seed', amountPaise: rupees(100) },
    { kind: 'income', category: 'other', amountPaise: rupees(999) },
  ] as const

  test('gives wages a slice, and income none', () => {
    expect(expenseShares(sums, rupees(300))).toEqual([
      { category: 'wages', amountPaise: rupees(300), share: 0.75 },
      { category: 'seed', amountPaise: rupees(100), share: 0.25 },
    ])
  })

  test('lists negative wages without a slice', () => {
    expect(expenseShares(sums, rupees(-300))).toEqual([
      { category: 'seed', amountPaise: rupees(100), share: 1 },
      { category: 'wages', amountPaise: rupees(-300), share: null },
    ])
  })

  test('gives the smallest of many categories one slice between them', () => {
    const categories = ['seed', 'fertilizer', 'pesticide', 'diesel', 'rent']
    const many = categories.map((category, at) => ({ kind: 'expense', category, amountPaise: rupees(50 - at * 10) }))
    const shares = expenseShares(many, rupees(-5))
    expect(pieParts(shares, 5).rest).toBeNull()
    const { own, rest } = pieParts(shares, 4)
    expect(own.map(({ category }) => category)).toEqual(['seed', 'fertilizer', 'pesticide', 'wages'])
    expect(rest).toMatchObject({
      parts: [{ category: 'diesel' }, { category: 'rent' }],
      amountPaise: rupees(30),
      share: expect.closeTo(0.2),
    })
  })

  test('never rounds a part to nothing or to everything', () => {
    expect([0.001, 0.424, 0.999, 1].map(percentLabel)).toEqual(['<1%', '42%', '>99%', '100%'])
  })
})

describe('month ends', () => {
  test('stop at today or at the period’s end', () => {
    expect(monthEnds(periodAround('season', TODAY), TODAY)).toEqual(['2025-06-30', TODAY])
    expect(monthEnds({ from: '2024-02-29', to: '2024-03-05' }, TODAY)).toEqual(['2024-02-29', '2024-03-05'])
    expect(monthEnds(periodAround('month', '2025-08-01'), TODAY)).toEqual([])
  })

  test('are the last twelve of a longer period', () => {
    const ends = monthEnds(ALL_TIME, TODAY)
    expect([ends.length, ends[0]]).toEqual([12, '2024-08-31'])
  })
})
