import difference from 'lodash/difference'
// A search reads every note, and the book has one queue. So the day book is read some days at a time, each stretch as
// a job of its own, and other screens get their turns in between.
import type { Book } from '@/db/engine/book'
import type { Reader } from '@/db/engine/reader'
import { findDayBookDateBehind, selectBillSums, selectDayBookRecords, tallyDayBook } from '@/db/queries/entries/dayBook'
import { addDays } from '@/domain/days'
import {
  addDayBookTotals,
  dayBookLines,
  type DayBookFilter,
  type DayBookLine,
  type DayBookTotals,
} from '@/domain/entries/dayBook'
import { ALL_TIME } from '@/domain/periods'
import { DATED_TABLES, TABLES } from '@/domain/schema/tables'
import type { DayBookNames } from '@/i18n/dayBookLines'
import { readDirectory } from '@/services/directory'

/** The most records that one job reads whole. */
const STRETCH = 400

/** The same object until one of its tables is written, so that lines need not be redrawn. */
export function readDayBookNames(db: Reader): Promise<DayBookNames> {
  return db.remember({ name: 'dayBookNames', from: difference(TABLES, DATED_TABLES) }, async () => {
    const [directory, workers, parties] = await Promise.all([readDirectory(db), db.list('workers'), db.list('parties')])
    return { ...directory, workers, parties }
  })
}

interface Stretch {
  latest: DayBookFilter
  /** The same filter for the days before; null when there are none. */
  earlier: DayBookFilter | null
}

/** Splits off the latest whole days that hold more than `size` records, search aside. */
async function latestStretch(db: Reader, filter: DayBookFilter, size: number): Promise<Stretch> {
  const { from, to } = filter.period ?? ALL_TIME
  const date = (await findDayBookDateBehind(db, filter, size)) ?? from
  return {
    latest: { ...filter, period: { from: date, to } },
    earlier: date > from ? { ...filter, period: { from, to: addDays(date, -1) } } : null,
  }
}

interface DayBookPage extends Pick<Stretch, 'earlier'> {
  /** The newest first. */
  lines: DayBookLine[]
}

/** The lines of the latest whole days that hold about `size` records. Read `earlier` next, until it is null. */
export async function readDayBookPage(db: Reader, filter: DayBookFilter, size: number): Promise<DayBookPage> {
  const { latest, earlier } = await latestStretch(db, filter, size)
  const records = await selectDayBookRecords(db, latest)
  const bills = await selectBillSums(db, [...records.transactions, ...records.partyPayments])
  return { lines: dayBookLines(records, bills), earlier }
}

/** At least the newest `least` lines that match, or all if there are fewer. */
export async function findDayBookLines(read: Book['read'], filter: DayBookFilter, least: number): Promise<DayBookPage> {
  const lines: DayBookLine[] = []
  let earlier: DayBookFilter | null = filter
  for (let size = least; earlier && lines.length < least; size *= 2) {
    const rest: DayBookFilter = earlier
    const page: DayBookPage = await read((db) => readDayBookPage(db, rest, Math.min(size, STRETCH)))
    lines.push(...page.lines)
    earlier = page.earlier
  }
  return { lines, earlier }
}

/** Of everything that matches, however much of it is loaded. */
export async function findDayBookTotals(read: Book['read'], filter: DayBookFilter): Promise<DayBookTotals> {
  // Without a search no note is read, and one pass over the indexes costs less than the calls that stretches take.
  if (!filter.search?.length) return read((db) => tallyDayBook(db, filter))
  const parts: DayBookTotals[] = []
  for (let earlier: DayBookFilter | null = filter; earlier;) {
    const rest: DayBookFilter = earlier
    earlier = await read(async (db) => {
      const stretch = await latestStretch(db, rest, STRETCH)
      parts.push(await tallyDayBook(db, stretch.latest))
      return stretch.earlier
    })
  }
  return addDayBookTotals(parts)
}
