import { adjustmentValues, daysOffPay, parseAdjustmentValues } from '@/domain/workers/adjustments'
import { openApp, pickDay, see, seeIn, tap, type } from '@/tests/support/app'
import { ledgerLines, openLedger } from '@/tests/support/ledger'
import { anAdjustment, aWorker, rupees, TODAY } from '@/tests/support/records'
const annual = (salary, fields = {}) =>
  aWorker({ kind: 'annual', dailyRatePaise: null, salaryPaise: rupees(salary), ...fields })

test('₹9,000 a month from the 15th is exactly ₹9,000 on the 14th', async () => {
  await openApp({ today: '2025-08-14' })
  for (const name of ['Workers', 'Add worker', 'Annual', 'By the month']) await tap(name)
  await type('Name', 'Ganpat')
  await type('Monthly salary', '9000')
  await pickDay('Start date', '2025-06-15')
  await tap('Save')
  await openLedger('Ganpat')
  await seeIn('terms', 'Monthly · ₹9,000 a month')
  expect(await ledgerLines()).toEqual([
    '14 | Thu | Salary | +₹9,000.00 | 15 Jul – 14 Aug 2025 · 31 days · ₹9,000 a month | ₹18,000.00 due',
    '14 | Mon | Salary | +₹9,000.00 | 15 Jun – 14 Jul 2025 · 30 days · ₹9,000 a month | ₹9,000.00 due',
  ])
})

async function makeMonthly(worker) {
  const app = await openApp({ records: { workers: [worker] }, today: '2025-06-30' })
  await openLedger('Sunita')
  await tap('Edit')
  await tap('By the month')
  await type('Monthly salary', '9000')
  await tap('Save')
  return app
}

test('changing from yearly to monthly is a correction, and asks nothing', async () => {
  await makeMonthly(annual(108_000))
  await seeIn('balance', '₹9,000.00')
})

test('it is refused while there are earlier rates', async () => {
  const worker = annual(108_000, { earlierRates: [{ lastDay: '2025-06-10', ratePaise: rupees(100_000) }] })
  const { disk } = await makeMonthly(worker)
  await seeIn('complaint', 'This cannot change while there are earlier rates')
  expect(await disk.rows('workers')).toEqual([worker])
})

test.each`
  salary     | salaryPer  | date            | days   | cost
  ${120_000} | ${null}    | ${'2025-07-10'} | ${1}   | ${329}
  ${120_000} | ${null}    | ${'2025-07-10'} | ${3}   | ${986}
  ${120_000} | ${null}    | ${'2025-06-05'} | ${2}   | ${400}
  ${9000}    | ${'month'} | ${'2025-06-30'} | ${2.5} | ${750}
  ${9000}    | ${'month'} | ${'2025-07-01'} | ${2}   | ${581}
  ${9000}    | ${'month'} | ${'2025-05-31'} | ${2}   | ${0}
`('$days days off on $date from ₹$salary cost ₹$cost', ({ salary, salaryPer, date, days, cost }) => {
  const earlierRates = [{ lastDay: '2025-06-10', ratePaise: rupees(73_000) }]
  expect(daysOffPay(annual(salary, { salaryPer, earlierRates }), date, days)).toBe(rupees(cost))
})

test('days off are priced by the app, need a day with a salary, and can be corrected', async () => {
  const { disk } = await openApp({ records: { workers: [annual(73_000)] } })
  await openLedger('Sunita')
  await tap('Other entry')
  await tap(/^Days off/)
  await type('Number of days', '3')
  await seeIn('piece-work-pay', '₹600.00')
  await pickDay('Date', '2025-05-20')
  await tap('Save')
  await see('No salary is earned on this date')
  await pickDay('Date', TODAY)
  await tap('Save')
  expect((await ledgerLines())[0]).toBe('10 | Thu | Days off | −₹600.00 | 3 days | ₹7,400.00 due')

  await tap(/^Days off/)
  await type('Number of days', '1.5')
  await tap('Save')
  await tap('Show totals')
  await seeIn('total-daysOff', 'Days off · 1.5 days−₹300.00')
  expect(await disk.rows('workerAdjustments')).toMatchObject([
    { kind: 'deduction', quantity: 1.5, amountPaise: rupees(300) },
  ])
})

test('days off keep their amount when the salary has been corrected since', () => {
  const worker = annual(100_000)
  const saved = anAdjustment({
    workerId: worker.id,
    kind: 'deduction',
    quantity: 3,
    unit: 'day',
    amountPaise: rupees(600),
  })
  const parsed = parseAdjustmentValues(adjustmentValues(saved, worker), { from: 'form', today: TODAY }, worker)
  expect(parsed).toEqual({ ok: true, record: saved })
})
