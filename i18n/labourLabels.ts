import type { Measure } from '@/domain/accounts/totals'
import type { LabourLine } from '@/domain/work/labourReport'
import { daysLabel, joined, quantityLabel, workLabelOf, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

/** A work's own name, or what the wages were when they name no work. */
export function labourLabel(
  t: Translate,
  directory: Directory,
  { categoryId, source }: Pick<LabourLine, 'categoryId' | 'source'>,
): string {
  return source === 'attendance' ? workLabelOf(t, directory, categoryId) : t(`reports.labour.sources.${source}`)
}

/** 28 days · 80 kg */
export function workDoneLabel(
  t: Translate,
  { days, quantities }: { days: number; quantities: readonly Measure[] },
): string {
  return joined(
    days > 0 && daysLabel(t, days),
    ...quantities.map(({ quantity, unit }) => quantityLabel(t, quantity, unit)),
  )
}
