import fc from 'fast-check'
import sumBy from 'lodash/sumBy'

import { totalDues } from '@/domain/accounts/accounts'
import { readBackup } from '@/domain/backup/readBackup'
import { addDays, FIRST_DAY } from '@/domain/days'
import { formatMoney } from '@/domain/money'
import { ALL_TIME, PERIOD_KINDS, periodAround } from '@/domain/periods'
import { readLedgerTotals } from '@/services/accounts/ledger'
import { readComparison } from '@/services/farms/compare'
import { readHome } from '@/services/home'
import { readDuesCharts, readMoneyCharts } from '@/services/reports/charts'
import { financialWriter } from '@/services/reports/financialReport'
import { readTotals } from '@/services/reports/totals'
import { readLabourReport } from '@/services/work/labourReport'
import { readAccounts } from '@/services/workers/accounts'
import { workerSource } from '@/services/workers/accountSource'
import { openTestBook } from '@/tests/support/book'
import { generateBook } from '@/tests/support/generateBook'
import { paperText, writePaper } from '@/tests/support/paper'
import {
  aCrop,
  aFarm,
  anAdjustment,
  anAttendance,
  anEntry,
  aPayment,
  aWorker,
  rupees,
  TODAY,
} from '@/tests/support/records'

const pastDay = fc.integer({ min: 0, max: 800 }).map((back) => addDays(TODAY, -back))
const periods = fc.oneof(
  fc.tuple(fc.constantFrom(...PERIOD_KINDS), pastDay).map(([kind, day]) => periodAround(kind, day)),
  fc.tuple(pastDay, pastDay).map((days) => {
    const [from, to] = days.sort()
    return { kind: 'custom' as const, from, to }
  }),
)

describe.each([1, 2])('on generated book %i', (seed) => {
  let book
  let tables
  beforeAll(async () => {
    const reading = readBackup(JSON.stringify(generateBook({ size: 'small', seed, today: TODAY })))
    tables = reading.ok && reading.backup.tables
    book = (await openTestBook(tables)).book
  })
  const read = (query, ...args) => book.read((db) => query(db, ...args))
  const forAnyPeriod = (check) => fc.assert(fc.asyncProperty(periods, check), { numRuns: 25 })

  test('Home, the charts, labour by work and the financial PDF agree', () =>
    forAnyPeriod(async (period) => {
      const { totals } = await read(readHome, period, TODAY)
      const charts = await read(readMoneyCharts, period, TODAY)
      expect(charts.totals).toEqual(totals)
      expect(sumBy(charts.trend.steps, 'incomePaise')).toBe(totals.incomePaise)
      expect(sumBy(charts.trend.steps, 'expensePaise')).toBe(totals.expensePaise)
      expect(sumBy(charts.shares, 'amountPaise')).toBe(totals.expensePaise)

      expect((await read(readLabourReport, { period, today: TODAY })).totalPaise).toBe(totals.wagesPaise)

      const { html } = await writePaper(book, financialWriter({ period, farmId: null }))
      const [income, expense, net] = [totals.incomePaise, totals.expensePaise, totals.netPaise].map(formatMoney)
      expect(paperText(html)).toContain(`Income ${income} Expense ${expense} Net ${net}`)
    }))

  test('the dues at a month’s end are those of the accounts on that day', () =>
    forAnyPeriod(async (period) => {
      const { monthEnds, ranked, day } = await read(readDuesCharts, period, TODAY)
      for (const end of monthEnds)
        expect(end).toEqual({ day: end.day, ...totalDues(await read(readAccounts, TODAY, end.day)) })

      const oneByOne = await Promise.all(
        tables.workers.map(async (holder) => {
          const totals = await read(
            readLedgerTotals,
            { source: workerSource, holder, today: TODAY },
            { from: FIRST_DAY, to: monthEnds[0].day },
          )
          return totals.movement
        }),
      )
      expect(monthEnds[0]).toMatchObject({ ...totalDues(oneByOne) })
      expect(monthEnds.at(-1)).toEqual({ day, owedPaise: ranked.owedPaise, advancesPaise: ranked.advancesPaise })
      expect(sumBy(ranked.largest, 'balancePaise') + ranked.othersPaise).toBe(ranked.owedPaise)
    }))

  test('a farm’s labour by work adds up to its wages', () =>
    forAnyPeriod(async (period) => {
      for (const { id } of tables.farms) {
        const scope = { period, farmId: id, today: TODAY }
        expect((await read(readLabourReport, scope)).totalPaise).toBe((await read(readTotals, scope)).wagesPaise)
      }
    }))
})

test('a crop’s expense takes in its days, extras and contracts, paid or not, and never a payment', async () => {
  const farm = aFarm()
  const crop = aCrop({ farmId: farm.id, actualYield: 4 })
  const here = { farmId: farm.id, cropCycleId: crop.id }
  const daily = aWorker()
  const { book } = await openTestBook({
    farms: [farm],
    cropCycles: [crop],
    workers: [daily, aWorker({ ...here, kind: 'contract', dailyRatePaise: null, salaryPaise: rupees(1000) })],
    transactions: [anEntry({ ...here, scope: 'crop', date: '2024-12-31', amountPaise: rupees(500) })],
    attendance: [
      anAttendance({ ...here, workerId: daily.id }),
      anAttendance({ workerId: daily.id, date: '2025-07-09' }),
    ],
    workerAdjustments: [anAdjustment({ ...here, workerId: daily.id, amountPaise: rupees(100) })],
    workerPayments: [aPayment({ workerId: daily.id, amountPaise: rupees(77) })],
  })
  const { compared } = await book.read((db) => readComparison(db, { farmId: null }))
  expect(compared.years).toMatchObject([
    {
      wagesPaise: rupees(1500),
      otherExpensePaise: rupees(500),
      expensePaise: rupees(2000),
      costPerUnitPaise: rupees(500),
    },
  ])
  expect(await book.read((db) => readLabourReport(db, { period: ALL_TIME, today: TODAY }))).toMatchObject({
    days: 2,
    totalPaise: rupees(1900),
  })
})
