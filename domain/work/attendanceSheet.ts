import isEqual from 'fast-deep-equal'

import type { AttendanceStatus } from '@/domain/choices'
import type { Day } from '@/domain/days'
import type { Worker, WorkerAdjustment } from '@/domain/schema/workers'
import { dayWorkOf, type Crew } from '@/domain/work/crews'
import { usable } from '@/domain/work/markChoices'
import { ABSENT, hasPieces, hasWorked, mapTasks, markOf, workOf, type Mark, type Work } from '@/domain/work/marks'
import {
  hasCount,
  hasHeads,
  isSameTask,
  isSaved,
  newGangWork,
  newMeasuredWork,
  withLine,
  type PieceWork,
} from '@/domain/work/pieceWork'
import type { SavedSheet, SheetRow } from '@/domain/work/savedSheet'
import { rateOn } from '@/domain/workers/wages'

type MarkChange = readonly [workerId: string, mark: Mark]

/** What the farmer has done on the sheet. It holds only differences, so it cannot overwrite a row that was let be. */
export interface Sheet {
  /** What has been chosen over the crew that the day opened on. */
  crew: Partial<Crew>
  /** The crew's pay was typed, and is not a work's usual pay or a saved day's. */
  payIsTyped: boolean
  changes: readonly MarkChange[]
  /** The work of rows that were turned to Absent, which they get back if they are marked again. */
  setAside: readonly (readonly [workerId: string, work: Work])[]
}

export const UNTOUCHED: Sheet = { crew: {}, payIsTyped: false, changes: [], setAside: [] }

export function crewOf(saved: SavedSheet, { crew }: Pick<Sheet, 'crew'>): Crew {
  // A wage in a draft of version 1 has no unit beside it, and is for a day.
  return usable(saved.choices, { ...saved.crew, ...('ratePaise' in crew && { unit: null }), ...crew })
}

const recordsOf = ({ lines }: PieceWork): WorkerAdjustment[] => lines.flatMap(({ saved }) => saved ?? [])

/**
 * Holds a mark that may be an old draft against the piece work that is saved now. Work that was added, corrected,
 * moved or deleted since is taken as it is saved, so that the draft neither doubles it nor brings back its old figures.
 */
export function withSavedPieces<Drafted extends Pick<Mark, 'pieces'>>(mark: Drafted, savedMark: Mark): Drafted {
  const isAmong = (pieces: Mark['pieces'], piece: PieceWork): boolean =>
    pieces.some((one) => isEqual(recordsOf(one), recordsOf(piece)))
  const unknown = savedMark.pieces.filter((piece) => !isAmong(mark.pieces, piece))
  const current = mark.pieces.filter((piece) =>
    isSaved(piece) ? isAmong(savedMark.pieces, piece) : !unknown.some((one) => isSameTask(one, piece)),
  )
  return unknown.length === 0 && current.length === mark.pieces.length
    ? mark
    : { ...mark, pieces: [...current, ...unknown] }
}

function standing({ choices }: SavedSheet, savedMark: Mark, drafted: Mark): Mark {
  return mapTasks(withSavedPieces({ ...ABSENT, ...drafted }, savedMark), (task) => usable(choices, task, savedMark))
}

const changedRows = new WeakMap<MarkChange, { savedRow: SheetRow; row: SheetRow }>()

/** The listed rows as they stand. A row that has not changed is the same object, so it need not be redrawn. */
export function sheetRows(saved: SavedSheet, { changes }: Pick<Sheet, 'changes'>): SheetRow[] {
  const changeFor = new Map(changes.map((change) => [change[0], change]))
  return saved.listed.map((savedRow) => {
    const change = changeFor.get(savedRow.worker.id)
    if (!change) return savedRow
    const known = changedRows.get(change)
    if (known?.savedRow === savedRow) return known.row
    const row = { worker: savedRow.worker, mark: standing(saved, savedRow.mark, change[1]) }
    changedRows.set(change, { savedRow, row })
    return row
  })
}

export function remark(saved: SavedSheet, sheet: Sheet, markFor: (row: SheetRow, savedMark: Mark) => Mark): Sheet {
  const changeFor = new Map(sheet.changes.map((change) => [change[0], change]))
  const changes = sheetRows(saved, sheet).flatMap((row, index): MarkChange[] => {
    const savedMark = saved.listed[index]?.mark ?? ABSENT
    const mark = markFor(row, savedMark)
    const earlier = changeFor.get(row.worker.id)
    if (mark === row.mark) return earlier ? [earlier] : []
    return isEqual(mark, savedMark) ? [] : [[row.worker.id, mark]]
  })
  return { ...sheet, changes }
}

