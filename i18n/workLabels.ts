import { formatMoneyShort } from '@/domain/money'
import { formatQuantity } from '@/domain/numbers'
import type { Place } from '@/domain/schema/farms'
import type { Bill } from '@/domain/work/bill'
import type { Pay } from '@/domain/work/crews'
import { PERSON } from '@/domain/work/labour'
import { tasksOf, type Mark } from '@/domain/work/marks'
import type { PieceLine } from '@/domain/work/pieceWork'
import { measuresLabel } from '@/i18n/accountWording'
import { joined, unitLabel, workLabelOf, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { rateLabel } from '@/i18n/workerLabels'

/** ₹600 a day, ₹10 a kg, or "Own rate". */
export function workPayLabel(t: Translate, { ratePaise, unit }: Pay): string {
  if (ratePaise === null) return t('attendance.sheet.usualRate')
  if (unit === null) return rateLabel(t, 'daily', ratePaise)
  return t('attendance.pay.perUnit', { amount: formatMoneyShort(ratePaise), unit: unitLabel(t, unit) })
}

/** What a gang's line counts or pays for: "Women", "People", "Fare". */
export function gangLineLabel(t: Translate, { gangPart, unit }: Pick<PieceLine, 'gangPart' | 'unit'>): string {
  return gangPart ? t(`attendance.gang.${gangPart}`) : t(unit === PERSON ? 'attendance.gang.people' : 'common.amount')
}

/** Spraying + Weeding. The crop or farm shows where it is not the one that the sheet is set to. */
export function markWorksLabel(t: Translate, directory: Directory, mark: Mark, shown: Place): string {
  const placeOf = ({ farmId, cropCycleId }: Place): string | undefined =>
    farmId === shown.farmId && cropCycleId === shown.cropCycleId
      ? undefined
      : (directory.cropCycles.find(({ id }) => id === cropCycleId)?.crop ??
        directory.farms.find(({ id }) => id === farmId)?.name ??
        t('common.noFarm'))
  const works = tasksOf(mark).map((task) => joined(workLabelOf(t, directory, task.categoryId), placeOf(task)))
  return [...new Set(works)].filter(Boolean).join(' + ')
}

/** 12 at work; 10 full, 2 half; 15 people · 412.5 kg */
export function billLabel(t: Translate, { heads, halves, measures }: Bill): string {
  const count = { heads: formatQuantity(heads), full: formatQuantity(heads - halves), halves, count: heads }
  const key = halves > 0 ? 'fullAndHalf' : measures.length > 0 ? 'people' : 'heads'
  return joined(t(`attendance.sheet.${key}`, count), measuresLabel(t, measures))
}
