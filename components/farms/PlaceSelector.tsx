import type { ReactElement } from 'react'

import { Selector } from '@/components/controls/Selector'
import { pick } from '@/components/overlays/pick'
import type { PickerOption } from '@/components/overlays/PickerSheet'
import { latestFirst, placeOnFarm } from '@/domain/farms/crops'
import { NO_PLACE, type Place } from '@/domain/schema/farms'
import { useTranslate } from '@/hooks/useLanguage'
import { seasonLabel } from '@/i18n/dates'
import { joined, placeLabel, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

const samePlace = (a: Place, b: Place): boolean => a.farmId === b.farmId && a.cropCycleId === b.cropCycleId

function seasonOfPlace(t: Translate, directory: Directory, place: Place): string | null {
  const cycle = directory.cropCycles.find(({ id }) => id === place.cropCycleId)
  return cycle ? seasonLabel(t, cycle) : null
}

/** North plot · Soybean · Kharif 2025, or "No farm in particular". */
export function fullPlaceLabel(t: Translate, directory: Directory, place: Place): string {
  return joined(placeLabel(directory, place), seasonOfPlace(t, directory, place)) || t('common.noFarm')
}

/** `usual` is no farm, then each farm with its current crop. `others` is the farms alone, then their other crops. */
export function placeOptions(
  t: Translate,
  directory: Directory,
  chosen: Place | null,
): Record<'usual' | 'others', PickerOption<Place>[]> {
  const farms = directory.farms.filter(({ id, archived }) => !archived || id === chosen?.farmId)
  const usual = [NO_PLACE, ...farms.map(({ id }) => placeOnFarm(directory.cropCycles, id))]
  const others = [
    ...farms.map(({ id }) => ({ farmId: id, cropCycleId: null })),
    ...latestFirst(directory.cropCycles)
      .filter(({ farmId }) => farms.some(({ id }) => id === farmId))
      .map(({ id, farmId }) => ({ farmId, cropCycleId: id })),
  ].filter((place) => !usual.some((listed) => samePlace(listed, place)))

  const option = (place: Place): PickerOption<Place> => ({
    value: place,
    label: placeLabel(directory, place) || t('common.noFarm'),
    caption: place.farmId && (seasonOfPlace(t, directory, place) ?? t('common.noCrop')),
    icon: place.cropCycleId ? 'sprout' : place.farmId ? 'farm' : 'other',
    tone: place.farmId ? 'green' : 'slate',
    chosen: chosen !== null && samePlace(place, chosen),
  })
  return { usual: usual.map(option), others: others.map(option) }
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
