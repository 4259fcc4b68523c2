import partition from 'lodash/partition'
import type { ReactElement } from 'react'

import { Selector } from '@/components/controls/Selector'
import { pick } from '@/components/overlays/pick'
import type { PickerOption } from '@/components/overlays/PickerSheet'
import { isOpenCrop, latestFirst } from '@/domain/farms/crops'
import { NO_PLACE, type CropCycle, type Place } from '@/domain/schema/farms'
import { useTranslate } from '@/hooks/useLanguage'
import { seasonLabel } from '@/i18n/dates'
import { joined, placeLabel, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

const samePlace = (a: Place, b: Place): boolean => a.farmId === b.farmId && a.cropCycleId === b.cropCycleId

/** The season of the place's crop, unless `label` already says it. */
function seasonBeside(t: Translate, directory: Directory, place: Place, label: string): string | null {
  const cycle = directory.cropCycles.find(({ id }) => id === place.cropCycleId)
  const season = cycle && seasonLabel(t, cycle)
  return season && !label.includes(season) ? season : null
}

/** North plot · Soybean · Kharif 2025, or "No farm in particular". */
export function fullPlaceLabel(t: Translate, directory: Directory, place: Place): string {
  const label = placeLabel(t, directory, place)
  return joined(label, seasonBeside(t, directory, place, label)) || t('common.noFarm')
}

/** `usual` is no farm, then the open crops. `others` is the farms alone, then the planned and closed crops. */
export function placeOptions(
  t: Translate,
  directory: Directory,
  chosen: Place | null,
): Record<'usual' | 'others', PickerOption<Place>[]> {
  const farms = directory.farms.filter(({ id, archived }) => !archived || id === chosen?.farmId)
  const cycles = latestFirst(directory.cropCycles.filter(({ farmId }) => farms.some(({ id }) => id === farmId)))
  const [open, notOpen] = partition(cycles, isOpenCrop)

  function option(place: Place, cycle?: CropCycle): PickerOption<Place> {
    const label = placeLabel(t, directory, place)
    const status = cycle && !isOpenCrop(cycle) && t(`farms.statuses.${cycle.status}`)
    return {
      value: place,
      label: label || t('common.noFarm'),
      caption: cycle ? joined(seasonBeside(t, directory, place, label), status) : place.farmId && t('common.noCrop'),
      icon: cycle ? 'sprout' : place.farmId ? 'farm' : 'other',
      tone: place.farmId ? 'green' : 'slate',
      chosen: chosen !== null && samePlace(place, chosen),
    }
  }
  const ofCrop = (cycle: CropCycle): PickerOption<Place> =>
    option({ farmId: cycle.farmId, cropCycleId: cycle.id }, cycle)
  return {
    usual: [option(NO_PLACE), ...open.map(ofCrop)],
    others: [...farms.map(({ id }) => option({ farmId: id, cropCycleId: null })), ...notOpen.map(ofCrop)],
  }
}

/** Opens the sheet of farms and crops. Null when it is closed. */
export async function pickPlace(t: Translate, directory: Directory, chosen: Place): Promise<Place | null> {
  const { usual, others } = placeOptions(t, directory, chosen)
  const picked = await pick({ title: t('common.farmAndCrop'), options: [...usual, ...others] })
  return picked && picked.value
}

interface PlaceSelectorProps {
  directory: Directory
  value: Place
  onChange: (place: Place) => void
}

export function PlaceSelector({ directory, value, onChange }: PlaceSelectorProps): ReactElement {
  const t = useTranslate()
  const label = t('common.farmAndCrop')
  async function choose(): Promise<void> {
    const place = await pickPlace(t, directory, value)
    if (place) onChange(place)
  }
  return <Selector label={label} value={fullPlaceLabel(t, directory, value)} icon="place" onPress={choose} />
}
