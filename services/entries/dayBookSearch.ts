// A search reads every note, and the book has one queue. So the day book is searched a stretch of days at a time, each
// as a job of its own, and other screens get their turns in between.
import sumBy from 'lodash/sumBy'

import type { Book } from '@/db/engine/book'
import type { Reader } from '@/db/engine/reader'
import { selectStretchStarts, tallyDayBookByDay, type DayTotals } from '@/db/queries/entries/dayBook'
import { addDays, FIRST_DAY, LAST_DAY } from '@/domain/days'
import { DAY_BOOK_TABLES, type DayBookFilter } from '@/domain/entries/dayBook'
import { ALL_TIME, overlap, type Period } from '@/domain/periods'

/** How much one job searches: some 400 notes of the greatest length, or 10,000 records with hardly any. */
const STRETCH_BYTES = 200_000

/** They cover all time, so a record that is saved during a search falls in one of them. The latest comes first. */
export function readStretches(db: Reader): Promise<Period[]> {
  return db.remember({ name: 'dayBookStretches', from: DAY_BOOK_TABLES }, async () => {
    const starts = [...(await selectStretchStarts(db, STRETCH_BYTES)).slice(0, -1), FIRST_DAY]
    return starts.map((from, place) => {
      const next = starts[place - 1]
      return { from, to: next ? addDays(next, -1) : LAST_DAY }
    })
  })
}

/**
 * The days that hold a match, the latest first: all of them, or enough to hold more than `lines`. Each stretch's answer
 * is remembered, so the list and its totals share one pass over the notes.
 */
export async function findMatchingDays(
  read: Book['read'],
  filter: DayBookFilter,
  lines = Infinity,
): Promise<DayTotals[]> {
  const days: DayTotals[] = []
  for (const [place, stretch] of (await read(readStretches)).entries()) {
    if (sumBy(days, 'count') > lines) break
    const period = overlap(stretch, filter.period ?? ALL_TIME)
    if (period.from > period.to) continue
    const within = { ...filter, period }
    const memo = { name: `dayBookSearch ${place}`, variant: JSON.stringify(within), from: DAY_BOOK_TABLES }
    days.push(...(await read((db) => db.remember(memo, () => tallyDayBookByDay(db, within)))))
  }
  return days
}
