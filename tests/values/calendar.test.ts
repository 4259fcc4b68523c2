import fc from 'fast-check'

import { addDays, countDays, dayAt, isDay } from '@/domain/days'
import { holds, periodAround, splitByMonth, stepPeriod } from '@/domain/periods'
import { periodLabel, rangeLabel } from '@/i18n/dates'
import { translator } from '@/i18n/translator'

const aDate = fc.integer({ min: 0, max: 6000 }).map((days) => addDays('2015-01-01', days))

test('five in the morning in India is already today', () => {
  expect(dayAt(new Date('2025-07-09T23:30:00Z'))).toBe('2025-07-10')
})

test('only real calendar days are days', () => {
  expect(['2024-02-29', '2025-12-31'].filter(isDay)).toHaveLength(2)
  expect(
    ['2025-02-29', '2025-04-31', '2025-13-01', '2025-7-1', '10/07/2025', '0025-07-10', 20250710].filter(isDay),
  ).toEqual([])
})

test.each([
  ['2025-06-01', 'Kharif 2025', '1\u00a0Jun – 31\u00a0Oct 2025'],
  ['2025-10-31', 'Kharif 2025', '1\u00a0Jun – 31\u00a0Oct 2025'],
  ['2025-11-01', 'Rabi 2025–26', '1\u00a0Nov 2025 – 31\u00a0Mar 2026'],
  ['2026-03-31', 'Rabi 2025–26', '1\u00a0Nov 2025 – 31\u00a0Mar 2026'],
  ['2026-04-01', 'Zaid 2026', '1\u00a0Apr – 31\u00a0May 2026'],
])('%s lies in %s', (day, name, dates) => {
  const season = periodAround('season', day)
  expect([periodLabel(translator('en'), season), rangeLabel(translator('en'), season)]).toEqual([name, dates])
})

test('months, seasons and years hold their day and follow each other with no gap', () => {
  fc.assert(
    fc.property(aDate, fc.constantFrom('month', 'season', 'year'), (day, kind) => {
      const period = periodAround(kind, day)
      expect(holds(period, day)).toBe(true)
      expect(stepPeriod(period, 1).from).toBe(addDays(period.to, 1))
      expect(stepPeriod(stepPeriod(period, 1), -1)).toEqual(period)
    }),
  )
})

test('a period cut into months keeps every day once', () => {
  fc.assert(
    fc.property(aDate, fc.nat(800), (from, more) => {
      const parts = splitByMonth({ from, to: addDays(from, more) })
      expect(parts.reduce((days, part) => days + countDays(part.from, part.to), 0)).toBe(more + 1)
      expect(parts.every((part) => part.from.slice(0, 7) === part.to.slice(0, 7))).toBe(true)
    }),
  )
})
