import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { control, openApp, see, seeIn, tap, type, wait } from '@/tests/support/app'
import { AFTER_HARVEST, bank, CREDIT_BOOK, shop } from '@/tests/support/credit'
import { ledgerLines } from '@/tests/support/ledger'
import { aParty } from '@/tests/support/records'

const openCredit = (records = CREDIT_BOOK) => openApp({ records, today: AFTER_HARVEST })

async function openList() {
  await tap(/^To pay/)
  await see('Credit')
}

async function openParty(name) {
  await openList()
  await tap(new RegExp(`^${name}`))
  await seeIn('ledger', name)
}

const balanceIs = (words, amount) => seeIn('balance', words + amount)

test('Home has no credit line until there is a party, and Settings leads to the first one', async () => {
  const { disk } = await openApp()
  expect(screen.queryByTestId('home-credit')).toBeNull()
  await tap('Settings')
  await tap('Shops and traders')
  await tap('Add a name')
  await type('Name', 'Dairy')
  await type('Balance in the old notebook', '500')
  await tap('They owe me')
  await tap('Save')
  await balanceIs('To receive', '₹500.00')
  expect(await disk.rows('parties')).toMatchObject([{ name: 'Dairy', openingPaise: -50000 }])
})

test('Home shows To pay and To receive, and they open the list', async () => {
  await openCredit()
  await seeIn('home-credit-due', '₹1,45,875')
  await seeIn('home-credit-advance', '₹24,468')
  await openList()
  expect(screen.getAllByTestId('party-row')).toHaveLength(3)
  await tap('To receive', screen.getByLabelText('Accounts to show'))
  await seeIn('party-row', 'Shah Traders₹24,468.00To receive')
})

test.each([
  ['Krishi Kendra', '₹11,500.00 paid to Krishi Kendra', 'home-credit-due', '₹1,34,375'],
  ['Shah Traders', '₹24,468.00 received from Shah Traders', 'home-credit-advance', '₹0'],
])('Payment settles with %s in three taps, and Undo takes it back', async (name, toast, figure, left) => {
  const { disk } = await openCredit()
  const before = await disk.dump()
  await tap('Payment')
  await tap(name)
  await tap('Save')
  await see(toast)
  await seeIn(figure, left)
  await tap('Undo')
  expect(await disk.dump()).toEqual(before)
})

test('a payment that turns the balance round asks first, and a loan does not', async () => {
  await openCredit()
  await openParty('Krishi Kendra')
  await tap('Pay')
  await type('Amount', '12000')
  await tap('Save')
  await see('Krishi Kendra will then owe you ₹500.00.')
  await tap('Change the amount')
  await tap('Loan')
  await tap('Save')
  await balanceIs('To receive', '₹500.00')
  await see('Loan given · Cash')
})

test('a new lender and the loan are entered from Payment, and change neither income nor expense', async () => {
  await openApp()
  await tap('Payment')
  await tap('Add a shop, trader or lender')
  await type('Name', 'Society')
  await tap('Add')
  await type('Amount', '150000')
  await tap('Received')
  await tap('Loan')
  await tap('Save')
  await seeIn('home-credit-due', '₹1,50,000')
  await seeIn('home-income', '₹0')
})

test('interest is an expense on the lender’s account', async () => {
  const { disk } = await openCredit()
  await openParty('Credit society')
  await tap('Other entry')
  await tap('Interest on a loan taken')
  await type('Amount', '625')
  await tap('Save')
  await balanceIs('To pay', '₹1,35,000.00')
  expect(await disk.rows('transactions')).toContainEqual(
    expect.objectContaining({
      kind: 'expense',
      category: 'interest',
      scope: 'general',
      partyId: bank.id,
      amountPaise: 62500,
    }),
  )
})

test('a last payment forgives the rest, after which the shop can be archived and brought back', async () => {
  await openCredit()
  await openParty('Krishi Kendra')
  await tap('Edit')
  await tap('Delete')
  await see('It cannot be deleted. Once it is settled, it can be archived.')
  await tap('OK')
  await tap('Back')

  await tap('Pay')
  await type('Amount', '11000')
  await tap('Settle, with the rest forgiven')
  await see('You will not pay the other ₹500.00. It counts as other income.')
  await tap('Yes, settle')
  await balanceIs('Settled', '₹0.00')

  await tap('Edit')
  await tap('Archive')
  await tap('Save')
  await control('Bring back')
  await tap('Back')
  expect(screen.getAllByTestId('party-row')).toHaveLength(2)
  await tap('Archived')
  await tap(/^Krishi Kendra/)
  await tap('Bring back')
  await control('Pay')
})

test('all that a trader still owes can be forgiven with no payment', async () => {
  const { disk } = await openCredit()
  await openParty('Shah Traders')
  await tap('Other entry')
  await tap('Settle, with the rest forgiven')
  await see('You will not get the other ₹24,468.00. It counts as other expense.')
  await tap('Yes, settle')
  await balanceIs('Settled', '₹0.00')
  expect(await disk.rows('partyPayments')).toHaveLength(CREDIT_BOOK.partyPayments.length)
})

test('a second party of one name gets a message, keeps what was typed, and is saved once told apart', async () => {
  const { disk } = await openCredit()
  await openList()
  await tap('Add a name')
  await type('Name', 'shah traders')
  await type('Balance in the old notebook', '700')
  await tap('Save')
  await seeIn('complaint', 'Name: This name is already in the list')
  await control('Open Shah Traders')
  await type('Note', 'Latur')
  await tap('Save')
  await seeIn('ledger', 'Latur')
  await balanceIs('To pay', '₹700.00')
  expect(await disk.rows('parties')).toHaveLength(4)
})

test('typing a known name into the picker offers the one that exists', async () => {
  const { disk } = await openCredit()
  await tap('Payment')
  await tap('Add a shop, trader or lender')
  await type('Name', 'KRISHI  kendra')
  await tap('Add')
  await tap('Use Krishi Kendra')
  await seeIn('balance-before', '₹11,500.00 to pay')
  expect(await disk.rows('parties')).toHaveLength(3)
})

test('a party with no records is deleted, and Undo brings it back', async () => {
  const { disk } = await openApp({ records: { parties: [shop] } })
  await openParty('Krishi Kendra')
  await tap('Edit')
  await tap('Delete')
  await tap('Delete')
  await see('No credit yet')
  await tap('Undo')
  expect(await disk.rows('parties')).toEqual([shop])
})

test('a half-filled payment survives a kill, and says whose it is', async () => {
  const app = await openCredit()
  await openParty('Shah Traders')
  await tap('Receive')
  await type('Amount', '10000')
  await wait(1000)
  await app.restart()
  await seeIn('draft', 'Payment · ₹10,000.00 · Shah Traders')
  await tap('Continue')
  await tap('Save')
  await seeIn('home-credit-advance', '₹14,468')
})

test('a sale adds to what a trader owes, and cuts and money received take from it', async () => {
  await openCredit()
  await openParty('Shah Traders')
  expect((await ledgerLines()).map((line) => line.match(/[+−]₹[\d,]+/)[0])).toEqual(['−₹30,000', '−₹732', '+₹55,200'])
})

test('the ledger calls the party', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true)
  await openCredit()
  await openParty('Krishi Kendra')
  await tap('Call 9876543210')
  expect(dial).toHaveBeenCalledWith('tel:9876543210')
})

test('Payment speaks of receiving too once someone owes the farmer', async () => {
  await openCredit({ parties: [aParty({ openingPaise: -50_000 })] })
  await tap('Payment')
  await see('Paid to or received from whom?')
})
