import { fireEvent } from '@testing-library/react-native'

import { speciesLink } from '@/domain/entries/links'
import { i18n } from '@/i18n/translator'
import { openApp, pickDay, screen, see, seeIn, tap, type, wait } from '@/tests/support/app'
import { aDeparture, aPurchase, aSale } from '@/tests/support/departure'
import { anAnimal, anEntry, aParty, rupees, TODAY } from '@/tests/support/records'

const flock = anAnimal({ species: 'poultry', name: 'Hens', count: 200 })
const cow = anAnimal()
const soldCow = { ...cow, status: 'sold', statusDate: '2025-07-01' }
const cowSale = aSale(cow, { amountPaise: rupees(45_000), date: '2025-07-01' })

async function openAnimal(records, name) {
  const app = await openApp({ records })
  await tap('Livestock')
  await tap(name)
  return app
}

async function enter(kind, category, amount) {
  // The net card and the rows hold the word too, and the button is the first control that does.
  fireEvent.press(screen.getAllByRole('button', { name: kind })[0])
  await type('Amount', amount)
  if (screen.queryByText(category) === null) await tap('More')
  await tap(category)
}

test('a flock’s page shows its sale and its net, and the sale is corrected there and from its entry', async () => {
  const { disk } = await openAnimal({ animals: [flock] }, /^Hens/)
  await tap('Mark sold / died')
  await type('How many were sold', '100')
  await type('Total sale price', '15000')
  await tap('Save')
  await wait(6000)
  await seeIn('animal-net', '₹15,000.00')

  await tap(/^Sold · 100/)
  await type('How many were sold', '90')
  await see('110 of 200 will be left')
  await tap('Save')
  await seeIn('animal-count', '110')

  await tap(/^Animal sale/)
  await type('Quantity', '95')
  await see('105 of 200 will be left')
  await pickDay('Date', '2025-06-28')
  await tap('Save')
  await seeIn('animal-count', '105')
  await seeIn('animal-event', /Sold · 95.*28 Jun 2025/)

  await tap(/^Animal sale/)
  await tap('Delete')
  await see(/The group will then be 200.\sThe income of ₹15,000.00/)
  await tap('Delete')
  await seeIn('animal-count', '200')
  expect(await disk.dump()).toMatchObject({ animals: [flock], transactions: [] })
})

test('an “Animal sale” entry for a species asks which animals, and how many', async () => {
  const feed = anEntry({ ...speciesLink('poultry'), kind: 'income', category: 'manure' })
  const { disk } = await openApp({ records: { animals: [flock], transactions: [feed] } })
  await enter('Income', 'Animal sale', '4500')
  await tap('Save')
  await tap(/^Hens/)
  await seeIn('complaint', 'How many')
  await type('How many were sold', '10')
  await tap('Save')

  expect(await disk.rows('animals', 'position')).toMatchObject([
    { count: 190 },
    { count: 10, status: 'sold', groupId: flock.id },
  ])
  expect(await disk.rows('transactions', 'position')).toMatchObject([feed, { amountPaise: rupees(4500), quantity: 10 }])
})

test('an “Animal sale” entry marks a cow as sold, and she cannot be sold twice', async () => {
  const { disk } = await openAnimal({ animals: [cow] }, /^Gauri/)
  await enter('Income', 'Animal sale', '45000')
  await see('“Gauri” will be marked as sold.')
  await tap('Save')
  await seeIn('animal-status', 'Sold')

  await enter('Income', 'Animal sale', '45000')
  await tap('Save')
  await seeIn('complaint', 'This is already marked as sold or died')
  expect(await disk.rows('transactions')).toHaveLength(1)
})

test('setting a cow of an older book back to “With us” takes her ₹45,000 away, with Undo', async () => {
  const { disk } = await openAnimal({ animals: [soldCow], transactions: [cowSale] }, /^Gauri/)
  const before = await disk.dump()
  for (const name of ['Edit details', 'With us', 'Save']) await tap(name)
  await see('The income of ₹45,000.00 on 1 Jul 2025 is removed.')
  await tap('Remove the money')
  expect(await disk.dump()).toMatchObject({ animals: [cow], transactions: [] })

  await tap('Undo')
  expect(await disk.dump()).toEqual(before)
})

