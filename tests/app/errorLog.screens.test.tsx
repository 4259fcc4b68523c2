import { act } from '@testing-library/react-native'
import fc from 'fast-check'

import { logError, readErrorLog } from '@/device/errors/errorLog'
import { errorTrace } from '@/domain/errorTrace'
import { launch, openApp, screen, see, seeIn, tap, type } from '@/tests/support/app'
import { SAMPLE } from '@/tests/support/backup'
import { phone } from '@/tests/support/phone'

async function saveExpense() {
  await tap('Expense')
  await type('Amount', '77123')
  await type('Note', 'For Sunita')
  await tap('Seed')
  await tap('Save')
}

async function sentReport() {
  await tap('Settings')
  await tap(/^Error report/)
  const shown = screen.getByTestId('error-report').props.children
  await tap('Send the report')
  expect(phone.sharedTexts).toEqual([shown])
  return shown
}

test('a failed write says so, and its trace outlasts a restart and is sent from Settings', async () => {
  const app = await openApp()
  app.disk.failWhen((sql) => /^INSERT INTO "?transactions/.test(sql.trim()))
  await saveExpense()
  await see(/^Not saved. Check that the phone has free space/)
  await app.restart()

  expect(await sentReport()).toMatch(
    /^Khet Bahi [\d.]+, android[^]*×1\n[\d.]+ action: WriteFailedError: database or disk is full/,
  )
})

test('a fault in the app is not put down to free space, keeps the form, and its report holds nothing typed', async () => {
  const app = await openApp()
  const { commit } = app.book()
  jest
    .spyOn(app.book(), 'commit')
    .mockImplementation(() => commit(() => Promise.reject(new TypeError('77123 For Sunita is not a function'))))
  await saveExpense()
  await see(/^Something went wrong/)
  expect(screen.getByDisplayValue('77123')).toBeOnTheScreen()
  await app.restart()

  const report = await sentReport()
  expect(report).toContain('action: TypeError: is not a function\n  ')
  expect(report).not.toMatch(/77123|Sunita/)
})

test('the report can be sent when the database will not open and Settings is out of reach', async () => {
  const { disk } = await openApp()
  screen.unmount()
  disk.failWhen(() => true)
  await launch(disk)
  await tap('Send the report')

  expect(phone.sharedTexts).toEqual([expect.stringContaining('open: Error: database or disk is full')])
})

test('a crash is logged before React Native ends the app', async () => {
  const original = ErrorUtils.getGlobalHandler()
  let keptAtTheEnd
  ErrorUtils.setGlobalHandler(() => (keptAtTheEnd = phone.storage.get('errors')))
  await openApp()
  await act(async () => ErrorUtils.getGlobalHandler()(new RangeError('Not whole paise: 12.5'), true))
  screen.unmount()
  ErrorUtils.setGlobalHandler(original)

  expect(keptAtTheEnd).toContain('crash: RangeError: Not whole paise\\n')
})

test('with no errors Settings says so, and deleting all data clears them', async () => {
  await openApp()
  await tap('Settings')
  await tap(/^Error report/)
  await see(/No errors have been noted/)
  await tap('Cancel')
  await logError('pin', new Error())
  await tap(/^Error report/)
  await seeIn('error-report', 'pin: Error')
  await tap('Cancel')
  await tap('Delete all data')
  await type('Type DELETE to confirm', 'DELETE')
  await tap('Delete everything')
  await see('English')

  expect(await readErrorLog()).toEqual([])
})

test('the log counts a repeated error, keeps the last twenty, and holds on to them while the disk is full', async () => {
  const errorAt = (line) => ({ name: 'Error', stack: `Error\n    at save (address at index.android.bundle:1:${line})` })
  for (let line = 1; line <= 25; line += 1) void logError('action', errorAt(line))
  await readErrorLog()
  await logError('action', errorAt(25))
  phone.fail('writeStorage')
  await logError('action', errorAt(25))
  phone.mend('writeStorage')
  await logError('action', errorAt(25))

  const log = await readErrorLog()
  expect(log).toHaveLength(20)
  expect([log[0].times, log[0].text, log[19].text]).toEqual([
    4,
    expect.stringMatching(/save 1:25$/),
    expect.stringMatching(/save 1:6$/),
  ])
})

test('whatever a message holds, even lines that look like calls, the trace is the same', () => {
  const traceOf = (message) =>
    errorTrace({ name: 'Error', message, stack: `Error: ${message}\n    at pay (bundle:1:2)` })
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('\n', '\n    at Sunita (₹:40:50)', 'सुनीता', ':77:123'),
  )
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      expect(traceOf(pieces.join(''))).toEqual({ kind: 'Error', calls: ['pay 1:2'] })
    }),
  )
  expect(errorTrace('Sunita')).toEqual({ kind: 'string', calls: [] })
})

test('a backup file that the phone fails to read leaves a trace, without the file’s name', async () => {
  await openApp()
  phone.willPick(SAMPLE, 'Sunita.json')
  phone.fail('readFile')
  for (const name of ['Settings', 'Restore a backup', 'Choose a file']) await tap(name)
  await seeIn('restore-refused', 'could not be read')
  const [{ text }] = await readErrorLog()
  expect(text).toContain('restore: Error')
  expect(text).not.toContain('Sunita')
})
