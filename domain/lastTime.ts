import {
  changeCrew,
  crewOf,
  crewThenAll,
  remark,
  repeated,
  sheetRows,
  type SavedDay,
  type Sheet,
  type SheetRow,
} from '@/domain/attendanceSheet'
import { nextPlace } from '@/domain/links'
import { commonestWork, hasAll, hasWorked, type Mark, type Work } from '@/domain/marks'
import type { Attendance } from '@/domain/records'

/** The mark that each of those who worked `lastTime` would take now, by worker. */
function carriedOn({ choices }: SavedDay, lastTime: readonly Attendance[]): Map<string, Mark> {
  const cycles = [...choices.crops.values()]
  return new Map(
    lastTime.filter(hasWorked).map((one) => [one.workerId, repeated(choices, { ...one, ...nextPlace(one, cycles) })]),
  )
}

/**
 * Marks Present the Absent rows of those who worked `lastTime`. With no category chosen, that day's main work becomes
 * the crew's, so that one more person is one more tap.
 */
export function sameAsLastTime(day: SavedDay, sheet: Sheet, lastTime: readonly Attendance[]): Sheet {
  const earlier = carriedOn(day, lastTime)
  const chosen = crewOf(day, sheet)
  const main = commonestWork(day.listed.flatMap(({ worker }) => earlier.get(worker.id) ?? []))
  const adopted = chosen.farmId === null ? { ...main, ratePaise: chosen.ratePaise } : { categoryId: main.categoryId }
  const next = chosen.categoryId === null && main.categoryId !== null ? changeCrew(day, sheet, adopted) : sheet
  const crew = crewOf(day, next)

  return remark(day, next, ({ worker, mark }) => {
    const last = earlier.get(worker.id)
    if (!last || hasWorked(mark)) return mark
    const categoryId = last.categoryId ?? chosen.categoryId
    return { ...last, categoryId, ratePaise: categoryId === crew.categoryId ? crew.ratePaise : null }
  })
}

/** As much of the crew's work as has been chosen. */
export function chosenWork(day: SavedDay, sheet: Sheet): Partial<Work> {
  const { categoryId, farmId, cropCycleId, ratePaise } = crewOf(day, sheet)
  return {
    ...(categoryId !== null && { categoryId }),
    ...(farmId !== null && { farmId, cropCycleId }),
    ...(ratePaise !== null && { ratePaise }),
  }
}

/** The groups of rows that were marked between `before` and `after` and lack what was chosen, the narrower first. */
export function rowsAtOdds(day: SavedDay, before: Sheet, after: Sheet, chosen: Partial<Work>): SheetRow[][] {
  const wasAbsent = sheetRows(day, before).map(({ mark }) => !hasWorked(mark))
  const rows = sheetRows(day, after).filter(
    ({ mark }, index) => wasAbsent[index] && hasWorked(mark) && !hasAll(mark, chosen),
  )
  return crewThenAll(rows, crewOf(day, after).categoryId)
}