test('a purchase entered on a cow that is already bought becomes a new animal', async () => {
  const { disk } = await openAnimal({ animals: [cow], transactions: [aPurchase(cow)] }, /^Gauri/)
  await enter('Expense', 'Animal purchase', '52000')
  await tap('Save')
  await tap(/^A new animal or group/)
  await type('Name', 'Kapila')
  await tap('Save')

  const [, kapila] = await disk.rows('animals', 'position')
  expect(kapila).toMatchObject({ name: 'Kapila', purchasePaise: rupees(52_000), acquiredDate: TODAY })
  expect(await disk.rows('transactions', 'position')).toMatchObject([
    { animalId: cow.id },
    { animalId: kapila.id, amountPaise: rupees(52_000) },
  ])
})

test('a cow is bought and sold on credit, with money on the spot each time', async () => {
  const { disk } = await openApp({ records: { parties: [aParty({ name: 'Patil' })] } })
  for (const name of ['Livestock', 'Add animal']) await tap(name)
  await type('Name', 'Gauri')
  await type('Total purchase price', '40000')
  for (const name of ['Record it as an expense too', 'On credit', /^Patil/]) await tap(name)
  await type(i18n.t('money.spot.expense'), '15000')
  await seeIn('credit-left', '₹25,000.00')
  await tap('Save')

  for (const name of [/^Gauri/, 'Mark sold / died', 'On credit', /^Patil/, 'Save']) await tap(name)
  await seeIn('complaint', 'Total sale price')
  await type('Total sale price', '45000')
  await type(i18n.t('money.spot.income'), '5000')
  await tap('Save')

  await seeIn('animal-net', '₹5,000.00')
  expect(await disk.rows('partyPayments', 'position')).toMatchObject([
    { direction: 'paid', amountPaise: rupees(15_000) },
    { direction: 'received', amountPaise: rupees(5000) },
  ])
})

test('a draft of a sale that version 1 left opens whole and saves', async () => {
  const app = await openApp({ records: { animals: [flock] } })
  const { partyId, spot, ...values } = aDeparture({ animalId: flock.id, count: '10', salePaise: '4500' })
  const key = JSON.stringify(['DepartureForm', { animalId: flock.id }])
  await app.disk.memory.run('INSERT INTO drafts (key, json) VALUES (?, ?)', [key, JSON.stringify(values)])
  await app.restart()
  await tap('Continue')
  await tap('Save')

  expect(await app.disk.rows('animals', 'position')).toMatchObject([{ count: 190 }, { count: 10, groupId: flock.id }])
  expect(await app.disk.rows('transactions')).toMatchObject([{ amountPaise: rupees(4500) }])
})

test('a herd of 2,000 draws only its first rows, and is searched by tag', async () => {
  const animals = Array.from({ length: 2000 }, (_, at) => anAnimal({ name: null, tag: `MH-${at + 1}` }))
  await openApp({ records: { animals } })
  await tap('Livestock')
  await see('Cow · 2,000')
  expect(screen.getAllByTestId('animal-row').length).toBeLessThan(40)

  await tap('Search')
  await type('Search', 'mh-1987')
  await seeIn('animal-row', 'MH-1987')
})

test('a death that is opened from the list of those that went is taken back on its flock’s page', async () => {
  const dead = { ...flock, id: 'dead', groupId: flock.id, count: 20, status: 'dead', statusDate: '2025-07-01' }
  await openAnimal({ animals: [flock, dead] }, /Group of 20 · Died/)
  for (const name of [/^Died · 20/, 'Delete', 'Delete']) await tap(name)
  await seeIn('animal-count', '220')
})

test('a half-filled animal survives the app being killed', async () => {
  const app = await openAnimal({}, 'Add animal')
  await type('Name', 'Kapila')
  await wait(1000)
  await app.restart()
  for (const name of ['Continue', 'Save']) await tap(name)
  expect(await app.disk.rows('animals')).toMatchObject([{ name: 'Kapila' }])
  expect(screen.queryByTestId('draft')).toBeNull()
})
