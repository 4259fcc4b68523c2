import type { Species } from '@/domain/choices'
import { isOfEarlierYear, placeOnFarm } from '@/domain/farms/crops'
import type { Link } from '@/domain/schema/entries'
import { NO_PLACE, type CropCycle, type Farm, type Place } from '@/domain/schema/farms'
import type { Animal } from '@/domain/schema/livestock'

export function placeLink({ farmId, cropCycleId }: Place): Link {
  return { scope: farmId === null ? 'general' : 'crop', farmId, cropCycleId, animalId: null, species: null }
}

export const NO_LINK = placeLink(NO_PLACE)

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

interface Linkable {
  farms: readonly Farm[]
  cropCycles: readonly CropCycle[]
  animals: readonly Animal[]
}

/** Whether all that the link names is still in the book, as the link describes it. */
function linkExists({ farmId, cropCycleId, animalId, species }: Link, records: Linkable): boolean {
  return (
    (farmId === null || records.farms.some(({ id }) => id === farmId)) &&
    (cropCycleId === null || records.cropCycles.some((cycle) => cycle.id === cropCycleId && cycle.farmId === farmId)) &&
    (animalId === null || records.animals.some((animal) => animal.id === animalId && animal.species === species))
  )
}

/** Whether a new entry may start with the link: nothing in it is gone, archived, sold or dead. */
function linkInUse(link: Link, records: Linkable): boolean {
  return (
    linkExists(link, records) &&
    !records.farms.some(({ id, archived }) => id === link.farmId && archived) &&
    !records.animals.some(({ id, status }) => id === link.animalId && status !== 'active')
  )
}

/** Where new money or work goes after `last`. A closed crop gives way to its farm's current crop, or to the farm alone. */
export function nextPlace(last: Place, cycles: readonly CropCycle[]): Place {
  const used = cycles.find(({ id }) => id === last.cropCycleId)
  if (used?.status !== 'closed') return { farmId: last.farmId, cropCycleId: last.cropCycleId }
  // An earlier year's crop that was never closed is over all the same.
  const open = cycles.filter((cycle) => cycle.status !== 'closed' && !isOfEarlierYear(cycle, used))
  return placeOnFarm(open, used.farmId)
}

/** Where a new entry starts after `last`. */
export function nextLink(last: Link | null, records: Linkable): Link {
  return last && linkInUse(last, records) ? { ...linkOf(last), ...nextPlace(last, records.cropCycles) } : NO_LINK
}
