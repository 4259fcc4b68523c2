import { MAX_AMOUNT_PAISE } from '@/constants/limits'
import { offeredPayment } from '@/domain/accounts/payments'
import { paise } from '@/domain/money'
import { deletePayment, readPaymentStart } from '@/services/accounts/payments'
import { commitAsking } from '@/services/commitAsking'
import { workerSource } from '@/services/workers/accountSource'
import { savePayments } from '@/services/workers/payments'
import { committed, openTestBook } from '@/tests/support/book'
import { anAttendance, aPayment, aWorker, rupees, TODAY } from '@/tests/support/records'

const sunita = aWorker()
const ramesh = aWorker({ name: 'Ramesh' })
const pay = (worker, amount, fields = {}) => aPayment({ workerId: worker.id, amountPaise: rupees(amount), ...fields })
const asker = (answer) => jest.fn(async (_overpayments) => answer)

/** Pays as a form does, with `agree` in place of its question. */
function payAgreeing(book, payments, agree) {
  const ask = async (over) => ((await agree(over)) ? savePayments(payments, TODAY, over) : null)
  return commitAsking(book, { plan: savePayments(payments, TODAY), ask })
}

const startOf = (book, holderId, id?) =>
  book.read((db) => readPaymentStart(db, workerSource, { table: 'workerPayments', holderId, id }, TODAY))

/** Each has earned ₹400. */
const open = (workerPayments = []) =>
  openTestBook({
    workers: [sunita, ramesh],
    attendance: [sunita, ramesh].map(({ id }) => anAttendance({ workerId: id })),
    workerPayments,
  })

test('paying the whole balance asks nothing, whatever the payment’s date', async () => {
  const { book, disk } = await open()
  const agree = asker(false)
  const payment = pay(sunita, 400, { date: '2025-07-01' })
  await payAgreeing(book, [payment], agree)
  expect(agree).not.toHaveBeenCalled()
  expect(await disk.rows('workerPayments')).toEqual([payment])
})

test.each([false, true])('a paisa more asks first, with the advance flag %s', async (isAdvance) => {
  const { book, disk } = await open()
  const agree = asker(false)
  expect(await payAgreeing(book, [pay(sunita, 400.01, { isAdvance })], agree)).toBeNull()
  expect(agree.mock.calls).toEqual([[[{ worker: sunita, advancePaise: 1 }]]])
  expect(await disk.rows('workerPayments')).toEqual([])
})

test('an edited payment’s old amount does not count against it', async () => {
  const old = pay(sunita, 300)
  const { book } = await open([old])
  const agree = asker(true)
  await payAgreeing(book, [{ ...old, amountPaise: rupees(400) }], agree)
  expect(agree).not.toHaveBeenCalled()
  await payAgreeing(book, [{ ...old, amountPaise: rupees(450) }], agree)
  expect(agree.mock.calls[0][0]).toMatchObject([{ advancePaise: rupees(50) }])
})

test('a payment dated after the phone’s today counts like any other', async () => {
  const ahead = pay(sunita, 300, { date: '2025-08-01' })
  const { book } = await open([ahead])
  expect(await startOf(book, sunita.id, ahead.id)).toMatchObject({
    balancePaise: rupees(100),
  })
  expect(await payAgreeing(book, [{ ...ahead, date: TODAY, amountPaise: rupees(500) }], asker(false))).toBeNull()
})

test('many payments ask once, are saved together, and go back with one undo', async () => {
  const { book, disk } = await open()
  const payments = [pay(sunita, 250), pay(sunita, 250), pay(ramesh, 400)]
  expect(await payAgreeing(book, payments, asker(false))).toBeNull()
  expect(await disk.rows('workerPayments')).toEqual([])

  const agree = asker(true)
  const { receipt } = await payAgreeing(book, payments, agree)
  expect(agree.mock.calls).toMatchObject([[[{ worker: sunita, advancePaise: rupees(100) }]]])
  expect(await disk.rows('workerPayments')).toHaveLength(3)
  expect(await book.undo(receipt)).toMatchObject({ saved: true })
  expect(await disk.rows('workerPayments')).toEqual([])
})

test('it asks again when the advance grew while the question was open', async () => {
  const earlier = pay(sunita, 200)
  const { book } = await open([earlier])
  const deleted = await committed(book, deletePayment('workerPayments', earlier.id))
  const agree = asker(true).mockImplementationOnce(() => book.undo(deleted))
  await payAgreeing(book, [pay(sunita, 500)], agree)
  expect(agree.mock.calls.map(([[{ advancePaise }]]) => advancePaise)).toEqual([rupees(100), rupees(300)])
})

test('a form has nothing to start from once its worker or payment is gone', async () => {
  const { book } = await open()
  expect(await startOf(book, 'nobody')).toBeNull()
  expect(await startOf(book, sunita.id, 'nothing')).toBeNull()
})

test('only what is due is offered, and no more than one payment can hold', () => {
  expect([-1, 0, 1, MAX_AMOUNT_PAISE + 1].map((balance) => offeredPayment(paise(balance)))).toEqual([
    null,
    null,
    1,
    MAX_AMOUNT_PAISE,
  ])
})
