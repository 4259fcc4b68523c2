import { animalLink } from '@/domain/entries/links'
import { setLivestockPeriod } from '@/store/livestockPeriod'
import { openApp, pickDay, screen, see, seeIn, tap, type, wait } from '@/tests/support/app'
import { aSale } from '@/tests/support/departure'
import { anAnimal, anEntry, rupees } from '@/tests/support/records'

const flock = anAnimal({ species: 'poultry', name: 'Hens', count: 50 })
const fed = { animals: [flock], transactions: [anEntry({ ...animalLink(flock), category: 'feed' })] }

beforeEach(() => setLivestockPeriod(null))

async function openFlock(records) {
  const app = await openApp({ records })
  await tap('Livestock')
  await tap(/^Hens/)
  return app
}

test('milk of ₹6,000, feed of ₹2,000 and a vet at ₹500 give the cow a net of ₹3,500 for March', async () => {
  await openApp({ today: '2025-04-05' })
  await tap('Livestock')
  await tap('Add animal')
  await type('Name', 'Gauri')
  await tap('Save')
  await tap(/^Gauri/)
  for (const [kind, category, amount] of [
    ['Income', 'Milk', '6000'],
    ['Expense', 'Feed and fodder', '2000'],
    ['Expense', 'Vet and medical', '500'],
  ]) {
    await tap(kind)
    await type('Amount', amount)
    await tap(category)
    await pickDay('Date', '2025-03-15')
    await tap('Save')
  }
  await tap('Back')

  await tap('Profit and loss')
  await see('No entries')
  await tap('Earlier')
  await see('March 2025')
  await seeIn('net-cow', '₹3,500.00')
  await seeIn('result-cow', 'Milk₹6,000.00')
  await seeIn('result-cow', 'Expense₹2,500.00Feed and fodder₹2,000.00Vet and medical₹500.00')

  await tap('Back')
  await tap(/^Net this month/)
  await see('April 2025')
})

test('of 50 hens 3 die and 10 are sold, which leaves 37; Undo takes back the sale and its hens', async () => {
  const { disk } = await openFlock(fed)
  await tap('Mark sold / died')
  await type('Total sale price', 'typed before choosing')
  await tap('Died')
  await type('How many died', '3')
  await tap('Save')
  await seeIn('animal-count', '47')
  await wait(5000)
  const beforeSale = await disk.dump()

  await tap('Mark sold / died')
  await type('How many were sold', '10')
  await see('37 of 47 will be left')
  await type('Total sale price', '4500')
  await tap('Save')
  await see('Feed and fodder')
  await tap('Back')
  await see('Poultry · 37')
  await see('Group of 10 · Sold · 10 Jul 2025')
  await see('Group of 3 · Died · 10 Jul 2025')
  await seeIn('herd-net', '₹4,000.00')

  await tap('Undo')
  await see('Poultry · 47')
  expect(await disk.dump()).toEqual(beforeSale)
})

test('selling more than there are, and a failed write, each say so and lose nothing', async () => {
  const { disk } = await openFlock(fed)
  const before = await disk.dump()
  await tap('Mark sold / died')
  await type('How many were sold', '51')
  await type('Total sale price', '4500')
  await tap('Save')
  await seeIn('complaint', 'How many: That is more than there are in this group')

  await type('How many were sold', '50')
  disk.failWhen((sql) => sql.includes('INSERT INTO transactions'))
  await tap('Save')
  await seeIn('complaint', 'Not saved')
  expect(await disk.dump()).toEqual(before)

  disk.failWhen(null)
  await tap('Save')
  await seeIn('animal-status', 'Sold · 10 Jul 2025')
  await see('+₹4,500.00')
  await see('Feed and fodder')
  expect(await disk.rows('animals')).toMatchObject([{ id: flock.id, count: 50, status: 'sold' }])
})

test('a purchase price becomes an expense when asked, and a correction does not offer it again', async () => {
  const { disk } = await openApp()
  await tap('Livestock')
  await tap('Add animal')
  await type('Tag', 'MH-12')
  await type('Breed', 'Murrah')
  await tap('Female')
  await pickDay('Born or bought on', '2025-07-02')
  await type('Total purchase price', '80,000')
  await tap('Record it as an expense too')
  await tap('Save')
  await seeIn('herd-net', '−₹80,000.00')

  await tap(/^MH-12/)
  await tap('Edit details')
  await see(/^The purchase is already an expense/)
  expect(screen.queryByText('Record it as an expense too')).toBeNull()
  await tap('Buffalo')
  await tap('Save')

  expect(await disk.dump()).toMatchObject({
    animals: [{ species: 'buffalo', tag: 'MH-12', breed: 'Murrah', sex: 'female', purchasePaise: rupees(80_000) }],
    transactions: [{ species: 'buffalo', category: 'animalPurchase', date: '2025-07-02' }],
  })
})

test('an animal with entries says why it cannot be deleted', async () => {
  const { disk } = await openFlock(fed)
  await tap('Edit details')
  await tap('Delete')

  await see('This animal cannot be deleted')
  expect(await disk.rows('animals')).toEqual([flock])
})

test('deleting an unused animal asks first, leaves none of its screens, and can be undone', async () => {
  const { disk } = await openFlock({ animals: [flock] })
  await tap('Edit details')
  await tap('Delete')
  await see('Delete “Hens”?')
  await tap('Delete')

  await see('No animals yet')
  expect(screen.queryAllByTestId('back', { includeHiddenElements: true })).toEqual([])

  await tap('Undo')
  await see('Poultry · 50')
  expect(await disk.rows('animals')).toEqual([flock])
})

test('selling from a flock that has a sale entry without heads asks whether it is that sale', async () => {
  const { disk } = await openFlock({ animals: [flock], transactions: [aSale(flock)] })
  await tap('Mark sold / died')
  await type('How many were sold', '10')
  await type('Total sale price', '500')
  await tap('Save')
  await tap(/^₹500.00 · 10 Jul 2025/)
  await seeIn('animal-count', '40')
  expect(await disk.rows('transactions')).toMatchObject([{ amountPaise: rupees(500), quantity: 10 }])
})

test('a flock with a death on it is not deleted', async () => {
  const dead = { ...flock, id: 'dead', groupId: flock.id, count: 3, status: 'dead' }
  await openFlock({ animals: [flock, dead] })
  for (const name of ['Edit details', 'Delete']) await tap(name)
  await see(/^Sales or deaths are recorded on this group/)
})

test('opening the flock’s form hides the Undo of its sale, which the form would write over', async () => {
  const { disk } = await openFlock(fed)
  await tap('Mark sold / died')
  await type('How many were sold', '10')
  await tap('Save')
  await see('Undo')
  await tap('Edit details')
  expect(screen.queryByText('Undo')).toBeNull()
  await tap('Save')
  expect((await disk.rows('animals')).map(({ count }) => count).sort()).toEqual([10, 40])
})

test('Home names the animal of a departure’s draft, and tells a draft of a correction from a lost entry', async () => {
  const app = await openFlock(fed)
  await tap('Mark sold / died')
  await type('How many were sold', '10')
  await wait(1000)
  await app.restart()
  await seeIn('draft', /This was not saved yet.*Hens/)
  await tap('Discard')
  await tap('Discard')

  await tap(/Feed and fodder/)
  await type('Amount', '650')
  await wait(1000)
  await app.restart()
  await seeIn('draft', 'This entry is saved, but your change to it is not')
  await tap('Discard')
  await see(/The saved entry stays as it is/)
})
