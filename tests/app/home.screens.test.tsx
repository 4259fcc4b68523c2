import { speciesLink } from '@/domain/entries/links'
import { control, openApp, screen, see, seeIn, setToday, tap, type, wait } from '@/tests/support/app'
import { aFarm, anAttendance, anEntry, aPayment, aWorker, rupees } from '@/tests/support/records'

const [owed, ahead] = [aWorker({ name: 'Sunita' }), aWorker({ name: 'Ramesh' })]
const milk = { ...speciesLink('cow'), kind: 'income', category: 'milk' }
const records = {
  farms: [aFarm()],
  workers: [owed, ahead],
  attendance: [anAttendance({ workerId: owed.id })],
  workerPayments: [aPayment({ workerId: owed.id }), aPayment({ workerId: ahead.id, amountPaise: rupees(1000) })],
  transactions: [
    anEntry({ amountPaise: rupees(3000) }),
    anEntry({ ...milk, amountPaise: rupees(600.5) }),
    anEntry({ ...milk, amountPaise: rupees(2000), date: '2025-06-30' }),
    anEntry({ amountPaise: rupees(70), date: '2025-05-31' }),
  ],
}

test('a fresh install in Marathi shows Marathi labels and asks for the first farm', async () => {
  await openApp({ language: null })
  await tap('मराठी')
  await seeIn('home-ready', 'खरीप 2025')
  for (const name of ['तुमचे पहिले शेत जोडा', 'खर्च', 'उत्पन्न', 'हजेरी', 'पैसे द्या']) await control(name)
  expect(screen.queryByText('Expense')).toBeNull()
})

test('the season counts wages as they are earned, and an advance hides no dues', async () => {
  await openApp({ records })
  await seeIn('home-ready', '1 Jun – 31 Oct 2025')
  await seeIn('home-income', '₹2,600.50')
  await seeIn('home-expense', '₹3,400.00')
  await seeIn('home-wages', '₹400.00')
  await seeIn('home-net', '−₹799.50')
  await seeIn('home-dues', '₹300Advances: ₹1,000')
  await seeIn('home-livestock', '₹600.50July 2025')
  expect(screen.queryByText('Create your first farm')).toBeNull()
  expect(screen.queryByText('The phone’s date looks wrong')).toBeNull()
})

test('the arrows step back a season, and Home follows midnight into a new one', async () => {
  await openApp({ records, today: '2025-10-31' })
  await tap('Earlier')
  await seeIn('home-ready', 'Zaid 2025')
  await seeIn('home-net', '−₹70.00')
  await tap('Later')
  await seeIn('home-ready', 'Kharif 2025')
  expect(await control('Later')).toBeDisabled()

  await setToday('2025-11-01')
  await seeIn('home-ready', 'Rabi 2025–26')
  await seeIn('home-expense', '₹0.00')
  await see('Sat, 1 Nov 2025')
})

test('records after today are reported until the date is put right', async () => {
  await openApp({ records, today: '2025-07-01' })
  await see(/go up to 10 Jul 2025, but the phone says 1 Jul 2025/)
  await setToday('2025-07-10')
  await wait()
  expect(screen.queryByText('The phone’s date looks wrong')).toBeNull()
})

describe('a half-filled form after a restart', () => {
  async function killMidway() {
    const app = await openApp()
    await tap('Expense')
    await type('Amount', '1,250')
    await tap('Fertilizer')
    await wait(500)
    await setToday('2025-07-11')
    await app.restart()
    await seeIn('draft', 'Expense · ₹1,250.00')
    return app
  }

  test('continues with its own date and id, and saves once', async () => {
    const app = await killMidway()
    const [draft] = await app.disk.memory.all('SELECT json FROM drafts')
    await tap('Continue')
    await control('Date: Yesterday')
    await tap('Save')
    await seeIn('home-expense', '₹1,250.00')
    expect(screen.queryByTestId('draft')).toBeNull()
    await app.restart()
    expect(screen.queryByTestId('draft')).toBeNull()
    expect(await app.disk.rows('transactions')).toMatchObject([
      { id: JSON.parse(draft.json).id, date: '2025-07-10', category: 'fertilizer' },
    ])
  })

  test.each([
    ['Discard on Home', ['Discard', 'Discard']],
    ['leaving the form', ['Continue', 'Back', 'Leave without saving']],
    ['starting afresh', ['Continue', 'Start afresh', 'Discard', 'Back']],
  ])('goes with %s', async (_, taps) => {
    const { disk } = await killMidway()
    for (const name of taps) await tap(name)
    await wait(500)
    await seeIn('home-expense', '₹0.00')
    expect(screen.queryByTestId('draft')).toBeNull()
    expect(await disk.memory.all('SELECT * FROM drafts')).toEqual([])
  })
})
