import { fullPlaceLabel } from '@/components/farms/PlaceSelector'
import { ask } from '@/components/overlays/ask'
import { formatMoneyShort } from '@/domain/money'
import { billOf, moveRows, sheetRows, type Sheet, type SheetRow } from '@/domain/work/attendanceSheet'
import { NO_WORK, type Work } from '@/domain/work/marks'
import { joined, workLabelOf, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { rateLabel } from '@/i18n/workerLabels'
import type { SheetFacts } from '@/services/work/attendance'

function changeLabel(t: Translate, directory: Directory, change: Partial<Work>): string {
  const { categoryId, farmId, ratePaise } = change
  return joined(
    categoryId ? workLabelOf(t, directory, categoryId) : null,
    farmId === undefined ? null : fullPlaceLabel(t, directory, { ...NO_WORK, ...change }),
    ratePaise === null ? t('attendance.sheet.usualRate') : null,
    ratePaise ? rateLabel(t, 'daily', ratePaise) : null,
  )
}

function groupLabel(t: Translate, directory: Directory, rows: readonly SheetRow[]): string {
  const [categoryId = null, ...others] = new Set(rows.map(({ mark }) => mark.categoryId))
  return categoryId === null || others.length > 0
    ? t('attendance.sheet.forMarked', { heads: rows.length })
    : t('attendance.sheet.forCrew', { heads: rows.length, work: workLabelOf(t, directory, categoryId) })
}

/** Which of these groups of marked rows takes the crew's work. With none it asks nothing; null when the farmer backs out. */
export async function askWhoMoves(
  t: Translate,
  { saved, directory }: SheetFacts,
  sheet: Sheet,
  change: Partial<Work>,
  groups: readonly SheetRow[][],
): Promise<readonly SheetRow[] | null> {
  if (groups.length === 0) return []

  const dropsWage =
    change.categoryId &&
    groups.flat().some(({ mark }) => mark.ratePaise !== null && mark.categoryId !== change.categoryId)
  const answers = groups.map((rows) => {
    const { wagesPaise } = billOf(saved, sheetRows(saved, moveRows(saved, sheet, change, rows)))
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
