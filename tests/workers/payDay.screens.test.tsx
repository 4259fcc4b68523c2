import { fireEvent } from '@testing-library/react-native'

import { saveRecords } from '@/db/engine/repository'
import { control, openApp, pickDay, screen, see, seeIn, setToday, tap, type, wait } from '@/tests/support/app'
import { anAdjustment, anAttendance, aPayment, aWorker, rupees, TODAY } from '@/tests/support/records'

const CREW = {
  workers: [
    aWorker({ id: 'sunita' }),
    aWorker({ id: 'asha', name: 'Asha', dailyRatePaise: rupees(300) }),
    aWorker({ id: 'idle', name: 'Kamal' }),
    aWorker({ id: 'baban', name: 'Baban', kind: 'annual', dailyRatePaise: null, salaryPaise: rupees(73_000) }),
  ],
  attendance: [
    ...['2025-07-03', '2025-07-08', '2025-07-09'].map((date) => anAttendance({ workerId: 'sunita', date })),
    anAttendance({ workerId: 'asha', date: '2025-07-08' }),
    anAttendance({ workerId: 'asha', date: '2025-07-09', status: 'half' }),
  ],
  workerPayments: [aPayment({ id: 'old', workerId: 'sunita', date: '2025-07-03', amountPaise: rupees(400) })],
}

async function toPayDay() {
  if (screen.queryByTestId('save')) return
  await tap('Workers')
  await tap('Pay day')
}

async function openPayDay(records: object = CREW) {
  const app = await openApp({ records })
  await toPayDay()
  const paid = async () =>
    (await app.disk.rows('workerPayments'))
      .filter(({ id }) => id !== 'old')
      .map(({ workerId, amountPaise, mode, date }) => `${workerId} ${amountPaise / 100} ${mode} ${date}`)
      .sort()
  return { ...app, paid }
}

const tick = (name) => screen.getByRole('checkbox', { name })

test('lists those who are owed with their days, daily workers ticked', async () => {
  await openPayDay()
  await seeIn('pay-sunita', '2 days worked since the 3 Jul payment')
  await seeIn('pay-asha', '1.5 days, not paid yet')
  expect(screen.queryByTestId('pay-idle')).toBeNull()
  expect(tick(/Sunita/)).toBeChecked()
  expect(tick(/Baban/)).not.toBeChecked()
  await seeIn('mode-totals', 'Cash ₹1,250')
})

test('pays once however fast it is tapped, and one Undo takes it all back', async () => {
  const { paid } = await openPayDay()
  const pay = await control('Pay ₹1,250')
  fireEvent.press(pay)
  fireEvent.press(pay)
  const confirm = await control('Save payments')
  fireEvent.press(confirm)
  fireEvent.press(confirm)
  await see('₹1,250 paid to 2 workers')
  expect(await paid()).toEqual([`asha 450 cash ${TODAY}`, `sunita 800 cash ${TODAY}`])
  await seeIn('worker-sunita', 'Settled')
  await tap('Undo')
  expect(await paid()).toEqual([])
})

test('its Undo is out of reach while another form is open, and back afterwards', async () => {
  const { paid } = await openPayDay()
  for (const name of ['Pay ₹1,250', 'Save payments', 'Pay day']) await tap(name)
  await seeIn('pay-baban', 'Baban')
  expect(screen.queryByText('Undo')).toBeNull()
  await tap('Back')
  await tap('Undo')
  expect(await paid()).toEqual([])
})

test('takes a part payment, another mode and another date, and leaves someone out', async () => {
  const { paid } = await openPayDay()
  await type('Amount: Sunita', '500')
  await seeIn('pay-sunita', '₹500.00 leaves ₹300.00 due')
  await tap(/^Asha$/)
  await tap(/^Baban$/)
  await tap('Baban: Cash')
  await tap('PhonePe')
  await pickDay('Date', '2025-07-09')
  await seeIn('mode-totals', 'Cash ₹500PhonePe ₹7,800')
  await tap('Pay ₹8,300')
  await seeIn('pay-day-total', '₹8,300.00')
  await tap('Save payments')
  expect(await paid()).toEqual(['baban 7800 phonepe 2025-07-09', 'sunita 500 cash 2025-07-09'])
})

