import fc from 'fast-check'

import { addDays } from '@/domain/days'
import { holds } from '@/domain/periods'
import { SCHEMA } from '@/domain/schema/tables'
import { afterComingBack, afterLeaving, offeredLastDay } from '@/domain/workers/leaving'
import {
  datedRates,
  reachesEarlierRates,
  withEarlierRate,
  withoutEarlierRate,
  withRateChange,
} from '@/domain/workers/rates'
import { currentRate, rateOn, salaryThrough } from '@/domain/workers/wages'
import { parseRateCorrection } from '@/domain/workers/workerForm'
import { aWorker, rupees, TODAY } from '@/tests/support/records'

const SEEDED = { seed: 11, numRuns: 200 }
const START = '2025-01-01'

/** `[['03-31', 300], 400]` is ₹300 through 31 March 2025 and ₹400 since. */
function workerWith(rates, kind: 'daily' | 'annual' = 'daily') {
  const now = rupees(rates.at(-1))
  return aWorker({
    id: 'w',
    kind,
    startDate: START,
    dailyRatePaise: kind === 'daily' ? now : null,
    salaryPaise: kind === 'daily' ? null : now,
    earlierRates: rates.slice(0, -1).map(([day, rate]) => ({ lastDay: `2025-${day}`, ratePaise: rupees(rate) })),
  })
}

describe('changing a rate', () => {
  test.each`
    what                                        | before                                   | rate   | from       | after
    ${'a raise keeps the old rate'}             | ${[400]}                                 | ${450} | ${'07-01'} | ${[['06-30', 400], 450]}
    ${'a correction keeps nothing'}             | ${[400]}                                 | ${450} | ${null}    | ${[450]}
    ${'a correction leaves older rates'}        | ${[['03-31', 300], 400]}                 | ${450} | ${null}    | ${[['03-31', 300], 450]}
    ${'a correction back to the last one'}      | ${[['03-31', 300], 400]}                 | ${300} | ${null}    | ${[300]}
    ${'a correction leaves an older equal'}     | ${[['02-28', 400], ['03-31', 300], 400]} | ${450} | ${null}    | ${[['02-28', 400], ['03-31', 300], 450]}
    ${'a second raise on one day replaces it'}  | ${[['06-30', 400], 450]}                 | ${500} | ${'07-01'} | ${[['06-30', 400], 500]}
    ${'a raise dated inside an earlier rate'}   | ${[['02-28', 300], ['05-31', 350], 400]} | ${450} | ${'04-01'} | ${[['02-28', 300], ['03-31', 350], 450]}
    ${'a raise on an earlier rate’s last day'}  | ${[['05-31', 350], 400]}                 | ${450} | ${'05-31'} | ${[['05-30', 350], 450]}
    ${'a raise dated before all earlier rates'} | ${[['02-28', 300], ['05-31', 350], 400]} | ${450} | ${'02-01'} | ${[['01-31', 300], 450]}
  `('$what', ({ before, rate, from, after }) => {
    const change = { ratePaise: rupees(rate), from: from && `2025-${from}` }
    expect(withRateChange(workerWith(before), change)).toEqual(workerWith(after))
  })

  test.each`
    what                                     | from       | after
    ${'a correction reaches past time away'} | ${null}    | ${[['03-31', 80_000], ['05-31', 0], 80_000]}
    ${'a raise dated before time away'}      | ${'03-01'} | ${[['02-28', 73_000], ['03-31', 80_000], ['05-31', 0], 80_000]}
    ${'a raise dated within time away'}      | ${'05-01'} | ${[['03-31', 73_000], ['05-31', 0], 80_000]}
    ${'a raise from the start date'}         | ${'01-01'} | ${[['03-31', 80_000], ['05-31', 0], 80_000]}
  `('$what, which stays unpaid', ({ from, after }) => {
    const worker = workerWith([['03-31', 73_000], ['05-31', 0], 73_000], 'annual')
    const change = { ratePaise: rupees(80_000), from: from && `2025-${from}` }
    expect(withRateChange(worker, change)).toEqual(workerWith(after, 'annual'))
  })

  test('only a date before the current rate reaches earlier ones', () => {
    const raised = workerWith([['05-31', 350], 400])
    expect(reachesEarlierRates(raised, '2025-05-31')).toBe(true)
    expect(reachesEarlierRates(raised, '2025-06-01')).toBe(false)
    expect(reachesEarlierRates(workerWith([400]), '2020-01-01')).toBe(false)
  })
})

