import { animalLink, cropLink, speciesLink } from '@/domain/entries/links'
import { openApp, screen, see, seeIn, tap, type, wait } from '@/tests/support/app'
import { aCrop, aFarm, anAnimal, anEntry, aParty, aPartyPayment, rupees, TODAY } from '@/tests/support/records'

const [well, hill] = [aFarm({ name: 'Well', area: 4 }), aFarm({ name: 'Hill', area: 2 })]
const [cotton, soybean] = [aCrop({ farmId: well.id, crop: 'Cotton' }), aCrop({ farmId: hill.id })]
const shop = aParty()
const earlier = anEntry({ ...cropLink(cotton), date: '2025-06-10' })
const land = { farms: [well, hill], cropCycles: [cotton, soybean], parties: [shop], transactions: [earlier] }

const tapAll = async (...names) => {
  for (const name of names) await tap(name)
}
const added = async (disk) => (await disk.rows('transactions', 'position')).filter(({ id }) => id !== earlier.id)

async function fillUrea() {
  await tap('Expense')
  await type('Amount', '10000')
  await tapAll('Fertilizer', 'Share among crops', /^Hill · Soybean/, 'On credit', /^Krishi Kendra/)
  await type('Paid now', '2500')
  await tap('PhonePe')
}

test('a bill shared by area survives a kill, and is corrected, deleted and undone as one', async () => {
  const { disk, restart } = await openApp({ records: land })
  await fillUrea()
  await wait(1100)
  await restart()
  await tap('Continue')
  await seeIn(`share-${cotton.id}`, '₹6,666.67')
  await seeIn('credit-left', '₹7,500.00')
  await tap('Save')
  const saved = await added(disk)
  const { billId } = saved[0]
  expect(saved).toMatchObject([
    { cropCycleId: cotton.id, amountPaise: 666667, partyId: shop.id },
    { cropCycleId: soybean.id, amountPaise: 333333, partyId: shop.id, billId },
  ])
  expect(await disk.rows('partyPayments')).toMatchObject([
    { billId, direction: 'paid', amountPaise: 250000, mode: 'phonepe', date: TODAY },
  ])

  await tap(/^Fertilizer/)
  await type('Amount', '9000')
  await tap('Save')
  expect(await added(disk)).toEqual([
    { ...saved[0], amountPaise: 600000 },
    { ...saved[1], amountPaise: 300000 },
  ])

  const before = await disk.dump()
  await tapAll(/^Fertilizer/, 'Delete')
  await see('Delete this whole bill?')
  await tap('Delete')
  expect([await added(disk), await disk.rows('partyPayments')]).toEqual([[], []])
  await tap('Undo')
  expect(await disk.dump()).toEqual(before)
})

test('a bill that is taken off credit and sharing becomes one plain entry', async () => {
  const { disk } = await openApp({ records: land })
  await fillUrea()
  await tapAll('Save', /^Fertilizer/, 'On credit', /^Well · Cotton/, 'Save')
  expect(await added(disk)).toMatchObject([
    { cropCycleId: soybean.id, amountPaise: 1000000, partyId: null, billId: null },
  ])
  expect(await disk.rows('partyPayments')).toEqual([])
})

test('typed shares say what is left, and must add up', async () => {
  const { disk } = await openApp({ records: land })
  await fillUrea()
  await tap('Type amounts')
  await type('Well · Cotton', '7000')
  await seeIn('shares-left', 'More than the bill₹333.33')
  await tap('Save')
  await seeIn('complaint', 'The shares must add up to the amount')
  await type('Hill · Soybean', '2×1500')
  await tap('Save')
  expect(await added(disk)).toMatchObject([{ amountPaise: 700000 }, { amountPaise: 300000 }])
})

test('a market sale is quantity × rate, less its cuts, with part received from a new trader', async () => {
  const { disk } = await openApp({ records: { ...land, parties: [] } })
  await tapAll('Income', 'Crop sale', 'Quantity × rate', 'quintal', 'Cuts', 'On credit')
  await type('Name', 'Market trader')
  await tap('Add')
  await type('Quantity', '12')
  await type('Rate', '4600')
  await type('Market charges', '73200')
  await tap('Save')
  await seeIn('complaint', 'Cuts: The cuts are more than the sale')
  await type('Market charges', '552+180')
  await type('Received now', '30000')
  await seeIn('credit-left', 'Left to receive₹24,468.00')
  await tap('Save')
  expect(await added(disk)).toMatchObject([
    { kind: 'income', amountPaise: 5520000, quantity: 12, unit: 'quintal', ratePaise: 460000 },
    { kind: 'expense', category: 'marketCharges', amountPaise: 73200, quantity: null },
  ])
  expect(await disk.rows('partyPayments')).toMatchObject([{ direction: 'received', amountPaise: 3000000 }])
})

test('more on the spot than the bill and the old balance come to asks first, and only once', async () => {
  const { disk } = await openApp({ records: { ...land, parties: [{ ...shop, openingPaise: rupees(1000) }] } })
  await fillUrea()
  await type('Paid now', '11000')
  await tapAll('Save', /^Fertilizer/)
  await type('Paid now', '11500')
  await tap('Save')
  await see('Krishi Kendra will then owe you ₹500.00.')
  await tapAll('Yes, pay ₹11,500.00', /^Fertilizer/)
  await type('Note', 'Urea')
  await tap('Save')
  expect(await added(disk)).toMatchObject([{ note: 'Urea' }, { note: 'Urea' }])
  expect(await disk.rows('partyPayments')).toMatchObject([{ amountPaise: 1150000 }])
})

