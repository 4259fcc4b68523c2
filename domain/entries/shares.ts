import compact from 'lodash/compact'
import sortBy from 'lodash/sortBy'
import sum from 'lodash/sum'
import uniqBy from 'lodash/uniqBy'

import { cropArea, inAcres, leftoverArea, type Area } from '@/domain/farms/area'
import { isOpenCrop, latestFirst } from '@/domain/farms/crops'
import { paise, type Paise } from '@/domain/money'
import { sameData } from '@/domain/sameData'
import type { CropCycle, Farm, Place } from '@/domain/schema/farms'

export const SHARE_METHODS = ['area', 'equal', 'typed'] as const
export type ShareMethod = (typeof SHARE_METHODS)[number]

/** Splits a whole number in proportion to whole weights. What rounding leaves goes to the largest remainders. */
export function apportion(total: number, weights: readonly number[]): number[] {
  const whole = weights.reduce((all, weight) => all + BigInt(weight), BigInt(0))
  const exact = weights.map((weight) => BigInt(total) * BigInt(weight))
  const parts = exact.map((part) => Number(part / whole))
  const byRemainder = sortBy([...exact.entries()], ([, part]) => -Number(part % whole)).map(([index]) => index)
  const raised = new Set(byRemainder.slice(0, total - sum(parts)))
  return parts.map((part, index) => part + (raised.has(index) ? 1 : 0))
}

export interface Land {
  farms: readonly Farm[]
  cropCycles: readonly CropCycle[]
}

/** The area that each place counts for in one bill; null for a crop that is no longer there. */
export function sharedAreas({ farms, cropCycles }: Land, places: readonly Place[]): (Area | null)[] {
  const cycles = places.map(({ cropCycleId }) => cropCycles.find(({ id }) => id === cropCycleId))
  return cycles.map((cycle) => {
    const farm = farms.find(({ id }) => id === cycle?.farmId)
    if (!cycle || !farm) return null
    return cycle.area === null
      ? leftoverArea(
          farm,
          compact(cycles).filter(({ farmId }) => farmId === farm.id),
        )
      : cropArea(cycle, farm)
  })
}

const PARTS_OF_ACRE = 1e9

/** Null when the areas cannot be compared, as bigha and acres cannot. */
function areaWeights(land: Land, places: readonly Place[]): number[] | null {
  const areas = sharedAreas(land, places).map((area) => area && inAcres(area))
  if (uniqBy(compact(areas), 'areaUnit').length > 1) return null
  // A draft's crop may have been deleted. The save refuses that, in its own words.
  return areas.map((own) => Math.max(1, Math.round((own?.area ?? 1) * PARTS_OF_ACRE)))
}

/** Each crop's part of `total`. They add up to it exactly. Null when it cannot be shared by area. */
export function shareOut(
  total: Paise,
  by: Exclude<ShareMethod, 'typed'>,
  places: readonly Place[],
  land: Land,
): Paise[] | null {
  const weights = by === 'area' ? areaWeights(land, places) : places.map(() => 1)
  return weights && apportion(total, weights).map(paise)
}

/** The way of sharing that gives a saved bill's amounts, so that correcting its total shares it in the same way. */
export function methodOf(shares: readonly (Place & { amountPaise: Paise })[], land: Land): ShareMethod {
  const amounts = shares.map(({ amountPaise }) => amountPaise)
  const gives = (by: 'area' | 'equal'): boolean => sameData(shareOut(paise(sum(amounts)), by, shares, land), amounts)
  return gives('area') ? 'area' : gives('equal') ? 'equal' : 'typed'
}

/** The crops that a bill can be shared among: those in the field first, then the planned and the closed. */
export function shareableCrops({ farms, cropCycles }: Land): CropCycle[] {
  const worked = cropCycles.filter(({ farmId }) => farms.some(({ id, archived }) => id === farmId && !archived))
  return sortBy(latestFirst([...worked].reverse()), (cycle) =>
    isOpenCrop(cycle) ? 0 : cycle.status === 'planned' ? 1 : 2,
  )
}
