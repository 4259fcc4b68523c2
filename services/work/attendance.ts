import sortBy from 'lodash/sortBy'

import type { Reader } from '@/db/engine/reader'
import {
  selectLastWages,
  selectLastWorkDay,
  selectLately,
  type LastWage,
  type Lately,
} from '@/db/queries/work/attendance'
import { addDays, type Day } from '@/domain/days'
import type { WorkCategory } from '@/domain/schema/workCategories'
import { hasAttendance } from '@/domain/work/bill'
import { choicesOf } from '@/domain/work/markChoices'
import { ABSENT, hasCome, hasWorked } from '@/domain/work/marks'
import {
  inSheetOrder,
  LATELY_DAYS,
  savedMarks,
  savedSheet,
  type DateRecords,
  type SavedSheet,
  type SheetRow,
} from '@/domain/work/savedSheet'
import { readFirstLink } from '@/services/farms/firstLink'
import { readDateFacts, readDateRecords, type DateFacts } from '@/services/work/dateFacts'
import { readWorkersByName } from '@/services/workers/roster'

/** What the fields of one worker's day offer. */
export interface MarkFacts extends Omit<DateFacts, 'records'> {
  saved: SavedSheet
  /** The most used first. */
  categories: readonly WorkCategory[]
  lastWages: readonly LastWage[]
  /** The day opens on a crop that is the app's guess, so saving may have to ask which one is meant. */
  appChoseCrop: boolean
}

export interface SheetFacts extends MarkFacts {
  /** Those who came on the latest earlier day on which anyone did. */
  lastTime: readonly SheetRow[]
  /** The date has been saved, if only with everyone Absent. */
  isSaved: boolean
}

async function readBefore(db: Reader, date: Day): Promise<{ last: DateRecords; lately: Lately }> {
  const lastDay = await selectLastWorkDay(db, date)
  const [last, lately] = await Promise.all([
    lastDay ? readDateRecords(db, lastDay) : { attendance: [], pieces: [] },
    // Counted back from the last day of work, so that a gap between seasons forgets nobody.
    selectLately(db, { from: addDays(lastDay ?? date, -LATELY_DAYS), to: date }),
  ])
  return { last, lately }
}

const whoCame = ({ attendance, pieces }: DateRecords): string[] =>
  [...attendance.filter(hasWorked), ...pieces].map(({ workerId }) => workerId)

export async function readSheet(db: Reader, date: Day): Promise<SheetFacts> {
  const [{ directory, workers, records }, byName, { last, lately }, lastWages, first, { lastCrews }] =
    await Promise.all([
      readDateFacts(db, date),
      readWorkersByName(db),
      readBefore(db, date),
      selectLastWages(db),
      readFirstLink(db, 'attendance'),
      db.preferences(),
    ])
  const justNow = new Set([...whoCame(records), ...whoCame(last)])
  const saved = savedSheet({
    date,
    workers: inSheetOrder(byName, { date, justNow, lately: new Set(lately.workerIds) }),
    records,
    choices: choicesOf(directory),
    firstPlace: { farmId: first.link.farmId, cropCycleId: first.link.cropCycleId },
    lastCrew: lastCrews.find(([day]) => day === date)?.[1],
  })
  const lastMarkOf = savedMarks(last)
  const rank = new Map(lately.categoryIds.map((id, index) => [id, index]))
  return {
    directory,
    workers,
    saved,
    lastWages,
    appChoseCrop: first.appChoseCrop && saved.crew.categoryId === null,
    lastTime: byName
      .flatMap((worker) => (justNow.has(worker.id) ? { worker, mark: lastMarkOf(worker) } : []))
      .filter(({ mark }) => hasCome(mark)),
    categories: sortBy(directory.workCategories, ({ id }) => rank.get(id) ?? rank.size),
    isSaved:
      records.attendance.length > 0 ||
      [...saved.listed, ...saved.hidden].some(({ worker, mark }) => hasAttendance(worker) && hasCome(mark)),
  }
}

export interface MarkStart extends MarkFacts, SheetRow {}

/** Null when the worker is gone. */
export async function readMarkStart(db: Reader, workerId: string, date: Day): Promise<MarkStart | null> {
  const facts = await readSheet(db, date)
  const worker = facts.workers.find(({ id }) => id === workerId)
  if (!worker) return null
  const { listed, hidden } = facts.saved
  return { ...facts, worker, mark: [...listed, ...hidden].find((row) => row.worker.id === workerId)?.mark ?? ABSENT }
}
