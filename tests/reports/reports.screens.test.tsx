import { fireEvent } from '@testing-library/react-native'

import { setReportPeriod } from '@/store/reportPeriod'
import { openApp, screen, see, seeIn, setToday, tap, wait } from '@/tests/support/app'
import { CREDIT_BOOK } from '@/tests/support/credit'
import { aCrop, aFarm, anAdjustment, anAttendance, anEntry, aPayment, aWorker, rupees } from '@/tests/support/records'

const HIDDEN_TOO = { includeHiddenElements: true }
const layout = (width, height) => ({ nativeEvent: { layout: { x: 0, y: 0, width, height } } })

beforeEach(() => setReportPeriod(undefined))

/** Jest lays nothing out, so this tells each chart its width. Gives the number of charts. */
async function drawCharts() {
  const plots = screen.queryAllByTestId('plot', HIDDEN_TOO)
  for (const plot of plots) fireEvent(plot, 'layout', layout(230, 190))
  await wait()
  const charts = screen.queryAllByTestId('chart', HIDDEN_TOO)
  const drawn = charts.flatMap((chart) => chart.findAll((node) => typeof node.type === 'string'))
  const numbers = JSON.stringify(
    drawn.map(({ props }) => [props.d, props.style]),
    (_, value) => (typeof value === 'number' ? String(value) : value),
  )
  expect(numbers).not.toMatch(/NaN|Infinity/)
  return charts.length
}

async function openReports(records?, language = 'en') {
  const app = await openApp({ records, language })
  await tap(language === 'en' ? 'Reports' : 'अहवाल')
  fireEvent(screen.getByTestId('charts'), 'layout', layout(360, 4000))
  fireEvent(screen.getByTestId('charts'), 'contentSizeChange', 360, 4000)
  for (let card = 0; card < 4; card += 1) await wait(100)
  return app
}

const cell = (testID) => screen.getByTestId(testID).props.children

describe('the charts', () => {
  test('say so when there is nothing to draw', async () => {
    await openReports()
    await seeIn('trend', 'No entries in this period')
    await seeIn('shares', 'No expense in this period')
    await seeIn('dues', 'Nothing is due to any worker')
    await seeIn('month-ends', 'Nothing was due to any worker')
    expect(await drawCharts()).toBe(0)
  })

  const sunita = aWorker()
  const ramesh = aWorker({ name: 'Ramesh' })
  const records = {
    workers: [sunita, ramesh],
    transactions: [
      anEntry({ date: '2025-06-05', amountPaise: rupees(3000) }),
      anEntry({ kind: 'income', category: 'cropSale', amountPaise: rupees(1200.5) }),
      anEntry({ date: '2025-05-31', category: 'machinery', amountPaise: rupees(70) }),
    ],
    attendance: ['2025-06-29', '2025-06-30', '2025-07-01'].map((date) => anAttendance({ workerId: sunita.id, date })),
    workerPayments: [
      aPayment({ workerId: sunita.id, amountPaise: rupees(100) }),
      aPayment({ workerId: ramesh.id, amountPaise: rupees(900), isAdvance: true }),
    ],
  }

  test('give their exact figures in text, and hide the pictures from screen readers', async () => {
    await openReports(records)
    expect(await drawCharts()).toBe(4)
    expect(screen.queryAllByTestId('chart')).toHaveLength(0)
    expect(screen.getByLabelText('Jul 2025, Income: ₹1,200.50, Expense: ₹400')).toBeTruthy()
    expect(cell('expense-total')).toBe('₹4,200')
    await seeIn('trend-net', '−₹2,999.50')
    await seeIn('share-wages', 'Wages · 29%₹1,200.00')
    await seeIn('dues-total', '₹1,100.00')
    await seeIn('dues-advances', '₹900.00')
    expect([cell('due-2025-06-30'), cell('due-2025-07-10')]).toEqual(['₹800', '₹1,100'])
  })

  test('follow the period, and the season when the app is left open', async () => {
    await openReports(records)
    await setToday('2025-11-01')
    await seeIn('period', 'Rabi 2025–26')
    await tap('Earlier')
    await tap('Earlier')
    await seeIn('shares-total', '₹70.00')
    await seeIn('dues', 'On 31 May 2025')
  })

  test('are in Marathi', async () => {
    await openReports(records, 'mr')
    await seeIn('share-wages', 'लागलेली मजुरी')
    await seeIn('dues-total', 'एकूण देणे बाकी₹1,100.00')
  })

  test('show a deduction above the earnings as negative wages, with no pie', async () => {
    const deducted = anAdjustment({ workerId: sunita.id, kind: 'deduction', amountPaise: rupees(500) })
    await openReports({ workers: [sunita], workerAdjustments: [deducted] })
    await seeIn('share-wages', 'More was deducted than earned−₹500.00')
    expect(cell('expense-2025-07')).toBe('−₹500')
    expect(await drawCharts()).toBe(1)
  })

  test('keep the pie to seven slices, and still list every category', async () => {
    const categories = [
      'seed',
      'fertilizer',
      'pesticide',
      'machinery',
      'labour',
      'irrigation',
      'diesel',
      'rent',
      'other',
    ]
    await openReports({
      transactions: categories.map((category, at) => anEntry({ category, amountPaise: rupees(900 - at * 100) })),
    })
    await seeIn('share-rest', '73 smaller ones · 13%₹600.00')
    await seeIn('share-other', 'Other · 2%₹100.00')
  })

  test('take in what parties are owed and owe, up to today while their season leads', async () => {
    await openReports(CREDIT_BOOK)
    await seeIn('credit-due', 'Credit society₹1,34,375.00')
    await seeIn('credit-due-total', '₹1,45,875.00')
    await setToday('2025-12-05')
    await seeIn('period', 'Kharif 2025')
    await seeIn('credit-advance', /On 5.Dec 2025.*Shah Traders₹24,468.00/)
    await tap(/Shah Traders/)
    expect(screen.getByRole('heading', { name: 'Shah Traders' })).toBeTruthy()
  })

  test('chart the six largest of 400 dues, and lead to the ledger of any other', async () => {
    const workers = Array.from({ length: 400 }, (_, at) =>
      aWorker({ name: `Worker ${at + 1}`, dailyRatePaise: rupees(at + 1) }),
    )
    await openReports({ workers, attendance: workers.map(({ id }) => anAttendance({ workerId: id })) })
    await seeIn('dues', 'Worker 395')
    expect(screen.queryByText('Worker 394')).toBeNull()
    await seeIn('dues-others', '394 more workersSee all₹77,815.00')
    await seeIn('dues-total', '₹80,200.00')
    await tap(/394 more workers/)
    await tap(/Worker 394/)
    expect(screen.getByRole('heading', { name: 'Worker 394' })).toBeTruthy()
  })
})

