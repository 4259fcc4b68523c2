import { control, openApp, pickDay, screen, see, seeIn, setToday, tap, type, wait, within } from '@/tests/support/app'
import { aCrop, aFarm, anAttendance, aWorker, rupees, TODAY } from '@/tests/support/records'
import { mark, row, saved } from '@/tests/support/sheet'

const YESTERDAY = '2025-07-09'
const workers = [
  aWorker({ id: 'asha', name: 'Asha', dailyRatePaise: rupees(400) }),
  aWorker({ id: 'babu', name: 'Babu', dailyRatePaise: rupees(500) }),
  aWorker({ id: 'chanda', name: 'Chanda', dailyRatePaise: rupees(300) }),
]
const land = { farms: [aFarm({ id: 'north' })], cropCycles: [aCrop({ id: 'soy', farmId: 'north' })] }

async function openSheet(records = {}) {
  const app = await openApp({ records: { workers, ...records } })
  await tap('Attendance')
  return app
}

const statusOf = (id) => within(row(id)).getByRole('radio', { checked: true })

async function setWage(amount) {
  await tap('Day’s wage')
  await type('Amount', amount)
  await tap('OK')
}

test('marking a present worker absent leaves one row, and earnings drop by the daily rate', async () => {
  const { disk } = await openApp({
    records: {
      workers: workers.slice(0, 1),
      attendance: [
        anAttendance({ id: 'first', workerId: 'asha' }),
        anAttendance({ workerId: 'asha', date: YESTERDAY }),
      ],
    },
  })
  await see('₹800')
  await tap('Attendance')
  expect(statusOf('asha')).toHaveAccessibleName('Present')
  await mark('asha', 'Absent')
  await tap('Save')

  await see('₹400')
  expect(screen.queryByText('₹800')).toBeNull()
  expect((await disk.rows('attendance')).filter(({ date }) => date === TODAY)).toMatchObject([
    { id: 'first', status: 'absent' },
  ])
})

test('a fresh crew is priced as it is marked, saved with a row each, and can be undone', async () => {
  const { disk } = await openSheet(land)
  expect(statusOf('asha')).toHaveAccessibleName('Absent')
  await tap('Weeding')
  await tap('Farm and crop')
  await tap(/North plot · Soybean/)
  await mark('asha', 'Present')
  await mark('babu', 'Half day')
  await seeIn('mark-babu', '₹250 · Weeding')
  await seeIn('crew-place', 'North plot · Soybean')
  await seeIn('wage-bill', '1 full, 1 halfWages ₹650')
  await tap('Save')
  expect(await saved(disk)).toEqual(['asha present weeding soy', 'babu half weeding soy', 'chanda absent'])

  await tap('Undo')
  expect(await saved(disk)).toEqual([])
})

test('two crews are marked in one visit, and the first moves only when asked', async () => {
  const { disk } = await openSheet()
  await tap('Weeding')
  await mark('asha', 'Present')
  await tap('Spraying')
  await tap(/Only those I mark next/)
  await setWage('600')
  await mark('babu', 'Present')
  await tap('Sowing')
  await see('Also the 2 already marked')
  await see('The wage set for the earlier work will not apply to the new work.')
  await tap('Cancel')
  await tap('Save')
  expect(await saved(disk)).toEqual(['asha present weeding', 'babu present spraying 600', 'chanda absent'])
})

test('two crews are marked in two visits', async () => {
  const { disk } = await openSheet()
  await tap('Weeding')
  await mark('asha', 'Present')
  await tap('Save')
  await tap('Attendance')
  await mark('babu', 'Present')
  await tap('Spraying')
  await tap(/Also the 1 marked just now/)
  await tap('Save')
  expect(await saved(disk)).toEqual(['asha present weeding', 'babu present spraying', 'chanda absent'])
})

