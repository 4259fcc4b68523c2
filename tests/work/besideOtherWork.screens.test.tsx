// What is done to one work on the sheet leaves a person's other work, and other people's, as it was.
import { fireEvent, within } from '@testing-library/react-native'

import { openApp, screen, see, seeIn, tap, type, wait } from '@/tests/support/app'
import {
  aCrop,
  aFarm,
  aGang,
  anAdjustment,
  anAttendance,
  aPayment,
  aWork,
  aWorker,
  rupees,
} from '@/tests/support/records'
import { mark, row, saved, savedPieces } from '@/tests/support/sheet'

const YESTERDAY = '2025-07-09'
const COTTON = { farmId: 'north', cropCycleId: 'cotton' }
const piece = (workerId, categoryId, quantity, unit, rate, fields = {}) =>
  anAdjustment({
    workerId,
    categoryId,
    quantity,
    unit,
    ratePaise: rupees(rate),
    amountPaise: rupees(quantity * rate),
    ...fields,
  })
const job = (fields) => piece('balu', 'harvesting', 3, 'acre', 1500, fields)

async function sheetWith(records) {
  const workers = [
    aWorker({ id: 'asha', name: 'Asha' }),
    aGang({ id: 'gang' }),
    aWorker({ id: 'balu', name: 'Balu', kind: 'contract', dailyRatePaise: null, salaryPaise: rupees(6000) }),
  ]
  const workCategories = [
    aWork({ id: 'picking', name: 'Picking', ratePaise: rupees(10), unit: 'kg' }),
    aWork({ id: 'spraying', name: 'Spraying', ratePaise: rupees(600) }),
  ]
  const { disk } = await openApp({ records: { workers, workCategories, ...records } })
  await tap('Attendance')
  return disk
}

test('clearing a date leaves a contractor’s job', async () => {
  const disk = await sheetWith({ attendance: [anAttendance({ workerId: 'asha' })], workerAdjustments: [job()] })
  await tap('Clear date')
  await see(/wages of ₹400 are taken off/)
  await tap(/^Clear the/)
  expect([await saved(disk), await savedPieces(disk)]).toEqual([[], ['balu harvesting 3 acre ₹4500']])
  await tap('Attendance')
  await see('Balu')
  expect(screen.queryByText('Clear date')).toBeNull()
})

test('"Same as last time" looks past a day of only a contractor’s job', async () => {
  await sheetWith({
    attendance: [anAttendance({ workerId: 'asha', date: '2025-07-08' })],
    workerAdjustments: [job({ date: YESTERDAY })],
  })
  await tap('Same as last time')
  await seeIn('wage-bill', '1 at workWages ₹400')
})

test('a weight is never typed over hours of overtime that name no work', async () => {
  const disk = await sheetWith({ workerAdjustments: [piece('asha', null, 2, 'hour', 50)] })
  await tap('Picking')
  await type('Asha · kg', '30')
  await tap('Save')
  expect(await savedPieces(disk)).toEqual(['asha 2 hour ₹100', 'asha picking 30 kg ₹300'])
})

test('a new rate for the picking leaves a picker’s other work as it is', async () => {
  const disk = await sheetWith({
    attendance: [anAttendance({ workerId: 'asha', status: 'absent' })],
    workerAdjustments: [
      piece('asha', 'picking', 32, 'kg', 10),
      piece('asha', 'spraying', 2, 'hour', 50),
      piece('asha', 'harvesting', 100, 'kg', 2),
    ],
  })
  fireEvent.press(screen.getByTestId('crew-wage'))
  await type('Rate', '12')
  await tap('OK')
  await tap(/already marked/)
  await tap('Save')
  expect(await savedPieces(disk)).toEqual([
    'asha picking 32 kg ₹384',
    'asha spraying 2 hour ₹100',
    'asha harvesting 100 kg ₹200',
  ])
})

test('moving the weeders to another work leaves a gang’s other work as it is', async () => {
  const disk = await sheetWith({
    attendance: [anAttendance({ workerId: 'asha' })],
    workerAdjustments: [piece('gang', 'weeding', 7, 'person', 250), piece('gang', 'harvesting', 5, 'person', 250)],
  })
  await tap('Sowing')
  await tap(/already marked/)
  await tap('Save')
  expect(await savedPieces(disk)).toEqual(['gang sowing 7 person ₹1750', 'gang harvesting 5 person ₹1250'])
})

