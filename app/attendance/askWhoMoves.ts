import { fullPlaceLabel } from '@/components/PlaceSelector'
import { ask } from '@/components/ui/ask'
import { billOf, movableRows, moveRows, sheetRows, type Sheet, type SheetRow } from '@/domain/attendanceSheet'
import { NO_WORK, type Work } from '@/domain/marks'
import { formatMoneyShort } from '@/domain/money'
import { workLabelOf, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { rateLabel } from '@/i18n/workerLabels'
import type { SheetFacts } from '@/services/attendance'

function changeLabel(t: Translate, directory: Directory, change: Partial<Work>): string {
  if (change.categoryId) return workLabelOf(t, directory, change.categoryId)
  if (change.ratePaise === undefined) return fullPlaceLabel(t, directory, { ...NO_WORK, ...change })
  return change.ratePaise === null ? t('attendance.sheet.usualRate') : rateLabel(t, 'daily', change.ratePaise)
}

function groupLabel(t: Translate, directory: Directory, rows: readonly SheetRow[]): string {
  const [categoryId = null, ...others] = new Set(rows.map(({ mark }) => mark.categoryId))
  return categoryId === null || others.length > 0
    ? t('attendance.sheet.forMarked', { heads: rows.length })
    : t('attendance.sheet.forCrew', { heads: rows.length, work: workLabelOf(t, directory, categoryId) })
}

/** Which marked rows take a change to the crew's work. It asks only if some could; null when the farmer backs out. */
export async function askWhoMoves(
  t: Translate,
  { day, directory }: SheetFacts,
  sheet: Sheet,
  change: Partial<Work>,
): Promise<readonly SheetRow[] | null> {
  const groups = movableRows(day, sheet, change)
  if (groups.length === 0) return []

  const dropsWage = change.categoryId && groups.flat().some(({ mark }) => mark.ratePaise !== null)
  const answers = groups.map((rows) => {
    const { wagesPaise } = billOf(day, sheetRows(day, moveRows(day, sheet, change, rows)))
    const caption = t('attendance.sheet.billAfter', { amount: formatMoneyShort(wagesPaise) })
    return { value: rows, label: groupLabel(t, directory, rows), caption }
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
