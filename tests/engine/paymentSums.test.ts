import fc from 'fast-check'

import { remove, save } from '@/db/engine/changes'
import { addDays } from '@/domain/days'
import { paise, sumPaise } from '@/domain/money'
import { readAccounts } from '@/services/accounts/accounts'
import { openTestBook } from '@/tests/support/book'
import { aPayment, aWorker } from '@/tests/support/records'

const WORKERS = ['lata', 'ramu']
const aDate = fc.nat(6).map((days) => addDays('2025-07-01', days))
// Few ids, so that a payment is often corrected, also to another worker.
const anId = fc.constantFrom('a', 'b', 'c', 'd')
const anAmount = fc.constantFrom(1, 50_000, 1_000_000_000).map(paise)

const aStep = fc.oneof(
  {
    weight: 3,
    arbitrary: fc
      .record({ id: anId, workerId: fc.constantFrom(...WORKERS), date: aDate, amountPaise: anAmount })
      .map((fields) => save('workerPayments', aPayment(fields))),
  },
  anId.map((id) => remove('workerPayments', id)),
  fc.constant('undo'),
)

test('after any history, what is paid by the running sums equals the payments added one by one', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(aStep, { minLength: 10, maxLength: 25 }), aDate, async (steps, today) => {
      const { book, disk } = await openTestBook({ workers: WORKERS.map((id) => aWorker({ id })) })
      let receipt = []
      for (const step of steps) {
        if (step === 'undo') await book.undo(receipt)
        else receipt = await book.commit([step])

        const payments = await disk.rows('workerPayments')
        for (const { worker, paidPaise } of await book.read((db) => readAccounts(db, today))) {
          const own = payments.filter(({ workerId, date }) => workerId === worker.id && date <= today)
          expect(paidPaise).toBe(sumPaise(own, ({ amountPaise }) => amountPaise))
        }
      }

      await book.commit((await disk.rows('workerPayments')).map(({ id }) => remove('workerPayments', id)))
      expect(await disk.memory.all('SELECT * FROM paymentSums')).toEqual([])
    }),
    { numRuns: 30 },
  )
})
