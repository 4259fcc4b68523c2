import { addMonths } from 'date-fns/addMonths'
import fc from 'fast-check'

import { addDays, countDays, dayAt, noonOf } from '@/domain/days'
import { salaryMonthAround } from '@/domain/workers/salaryMonths'
import { salaryThrough } from '@/domain/workers/wages'
import { aWorker, rupees } from '@/tests/support/records'
const monthly = (startDate, salary, more = {}) =>
  aWorker({ kind: 'annual', dailyRatePaise: null, salaryPaise: rupees(salary), salaryPer: 'month', startDate, ...more })

test.each`
  day             | from            | to
  ${'2027-01-31'} | ${'2027-01-31'} | ${'2027-02-27'}
  ${'2027-02-27'} | ${'2027-01-31'} | ${'2027-02-27'}
  ${'2027-02-28'} | ${'2027-02-28'} | ${'2027-03-30'}
  ${'2027-03-31'} | ${'2027-03-31'} | ${'2027-04-29'}
  ${'2028-02-28'} | ${'2028-01-31'} | ${'2028-02-28'}
`('from 31 January 2027, $day lies in the month from $from to $to', ({ day, from, to }) => {
  expect(salaryMonthAround('2027-01-31', day)).toMatchObject({ from, to })
})

test.each`
  day             | earned
  ${'2025-06-14'} | ${0}
  ${'2025-06-15'} | ${300}
  ${'2025-07-14'} | ${9000}
  ${'2025-07-15'} | ${9290}
  ${'2026-06-14'} | ${108_000}
`('₹9,000 a month from 15 June has earned ₹$earned on $day', ({ day, earned }) => {
  expect(salaryThrough(monthly('2025-06-15', 9000), day)).toBe(rupees(earned))
})

const startDate = fc.integer({ min: 0, max: 3000 }).map((offset) => addDays('2020-01-01', offset))
const salary = fc.integer({ min: 1, max: 10_000_000 })

test('whole months of a salary in whole rupees are exact from any start date', () => {
  fc.assert(
    fc.property(startDate, salary, fc.integer({ min: 1, max: 360 }), (start, rate, months) => {
      const lastDay = addDays(dayAt(addMonths(noonOf(start), months)), -1)
      expect(salaryThrough(monthly(start, rate), lastDay)).toBe(rupees(rate * months))
    }),
    {
      seed: 35,
      numRuns: 300,
      examples: [
        ['2027-01-31', 9000, 1],
        ['2024-02-29', 10_000_000, 360],
      ],
    },
  )
})

test('across a raise, each day earns its own rate ÷ the days of its month, and the sum is rounded once', () => {
  fc.assert(
    fc.property(startDate, salary, salary, fc.nat(100), fc.nat(130), (start, before, after, raisedAfter, days) => {
      const worker = monthly(start, after, {
        earlierRates: [{ lastDay: addDays(start, raisedAfter), ratePaise: rupees(before) }],
      })
      const unit = 28n * 29n * 30n * 31n
      let sum = 0n
      for (let offset = 0; offset <= days; offset += 1) {
        const { from, to } = salaryMonthAround(start, addDays(start, offset))
        sum += (BigInt(offset <= raisedAfter ? before : after) * unit) / BigInt(countDays(from, to))
      }
      expect(salaryThrough(worker, addDays(start, days))).toBe(rupees(Number((sum + unit / 2n) / unit)))
    }),
    { seed: 35, numRuns: 60 },
  )
})
