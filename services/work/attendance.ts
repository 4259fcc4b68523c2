import type { Book } from '@/db/engine/book'
import { save, type Receipt } from '@/db/engine/changes'
import type { Reader } from '@/db/engine/reader'
import { selectAttendanceOn, selectLastCrew, selectLastWages, type LastWage } from '@/db/queries/work/attendance'
import type { Day } from '@/domain/days'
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

class WorkMissing extends Error {}

/** Writes each mark over the record that the worker already has for the date, so that there is only ever one. */
async function saveMarks(
  book: Book,
  date: Day,
  newId: () => string,
  choose: (facts: DateFacts) => { marks: Sheet['changes']; chosenId: string | null },
): Promise<Receipt | null> {
  try {
    return await book.commit(async (db) => {
      const facts = await readDateFacts(db, date)
      const { marks, chosenId } = choose(facts)
      const categoryId = filingCategory(facts.directory.workCategories, chosenId)
      if (categoryId === null || marks.some(([, mark]) => lacksWork(mark))) throw new WorkMissing()
      const savedOf = new Map(facts.records.map((record) => [record.workerId, record]))
      return marks.flatMap(([workerId, mark]) => {
        const saved = savedOf.get(workerId)
        if (saved && hasAll(markOf(saved), markOf(mark))) return []
        return save('attendance', recordOf(saved ?? { id: newId(), workerId, date, categoryId }, mark))
      })
    })
  } catch (error) {
    if (error instanceof WorkMissing) return null
    throw error
  }
}

/** One row for each listed worker. Null, with nothing written, when someone worked at no category. */
export function saveSheet(book: Book, date: Day, sheet: Sheet, newId: () => string): Promise<Receipt | null> {
  return saveMarks(book, date, newId, ({ directory, workers, records }) => {
    const saved = savedSheet(date, workers, records, directory)
    const marks = sheetRows(saved, sheet).map(({ worker, mark }) => [worker.id, mark] as const)
    return { marks, chosenId: crewOf(saved, sheet).categoryId }
  })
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

/** Null, with nothing written, when the day was worked at no category. */
export function saveMark(
  book: Book,
  { workerId, date, mark }: { workerId: string; date: Day; mark: Mark },
  newId: () => string,
): Promise<Receipt | null> {
  return saveMarks(book, date, newId, () => ({ marks: [[workerId, mark]], chosenId: mark.categoryId }))
}
