import { act } from '@testing-library/react-native'

import { save } from '@/db/engine/changes'
import { openApp, screen, see, seeIn, tap, type, wait } from '@/tests/support/app'
import { aFarm, aWorker } from '@/tests/support/records'

const records = { farms: [aFarm()], workers: [aWorker({ name: 'Sunita' })] }

test('once Home has been idle, attendance opens without waiting for the disk', async () => {
  const { disk } = await openApp({ records })
  await wait(500)
  disk.slowWhen(() => true)
  await tap('Attendance')
  expect(screen.getByText('Sunita')).toBeTruthy()
})

test('what was read ahead is dropped when the book is written', async () => {
  const { book } = await openApp({ records })
  await wait(500)
  await act(() => book().commit([save('workers', aWorker({ name: 'Ramesh' }))]))
  await tap('Attendance')
  await see('Ramesh')
})

test('a saved form stays until Home has its new figure, so the old one is never shown', async () => {
  const { disk } = await openApp({ records })
  await tap('Expense')
  await type('Amount', '777')
  await tap('Seed')
  disk.slowWhen((sql) => sql.includes('sum(amountPaise)'))
  await tap('Save')
  expect(await disk.rows('transactions')).toHaveLength(1)
  for (let waited = 0; waited < 10_000 && !screen.queryByTestId('home-expense'); waited += 100) await wait(100)
  expect(screen.getByTestId('home-expense')).toHaveTextContent('₹777.00', { exact: false })
  await seeIn('entry', '₹777.00')
})
