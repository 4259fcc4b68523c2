import { fireEvent } from '@testing-library/react-native'

import { control, openApp, screen, see, seeIn, tap, type, wait } from '@/tests/support/app'
import {
  aCrop,
  aFarm,
  aGang,
  anAdjustment,
  anAttendance,
  aPayment,
  aWork,
  aWorker,
  rupees,
  TODAY,
} from '@/tests/support/records'
import { mark, saved, savedPieces } from '@/tests/support/sheet'

const YESTERDAY = '2025-07-09'
const asha = aWorker({ id: 'asha', name: 'Asha' })
const babu = aWorker({ id: 'babu', name: 'Babu', dailyRatePaise: rupees(500) })
const gang = aGang({ id: 'gang' })
const picking = aWork({ id: 'picking', name: 'Picking', ratePaise: rupees(10), unit: 'kg' })
const kilos = (workerId, quantity, fields = {}) =>
  anAdjustment({
    workerId,
    quantity,
    unit: 'kg',
    ratePaise: rupees(10),
    amountPaise: rupees(quantity * 10),
    categoryId: 'picking',
    ...fields,
  })

async function tapAll(...names) {
  for (const name of names) await tap(name)
}

async function openSheet(records = {}) {
  const app = await openApp({ records: { workers: [asha, babu], workCategories: [picking], ...records } })
  await tap('Attendance')
  return app
}

describe('a gang', () => {
  test('is added with its terms, counted on its line, skipped by "All present", and corrected from its ledger', async () => {
    const { disk } = await openSheet({ workers: [asha] })
    await tap('Add worker')
    await type('Name', 'Gangubai')
    await tap('Leads a gang')
    await type('Rate per head', '250')
    await type('Men’s rate', '400')
    await type('Commission', '1,0')
    await type('Fare', '300')
    await tap('Save')
    await see(/^The comma is unclear/)
    await type('Commission', '10')
    await tapAll('For each head', 'Save', 'Weeding', 'All present')
    await seeIn('wage-bill', '1 at workWages ₹400')
    await type('Gangubai · Women', '14')
    await type('Gangubai · Men', '2')
    await seeIn('wage-bill', '17 at workWages ₹5,160')
    await tapAll('Save', 'Workers', 'Month sheet')
    await control('Gangubai · 10 Jul · 16 people')
    await seeIn(`heads-${TODAY}`, '17')
    await seeIn('month-total', '17 daysWages ₹5,160')

    await tapAll('Back', 'Pay day')
    await see('Weeding · 16 people · Not paid yet')
    await tapAll('Back', /Gangubai/)
    await see(/14 people × ₹250/)
    expect(screen.queryByText(/extra/i)).toBeNull()
    await tap(/Commission/)
    expect(screen.queryByText('Absent')).toBeNull()
    await type('Women', '11.5')
    await seeIn('day-pay', '₹4,110.00')
    await tap('Save')
    expect((await savedPieces(disk)).map((line) => line.replace(/^\S+ /, ''))).toEqual([
      'weeding women 11.5 person ₹2875',
      'weeding men 2 person ₹800',
      'weeding commission ₹135',
      'weeding fare ₹300',
    ])
  })

  test('keeps bad heads with a message on its line, and loses no other mark', async () => {
    const { disk } = await openSheet({ workers: [asha, gang] })
    await tap('Weeding')
    await mark('asha', 'Present')
    await type('Gangubai · Women', '14.3')
    await tap('Save')
    await seeIn('mark-gang', 'Write how many came')
    expect(await saved(disk)).toEqual([])
    await type('Gangubai · Women', '14')
    await tap('Save')
    expect(await saved(disk)).toEqual(['asha present weeding', 'gang absent'])
  })
})