test('a wage and another category chosen after the marks are offered to them, with the resulting bill', async () => {
  const { disk } = await openSheet()
  await tap('Spraying')
  await tap('All present')
  await setWage('600')
  await see('Total wages will be ₹1,800.')
  await tap(/Also the 3 marked for Spraying/)
  await seeIn('wage-bill', '₹1,800')
  await tap('Weeding')
  await tap(/Also the 3 marked for Spraying/)
  await seeIn('wage-bill', '₹1,200')
  await tap('Save')
  expect(await saved(disk)).toEqual(['asha present weeding', 'babu present weeding', 'chanda present weeding'])
})

describe('"Same as last time"', () => {
  const cropCycles = [...land.cropCycles, aCrop({ id: 'wheat', farmId: 'north', crop: 'Wheat', season: 'rabi' })]
  const worked = (workerId, fields) =>
    anAttendance({ workerId, date: YESTERDAY, farmId: 'north', cropCycleId: 'soy', ...fields })

  test.each([
    [/Also the 2 marked for Weeding/, ['asha present harvesting wheat 600', 'babu present harvesting wheat 600']],
    [/Only those I mark next/, ['asha present weeding soy', 'babu present weeding soy']],
    ['Cancel', ['asha absent', 'babu absent']],
  ])('asks about a work, crop and wage that were just chosen: %s', async (answer, rows) => {
    const { disk } = await openSheet({ ...land, cropCycles, attendance: [worked('asha'), worked('babu')] })
    for (const name of ['Harvesting', 'North plot · Soybean', /North plot · Wheat/]) await tap(name)
    await setWage('600')
    await tap('Same as last time')
    await see(/^Harvesting · North plot · Wheat.*₹600.*: for whom/)
    await see('Total wages will be ₹1,200.')
    await tap(answer)
    await mark('chanda', 'Present')
    await tap('Save')
    expect(await saved(disk)).toEqual([...rows, 'chanda present harvesting wheat 600'])
  })

  test('asks nothing while nothing is chosen, also when two crews are caught up day by day', async () => {
    const date = '2025-07-08'
    const attendance = [worked('asha', { date }), worked('babu', { date, categoryId: 'sowing' })]
    const { disk } = await openSheet({ ...land, attendance })
    for (const name of ['Earlier', 'Same as last time', 'Later', 'Save, then change the date']) await tap(name)
    await tap('Same as last time')
    expect(screen.queryByText(/for whom/)).toBeNull()
    await tap('Save')
    expect(await saved(disk)).toEqual(['asha present weeding soy', 'babu present sowing soy', 'chanda absent'])
  })
})

test('the wage last used for a category is offered, and applies only when tapped', async () => {
  const earlier = anAttendance({ workerId: 'asha', date: YESTERDAY, categoryId: 'spraying', ratePaise: rupees(650) })
  await openSheet({ attendance: [earlier] })
  await tap('Spraying')
  await mark('asha', 'Present')
  await seeIn('wage-bill', '₹400')
  await tap('Use ₹650, as last time')
  await tap(/Also the 1 marked/)
  await seeIn('wage-bill', '₹650')
})

test.each([
  ['a row', ['Attendance', 'Babu']],
  ['the day form', ['Workers', 'Month sheet', 'Babu · 10 Jul · Present']],
])('the wage last used is offered in %s too', async (_, way) => {
  const earlier = anAttendance({ workerId: 'asha', date: YESTERDAY, categoryId: 'spraying', ratePaise: rupees(650) })
  await openApp({ records: { workers, attendance: [earlier, anAttendance({ workerId: 'babu' })] } })
  for (const name of way) await tap(name)
  await tap('Spraying')
  await tap('Use ₹650, as last time')
  await seeIn('day-pay', '₹650.00')
})

test('tapping a row changes that one person’s work and wage, and refuses a wage that is unclear', async () => {
  const { disk } = await openSheet()
  await tap('Weeding')
  await tap('All present')
  await tap('Babu')
  await tap('Spraying')
  await type('Day’s wage', '5,50')
  await tap('OK')
  await see(/The comma is unclear/)
  await type('Day’s wage', '550')
  await seeIn('day-pay', '₹550.00')
  await tap('OK')
  await tap('Save')
  expect(await saved(disk)).toEqual(['asha present weeding', 'babu present spraying 550', 'chanda present weeding'])
})

