import fc from 'fast-check'
import sumBy from 'lodash/sumBy'

import { replaceAllRecords } from '@/db/backup/replaceAllRecords'
import { inTransaction } from '@/db/engine/driver'
import { ADJUSTMENT_KINDS, ATTENDANCE_STATUSES, PAYMENT_MODES, SEEDED_WORK, WORKER_KINDS } from '@/domain/choices'
import { addDays, FIRST_DAY, LAST_DAY } from '@/domain/days'
import { ALL_TIME } from '@/domain/periods'
import { readAccount, readAccounts } from '@/services/accounts/accounts'
import { readLedger, readLedgerPage, readLedgerTotals } from '@/services/accounts/ledger'
import { readStatementOutline } from '@/services/accounts/statements'
import { openTestBook } from '@/tests/support/book'
import { anAdjustment, anAttendance, aPayment, aWorker, rupees, tablesOf, TODAY } from '@/tests/support/records'

// A few days lie after today, as they do when the phone's clock has been put back.
const day = fc.integer({ min: -520, max: 15 }).map((offset) => addDays(TODAY, offset))
const days = (maxLength) => fc.uniqueArray(day, { maxLength }).map((some) => some.sort())
const amount = fc.integer({ min: 1, max: 20_000_001 })

const workers = (kinds) =>
  fc
    .record({
      kind: fc.constantFrom(...kinds),
      rate: amount,
      ends: fc.tuple(day, day).map((two) => two.sort()),
      hasEnd: fc.boolean(),
      earlier: fc.uniqueArray(fc.record({ lastDay: day, ratePaise: amount, away: fc.boolean() }), {
        maxLength: 3,
        selector: (rate) => rate.lastDay,
      }),
    })
    .map(({ kind, rate, ends, hasEnd, earlier }) =>
      aWorker({
        id: 'worker',
        kind,
        dailyRatePaise: kind === 'daily' ? rate : null,
        salaryPaise: kind === 'daily' ? null : rate,
        startDate: ends[0],
        endDate: hasEnd ? ends[1] : null,
        earlierRates: (kind === 'contract' ? [] : earlier)
          .map(({ lastDay, ratePaise, away }) => ({ lastDay, ratePaise: away && kind === 'annual' ? 0 : ratePaise }))
          .sort((a, b) => a.lastDay.localeCompare(b.lastDay)),
      }),
    )

const marked = fc.record({
  date: day,
  status: fc.constantFrom(...ATTENDANCE_STATUSES),
  categoryId: fc.constantFrom(...Object.keys(SEEDED_WORK)),
  ratePaise: fc.option(amount, { freq: 2 }),
})
const paid = fc.record({ date: day, amountPaise: amount, mode: fc.constantFrom(...PAYMENT_MODES) })
const adjusted = fc.record({ date: day, amountPaise: amount, kind: fc.constantFrom(...ADJUSTMENT_KINDS) })

/** One worker's history, beside another's that must never leak into it. */
const histories = (kinds = WORKER_KINDS) =>
  fc
    .tuple(
      workers(kinds),
      fc.uniqueArray(marked, { selector: ({ date }) => date, maxLength: 40, size: 'max' }),
      fc.array(paid),
      fc.array(adjusted),
    )
    .map(([worker, attendance, payments, adjustments]) => {
      const own = (build, rows) => [
        ...rows.map((row) => build({ ...row, workerId: worker.id })),
        build({ workerId: 'other' }),
      ]
      return {
        workers: [worker, aWorker({ id: 'other' })],
        attendance: own(anAttendance, worker.kind === 'daily' ? attendance : []),
        workerPayments: own(aPayment, payments),
        workerAdjustments: own(anAdjustment, adjustments),
      }
    })

async function forAll(books, extra, check) {
  const { book } = await openTestBook()
  await fc.assert(
    fc.asyncProperty(books, extra, async (records, value) => {
      await book.rewriteAll((driver) => inTransaction(driver, () => replaceAllRecords(driver, tablesOf(records))))
      await book.read((db) => check(db, records.workers[0], value))
    }),
    { seed: 20, numRuns: 80 },
  )
}

test('the lines add up to the balance that Home and the worker list show', () =>
  forAll(histories(), fc.constant(null), async (db, worker) => {
    const { lines, movement, closingPaise } = await readLedger(db, worker, ALL_TIME, TODAY)
    const [account] = await readAccounts(db, TODAY)
    lines.forEach((line, index) => expect(line.balancePaise).toBe(sumBy(lines.slice(0, index + 1), 'changePaise')))
    expect({ worker, ...movement }).toEqual(account)
    expect(closingPaise).toBe(account.balancePaise)
  }))

test('the last line of each day shows that day’s true balance', () =>
  forAll(histories(), fc.constant(null), async (db, worker) => {
    const { lines } = await readLedger(db, worker, ALL_TIME, TODAY)
    for (const [date, balance] of new Map(lines.map((line) => [line.date, line.balancePaise]))) {
      expect(balance).toBe((await readAccount(db, worker, date)).balancePaise)
    }
  }))

