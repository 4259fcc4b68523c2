import { showAllWorkers } from '@/store/workerList'
import { control, openApp, pickDay, screen, see, seeIn, tap, type } from '@/tests/support/app'
import { aCrop, aFarm, anAdjustment, anAttendance, aPayment, aWorker, rupees, TODAY } from '@/tests/support/records'

beforeEach(showAllWorkers)

const sunita = aWorker({ id: 'sunita' })
const annual = (fields = {}) =>
  aWorker({ id: 'ramu', name: 'Ramu', kind: 'annual', dailyRatePaise: null, salaryPaise: rupees(73_000), ...fields })
const daysOn = (...dates) => dates.map((date) => anAttendance({ workerId: 'sunita', date }))
const listed = () => screen.queryAllByTestId(/^worker-/).map((row) => row.props.testID.replace('worker-', ''))

async function openWorkers(records = {}) {
  const app = await openApp({ records })
  await tap('Workers')
  return app
}

async function openEdit(records, name = /Sunita/) {
  const app = await openWorkers(records)
  await tap(name)
  await tap('Edit')
  return app
}

describe('the list', () => {
  const crew = {
    workers: [
      sunita,
      annual(),
      aWorker({ id: 'asha', name: 'Asha' }),
      aWorker({ id: 'owed', name: 'Baban', active: false, endDate: '2025-07-01' }),
      aWorker({ id: 'settled', name: 'Kamal', active: false, endDate: '2025-07-01' }),
    ],
    attendance: [...daysOn(TODAY), anAttendance({ workerId: 'owed', date: '2025-07-01' })],
    workerPayments: [aPayment({ workerId: 'asha', amountPaise: rupees(500) })],
  }

  test('keeps dues and advances apart, and says each balance in words', async () => {
    await openWorkers(crew)
    await seeIn('workers-due', '₹8,800')
    await seeIn('workers-advances', '₹500')
    await seeIn('worker-sunita', '₹400.00Balance due')
    await seeIn('worker-asha', '₹500.00Advance outstanding')
  })

  test('filters by kind, and keeps one who left until settled', async () => {
    await openWorkers(crew)
    expect(listed()).toEqual(['asha', 'owed', 'ramu', 'sunita'])
    await tap('Daily')
    expect(listed()).toEqual(['asha', 'owed', 'sunita'])
    await tap('Annual, contract')
    expect(listed()).toEqual(['ramu'])
    await tap(/^Left$/)
    expect(listed()).toEqual(['owed', 'settled'])
  })

  test('a search finds one who left too, and says when nobody matches', async () => {
    await openWorkers(crew)
    await tap('Search')
    await type('Search', ' AM')
    expect(listed()).toEqual(['settled', 'ramu'])
    await type('Search', 'zz')
    await see('Nothing matches')
    await tap('Close')
    expect(listed()).toHaveLength(4)
  })

  test('Payment on Home asks who is paid, those who are owed first', async () => {
    await openApp({ records: crew })
    await tap('Payment')
    await see('Who is being paid?')
    expect(screen.getAllByText(/^(Asha|Baban|Kamal|Ramu|Sunita)$/).map((name) => name.props.children)).toEqual([
      'Baban',
      'Ramu',
      'Sunita',
      'Asha',
    ])
    await tap(/Sunita/)
    await seeIn('balance-before', '₹400.00')
  })

  test('Payment on Home offers to add the first worker', async () => {
    await openApp()
    await tap('Payment')
    await tap('Add worker')
    await see('Daily rate')
  })
})

