import isEqual from 'fast-deep-equal'
import partition from 'lodash/partition'
import sortBy from 'lodash/sortBy'

import { addDays, type Day } from '@/domain/days'
import type { Preferences } from '@/domain/preferences'
import type { Attendance } from '@/domain/schema/attendance'
import type { Place } from '@/domain/schema/farms'
import type { Worker, WorkerAdjustment } from '@/domain/schema/workers'
import { commonestCrew, crewsOf, NO_CREW, type Crew } from '@/domain/work/crews'
import { offered, type Choices } from '@/domain/work/markChoices'
import { canBeMarked, hasCome, markOf, type Mark } from '@/domain/work/marks'
import { savedPieceWork } from '@/domain/work/pieceWork'
import { byWorker } from '@/domain/workers/roster'

export interface SheetRow {
  worker: Worker
  mark: Mark
}

/** All that is stored for one date. */
export interface DateRecords {
  attendance: readonly Attendance[]
  pieces: readonly WorkerAdjustment[]
}

/** Gives any worker's mark on the date of these records. */
export function savedMarks({ attendance, pieces }: DateRecords): (worker: Worker) => Mark {
  const dayOf = new Map(attendance.map((record) => [record.workerId, record]))
  const piecesOf = byWorker(pieces)
  return (worker) => {
    const own = piecesOf(worker)
    return markOf(dayOf.get(worker.id), own[0] && savedPieceWork(own, worker, own[0].date))
  }
}

/** A day as it is saved. */
export interface SavedSheet {
  date: Day
  choices: Choices
  listed: readonly SheetRow[]
  /** Worked that day, but cannot be marked on the sheet. They count in the bill, and saving never changes them. */
  hidden: readonly SheetRow[]
  /** The crew that the sheet opens on. */
  crew: Crew
}

interface SheetSources {
  date: Day
  /** In the order of the sheet. */
  workers: readonly Worker[]
  records: DateRecords
  choices: Choices
  /** For a day on which nobody is marked. */
  firstPlace?: Place
  /** The crew that was marked last, where that is remembered. */
  lastCrew?: Crew
}

export function savedSheet({ date, workers, records, choices, firstPlace, lastCrew }: SheetSources): SavedSheet {
  const markFor = savedMarks(records)
  const rows = workers.map((worker) => ({ worker, mark: markFor(worker) }))
  const [listed, others] = partition(rows, ({ worker }) => canBeMarked(worker, date))
  // Piece work that was written in one worker's ledger does not decide how an unmarked day opens for everyone.
  const crews = records.attendance.length === 0 ? [] : listed.flatMap(({ mark }) => crewsOf(mark))
  const crew = crews.find((one) => isEqual(one, lastCrew)) ?? commonestCrew(crews)
  return {
    date,
    choices,
    listed,
    hidden: others.filter(({ mark }) => hasCome(mark)),
    crew: crew === NO_CREW ? { ...crew, ...firstPlace } : offered(choices, crew),
  }
}

/** How many days back someone's work or joining still counts as lately. */
export const LATELY_DAYS = 21

interface Turnout {
  date: Day
  /** Those who came on this date or the time before. */
  justNow: ReadonlySet<string>
  lately: ReadonlySet<string>
}

/** Those who came lately first. `byName` keeps its order within each group, so that a name is found where it was. */
export function inSheetOrder(byName: readonly Worker[], { date, justNow, lately }: Turnout): Worker[] {
  const newSince = addDays(date, -LATELY_DAYS)
  const isNew = ({ startDate }: Worker): boolean => startDate >= newSince && startDate <= date
  return sortBy(byName, (worker) => (justNow.has(worker.id) ? 0 : lately.has(worker.id) || isNew(worker) ? 1 : 2))
}

const REMEMBERED_DATES = 60

/** The crew last marked on each of the dates saved lately, after one more. */
export function withLastCrew(lastCrews: Preferences['lastCrews'], date: Day, crew: Crew): Preferences['lastCrews'] {
  return [[date, crew] as const, ...lastCrews.filter(([own]) => own !== date)].slice(0, REMEMBERED_DATES)
}
