// version-1-phone.db and .json are all that version 1 stored on a phone, after being used through its own screens:
// ₹777 was entered, a file restored over it, each form left half filled, and the PIN set to 2580.
import { noonOf } from '@/domain/days'
import { launch, screen, see, seeIn, tap } from '@/tests/support/app'
import { fixture } from '@/tests/support/backup'
import { createDisk } from '@/tests/support/book'
import { phone } from '@/tests/support/phone'
import { rupees, TODAY } from '@/tests/support/records'

async function enter(pin) {
  for (const digit of pin) await tap(digit)
}

async function update() {
  jest.useRealTimers()
  const disk = await createDisk(fixture('version-1-phone.db'))
  for (const [store, pairs] of Object.entries(JSON.parse(fixture('version-1-phone.json').toString()))) {
    for (const [key, value] of Object.entries(pairs)) phone[store].set(key, value)
  }
  jest.useFakeTimers({ now: noonOf(TODAY) })
  await launch(disk)
  return disk
}

test('its PIN still locks it, and its safety copy comes back', async () => {
  const disk = await update()
  await enter('1111')
  expect(screen.queryByTestId('home-ready')).toBeNull()
  await enter('2580')
  await seeIn('home-dues', '₹1,800')

  await tap('Settings')
  await tap(/^Bring back the safety copy/)
  await tap('Replace my records')
  await see('The safety copy is back')
  expect(await disk.dump()).toMatchObject({
    farms: [{ name: 'Old plot' }],
    workers: [{ name: 'Kamal' }],
    transactions: [{ amountPaise: rupees(777) }],
  })
})

test.each([
  [0, 'a correction', ['Save'], 'transactions', { id: 'pump', amountPaise: rupees(950) }],
  [1, 'an expense', ['Save'], 'transactions', { category: 'fertilizer', amountPaise: rupees(1250) }],
  [2, 'a payment', ['Save'], 'workerPayments', { workerId: 'asha', mode: 'paytm', amountPaise: rupees(250) }],
  [3, 'piece work', ['Save'], 'workerAdjustments', { workerId: 'babu', quantity: 42, amountPaise: rupees(420) }],
  [4, 'pay day', ['Pay ₹900', 'Save payments'], 'workerPayments', { workerId: 'babu', amountPaise: rupees(600) }],
  [5, 'attendance', ['Save'], 'attendance', { workerId: 'asha', date: TODAY, status: 'half', categoryId: 'weeding' }],
  [6, 'one worker’s day', ['Save'], 'attendance', { workerId: 'babu', date: '2025-07-09', ratePaise: rupees(650) }],
  [7, 'a sale of hens', ['Save'], 'transactions', { category: 'animalSale', amountPaise: rupees(3000) }],
])('its draft %d, of %s, is continued and saved', async (index, _, taps, table, saved) => {
  const disk = await update()
  await enter('2580')
  await see('This was not saved yet')
  await tap('Continue', screen.getAllByTestId('draft')[index])
  for (const name of taps) await tap(name)
  expect(await disk.rows(table)).toContainEqual(expect.objectContaining(saved))
  expect(await disk.memory.all('SELECT key FROM drafts')).toHaveLength(7)
})

test('the drafts of a worker who was deleted in version 1 go with the upgrade', async () => {
  const disk = await createDisk(fixture('version-1-phone.db'))
  const owned = ['workerPayments', 'workerAdjustments', 'attendance'].map(
    (table) => `DELETE FROM ${table} WHERE workerId = 'babu';`,
  )
  await disk.memory.exec(`${owned.join('')} DELETE FROM workers WHERE id = 'babu'`)
  const book = disk.openBook()
  await book.open()
  const screens = [...book.drafts().keys()].map((key) => JSON.parse(key)[0])
  expect(screens).toEqual(['EntryForm', 'EntryForm', 'PaymentForm', 'PayDay', 'Attendance', 'DepartureForm'])
})
