import { addDays } from '@/domain/days'
import { control, openApp, see, seeIn, tap, type, wait } from '@/tests/support/app'
import { AFTER_HARVEST, CREDIT_BOOK } from '@/tests/support/credit'
import { anEntry, TODAY } from '@/tests/support/records'

const openCredit = () => openApp({ records: CREDIT_BOOK, today: AFTER_HARVEST })

test('every kind of line in the day book opens its own record', async () => {
  await openCredit()
  await tap('See all')
  await seeIn('entries-income', '₹1,80,460.00')
  await seeIn('entries-expense', '₹25,350.50')
  for (const [search, row, shown] of [
    ['loan', /^Credit society/, 'Loan taken'],
    ['phonepe', /^Sunita Pawar/, 'Payment'],
    ['300', /^Sunita Pawar/, 'Money returned'],
  ] as const) {
    await type('Search', search)
    await see('1 entry')
    await tap(row)
    await control('Delete')
    await see(shown)
    await tap('Back')
  }
})

test('the day book filters by crop', async () => {
  await openCredit()
  await tap('See all')
  await tap('Filters')
  await tap(/^Crop: /)
  await tap(/^Cotton/)
  await see('2 entries · Cotton · Kharif 2025')
  await seeIn('entries-expense-on-credit', '₹6,666.67')
})

test('a form opens while a search runs, and leaving the day book stops the search', async () => {
  const transactions = Array.from({ length: 6000 }, (_, index) =>
    anEntry({ date: addDays(TODAY, -(index % 1500)), note: 'bags '.repeat(100).trim() }),
  )
  const { disk } = await openApp({ records: { transactions } })
  await tap('See all')
  await see('6,000 entries')
  let searches = 0
  disk.slowWhen((sql) => sql.includes('GROUP BY date ORDER BY') && ++searches > 0)
  await type('Search', 'urea')
  await see('Searching')

  await tap(/^Seed/)
  await wait(6000)
  await control('Save')
  await tap('Back')
  await see('Searching')
  await tap('Back')
  await wait(3000)
  const whenLeft = searches
  await wait(5000)
  expect(searches).toBe(whenLeft)
})
