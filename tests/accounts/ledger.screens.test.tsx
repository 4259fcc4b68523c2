import { act, fireEvent } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { App } from '@/app/App'
import { addDays } from '@/domain/days'
import { deleteWorker } from '@/services/workers/workers'
import { openApp, pickDay, screen, see, seeIn, tap, type, wait } from '@/tests/support/app'
import { committed } from '@/tests/support/book'
import { addOther, addWorker, ledgerLines, markDays, openLedger, seeAccount } from '@/tests/support/ledger'
import { aCrop, aFarm, anAdjustment, anAttendance, aPayment, aWorker, rupees } from '@/tests/support/records'

const sunita = aWorker()
const own = { workerId: sunita.id }

test('three and a half days at ₹400, less ₹1,000 by PhonePe, leave ₹400 due', async () => {
  const app = await openApp()
  await addWorker('Sunita', { 'Daily rate': '400' })
  await markDays('Weeding', {
    '2025-07-07': 'Present',
    '2025-07-08': 'Present',
    '2025-07-09': 'Present',
    '2025-07-10': 'Half day',
  })
  await openLedger('Sunita')
  await tap('Pay')
  await type('Amount', '1000')
  await tap('PhonePe')
  await tap('Save')
  await seeAccount({ balance: 'Balance due ₹400.00', earned: '₹1,400.00', paid: '₹1,000.00' })

  await app.restart()
  await openLedger('Sunita')
  expect(await ledgerLines()).toEqual([
    '10 | Thu | Payment · PhonePe | −₹1,000.00 | ₹400.00 due',
    '10 | Thu | Weeding · Half day | +₹200.00 | ₹400 a day | ₹1,400.00 due',
    '9 | Wed | Weeding | +₹400.00 | ₹1,200.00 due',
    '8 | Tue | Weeding | +₹400.00 | ₹800.00 due',
    '7 | Mon | Weeding | +₹400.00 | ₹400.00 due',
  ])
})

test('an annual worker’s ₹5,000 advance is flagged, and turns the balance', async () => {
  await openApp()
  await addWorker('Ganpat', { 'Yearly salary': '1,20,000' }, 'Annual')
  await openLedger('Ganpat')
  await seeAccount({ balance: 'Balance due ₹329.00', earned: '₹329.00', paid: '₹0.00' })
  await tap('Pay')
  await type('Amount', '5000')
  await tap('Advance')
  await tap('Save')
  await see('This leaves Ganpat with an advance of ₹4,671.00.')
  await tap('Yes, pay ₹5,000.00')
  await seeAccount({ balance: 'Advance outstanding ₹4,671.00', earned: '₹329.00', paid: '₹5,000.00' })
  expect(await ledgerLines()).toEqual([
    '10 | Thu | Advance · Cash | −₹5,000.00 | ₹4,671.00 advance',
    '10 | Thu | Salary | +₹329.00 | 10 Jul 2025 · 1 day · ₹1,20,000 a year | ₹329.00 due',
  ])
})

