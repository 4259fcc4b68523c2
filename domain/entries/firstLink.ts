// The one rule for the crop or animal that a new record's form starts on.
import sortBy from 'lodash/sortBy'

import type { EntryKind } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { animalLink, cropLink, linkOf, speciesLink } from '@/domain/entries/links'
import { cropStart, isOfEarlierYear, isOpenCrop, isYearPast } from '@/domain/farms/crops'
import { sameData } from '@/domain/sameData'
import type { Link } from '@/domain/schema/entries'
import type { CropCycle, Farm } from '@/domain/schema/farms'
import type { Animal } from '@/domain/schema/livestock'

/** Each job remembers its own link, so that milk does not open on the crop that the last diesel went to. */
export type Job = EntryKind | 'attendance'

/** A link as the farmer used it for a job, or a crop or animal as it was added. */
export interface LinkUse {
  job: Job | 'added'
  link: Link
}

export interface FirstLink {
  link: Link
  /** The crop is the app's guess, so saving may have to ask which one is meant. */
  appChoseCrop: boolean
}

const MOST_USES = 50

/** The uses, latest first, after one more. */
export function withUse(uses: readonly LinkUse[], job: LinkUse['job'], link: Link): LinkUse[] {
  const use = { job, link: linkOf(link) }
  return [use, ...uses.filter((earlier) => !sameData(earlier, use))].slice(0, MOST_USES)
}

/** What a new record may start on. */
export interface Offerable {
  crops: readonly CropCycle[]
  /** Null where livestock is not offered, not even a species. */
  animals: readonly Animal[] | null
}

interface Linkable {
  farms: readonly Farm[]
  cropCycles: readonly CropCycle[]
  animals: readonly Animal[]
}

/** The open crops of one farm; or, from Home, those of every farm that is worked, and for an entry the kept animals. */
export function offerable(records: Linkable, job: Job, farmId: string | null): Offerable {
  const farms = records.farms.filter(({ id, archived }) => (farmId === null ? !archived : id === farmId))
  const takesAnimals = farmId === null && job !== 'attendance'
  return {
    crops: records.cropCycles.filter((cycle) => isOpenCrop(cycle) && farms.some(({ id }) => id === cycle.farmId)),
    animals: takesAnimals ? records.animals.filter(({ status }) => status === 'active') : null,
  }
}

/** The first of `links` that is on offer, as its crop or animal now stands. */
export function firstOffered(links: readonly Link[], { crops, animals }: Offerable): Link | null {
  for (const { cropCycleId, animalId, species } of links) {
    const crop = crops.find(({ id }) => id === cropCycleId)
    if (crop) return cropLink(crop)
    const animal = animalId !== null && animals?.find(({ id }) => id === animalId)
    if (animal) return animalLink(animal)
    if (animals && species && animalId === null) return speciesLink(species)
  }
  return null
}

const MOST_RIVALS = 3

/**
 * The other crops of the farm that a record may be meant for: those that had begun when its own had not, or those of a
 * later year once its own is a year past.
 */
export function rivalCrops(cycles: readonly CropCycle[], cropCycleId: string | null, date: Day): CropCycle[] {
  const own = cycles.find(({ id }) => id === cropCycleId)
  if (!own) return []
  const begun = cycles.filter(
    (cycle) => cycle.farmId === own.farmId && cycle.status !== 'planned' && cropStart(cycle) <= date,
  )
  const rivals =
    date < cropStart(own) ? begun : begun.filter((cycle) => isYearPast(own, date) && isOfEarlierYear(own, cycle))
  return sortBy(rivals, cropStart).reverse().slice(0, MOST_RIVALS)
}
