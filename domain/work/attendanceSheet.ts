import type { AttendanceStatus } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { sumPaise, type Paise } from '@/domain/money'
import type { Attendance } from '@/domain/schema/attendance'
import { NO_PLACE, type CropCycle, type Farm } from '@/domain/schema/farms'
import type { Tables } from '@/domain/schema/tables'
import type { Worker } from '@/domain/schema/workers'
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
} from '@/domain/work/marks'
import { byWorkerName } from '@/domain/workers/roster'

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
export interface SavedSheet {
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

export function savedSheet(
  date: Day,
  workers: readonly Worker[],
  records: readonly Attendance[],
  nameable: Nameable,
): SavedSheet {
  const recordFor = new Map(records.map((record) => [record.workerId, record]))
  const rows = byWorkerName(workers.map((worker) => ({ worker, mark: markOf(recordFor.get(worker.id)) })))
  return {
    date,
    choices: choicesOf(nameable),
    listed: rows.filter(({ worker }) => canBeMarked(worker, date)),
    hidden: rows.filter(({ worker, mark }) => !canBeMarked(worker, date) && hasWorked(mark)),
  }
}

/** Drops what has been archived or deleted since it was chosen. A saved day may keep its own archived category. */
function usable<Chosen extends Work>(choices: Choices, work: Chosen, savedMark: Mark = ABSENT): Chosen {
  const { categoryId, farmId, cropCycleId } = work
  const categoryHolds =
    categoryId === null || categoryId === savedMark.categoryId || choices.categoriesInUse.has(categoryId)
  const placeHolds =
    cropCycleId === null
      ? farmId === null || choices.farms.has(farmId)
      : choices.crops.get(cropCycleId)?.farmId === farmId
  if (categoryHolds && placeHolds) return work
  return { ...work, ...(!categoryHolds && { categoryId: null, ratePaise: null }), ...(!placeHolds && NO_PLACE) }
}

export const crewOf = (saved: SavedSheet, sheet: Pick<Sheet, 'crew'>): Work => usable(saved.choices, sheet.crew)

/** The listed rows as they stand. A mark that has not changed is the same object, so its row need not be redrawn. */
export function sheetRows(saved: SavedSheet, { changes }: Pick<Sheet, 'changes'>): SheetRow[] {
  const changed = new Map(changes)
  return saved.listed.map((row) => {
    const mark = changed.get(row.worker.id)
    return mark ? { worker: row.worker, mark: usable(saved.choices, mark, row.mark) } : row
  })
}

export function remark(saved: SavedSheet, sheet: Sheet, markFor: (row: SheetRow, savedMark: Mark) => Mark): Sheet {
  const changes = sheetRows(saved, sheet).flatMap((row, index) => {
    const savedMark = saved.listed[index]?.mark ?? ABSENT
    const mark = markFor(row, savedMark)
    return mark === savedMark || hasAll(savedMark, mark) ? [] : [[row.worker.id, mark] as const]
  })
  return { crew: sheet.crew, changes }
}

function withStatus(mark: Mark, status: AttendanceStatus, crew: Work, savedMark: Mark): Mark {
  if (status === 'absent') return ABSENT
  if (hasWorked(mark)) return { ...mark, status }
  // With no work chosen, a slip of the thumb to Absent and back loses nothing that was saved.
  return { ...(crew.categoryId === null && hasWorked(savedMark) ? savedMark : crew), status }
}

export function setStatus(saved: SavedSheet, sheet: Sheet, workerId: string, status: AttendanceStatus): Sheet {
  const crew = crewOf(saved, sheet)
  return remark(saved, sheet, ({ worker, mark }, savedMark) =>
    worker.id === workerId ? withStatus(mark, status, crew, savedMark) : mark,
  )
}

export function allPresent(saved: SavedSheet, sheet: Sheet): Sheet {
  const crew = crewOf(saved, sheet)
  return remark(saved, sheet, ({ mark }, savedMark) =>
    hasWorked(mark) ? mark : withStatus(mark, 'present', crew, savedMark),
  )
}

/** Changes the work of these workers alone. */
export function changeRows(
  saved: SavedSheet,
  sheet: Sheet,
  workerIds: readonly string[],
  change: Partial<Work>,
): Sheet {
  const ids = new Set(workerIds)
  return remark(saved, sheet, ({ worker, mark }) =>
    ids.has(worker.id) && hasWorked(mark) ? { ...mark, ...change } : mark,
  )
}

/** A new category starts without the wage of the one before it, and goes to the rows that have no category yet. */
export function changeCrew(saved: SavedSheet, sheet: Sheet, change: Partial<Work>): Sheet {
  const before = crewOf(saved, sheet)
  const { categoryId = before.categoryId } = change
  const isOtherWork = before.categoryId !== null && categoryId !== before.categoryId
  const crew = { ...before, ...(isOtherWork && { ratePaise: null }), ...change }
  if (change.categoryId === undefined) return { crew, changes: sheet.changes }
  return remark(saved, { ...sheet, crew }, ({ mark }) => (lacksWork(mark) ? { ...mark, categoryId } : mark))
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
export function movableRows(saved: SavedSheet, sheet: Sheet, change: Partial<Work>): SheetRow[][] {
  const { categoryId } = crewOf(saved, sheet)
  const rows = sheetRows(saved, sheet)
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
export function moveRows(saved: SavedSheet, sheet: Sheet, change: Partial<Work>, rows: readonly SheetRow[]): Sheet {
  const next = changeCrew(saved, sheet, change)
  const ids = rows.map(({ worker }) => worker.id)
  return changeRows(saved, next, ids, change.categoryId ? { ...change, ratePaise: next.crew.ratePaise } : change)
}

/** A saved day's work as a new mark may take it: never its wage, and nothing that has been archived. */
export function repeated(choices: Choices, earlier: Mark): Mark {
  const farmIsArchived = earlier.farmId !== null && choices.farms.get(earlier.farmId)?.archived
  return usable(choices, { ...markOf(earlier), ...(farmIsArchived && NO_PLACE), ratePaise: null, status: 'present' })
}

interface Bill {
  heads: number
  wagesPaise: Paise
}

/** Everyone who worked that day, given the listed `rows` as they stand. */
export function billOf(saved: SavedSheet, rows: readonly SheetRow[]): Bill {
  const worked = [...rows, ...saved.hidden].filter(({ mark }) => hasWorked(mark))
  return { heads: worked.length, wagesPaise: sumPaise(worked, ({ worker, mark }) => markPay(worker, saved.date, mark)) }
}
