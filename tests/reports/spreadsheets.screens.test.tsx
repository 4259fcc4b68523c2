import { fireEvent } from '@testing-library/react-native'

import { control, openApp, screen, see, seeIn, tap, wait } from '@/tests/support/app'
import { CREDIT_BOOK } from '@/tests/support/credit'
import { phone } from '@/tests/support/phone'

async function openSpreadsheets() {
  const app = await openApp({ records: CREDIT_BOOK, today: '2026-01-10' })
  await tap('Reports')
  await tap('Spreadsheets')
  await seeIn('period', 'Financial year 2025–26')
  return app
}

test('the day book from April to March goes to the share sheet, and the balances to a folder', async () => {
  await openSpreadsheets()
  await tap('Share spreadsheet')
  expect(phone.shared).toMatchObject([
    { name: 'Day book - Financial year 2025–26.csv', mimeType: 'text/csv', text: expect.stringContaining('55200.00') },
  ])
  await tap('Balances')
  await tap('Save to a folder')
  await see('Saved to files')
  expect(phone.saved[0].text).toContain('Krishi Kendra,Shop or trader,4000.00,')
})

test('a slow spreadsheet shows its progress and cannot be started twice', async () => {
  const { disk } = await openSpreadsheets()
  disk.slowWhen((sql) => sql.includes('FROM workerPayments WHERE'))
  const share = await control('Share spreadsheet')
  fireEvent.press(share)
  fireEvent.press(share)
  await wait(2500)
  await see(/Making the spreadsheet [1-9]\d%/)
  expect(await control('Save to a folder')).toBeDisabled()
  await wait(20_000)
  expect(phone.shared).toHaveLength(1)
})

test('leaving stops it, with no share sheet and no complaint', async () => {
  const { disk } = await openSpreadsheets()
  let months = 0
  disk.slowWhen((sql) => sql.includes('FROM workerPayments WHERE') && ++months > 0)
  await tap('Share spreadsheet')
  await tap('Back')
  await wait(3000)
  expect([months, phone.shared, screen.queryByTestId('toast')]).toEqual([1, [], null])
})

test('a full disk says so, and leaves the button ready', async () => {
  await openSpreadsheets()
  phone.fail('writeCache')
  await tap('Share spreadsheet')
  await see(/The spreadsheet could not be made/)
  expect(phone.shared).toEqual([])
  expect(await control('Share spreadsheet')).toBeEnabled()
})
