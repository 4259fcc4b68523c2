import groupBy from 'lodash/groupBy'
import sumBy from 'lodash/sumBy'
import uniqBy from 'lodash/uniqBy'

import { YIELD_UNITS, type Season, type YieldUnit } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { costPerUnit, cropNames, latestFirst, likelyYear } from '@/domain/farms/crops'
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
  unit?: YieldUnit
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

/** A crop cycle as far as Compare can fill in its form. */
export type MissingCrop = Pick<CropCycle, 'crop' | 'season' | 'year' | 'status' | 'yieldUnit'>

/** The crop to add for a comparison: that of the latest year that lacks one. An earlier year's is already closed. */
export function missingCrop({ crop, season, cycles }: CompareSubject, today: Day): MissingCrop {
  const latest = likelyYear(season, today)
  let year = latest
  while (cycles.some((cycle) => cycle.year === year)) year -= 1
  const yieldUnit = cycles[0]?.yieldUnit ?? 'quintal'
  return { crop, season, year, yieldUnit, status: year === latest ? 'growing' : 'closed' }
}

/** A count stands for itself, and is never converted. */
export const KILOS = { kg: 1, quintal: 100, tonne: 1000, count: 1 } as const

const areAlike = (a: YieldUnit, b: YieldUnit): boolean => (a === 'count') === (b === 'count')

/** In grams, or thousandths of a count. Null when the yield is missing, or cannot be given in `unit`. */
function fineYield(unit: YieldUnit, { actualYield, yieldUnit }: CropCycle): number | null {
  if (actualYield === null || (actualYield > 0 && !areAlike(unit, yieldUnit))) return null
  return Math.round(actualYield * 1000) * KILOS[yieldUnit]
}

export interface YearResult extends Totals {
  year: number
  /** Expense apart from labour used. */
  otherExpensePaise: Paise
  /** In the comparison's unit. Null when no crop of the year has a yield in it, or one with expense has none. */
  harvest: number | null
  costPerUnitPaise: Paise | null
}

export interface Comparison {
  unit: YieldUnit
  /** Those that the farmer can pick. */
  units: YieldUnit[]
  /** Those with an entry, labour or a yield, the latest first. */
  years: YearResult[]
}

/** `cycles` come the latest first. Yields are given in the `picked` unit, else in that of the latest harvest. */
export function compareYears(
  cycles: readonly CropCycle[],
  totals: ReadonlyMap<string, Totals>,
  picked?: YieldUnit,
): Comparison {
  const units = YIELD_UNITS.filter((one) => cycles.some(({ yieldUnit }) => areAlike(one, yieldUnit)))
  const usual = (cycles.find((cycle) => cycle.actualYield) ?? cycles[0])?.yieldUnit ?? 'quintal'
  const unit = picked && units.includes(picked) ? picked : usual
  const hasData = ({ id, actualYield }: CropCycle): boolean =>
    actualYield !== null || Boolean(totals.get(id)?.incomePaise || totals.get(id)?.expensePaise)
  const withData = Object.entries(groupBy(cycles, 'year')).filter(([, group]) => group.some(hasData))
  const years = withData.map(([year, group]): YearResult => {
    const sumOf = (part: keyof Totals): Paise => sumPaise(group, ({ id }) => totals.get(id)?.[part] ?? 0)
    const counted = group.filter((cycle) => fineYield(unit, cycle) !== null || totals.get(cycle.id)?.expensePaise)
    const yields = counted.map((cycle) => fineYield(unit, cycle))
    const fine = yields.length === 0 || yields.includes(null) ? null : sumBy(yields, Number)
    return {
      year: Number(year),
      incomePaise: sumOf('incomePaise'),
      expensePaise: sumOf('expensePaise'),
      wagesPaise: sumOf('wagesPaise'),
      netPaise: sumOf('netPaise'),
      otherExpensePaise: paise(sumOf('expensePaise') - sumOf('wagesPaise')),
      harvest: fine && fine / (1000 * KILOS[unit]),
      costPerUnitPaise: costPerUnit(paise(sumOf('expensePaise') * KILOS[unit]), fine && fine / 1000),
    }
  })
  return { unit, units, years: years.sort((a, b) => b.year - a.year) }
}
