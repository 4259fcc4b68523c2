import isEqual from 'fast-deep-equal'

import { fullPlaceLabel } from '@/components/farms/PlaceSelector'
import { ask } from '@/components/overlays/ask'
import { formatMoneyShort } from '@/domain/money'
import type { Worker } from '@/domain/schema/workers'
import { crewOf, notYetEmployed, sheetRows, type Sheet } from '@/domain/work/attendanceSheet'
import { billOf } from '@/domain/work/bill'
import { markedInThisVisit, movableWorks, moveRows } from '@/domain/work/crewChanges'
import { NO_CREW, type Crew } from '@/domain/work/crews'
import type { SheetRow } from '@/domain/work/savedSheet'
import { dayLabel } from '@/i18n/dates'
import { joined, workLabelOf, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { workerLabel } from '@/i18n/workerLabels'
import { workPayLabel } from '@/i18n/workLabels'
import type { SheetFacts } from '@/services/work/attendance'

function changeLabel(t: Translate, directory: Directory, change: Partial<Crew>): string {
  const { categoryId, farmId, ratePaise } = change
  return joined(
    categoryId ? workLabelOf(t, directory, categoryId) : null,
    farmId === undefined ? null : fullPlaceLabel(t, directory, { ...NO_CREW, ...change }),
    ratePaise || (ratePaise === null && !categoryId) ? workPayLabel(t, { ...NO_CREW, ...change }) : null,
  )
}

/** Which of these groups of marked rows takes the crew's work. With none it asks nothing; null when the farmer backs out. */
export async function askWhoMoves(
  t: Translate,
  { saved, directory }: SheetFacts,
  sheet: Sheet,
  change: Partial<Crew>,
  groups: readonly SheetRow[][],
): Promise<readonly SheetRow[] | null> {
  if (groups.length === 0) return []
  const crew = { ...crewOf(saved, sheet), ...change }

  function groupLabel(rows: readonly SheetRow[]): string {
    const [categoryId = null, ...others] = new Set(rows.flatMap((row) => movableWorks(row, crew)))
    return categoryId === null || others.length > 0
      ? t('attendance.sheet.forMarked', { heads: rows.length })
      : t('attendance.sheet.forCrew', { heads: rows.length, work: workLabelOf(t, directory, categoryId) })
  }

  const dropsWage =
    change.categoryId &&
    groups
      .flat()
      .some(
        ({ mark }) =>
          mark.ratePaise !== null && mark.ratePaise !== crew.ratePaise && mark.categoryId !== change.categoryId,
      )
  const answers = groups.map((rows, index) => {
    const { wagesPaise } = billOf(saved, sheetRows(saved, moveRows(saved, sheet, change, rows)))
    const caption = t('attendance.sheet.billAfter', { amount: formatMoneyShort(wagesPaise) })
    const isJustMarked = index === 0 && groups.length > 1 && isEqual(rows, markedInThisVisit(saved, rows))
    const label = isJustMarked ? t('attendance.sheet.forJustMarked', { heads: rows.length }) : groupLabel(rows)
    return { value: rows, label, caption }
  })
  return ask<readonly SheetRow[]>({
    title: t('attendance.sheet.forWhom', { change: changeLabel(t, directory, change) }),
    message: dropsWage ? t('attendance.sheet.wageStaysBehind') : undefined,
    answers: [
      { value: [], label: t('attendance.sheet.forNext'), caption: t('attendance.sheet.forNextHint') },
      ...answers,
    ],
  })
}

/** Which of `marked` a shortcut leaves out, because they had not started. Null when the farmer backs out. */
export async function askWhoStaysOut(
  t: Translate,
  { saved, workers }: SheetFacts,
  marked: readonly SheetRow[],
  everyone: readonly SheetRow[],
): Promise<readonly Worker[] | null> {
  const early = notYetEmployed(saved.date, marked, everyone)
  if (early.length === 0) return early
  const names = early.map((worker) =>
    joined(workerLabel(t, worker, workers), t('workers.since', { date: dayLabel(t, worker.startDate) })),
  )
  return ask<readonly Worker[]>({
    title: t('attendance.early.title', { date: dayLabel(t, saved.date) }),
    message: names.join('\n'),
    answers: [
      { value: early, label: t('attendance.early.leaveOut') },
      { value: [], label: t('attendance.early.markToo') },
    ],
  })
}