describe('an earlier rate', () => {
  const worker = workerWith([['02-28', 300], ['05-31', 350], 400])

  test('gives its days to the next rate when removed', () => {
    expect(withoutEarlierRate(worker, '2025-02-28')).toEqual(workerWith([['05-31', 350], 400]))
    expect(withoutEarlierRate(worker, '2025-05-31')).toEqual(workerWith([['02-28', 300], 400]))
  })

  test('does not turn into time away when removed', () => {
    const annual = workerWith([['03-31', 60_000], ['05-31', 0], 73_000], 'annual')
    expect(withoutEarlierRate(annual, '2025-03-31')).toEqual(
      workerWith([['03-31', 73_000], ['05-31', 0], 73_000], 'annual'),
    )
  })

  test('can have its amount and last day corrected', () => {
    const corrected = { lastDay: '2025-03-15', ratePaise: rupees(320) }
    expect(withEarlierRate(worker, '2025-02-28', corrected)).toEqual(workerWith([['03-15', 320], ['05-31', 350], 400]))
  })

  test.each`
    lastDay         | problem
    ${'2025-02-28'} | ${'endBeforeStart'}
    ${'2025-03-01'} | ${undefined}
    ${'2025-07-09'} | ${undefined}
    ${TODAY}        | ${'badValue'}
  `('stays between its neighbours: $lastDay', ({ lastDay, problem }) => {
    const rate = datedRates(worker, TODAY)[1]!
    const parsed = parseRateCorrection(rate, { lastDay, ratePaise: '350' }, { from: 'form', today: TODAY })
    expect(parsed.ok ? undefined : parsed.problems.lastDay).toBe(problem)
  })
})

describe('leaving and coming back', () => {
  test.each([
    [null, TODAY],
    ['2025-06-30', '2025-06-30'],
    ['2025-12-31', TODAY],
  ])('with the end date %s, the last day offered is %s', (endDate, offered) => {
    expect(offeredLastDay(aWorker({ endDate }), TODAY)).toBe(offered)
  })

  test('a daily worker comes back with the same rates', () => {
    const worker = workerWith([400])
    expect(afterComingBack(afterLeaving(worker, '2025-03-31'), TODAY)).toEqual(worker)
  })

  test('an annual worker who is back the next day has no gap', () => {
    const worker = workerWith([73_000], 'annual')
    expect(afterComingBack(afterLeaving(worker, '2025-03-31'), '2025-04-01')).toEqual(worker)
  })
})

describe('after any run of raises, corrections and absences', () => {
  const day = fc.integer({ min: -5, max: 60 }).map((count) => addDays(START, count))
  const change = fc.record({
    ratePaise: fc.constantFrom(36_500, 73_000, 99_999.99).map(rupees),
    from: fc.option(day),
  })
  const absence = fc.record({ lastDay: day.filter((last) => last >= START), days: fc.integer({ min: 1, max: 20 }) })
  const history = fc.array(fc.oneof(change, absence), { maxLength: 6 })
  const DAYS = Array.from({ length: 90 }, (_, count) => addDays(START, count))

  const apply = (worker, step) =>
    'days' in step
      ? afterComingBack(afterLeaving(worker, step.lastDay), addDays(step.lastDay, step.days + 1))
      : withRateChange(worker, step)

  test('a raise from a date leaves earlier earnings alone, and prices every later day not away', () => {
    fc.assert(
      fc.property(fc.constantFrom('daily', 'annual'), history, change, day, (kind, steps, { ratePaise }, from) => {
        const before = steps.reduce(apply, workerWith([50_000], kind))
        const after = withRateChange(before, { ratePaise, from })
        const expected = (on) => (on < from || rateOn(before, on) === 0 ? rateOn(before, on) : ratePaise)
        expect(DAYS.map((on) => rateOn(after, on))).toEqual(DAYS.map(expected))
        expect(salaryThrough(after, addDays(from, -1))).toBe(salaryThrough(before, addDays(from, -1)))
        expect(currentRate(after)).toBe(ratePaise)
      }),
      SEEDED,
    )
  })

  test('exactly the days away earn nothing, and the worker is still a valid record', () => {
    fc.assert(
      fc.property(history, (steps) => {
        const worker = steps.reduce(apply, workerWith([50_000], 'annual'))
        // An absence corrects any that it overlaps. Those that only touch have become one.
        const gaps = steps
          .filter((step) => 'days' in step)
          .reduce((kept, { lastDay, days }) => {
            const gap = { from: addDays(lastDay, 1), to: addDays(lastDay, days) }
            const others = kept.filter(({ from, to }) => to < gap.from || from > gap.to)
            const before = others.find(({ to }) => to === lastDay)
            const after = others.find(({ from }) => from === addDays(gap.to, 1))
            return [
              ...others.filter((one) => one !== before && one !== after),
              { from: (before ?? gap).from, to: (after ?? gap).to },
            ]
          }, [])
        const wasAway = (on) => gaps.some((gap) => holds(gap, on))
        const earnsNothing = (on) => salaryThrough(worker, on) === salaryThrough(worker, addDays(on, -1))
        expect(DAYS.filter(earnsNothing)).toEqual(DAYS.filter(wasAway))
        expect(SCHEMA.workers.parse(worker, { from: 'backup' })).toEqual({ ok: true, record: worker })
      }),
      { ...SEEDED, numRuns: 60 },
    )
  })
})