test('saving worked rows with no category says so, and writes nothing', async () => {
  const { disk } = await openSheet()
  await mark('asha', 'Present')
  await tap('Save')
  await seeIn('complaint', 'Tap the work at the top')
  expect(await saved(disk)).toEqual([])
  await tap('Sowing')
  await tap('Save')
  expect(await saved(disk)).toContain('asha present sowing')
})

test('changing the date with unsaved marks asks first, and can stay, save or drop them', async () => {
  const { disk } = await openSheet()
  expect(await control('Later')).toBeDisabled()
  await tap('Weeding')
  await mark('asha', 'Present')
  await tap('Earlier')
  await tap('Stay here')
  await seeIn('sheet-date', 'Today')

  await tap('Earlier')
  await tap('Save, then change the date')
  await seeIn('sheet-date', 'Wed, 9 Jul')
  expect(screen.queryByText('Undo')).toBeNull()
  expect(await saved(disk)).toContain('asha present weeding')

  await mark('babu', 'Present')
  await pickDay('Attendance', '2025-05-20')
  await tap('Change the date without saving')
  await mark('chanda', 'Half day')
  await tap('Sowing')
  await tap('Save')
  await see(/^Attendance saved for 20 May 2025/)
  expect(await saved(disk, YESTERDAY)).toEqual([])
  expect(await saved(disk, '2025-05-20')).toEqual(['asha absent', 'babu absent', 'chanda half sowing'])
})

test('a new labourer and a new category are added without losing marks', async () => {
  const { disk } = await openSheet()
  await mark('asha', 'Present')
  await tap('More')
  await tap('New')
  await type('Name of the work', 'Cotton picking')
  await tap('Add')
  await tap('Add worker')
  await type('Name', 'Deva')
  await type('Daily rate', '350')
  await tap('Save')

  const deva = (await disk.rows('workers')).find(({ name }) => name === 'Deva')
  await mark(deva.id, 'Present')
  await seeIn('mark-asha', 'Cotton picking')
  await seeIn('wage-bill', '2 at workWages ₹750')
})

test('marks survive a kill, and keep their date on the next day', async () => {
  const app = await openSheet()
  await tap('Weeding')
  await mark('asha', 'Half day')
  await wait(300)
  await setToday('2025-07-11')
  await app.restart()
  await tap('Attendance')
  await see('This was not saved yet')
  await seeIn('sheet-date', 'Thu, 10 Jul')
  await tap('Save')
  expect(await saved(app.disk)).toContain('asha half weeding')
  expect(await app.disk.memory.all('SELECT * FROM drafts')).toEqual([])
})

test('past midnight an untouched sheet moves to the new day, and a marked one stays', async () => {
  await openSheet()
  await setToday('2025-07-11')
  await wait()
  await seeIn('sheet-date', 'Today')
  await mark('asha', 'Present')
  await setToday('2025-07-12')
  await seeIn('sheet-date', 'Fri, 11 Jul')
})

test('a sheet with work chosen but no marks moves on at midnight, without the day’s work and wage', async () => {
  const { disk } = await openSheet()
  await tap('Weeding')
  await setWage('600')
  await mark('asha', 'Present')
  await mark('asha', 'Absent')
  await setToday('2025-07-11')
  await wait()
  await mark('babu', 'Present')
  await tap('Sowing')
  await tap('Save')
  expect(await saved(disk, '2025-07-11')).toContain('babu present sowing')
})

test('a failed write says so and keeps the marks', async () => {
  const { disk } = await openSheet()
  await tap('Weeding')
  await tap('All present')
  disk.failWhen((sql) => sql.includes('INSERT INTO attendance'))
  await tap('Save')
  await seeIn('complaint', 'Not saved')
  expect(await saved(disk)).toEqual([])
  disk.failWhen(null)
  await tap('Save')
  expect(await saved(disk)).toHaveLength(3)
})

