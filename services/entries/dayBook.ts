import chunk from 'lodash/chunk'
import difference from 'lodash/difference'
import sumBy from 'lodash/sumBy'

import type { Book } from '@/db/engine/book'
import type { Reader } from '@/db/engine/reader'
import { findDayBookDateBehind, selectBillSums, selectDayBookRecords, tallyDayBook } from '@/db/queries/entries/dayBook'
import { addDays, type Day } from '@/domain/days'
import {
  addDayBookTotals,
  DAY_BOOK_TABLES,
  dayBookLines,
  type DayBookFilter,
  type DayBookLine,
  type DayBookTotals,
} from '@/domain/entries/dayBook'
import { ALL_TIME } from '@/domain/periods'
import { DATED_TABLES, TABLES } from '@/domain/schema/tables'
import type { DayBookNames } from '@/i18n/dayBookLines'
import { readDirectory } from '@/services/directory'
import { findMatchingDays } from '@/services/entries/dayBookSearch'

/** The most that one job of the book's queue reads whole: records, and the days that a search found. */
const MOST_RECORDS = 400
const MOST_DAYS = 50

/** The same object until one of its tables is written, so that lines need not be redrawn. */
export function readDayBookNames(db: Reader): Promise<DayBookNames> {
  return db.remember({ name: 'dayBookNames', from: difference(TABLES, DATED_TABLES) }, async () => {
    const [directory, workers, parties] = await Promise.all([readDirectory(db), db.list('workers'), db.list('parties')])
    return { ...directory, workers, parties }
  })
}

async function readLines(db: Reader, filter: DayBookFilter, dates?: readonly Day[]): Promise<DayBookLine[]> {
  const records = await selectDayBookRecords(db, filter, dates)
  return dayBookLines(records, await selectBillSums(db, [...records.transactions, ...records.partyPayments]))
}

interface DayBookPage {
  /** The newest first. */
  lines: DayBookLine[]
  /** The same filter for the days before; null when there are none. */
  earlier: DayBookFilter | null
}

/** The lines of the latest whole days that hold about `size` records. */
export async function readDayBookPage(db: Reader, filter: DayBookFilter, size: number): Promise<DayBookPage> {
  const { from, to } = filter.period ?? ALL_TIME
  const date = (await findDayBookDateBehind(db, filter, size)) ?? from
  return {
    lines: await readLines(db, { ...filter, period: { from: date, to } }),
    earlier: date > from ? { ...filter, period: { from, to: addDays(date, -1) } } : null,
  }
}

interface NewestLines {
  lines: DayBookLine[]
  /** Asking for more lines may find more. */
  hasEarlier: boolean
}

async function listLines(read: Book['read'], filter: DayBookFilter, least: number): Promise<NewestLines> {
  const lines: DayBookLine[] = []
  let earlier: DayBookFilter | null = filter
  while (earlier && lines.length < least) {
    const rest: DayBookFilter = earlier
    const page: DayBookPage = await read((db) => readDayBookPage(db, rest, Math.min(least, MOST_RECORDS)))
    lines.push(...page.lines)
    earlier = page.earlier
  }
  return { lines, hasEarlier: earlier !== null }
}

async function searchLines(read: Book['read'], filter: DayBookFilter, least: number): Promise<NewestLines> {
  const days = await findMatchingDays(read, filter, least)
  let count = 0
  const last = days.findIndex((day) => (count += day.count) >= least)
  const dates = days.slice(0, last < 0 ? undefined : last + 1).map(({ date }) => date)
  const lines: DayBookLine[] = []
  for (const some of chunk(dates, MOST_DAYS)) lines.push(...(await read((db) => readLines(db, filter, some))))
  return { lines, hasEarlier: sumBy(days, 'count') > least }
}

export interface FoundLines extends NewestLines {
  names: DayBookNames
}

/** At least the newest `least` lines that match, or all if there are fewer. */
export async function findDayBookLines(read: Book['read'], filter: DayBookFilter, least: number): Promise<FoundLines> {
  const newest = await (filter.search?.length ? searchLines : listLines)(read, filter, least)
  return { ...newest, names: await read(readDayBookNames) }
}

/** Of everything that matches, however much of it is loaded. */
export async function findDayBookTotals(read: Book['read'], filter: DayBookFilter): Promise<DayBookTotals> {
  if (filter.search?.length) return addDayBookTotals(await findMatchingDays(read, filter))
  // Without a search no note is read, so one pass over the indexes will do. It is kept for when a search is cleared.
  const memo = { name: 'dayBookTotals', variant: JSON.stringify(filter), from: DAY_BOOK_TABLES }
  return addDayBookTotals(await read((db) => db.remember(memo, () => tallyDayBook(db, filter))))
}
