import { totalDues } from '@/domain/accounts/accounts'
import { cardCrops, costPerUnit } from '@/domain/farms/crops'
import { accountOf } from '@/domain/workers/account'
import { attendancePay, fixedPayThrough } from '@/domain/workers/wages'
import { aCrop, aWorker, rupees } from '@/tests/support/records'

const raised = aWorker({
  dailyRatePaise: rupees(450),
  earlierRates: [{ lastDay: '2025-07-05', ratePaise: rupees(333.33) }],
})

test.each`
  date            | status       | own     | pay
  ${'2025-07-05'} | ${'present'} | ${null} | ${333.33}
  ${'2025-07-05'} | ${'half'}    | ${null} | ${166.67}
  ${'2025-07-06'} | ${'present'} | ${null} | ${450}
  ${'2025-07-06'} | ${'half'}    | ${525}  | ${262.5}
  ${'2025-07-06'} | ${'absent'}  | ${525}  | ${0}
  ${'2020-01-01'} | ${'present'} | ${null} | ${333.33}
`('$status on $date with an own wage of $own pays ₹$pay', ({ date, status, own, pay }) => {
  expect(attendancePay(raised, { date, status, ratePaise: own && rupees(own) })).toBe(rupees(pay))
})

const annual = { kind: 'annual', dailyRatePaise: null, salaryPaise: rupees(120_000), startDate: '2024-01-01' } as const

test.each([
  ['nothing before the start', {}, '2023-12-31', 0],
  ['₹329 on day one', {}, '2024-01-01', 329],
  ['the salary after 365 days', {}, '2024-12-30', 120_000],
  ['a leap day too', {}, '2024-12-31', 120_329],
  ['nothing after the end date', { endDate: '2024-01-10' }, '2025-07-10', 3288],
  ['only up to today when the end lies ahead', { endDate: '2030-01-01' }, '2024-01-10', 3288],
  [
    'each salary for its own days and nothing while away',
    {
      earlierRates: [
        { lastDay: '2024-01-10', ratePaise: rupees(73_000) },
        { lastDay: '2024-01-20', ratePaise: rupees(0) },
      ],
    },
    '2024-01-21',
    2329,
  ],
])('an annual worker earns %s', (_, fields, today, earned) => {
  expect(fixedPayThrough(aWorker({ ...annual, ...fields }), today)).toBe(rupees(earned))
})

test('a contract counts in full from its first day', () => {
  const contract = aWorker({ ...annual, kind: 'contract' })
  expect(['2023-12-31', '2024-01-01'].map((day) => fixedPayThrough(contract, day))).toEqual([0, rupees(120_000)])
})

test('each kind of line moves its own part of the account', () => {
  const amounts = {
    extra: 1200,
    deduction: 30,
    payment: 500,
    repayment: 4,
    openingDue: 7000,
    openingAdvance: 60,
  }
  expect(accountOf(Object.entries(amounts).map(([kind, amount]) => ({ kind, amountPaise: rupees(amount) })))).toEqual({
    openingPaise: rupees(6940),
    earnedPaise: rupees(1170),
    paidPaise: rupees(496),
    balancePaise: rupees(7614),
  })
})

test("one worker's advance never hides what another is owed", () => {
  const accounts = [400, -900, 0, 250].map((balance) => ({ balancePaise: rupees(balance) }))
  expect(totalDues(accounts)).toEqual({ owedPaise: rupees(650), advancesPaise: rupees(900) })
})

test("a farm's card has each crop that is growing or harvested, else its latest", () => {
  const crop = (season, year, status) => aCrop({ farmId: 'north', season, year, status })
  const [summer, rains, winter] = [
    crop('zaid', 2025, 'harvested'),
    crop('kharif', 2025, 'growing'),
    crop('rabi', 2025, 'planned'),
  ]
  expect(cardCrops([summer, rains, winter], 'north')).toEqual([rains, summer])
  expect(cardCrops([winter, crop('rabi', 2024, 'closed')], 'north')).toEqual([winter])
  expect(cardCrops([rains], 'south')).toEqual([])
})

test('cost per unit is rounded to the paisa, and unknown without a yield', () => {
  expect([3, 0.125, 0, null].map((harvest) => costPerUnit(rupees(2000), harvest))).toEqual([
    66_667,
    1_600_000,
    null,
    null,
  ])
})
