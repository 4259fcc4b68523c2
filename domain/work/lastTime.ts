import { nextPlace } from '@/domain/entries/links'
import type { Attendance } from '@/domain/schema/attendance'
import {
  changeCrew,
  crewOf,
  crewThenAll,
  remark,
  repeated,
  sheetRows,
  type SavedSheet,
  type Sheet,
  type SheetRow,
} from '@/domain/work/attendanceSheet'
import { commonestWork, hasAll, hasWorked, type Mark, type Work } from '@/domain/work/marks'

/** The mark that each of those who worked `lastTime` would take now, by worker. */
function carriedOn({ choices }: SavedSheet, lastTime: readonly Attendance[]): Map<string, Mark> {
  const cycles = [...choices.crops.values()]
  return new Map(
    lastTime.filter(hasWorked).map((one) => [one.workerId, repeated(choices, { ...one, ...nextPlace(one, cycles) })]),
  )
}

/**
 * Marks Present the Absent rows of those who worked `lastTime`. With no category chosen, that day's main work becomes
 * the crew's, so that one more person is one more tap.
 */
export function sameAsLastTime(saved: SavedSheet, sheet: Sheet, lastTime: readonly Attendance[]): Sheet {
  const earlier = carriedOn(saved, lastTime)
  const chosen = crewOf(saved, sheet)
  const main = commonestWork(saved.listed.flatMap(({ worker }) => earlier.get(worker.id) ?? []))
  const adopted = chosen.farmId === null ? { ...main, ratePaise: chosen.ratePaise } : { categoryId: main.categoryId }
  const next = chosen.categoryId === null && main.categoryId !== null ? changeCrew(saved, sheet, adopted) : sheet
  const crew = crewOf(saved, next)

  return remark(saved, next, ({ worker, mark }) => {
    const last = earlier.get(worker.id)
    if (!last || hasWorked(mark)) return mark
    const categoryId = last.categoryId ?? chosen.categoryId
    return { ...last, categoryId, ratePaise: categoryId === crew.categoryId ? crew.ratePaise : null }
  })
}

/** As much of the crew's work as has been chosen. */
export function chosenWork(saved: SavedSheet, sheet: Sheet): Partial<Work> {
  const { categoryId, farmId, cropCycleId, ratePaise } = crewOf(saved, sheet)
  return {
    ...(categoryId !== null && { categoryId }),
    ...(farmId !== null && { farmId, cropCycleId }),
    ...(ratePaise !== null && { ratePaise }),
  }
}

/** The groups of rows that were marked between `before` and `after` and lack what was chosen, the narrower first. */
export function rowsAtOdds(saved: SavedSheet, before: Sheet, after: Sheet, chosen: Partial<Work>): SheetRow[][] {
  const wasAbsent = sheetRows(saved, before).map(({ mark }) => !hasWorked(mark))
  const rows = sheetRows(saved, after).filter(
    ({ mark }, index) => wasAbsent[index] && hasWorked(mark) && !hasAll(mark, chosen),
  )
  return crewThenAll(rows, crewOf(saved, after).categoryId)
}