export function setMark(saved: SavedSheet, sheet: Sheet, workerId: string, change: (row: SheetRow) => Mark): Sheet {
  return remark(saved, sheet, (row) => (row.worker.id === workerId ? change(row) : row.mark))
}

/** A row takes the crew's work when it is first marked, and keeps it through any change of status. */
export function setStatus(
  saved: SavedSheet,
  sheet: Sheet,
  workerIds: readonly string[],
  status: AttendanceStatus,
): Sheet {
  const [ids, crew, setAside] = [new Set(workerIds), crewOf(saved, sheet), new Map(sheet.setAside)]
  const marked = remark(saved, sheet, ({ worker, mark }, savedMark) => {
    if (!ids.has(worker.id) || mark.status === status) return mark
    if (hasWorked(mark) && mark.categoryId !== null) setAside.set(worker.id, workOf(mark))
    const work = hasWorked(mark)
      ? mark
      : (setAside.get(worker.id) ?? (hasWorked(savedMark) ? savedMark : dayWorkOf(crew)))
    return markOf({ ...work, status, second: null }, mark.pieces)
  })
  return status === 'absent' ? { ...marked, setAside: [...setAside] } : marked
}

/** Whom "All present" marks: the Absent ones, but for gangs and lines that take a quantity. */
export const awaitsStatus = ({ worker, mark }: SheetRow): boolean =>
  !hasWorked(mark) && worker.gang === null && mark.pieces.every(({ isRemoved }) => isRemoved)

/** Those of `marked` who had not started, or were away. Nobody when that holds for `everyone` that a shortcut is about. */
export function notYetEmployed(date: Day, marked: readonly SheetRow[], everyone: readonly SheetRow[]): Worker[] {
  const isOut = ({ worker }: SheetRow): boolean => date < worker.startDate || rateOn(worker, date) === 0
  return everyone.every(isOut) ? [] : marked.filter(isOut).map(({ worker }) => worker)
}

/** The piece work whose heads or quantity a line takes: its own, or the one that typing would begin. Null for a switch. */
export function linePiece({ worker, mark }: SheetRow, crew: Crew, date: Day): PieceWork | null {
  const counted = mark.pieces.filter((piece) => !piece.isRemoved && hasCount(piece))
  const onCrewsWork = counted.find(({ categoryId }) => categoryId === crew.categoryId)
  if (crew.unit !== null) {
    // A quantity that names no work may be this one, but never in another unit: hours of overtime are no weight.
    const mayBeIt = ({ categoryId, lines }: PieceWork): boolean =>
      categoryId === null && lines.some(({ unit }) => unit === crew.unit)
    const own = onCrewsWork ?? counted.find((piece) => mayBeIt(piece) || hasHeads(piece))
    return own ?? newMeasuredWork(crew, crew.unit, crew.ratePaise, worker)
  }
  if (hasWorked(mark)) return null
  return onCrewsWork ?? counted[0] ?? (worker.gang && newGangWork(crew, worker, date, mark.pieces))
}

export interface TypedQuantity {
  workerId: string
  /** Which line of the row's piece work. */
  index: number
  text: string
}

export function setQuantity(saved: SavedSheet, sheet: Sheet, { workerId, index, text }: TypedQuantity): Sheet {
  return setMark(saved, sheet, workerId, (row) => {
    const piece = linePiece(row, crewOf(saved, sheet), saved.date)
    if (!piece) return row.mark
    const typed = withLine(piece, index, { quantity: text })
    const { pieces } = row.mark
    return {
      ...row.mark,
      pieces: pieces.includes(piece) ? pieces.map((one) => (one === piece ? typed : one)) : [...pieces, typed],
    }
  })
}

/** The rows that this visit gave both a day's wage and heads or a quantity, which the farmer may not have meant. */
export function paidTwice(saved: SavedSheet, sheet: Sheet): SheetRow[] {
  const hasBoth = (mark: Mark = ABSENT): boolean => hasWorked(mark) && hasPieces(mark)
  return sheetRows(saved, sheet).filter(({ mark }, index) => hasBoth(mark) && !hasBoth(saved.listed[index]?.mark))
}
