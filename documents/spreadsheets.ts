// The columns of each spreadsheet, and the row for each kind of record. No sheet has a row of totals, so a whole
// column can be summed, sorted or filtered.
import memoize from 'lodash/memoize'

import { CSV_START, csvLines, type CsvCell } from '@/documents/csv'
import { totalDues, type Account } from '@/domain/accounts/accounts'
import { spokenUnit } from '@/domain/entries/categories'
import type { DayBookLine } from '@/domain/entries/dayBook'
import { seasonOfRecord, type Counted } from '@/domain/reports/seasons'
import type { WorkDone } from '@/domain/reports/workDone'
import type { Entry } from '@/domain/schema/entries'
import type { Place } from '@/domain/schema/farms'
import type { PartyPayment } from '@/domain/schema/parties'
import { periodLabel } from '@/i18n/dates'
import type { DayBookNames } from '@/i18n/dayBookLines'
import { categoryLabel, farmLabel, joined, linkLabel, unitLabel } from '@/i18n/labels'
import { labourLabel } from '@/i18n/labourLabels'
import { partyLabel, partyPaymentLabel } from '@/i18n/partyLabels'
import type { Translate } from '@/i18n/translator'
import { workerLabel } from '@/i18n/workerLabels'

export const SPREADSHEET_COLUMNS = {
  dayBook: [
    'date',
    'type',
    'category',
    'name',
    'farm',
    'crop',
    'season',
    'animal',
    'quantity',
    'unit',
    'income',
    'expense',
    'moneyIn',
    'moneyOut',
    'mode',
    'bill',
    'note',
  ],
  work: ['date', 'name', 'work', 'farm', 'crop', 'season', 'days', 'quantity', 'unit', 'rate', 'wages', 'note'],
  balances: ['name', 'type', 'broughtForward', 'earned', 'paid', 'toPay', 'toReceive'],
} as const

export type Spreadsheet = keyof typeof SPREADSHEET_COLUMNS

export type SpreadsheetRow<Name extends Spreadsheet> = {
  [Column in (typeof SPREADSHEET_COLUMNS)[Name][number]]?: CsvCell
}

export function spreadsheetHead(t: Translate, sheet: Spreadsheet): string {
  return CSV_START + csvLines([SPREADSHEET_COLUMNS[sheet].map((column) => t(`reports.sheets.columns.${column}`))])
}

export function spreadsheetLines(sheet: Spreadsheet, rows: readonly Partial<Record<string, CsvCell>>[]): string {
  return csvLines(rows.map((row) => SPREADSHEET_COLUMNS[sheet].map((column) => row[column] ?? null)))
}

/** The labels that many rows repeat, each worked out once. */
export interface SpreadsheetWords {
  t: Translate
  names: DayBookNames
  worker: (id: string) => string
  party: (id: string | null) => string
  place: (record: Place & Counted) => Record<'farm' | 'crop' | 'season', string>
}

export function spreadsheetWords(t: Translate, names: DayBookNames): SpreadsheetWords {
  const { farms, cropCycles, workers, parties } = names
  const labelsOf = <Row extends { id: string }>(rows: readonly Row[], label: (row: Row) => string) =>
    memoize((id: string | null): string => {
      const row = rows.find((one) => one.id === id)
      return row ? label(row) : ''
    })
  const farm = labelsOf(farms, (one) => farmLabel(t, one, farms))
  const crop = labelsOf(cropCycles, (one) => joined(one.crop, one.variety))
  const season = memoize(
    (record: Counted) => periodLabel(t, seasonOfRecord(record, cropCycles)),
    ({ date, cropCycleId }) => `${date.slice(0, 7)} ${cropCycleId}`,
  )
  return {
    t,
    names,
    worker: labelsOf(workers, (one) => workerLabel(t, one, workers)),
    party: memoize((id: string | null) => partyLabel(t, parties, id)),
    place: (record) => ({ farm: farm(record.farmId), crop: crop(record.cropCycleId), season: season(record) }),
  }
}

function entryRow({ t, names, party, place }: SpreadsheetWords, entry: Entry): SpreadsheetRow<'dayBook'> {
  const { date, kind, quantity, unit, note, partyId } = entry
  const amount = { paise: entry.amountPaise }
  return {
    date,
    type: t(`kinds.${kind}`),
    category: categoryLabel(t, names, entry.category),
    name: party(partyId),
    ...place(entry),
    animal: entry.species && linkLabel(t, names, entry),
    quantity,
    unit: unit && unitLabel(t, spokenUnit(entry.category, unit)),
    [kind]: amount,
    ...(partyId === null ? { [kind === 'income' ? 'moneyIn' : 'moneyOut']: amount } : { mode: t('parties.onCredit') }),
    note,
  }
}

function partyPaymentRow({ t, party }: SpreadsheetWords, payment: PartyPayment): SpreadsheetRow<'dayBook'> {
  return {
    date: payment.date,
    type: partyPaymentLabel(t, payment),
    name: party(payment.partyId),
    [payment.direction === 'received' ? 'moneyIn' : 'moneyOut']: { paise: payment.amountPaise },
    mode: t(`modes.${payment.mode}`),
    note: payment.note,
  }
}

/** One row for each record. The rows of one bill share the number that `billNumber` gives. */
export function dayBookRows(
  words: SpreadsheetWords,
  line: DayBookLine,
  billNumber: (billId: string) => number,
): SpreadsheetRow<'dayBook'>[] {
  const { t, worker } = words
  if (line.type === 'entries' || line.type === 'partyPayment') {
    const [entries, payments] = line.type === 'entries' ? [line.entries, line.payments] : [[], [line.payment]]
    const rows = [...entries.map((one) => entryRow(words, one)), ...payments.map((one) => partyPaymentRow(words, one))]
    const bill = line.bill && billNumber(line.bill.billId)
    return rows.map((row) => ({ ...row, bill }))
  }
  const { date, workerId, amountPaise, note } = line.payment
  const row = { date, name: worker(workerId), note }
  if (line.type === 'repayment')
    return [{ ...row, type: t('adjustmentKinds.repayment'), moneyIn: { paise: amountPaise } }]
  const { isAdvance, mode } = line.payment
  const type = t(isAdvance ? 'common.advance' : 'dayBook.wagesPaid')
  return [{ ...row, type, moneyOut: { paise: amountPaise }, mode: t(`modes.${mode}`) }]
}

export function workRow({ t, names, worker, place }: SpreadsheetWords, done: WorkDone): SpreadsheetRow<'work'> {
  const { date, days, quantity, unit, ratePaise, note } = done
  return {
    date,
    name: worker(done.workerId),
    work: labourLabel(t, names, done),
    ...place(done),
    days,
    quantity,
    unit: unit && unitLabel(t, unit),
    rate: ratePaise && { paise: ratePaise },
    wages: { paise: done.amountPaise },
    note,
  }
}

export function balanceRow(name: string, type: string, account: Account): SpreadsheetRow<'balances'> {
  const { owedPaise, advancesPaise } = totalDues([account])
  return {
    name,
    type,
    broughtForward: { paise: account.openingPaise },
    earned: { paise: account.earnedPaise },
    paid: { paise: account.paidPaise },
    toPay: { paise: owedPaise },
    toReceive: { paise: advancesPaise },
  }
}
