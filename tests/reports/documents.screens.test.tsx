import { act, fireEvent } from '@testing-library/react-native'

import { MAX_PDF_ROWS } from '@/constants/limits'
import { setReportPeriod } from '@/store/reportPeriod'
import { control, openApp, pickDay, screen, see, seeIn, tap, type, wait } from '@/tests/support/app'
import { paperRows, paperText } from '@/tests/support/paper'
import { phone } from '@/tests/support/phone'
import { aFarm, anAttendance, anEntry, aPayment, aWorker, rupees } from '@/tests/support/records'

const farm = aFarm()
const sunita = aWorker()
const ramesh = aWorker({ name: 'Ramesh', startDate: '2024-01-01' })
const records = {
  farms: [farm],
  workers: [sunita, ramesh],
  attendance: [
    ...['2025-07-01', '2025-07-02', '2025-07-03'].map((date) =>
      anAttendance({ workerId: sunita.id, date, farmId: farm.id }),
    ),
    anAttendance({ workerId: sunita.id, date: '2025-07-04', status: 'half' }),
    anAttendance({ workerId: ramesh.id, date: '2025-01-15' }),
  ],
  workerPayments: [aPayment({ workerId: sunita.id, date: '2025-07-05', amountPaise: rupees(1000), mode: 'phonepe' })],
}

beforeEach(() => setReportPeriod(undefined))

async function openStatement() {
  const app = await openApp({ records })
  await tap('Reports')
  await tap('Worker ledger PDF')
  await see('Share PDF')
  return app
}

async function openStatementOf(name) {
  await openStatement()
  await tap('Worker: All workers')
  await tap(new RegExp(name))
}

const announcements = () => screen.queryAllByText(/saved|shared|printed/i)

test('from Reports, the share sheet opens with a PDF of dates, modes and the balance', async () => {
  await openStatement()
  await seeIn('paper-summary', 'Workers2Balance due₹800.00')
  await tap('Share PDF')

  expect(phone.shared).toMatchObject([
    { name: 'All workers - Worker ledger - Kharif 2025.pdf', mimeType: 'application/pdf' },
  ])
  expect(paperRows(phone.shared[0].text)).toEqual(
    expect.arrayContaining([
      ['1 Jul 2025', 'Weeding · North plot', '₹400.00', '', '₹400.00 due'],
      ['5 Jul 2025', 'Payment · PhonePe', '', '₹1,000.00', '₹400.00 due'],
    ]),
  )
  expect(announcements()).toEqual([])
})

test('from the ledger, four taps share the worker’s last season of work and nobody else’s', async () => {
  await openApp({ records })
  for (const name of ['Workers', /Ramesh/, 'Share', 'Share PDF']) await tap(name)

  expect(phone.shared[0].name).toBe('Ramesh - Worker ledger - Rabi 2024–25.pdf')
  expect(paperText(phone.shared[0].text)).toContain('15 Jan 2025 Weeding ₹400.00 ₹400.00 due')
  expect(phone.shared[0].text).not.toContain('Sunita')
})

test('a period chosen in the ledger is the statement’s period', async () => {
  await openApp({ records })
  for (const name of ['Workers', /Ramesh/, 'Period: All time', 'Month', 'Share']) await tap(name)
  await seeIn('paper-summary', 'Entries0')
  await tap('Share PDF')
  expect(paperText(phone.shared[0].text)).toMatch(/July 2025.*No entries.*₹400.00 due/)
})

test('the statement is written in the app’s language', async () => {
  await openApp({ records, language: 'mr' })
  for (const name of ['मजूर', /Sunita/, 'पाठवा', 'PDF पाठवा']) await tap(name)
  expect(phone.shared[0].name).toBe('Sunita - मजुराचा हिशोब - खरीप 2025.pdf')
  expect(paperText(phone.shared[0].text)).toContain('1 जुलै 2025 खुरपणी')
})

test('it can be printed, sent as a message and saved, and only the save is announced', async () => {
  await openStatementOf('Sunita')
  await seeIn('paper-summary', 'Earned₹1,400.00Paid₹1,000.00Closing balance₹400.00 due')
  await tap('Print')
  await tap('Send as message')
  expect(phone.sharedTexts).toEqual([expect.stringContaining('Closing balance: ₹400.00 due')])
  expect(announcements()).toEqual([])

  await tap('Save to a folder')
  await see('Saved to files')
  expect(phone.saved).toMatchObject([{ name: 'Sunita - Worker ledger - Kharif 2025.pdf', text: phone.printed[0] }])
})

test('when sharing fails the file is saved, and that is said only once it is there', async () => {
  await openStatement()
  phone.fail('share')
  phone.willPickFolder(null)
  await tap('Share PDF')
  expect(announcements()).toEqual([])

  phone.willPickFolder('android')
  await tap('Share PDF')
  await see('Saved to files')
  expect(phone.saved).toHaveLength(1)
})

