import { fireEvent } from '@testing-library/react-native'

import { cropLink, placeLink } from '@/domain/entries/links'
import { openApp, pickDay, screen, see, seeIn, tap, type, wait, within } from '@/tests/support/app'
import { aCrop, aFarm, anAnimal, anEntry, rupees } from '@/tests/support/records'
const farm = aFarm()
const rabi = { farmId: farm.id, season: 'rabi' }
const spent = (cycle, amount, more = {}) => anEntry({ ...cropLink(cycle), amountPaise: rupees(amount), ...more })
const offered = () => within(screen.getByLabelText('Farm or animal')).getAllByRole('radio')

// A crop's card holds the word too, and comes after the button.
const tapExpense = () => fireEvent.press(screen.getAllByRole('button', { name: 'Expense' })[0])

async function addSeed(amount, date?) {
  tapExpense()
  await type('Amount', amount)
  await tap('Seed')
  if (date) await pickDay('Date', date)
  await tap('Save')
}

test('a farm’s card shows each open crop, and its Expense button starts on the one last used', async () => {
  const [wheat, mustard] = [aCrop({ ...rabi, crop: 'Wheat' }), aCrop({ ...rabi, crop: 'Mustard' })]
  const records = { farms: [farm], cropCycles: [wheat, mustard], transactions: [spent(wheat, 25_000)] }
  await openApp({ records, today: '2025-12-01' })
  await tap('Farms')
  await seeIn('farm-card', /Mustard · Rabi 2025–26Expense₹0.00.*Wheat · Rabi 2025–26Expense₹25,000.00Net−₹25,000.00/)

  await tap(/^North plot/)
  tapExpense()
  await seeIn('link', 'Wheat')
})

test('last year’s ₹22,000 reaches last year’s crop, which Compare offered to add', async () => {
  const soybean = aCrop({ farmId: farm.id, actualYield: 12 })
  await openApp({ records: { farms: [farm], cropCycles: [soybean], transactions: [spent(soybean, 30_000)] } })
  for (const name of ['Farms', 'Compare with earlier years', 'Add crop']) await tap(name)
  expect(screen.getByDisplayValue('Soybean')).toBeOnTheScreen()
  await see('Kharif 2024')
  await type('Actual yield', '10')
  for (const name of ['Save', 'Back', /^North plot/]) await tap(name)

  await addSeed('22000', '2024-07-01')
  await see('Which crop is this for?')
  await tap(/^Soybean · Kharif 2024/)
  await tap('Back')
  await tap('Compare with earlier years')
  await seeIn('cost-2024', '₹2,200')
  await seeIn('cost-2025', '₹2,500')
  await tap('kg')
  await seeIn('cost-2024', '₹22')
  await seeIn('yield-2025', '1,200')
})

test('backing out of the question saves nothing, and a crop that the farmer chose is not asked about', async () => {
  const wheat = aCrop({ ...rabi, crop: 'Wheat', sowingDate: '2025-11-05' })
  const cropCycles = [aCrop({ farmId: farm.id, status: 'closed' }), wheat]
  const { disk } = await openApp({ records: { farms: [farm], cropCycles }, today: '2025-11-10' })
  await tap('Farms')
  await tap(/^North plot/)
  await addSeed('900', '2025-10-28')
  await tap('Cancel')
  expect(await disk.rows('transactions')).toEqual([])

  await tap(/^Farm or animal/)
  await tap(/^North plot · Wheat/)
  await tap('Save')
  expect(await disk.rows('transactions')).toMatchObject([{ cropCycleId: wheat.id }])
})

test('the picker tells two onions apart, and a herd from its species, and puts what is not kept last', async () => {
  const cropCycles = [
    aCrop({ farmId: farm.id, crop: 'Tur', year: 2024, status: 'closed' }),
    ...['White', 'Red'].map((variety) => aCrop({ farmId: farm.id, crop: 'Onion', variety })),
  ]
  await openApp({
    records: { farms: [farm], cropCycles, animals: [anAnimal({ species: 'buffalo', name: null, count: 5 })] },
  })
  await tap('Expense')
  await tap(/^Farm or animal/)

  const rows = offered().map((row) => within(row).getAllByText(/./)[0].props.children)
  expect(rows.slice(0, 8)).toEqual([
    'No farm in particular',
    'North plot · Onion · Red',
    'North plot · Onion · White',
    'Buffalo (all)',
    'Buffalo',
    'North plot',
    'North plot · Tur',
    'Cow',
  ])
})

test('a second farm of one name gets a warning, and both then say what tells them apart', async () => {
  await openApp({ records: { farms: [farm] } })
  await tap('Farms')
  await tap('Add farm')
  await type('Name', 'north  plot')
  await seeIn('namesakes', 'North plot · 2 acre')
  await type('Area', '2')
  await tap('Save')
  await tap('Back')
  await see('2 acre · No. 1')
  await see('2 acre · No. 2')
})

test('archiving a farm from its form keeps the name just typed', async () => {
  const link = placeLink({ farmId: farm.id, cropCycleId: null })
  const { disk } = await openApp({ records: { farms: [farm], transactions: [anEntry(link)] } })
  for (const name of ['Farms', /^North plot/, 'Edit farm']) await tap(name)
  await type('Name', 'Old well')
  await tap('Delete')
  await tap('Archive this farm')

  await see('“Old well” is archived')
  expect(await disk.rows('farms')).toEqual([{ ...farm, name: 'Old well', archived: true }])
})

test.each([
  [['Add farm'], 'Name', 'Farm'],
  [[/^North plot/, 'Add crop'], 'Crop', 'Crop'],
])('a half-filled form behind %p survives the app being killed', async (taps, label, name) => {
  const app = await openApp({ records: { farms: [farm] } })
  for (const one of ['Farms', ...taps]) await tap(one)
  await type(label, 'Half-typed')
  await wait(1000)
  await app.restart()
  await seeIn('draft', name)
  await tap('Continue')
  expect(screen.getByDisplayValue('Half-typed')).toBeOnTheScreen()
})

test('the crop form says which of two farms of one name it is for', async () => {
  await openApp({ records: { farms: [farm, aFarm({ name: farm.name, note: 'By the canal' })] } })
  for (const name of ['Farms', /By the canal/, 'Add crop']) await tap(name)
  await see('North plot · By the canal')
})