test('milk remembers its rate and unit, so only the litres are typed', async () => {
  const milk = { ...speciesLink('cow'), kind: 'income', category: 'milk', unit: 'litre', quantity: 10 }
  const transactions = [
    anEntry({ ...milk, amountPaise: rupees(385), date: '2025-07-09' }),
    anEntry({ ...milk, amountPaise: rupees(350), date: '2025-07-01' }),
  ]
  const { disk } = await openApp({ records: { animals: [anAnimal()], transactions } })
  await tapAll('Income', 'Milk')
  await type('Quantity', '6.5+4')
  await tap('Save')
  expect((await added(disk))[2]).toMatchObject({ amountPaise: 40425, quantity: 10.5, unit: 'litre', ratePaise: 3850 })
})

test('milk and eggs each go to their own animals, whichever was sold last', async () => {
  const [kali, sold] = [anAnimal({ species: 'buffalo' }), anAnimal({ status: 'sold' })]
  const milk = { kind: 'income', category: 'milk', quantity: 5, unit: 'litre' }
  const transactions = [
    anEntry({ ...milk, ...animalLink(sold), amountPaise: rupees(200), date: '2025-07-01' }),
    anEntry({ ...milk, ...animalLink(kali), amountPaise: rupees(290), date: '2025-07-09' }),
  ]
  const { disk } = await openApp({ records: { animals: [kali, sold], transactions } })
  await tapAll('Income', 'Eggs')
  await type('Quantity', '30')
  await type('Rate', '6')
  await tapAll('Save', 'Income', 'Milk')
  await type('Quantity', '6')
  await tap('Save')
  expect((await added(disk)).slice(2)).toMatchObject([
    { category: 'eggs', ...speciesLink('poultry'), amountPaise: rupees(180) },
    { category: 'milk', ...animalLink(kali), amountPaise: rupees(348) },
  ])
})

test('a backup’s bill that holds an animal’s sale is not deleted while the animal stays sold', async () => {
  const cow = anAnimal({ status: 'sold', statusDate: TODAY })
  const transactions = [
    anEntry({ ...animalLink(cow), billId: 'mixed', kind: 'income', category: 'animalSale' }),
    anEntry({ billId: 'mixed', category: 'diesel', date: '2025-07-01' }),
  ]
  const { disk } = await openApp({ records: { animals: [cow], transactions } })
  await tapAll(/^Diesel/, 'Delete', 'Delete')
  await see(/holds an animal’s sale or purchase/)
  expect(await added(disk)).toEqual(transactions)
  await tapAll(/^Animal sale/, 'Delete', 'Delete')
  expect(await disk.rows('animals')).toMatchObject([{ status: 'active' }])
  expect(await added(disk)).toEqual([transactions[1]])
})

test('a backup’s bill of two dates and categories is corrected record by record, and deleted as one', async () => {
  const own = { billId: 'mixed', partyId: shop.id }
  const transactions = [
    anEntry({ ...own, category: 'diesel', date: '2025-07-01' }),
    anEntry({ ...own, category: 'pesticide' }),
  ]
  const { disk } = await openApp({ records: { parties: [shop], transactions, partyPayments: [aPartyPayment(own)] } })
  const before = await disk.dump()
  await tap(/^Pesticide/)
  await see(/These records make up one bill/)
  await tap(/^Diesel/)
  await type('Amount', '650')
  await tap('Save')
  expect(await added(disk)).toEqual([{ ...transactions[0], amountPaise: 65000 }, transactions[1]])
  await tap(/^Paid/)
  await type('Amount', '150')
  await tap('Save')
  expect(await disk.rows('partyPayments')).toEqual([{ ...before.partyPayments[0], amountPaise: 15000 }])
  await tapAll('Delete', 'Delete')
  expect([await added(disk), await disk.rows('partyPayments')]).toEqual([[], []])
})

test('a draft from version 1 opens with its quantity', async () => {
  const { disk, restart } = await openApp()
  const { partyId, billId, ratePaise, ...old } = anEntry({ unit: 'bag' })
  const json = JSON.stringify({ ...old, amountPaise: '900', quantity: '3', note: '' })
  await disk.memory.run('INSERT INTO drafts (key, json) VALUES (?, ?)', ['["EntryForm",{"kind":"expense"}]', json])
  await restart()
  await tapAll('Continue', 'Save')
  expect(await added(disk)).toMatchObject([
    { id: old.id, amountPaise: 90000, quantity: 3, unit: 'bag', partyId, billId, ratePaise },
  ])
})

test('the + and × keys go on with the sum, and a second sign replaces the first', async () => {
  await openApp()
  await tapAll('Expense', 'Plus')
  await type('Amount', '14')
  await tapAll('Plus', 'Multiply by')
  expect(screen.getByDisplayValue('14×')).toBeOnTheScreen()
  await tap('Save')
  await seeIn('complaint', 'Amount: Write a number on both sides')
  await type('Amount', '14×250')
  await see('₹3,500.00')
})
