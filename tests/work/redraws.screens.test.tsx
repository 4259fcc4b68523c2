import { openApp, seeIn, tap, type, wait } from '@/tests/support/app'
import { aWork, aWorker, rupees } from '@/tests/support/records'
import { mark } from '@/tests/support/sheet'

// Every part of the sheet asks for its words as it is drawn, so its calls to the hook count the drawings.
const mockDrawn = []
jest.mock('@/hooks/useLanguage', () => {
  const real = jest.requireActual('@/hooks/useLanguage')
  return {
    ...real,
    useTranslate: () => {
      mockDrawn.push(/\/(\w+)\.tsx?:/.exec(new Error().stack.split('\n')[2])[1])
      return real.useTranslate()
    },
  }
})

const PARTS = ['MarkRow', 'CountBox', 'WageTotals', 'CrewBar', 'WorkChips', 'ColumnWords', 'SheetDate', 'SheetFoot']

async function drawnBy(act) {
  await wait(1000)
  mockDrawn.length = 0
  await act()
  return mockDrawn.filter((file) => PARTS.includes(file)).sort()
}

test('among 1,000 workers and 200 works, a mark or a weight redraws its own line and the totals only', async () => {
  const workers = Array.from({ length: 1000 }, (_, index) => aWorker({ id: `w${index}`, name: `Worker ${index}` }))
  const workCategories = Array.from({ length: 200 }, (_, index) =>
    aWork({ name: `Job ${index}`, ratePaise: rupees(10), unit: 'kg' }),
  )
  await openApp({ records: { workers, workCategories } })
  for (const name of ['Attendance', 'Weeding', 'All present']) await tap(name)
  expect(await drawnBy(() => mark('w2', 'Half day'))).toEqual(['MarkRow', 'WageTotals'])
  await seeIn('wage-bill', '999 full, 1 halfWages ₹3,99,800')

  await tap('More')
  await type('Search', 'job 199')
  await tap(/Job 199/)
  await type('Worker 1 · kg', '5')
  expect(await drawnBy(() => type('Worker 3 · kg', '12.5'))).toEqual(['CountBox', 'MarkRow', 'WageTotals'])
})
