import { SCHEMA } from '@/domain/schema/tables'
import { aCrop, aFarm, anEntry, aPayment, aWorker, TODAY } from '@/tests/support/records'

const FORM = { from: 'form', today: TODAY } as const
const BACKUP = { from: 'backup' } as const
const payment = aPayment({ workerId: 'sunita' })

test('a form gives typed text, which becomes the same record that a backup holds', () => {
  const typed = { ...payment, amountPaise: '₹ १००/-', note: '  ', unknown: 'dropped' }
  expect(SCHEMA.workerPayments.parse(typed, FORM)).toEqual({ ok: true, record: payment })
  expect(SCHEMA.workerPayments.parse(payment, BACKUP)).toEqual({ ok: true, record: payment })
})

test('every wrong field is named at once', () => {
  const typed = { ...payment, amountPaise: '1.500', date: '2025-07-11', note: 'x'.repeat(501) }
  expect(SCHEMA.workerPayments.parse(typed, FORM)).toEqual({
    ok: false,
    problems: { amountPaise: 'amountDecimals', date: 'futureDay', note: 'noteTooLong' },
  })
})

test("a backup's amounts are whole paise, never text, and its dates may lie ahead", () => {
  for (const amountPaise of ['10000', 100.5, 0, -1, 1_000_000_001, null]) {
    expect(SCHEMA.workerPayments.parse({ ...payment, amountPaise }, BACKUP).ok).toBe(false)
  }
  expect(SCHEMA.workerPayments.parse({ ...payment, date: '2031-01-01' }, BACKUP).ok).toBe(true)
})

test.each([
  [SCHEMA.farms.parse, aFarm({ name: 'शे'.repeat(21) }), { name: 'nameTooLong' }],
  [SCHEMA.farms.parse, aFarm({ name: ' \0 ' }), { name: 'required' }],
  [SCHEMA.cropCycles.parse, { ...aCrop({ farmId: 'north' }), year: '25' }, { year: 'notAYear' }],
  [SCHEMA.workers.parse, { ...aWorker(), dailyRatePaise: '' }, { dailyRatePaise: 'required' }],
  [SCHEMA.workers.parse, aWorker({ kind: 'annual' }), { salaryPaise: 'required' }],
  [SCHEMA.workers.parse, aWorker({ endDate: '2025-05-31' }), { endDate: 'endBeforeStart' }],
  [SCHEMA.workers.parse, aWorker({ phone: 'ask Ramesh' }), { phone: 'notAPhone' }],
  [SCHEMA.transactions.parse, anEntry({ category: 'milk' }), { category: 'notChosen' }],
  [SCHEMA.transactions.parse, anEntry({ scope: 'livestock', category: 'feed' }), { species: 'notChosen' }],
])('refusal %#', (parse, values, problems) => {
  expect(parse(values, FORM)).toEqual({ ok: false, problems })
})

test("only a worker's end date may lie ahead, and a phone number may be typed in Devanagari", () => {
  const parsed = SCHEMA.workers.parse(aWorker({ endDate: '2026-05-31', phone: '+९१ ९८२२० १२३४५' }), FORM)
  expect(parsed).toMatchObject({ ok: true, record: { endDate: '2026-05-31', phone: '+91 98220 12345' } })
})
