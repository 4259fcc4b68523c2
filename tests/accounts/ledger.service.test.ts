import fc from 'fast-check'
import sumBy from 'lodash/sumBy'

import { replaceAllRecords } from '@/db/backup/replaceAllRecords'
import { inTransaction } from '@/db/engine/driver'
import { PARTS } from '@/domain/accounts/accounts'
import { ADJUSTMENT_KINDS, ATTENDANCE_STATUSES, PAYMENT_MODES, SEEDED_WORK, WORKER_KINDS } from '@/domain/choices'
import { addDays, FIRST_DAY, LAST_DAY } from '@/domain/days'
import { ALL_TIME, monthAround } from '@/domain/periods'
import { salaryMonthAround } from '@/domain/workers/salaryMonths'
import { balanceAs } from '@/domain/workers/workerEdits'
import { readAccount, readLedger, readLedgerPage, readLedgerTotals } from '@/services/accounts/ledger'
import { readStatementOutline } from '@/services/accounts/statements'
import { readAccounts } from '@/services/workers/accounts'
import { workerSource } from '@/services/workers/accountSource'
import { readWorkerFile } from '@/services/workers/workers'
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
      salaryPer: fc.constantFrom(null, 'month'),
      earlier: fc.uniqueArray(fc.record({ lastDay: day, ratePaise: amount, away: fc.boolean() }), {
        maxLength: 3,
        selector: (rate) => rate.lastDay,
      }),
    })
    .map(({ kind, rate, ends, hasEnd, salaryPer, earlier }) =>
      aWorker({
        id: 'worker',
        kind,
        dailyRatePaise: kind === 'daily' ? rate : null,
        salaryPaise: kind === 'daily' ? null : rate,
        salaryPer: kind === 'annual' ? salaryPer : null,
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

const accountFor = (holder, today = TODAY) => ({ source: workerSource, holder, today })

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
    const { lines, movement, closingPaise } = await readLedger(db, accountFor(worker), ALL_TIME)
    const [account] = await readAccounts(db, TODAY)
    lines.forEach((line, index) => expect(line.balancePaise).toBe(sumBy(lines.slice(0, index + 1), 'changePaise')))
    expect({ worker, ...movement }).toEqual(account)
    expect(closingPaise).toBe(account.balancePaise)
  }))

test('the last line of each day shows that day’s true balance', () =>
  forAll(histories(), fc.constant(null), async (db, worker) => {
    const { lines } = await readLedger(db, accountFor(worker), ALL_TIME)
    for (const [date, balance] of new Map(lines.map((line) => [line.date, line.balancePaise]))) {
      expect(balance).toBe((await readAccounts(db, TODAY, date))[0].balancePaise)
    }
  }))

test('a salary line never crosses a month, and a statement counts every one', () =>
  forAll(histories(['annual']), fc.constant(null), async (db, worker) => {
    const { lines } = await readLedger(db, accountFor(worker), ALL_TIME)
    const monthOf = (date) => (worker.salaryPer ? salaryMonthAround(worker.startDate, date) : monthAround(date))
    const earning = lines.filter(({ type, span }) => type === 'salary' && span.ratePaise > 0)
    expect(earning.filter(({ span }) => span.to > monthOf(span.from).to)).toEqual([])
    const { rows } = await readStatementOutline(db, workerSource, { holderId: worker.id, period: ALL_TIME }, TODAY)
    expect(rows).toBe(lines.filter(({ type }) => earning.length > 0 || type !== 'salary').length)
  }))

test('any split into periods opens each on the last one’s close, and ends on the same balance', () =>
  forAll(histories(), days(5), async (db, worker, cuts) => {
    let [from, balance] = [FIRST_DAY, 0]
    for (const to of [...cuts, LAST_DAY]) {
      const ledger = await readLedger(db, accountFor(worker), { from, to })
      expect(ledger.broughtForwardPaise).toBe(balance)
      balance += sumBy(ledger.lines, 'changePaise')
      from = addDays(to, 1)
    }
    expect(balance).toBe((await readAccounts(db, TODAY))[0].balancePaise)
  }))

test('a yearly salary’s months add up to the sum that is rounded once', () =>
  forAll(histories(['annual']), fc.constant(null), async (db, worker) => {
    if (worker.salaryPer) return
    let paiseDays = 0n
    for (let date = worker.startDate; date <= TODAY && date <= (worker.endDate ?? TODAY); date = addDays(date, 1)) {
      paiseDays += BigInt(worker.earlierRates.find(({ lastDay }) => date <= lastDay)?.ratePaise ?? worker.salaryPaise)
    }
    const months = (await readLedger(db, accountFor(worker), ALL_TIME)).lines.filter(({ type }) => type === 'salary')
    expect(sumBy(months, 'amountPaise')).toBe(Number((paiseDays + 18_250n) / 36_500n) * 100)
    expect(months.filter(({ amountPaise }) => amountPaise % 100 !== 0)).toEqual([])
  }))

test('a period’s totals are those of its lines, and their parts add up', () =>
  forAll(histories(), fc.tuple(day, day), async (db, worker, ends) => {
    const [from, to] = [...ends].sort()
    const { lines, ...fromLines } = await readLedger(db, accountFor(worker), { from, to })
    const totals = await readLedgerTotals(db, accountFor(worker), { from, to })
    expect(totals).toEqual(fromLines)
    for (const part of PARTS) {
      expect(
        sumBy(
          totals.subtotals.filter((one) => one.part === part),
          'amountPaise',
        ),
      ).toBe(totals.movement[`${part}Paise`])
    }
    expect(totals.broughtForwardPaise + sumBy(lines, 'changePaise')).toBe(totals.closingPaise)
  }))

test('no setting of the clock changes a daily or contract worker’s balance, or hides a line', () =>
  forAll(histories(['daily', 'contract']), fc.integer({ min: -900, max: 900 }), async (db, worker, offset) => {
    const clock = addDays(TODAY, offset)
    const figures = async (today) => [
      await readAccounts(db, today),
      await readAccount(db, accountFor(worker, today)),
      await readLedger(db, accountFor(worker, today), ALL_TIME),
      balanceAs(worker, await readWorkerFile(db, worker.id), today),
    ]
    const [right, wrong] = [await figures(TODAY), await figures(clock)]
    expect(wrong).toEqual(right)
    expect(wrong[3]).toBe(right[1].balancePaise)
  }))

test('a page holds the latest lines of the whole ledger, with the same balances', () =>
  forAll(histories(), fc.integer({ min: 1, max: 30 }), async (db, worker, leastLines) => {
    const whole = await readLedger(db, accountFor(worker), ALL_TIME)
    const page = await readLedgerPage(
      db,
      workerSource,
      worker.id,
      { period: ALL_TIME, leastLines, withTotals: false },
      TODAY,
    )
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
    readLedgerPage(db, workerSource, worker.id, { period: ALL_TIME, leastLines: 50, withTotals: false }, TODAY),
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
  const { lines } = await book.read((db) => readLedger(db, accountFor(worker), ALL_TIME))
  expect(lines.map(({ type }) => type)).toEqual(['attendance', 'adjustment', 'payment'])
})
