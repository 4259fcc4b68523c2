import partition from 'lodash/partition'
import sumBy from 'lodash/sumBy'

import { isOneOf, YIELD_UNITS, type AreaUnit, type YieldUnit } from '@/domain/choices'
import { inAcres, type Area } from '@/domain/farms/area'
import { KILOS } from '@/domain/farms/compare'
import { costPerUnit } from '@/domain/farms/crops'
import { sumPaise, type Paise } from '@/domain/money'
import type { Totals } from '@/domain/reports/totals'
import type { CropCycle } from '@/domain/schema/farms'

/** Sales of one unit, added up. */
export interface SaleSum {
  unit: string | null
  thousandths: number
  amountPaise: Paise
}

export interface Sold {
  quantity: number
  unit: string | null
  /** The average for one unit, before any cuts. */
  pricePaise: Paise | null
}

const isWeight = (unit: string | null): unit is YieldUnit => isOneOf(YIELD_UNITS, unit) && unit !== 'count'

/** Weights are given together in the crop's own unit. Bags, counts and the like stay apart. */
export function soldOf(sales: readonly SaleSum[], yieldUnit: YieldUnit): Sold[] {
  const weightUnit = isWeight(yieldUnit) ? yieldUnit : 'kg'
  const [weights, others] = partition(sales, ({ unit }) => isWeight(unit))
  const grams = sumBy(weights, ({ unit, thousandths }) => thousandths * KILOS[unit as YieldUnit])
  const weighed = {
    unit: weightUnit,
    thousandths: grams / KILOS[weightUnit],
    amountPaise: sumPaise(weights, ({ amountPaise }) => amountPaise),
  }
  return [weighed, ...others]
    .filter(({ thousandths }) => thousandths > 0)
    .map(({ unit, thousandths, amountPaise }) => ({
      unit,
      quantity: thousandths / 1000,
      pricePaise: costPerUnit(amountPaise, thousandths / 1000),
    }))
}

export interface ByArea {
  /** An acre, or a bigha where the land is measured in those. */
  unit: AreaUnit
  costPaise: Paise | null
  netPaise: Paise | null
  /** In the crop's yield unit. Null until a yield is recorded. */
  harvest: number | null
}

export function byArea(land: Area, { actualYield }: CropCycle, totals: Totals): ByArea {
  const { area, areaUnit } = inAcres(land)
  return {
    unit: areaUnit,
    costPaise: costPerUnit(totals.expensePaise, area),
    netPaise: costPerUnit(totals.netPaise, area),
    harvest: actualYield === null ? null : actualYield / area,
  }
}
