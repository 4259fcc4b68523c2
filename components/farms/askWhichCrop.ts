import { ask } from '@/components/overlays/ask'
import type { Day } from '@/domain/days'
import { rivalCrops } from '@/domain/entries/firstLink'
import { cropStart } from '@/domain/farms/crops'
import type { Place } from '@/domain/schema/farms'
import { dayLabel } from '@/i18n/dates'
import { cropLabel, joined, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

/**
 * For saving a record whose crop the app chose. It asks only when `date` fits another crop of the farm better.
 * Gives the place to save with, or null when the farmer backs out.
 */
export async function askWhichCrop(t: Translate, directory: Directory, place: Place, date: Day): Promise<Place | null> {
  const { farmId, cropCycleId } = place
  const rivals = rivalCrops(directory.cropCycles, cropCycleId, date)
  const own = directory.cropCycles.find(({ id }) => id === cropCycleId)
  if (!own || rivals.length === 0) return { farmId, cropCycleId }
  return ask({
    title: t('farms.whichCrop'),
    message: t(date < cropStart(own) ? 'farms.beforeCrop' : 'farms.afterCrop', {
      day: dayLabel(t, date),
      crop: cropLabel(t, own),
    }),
    answers: [...rivals, own].map((cycle) => ({
      value: { farmId, cropCycleId: cycle.id },
      label: cropLabel(t, cycle),
      caption: joined(
        t(`farms.statuses.${cycle.status}`),
        cycle.sowingDate && t('farms.sownOn', { day: dayLabel(t, cycle.sowingDate) }),
      ),
    })),
  })
}