describe('adding', () => {
  test('a labourer takes a name and a rate, and the next is offered the same rate', async () => {
    const { disk } = await openWorkers()
    await tap('Add worker')
    await tap('Save')
    await seeIn('complaint', 'Name: Fill this in')
    await type('Name', 'Sunita')
    await type('Daily rate', '350')
    await tap('Save')
    await tap('Add worker')
    await see('₹350.00')
    await type('Name', 'Asha')
    await tap('Save')
    const each = { kind: 'daily', dailyRatePaise: rupees(350), startDate: TODAY, active: true }
    expect(await disk.dump()).toMatchObject({ workers: [each, each], workerAdjustments: [] })
  })

  test('the old notebook’s balance is saved with the worker, or neither is', async () => {
    const { disk } = await openWorkers()
    await tap('Add worker')
    await type('Name', 'Sunita')
    await type('Daily rate', '400')
    await type('Balance in the old notebook', '1,500')
    await seeIn('balance-after', '₹1,500.00 due')
    await tap('Advance')
    await seeIn('balance-after', '₹1,500.00 advance')

    disk.failWhen((sql) => sql.includes('INTO workerAdjustments'))
    await tap('Save')
    await seeIn('complaint', 'Not saved')
    expect(await disk.rows('workers')).toEqual([])

    disk.failWhen(null)
    await tap('Save')
    await seeIn('workers-advances', '₹1,500')
    expect(await disk.rows('workerAdjustments')).toMatchObject([{ kind: 'openingAdvance', amountPaise: rupees(1500) }])
  })

  test('an annual worker earns from the start date, less what was already paid', async () => {
    const { disk } = await openWorkers()
    await tap('Add worker')
    await type('Daily rate', 'not a rate')
    await tap('Annual')
    await type('Name', 'Ramu')
    await type('Yearly salary', '1,20,000')
    await seeIn('balance-after', '₹329.00 due')
    await pickDay('Start date', '2025-07-01')
    await type('Already paid since the start date', '1000')
    await tap('Save')
    await seeIn('workers-due', '₹2,288')
    expect(await disk.rows('workers')).toMatchObject([{ kind: 'annual', dailyRatePaise: null }])
  })

  test('a contract has a note and a crop, and a changed total shows its balance without a question', async () => {
    const farm = aFarm()
    const crop = aCrop({ farmId: farm.id })
    const { disk } = await openWorkers({ farms: [farm], cropCycles: [crop] })
    await tap('Add worker')
    await tap('Contract')
    await type('Name', 'Shinde')
    await type('Contract amount', '9000')
    await type('Note', 'Dig the well')
    await tap(/^Farm and crop: /)
    await tap(/North plot · Soybean/)
    await tap('Save')
    await tap(/Shinde/)
    await tap('Edit')
    await type('Contract amount', '9500')
    await seeIn('balance-after', '₹9,500.00 due')
    await tap('Save')
    expect(await disk.rows('workers')).toMatchObject([
      { salaryPaise: rupees(9500), note: 'Dig the well', cropCycleId: crop.id, earlierRates: [] },
    ])
  })

  test('a namesake gets a warning, and the list tells the two apart', async () => {
    await openWorkers({ workers: [aWorker({ id: 'sunita', phone: '98220 11223' })] })
    await tap('Add worker')
    await type('Name', 'sunita ')
    await seeIn('namesakes', 'Sunita · ₹400 a day · 98220 11223')
    await type('Note', 'From Wadi')
    await tap('Save')
    await see('₹400 a day · From Wadi')
    await see('₹400 a day · 98220 11223')
  })

  test('namesakes with nothing else to tell them apart are numbered', async () => {
    await openWorkers({ workers: [sunita, aWorker({ id: 'second' })] })
    await seeIn('worker-sunita', 'No. 1')
    await seeIn('worker-second', 'No. 2')
  })
})

test('a namesake is told apart in the ledger, the overpayment question and the sheet’s foot', async () => {
  const left = { ...sunita, note: 'Wadi', endDate: '2025-07-09' }
  await openWorkers({ workers: [left, aWorker({ note: 'Mala' })], attendance: daysOn(TODAY) })
  await tap('Attendance')
  await see('Sunita · Wadi')
  await tap('Back')
  await tap(/Wadi/)
  await seeIn('ledger', 'SunitaWadi')
  await tap('Pay')
  await type('Amount', '500')
  await tap('Save')
  await see(/Sunita · Wadi.*₹100.00/)
})

test('a labourer added from the attendance sheet leaves its marks as they were', async () => {
  const { disk } = await openApp({ records: { workers: [sunita] } })
  await tap('Attendance')
  await tap('All present')
  await tap('Add worker')
  await type('Name', 'Asha')
  await tap('Save')
  await see('Asha')
  await tap('Weeding')
  await tap('Save')
  expect(await disk.rows('attendance')).toContainEqual(
    expect.objectContaining({ workerId: 'sunita', status: 'present' }),
  )
})