test('someone who left is not listed, but a day saved for them shows in the bill and can be corrected', async () => {
  const left = aWorker({ id: 'left', name: 'Ganpat', endDate: YESTERDAY })
  await openSheet({ workers: [...workers, left], attendance: [anAttendance({ workerId: 'left' })] })
  await mark('asha', 'Present')
  expect(screen.queryByTestId('mark-left')).toBeNull()
  await seeIn('wage-bill', '2 at workWages ₹800')
  await tap(/Ganpat/)
  await tap('Absent')
  await tap('Save')
  await seeIn('wage-bill', '1 at workWages ₹400')
})

test('an archived category shows in its past row, and is not offered', async () => {
  const workCategories = [{ id: 'ginning', name: 'Ginning', archived: true }]
  await openSheet({ workCategories, attendance: [anAttendance({ workerId: 'asha', categoryId: 'ginning' })] })
  await seeIn('mark-asha', 'Ginning')
  expect(screen.queryByRole('radio', { name: 'Ginning' })).toBeNull()
})

test('a long list can be searched without losing marks, and namesakes are told apart', async () => {
  const many = Array.from({ length: 12 }, (_, index) => aWorker({ name: `Worker ${index}` }))
  await openSheet({ workers: [...workers, ...many, aWorker({ id: 'other', name: 'Asha', note: 'Wadi' })] })
  await seeIn('mark-other', 'Asha · Wadi')
  await mark('asha', 'Present')
  await tap('Search')
  await type('Search', 'CHAN')
  expect(screen.getAllByTestId(/^mark-/)).toHaveLength(1)
  await mark('chanda', 'Present')
  await seeIn('wage-bill', '2 at workWages ₹700')
})

describe('the month sheet', () => {
  async function openMonth(attendance) {
    const app = await openApp({ records: { workers, attendance } })
    await tap('Workers')
    await tap('Month sheet')
    return app
  }

  test('gives days, wages and heads up to today, and follows a corrected day', async () => {
    const { disk } = await openMonth([
      anAttendance({ workerId: 'asha', date: YESTERDAY }),
      anAttendance({ workerId: 'asha', status: 'half' }),
      anAttendance({ workerId: 'babu', date: '2025-06-30' }),
    ])
    await seeIn('month-asha', '1.5 days₹600')
    expect(screen.queryByRole('button', { name: /11 Jul/ })).toBeNull()

    await tap('Babu · 9 Jul · Not marked')
    await tap('Present')
    expect(await control('Weeding')).toBeChecked()
    await type('Day’s wage', '450')
    await tap('Save')
    await seeIn(`heads-${YESTERDAY}`, '2')
    expect(within(screen.getByTestId('toast-strip')).getByText('Undo')).toBeOnTheScreen()
    await seeIn('month-total', '2.5 daysWages ₹1,050')
    expect(await saved(disk, YESTERDAY)).toEqual(['asha present weeding', 'babu present weeding 450'])

    await tap('Earlier')
    await control('Babu · 30 Jun · Present')
  })

  test('opens a forgotten day from its heading', async () => {
    await openMonth([anAttendance({ workerId: 'asha', date: '2025-07-07' })])
    await tap('Tue 8 Jul')
    await tap('Same as last time')
    await tap('Save')
    await control('Asha · 8 Jul · Present')
    await control('Babu · 8 Jul · Absent')
  })
})

test('work categories are added, renamed, archived and brought back', async () => {
  const { disk } = await openSheet()
  await tap('Work categories')
  await tap('Add a work category')
  await tap('Add')
  await see('Fill this in')
  await type('Name of the work', 'Watering')
  await tap('Add')

  await tap('Watering')
  await tap(/Rename/)
  await type('Name of the work', ' sowing')
  await tap('Save')
  await see('This name is already in the list')
  await type('Name of the work', 'Drip work')
  await tap('Save')

  const drip = async () => (await disk.rows('workCategories')).find(({ name }) => name === 'Drip work')
  await tap('Drip work')
  await tap(/^Archive/)
  expect(await drip()).toMatchObject({ archived: true })
  await tap('Drip work')
  await tap(/Bring back/)
  expect(await drip()).toMatchObject({ archived: false })
})
