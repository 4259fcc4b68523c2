import { setReportPeriod } from '@/store/reportPeriod'
import { control, openApp, pickDay, see, seeIn, tap, type } from '@/tests/support/app'
import { aCrop, aFarm, anEntry, aWorker, rupees } from '@/tests/support/records'

const farm = aFarm()
const cotton = aCrop({ farmId: farm.id, crop: 'Cotton' })
const onCotton = { scope: 'crop', farmId: farm.id, cropCycleId: cotton.id }
const worker = aWorker()
const records = {
  farms: [farm],
  cropCycles: [cotton],
  workers: [worker],
  transactions: [
    anEntry({ ...onCotton, amountPaise: rupees(10_000) }),
    anEntry({ ...onCotton, kind: 'income', category: 'cropSale', date: '2025-11-25', amountPaise: rupees(210_000) }),
    anEntry({ date: '2025-11-20', amountPaise: rupees(700) }),
  ],
}
const today = '2025-11-26'

beforeEach(() => setReportPeriod(undefined))

test('in mid-picking Home and the reports stay on Kharif, with Rabi as the second line', async () => {
  await openApp({ records, today })
  await seeIn('home-ready', 'Kharif 2025')
  await seeIn('home-net', '₹2,00,000.00')
  await seeIn('home-second', 'Rabi 2025–26 · Net−₹700.00')
  await tap('Later')
  await seeIn('home-net', '−₹700.00')
  await seeIn('home-second', 'Kharif 2025 · Net₹2,00,000.00')
  expect(await control('Later')).toBeDisabled()

  await tap('Reports')
  await seeIn('period', 'Kharif 2025')
  await seeIn('trend-net', '₹2,00,000.00')
})

test('attendance that names no crop says that it went to Rabi', async () => {
  await openApp({ records, today })
  await tap('Attendance')
  await tap('Weeding')
  await tap('All present')
  await tap('Save')
  await seeIn('toast', 'Rabi 2025–26')
})

test.each([
  ['2025-07-09', 'Saved'],
  ['2025-05-31', 'Saved in Zaid 2025'],
])('an expense dated %s says “%s”', async (date, toast) => {
  await openApp()
  await tap('Expense')
  await type('Amount', '300')
  await tap('Seed')
  await pickDay('Date', date)
  await tap('Save')
  await see(toast)
})

test('the arrows reach a later season once a crop is planned for it', async () => {
  const wheat = aCrop({ farmId: farm.id, season: 'rabi', status: 'planned' })
  await openApp({
    records: { farms: [farm], cropCycles: [wheat], transactions: [anEntry({ ...onCotton, cropCycleId: wheat.id })] },
  })
  await seeIn('home-expense', '₹0.00')
  await tap('Later')
  await seeIn('home-expense', '₹500.00')
  await tap('Reports')
  await tap('Later')
  await seeIn('trend-net', '−₹500.00')
})

test('April to March is a period', async () => {
  await openApp({ records, today })
  await tap('Reports')
  await tap(/Kharif 2025/)
  await tap('April to March')
  await seeIn('period', 'Financial year 2025–26')
  await seeIn('trend-net', '₹1,99,300.00')
})