describe('picking', () => {
  test('takes a quantity on each line, earns no day’s wage, and reopens for correcting', async () => {
    const { disk } = await openSheet()
    await tapAll('All present', 'More', /^Picking/)
    await seeIn('crew-wage', '₹10 per kg')
    await type('Asha · kg', '12.5')
    fireEvent(screen.getByLabelText('Asha · kg'), 'focus')
    await tap('Plus')
    await type('Asha · kg', `${screen.getByLabelText('Asha · kg').props.value}14`)
    await type('Babu · kg', '30')
    await seeIn('wage-bill', '2 people · 56.5 kgWages ₹565')
    await tap('Save')
    expect(await saved(disk)).toEqual(['asha absent', 'babu absent'])

    await tap('Attendance')
    await seeIn('mark-asha', '₹265 · 26.5 kg · Picking')
    await type('Asha · kg', '27')
    await type('Babu · kg', '')
    await tap('Save')
    expect(await savedPieces(disk)).toEqual(['asha picking 27 kg ₹270'])
  })

  test.each([
    [/only the quantity/, 'asha absent'],
    [/pay both/, 'asha present weeding'],
  ])('asks about a day’s wage as well: %s', async (answer, row) => {
    const { disk } = await openSheet({ attendance: [anAttendance({ workerId: 'asha' })] })
    await tapAll('More', /^Picking/)
    await type('Asha · kg', '20')
    await tap('Save')
    await see('Total wages will be ₹600.')
    await tap(answer)
    expect(await saved(disk)).toContain(row)
    expect(await savedPieces(disk)).toEqual(['asha picking 20 kg ₹200'])
  })

  test('of version 1, with no work named, is on the sheet and the month sheet, and keeps its note when corrected', async () => {
    const old = kilos('asha', 42.5, { id: 'old', categoryId: null, note: 'Second round' })
    const { disk } = await openSheet({ workerAdjustments: [old] })
    await seeIn('wage-bill', '1 person · 42.5 kgWages ₹425')
    await type('Asha · kg', '45')
    await tapAll('Save', 'Workers', 'Month sheet', 'Asha · 10 Jul · 45 kg')
    await type('Rate', '')
    await tap('Save')
    await see('The rate is missing')
    await type('Rate', '11')
    await tap('Save')
    expect(await disk.rows('workerAdjustments')).toEqual([
      { ...old, quantity: 45, ratePaise: rupees(11), amountPaise: rupees(495) },
    ])
    await tapAll('Asha · 10 Jul · 45 kg', 'Remove this quantity', 'Save')
    expect(await disk.rows('workerAdjustments')).toEqual([])
  })

  test('goes by its own name in the ledger and in its form', async () => {
    await openApp({ records: { workers: [asha], workCategories: [picking], workerAdjustments: [kilos('asha', 37.5)] } })
    await tapAll('Workers', /Asha/, /37.5 kg × ₹10/)
    await control('Delete')
    expect(screen.getAllByRole('heading', { name: 'Picking' })).toHaveLength(1)
    expect(screen.queryByText(/extra/i)).toBeNull()
  })
})

test('a work’s usual pay is set in its list or from the sheet, applies when chosen, and leaves saved days alone', async () => {
  const { disk } = await openSheet({
    attendance: [anAttendance({ workerId: 'asha', date: YESTERDAY, categoryId: 'spraying' })],
  })
  await tapAll('Work categories', 'Spraying', /Usual pay/)
  await type('Amount', '600')
  await tapAll('OK', 'Back', 'Spraying')
  await seeIn('crew-wage', '₹600 a day')
  await mark('asha', 'Present')
  await tapAll('Harvesting', /Only those I mark next/, 'Day’s wage', 'By quantity', 'OK')
  await see('Fill this in')
  await type('Rate', '8')
  await tap('OK')
  await type('Babu · kg', '50')
  await tap('Save')
  expect(await saved(disk, YESTERDAY)).toEqual(['asha present spraying'])
  expect(await saved(disk)).toEqual(['asha present spraying 600', 'babu absent'])
  expect(await savedPieces(disk)).toEqual(['babu harvesting 50 kg ₹400'])
  expect(await disk.rows('workCategories')).toContainEqual(
    expect.objectContaining({ id: 'harvesting', ratePaise: rupees(8), unit: 'kg' }),
  )
})

test('a day of two works prices each half by itself, is two lines of the ledger, and Half day takes the second away', async () => {
  const { disk } = await openSheet({
    farms: [aFarm({ id: 'north' })],
    cropCycles: [aCrop({ id: 'soy', farmId: 'north' }), aCrop({ id: 'cotton', farmId: 'north', crop: 'Cotton' })],
    attendance: [
      anAttendance({
        workerId: 'asha',
        categoryId: 'spraying',
        farmId: 'north',
        cropCycleId: 'soy',
        ratePaise: rupees(600),
      }),
    ],
  })
  await tapAll('Asha', 'Add a second work', 'OK')
  await see('Choose one')
  await tapAll('Weeding', /^Farm and crop: No farm/, /North plot · Cotton/)
  await seeIn('day-pay', '₹500.00')
  await tap('OK')
  await seeIn('mark-asha', '₹500 · Spraying + Weeding · Cotton')
  await tap('Save')
  expect(await saved(disk)).toContain('asha present spraying soy 600 + weeding cotton')

  await tapAll('Workers', /Asha/)
  await see('Spraying · Half day')
  await tapAll(/Weeding · Second half/, 'Half day', 'Save')
  expect(await saved(disk)).toContain('asha half spraying soy 600')
})

test('"All present" marks only those whom the search shows', async () => {
  const workers = Array.from({ length: 14 }, (_, index) =>
    aWorker({ name: index < 2 ? `Sita ${index}` : `Ram ${index}` }),
  )
  await openSheet({ workers })
  await tapAll('Weeding', 'Search')
  await type('Search', 'sita')
  await tap('All present')
  await seeIn('wage-bill', '2 at workWages ₹800')
})

test.each([
  ['Leave them out', '1 at workWages ₹400'],
  ['Mark them too', '2 at workWages ₹900'],
  ['Cancel', '0 at workWages ₹0'],
])('"All present" asks about someone who had not joined: %s', async (answer, bill) => {
  await openSheet({ workers: [asha, { ...babu, startDate: TODAY }] })
  await tapAll('Earlier', 'All present')
  await see('Babu · Since 10 Jul 2025')
  await tap(answer)
  await seeIn('wage-bill', bill)
})