test.each([
  ['pdf', 'Share PDF', /The PDF could not be made/],
  ['shortWrite', 'Save to a folder', /The file was not saved/],
  ['print', 'Print', /Printing could not start/],
  ['shareText', 'Send as message', /The message could not be opened/],
])('a failure of %s is told, and another try works', async (fault, action, message) => {
  const sent = () => [...phone.shared, ...phone.saved, ...phone.printed, ...phone.sharedTexts]
  await openStatementOf('Sunita')
  phone.fail(fault)
  await tap(action)
  await see(message)
  expect(sent()).toEqual([])

  phone.mend(fault)
  await tap(action)
  expect(sent()).toHaveLength(1)
})

test('Print neither hangs where Android would lose its page, nor blocks Share after a PDF that hung', async () => {
  await openStatement()
  phone.fail('printHtml')
  await tap('Print')
  expect(phone.printed).toHaveLength(1)

  const release = phone.hold('pdf')
  await tap('Print')
  await wait(120_000)
  await see(/The PDF could not be made/)
  release()
  await tap('Share PDF')
  expect([phone.printed.length, phone.shared.length]).toEqual([1, 1])
})

test('slow work shows progress and cannot be started twice', async () => {
  await openStatement()
  const release = phone.hold('pdf')
  const share = await control('Share PDF')
  fireEvent.press(share)
  fireEvent.press(share)
  await see(/Making the PDF \d+%/)
  await tap('Print')
  release()
  await see('Share PDF')
  expect([phone.pdfs.length, phone.shared.length, phone.printed.length]).toEqual([1, 1, 0])
})

test('no share sheet opens after the farmer has left the screen', async () => {
  await openStatement()
  const release = phone.hold('pdf')
  await tap('Share PDF')
  await tap('Back')
  release()
  await wait()
  expect([phone.pdfs.length, phone.shared.length]).toEqual([1, 0])
})

test('too many entries are refused with the limit, and a shorter period goes through', async () => {
  const transactions = Array.from({ length: MAX_PDF_ROWS }, () => anEntry({ date: '2025-06-10' }))
  await openApp({ records: { transactions: [...transactions, anEntry()] } })
  for (const name of ['Reports', 'Financial PDF', 'Share PDF']) await tap(name)
  await see('Too long for one PDF. Choose a shorter period.')
  await see('This has 5,001 entries. One PDF holds up to 5,000.')
  expect(phone.pdfs).toEqual([])

  for (const name of [/Kharif 2025/, 'Month', 'Share PDF']) await tap(name)
  expect(phone.shared).toMatchObject([{ name: 'All farms - Financial report - July 2025.pdf' }])
})

test('the financial report of one farm counts the wages earned there', async () => {
  await openApp({ records })
  for (const name of ['Reports', 'Financial PDF', 'Farm: All farms', 'North plot']) await tap(name)
  await seeIn('paper-summary', 'Expense₹1,200.00')
  await tap('Share PDF')
  expect(paperRows(phone.shared[0].text)).toContainEqual(['Wages', '₹1,200.00'])
})

test('with no network, an entry is added and exported', async () => {
  const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'))
  await openApp()
  await tap('Expense')
  await type('Amount', '3000')
  for (const name of ['Seed', 'Save', 'Reports', 'Financial PDF', 'Share PDF']) await tap(name)

  expect(paperRows(phone.shared[0].text)).toContainEqual(['10 Jul 2025', 'Seed', '', '₹3,000.00'])
  expect(phone.shared[0].text).not.toMatch(/https?:|url\(|src=|href=|@import/)
  expect(network).not.toHaveBeenCalled()
})

test('the financial report starts on the period of Reports, and sends nothing while its dates are reversed', async () => {
  setReportPeriod({ kind: 'custom', from: '2025-07-02', to: '2025-07-05' })
  await openApp({ records })
  await tap('Reports')
  await tap(/^Financial/)
  await see('Share PDF')
  await control(/^From: .*2 Jul/)
  await pickDay('From', '2025-07-08')
  await see('This date comes before the start')
  for (const name of ['Share PDF', 'Print', 'Save to a folder']) expect(await control(name)).toBeDisabled()

  await pickDay('To', '2025-07-09')
  await tap('Share PDF')
  expect(paperText(phone.shared[0].text)).toMatch(/8 Jul.*9 Jul 2025/)
})

test('custom dates follow a period that was changed on another screen', async () => {
  setReportPeriod({ kind: 'custom', from: '2025-07-02', to: '2025-07-05' })
  await openApp({ records })
  await tap('Reports')
  await control(/^From: .*2 Jul/)
  act(() => setReportPeriod({ kind: 'custom', from: '2025-06-03', to: '2025-07-05' }))
  expect(await control(/^From: .*3 Jun/)).toBeTruthy()
})
