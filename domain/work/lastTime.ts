import { nextPlace } from '@/domain/entries/links'
import { crewOf, remark, sheetRows, type Sheet } from '@/domain/work/attendanceSheet'
import { changeCrew, movableWorks, widening } from '@/domain/work/crewChanges'
import { commonestCrew, crewsOf, usualPay, type Crew, type Pay } from '@/domain/work/crews'
import { offered, usualPayOf, type Choices } from '@/domain/work/markChoices'
import { ABSENT, hasCome, hasWorked, mapTasks, markOf, type Mark, type Task, type Work } from '@/domain/work/marks'
import { movedMark } from '@/domain/work/movedMark'
import { hasHeads, isSaved, newMeasuredWork, repeatedPieceWork, type PieceLine } from '@/domain/work/pieceWork'
import type { SavedSheet, SheetRow } from '@/domain/work/savedSheet'

/** An earlier day's work as a new day may take it. A closed crop gives way to its farm's current one. */
function carriedOn<Own extends Task>(choices: Choices, task: Own): Own {
  return offered(choices, { ...task, ...nextPlace(task, [...choices.crops.values()]) })
}

/** A work's usual pay. One by quantity that has none goes on at the rate that it had. */
function payNow({ choices }: SavedSheet, crew: Crew): Pay {
  const usual = usualPayOf(choices, crew.categoryId)
  return crew.unit !== null && usual.unit === null ? usualPay(crew) : usual
}

/** A work that has been archived gives way to the one `chosenId` names, or else waits to be chosen. */
function repeatedMark(saved: SavedSheet, crew: Crew, chosenId: string | null, { worker, mark: last }: SheetRow): Mark {
  const payFor = (own: Crew): Pay => (own.categoryId === crew.categoryId ? crew : payNow(saved, own))
  const mark = mapTasks(last, (task) => {
    const carried = carriedOn(saved.choices, task)
    return { ...carried, categoryId: carried.categoryId ?? chosenId }
  })
  const atUsualWage = <Own extends Work>(work: Own): Own => {
    const { ratePaise, unit } = payFor({ ...work, unit: null })
    return { ...work, ratePaise: unit === null ? ratePaise : null }
  }
  const pieces = mark.pieces.flatMap((piece) => {
    if (hasHeads(piece)) return repeatedPieceWork(piece, worker, saved.date)
    const own = crewsOf({ ...ABSENT, pieces: [piece] })[0]
    const pay = own?.unit ? [payFor(own), payNow(saved, own)].find(({ unit }) => unit !== null) : undefined
    // Overtime or picking beside a day's wage is not repeated.
    if (!pay?.unit || hasWorked(mark)) return []
    const { lines } = repeatedPieceWork(piece, worker, saved.date)
    const empty = newMeasuredWork(piece, pay.unit, pay.ratePaise, worker)
    const asLastTime = (line: PieceLine): PieceLine =>
      (line.gangPart && lines.find(({ gangPart }) => gangPart === line.gangPart)) || line
    return { ...empty, lines: empty.lines.map(asLastTime) }
  })
  return markOf({ ...atUsualWage(mark), second: mark.second && atUsualWage(mark.second) }, pieces)
}

/**
 * Marks those of `lastTime` who are not marked yet as they were then, at each work's usual pay and without weights.
 * With no work chosen, that day's main work becomes the crew's, so that one more person is one more tap.
 */
export function sameAsLastTime(saved: SavedSheet, sheet: Sheet, lastTime: readonly SheetRow[]): Sheet {
  const chosen = crewOf(saved, sheet)
  const main = commonestCrew(
    lastTime.flatMap(({ mark }) => crewsOf(mark)).map((crew) => carriedOn(saved.choices, crew)),
  )
  const adopted = {
    categoryId: main.categoryId,
    ...(!sheet.crew.farmId && { farmId: main.farmId, cropCycleId: main.cropCycleId }),
    ...(chosen.ratePaise === null && payNow(saved, main)),
  }
  const next = chosen.categoryId === null && main.categoryId !== null ? changeCrew(saved, sheet, adopted) : sheet
  const crew = crewOf(saved, next)
  const earlier = new Map(lastTime.map((row) => [row.worker.id, row]))

  return remark(saved, next, ({ worker, mark }) => {
    const last = earlier.get(worker.id)
    if (!last || hasCome(mark)) return mark
    const repeated = repeatedMark(saved, crew, chosen.categoryId, last)
    return { ...repeated, pieces: [...repeated.pieces, ...mark.pieces.filter(isSaved)] }
  })
}

/** As much of the crew's work as the farmer has chosen in this visit. */
export function chosenWork(saved: SavedSheet, sheet: Sheet): Partial<Crew> {
  const { categoryId, farmId, cropCycleId, ratePaise, unit } = crewOf(saved, sheet)
  const { crew: chosen } = sheet
  return {
    ...(chosen.farmId && farmId && { farmId, cropCycleId }),
    ...(chosen.categoryId && categoryId && { categoryId, ratePaise, unit }),
    ...(chosen.ratePaise && { ratePaise, unit }),
  }
}

/** The rows that were marked between `before` and `after`. */
export function newlyMarked(saved: SavedSheet, before: Sheet, after: Sheet): SheetRow[] {
  const hadCome = sheetRows(saved, before).map(({ mark }) => hasCome(mark))
  return sheetRows(saved, after).filter(({ mark }, index) => !hadCome[index] && hasCome(mark))
}

/** The groups of newly marked rows that lack what was chosen, the narrower first. */
export function rowsAtOdds(saved: SavedSheet, before: Sheet, after: Sheet, chosen: Partial<Crew>): SheetRow[][] {
  const crew = crewOf(saved, after)
  const rows = newlyMarked(saved, before, after).filter(({ mark }) => movedMark(mark, chosen, crew, crew) !== mark)
  return widening(
    rows.filter((row) => movableWorks(row, crew).includes(crew.categoryId)),
    rows,
  )
}
