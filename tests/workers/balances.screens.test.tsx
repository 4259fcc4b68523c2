import { periodAround } from '@/domain/periods'
import { SCHEMA } from '@/domain/schema/tables'
import { afterComingBack, afterLeaving } from '@/domain/workers/leaving'
import { readStatementMessage, statementWriter } from '@/services/accounts/statements'
import { workerSource } from '@/services/workers/accountSource'
import { showAllWorkers } from '@/store/workerList'
import { control, openApp, pickDay, screen, see, seeIn, tap, type } from '@/tests/support/app'
import { openTestBook } from '@/tests/support/book'
import { addOther, ledgerLines, openLedger, seeAccount } from '@/tests/support/ledger'
import { paperText, writePaper } from '@/tests/support/paper'
import {
  anAdjustment,
  anAttendance,
  anEntry,
  aPayment,
  aWorker,
  daysBack,
  rupees,
  TODAY,
} from '@/tests/support/records'
beforeEach(showAllWorkers)

const sunita = aWorker({ id: 'sunita' })
const own = { workerId: 'sunita' }
const annual = (salary, fields = {}) => ({
  ...sunita,
  kind: 'annual',
  dailyRatePaise: null,
  salaryPaise: rupees(salary),
  ...fields,
})

async function openOwnLedger(records, today?) {
  const app = await openApp({ records: { workers: [sunita], ...records }, today })
  await openLedger('Sunita')
  return app
}

describe('under a wrong clock', () => {
  test('a payment dated after today settles the worker, shows marked, keeps its date or takes another', async () => {
    const records = {
      workers: [sunita],
      attendance: daysBack('sunita', 9),
      workerPayments: [aPayment({ ...own, amountPaise: rupees(3600) })],
    }
    const { disk } = await openApp({ records, today: '2025-07-09' })
    await see(/Every record still counts/)
    await tap('Workers')
    await seeIn('worker-sunita', 'Settled')
    await tap('Pay day')
    await see('Nobody is owed anything')
    await tap('Back')
    await openLedger('Sunita')
    expect((await ledgerLines()).slice(0, 2)).toEqual([
      '10 | Thu | Payment · Cash | −₹3,600.00 | After today | Settled',
      '10 | Thu | Weeding | +₹400.00 | After today | ₹3,600.00 due',
    ])

    await tap(/^Payment · Cash/)
    await control(/^Date: .*After today/)
    await type('Note', 'At the temple')
    await tap('Save')
    expect(await disk.rows('workerPayments')).toMatchObject([{ date: '2025-07-10', note: 'At the temple' }])
    await tap(/^Payment · Cash/)
    await pickDay('Date', '2025-07-09')
    await tap('Save')
    expect(await disk.rows('workerPayments')).toMatchObject([{ date: '2025-07-09' }])
  })

  test('a day and an expense dated after today can be corrected on their dates', async () => {
    const date = '2026-07-10'
    const records = {
      workers: [sunita],
      attendance: [anAttendance({ ...own, date })],
      transactions: [anEntry({ date })],
    }
    const { disk } = await openApp({ records })
    await tap(/10.Jul 2026 · After today/)
    await type('Amount', '600')
    await tap('Save')
    expect(await disk.rows('transactions')).toMatchObject([{ date, amountPaise: rupees(600) }])
    await openLedger('Sunita')
    await tap(/^Weeding/)
    await tap('Half day')
    await tap('Save')
    await seeIn('balance', '₹200.00')
  })

  test('only the date that a record was saved with may lie after today', () => {
    const source = { from: 'form', today: TODAY, savedDays: ['2025-07-12'] }
    const parse = (date) => SCHEMA.workerPayments.parse(aPayment({ ...own, date }), source)
    expect(parse('2025-07-12').ok).toBe(true)
    expect(parse('2025-07-11')).toEqual({ ok: false, problems: { date: 'futureDay' } })
  })

  test('the card gives today’s rate and the later one, whose date can be corrected', async () => {
    const earlierRates = [{ lastDay: '2026-07-09', ratePaise: rupees(400) }]
    await openOwnLedger({
      workers: [{ ...sunita, dailyRatePaise: rupees(450), earlierRates }],
      attendance: daysBack('sunita', 2),
    })
    await seeIn('terms', '₹400 a day · ₹450 a day from 10 Jul 2026 · After today')
    await tap('Edit')
    await tap(/^₹400 a day/)
    await pickDay('Last day at this rate', '2025-07-09')
    await tap('Save')
    await tap('Back')
    await seeIn('balance', '₹850.00')
    expect(screen.getByTestId('terms')).toHaveTextContent('Daily wage · ₹450 a day')
  })
})

