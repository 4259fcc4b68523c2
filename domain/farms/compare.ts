import groupBy from 'lodash/groupBy'
import sumBy from 'lodash/sumBy'
import uniqBy from 'lodash/uniqBy'

import type { Season, YieldUnit } from '@/domain/choices'
import { costPerUnit, cropNames, latestFirst } from '@/domain/farms/crops'
import { paise, sumPaise, type Paise } from '@/domain/money'
import { nameKey } from '@/domain/names'
import type { Totals } from '@/domain/reports/totals'
import type { CropCycle } from '@/domain/schema/farms'

/** What the farmer has chosen so far. A crop or season that is missing, or not grown there, gets a default. */
export interface CompareChoice {
  /** Null for all farms. */
  farmId: string | null
  crop?: string
  season?: Season
}

export interface CompareSubject {
  crop: string
  season: Season
  /** The crops on the chosen farm, each in its latest spelling, and the seasons that this crop is grown in. */
  crops: string[]
  seasons: Season[]
  /** The latest first. */
  cycles: CropCycle[]
}

const cropKey = (cycle: CropCycle): string => nameKey(cycle.crop)

/** The cycles to compare, or null with no crop. The default is the latest crop and season grown in two years or more. */
export function compareSubject(all: readonly CropCycle[], choice: CompareChoice): CompareSubject | null {
  const onFarm = all.filter(({ farmId }) => choice.farmId === null || farmId === choice.farmId)
  const newest = latestFirst(onFarm)
  const narrowed = (cycles: CropCycle[], isWanted: (cycle: CropCycle) => boolean): CropCycle[] =>
    cycles.some(isWanted) ? cycles.filter(isWanted) : cycles
  const ofCrop = narrowed(newest, (cycle) => cropKey(cycle) === nameKey(choice.crop ?? ''))
  const candidates = narrowed(ofCrop, ({ season }) => season === choice.season)
  const groups = Object.values(groupBy(candidates, (cycle) => `${cycle.season} ${cropKey(cycle)}`))
  const cycles = groups.find((group) => uniqBy(group, 'year').length > 1) ?? groups[0]
  const latest = cycles?.[0]
  if (!cycles || !latest) return null

  const isSameCrop = (cycle: CropCycle): boolean => cropKey(cycle) === cropKey(latest)
  return {
    crop: latest.crop,
    season: latest.season,
    crops: cropNames(onFarm).map((name) => (nameKey(name) === cropKey(latest) ? latest.crop : name)),
    seasons: [...new Set(newest.filter(isSameCrop).map(({ season }) => season))],
    cycles,
  }
}

const KILOS = { kg: 1, quintal: 100, tonne: 1000 } as const

/** Null when the yield is missing or nothing, or when one unit is a weight and the other a count. */
function yieldIn(unit: YieldUnit, { actualYield, yieldUnit }: CropCycle): number | null {
  if (!actualYield) return null
  if (yieldUnit === unit) return actualYield
  return yieldUnit === 'count' || unit === 'count' ? null : (actualYield * KILOS[yieldUnit]) / KILOS[unit]
}

export interface YearResult extends Totals {
  year: number
  /** Expense apart from labour used. */
  otherExpensePaise: Paise
  /** In the comparison's unit. Null unless every cycle of the year has a yield that converts to it. */
  harvest: number | null
  costPerUnitPaise: Paise | null
}

export interface Comparison {
  unit: YieldUnit
  /** Those with an entry, labour or a yield, the latest first. */
  years: YearResult[]
}

/** `cycles` come the latest first. Yields are given in the unit of the latest harvest. */
export function compareYears(cycles: readonly CropCycle[], totals: ReadonlyMap<string, Totals>): Comparison {
  const unit = (cycles.find((cycle) => cycle.actualYield) ?? cycles[0])?.yieldUnit ?? 'quintal'
  const hasData = ({ id, actualYield }: CropCycle): boolean =>
    actualYield !== null || Boolean(totals.get(id)?.incomePaise || totals.get(id)?.expensePaise)
  const withData = Object.entries(groupBy(cycles, 'year')).filter(([, group]) => group.some(hasData))
  const years = withData.map(([year, group]): YearResult => {
    const sumOf = (part: keyof Totals): Paise => sumPaise(group, ({ id }) => totals.get(id)?.[part] ?? 0)
    const yields = group.map((cycle) => yieldIn(unit, cycle))
    const harvest = yields.includes(null) ? null : sumBy(yields, Number)
    return {
      year: Number(year),
      incomePaise: sumOf('incomePaise'),
      expensePaise: sumOf('expensePaise'),
      wagesPaise: sumOf('wagesPaise'),
      netPaise: sumOf('netPaise'),
      otherExpensePaise: paise(sumOf('expensePaise') - sumOf('wagesPaise')),
      harvest,
      costPerUnitPaise: costPerUnit(sumOf('expensePaise'), harvest),
    }
  })
  return { unit, years: years.sort((a, b) => b.year - a.year) }
}
