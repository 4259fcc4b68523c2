import { save, type Change } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { selectAttendanceOn, selectLastCrew, selectLastWages, type LastWage } from '@/db/queries/work/attendance'
import type { Day } from '@/domain/days'
import { refuse, type Refused } from '@/domain/refusals'
import type { Attendance } from '@/domain/schema/attendance'
import type { Worker } from '@/domain/schema/workers'
import {
  choicesOf,
  crewOf,
  repeated,
  savedSheet,
  sheetRows,
  type SavedSheet,
  type Sheet,
} from '@/domain/work/attendanceSheet'
import {
  canBeMarked,
  commonestWork,
  filingCategory,
  hasAll,
  hasWorked,
  lacksWork,
  markOf,
  recordOf,
  type Mark,
} from '@/domain/work/marks'
import type { Directory } from '@/i18n/labels'
import { readDirectory } from '@/services/directory'

interface DateFacts {
  directory: Directory
  workers: readonly Worker[]
  records: readonly Attendance[]
}

async function readDateFacts(db: Reader, date: Day): Promise<DateFacts> {
  const [directory, workers, records] = await Promise.all([
    readDirectory(db),
    db.list('workers'),
    selectAttendanceOn(db, date),
  ])
  return { directory, workers, records }
}

export interface SheetFacts extends Omit<DateFacts, 'records'> {
  saved: SavedSheet
  lastTime: readonly Attendance[]
  lastWages: readonly LastWage[]
}

export async function readSheet(db: Reader, date: Day): Promise<SheetFacts> {
  const [{ directory, workers, records }, lastTime, lastWages] = await Promise.all([
    readDateFacts(db, date),
    selectLastCrew(db, date),
    selectLastWages(db),
  ])
  return { directory, workers, saved: savedSheet(date, workers, records, directory), lastTime, lastWages }
}

interface Marking {
  date: Day
  marks: Sheet['changes']
  /** The work that Absent rows are filed under, if one is chosen. */
  chosenId: string | null
  newId: () => string
}

/** Writes each mark over the record that the worker already has for the date, so that there is only ever one. */
function changesFor({ directory, records }: DateFacts, { date, marks, chosenId, newId }: Marking): Change[] | Refused {
  const categoryId = filingCategory(directory.workCategories, chosenId)
  if (categoryId === null || marks.some(([, mark]) => lacksWork(mark))) return refuse({ cause: 'workMissing' })
  const savedOf = new Map(records.map((record) => [record.workerId, record]))
  return marks.flatMap(([workerId, mark]) => {
    const saved = savedOf.get(workerId)
    if (saved && hasAll(markOf(saved), markOf(mark))) return []
    return save('attendance', recordOf(saved ?? { id: newId(), workerId, date, categoryId }, mark))
  })
}

/** One row for each worker who can be marked on `date`. */
export function saveSheet(date: Day, sheet: Sheet, newId: () => string): Plan {
  return async (db) => {
    const facts = await readDateFacts(db, date)
    const saved = savedSheet(date, facts.workers, facts.records, facts.directory)
    const marks = sheetRows(saved, sheet).map(({ worker, mark }) => [worker.id, mark] as const)
    return changesFor(facts, { date, marks, chosenId: crewOf(saved, sheet).categoryId, newId })
  }
}

export interface MarkStart extends Omit<DateFacts, 'records'> {
  worker: Worker
  /** Someone who was absent starts with the main work of those who came, ready for a tap on Present. */
  mark: Mark
  lastWages: readonly LastWage[]
}

export async function readMarkStart(db: Reader, workerId: string, date: Day): Promise<MarkStart | null> {
  const [{ directory, workers, records }, lastWages] = await Promise.all([readDateFacts(db, date), selectLastWages(db)])
  const worker = workers.find(({ id }) => id === workerId)
  if (!worker) return null
  const own = markOf(records.find((record) => record.workerId === workerId))
  if (hasWorked(own)) return { directory, workers, lastWages, worker, mark: own }
  const choices = choicesOf(directory)
  const others = commonestWork(records.filter(hasWorked).map((record) => repeated(choices, record)))
  return { directory, workers, lastWages, worker, mark: { ...own, ...others } }
}

/** One worker's attendance on one date. A day already worked can be corrected even after the worker has left. */
export function saveMark(
  { workerId, date, mark }: { workerId: string; date: Day; mark: Mark },
  newId: () => string,
): Plan {
  return async (db) => {
    const facts = await readDateFacts(db, date)
    const worker = facts.workers.find(({ id }) => id === workerId)
    if (worker && hasWorked(mark) && !canBeMarked(worker, date)) {
      if (worker.kind !== 'daily') return refuse({ cause: 'notDaily' })
      const hadWorked = facts.records.some((record) => record.workerId === workerId && hasWorked(record))
      if (!hadWorked) return refuse({ cause: 'notEmployed' })
    }
    return changesFor(facts, { date, marks: [[workerId, mark]], chosenId: mark.categoryId, newId })
  }
}
