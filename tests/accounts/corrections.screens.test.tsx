// Each kind of line in a ledger, written for an earlier day, corrected on the next, and taken back.
import { fireEvent } from '@testing-library/react-native'

import { addDays } from '@/domain/days'
import { openApp, pickDay, screen, see, seeIn, setToday, tap, type, wait } from '@/tests/support/app'
import { openLedger } from '@/tests/support/ledger'
import { anAdjustment, aParty, aPayment, aWorker, rupees, TODAY } from '@/tests/support/records'

const EARLIER = '2025-07-03'
const worker = aWorker()
const own = { workerId: worker.id, date: '2025-06-20' }
/** ₹1,000 is owed to each. */
const records = {
  workers: [worker],
  workerAdjustments: [anAdjustment({ ...own, amountPaise: rupees(1500) })],
  workerPayments: [aPayment({ ...own, amountPaise: rupees(500) })],
  parties: [aParty({ name: 'Kendra', openingPaise: rupees(1000) })],
}

const OPEN = {
  worker: () => openLedger('Sunita'),
  async shop() {
    await tap(/^To pay/)
    await tap(/^Kendra/)
  },
}

async function openNewestLine() {
  await fireEvent.press(screen.getAllByTestId('ledger-line')[0])
  await wait()
}

test.each([
  ['worker', 'a payment', ['Pay'], '₹900.00', '₹750.00'],
  ['worker', 'extra work', ['Other entry', /^Extra work/], '₹1,100.00', '₹1,250.00'],
  ['worker', 'a deduction', ['Other entry', /^Deduction/], '₹900.00', '₹750.00'],
  ['worker', 'money returned', ['Other entry', /^Money returned/], '₹1,100.00', '₹1,250.00'],
  ['shop', 'a payment', ['Pay'], '₹900.00', '₹750.00'],
  ['shop', 'a loan taken', ['Other entry', /^Loan taken/], '₹1,100.00', '₹1,250.00'],
  ['shop', 'a loan given', ['Other entry', /^Loan given/], '₹900.00', '₹750.00'],
  ['shop', 'interest on credit', ['Other entry', /^Interest on a loan taken/], '₹1,100.00', '₹1,250.00'],
])('in a %s’s ledger: %s', async (holder, _kind, taps, written, corrected) => {
  const { disk } = await openApp({ records })
  const before = await disk.dump()
  await OPEN[holder]()
  for (const name of taps) await tap(name)
  await type('Amount', '100')
  await pickDay('Date', EARLIER)
  await tap('Save')
  await seeIn('balance', written)

  await setToday(addDays(TODAY, 1))
  await openNewestLine()
  await type('Amount', '250')
  await tap('Save')
  await seeIn('balance', corrected)

  await openNewestLine()
  await see(/3 Jul 2025/)
  await tap('Delete')
  await tap('Delete')
  await seeIn('balance', '₹1,000.00')
  expect(await disk.dump()).toEqual(before)
})
