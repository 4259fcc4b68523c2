import memoize from 'lodash/memoize'
import sortBy from 'lodash/sortBy'

import type { Reader } from '@/db/engine/reader'
import { selectBillSums, selectDayBookRecords } from '@/db/queries/entries/dayBook'
import { selectRecordDates, selectWorkRecords } from '@/db/queries/reports/spreadsheets'
import { documentName } from '@/documents/page'
import {
  balanceRow,
  dayBookRows,
  spreadsheetHead,
  spreadsheetLines,
  spreadsheetWords,
  workRow,
  type Spreadsheet,
  type SpreadsheetRow,
  type SpreadsheetWords,
} from '@/documents/spreadsheets'
import { sumMovements, type Account } from '@/domain/accounts/accounts'
import { addDays, FIRST_DAY, laterDay, type Day } from '@/domain/days'
import { dayBookLines } from '@/domain/entries/dayBook'
import { paise } from '@/domain/money'
import { dealingMovement } from '@/domain/parties/balances'
import { overlap, splitByMonth, type NamedPeriod, type Period } from '@/domain/periods'
import { workDone } from '@/domain/reports/workDone'
import { byWorker } from '@/domain/workers/roster'
import { periodLabel } from '@/i18n/dates'
import type { Translate } from '@/i18n/translator'
import { kindLabel } from '@/i18n/workerLabels'
import { readDayBookNames } from '@/services/entries/dayBook'
import { readPartyAccounts } from '@/services/parties/accounts'
import { readAccounts } from '@/services/workers/accounts'

interface SpreadsheetChoice {
  sheet: Spreadsheet
  /** Taken by its dates. */
  period: NamedPeriod
}

interface SpreadsheetJob {
  t: Translate
  today: Day
  /** Takes the file's text, a piece at a time. */
  append: (text: string) => void
  /** From 0 to 1. The screen gets its turn at each read between two calls. */
  onProgress: (done: number) => void
}

type ReadRows<Name extends Spreadsheet> = (part: Period) => Promise<SpreadsheetRow<Name>[]>

function dayBookReader(db: Reader, words: SpreadsheetWords): ReadRows<'dayBook'> {
  let bills = 0
  const billNumber = memoize((_billId: string) => ++bills)
  return async (period) => {
    const records = await selectDayBookRecords(db, { period })
    const lines = dayBookLines(records, await selectBillSums(db, [...records.transactions, ...records.partyPayments]))
    return lines.reverse().flatMap((line) => dayBookRows(words, line, billNumber))
  }
}

function workReader(db: Reader, words: SpreadsheetWords, today: Day): ReadRows<'work'> {
  return async (period) => {
    const { attendance, adjustments } = await selectWorkRecords(db, period)
    const [attendanceOf, adjustmentsOf] = [byWorker(attendance), byWorker(adjustments)]
    const done = words.names.workers.flatMap((worker) =>
      workDone(worker, { attendance: attendanceOf(worker), adjustments: adjustmentsOf(worker) }, period, today),
    )
    return sortBy(done, 'date').map((one) => workRow(words, one))
  }
}

/** Every worker's and party's account through `day`, workers first. */
async function readAllAccounts(db: Reader, today: Day, day: Day): Promise<Account[]> {
  const [workers, parties] = await Promise.all([readAccounts(db, today, day), readPartyAccounts(db, day)])
  const ofParties = parties.map(({ sums, balancePaise }) => ({
    ...sumMovements(sums.map(({ dealing, amountPaise }) => dealingMovement(dealing, amountPaise))),
    balancePaise,
  }))
  return [...workers, ...ofParties]
}

/** Leaves out those who had no balance and no dealings in the period. */
function balancesReader(db: Reader, { t, names, worker, party }: SpreadsheetWords, today: Day): ReadRows<'balances'> {
  const holders = [
    ...names.workers.map((one) => [worker(one.id), kindLabel(t, one)] as const),
    ...names.parties.map(({ id }) => [party(id), t('parties.party')] as const),
  ]
  return async ({ from, to }) => {
    const before = from > FIRST_DAY ? await readAllAccounts(db, today, addDays(from, -1)) : []
    const closing = await readAllAccounts(db, today, to)
    return closing.flatMap((account, index) => {
      const earnedPaise = paise(account.earnedPaise - (before[index]?.earnedPaise ?? 0))
      const paidPaise = paise(account.paidPaise - (before[index]?.paidPaise ?? 0))
      const { balancePaise } = account
      if (earnedPaise === 0 && paidPaise === 0 && balancePaise === 0) return []
      const [name = '', type = ''] = holders[index] ?? []
      const openingPaise = paise(balancePaise - earnedPaise + paidPaise)
      return balanceRow(name, type, { openingPaise, earnedPaise, paidPaise, balancePaise })
    })
  }
}

/** The months of `period` in which there can be a record or a salary. */
async function monthsToRead(db: Reader, period: Period, today: Day): Promise<Period[]> {
  const dates = await selectRecordDates(db)
  return dates ? splitByMonth(overlap(period, { from: dates.from, to: laterDay(dates.to, today) })) : []
}

/** It runs as one read, so that no write can fall between two rows, and holds only a month's rows at a time. */
export async function writeSpreadsheet(
  db: Reader,
  { sheet, period }: SpreadsheetChoice,
  job: SpreadsheetJob,
): Promise<void> {
  const { t, today, append, onProgress } = job
  const words = spreadsheetWords(t, await readDayBookNames(db))
  const readRows = { dayBook: dayBookReader, work: workReader, balances: balancesReader }[sheet](db, words, today)
  const parts = sheet === 'balances' ? [period] : await monthsToRead(db, period, today)
  append(spreadsheetHead(t, sheet))
  for (const [index, part] of parts.entries()) {
    append(spreadsheetLines(sheet, await readRows(part)))
    onProgress((index + 1) / parts.length)
  }
}

export function spreadsheetFileName(t: Translate, { sheet, period }: SpreadsheetChoice): string {
  return `${documentName([t(`reports.sheets.names.${sheet}`), periodLabel(t, period)])}.csv`
}