describe('the old notebook', () => {
  async function statementOf(records, month, today) {
    const { book } = await openTestBook(records)
    const period = periodAround('month', month)
    const account = { source: workerSource, holder: records.workers[0], today }
    const message = await book.read((db) => readStatementMessage(db, account, period, 'en'))
    const { html } = await writePaper(book, statementWriter(workerSource, { holderId: 'sunita', period }), { today })
    return [message.replace(/\u00a0/g, ' '), paperText(html)]
  }
  const alreadyPaid = {
    workers: [annual(120_000)],
    workerAdjustments: [
      anAdjustment({ ...own, kind: 'openingAdvance', date: '2025-09-15', amountPaise: rupees(30_000) }),
    ],
  }

  test('what was already paid is part of paid, on the start date wherever that moves', async () => {
    await openOwnLedger(alreadyPaid, '2025-09-15')
    await seeAccount({ balance: 'Balance due ₹5,178.00', earned: '₹35,178.00', paid: '₹30,000.00' })
    await tap('Edit')
    await pickDay('Start date', '2025-06-05')
    await tap('Save')
    expect((await ledgerLines()).at(-2)).toBe('5 | Thu | Already paid | −₹30,000.00 | Paid ahead ₹29,671.00')
  })

  test('a statement that it takes below zero says “Paid ahead” and why, and never “advance”', async () => {
    for (const text of await statementOf(alreadyPaid, '2025-07-01', '2025-09-15')) {
      expect(text).toMatch(/Closing balance:? Paid ahead ₹9,945.00/)
      expect(text).toContain('₹30,000.00 was already paid before this ledger was kept')
      expect(text).not.toMatch(/advance/i)
    }
  })

  test('an opening balance comes before work that is caught up for an earlier month', async () => {
    const records = {
      workers: [{ ...sunita, startDate: TODAY }],
      workerAdjustments: [anAdjustment({ ...own, kind: 'openingDue', amountPaise: rupees(500) })],
      attendance: [anAttendance({ ...own, date: '2025-06-20', ratePaise: rupees(450) })],
    }
    for (const text of await statementOf(records, '2025-06-01', TODAY)) {
      expect(text).toMatch(/Brought forward:? ₹500.00 due/)
      expect(text).toMatch(/Closing balance:? ₹950.00 due/)
    }
    await openOwnLedger(records)
    expect((await ledgerLines()).at(-1)).toBe('20 | Fri | Due from the old notebook | +₹500.00 | ₹500.00 due')
  })
})

describe('questions before saving', () => {
  const paidUp = { attendance: daysBack('sunita', 2), workerPayments: [aPayment({ ...own, amountPaise: rupees(750) })] }

  test.each`
    kind                | most     | message
    ${'Money returned'} | ${'750'} | ${'This returns ₹7,500.00, but only ₹750.00 has been paid.'}
    ${'Deduction'}      | ${'800'} | ${'This cuts ₹7,500.00, but only ₹800.00 has been earned.'}
  `('$kind asks first when it is above ₹$most, and not again for a note', async ({ kind, most, message }) => {
    const { disk } = await openOwnLedger(paidUp)
    await addOther(kind, '7500')
    await see(message)
    await tap('Change the amount')
    expect(await disk.rows('workerAdjustments')).toEqual([])
    await type('Amount', most)
    await tap('Save')
    expect(await disk.rows('workerAdjustments')).toHaveLength(1)

    await tap(new RegExp(`^${kind}`))
    await type('Amount', '7500')
    await tap('Save')
    await tap('Yes, save ₹7,500.00')
    await tap(new RegExp(`^${kind}`))
    await type('Note', 'Checked')
    await tap('Save')
    expect(await disk.rows('workerAdjustments')).toMatchObject([{ amountPaise: rupees(7500), note: 'Checked' }])
  })

  test.each`
    kind                | opening             | message
    ${'Money returned'} | ${'openingAdvance'} | ${'This returns ₹750.00, but only ₹700.00 has been paid.'}
    ${'Deduction'}      | ${'openingDue'}     | ${'This cuts ₹750.00, but only ₹700.00 has been earned.'}
  `('$kind asks nothing while the old notebook’s ₹900 covers it', async ({ kind, opening, message }) => {
    const { disk } = await openOwnLedger({
      workerAdjustments: [anAdjustment({ ...own, kind: opening, amountPaise: rupees(900) })],
    })
    await addOther(kind, '200')
    expect(await disk.rows('workerAdjustments')).toHaveLength(2)
    await addOther(kind, '750')
    await see(message)
  })

  test('a saved advance asks again only when it grows', async () => {
    const { disk } = await openOwnLedger({
      workerPayments: [aPayment({ ...own, amountPaise: rupees(500), isAdvance: true })],
    })
    await tap(/^Advance · Cash/)
    await type('Note', 'School fees')
    await tap('Save')
    expect(await disk.rows('workerPayments')).toMatchObject([{ note: 'School fees' }])
    await tap(/^Advance · Cash/)
    await type('Amount', '501')
    await tap('Save')
    await see('This leaves Sunita with an advance of ₹501.00.')
  })
})

