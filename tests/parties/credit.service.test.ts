import fc from 'fast-check'
import pick from 'lodash/pick'
import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'

import { remove, save } from '@/db/engine/changes'
import { ADJUSTMENT_KINDS, ATTENDANCE_STATUSES, ENTRY_KINDS, PAYMENT_DIRECTIONS } from '@/domain/choices'
import { addDays } from '@/domain/days'
import { paise } from '@/domain/money'
import { ALL_TIME, periodAround } from '@/domain/periods'
import { readLedger } from '@/services/accounts/ledger'
import { findDayBookLines, findDayBookTotals } from '@/services/entries/dayBook'
import { readPartyAccounts } from '@/services/parties/accounts'
import { partySource } from '@/services/parties/accountSource'
import { readTotals } from '@/services/reports/totals'
import { readAccounts } from '@/services/workers/accounts'
import { checked } from '@/tests/support/backup'
import { committed, openTestBook } from '@/tests/support/book'
import { generateBook } from '@/tests/support/generateBook'
import {
  anAdjustment,
  anAttendance,
  anEntry,
  aParty,
  aPartyPayment,
  aPayment,
  aWorker,
  rupees,
  TODAY,
} from '@/tests/support/records'

// What must hold of any book, however its entries, payments and old balances fall.

const amount = fc.integer({ min: 1, max: 50_000_00 }).map(paise)
const date = fc.nat(400).map((back) => addDays(TODAY, -back))
const PARTY_IDS = ['shop', 'trader', 'lender']
const partyId = fc.constantFrom(...PARTY_IDS)
const billId = fc.constantFrom(null, null, 'first', 'second')
const workers = [
  aWorker({ id: 'daily', startDate: '2024-06-01' }),
  aWorker({
    id: 'annual',
    kind: 'annual',
    dailyRatePaise: null,
    salaryPaise: rupees(100_000),
    startDate: '2025-01-31',
  }),
  aWorker({ id: 'contract', kind: 'contract', dailyRatePaise: null, salaryPaise: rupees(9_000) }),
]
const workerId = fc.constantFrom(...workers.map(({ id }) => id))
const some = (fields, build) => fc.array(fc.record(fields, { noNullPrototype: true }).map(build), { maxLength: 12 })

const payments = {
  partyPayments: some(
    {
      partyId,
      billId,
      date,
      amountPaise: amount,
      direction: fc.constantFrom(...PAYMENT_DIRECTIONS),
      isLoan: fc.constantFrom(true, null),
    },
    aPartyPayment,
  ),
  workerPayments: some({ workerId, date, amountPaise: amount, isAdvance: fc.boolean() }, aPayment),
}

const anyBook = fc.record({
  ...payments,
  workers: fc.constant(workers),
  parties: fc
    .array(fc.integer({ min: -9_000_00, max: 9_000_00 }), { minLength: 3, maxLength: 3 })
    .map((openings) =>
      openings.map((opening, index) => aParty({ id: PARTY_IDS[index], openingPaise: paise(opening) })),
    ),
  transactions: some(
    {
      partyId: fc.option(partyId, { freq: 2 }),
      billId,
      date,
      amountPaise: amount,
      kind: fc.constantFrom(...ENTRY_KINDS),
      category: fc.constant('other'),
    },
    anEntry,
  ),
  attendance: fc
    .uniqueArray(fc.record({ date, status: fc.constantFrom(...ATTENDANCE_STATUSES) }), {
      selector: (day) => day.date,
      maxLength: 12,
    })
    .map((days) => days.map((day) => anAttendance({ ...day, workerId: 'daily' }))),
  workerAdjustments: some(
    { workerId, date, amountPaise: amount, kind: fc.constantFrom(...ADJUSTMENT_KINDS) },
    anAdjustment,
  ),
})

const forAnyBook = (...checks) => fc.assert((fc.asyncProperty as any)(anyBook, ...checks), { seed: 13, numRuns: 40 })
const totalsIn = (book, period) => book.read((db) => readTotals(db, { period, today: TODAY }))

test('no payment changes income or expense, over all time or in a season', () =>
  forAnyBook(fc.record(payments), async (tables, more) => {
    const { book } = await openTestBook(tables)
    const figures = async () =>
      Promise.all(
        [ALL_TIME, periodAround('season', TODAY)].map(async (period) =>
          pick(await totalsIn(book, period), 'incomePaise', 'expensePaise'),
        ),
      )
    const before = await figures()
    await committed(book, [
      ...more.partyPayments.map((payment) => save('partyPayments', payment)),
      ...more.workerPayments.map((payment) => save('workerPayments', payment)),
      ...tables.partyPayments.map(({ id }) => remove('partyPayments', id)),
      save('workerAdjustments', anAdjustment({ workerId: 'daily', kind: 'repayment' })),
    ])
    expect(await figures()).toEqual(before)
  }))

async function expectCashToAddUp(tables) {
  const { book } = await openTestBook(tables)
  const { inPaise, outPaise } = await findDayBookTotals(book.read, {})
  const accounts = await book.read(async (db) => [...(await readAccounts(db, TODAY)), ...(await readPartyAccounts(db))])
  // "Already paid" is stored as an opening advance, so it counts here as an opening below zero.
  const signs = { openingDue: 1, openingAdvance: -1 }
  const openings =
    sumBy(tables.parties, ({ openingPaise }) => openingPaise ?? 0) +
    sumBy(tables.workerAdjustments, ({ kind, amountPaise }) => (signs[kind] ?? 0) * amountPaise)
  expect(inPaise - outPaise).toBe(
    (await totalsIn(book, ALL_TIME)).netPaise + sumBy(accounts, 'balancePaise') - openings,
  )
}

test('money in − money out = net + every balance − the openings', () => forAnyBook(expectCashToAddUp))

test.each([1, 2])('so it is in the generated book from seed %i', (seed) =>
  expectCashToAddUp(checked(generateBook({ size: 'small', seed, today: TODAY })).tables),
)

test('the day book’s lines hold every entry and payment once', () =>
  forAnyBook(async (tables) => {
    const { book } = await openTestBook(tables)
    const { lines } = await findDayBookLines(book.read, {}, Infinity)
    const held = lines.flatMap((line) =>
      line.type === 'entries' ? [...line.entries, ...line.payments] : [line.payment],
    )
    const returned = tables.workerAdjustments.filter(({ kind }) => kind === 'repayment')
    const stored = [...tables.transactions, ...tables.partyPayments, ...tables.workerPayments, ...returned]
    expect(sortBy(held, 'id')).toEqual(sortBy(stored, 'id'))
  }))

test('a party’s ledger closes on its balance, wherever a period cuts it', () =>
  forAnyBook(date, async (tables, from) => {
    const { book } = await openTestBook(tables)
    for (const { party, balancePaise } of await book.read(readPartyAccounts)) {
      const account = { source: partySource, holder: party, today: TODAY }
      const ledger = await book.read((db) => readLedger(db, account, { ...ALL_TIME, from }))
      expect(ledger.lines.at(-1)?.balancePaise ?? ledger.broughtForwardPaise).toBe(balancePaise)
      expect(ledger.closingPaise).toBe(balancePaise)
    }
  }))
