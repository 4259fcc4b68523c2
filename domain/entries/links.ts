import type { Species } from '@/domain/choices'
import { isOfEarlierYear, isOpenCrop, latestFirst } from '@/domain/farms/crops'
import type { Link } from '@/domain/schema/entries'
import { NO_PLACE, type CropCycle, type Place } from '@/domain/schema/farms'
import type { Animal } from '@/domain/schema/livestock'

export function placeLink({ farmId, cropCycleId }: Place): Link {
  return { scope: farmId === null ? 'general' : 'crop', farmId, cropCycleId, animalId: null, species: null }
}

export const NO_LINK = placeLink(NO_PLACE)

export const cropLink = ({ id, farmId }: CropCycle): Link => placeLink({ farmId, cropCycleId: id })

/** All the animals of one kind, as for feed that every cow shares. */
export function speciesLink(species: Species): Link {
  return { scope: 'livestock', ...NO_PLACE, animalId: null, species }
}

export function animalLink({ id, species }: Pick<Animal, 'id' | 'species'>): Link {
  return { ...speciesLink(species), animalId: id }
}

/** An entry's link, without the rest of the entry. */
export function linkOf({ scope, farmId, cropCycleId, animalId, species }: Link): Link {
  return { scope, farmId, cropCycleId, animalId, species }
}

/** Where repeated work goes after `last`. A closed crop gives way to its farm's open crop, or to the farm alone. */
export function nextPlace(last: Place, cycles: readonly CropCycle[]): Place {
  const used = cycles.find(({ id }) => id === last.cropCycleId)
  if (used?.status !== 'closed') return { farmId: last.farmId, cropCycleId: last.cropCycleId }
  // An earlier year's crop that was never closed is over all the same.
  const open = cycles.filter(
    (cycle) => cycle.farmId === used.farmId && isOpenCrop(cycle) && !isOfEarlierYear(cycle, used),
  )
  return { farmId: used.farmId, cropCycleId: latestFirst(open)[0]?.id ?? null }
}