test('a gang’s second work of the day earns its commission by the head, but no second fare', async () => {
  const disk = await sheetWith({})
  await tap('Weeding')
  await type('Gangubai · Women', '7')
  await tap(/^Gangubai/, row('gang'))
  await tap('Add a head count')
  const second = screen.getByTestId('piece-1')
  fireEvent.changeText(within(second).getByLabelText('Women'), '5')
  await tap('Sowing', second)
  await tap('OK')
  await tap('Save')
  expect(await savedPieces(disk)).toEqual([
    'gang weeding women 7 person ₹1750',
    'gang weeding commission ₹70',
    'gang weeding fare ₹300',
    'gang sowing women 5 person ₹1250',
    'gang sowing commission ₹50',
  ])
})

test('a gang’s picking takes a forgotten fare, and "Same as last time" repeats it', async () => {
  const disk = await sheetWith({ workerAdjustments: [piece('gang', 'picking', 410, 'kg', 10, { date: YESTERDAY })] })
  await tap('Earlier')
  await tap(/^Gangubai/, row('gang'))
  await type('Fare', '250')
  await tap('OK')
  await tap('Save')
  await tap('Attendance')
  await tap('Same as last time')
  await type('Gangubai · kg', '400')
  await tap('Save')
  expect(await savedPieces(disk)).toEqual(['gang picking 400 kg ₹4000', 'gang picking fare ₹250'])
})

test('a saved weight that is emptied gives way to the work chosen next', async () => {
  const disk = await sheetWith({ workerAdjustments: [piece('asha', 'picking', 30, 'kg', 10)] })
  await type('Asha · kg', '')
  await tap('More')
  await tap('Spraying')
  expect(row('asha')).toHaveTextContent(/₹600 a day/)
  await mark('asha', 'Present')
  await tap('Save')
  expect([await saved(disk), await savedPieces(disk)]).toEqual([['asha present spraying 600', 'gang absent'], []])
})

test('a line says so when half of its day is on no crop', async () => {
  const second = { categoryId: 'sowing', farmId: null, cropCycleId: null, ratePaise: null }
  await sheetWith({
    farms: [aFarm({ id: 'north' })],
    cropCycles: [aCrop({ id: 'cotton', farmId: 'north', crop: 'Cotton' })],
    attendance: [anAttendance({ workerId: 'asha', ...COTTON, second })],
  })
  expect(row('asha')).toHaveTextContent(/Weeding \+ Sowing · No farm in particular/)
})

test('pay day gives a picker’s line its weights alone', async () => {
  await sheetWith({
    workerPayments: [aPayment({ workerId: 'asha', date: YESTERDAY, amountPaise: rupees(50) })],
    workerAdjustments: [piece('asha', 'picking', 30, 'kg', 10)],
  })
  await tap('Back')
  await tap('Workers')
  await tap('Pay day')
  await see('Picking · 30 kg')
})

test('a draft of one person’s day shows the weight that was corrected in the ledger since', async () => {
  const records = {
    workers: [aWorker({ id: 'asha', name: 'Asha' })],
    workerAdjustments: [piece('asha', 'harvesting', 30, 'kg', 10)],
  }
  const app = await openApp({ records })
  for (const name of ['Workers', 'Month sheet', /^Asha · 10 Jul/]) await tap(name)
  await type('Quantity', '35')
  await wait(300)
  await app.restart()
  for (const name of ['Workers', /Asha/, /Harvesting/]) await tap(name)
  await type('Quantity', '32')
  for (const name of ['Save', 'Back', 'Month sheet', /^Asha · 10 Jul/]) await tap(name)
  expect(screen.getByLabelText('Quantity').props.value).toBe('32')
})

test('a gang’s weight comes before its fare in the ledger', async () => {
  const fare = anAdjustment({ workerId: 'gang', categoryId: 'picking', gangPart: 'fare', amountPaise: rupees(300) })
  await sheetWith({ workerAdjustments: [piece('gang', 'picking', 410, 'kg', 10), fare] })
  for (const name of ['Back', 'Workers', /Gangubai/]) await tap(name)
  await see('₹4,100.00 due')
})
