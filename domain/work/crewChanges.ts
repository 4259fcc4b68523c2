// What a change to the work, place or pay at the top of the sheet does to the rows.
import isEqual from 'fast-deep-equal'
import uniqBy from 'lodash/uniqBy'

import { crewOf, remark, sheetRows, type Sheet } from '@/domain/work/attendanceSheet'
import { completed, crewsOf, usualPay, type Crew } from '@/domain/work/crews'
import { usualPayOf } from '@/domain/work/markChoices'
import { ABSENT, hasCome, lacksWork } from '@/domain/work/marks'
import { movedMark } from '@/domain/work/movedMark'
import { isFilled } from '@/domain/work/piecePay'
import { isSaved } from '@/domain/work/pieceWork'
import type { SavedSheet, SheetRow } from '@/domain/work/savedSheet'

/** A typed pay waits for its work until a row has taken it, so a second crew's wage can be typed first. */
function payIsWaiting(saved: SavedSheet, sheet: Sheet): boolean {
  const crew = crewOf(saved, sheet)
  if (crew.categoryId === null) return crew.ratePaise !== null || crew.unit !== null
  const isTaken = (own: Crew): boolean => own.categoryId === crew.categoryId && own.ratePaise === crew.ratePaise
  return sheet.payIsTyped && !sheetRows(saved, sheet).some(({ mark }) => crewsOf(mark).some(isTaken))
}

/** Choosing a work also chooses its usual pay, unless one of the same kind has been typed for it. */
export function workChoice(saved: SavedSheet, sheet: Sheet, categoryId: string): Partial<Crew> {
  const crew = crewOf(saved, sheet)
  if (categoryId === crew.categoryId) return { categoryId, ...usualPay(crew) }
  const usual = usualPayOf(saved.choices, categoryId)
  const keepsTyped = payIsWaiting(saved, sheet) && (usual.unit === null || crew.unit !== null)
  return { categoryId, ...(keepsTyped ? usualPay(crew) : usual) }
}

/** No row moves, but those that lack a work or a rate take the crew's, and boxes that were left empty go. */
export function changeCrew(saved: SavedSheet, sheet: Sheet, change: Partial<Crew>): Sheet {
  const before = crewOf(saved, sheet)
  const isNewPay = 'ratePaise' in change && !isEqual(usualPay({ ...before, ...change }), usualPay(before))
  const payIsTyped = isNewPay ? change.categoryId === undefined : sheet.payIsTyped
  const next = { ...sheet, payIsTyped, crew: { ...sheet.crew, ...change } }
  const crew = crewOf(saved, next)
  return remark(saved, next, ({ mark }) => {
    if (mark === ABSENT) return mark
    const pieces = mark.pieces.flatMap((piece) =>
      isFilled(piece) || piece.isRemoved ? piece : isSaved(piece) ? { ...piece, isRemoved: true } : [],
    )
    return completed(isEqual(pieces, mark.pieces) ? mark : { ...mark, pieces }, crew)
  })
}

/** The works of a row that a crew paid in this way could move. */
export function movableWorks({ mark }: SheetRow, { unit }: Pick<Crew, 'unit'>): (string | null)[] {
  return crewsOf(mark).flatMap((own) => ((own.unit === null) === (unit === null) ? [own.categoryId] : []))
}

export function markedInThisVisit(saved: SavedSheet, rows: readonly SheetRow[]): SheetRow[] {
  const savedIds = new Set(saved.listed.filter(({ mark }) => hasCome(mark)).map(({ worker }) => worker.id))
  return rows.filter(({ worker }) => !savedIds.has(worker.id))
}

/** The groups that are not empty, each once. Each must hold the one before it. */
export function widening(...groups: SheetRow[][]): SheetRow[][] {
  return uniqBy(groups, 'length').filter((group) => group.length > 0)
}

/**
 * The groups of marked rows that might be meant by a change to the crew, the narrower first. A place or pay is offered
 * only to those on the chosen work, so that setting up a second crew asks nothing about the first.
 */
export function movableRows(saved: SavedSheet, sheet: Sheet, change: Partial<Crew>): SheetRow[][] {
  const before = crewOf(saved, sheet)
  // The category was chosen for the rows that lacked one.
  if (change.categoryId && sheetRows(saved, sheet).some(({ mark }) => lacksWork(mark))) return []
  if (change.categoryId === before.categoryId) return []
  const next = changeCrew(saved, sheet, change)
  const crew = crewOf(saved, next)
  const marked = sheetRows(saved, next).filter(
    ({ mark }) => hasCome(mark) && movedMark(mark, change, before, crew) !== mark,
  )
  const ownCrew = marked.filter((row) => movableWorks(row, crew).includes(before.categoryId))
  const justMarked = markedInThisVisit(saved, ownCrew)
  if (change.categoryId === undefined && before.categoryId !== null) return widening(justMarked, ownCrew)
  // Those who were on the chosen work already are not moved by choosing it.
  const isOnOtherWork = (row: SheetRow): boolean => movableWorks(row, crew).some((id) => id !== change.categoryId)
  return widening(justMarked, ownCrew, marked.filter(isOnOtherWork))
}

/** Changes the crew and moves these rows along. */
export function moveRows(saved: SavedSheet, sheet: Sheet, change: Partial<Crew>, rows: readonly SheetRow[]): Sheet {
  const next = changeCrew(saved, sheet, change)
  const ids = new Set(rows.map(({ worker }) => worker.id))
  const [before, crew] = [crewOf(saved, sheet), crewOf(saved, next)]
  return remark(saved, next, ({ worker, mark }) => (ids.has(worker.id) ? movedMark(mark, change, before, crew) : mark))
}