describe('a changed rate', () => {
  const worked = { workers: [sunita], attendance: daysOn('2025-07-01', '2025-07-05', '2025-07-09') }

  test('asks which is meant, with neither chosen, and backing out saves nothing', async () => {
    const { disk } = await openEdit(worked)
    expect(screen.queryByRole('radio', { name: 'Annual' })).toBeNull()
    await type('Daily rate', '450')
    await tap('Save')
    await seeIn('balance-corrected', '₹1,350.00 due')
    await seeIn('balance-new-rate', '₹1,200.00 due')
    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([])
    expect(await control('Save')).toBeDisabled()
    await tap('Cancel')
    expect(await disk.rows('workers')).toEqual([sunita])
    expect(screen.getByDisplayValue('450')).toBeTruthy()
  })

  test('as a correction reprices the past, and can be undone', async () => {
    const { disk } = await openEdit(worked)
    await type('Daily rate', '450')
    await tap('Save')
    await tap(/Correct the rate/)
    await tap('Save')
    expect(await disk.rows('workers')).toEqual([{ ...sunita, dailyRatePaise: rupees(450) }])
    await tap('Undo')
    expect(await disk.rows('workers')).toEqual([sunita])
  })

  test('from a date keeps the old rate, and its balance follows the date', async () => {
    await openEdit(worked)
    await type('Daily rate', '450')
    await tap('Save')
    await tap(/New rate from a date/)
    await pickDay('First day of the new rate', '2025-07-05')
    await seeIn('balance-new-rate', '₹1,300.00 due')
    await tap('Save')
    await tap('Edit')
    await see('Until 4 Jul 2025')
    await tap('Back')
    await tap('Back')
    await seeIn('worker-sunita', '₹1,300.00')
  })

  test('is not asked about before anything is earned', async () => {
    const { disk } = await openEdit({ workers: [sunita] })
    await type('Daily rate', '450')
    await tap('Save')
    expect(await disk.rows('workers')).toEqual([{ ...sunita, dailyRatePaise: rupees(450) }])
  })

  describe('with an earlier rate', () => {
    const earlierRates = [{ lastDay: '2025-07-04', ratePaise: rupees(300) }]
    const raised = { ...worked, workers: [{ ...sunita, earlierRates }] }

    test('warns when its date reaches back into it', async () => {
      await openEdit(raised)
      await type('Daily rate', '450')
      await tap('Save')
      await tap(/New rate from a date/)
      await pickDay('First day of the new rate', '2025-07-01')
      await see('From this date on, earlier rates become ₹450 too.')
      await seeIn('balance-new-rate', '₹1,350.00 due')
    })

    test('it can be corrected, and saving the form beneath keeps the correction', async () => {
      const { disk } = await openEdit(raised)
      await type('Phone', '9822011223')
      await tap(/₹300 a day/)
      await type('Daily rate', '320')
      await pickDay('Last day at this rate', '2025-07-05')
      await seeIn('balance-after', '₹1,040.00 due')
      await tap('Save')
      await see('Until 5 Jul 2025')
      await tap('Save')
      expect(await disk.rows('workers')).toMatchObject([
        { phone: '9822011223', earlierRates: [{ lastDay: '2025-07-05', ratePaise: rupees(320) }] },
      ])
    })

    test('it can be deleted after seeing the balance, and brought back', async () => {
      const { disk } = await openEdit(raised)
      await tap(/₹300 a day/)
      await tap('Delete')
      await seeIn('balance-without', '₹1,200.00 due')
      await tap('Delete')
      expect(await disk.rows('workers')).toEqual([sunita])
      await tap('Undo')
      await see('Until 4 Jul 2025')
    })
  })
})

test.each([
  [TODAY, 1],
  ['2025-07-09', 0],
])('a salary that started on %s leaves %i other kind to tap', async (startDate, choices) => {
  await openEdit({ workers: [annual({ startDate })] }, /Ramu/)
  expect(screen.queryAllByRole('radio', { name: 'Contract' })).toHaveLength(choices)
})

