import type { AttendanceStatus } from '@/domain/choices'
import type { Day } from '@/domain/days'
import {
  ABSENT,
  canBeMarked,
  hasAll,
  hasWorked,
  lacksWork,
  markOf,
  markPay,
  type Mark,
  type Work,
} from '@/domain/marks'
import { sumPaise, type Paise } from '@/domain/money'
import { NO_PLACE, type Attendance, type CropCycle, type Farm, type Tables, type Worker } from '@/domain/records'
import { byWorkerName } from '@/domain/roster'

export interface SheetRow {
  worker: Worker
  mark: Mark
}

type Nameable = { readonly [Name in 'farms' | 'cropCycles' | 'workCategories']: readonly Tables[Name][number][] }

/** The records that a mark can name, by id, since every tap checks every mark against them. */
interface Choices {
  categoriesInUse: ReadonlySet<string>
  farms: ReadonlyMap<string, Farm>
  crops: ReadonlyMap<string, CropCycle>
}

export function choicesOf({ farms, cropCycles, workCategories }: Nameable): Choices {
  return {
    categoriesInUse: new Set(workCategories.filter(({ archived }) => !archived).map(({ id }) => id)),
    farms: new Map(farms.map((farm) => [farm.id, farm])),
    crops: new Map(cropCycles.map((cycle) => [cycle.id, cycle])),
  }
}

/** A day as it is saved. */
export interface SavedDay {
  date: Day
  choices: Choices
  listed: readonly SheetRow[]
  /** Worked that day, but can no longer be marked. They count in the bill, and the sheet never changes them. */
  hidden: readonly SheetRow[]
}

/** What the farmer has done on the sheet. It holds only differences, so it cannot overwrite a row that was let be. */
export interface Sheet {
  /** What a row takes at the moment that it goes from Absent to worked. */
  crew: Work
  changes: readonly (readonly [workerId: string, mark: Mark])[]
}

export function savedDay(
  date: Day,
  workers: readonly Worker[],
  days: readonly Attendance[],
  nameable: Nameable,
): SavedDay {
  const dayOf = new Map(days.map((day) => [day.workerId, day]))
  const rows = byWorkerName(workers.map((worker) => ({ worker, mark: markOf(dayOf.get(worker.id)) })))
  return {
    date,
    choices: choicesOf(nameable),
    listed: rows.filter(({ worker }) => canBeMarked(worker, date)),
    hidden: rows.filter(({ worker, mark }) => !canBeMarked(worker, date) && hasWorked(mark)),
  }
}

/** Drops what has been archived or deleted since it was chosen. A saved day may keep its own archived category. */
function usable<Chosen extends Work>(choices: Choices, work: Chosen, saved: Mark = ABSENT): Chosen {
  const { categoryId, farmId, cropCycleId } = work
  const categoryHolds =
    categoryId === null || categoryId === saved.categoryId || choices.categoriesInUse.has(categoryId)
  const placeHolds =
    cropCycleId === null
      ? farmId === null || choices.farms.has(farmId)
      : choices.crops.get(cropCycleId)?.farmId === farmId
  if (categoryHolds && placeHolds) return work
  return { ...work, ...(!categoryHolds && { categoryId: null, ratePaise: null }), ...(!placeHolds && NO_PLACE) }
}

export const crewOf = (day: SavedDay, sheet: Pick<Sheet, 'crew'>): Work => usable(day.choices, sheet.crew)

/** The listed rows as they stand. A mark that has not changed is the same object, so its row need not be redrawn. */
export function sheetRows(day: SavedDay, { changes }: Pick<Sheet, 'changes'>): SheetRow[] {
  const changed = new Map(changes)
  return day.listed.map((row) => {
    const mark = changed.get(row.worker.id)
    return mark ? { worker: row.worker, mark: usable(day.choices, mark, row.mark) } : row
  })
}

export function remark(day: SavedDay, sheet: Sheet, markFor: (row: SheetRow, saved: Mark) => Mark): Sheet {
  const changes = sheetRows(day, sheet).flatMap((row, index) => {
    const saved = day.listed[index]?.mark ?? ABSENT
    const mark = markFor(row, saved)
    return mark === saved || hasAll(saved, mark) ? [] : [[row.worker.id, mark] as const]
  })
  return { crew: sheet.crew, changes }
}

