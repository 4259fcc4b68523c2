import { fireEvent } from '@testing-library/react-native'

import { control, openApp, pickDay, screen, see, seeIn, setToday, tap, type, wait } from '@/tests/support/app'
import { addOther, ledgerLines, openLedger } from '@/tests/support/ledger'
import { aCrop, aFarm, anAdjustment, anAttendance, aPayment, aWorker, rupees, TODAY } from '@/tests/support/records'

const sunita = aWorker()
const own = { workerId: sunita.id }

/** Sunita's ledger, with ₹800 earned. */
async function open(records = {}) {
  const app = await openApp({
    records: {
      workers: [sunita],
      attendance: [anAttendance(own), anAttendance({ ...own, date: '2025-07-09' })],
      ...records,
    },
  })
  await openLedger('Sunita')
  return app
}

const typed = (label) => screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput').props

describe('a payment', () => {
  test('left as a draft says whose it is and for which day, and is not dropped unasked', async () => {
    const app = await open()
    await tap('Pay')
    await type('Amount', '250')
    await wait(300)
    await setToday('2025-07-20')
    await app.restart()
    await seeIn('draft', 'Payment · ₹250.00 · Sunita · 10 Jul 2025')
    await tap('Continue')
    await seeIn('form-draft', 'Sunita · 10 Jul 2025')
    await tap('Start afresh')
    await tap('Cancel')
    expect(typed('Amount').value).toBe('250')
  })

  test('is offered the balance in cash, and shows what would remain', async () => {
    const { disk } = await open()
    await tap('Pay')
    expect(typed('Amount')).toMatchObject({ value: '800', autoFocus: true })
    await seeIn('balance-after', 'Settled')
    await type('Amount', '950')
    await seeIn('balance-after', '₹150.00 advance')
    await type('Amount', '२५०.५०')
    await seeIn('balance-after', '₹549.50 due')
    await pickDay('Date', '2025-07-09')
    await type('Note', 'For the market')
    await tap('Save')
    await see('₹250.50 paid to Sunita')
    expect(await disk.rows('workerPayments')).toMatchObject([
      { amountPaise: 25_050, mode: 'cash', isAdvance: false, date: '2025-07-09', note: 'For the market' },
    ])
  })

  test('is offered nothing when nothing is due, and cannot be saved empty', async () => {
    await open({ attendance: [] })
    await tap('Pay')
    expect(typed('Amount').value).toBe('')
    await tap('Save')
    await seeIn('complaint', 'Amount: Fill this in')
  })

  test('above the balance is not saved on a no, and the form and its draft stay', async () => {
    const app = await open()
    await tap('Pay')
    await type('Amount', '8000')
    await tap('Paytm')
    await tap('Save')
    await see('This leaves Sunita with an advance of ₹7,200.00.')
    await tap('Change the amount')
    expect(await app.disk.rows('workerPayments')).toEqual([])

    await setToday('2025-07-11')
    expect(typed('Amount').value).toBe('8000')
    await app.restart()
    await tap('Continue')
    expect(typed('Amount').value).toBe('8000')
    await type('Amount', '800')
    await tap('Save')
    expect(await app.disk.rows('workerPayments')).toMatchObject([
      { amountPaise: rupees(800), mode: 'paytm', date: TODAY },
    ])
    await app.restart()
    expect(screen.queryByTestId('draft')).toBeNull()
  })

  test('is made once by a double tap', async () => {
    const { disk } = await open()
    await tap('Pay')
    const save = await control('Save')
    fireEvent.press(save)
    fireEvent.press(save)
    await seeIn('balance', 'Settled')
    expect(await disk.rows('workerPayments')).toHaveLength(1)
  })

  test('that cannot be written says so, and can be tried again', async () => {
    const { disk } = await open()
    await tap('Pay')
    await type('Amount', '300')
    disk.failWhen((sql) => sql.includes('INSERT INTO workerPayments'))
    await tap('Save')
    await seeIn('complaint', 'Not saved')
    disk.failWhen(null)
    await tap('Save')
    await seeIn('balance', '₹500.00')
  })

  test('can be raised to the whole balance with no question', async () => {
    const payment = aPayment({ ...own, amountPaise: rupees(600) })
    const { disk } = await open({ workerPayments: [payment] })
    await tap(/Payment · Cash/)
    await seeIn('balance-before', 'Balance without this₹800.00 due')
    await type('Amount', '800')
    await tap('Save')
    await seeIn('balance', 'Settled')
    expect(await disk.rows('workerPayments')).toEqual([{ ...payment, amountPaise: rupees(800) }])
  })
})