describe('leaving and coming back', () => {
  const storedRates = async (disk) =>
    (await disk.rows('workers'))[0].earlierRates.map(({ lastDay, ratePaise }) => `${lastDay} ${ratePaise / 100}`)
  const wasAway = annual(73_000, {
    earlierRates: [
      { lastDay: '2025-09-30', ratePaise: rupees(36_500) },
      { lastDay: '2025-11-30', ratePaise: 0 },
    ],
  })

  test('a new salary is offered from the day back', async () => {
    const { disk } = await openOwnLedger(
      { workers: [annual(36_500, { endDate: '2025-09-30', active: false })] },
      '2025-12-10',
    )
    await tap('Edit')
    await type('Yearly salary', '73000')
    await tap('Back at work')
    await pickDay('First day back', '2025-12-01')
    await tap('Back at work')
    await tap(/^New rate from a date/)
    await control(/^First day of the new rate: 1.Dec 2025/)
    await tap('Save')
    expect(await storedRates(disk)).toEqual(['2025-09-30 36500', '2025-11-30 0'])
    await seeIn('balance', '₹14,200.00')
  })

  test.each`
    from            | to              | rates
    ${'2025-10-16'} | ${'2025-11-14'} | ${['2025-10-15 36500', '2025-11-14 0']}
    ${'2025-08-01'} | ${'2025-08-31'} | ${['2025-07-31 36500', '2025-08-31 0', '2025-09-30 36500']}
  `('a time away moved to $from – $to leaves only those days unpaid', async ({ from, to, rates }) => {
    const { disk } = await openOwnLedger({ workers: [wasAway] }, '2025-12-10')
    await tap('Edit')
    await tap(/^Away/)
    await pickDay('First day away', from)
    await pickDay('Last day away', to)
    await tap('Save')
    expect(await storedRates(disk)).toEqual(rates)
  })

  test('so does leaving and coming back again on the right dates', () => {
    const corrected = afterComingBack(afterLeaving(wasAway, '2025-10-15'), '2025-11-15')
    expect(corrected.earlierRates).toEqual([
      { lastDay: '2025-10-15', ratePaise: rupees(36_500) },
      { lastDay: '2025-11-14', ratePaise: 0 },
    ])
  })

  test('a daily worker can leave on any date from the first marked day, and later days are pointed out', async () => {
    const attendance = ['2025-07-02', '2025-07-03', '2025-07-08'].map((date) => anAttendance({ ...own, date }))
    const { disk } = await openOwnLedger({ workers: [{ ...sunita, startDate: TODAY }], attendance })
    await tap('Edit')
    await tap('Mark as left')
    await pickDay('Last day', '2025-07-01')
    await see('This date comes before the start')
    await pickDay('Last day', '2025-07-03')
    await see('1 day is marked after this date. It still counts.')
    await tap('Mark as left')
    expect(await disk.rows('workers')).toMatchObject([
      { startDate: '2025-07-02', endDate: '2025-07-03', active: false },
    ])
    await seeIn('balance', '₹1,200.00')
  })
})

test('Home’s dues open a list that shows who is owed, whatever filter was left on', async () => {
  await openApp({ records: { workers: [sunita], attendance: daysBack('sunita', 1) } })
  await tap('Workers')
  await tap('Left')
  await tap('Home')
  await tap(/^Due to workers/)
  await seeIn('worker-sunita', '₹400.00')
})
