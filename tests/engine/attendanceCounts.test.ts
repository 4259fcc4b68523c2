import fc from 'fast-check'

import { remove, save } from '@/db/engine/changes'
import { addDays } from '@/domain/days'
import { sumPaise } from '@/domain/money'
import { NO_PLACE } from '@/domain/schema/farms'
import { workParts } from '@/domain/work/workParts'
import { attendancePay } from '@/domain/workers/wages'
import { readAccounts } from '@/services/workers/accounts'
import { committed, openTestBook } from '@/tests/support/book'
import { anAttendance, aWorker } from '@/tests/support/records'

const aDate = fc.nat(12).map((days) => addDays('2025-07-01', days))
const aRate = fc.constantFrom(30_001, 40_000, 52_500)
const anId = fc.constantFrom('lata', '__proto__')

const aStep = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      do: fc.constant('mark'),
      id: anId,
      date: aDate,
      status: fc.constantFrom('present', 'half', 'absent'),
      ratePaise: fc.option(aRate),
      second: fc.option(fc.record({ ratePaise: fc.option(aRate) }), { freq: 2 }),
    }),
  },
  fc.record({ do: fc.constant('unmark'), id: anId, date: aDate }),
  fc.record({ do: fc.constant('reprice'), id: anId, ends: fc.uniqueArray(aDate, { maxLength: 3 }), rate: aRate }),
  fc.record({ do: fc.constant('deleteAndUndo'), id: anId }),
  fc.record({ do: fc.constant('undo') }),
)

function changesFor(step, days) {
  const { id, date, status, ratePaise } = step
  const second = status === 'present' && step.second ? { categoryId: 'sowing', ...NO_PLACE, ...step.second } : null
  switch (step.do) {
    case 'mark':
      return [save('attendance', anAttendance({ id: id + date, workerId: id, date, status, ratePaise, second }))]
    case 'unmark':
      return [remove('attendance', id + date)]
    case 'reprice': {
      const earlierRates = step.ends.sort().map((lastDay, index) => ({ lastDay, ratePaise: 20_001 + index * 1000 }))
      return [save('workers', aWorker({ id, dailyRatePaise: step.rate, earlierRates }))]
    }
    default:
      return [
        remove('workers', id),
        ...days.filter((day) => day.workerId === id).map((day) => remove('attendance', day.id)),
      ]
  }
}

test('after any history, balances from the running counts equal the days priced one by one', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(aStep, { minLength: 10, maxLength: 30 }), aDate, async (steps, today) => {
      const { book, disk } = await openTestBook({ workers: [aWorker({ id: 'lata' }), aWorker({ id: '__proto__' })] })
      let receipt = []
      for (const step of steps) {
        if (step.do !== 'undo') receipt = await committed(book, changesFor(step, await disk.rows('attendance')))
        if (step.do === 'undo' || step.do === 'deleteAndUndo') await book.undo(receipt)

        const days = await disk.rows('attendance')
        for (const { worker, earnedPaise } of await book.read((db) => readAccounts(db, today, today))) {
          const own = days.filter((day) => day.workerId === worker.id && day.date <= today)
          expect(earnedPaise).toBe(sumPaise(own.flatMap(workParts), (day) => attendancePay(worker, day)))
        }
      }
    }),
    { numRuns: 40 },
  )
})