test('names a bad amount at its row and in the footer, unless that worker is left out', async () => {
  const { paid } = await openPayDay()
  await type('Amount: Sunita', '5oo')
  await tap(/^Pay ₹/)
  await seeIn('pay-sunita', 'Use digits only')
  await seeIn('complaint', 'Sunita: Use digits only')
  await tap(/^Sunita$/)
  await tap('Pay ₹450')
  await tap('Save payments')
  expect(await paid()).toEqual([`asha 450 cash ${TODAY}`])
})

test('with nobody ticked it says what to do', async () => {
  await openPayDay()
  await tap('Tick all')
  await see('3 of 3 ticked')
  await tap('Untick all')
  await tap('Pay')
  await seeIn('complaint', 'Tick the workers to pay.')
})

test('an overpayment asks first and says what advance it leaves', async () => {
  const { paid } = await openPayDay()
  await type('Amount: Sunita', '1000')
  await tap('Pay ₹1,450')
  await see('This leaves Sunita with an advance of ₹200.00.')
  await tap('Change the amount')
  expect(await paid()).toEqual([])
  await tap('Pay ₹1,450')
  await tap('Yes, continue')
  await tap('Save payments')
  await seeIn('workers-advances', '₹200')
})

test('a balance above one crore is offered as the largest payment', async () => {
  const crore = anAdjustment({ workerId: 'w', amountPaise: rupees(10_000_000) })
  const workerAdjustments = [crore, anAdjustment({ workerId: 'w', amountPaise: rupees(250) })]
  await openPayDay({ workers: [aWorker({ id: 'w' })], workerAdjustments })
  await seeIn('pay-w', '₹1,00,00,000.00 leaves ₹250.00 due')
  await tap('Pay ₹1,00,00,000')
  await tap('Save payments')
  await seeIn('worker-w', '₹250.00')
})

test('says so when nobody is owed', async () => {
  await openPayDay({ workers: [aWorker()] })
  await see('Nobody is owed anything')
})

describe('a half-filled sheet', () => {
  test('survives the app being killed with its date, and is gone once saved', async () => {
    const { disk, paid, restart } = await openPayDay()
    await type('Amount: Sunita', '500')
    await wait(1000)
    await setToday('2025-07-11')
    await restart()
    await toPayDay()
    await see('This was not saved yet')
    await tap('Pay ₹950')
    await tap('Save payments')
    await wait(1000)
    expect(await paid()).toEqual([`asha 450 cash ${TODAY}`, `sunita 500 cash ${TODAY}`])
    expect(await disk.memory.all('SELECT * FROM drafts')).toEqual([])
  })

  test('is held against today’s balances, so nobody is paid twice or unseen', async () => {
    const { disk, restart } = await openPayDay()
    await type('Amount: Sunita', '500')
    await wait(1000)
    await saveRecords(disk.memory, 'workerPayments', [aPayment({ workerId: 'sunita', amountPaise: rupees(500) })])
    await saveRecords(disk.memory, 'attendance', [
      anAttendance({ workerId: 'asha' }),
      anAttendance({ workerId: 'idle' }),
    ])
    await restart()
    await toPayDay()
    await see(/^Some balances have changed/)
    await seeIn('pay-sunita', 'The balance was ₹800.00')
    await seeIn('pay-asha', '₹450.00 leaves ₹300.00 due')
    expect(tick(/Sunita/)).not.toBeChecked()
    expect(tick(/Kamal/)).not.toBeChecked()
    await tap(/^Sunita$/)
    await control('Pay ₹750')
  })
})

test('a failure at any statement leaves nobody paid, says so, and keeps the sheet', async () => {
  const { disk, paid } = await openPayDay()
  await type('Amount: Sunita', '500')
  await wait(1000)
  let failures = 0
  for (let committed = false; !committed;) {
    await tap('Pay ₹950')
    let statements = 0
    disk.failWhen((sql) => {
      if (committed) return false
      if (statements++ === failures) return true
      committed = sql.includes('COMMIT')
      return false
    })
    await tap('Save payments')
    if (committed) break
    failures += 1
    await seeIn('complaint', 'Not saved')
    expect(await paid()).toEqual([])
    expect(await disk.memory.all('SELECT key FROM drafts')).toHaveLength(1)
  }
  expect(failures).toBeGreaterThan(4)
  expect(await paid()).toEqual([`asha 450 cash ${TODAY}`, `sunita 500 cash ${TODAY}`])
})

