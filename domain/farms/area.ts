import partition from 'lodash/partition'
import sumBy from 'lodash/sumBy'

import type { AreaUnit } from '@/domain/choices'
import type { CropCycle, Farm } from '@/domain/schema/farms'

export type Area = Pick<Farm, 'area' | 'areaUnit'>

/** A crop's own area, or else its whole farm's. An area that was stored without a unit is in the farm's. */
export function cropArea(cycle: Pick<CropCycle, 'area' | 'areaUnit'>, farm: Area): Area {
  if (cycle.area === null) return { area: farm.area, areaUnit: farm.areaUnit }
  return { area: cycle.area, areaUnit: cycle.areaUnit ?? farm.areaUnit }
}

/** A bigha differs from one district to the next, so it is never converted. */
const ACRES_IN: Record<AreaUnit, number | null> = { acre: 1, guntha: 1 / 40, hectare: 2.471053815, bigha: null }

/** The same land in acres, or still in bigha. Two results can be compared only when their units are the same. */
export function inAcres({ area, areaUnit }: Area): Area {
  const acres = ACRES_IN[areaUnit]
  return acres === null ? { area, areaUnit } : { area: area * acres, areaUnit: 'acre' }
}

/** A share of a farm so small that it is only the rounding of converted units. */
const NEXT_TO_NOTHING = 1e-6

/**
 * The area of each of a farm's `crops` that has none of its own: an equal part of what the others leave. Where they leave
 * nothing, as with an intercrop, it is an equal part of the whole farm.
 */
export function leftoverArea(farm: Area, crops: readonly Pick<CropCycle, 'area' | 'areaUnit'>[]): Area {
  const whole = inAcres(farm)
  const [unmeasured, measured] = partition(crops, ({ area }) => area === null)
  const taken = measured
    .map((crop) => inAcres(cropArea(crop, farm)))
    .filter(({ areaUnit }) => areaUnit === whole.areaUnit)
  const left = 1 - sumBy(taken, 'area') / whole.area
  return { area: (farm.area * (left > NEXT_TO_NOTHING ? left : 1)) / unmeasured.length, areaUnit: farm.areaUnit }
}