test('a salary line never crosses a month, and a statement counts every one', () =>
  forAll(histories(['annual']), fc.constant(null), async (db, worker) => {
    const { lines } = await readLedger(db, worker, ALL_TIME, TODAY)
    const earning = lines.filter(({ type, span }) => type === 'salary' && span.ratePaise > 0)
    expect(earning.filter(({ span }) => span.from.slice(0, 7) !== span.to.slice(0, 7))).toEqual([])
    const { rows } = await readStatementOutline(db, { workerId: worker.id, period: ALL_TIME }, TODAY)
    expect(rows).toBe(lines.filter(({ type }) => earning.length > 0 || type !== 'salary').length)
  }))

test('any split into periods opens each on the last one’s close, and ends on the same balance', () =>
  forAll(histories(), days(5), async (db, worker, cuts) => {
    let [from, balance] = [FIRST_DAY, 0]
    for (const to of [...cuts, LAST_DAY]) {
      const ledger = await readLedger(db, worker, { from, to }, TODAY)
      expect(ledger.broughtForwardPaise).toBe(balance)
      balance += sumBy(ledger.lines, 'changePaise')
      from = addDays(to, 1)
    }
    expect(balance).toBe((await readAccounts(db, TODAY))[0].balancePaise)
  }))

test('salary months add up to the sum that is rounded once', () =>
  forAll(histories(['annual']), fc.constant(null), async (db, worker) => {
    let paiseDays = 0n
    for (let date = worker.startDate; date <= TODAY && date <= (worker.endDate ?? TODAY); date = addDays(date, 1)) {
      paiseDays += BigInt(worker.earlierRates.find(({ lastDay }) => date <= lastDay)?.ratePaise ?? worker.salaryPaise)
    }
    const months = (await readLedger(db, worker, ALL_TIME, TODAY)).lines.filter(({ type }) => type === 'salary')
    expect(sumBy(months, 'amountPaise')).toBe(Number((paiseDays + 18_250n) / 36_500n) * 100)
    expect(months.filter(({ amountPaise }) => amountPaise % 100 !== 0)).toEqual([])
  }))

test('a period’s totals are those of its lines, and their parts add up', () =>
  forAll(histories(), fc.tuple(day, day), async (db, worker, ends) => {
    const [from, to] = [...ends].sort()
    const { broughtForwardPaise, movement, closingPaise, byWork, byMode } = await readLedger(
      db,
      worker,
      { from, to },
      TODAY,
    )
    const totals = await readLedgerTotals(db, worker, { from, to }, TODAY)
    const { extra, deduction, repayment } = totals.adjustments
    expect(totals).toMatchObject({ broughtForwardPaise, movement, closingPaise, byMode })
    expect(new Set(totals.byWork)).toEqual(new Set(byWork))
    expect(sumBy(totals.byWork, 'earnedPaise') + totals.fixedPaise + extra + deduction).toBe(movement.earnedPaise)
    expect(sumBy(totals.byMode, 'paidPaise') + repayment).toBe(movement.paidPaise)
  }))

test('a page holds the latest lines of the whole ledger, with the same balances', () =>
  forAll(histories(), fc.integer({ min: 1, max: 30 }), async (db, worker, leastLines) => {
    const whole = await readLedger(db, worker, ALL_TIME, TODAY)
    const page = await readLedgerPage(db, worker.id, { period: ALL_TIME, leastLines, withTotals: false }, TODAY)
    const figures = (lines) => lines.map(({ date, changePaise, balancePaise }) => [date, changePaise, balancePaise])
    const shown = page.latest.lines.length
    expect(figures(page.latest.lines)).toEqual(figures(whole.lines.slice(whole.lines.length - shown)))
    expect(page.hasEarlier ? shown > leastLines : shown === whole.lines.length).toBe(true)
    expect(page.latest.closingPaise).toBe(page.account.balancePaise)
  }))

test('the first page shows the last work however long ago it was, and leaves earlier years unread', async () => {
  const worker = aWorker({ startDate: '2015-01-01' })
  const attendance = Array.from({ length: 2000 }, (_, back) =>
    anAttendance({ workerId: worker.id, date: addDays('2021-03-31', -back) }),
  )
  const { book } = await openTestBook({ workers: [worker], attendance })
  const page = await book.read((db) =>
    readLedgerPage(db, worker.id, { period: ALL_TIME, leastLines: 50, withTotals: false }, TODAY),
  )
  expect(page.latest.lines).toHaveLength(28 + 31)
  expect(page.latest.broughtForwardPaise).toBe(rupees(400 * (2000 - 59)))
  expect(page.hasEarlier).toBe(true)
})

test('within a day, earnings come before payments', async () => {
  const worker = aWorker()
  const own = { workerId: worker.id }
  const { book } = await openTestBook({
    workers: [worker],
    workerPayments: [aPayment({ ...own, createdAt: '2025-07-10T01:00:00.000Z' })],
    workerAdjustments: [anAdjustment({ ...own, createdAt: '2025-07-10T09:00:00.000Z' })],
    attendance: [anAttendance(own)],
  })
  const { lines } = await book.read((db) => readLedger(db, worker, ALL_TIME, TODAY))
  expect(lines.map(({ kind }) => kind)).toEqual(['work', 'extra', 'payment'])
})