function withStatus(mark: Mark, status: AttendanceStatus, crew: Work, saved: Mark): Mark {
  if (status === 'absent') return ABSENT
  if (hasWorked(mark)) return { ...mark, status }
  // With no work chosen, a slip of the thumb to Absent and back loses nothing that was saved.
  return { ...(crew.categoryId === null && hasWorked(saved) ? saved : crew), status }
}

export function setStatus(day: SavedDay, sheet: Sheet, workerId: string, status: AttendanceStatus): Sheet {
  const crew = crewOf(day, sheet)
  return remark(day, sheet, ({ worker, mark }, saved) =>
    worker.id === workerId ? withStatus(mark, status, crew, saved) : mark,
  )
}

export function allPresent(day: SavedDay, sheet: Sheet): Sheet {
  const crew = crewOf(day, sheet)
  return remark(day, sheet, ({ mark }, saved) => (hasWorked(mark) ? mark : withStatus(mark, 'present', crew, saved)))
}

/** Changes the work of these workers alone. */
export function changeRows(day: SavedDay, sheet: Sheet, workerIds: readonly string[], change: Partial<Work>): Sheet {
  const ids = new Set(workerIds)
  return remark(day, sheet, ({ worker, mark }) =>
    ids.has(worker.id) && hasWorked(mark) ? { ...mark, ...change } : mark,
  )
}

/** A new category starts without the wage of the one before it, and goes to the rows that have no category yet. */
export function changeCrew(day: SavedDay, sheet: Sheet, change: Partial<Work>): Sheet {
  const before = crewOf(day, sheet)
  const { categoryId = before.categoryId } = change
  const isOtherWork = before.categoryId !== null && categoryId !== before.categoryId
  const crew = { ...before, ...(isOtherWork && { ratePaise: null }), ...change }
  if (change.categoryId === undefined) return { crew, changes: sheet.changes }
  return remark(day, { ...sheet, crew }, ({ mark }) => (lacksWork(mark) ? { ...mark, categoryId } : mark))
}

/** Those of `rows` who are on this work, then all of them; never an empty group or the same one twice. */
export function crewThenAll(rows: SheetRow[], categoryId: string | null): SheetRow[][] {
  const ownCrew = rows.filter(({ mark }) => mark.categoryId === categoryId)
  return (ownCrew.length < rows.length ? [ownCrew, rows] : [rows]).filter((group) => group.length > 0)
}

/**
 * The groups of marked rows that might be meant by a change to the crew's work, the narrower first. A farm or wage is
 * offered only to those on the chosen work, so that setting up a second crew asks nothing about the first.
 */
export function movableRows(day: SavedDay, sheet: Sheet, change: Partial<Work>): SheetRow[][] {
  const { categoryId } = crewOf(day, sheet)
  const rows = sheetRows(day, sheet)
  const marked = rows.filter(({ mark }) => hasWorked(mark) && !hasAll(mark, change))
  if (change.categoryId === undefined) {
    const ownCrew = marked.filter(({ mark }) => mark.categoryId === categoryId)
    const group = ownCrew.length > 0 || categoryId !== null ? ownCrew : marked
    return group.length > 0 ? [group] : []
  }
  // The category was chosen for the rows that lacked one.
  if (rows.some(({ mark }) => lacksWork(mark))) return []
  return crewThenAll(marked, categoryId)
}

/** Changes the crew's work and moves these rows along. Rows that go to other work leave their old wage behind. */
export function moveRows(day: SavedDay, sheet: Sheet, change: Partial<Work>, rows: readonly SheetRow[]): Sheet {
  const next = changeCrew(day, sheet, change)
  const ids = rows.map(({ worker }) => worker.id)
  return changeRows(day, next, ids, change.categoryId ? { ...change, ratePaise: next.crew.ratePaise } : change)
}

/** A saved day's work as a new mark may take it: never its wage, and nothing that has been archived. */
export function repeated(choices: Choices, day: Mark): Mark {
  const farmIsArchived = day.farmId !== null && choices.farms.get(day.farmId)?.archived
  return usable(choices, { ...markOf(day), ...(farmIsArchived && NO_PLACE), ratePaise: null, status: 'present' })
}

interface Bill {
  heads: number
  wagesPaise: Paise
}

/** Everyone who worked that day, given the listed `rows` as they stand. */
export function billOf(day: SavedDay, rows: readonly SheetRow[]): Bill {
  const worked = [...rows, ...day.hidden].filter(({ mark }) => hasWorked(mark))
  return { heads: worked.length, wagesPaise: sumPaise(worked, ({ worker, mark }) => markPay(worker, day.date, mark)) }
}
