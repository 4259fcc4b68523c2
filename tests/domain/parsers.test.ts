import { parseCropCycle, parseFarm, parsePayment, parseTransaction, parseWorker } from '@/domain/parse/records'
import { aCrop, aFarm, anEntry, aPayment, aWorker, TODAY } from '@/tests/support/records'

const FORM = { from: 'form', today: TODAY } as const
const BACKUP = { from: 'backup' } as const
const payment = aPayment({ workerId: 'sunita' })

test('a form gives typed text, which becomes the same record that a backup holds', () => {
  const typed = { ...payment, amountPaise: '₹ १००/-', note: '  ', unknown: 'dropped' }
  expect(parsePayment(typed, FORM)).toEqual({ ok: true, record: payment })
  expect(parsePayment(payment, BACKUP)).toEqual({ ok: true, record: payment })
})

test('every wrong field is named at once', () => {
  const typed = { ...payment, amountPaise: '1.500', date: '2025-07-11', note: 'x'.repeat(501) }
  expect(parsePayment(typed, FORM)).toEqual({
    ok: false,
    problems: { amountPaise: 'amountDecimals', date: 'futureDay', note: 'noteTooLong' },
  })
})

test("a backup's amounts are whole paise, never text, and its dates may lie ahead", () => {
  for (const amountPaise of ['10000', 100.5, 0, -1, 1_000_000_001, null]) {
    expect(parsePayment({ ...payment, amountPaise }, BACKUP).ok).toBe(false)
  }
  expect(parsePayment({ ...payment, date: '2031-01-01' }, BACKUP).ok).toBe(true)
})

test.each([
  [parseFarm, aFarm({ name: 'शे'.repeat(21) }), { name: 'nameTooLong' }],
  [parseFarm, aFarm({ name: ' \0 ' }), { name: 'required' }],
  [parseCropCycle, { ...aCrop({ farmId: 'north' }), year: '25' }, { year: 'notAYear' }],
  [parseWorker, { ...aWorker(), dailyRatePaise: '' }, { dailyRatePaise: 'required' }],
  [parseWorker, aWorker({ kind: 'annual' }), { salaryPaise: 'required' }],
  [parseWorker, aWorker({ endDate: '2025-05-31' }), { endDate: 'endBeforeStart' }],
  [parseWorker, aWorker({ phone: 'ask Ramesh' }), { phone: 'notAPhone' }],
  [parseTransaction, anEntry({ category: 'milk' }), { category: 'notChosen' }],
  [parseTransaction, anEntry({ scope: 'livestock', category: 'feed' }), { species: 'notChosen' }],
])('refusal %#', (parse, values, problems) => {
  expect(parse(values, FORM)).toEqual({ ok: false, problems })
})

test("only a worker's end date may lie ahead, and a phone number may be typed in Devanagari", () => {
  const parsed = parseWorker(aWorker({ endDate: '2026-05-31', phone: '+९१ ९८२२० १२३४५' }), FORM)
  expect(parsed).toMatchObject({ ok: true, record: { endDate: '2026-05-31', phone: '+91 98220 12345' } })
})