describe('leaving', () => {
  test('an annual worker earns nothing between the last day and coming back', async () => {
    const { disk } = await openEdit({ workers: [annual()] }, /Ramu/)
    await tap('Mark as left')
    await pickDay('Last day', '2025-05-31')
    await see('This date comes before the start')
    await pickDay('Last day', '2025-06-10')
    await seeIn('balance-left', '₹2,000.00 due')
    await tap('Mark as left')
    expect(await disk.rows('workers')).toMatchObject([{ active: false, endDate: '2025-06-10' }])

    await tap('Edit')
    await tap('Back at work')
    await pickDay('First day back', '2025-07-01')
    await see('No salary for 11 Jun – 30 Jun 2025.')
    await seeIn('balance-back', '₹4,000.00 due')
    await tap('Back at work')
    await tap('Edit')
    await see('Away')
    await see('11 Jun – 30 Jun 2025')
    await tap('Back')
    await tap('Back')
    await seeIn('worker-ramu', '₹4,000.00')
  })

  const gone = { workers: [annual({ active: false, endDate: '2025-06-10' })] }
  const awayUntil = (lastDay) => [
    { lastDay: '2025-06-10', ratePaise: rupees(73_000) },
    { lastDay, ratePaise: 0 },
  ]

  test.each([
    ['Save', null],
    ['Save', '2026-03-31'],
    ['Back at work', null],
    ['Back at work', '2026-03-31'],
  ])('%s with a last day of %s leaves the time away unpaid', async (button, endDate) => {
    const { disk } = await openEdit(gone, /Ramu/)
    await (endDate ? pickDay('Last day', endDate) : tap('Clear: Last day'))
    expect(screen.queryByTestId('balance-after')).toBeNull()
    await tap(button)
    await seeIn('balance-back', '₹2,200.00 due')
    await tap('Back at work')
    expect(await disk.rows('workers')).toEqual([annual({ endDate, earlierRates: awayUntil('2025-07-09') })])
  })

  test('one who never left is paid without a break', async () => {
    const { disk } = await openEdit(gone, /Ramu/)
    await tap('Clear: Last day')
    await tap('Save')
    await tap('Never left')
    await seeIn('balance-back', '₹8,000.00 due')
    await tap('Back at work')
    expect(await disk.rows('workers')).toEqual([annual()])
  })

  test('coming back at another salary shows balances without the time away', async () => {
    await openEdit(gone, /Ramu/)
    await tap('Clear: Last day')
    await type('Yearly salary', '146000')
    await tap('Save')
    await tap('Back at work')
    await seeIn('balance-corrected', '₹4,400.00 due')
    await seeIn('balance-new-rate', '₹2,400.00 due')
  })

  test('the same salary before time away is not offered for deleting', async () => {
    await openEdit({ workers: [annual({ earlierRates: awayUntil('2025-06-30') })] }, /Ramu/)
    await tap(/₹73,000 a year/)
    await see('Earlier rate')
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull()
  })

  test('saves what was typed in the form too', async () => {
    const { disk } = await openEdit({ workers: [sunita] })
    await type('Name', 'Sunita Pawar')
    await tap('Mark as left')
    await tap('Mark as left')
    expect(await disk.rows('workers')).toMatchObject([{ name: 'Sunita Pawar', active: false, endDate: TODAY }])
  })
})

describe('deleting', () => {
  test.each([
    ['a payment', { workerPayments: [aPayment({ workerId: 'sunita' })] }],
    ['an adjustment', { workerAdjustments: [anAdjustment({ workerId: 'sunita' })] }],
  ])('is blocked by %s, and leaving is offered', async (_, records) => {
    const { disk } = await openEdit({ workers: [sunita], ...records })
    await tap('Delete worker')
    await see('Sunita cannot be deleted')
    await tap('Mark as left')
    await tap('Mark as left')
    expect(await disk.rows('workers')).toMatchObject([{ active: false }])
  })

  test('says what salary is still due', async () => {
    await openEdit({ workers: [annual()] }, /Ramu/)
    await tap('Delete worker')
    await see('₹8,000.00 is still due. It will no longer show anywhere.')
  })

  test('of one whose last day has passed does not offer leaving', async () => {
    await openEdit({
      workers: [{ ...sunita, endDate: '2025-07-01' }],
      workerPayments: [aPayment({ workerId: 'sunita' })],
    })
    await tap('Delete worker')
    await control('OK')
    expect(screen.queryByRole('button', { name: 'Mark as left' })).toBeNull()
  })

  test('says how many days go too, closes the worker’s screens, and can be undone', async () => {
    const { disk } = await openEdit({ workers: [sunita], attendance: daysOn('2025-07-08', '2025-07-09') })
    const before = await disk.dump()
    await type('Name', 'Sunit')
    await tap('Delete worker')
    await see(/₹800.00 is still due.*\s2 days of attendance go too, with their wages/)
    await tap('Delete')
    await see('No workers yet')
    expect(screen.queryByTestId('back', { includeHiddenElements: true })).toBeNull()
    await tap('Undo')
    await seeIn('worker-sunita', '₹800.00')
    expect(await disk.dump()).toEqual(before)
  })
})
