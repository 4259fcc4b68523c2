import { placeLink } from '@/domain/entries/links'
import { control, openApp, pickDay, screen, see, seeIn, tap, type } from '@/tests/support/app'
import { aCrop, aFarm, anAdjustment, anAttendance, anEntry, aWorker, rupees } from '@/tests/support/records'

const farm = aFarm()
const crop = aCrop({ farmId: farm.id })
const place = { farmId: farm.id, cropCycleId: crop.id }
const unused = { farms: [farm], cropCycles: [crop] }
const used = { ...unused, transactions: [anEntry(placeLink(place))] }

async function openFarm(records) {
  const app = await openApp({ records })
  await tap('Farms')
  await tap(/^North plot/)
  return app
}

test('a new farm leads on to its crop, which starts in the season of today', async () => {
  const { disk } = await openApp({ today: '2026-01-15' })
  await tap('Farms')
  await tap('Add farm')
  await type('Name', 'North plot')
  await type('Area', '२.५')
  await tap('hectare')
  await tap('Save')

  await tap('Add crop')
  await see('Rabi 2025–26')
  await type('Crop', 'Wheat')
  await type('Variety', 'Lokwan')
  await pickDay('Sowing date', '2025-11-20')
  await type('Expected yield', '12.5')
  await tap('Save')

  await seeIn('crop-card', 'Rabi 2025–26 · Growing')
  expect(await disk.dump()).toMatchObject({
    farms: [{ name: 'North plot', area: 2.5, areaUnit: 'hectare' }],
    cropCycles: [
      { crop: 'Wheat', variety: 'Lokwan', season: 'rabi', year: 2025, sowingDate: '2025-11-20', expectedYield: 12.5 },
    ],
  })
  await tap('Back')
  await seeIn('farm-card', '2.5 hectare')
})

test('bad input and a failed write each say so, and keep what was typed', async () => {
  const { disk } = await openApp()
  await tap('Farms')
  await tap('Add farm')
  await type('Name', 'North plot')
  await type('Area', '0')
  await tap('Save')
  await seeIn('complaint', 'Area: It must be more than 0')

  await type('Area', '2')
  disk.failWhen((sql) => sql.includes('INSERT INTO farms'))
  await tap('Save')
  await seeIn('complaint', 'Not saved')

  disk.failWhen(null)
  await tap('Save')
  expect(await disk.rows('farms')).toMatchObject([{ name: 'North plot', area: 2 }])
})

test('the card counts labour used in its expense, and shows it as a line of its own', async () => {
  const worker = aWorker()
  await openApp({
    records: { ...used, workers: [worker], attendance: [anAttendance({ workerId: worker.id, ...place })] },
  })
  await tap('Farms')

  await seeIn('crop-expense', '₹900.00')
  await seeIn('crop-labour', '₹400.00')
  await seeIn('crop-net', '−₹900.00')
})

test('an old farm shows its latest crops until asked, and offers their names again', async () => {
  const older = [2021, 2022, 2023, 2024].map((year) => aCrop({ farmId: farm.id, crop: 'Tur', year, status: 'closed' }))
  await openFarm({ farms: [farm], cropCycles: [...older, crop] })
  expect(screen.getAllByTestId('crop-card')).toHaveLength(3)

  await tap('Show earlier crops')
  expect(screen.getAllByTestId('crop-card')).toHaveLength(5)

  await tap('Add crop')
  await tap('Tur')
  expect(screen.getByDisplayValue('Tur')).toBeOnTheScreen()
})

test('a farm with entries is archived in place of being deleted, and can be brought back', async () => {
  const { disk } = await openFarm(used)
  const before = await disk.dump()
  await tap('Edit farm')
  await tap('Delete')
  await see('This farm cannot be deleted')
  await tap('Archive this farm')

  await see('Archived farms')
  expect(await disk.dump()).toEqual({ ...before, farms: [{ ...farm, archived: true }] })

  await tap(/^North plot/)
  await tap('Bring back')
  expect(await disk.dump()).toEqual(before)
})

test('deleting an unused farm asks first, leaves none of its screens, and can be undone', async () => {
  const { disk } = await openFarm(unused)
  const before = await disk.dump()
  await tap('Edit farm')
  await type('Name', 'Half-typed')
  await tap('Delete')
  await see('Delete “North plot”?')
  await tap('Delete')

  await see('No farms yet')
  expect(screen.queryAllByTestId('back', { includeHiddenElements: true })).toEqual([])
  expect(await disk.dump()).toMatchObject({ farms: [], cropCycles: [] })

  await tap('Undo')
  await control(/^North plot/)
  expect(await disk.dump()).toEqual(before)
})

test('a crop with entries says why it cannot be deleted, and an unused one goes', async () => {
  const { disk } = await openFarm({ ...used, cropCycles: [crop, aCrop({ farmId: farm.id, crop: 'Tur' })] })
  await tap(/^Soybean/)
  await tap('Edit crop')
  await tap('Delete')
  await see('This crop cannot be deleted')
  await tap('OK')
  await tap('Back')
  await tap('Back')

  await tap(/^Tur/)
  await tap('Edit crop')
  await tap('Delete')
  await tap('Delete')
  await see('Crop deleted')
  expect(await disk.rows('cropCycles')).toEqual([crop])
})

test('a new crop’s year follows its season until a year is typed', async () => {
  await openApp({ records: { farms: [farm] }, today: '2026-02-15' })
  for (const name of ['Farms', /^North plot/, 'Add crop', 'Zaid']) await tap(name)
  await see('Zaid 2026')
  await tap('Rabi')
  await see('Rabi 2025–26')
  await tap('Perennial')
  await see('Perennial 2026')
  await type('Year', '2024')
  await tap('Zaid')
  await see('Zaid 2024')
})

describe('money and labour that name a farm but no crop', () => {
  const bare = { farmId: farm.id, cropCycleId: null }
  const worker = aWorker()
  const records = {
    farms: [farm],
    workers: [worker, aWorker({ ...bare, kind: 'contract', dailyRatePaise: null, salaryPaise: rupees(1000) })],
    attendance: [anAttendance({ ...bare, workerId: worker.id })],
    workerAdjustments: [anAdjustment({ ...bare, workerId: worker.id })],
    transactions: [
      anEntry(placeLink(bare)),
      anEntry({ ...placeLink(bare), date: '2024-07-01', amountPaise: rupees(30) }),
      anEntry({ ...placeLink(bare), kind: 'income', category: 'cropSale', amountPaise: rupees(70) }),
    ],
  }

  test('are all on the card of a farm with no crop', async () => {
    await openApp({ records })
    await tap('Farms')
    await seeIn('farm-card', 'Expense with no crop₹2,030.00')
    await seeIn('farm-card', 'Income with no crop₹70.00')
  })

  test('are on the card for the crop’s season, and all on the farm’s page', async () => {
    const transactions = [...records.transactions, ...used.transactions]
    await openApp({ records: { ...records, cropCycles: [crop], transactions } })
    await tap('Farms')
    await seeIn('crop-expense', '₹500.00')
    await seeIn('expense-without-crop', '₹2,000.00')
    await tap(/^North plot/)
    await seeIn('expense-without-crop', '₹2,030.00')
  })
})