test('an old advance, a day’s own wage, a raise, piece work, a deduction and money returned all add up', async () => {
  await openApp()
  await tap('Workers')
  await tap('Add worker')
  await type('Name', 'Kamal')
  await type('Daily rate', '325.25')
  await pickDay('Start date', '2025-07-01')
  await type('Balance in the old notebook', '900')
  await tap('Advance')
  await tap('Save')
  await markDays('Weeding', {
    '2025-07-01': 'Present',
    '2025-07-02': 'Half day',
    '2025-07-03': 'Present',
    '2025-07-07': 'Present',
  })
  await openLedger('Kamal')

  await tap('Thu')
  await tap('Spraying')
  await type('Day’s wage', '550')
  await tap('Save')

  await tap('Edit')
  await type('Daily rate', '375')
  await tap('Save')
  await tap(/^New rate from a date/)
  await pickDay('First day of the new rate', '2025-07-05')
  await tap('Save')

  await tap('Other entry')
  await tap(/^Extra work/)
  await tap('Piece work')
  await type('Quantity', '37.5')
  await type('Rate', '8.25')
  await tap('Save')
  await addOther('Deduction', '120')
  await addOther('Money returned', '200')
  await tap('Pay')
  await type('Amount', '700')
  await tap('Save')

  // Earned 325.25 + 162.63 + 550 + 375 + 309.38 − 120. Paid 700 − 200. The balance is that, less the old 900.
  await seeAccount({ balance: 'Balance due ₹202.26', earned: '₹1,602.26', paid: '₹500.00' })
  await seeIn('opening', 'Advance at the start₹900.00')
  expect(await ledgerLines()).toEqual([
    '10 | Thu | Money returned | +₹200.00 | ₹202.26 due',
    '10 | Thu | Payment · Cash | −₹700.00 | ₹2.26 due',
    '10 | Thu | Deduction | −₹120.00 | ₹702.26 due',
    '10 | Thu | Piece work | +₹309.38 | 37.5 kg × ₹8.25 | ₹822.26 due',
    '7 | Mon | Weeding | +₹375.00 | ₹512.88 due',
    '3 | Thu | Spraying | +₹550.00 | Rate this day: ₹550 a day | ₹137.88 due',
    '2 | Wed | Weeding · Half day | +₹162.63 | ₹325.25 a day | ₹412.12 advance',
    '1 | Tue | Weeding | +₹325.25 | ₹574.75 advance',
    '1 | Tue | Advance from the old notebook | −₹900.00 | ₹900.00 advance',
  ])
})

test('a salary renewed in mid-month shows each rate’s days, and adds up to the once-rounded sum', async () => {
  await openApp()
  await tap('Workers')
  await tap('Add worker')
  await tap('Annual')
  await type('Name', 'Ganpat')
  await type('Yearly salary', '90000')
  await pickDay('Start date', '2025-05-20')
  await type('Already paid since the start date', '10000')
  await tap('Save')
  await openLedger('Ganpat')
  await tap(/^1 Jun – 30 Jun/)
  await type('Yearly salary', '108000')
  await tap('Save')
  await tap(/^New rate from a date/)
  await pickDay('First day of the new rate', '2025-06-16')
  await tap('Save')

  // (27 × 90,000 + 25 × 1,08,000) ÷ 365 = 14,054.79
  await seeAccount({ balance: 'Balance due ₹4,055.00', earned: '₹14,055.00', paid: '₹10,000.00' })
  expect(await ledgerLines()).toEqual([
    '10 | Thu | Salary | +₹2,959.00 | 1 Jul – 10 Jul 2025 · 10 days · ₹1,08,000 a year | ₹4,055.00 due',
    '30 | Mon | Salary | +₹4,438.00 | 16 Jun – 30 Jun 2025 · 15 days · ₹1,08,000 a year | ₹1,096.00 due',
    '15 | Sun | Salary | +₹3,699.00 | 1 Jun – 15 Jun 2025 · 15 days · ₹90,000 a year | Paid ahead ₹3,342.00',
    '31 | Sat | Salary | +₹2,712.00 | 21 May – 31 May 2025 · 11 days · ₹90,000 a year | Paid ahead ₹7,041.00',
    '20 | Tue | Already paid | −₹10,000.00 | Paid ahead ₹9,753.00',
    '20 | Tue | Salary | +₹247.00 | 20 May 2025 · 1 day · ₹90,000 a year | ₹247.00 due',
  ])
})

test('time away is a line that earns nothing, and a worker who left shows the last day', async () => {
  const earlierRates = [
    { lastDay: '2025-03-31', ratePaise: rupees(36_500) },
    { lastDay: '2025-05-31', ratePaise: rupees(0) },
  ]
  const terms = { kind: 'annual', salaryPaise: rupees(36_500), dailyRatePaise: null, earlierRates } as const
  await openApp({
    records: { workers: [aWorker({ ...terms, startDate: '2025-03-01', endDate: '2025-06-10', active: false })] },
  })
  await openLedger('Sunita')
  await seeIn('terms', 'Left · Last day 10 Jun 2025')
  expect((await ledgerLines())[1]).toBe('31 | Sat | Away | ₹0.00 | 1 Apr – 31 May 2025 · 61 days | ₹3,100.00 due')
  await seeIn('balance', '₹4,100.00')
})