test('offers what was earned through its date, and the rest again when the date goes back', async () => {
  const attendance = [
    anAttendance({ workerId: 'w', date: '2025-07-04' }),
    anAttendance({ workerId: 'w', date: '2025-07-05' }),
    anAttendance({ workerId: 'late', date: '2025-07-05' }),
  ]
  const workers = [aWorker({ id: 'w', dailyRatePaise: rupees(350) }), aWorker({ id: 'late', name: 'Lata' })]
  const { paid } = await openPayDay({ workers, attendance })
  await control('Pay ₹1,100')
  await pickDay('Date', '2025-07-04')
  await seeIn('pay-w', '₹350.00 leaves ₹350.00 due')
  expect(screen.queryByTestId('pay-late')).toBeNull()
  await tap('Sunita: Cash')
  await tap('GPay')
  await pickDay('Date', TODAY)
  await control('Pay ₹1,100')
  expect(screen.queryByText(/^Some balances have changed/)).toBeNull()
  await pickDay('Date', '2025-07-04')
  await tap('Pay ₹350')
  await tap('Save payments')
  expect(await paid()).toEqual(['w 350 gpay 2025-07-04'])
})

test('one mode serves all, and a search finds one of many without changing the others', async () => {
  const workers = Array.from({ length: 12 }, (_, index) => aWorker({ id: `w${index}`, name: `Worker ${index + 10}` }))
  const { paid } = await openPayDay({ workers, attendance: workers.map(({ id }) => anAttendance({ workerId: id })) })
  await tap('Paid by: Cash')
  await tap('Bank or cheque')
  await tap('Search')
  await type('Search', '21')
  expect(screen.getAllByRole('checkbox')).toHaveLength(1)
  await tap('Untick all')
  await tap('Pay ₹4,400')
  await tap('Save payments')
  expect(await paid()).toEqual(
    workers
      .slice(0, 11)
      .map(({ id }) => `${id} 400 bank ${TODAY}`)
      .sort(),
  )
})

describe('an advance recovered little by little', () => {
  const records = {
    workers: [aWorker({ id: 'w', dailyRatePaise: rupees(300) }), aWorker({ id: 'idle', name: 'Kamal' })],
    attendance: ['2025-07-01', '2025-07-07', '2025-07-08'].map((date) => anAttendance({ workerId: 'w', date })),
    workerAdjustments: [
      anAdjustment({ workerId: 'w', date: '2025-07-09', amountPaise: rupees(370) }),
      anAdjustment({ workerId: 'idle', kind: 'openingAdvance' }),
    ],
    workerPayments: [aPayment({ id: 'old', workerId: 'w', date: '2025-07-01', amountPaise: rupees(5300) })],
  }

  test('saves one payment after one confirmation, and offers the same next time', async () => {
    const { disk, paid, restart } = await openPayDay(records)
    expect(tick(/Sunita/)).not.toBeChecked()
    expect(screen.queryByTestId('pay-idle')).toBeNull()
    await tap(/^Sunita$/)
    await type('Keep for the advance: Sunita', '200')
    await seeIn('pay-w', 'Earned ₹970, keep ₹200, pay ₹770')
    await tap('Pay ₹770')
    await see('This leaves Sunita with an advance of ₹4,800.00.')
    await tap('Save payments')
    expect(await paid()).toEqual([`w 770 cash ${TODAY}`])
    expect(await disk.rows('workerAdjustments')).toHaveLength(2)
    await seeIn('worker-w', '₹4,800.00')

    await saveRecords(disk.memory, 'attendance', [anAttendance({ workerId: 'w', date: '2025-07-11' })])
    await setToday('2025-07-11')
    await restart()
    await toPayDay()
    await seeIn('pay-w', 'Earned ₹300, keep ₹200, pay ₹100')
  })

  test('takes the amount to pay instead, names a bad amount to keep, and asks before the advance grows', async () => {
    await openPayDay(records)
    await type('Amount: Sunita', '900')
    await seeIn('pay-w', 'Earned ₹970, keep ₹70, pay ₹900')
    await type('Keep for the advance: Sunita', '2oo')
    await tap('Pay')
    await seeIn('complaint', 'Sunita: Use digits only')
    await type('Amount: Sunita', '1000')
    await tap('Pay ₹1,000')
    await see('Pay more than is due?')
  })
})