test('"All present" asks nothing when nobody had joined', async () => {
  await openSheet({ workers: [asha, babu].map((worker) => ({ ...worker, startDate: TODAY })) })
  await tapAll('Earlier', 'All present')
  await seeIn('wage-bill', '2 at work')
})

test('another date opens on its own work and wage, or on none', async () => {
  await openSheet({
    attendance: [anAttendance({ workerId: 'asha', date: YESTERDAY, categoryId: 'harvesting', ratePaise: rupees(600) })],
  })
  await tapAll('Sowing', 'Earlier')
  expect(await control('Harvesting')).toBeChecked()
  await seeIn('crew-wage', '₹600 a day')
  await tap('Later')
  await seeIn('sheet-columns', 'Worker')
  await seeIn('crew-wage', 'Day’s wage')
})

test('marking Absent on a day that has been paid asks, with the new balance', async () => {
  const { disk } = await openSheet({
    attendance: [anAttendance({ workerId: 'asha' })],
    workerPayments: [aPayment({ workerId: 'asha', amountPaise: rupees(400) })],
  })
  await mark('asha', 'Absent')
  await tap('Save')
  await see('Asha will be left with an advance of ₹400.00.')
  await tap('Cancel')
  expect(await saved(disk)).toEqual(['asha present weeding'])
  await tapAll('Save', 'Change it anyway')
  expect(await saved(disk)).toContain('asha absent')
})

test('a whole date is cleared back to "not marked", and Undo brings it back', async () => {
  const { disk } = await openSheet({
    attendance: [anAttendance({ workerId: 'asha' })],
    workerAdjustments: [kilos('babu', 30)],
  })
  const before = await disk.dump()
  await tap('Clear date')
  await see(/wages of ₹700 are taken off/)
  await tap('Clear the attendance')
  expect([...(await saved(disk)), ...(await savedPieces(disk))]).toEqual([])
  await tap('Undo')
  expect(await disk.dump()).toEqual(before)
})

test('a day before the crop that the app chose was sown asks which crop is meant', async () => {
  const crop = (id, sowingDate, fields) => aCrop({ id, farmId: 'north', sowingDate, ...fields })
  const { disk } = await openSheet({
    farms: [aFarm({ id: 'north' })],
    cropCycles: [crop('moong', '2025-04-05', { crop: 'Moong', season: 'zaid' }), crop('soy', TODAY)],
    attendance: [anAttendance({ workerId: 'asha', farmId: 'north', cropCycleId: 'soy' })],
  })
  await tapAll('Earlier', 'Harvesting')
  await seeIn('crew-place', 'North plot · Soybean')
  await mark('babu', 'Present')
  await tapAll('Save', /Moong/)
  expect(await saved(disk, YESTERDAY)).toContain('babu present harvesting moong')
})

test('a draft of version 1 opens with its marks, on the sheet and for one day, and keeps that day’s piece work', async () => {
  const app = await openApp({
    records: { workers: [asha, babu], workCategories: [picking], workerAdjustments: [kilos('asha', 5)] },
  })
  const work = { categoryId: 'sowing', farmId: null, cropCycleId: null }
  const crew = { ...work, ratePaise: rupees(600) }
  const drafts = [
    [['Attendance', null], { date: TODAY, crew, changes: [['asha', { ...crew, status: 'half' }]] }],
    [
      ['MarkForm', { workerId: 'babu', date: YESTERDAY }],
      { ...work, ratePaise: '550', status: 'present', date: YESTERDAY },
    ],
  ]
  for (const draft of drafts)
    await app.disk.memory.run(
      'INSERT INTO drafts (key, json) VALUES (?, ?)',
      draft.map((part) => JSON.stringify(part)),
    )
  await app.restart()
  await tap('Attendance')
  await seeIn('crew-wage', '₹600 a day')
  await seeIn('mark-asha', '₹350 · 5 kg · Sowing + Picking')
  await tapAll('Save', /pay both/)
  await wait(6000)
  await tapAll('Continue', 'Save')
  expect(await saved(app.disk)).toContain('asha half sowing 600')
  expect(await savedPieces(app.disk)).toEqual(['asha picking 5 kg ₹50'])
  expect(await saved(app.disk, YESTERDAY)).toEqual(['babu present sowing 550'])
})

test('a seeded work that is renamed to its English name in Marathi shows that name', async () => {
  await openApp({ language: 'mr', records: { workers: [asha] } })
  await tapAll('हजेरी', 'कामाचे प्रकार', 'खुरपणी', /^नाव बदला/)
  await type('कामाचे नाव', 'Weeding')
  await tap('सेव्ह करा')
  await control('Weeding')
  expect(screen.queryByText('खुरपणी')).toBeNull()
})

test('typed weights survive a kill, as they were typed', async () => {
  const app = await openSheet()
  await tapAll('More', /^Picking/)
  await type('Asha · kg', '12.5+')
  await wait(300)
  await app.restart()
  await tap('Attendance')
  expect(screen.getByLabelText('Asha · kg').props.value).toBe('12.5+')
})