test('a contract shows its note and place, and takes another job', async () => {
  const farm = aFarm()
  const crop = aCrop({ farmId: farm.id })
  const terms = { kind: 'contract', salaryPaise: rupees(20_000), dailyRatePaise: null, note: 'Dig the well' } as const
  await openApp({
    records: {
      farms: [farm],
      cropCycles: [crop],
      workers: [aWorker({ ...terms, farmId: farm.id, cropCycleId: crop.id })],
    },
  })
  await openLedger('Sunita')
  await seeIn('terms', 'Dig the well · North plot · Soybean')
  await addOther('Add another job', '3500')
  expect(await ledgerLines()).toEqual([
    '10 | Thu | Job | +₹3,500.00 | North plot · Soybean | ₹23,500.00 due',
    '1 | Sun | Contract | +₹20,000.00 | Dig the well · North plot · Soybean | ₹20,000.00 due',
  ])
})

test('a period opens on the balance brought forward, totals its work and modes, and goes to the statement', async () => {
  await openApp({
    records: {
      workers: [sunita],
      attendance: [
        anAttendance({ ...own, date: '2025-05-31' }),
        anAttendance({ ...own, date: '2025-06-01' }),
        anAttendance({ ...own, date: '2025-06-02', status: 'half' }),
        anAttendance({ ...own, date: '2025-06-03', status: 'absent' }),
        anAttendance({ ...own, date: '2025-06-30', categoryId: 'sowing' }),
        anAttendance({ ...own, date: '2025-07-01' }),
      ],
      workerPayments: [
        aPayment({ ...own, date: '2025-06-05', mode: 'gpay', amountPaise: rupees(500) }),
        aPayment({ ...own, date: '2025-06-06' }),
      ],
      workerAdjustments: [anAdjustment({ ...own, date: '2025-06-07', kind: 'repayment', amountPaise: rupees(50) })],
    },
  })
  await openLedger('Sunita')
  await tap('Show totals')
  await seeIn('total-work-weeding', 'Weeding · 3.5 days₹1,400.00')

  await tap('Period: All time')
  await tap('Month')
  await tap('Earlier')
  await seeIn('total-before', '₹400.00 due')
  await seeIn('total-work-weeding', 'Weeding · 1.5 days₹600.00')
  await seeIn('total-work-sowing', 'Sowing · 1 day₹400.00')
  await seeIn('total-gpay', '₹500.00')
  await seeIn('total-cash', '₹100.00')
  await seeIn('total-repayment', '−₹50.00')
  await seeIn('total-after', '₹850.00 due')
  await seeIn('balance', '₹1,250.00')
  expect(await ledgerLines()).toHaveLength(6)

  await tap('Share')
  expect(screen.queryByTestId('ledger')).toBeNull()
  await see('June 2025')
})

test('old work shows at once, and scrolling brings in earlier months on their true balance', async () => {
  const attendance = Array.from({ length: 90 }, (_, back) =>
    anAttendance({ ...own, date: addDays('2021-03-31', -back) }),
  )
  await openApp({ records: { workers: [sunita], attendance } })
  await openLedger('Sunita')
  await see('March 2021')
  await seeIn('brought-forward', '₹12,400.00 due')
  fireEvent(screen.getByTestId('ledger-lines'), 'endReached')
  await wait()
  expect(screen.getByTestId('ledger-lines').props.data).toHaveLength(90)
  expect(screen.queryByTestId('brought-forward')).toBeNull()
})

test('the phone number opens the dialler, or says that there is none', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No dialler'))
  await openApp({ records: { workers: [aWorker({ phone: '90000 12345' })] } })
  await openLedger('Sunita')
  await see('No entries')
  await tap('Call 90000 12345')
  expect(dial).toHaveBeenCalledWith('tel:9000012345')
  await see('A call cannot be made from this phone')
})

test('a ledger whose worker has gone says so', async () => {
  await openApp({ records: { workers: [sunita] } })
  await openLedger('Sunita')
  const { book } = screen.UNSAFE_root.findByType(App).props
  await act(() => committed(book, deleteWorker(sunita.id)))
  await see('This record is no longer there')
})
