import { fireEvent } from '@testing-library/react-native'

import { animalLink, placeLink, speciesLink } from '@/domain/entries/links'
import { control, openApp, pickDay, screen, see, seeIn, setToday, tap, type, wait } from '@/tests/support/app'
import { aCrop, aFarm, anAnimal, anEntry, aWorker, rupees, TODAY } from '@/tests/support/records'

const farm = aFarm()
const crop = aCrop({ farmId: farm.id })
const cow = anAnimal()
const land = { farms: [farm], cropCycles: [crop], animals: [cow] }
const cropLink = placeLink({ farmId: farm.id, cropCycleId: crop.id })
const seed = anEntry({ ...cropLink, amountPaise: rupees(3000) })
const fertilizer = anEntry({ category: 'fertilizer', amountPaise: rupees(1500), date: '2025-06-20', note: 'Urea' })

async function fillExpense(amount, category) {
  await tap('Expense')
  await type('Amount', amount)
  await tap(category)
}

async function deleteEntry(name) {
  await tap(name)
  await tap('Delete')
  await see('Delete this entry?')
  await tap('Delete')
}

test('two expenses on a new farm’s crop show on its card as its expense and net', async () => {
  await openApp()
  await tap('Create your first farm')
  await type('Name', 'North plot')
  await type('Area', '2')
  await tap('Save')
  await tap('Add crop')
  await type('Crop', 'Soybean')
  await tap('Save')
  await tap('Back')
  for (const [amount, category] of [
    ['3000', 'Seed'],
    ['1500', 'Fertilizer'],
  ]) {
    await fillExpense(amount, category)
    await control('Farm or animal: North plot · Soybean · Kharif 2025')
    await tap('Save')
  }
  await tap('Farms')
  await seeIn('farm-card', '2 acre')
  await seeIn('crop-expense', '₹4,500.00')
  await seeIn('crop-net', '−₹4,500.00')
})

describe('the entry form', () => {
  test('starts on last year’s crop once that is added, and asks which crop is meant for this year’s date', async () => {
    const { disk } = await openApp({ records: land })
    for (const name of ['Farms', /^North plot/, 'Add crop', 'Soybean']) await tap(name)
    await type('Year', '2024')
    for (const name of ['Save', 'Back', 'Home', 'Expense']) await tap(name)
    await control('Farm or animal: North plot · Soybean · Kharif 2024')
    await type('Amount', '900')
    for (const name of ['Seed', 'Save']) await tap(name)
    await see(/was a crop of an earlier year/)
    await tap(/^Soybean · Kharif 2025/)
    expect(await disk.rows('transactions')).toMatchObject([{ cropCycleId: land.cropCycles[0].id }])
  })

  test('a first expense needs no farm, and a double tap saves it once', async () => {
    const { disk } = await openApp()
    await fillExpense('१,२५०.5', 'Seed')
    await see('₹1,250.50')
    const save = await control('Save')
    fireEvent.press(save)
    fireEvent.press(save)
    await seeIn('home-net', '−₹1,250.50')
    expect(await disk.rows('transactions')).toMatchObject([{ scope: 'general', amountPaise: 125050, date: TODAY }])
  })

  test('a milk sale takes its animal, quantity and unit, and the next starts with that animal', async () => {
    const { disk } = await openApp({ records: land })
    await tap('Income')
    await type('Amount', '480')
    await tap(/^Farm or animal/)
    await tap(/^Gauri/)
    await tap('Milk')
    await type('Quantity', '12.5')
    await tap('litre')
    await pickDay('Date', '2025-07-08')
    await tap('Save')
    await seeIn('home-livestock', '₹480')
    await see('8 Jul 2025 · Gauri · 12.5 litre')
    expect(await disk.rows('transactions')).toMatchObject([{ ...animalLink(cow), kind: 'income', quantity: 12.5 }])
    await tap('Income')
    await control('Farm or animal: Gauri')
  })

  test('changing the link or kind drops an unfitting category and keeps the rest', async () => {
    const { disk } = await openApp({ records: land })
    await fillExpense('900', 'Seed')
    await type('Note', 'Market')
    await tap(/^Farm or animal/)
    await tap(/^North plot · Soybean/)
    expect(await control('Seed')).toBeChecked()
    await tap(/^Farm or animal/)
    await tap(/^Goat/)
    await tap('Save')
    await seeIn('complaint', 'Category: Choose one')
    await tap('Income')
    await tap('Manure')
    await tap('Save')
    expect(await disk.rows('transactions')).toMatchObject([
      { ...speciesLink('goat'), kind: 'income', category: 'manure', amountPaise: 90000, note: 'Market' },
    ])
  })

  test('a stray tap during a slow save leaves no draft of the saved entry', async () => {
    const { disk } = await openApp()
    await fillExpense('500', 'Seed')
    await wait(1000)
    disk.slowWhen((sql) => sql.includes('INSERT INTO transactions'))
    await tap('Save')
    await tap('Fertilizer')
    await wait(2000)
    await seeIn('home-expense', '₹500.00')
    expect(await disk.memory.all('SELECT key FROM drafts')).toEqual([])
  })

  test('a bad amount and a failed write each say so and keep the form', async () => {
    const { disk } = await openApp()
    await fillExpense('12,50', 'Seed')
    await tap('Save')
    await seeIn('complaint', 'Amount: The comma is unclear')
    await type('Amount', '1250')
    disk.failWhen((sql) => sql.includes('INSERT INTO transactions'))
    await tap('Save')
    await seeIn('complaint', 'Not saved')
    disk.failWhen(null)
    await tap('Save')
    await seeIn('home-expense', '₹1,250.00')
  })

  test('a form opened after midnight has the new day', async () => {
    const { disk } = await openApp()
    await setToday('2025-07-11')
    await fillExpense('10', 'Seed')
    await tap('Save')
    expect(await disk.rows('transactions')).toMatchObject([{ date: '2025-07-11' }])
  })

  test('outside labour leads to a payment that takes the place of the expense', async () => {
    const { disk } = await openApp({ records: { workers: [aWorker()] } })
    await fillExpense('300', 'Outside labour')
    await tap('Pay a listed worker')
    await tap(/Sunita/)
    await control('PhonePe')
    expect(screen.getByDisplayValue('300')).toBeOnTheScreen()
    await wait(300)
    expect(await disk.memory.all('SELECT * FROM drafts')).toHaveLength(1)
    await tap('Back')
    await tap('Leave without saving')
    await seeIn('home-expense', '₹0.00')
    expect(await disk.memory.all('SELECT * FROM drafts')).toEqual([])
  })

  test('a correction changes the same entry', async () => {
    const { disk } = await openApp({ records: { ...land, transactions: [seed] } })
    await tap(/^Seed/)
    await type('Amount', '3200')
    await tap('Save')
    await seeIn('home-expense', '₹3,200.00')
    expect(await disk.rows('transactions')).toEqual([{ ...seed, amountPaise: 320000 }])
  })
})