test.each([
  ['a payment', /Payment · Cash/, '₹100.00 · Cash · 10 Jul 2025', '₹750.00'],
  ['an adjustment', /Deduction/, 'Deduction · ₹50.00 · 10 Jul 2025', '₹700.00'],
])('deleting %s asks first, and Undo brings back the same record', async (_, line, question, balance) => {
  const { disk } = await open({
    workerPayments: [aPayment(own)],
    workerAdjustments: [anAdjustment({ ...own, kind: 'deduction', amountPaise: rupees(50) })],
  })
  const before = await disk.dump()
  await tap(line)
  await tap('Delete')
  await see(question)
  await tap('Cancel')
  expect(await disk.dump()).toEqual(before)
  await tap('Delete')
  await tap('Delete')
  await seeIn('balance', balance)
  await tap('Undo')
  await seeIn('balance', '₹650.00')
  expect(await disk.dump()).toEqual(before)
})

describe('an adjustment', () => {
  test('for piece work shows its pay, is held to the limit, and keeps its work and crop through a kill', async () => {
    const farm = aFarm()
    const crop = aCrop({ farmId: farm.id })
    const app = await open({ farms: [farm], cropCycles: [crop] })
    await tap('Other entry')
    await tap(/^Extra work/)
    await tap('Piece work')
    await type('Quantity', '42')
    await type('Rate', '10 lakh')
    await tap('Save')
    await seeIn('complaint', 'It can be at most ₹1,00,00,000')
    await type('Rate', '10')
    await seeIn('piece-work-pay', '₹420.00')
    await seeIn('balance-after', '₹1,220.00 due')
    await tap('Unit: kg')
    await tap('bag')
    await tap('Harvesting')
    await tap(/^Farm and crop/)
    await tap(/^North plot · Soybean/)
    await wait(500)

    await app.restart()
    await tap('Continue')
    await tap('Save')
    expect(await app.disk.rows('workerAdjustments')).toMatchObject([
      {
        kind: 'extra',
        quantity: 42,
        unit: 'bag',
        ratePaise: rupees(10),
        amountPaise: rupees(420),
        categoryId: 'harvesting',
        cropCycleId: crop.id,
      },
    ])
  })

  test('written as the wrong kind can be changed, and drops what no longer belongs', async () => {
    const extra = anAdjustment({ ...own, categoryId: 'sowing' })
    const { disk } = await open({ workerAdjustments: [extra] })
    await tap(/Sowing/)
    await seeIn('balance-after', '₹900.00 due')
    await tap('Deduction')
    await see('This is cut from the wages.')
    await seeIn('balance-after', '₹700.00 due')
    await tap('Save')
    expect(await disk.rows('workerAdjustments')).toEqual([{ ...extra, kind: 'deduction', categoryId: null }])
  })

  test('from the old notebook heads the ledger, and a second go corrects the first', async () => {
    const { disk } = await open()
    await addOther('Old notebook', '1000')
    await seeIn('balance', '₹1,800.00')
    await tap('Other entry')
    await tap(/^Old notebook/)
    expect(typed('Amount').value).toBe('1000')
    await tap('Advance')
    await tap('Save')
    await seeIn('balance', 'Advance outstanding₹200.00')
    expect((await ledgerLines()).at(-1)).toBe(
      '1 | Sun | Advance from the old notebook | −₹1,000.00 | ₹1,000.00 advance',
    )
    expect(await disk.rows('workerAdjustments')).toHaveLength(1)
  })
})