test('labour by work gives days and wages for a farm, with extras and contracts in the total', async () => {
  const farm = aFarm()
  const worker = aWorker()
  const workerId = worker.id
  await openReports({
    farms: [farm],
    workers: [worker, aWorker({ kind: 'contract', dailyRatePaise: null, salaryPaise: rupees(5000) })],
    attendance: [
      anAttendance({ workerId, date: '2025-07-01', farmId: farm.id }),
      anAttendance({ workerId, date: '2025-07-02', status: 'half' }),
      anAttendance({ workerId, date: '2025-07-03', status: 'absent', categoryId: 'sowing' }),
      anAttendance({ workerId, date: '2025-07-04', categoryId: 'spraying', ratePaise: rupees(550) }),
    ],
    workerAdjustments: [anAdjustment({ workerId, farmId: farm.id, amountPaise: rupees(420) })],
  })
  await tap('Labour by work')
  await seeIn('labour-weeding', '1.5 days₹600.00')
  await seeIn('labour-spraying', '1 day₹550.00')
  await seeIn('labour-extras', '₹420.00')
  await seeIn('labour-contracts', '₹5,000.00')
  await seeIn('labour-total', '₹6,570.00')
  expect(screen.queryByTestId('labour-sowing')).toBeNull()

  await tap(/All farms/)
  await tap('North plot')
  await seeIn('labour-total', '₹820.00')
  await tap('Earlier')
  await see('No work in this period')
})

describe('Compare', () => {
  const farm = aFarm()
  function seasons(...rows) {
    const cropCycles = rows.map(({ expense, ...crop }) => aCrop({ farmId: farm.id, ...crop }))
    const transactions = cropCycles.map(({ id }, at) =>
      anEntry({ scope: 'crop', farmId: farm.id, cropCycleId: id, amountPaise: rupees(rows[at].expense) }),
    )
    return { farms: [farm], cropCycles, transactions }
  }
  const thisYear = { year: 2025, expense: 4500, actualYield: 9 }

  test('shows ₹500 a quintal for both years of soybean', async () => {
    await openReports(seasons({ year: 2024, expense: 5000, actualYield: 10 }, thisYear))
    await tap('Compare')
    await see('Cost per quintal')
    expect([cell('cost-2024'), cell('cost-2025')]).toEqual(['₹500', '₹500'])
    expect(screen.queryByText('Add another season to compare')).toBeNull()
  })

  test('asks for another season when there is one year, and leads to the crop form', async () => {
    await openReports(seasons(thisYear))
    await tap('Compare')
    await see('Add another season to compare')
    expect(cell('cost-2025')).toBe('₹500')
    await tap('Add crop')
    await see('New crop')
  })

  test('leads to the farms when there is no crop at all', async () => {
    await openReports()
    await tap('Compare')
    await tap('Add crop')
    await see('No farms yet')
  })

  test('shows a dash for a yield that is missing or zero, and still draws', async () => {
    await openReports(seasons({ year: 2023, expense: 1 }, { year: 2024, expense: 10_000_000, actualYield: 0 }))
    await tap('Compare')
    expect(['yield-2023', 'cost-2023', 'cost-2024'].map(cell)).toEqual(['—', '—', '—'])
    expect(await drawCharts()).toBeGreaterThan(0)
    await tap('Unit cost')
    await see('Nothing is recorded for this yet')
  })

  test('changes with the crop that is chosen', async () => {
    const wheat = { crop: 'Wheat', season: 'rabi', year: 2023, expense: 900, actualYield: 300, yieldUnit: 'kg' }
    await openReports(seasons(wheat, thisYear))
    await tap('Compare')
    await tap(/^Crop: /)
    await tap('Wheat')
    expect(screen.getByLabelText('Cost per kg, 2023–24: ₹3')).toBeTruthy()
  })
})