describe('deleting', () => {
  test('Undo brings back both of two quick deletes, with their totals', async () => {
    const { disk } = await openApp({ records: { ...land, transactions: [seed, fertilizer] } })
    const before = await disk.dump()
    await tap('See all')
    await deleteEntry(/^Seed/)
    await seeIn('entries-expense', '₹1,500.00')
    await deleteEntry(/^Fertilizer/)
    await see('No entries')
    await tap('Undo')
    await tap('Undo')
    await seeIn('entries-expense', '₹4,500.00')
    expect(screen.getAllByTestId('entry')).toHaveLength(2)
    await tap('Back')
    await seeIn('home-net', '−₹4,500.00')
    expect(await disk.dump()).toEqual(before)
  })

  test('Cancel keeps the entry, and Undo goes after five seconds', async () => {
    const { disk } = await openApp({ records: { transactions: [fertilizer] } })
    await tap(/^Fertilizer/)
    await tap('Delete')
    await tap('Cancel')
    expect(await disk.rows('transactions')).toHaveLength(1)
    await tap('Delete')
    await tap('Delete')
    await wait(4500)
    await control('Undo')
    await wait(600)
    expect(screen.queryByText('Undo')).toBeNull()
    expect(await disk.rows('transactions')).toEqual([])
  })
})

test('search and filters narrow all entries, and the totals cover more than the loaded page', async () => {
  const milk = Array.from({ length: 120 }, () =>
    anEntry({ ...animalLink(cow), kind: 'income', category: 'milk', amountPaise: rupees(100), date: '2025-07-01' }),
  )
  await openApp({ records: { ...land, transactions: [seed, fertilizer, ...milk] } })
  await tap('See all')
  await see('122 entries')
  await seeIn('entries-net', '₹7,500.00')
  await type('Search', 'urea')
  await seeIn('entries-net', '−₹1,500.00')
  await type('Search', 'tractor')
  await see('Nothing matches')
  await tap('Show all entries')

  await tap('Filters')
  await tap(/^Period/)
  await tap('Month')
  await see('121 entries · July 2025')
  await tap(/^Category/)
  await tap('Milk')
  await seeIn('entries-net', '₹12,000.00')
  await tap('Expense')
  await see('1 entry · July 2025 · Expense')
  await tap('All')
  await tap(/^Farm: /)
  await tap('North plot')
  await see('1 entry · July 2025 · North plot')

  await tap('Back')
  await tap('See all')
  await see('122 entries')
})
