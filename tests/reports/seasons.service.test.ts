import { namedSeason, periodAround } from '@/domain/periods'
import { periodLabel } from '@/i18n/dates'
import { translator } from '@/i18n/translator'
import { readHome } from '@/services/home'
import { financialWriter } from '@/services/reports/financialReport'
import { readTotals } from '@/services/reports/totals'
import { openTestBook } from '@/tests/support/book'
import { paperText, writePaper } from '@/tests/support/paper'
import { aCrop, aFarm, anAdjustment, anAttendance, anEntry, aPayment, aWorker, rupees } from '@/tests/support/records'

const farm = aFarm()
const crop = (fields) => aCrop({ farmId: farm.id, ...fields })
const on = ({ id }) => ({ farmId: farm.id, cropCycleId: id })
const season = (name, year) => namedSeason({ season: name, year })
const label = (period) => periodLabel(translator('en'), period)

async function readerOf(records) {
  const { book } = await openTestBook({ farms: [farm], ...records })
  return (query, ...args) => book.read((db) => query(db, ...args))
}

describe('what a season counts', () => {
  const [cotton, mango] = [crop({ crop: 'Cotton' }), crop({ crop: 'Mango', season: 'perennial', year: 2019 })]
  const picker = aWorker()
  const date = '2025-11-25'
  const sale = { kind: 'income', scope: 'crop', category: 'cropSale', date }
  const records = {
    cropCycles: [cotton, mango],
    workers: [
      picker,
      aWorker({ kind: 'contract', salaryPaise: rupees(3000), startDate: '2025-05-20', ...on(cotton) }),
      aWorker({ kind: 'annual', salaryPaise: rupees(73_000), startDate: '2025-10-22' }),
    ],
    transactions: [
      anEntry({ ...sale, ...on(cotton), amountPaise: rupees(210_000) }),
      anEntry({ ...sale, ...on(mango), amountPaise: rupees(7000) }),
    ],
    attendance: [
      anAttendance({
        workerId: picker.id,
        date,
        ...on(cotton),
        second: { categoryId: 'spraying', ...on(mango), ratePaise: rupees(600) },
      }),
    ],
    workerAdjustments: [
      anAdjustment({ workerId: picker.id, date, ...on(cotton), amountPaise: rupees(375) }),
      anAdjustment({ workerId: picker.id, date, kind: 'deduction', amountPaise: rupees(50) }),
      anAdjustment({ workerId: picker.id, date, kind: 'openingDue', amountPaise: rupees(999) }),
    ],
    workerPayments: [aPayment({ workerId: picker.id, date, amountPaise: rupees(5000), isAdvance: true })],
  }

  test.each`
    name                         | period                                           | income     | wages
    ${'Zaid, before the sowing'} | ${season('zaid', 2025)}                          | ${0}       | ${0}
    ${'the cotton’s Kharif'}     | ${season('kharif', 2025)}                        | ${210_000} | ${3000 + 200 + 375 + 10 * 200}
    ${'Rabi, with the mango'}    | ${season('rabi', 2025)}                          | ${7000}    | ${300 - 50 + 30 * 200}
    ${'November, by date'}       | ${periodAround('month', date)}                   | ${217_000} | ${500 + 375 - 50 + 30 * 200}
    ${'Kharif’s dates, by hand'} | ${{ ...season('kharif', 2025), kind: 'custom' }} | ${0}       | ${10 * 200}
    ${'April to March, by date'} | ${periodAround('financialYear', '2026-03-31')}   | ${217_000} | ${3000 + 500 + 375 - 50 + 40 * 200}
  `('$name has ₹$income of income and ₹$wages of wages', async ({ period, income, wages }) => {
    const read = await readerOf(records)
    expect(await read(readTotals, { period, today: '2025-11-30' })).toEqual({
      incomePaise: rupees(income),
      expensePaise: rupees(wages),
      wagesPaise: rupees(wages),
      netPaise: rupees(income - wages),
    })
  })

  test('a season’s PDF lists its crop’s later sale', async () => {
    const { book } = await openTestBook({ farms: [farm], ...records })
    const text = paperText(
      (await writePaper(book, financialWriter({ period: season('kharif', 2025), farmId: null }))).html,
    )
    expect(text).toMatch(/25 Nov 2025 Crop sale · North plot · Cotton/)
    expect(text).not.toContain('Mango')
  })
})

describe('the season that Home leads with on 10 December', () => {
  const today = '2025-12-10'
  const worker = aWorker()
  const cotton = crop({ crop: 'Cotton', status: 'harvested' })
  const wheat = crop({ crop: 'Wheat', season: 'rabi' })
  const spent = (date, cycle?) => anEntry({ date, ...(cycle && { scope: 'crop', ...on(cycle) }) })
  const day = anAttendance({ workerId: worker.id, date: '2025-12-01' })
  const contract = aWorker({ kind: 'contract', salaryPaise: rupees(900), startDate: '2025-12-01', ...on(cotton) })

  test.each([
    ['nothing is grown', {}, 'Rabi 2025–26', null],
    [
      'cotton has a record 60 days old',
      { cropCycles: [cotton], transactions: [spent('2025-10-11', cotton)] },
      'Kharif 2025',
      null,
    ],
    [
      'that record is 61 days old',
      { cropCycles: [cotton], transactions: [spent('2025-10-10', cotton)] },
      'Rabi 2025–26',
      'Kharif 2025',
    ],
    [
      'cotton is being picked',
      { cropCycles: [cotton], attendance: [{ ...day, ...on(cotton) }], transactions: [spent(today)] },
      'Kharif 2025',
      'Rabi 2025–26',
    ],
    [
      'only an absent day names it',
      { cropCycles: [cotton], attendance: [{ ...day, ...on(cotton), status: 'absent' }] },
      'Rabi 2025–26',
      null,
    ],
    ['a contract began on it', { cropCycles: [cotton], workers: [contract] }, 'Kharif 2025', null],
    [
      'wheat is growing too',
      { cropCycles: [cotton, wheat], transactions: [spent(today, cotton)] },
      'Rabi 2025–26',
      'Kharif 2025',
    ],
    [
      'wheat is only planned',
      { cropCycles: [cotton, { ...wheat, status: 'planned' }], transactions: [spent(today, cotton)] },
      'Kharif 2025',
      null,
    ],
    [
      'cotton is closed, and wheat is growing',
      { cropCycles: [{ ...cotton, status: 'closed' }, wheat], transactions: [spent(today, cotton)] },
      'Rabi 2025–26',
      null,
    ],
  ])('when %s', async (_, records, leading, second) => {
    const read = await readerOf({ workers: [worker], ...records })
    const home = await read(readHome, null, today)
    expect([label(home.season), home.second && label(home.second.season)]).toEqual([leading, second])
  })
})
