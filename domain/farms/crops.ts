import sortBy from 'lodash/sortBy'
import uniqBy from 'lodash/uniqBy'

import type { Season } from '@/domain/choices'
import { calendarDay, earlierDay, FIRST_DAY, monthOf, yearOf, type Day } from '@/domain/days'
import { paise, type Paise } from '@/domain/money'
import { nameKey } from '@/domain/names'
import { periodAround, seasonPeriod } from '@/domain/periods'
import type { CropCycle } from '@/domain/schema/farms'

// The order in which the seasons of one year start.
const SEASON_ORDER: readonly Season[] = ['perennial', 'zaid', 'kharif', 'rabi']

/** The year that a crop added today most likely belongs to. Until March that is last Kharif, and until May last Rabi. */
export function likelyYear(season: Season, today: Day): number {
  const lastMonthOfOld = { kharif: 3, rabi: 5, zaid: 0, perennial: 0 }[season]
  return yearOf(today) - (monthOf(today) <= lastMonthOfOld ? 1 : 0)
}

export function latestFirst(cycles: readonly CropCycle[]): CropCycle[] {
  return sortBy(cycles, [
    (cycle) => cycle.year,
    (cycle) => SEASON_ORDER.indexOf(cycle.season),
    (cycle) => cycle.sowingDate ?? '',
  ]).reverse()
}

export const isOpenCrop = ({ status }: Pick<CropCycle, 'status'>): boolean =>
  status === 'growing' || status === 'harvested'

/** The crops on a farm's card, the latest first: each open one, or its latest if none is open. */
export function cardCrops(cycles: readonly CropCycle[], farmId: string): CropCycle[] {
  const own = latestFirst(cycles.filter((cycle) => cycle.farmId === farmId))
  return own.some(isOpenCrop) ? own.filter(isOpenCrop) : own.slice(0, 1)
}

function seasonStart({ season, year }: Pick<CropCycle, 'season' | 'year'>): Day {
  return season === 'perennial' ? calendarDay(year, 1, 1) : seasonPeriod({ season, year }).from
}

/** The day that a crop began: its sowing date or, without one, the start of its season. */
export const cropStart = (cycle: CropCycle): Day => cycle.sowingDate ?? seasonStart(cycle)

/** A perennial stands through the crops that are sown after it. */
export function isOfEarlierYear(cycle: CropCycle, other: CropCycle): boolean {
  return cycle.season !== 'perennial' && cycle.year < other.year
}

/** Whether a crop's season has come round again by `day`. A perennial's never does. */
export const isYearPast = (cycle: CropCycle, day: Day): boolean =>
  cycle.season !== 'perennial' && day >= seasonStart({ ...cycle, year: cycle.year + 1 })

/** A farm's card shows money that names no crop from this day: the start of its crops' seasons or of today's. */
export function cardStart(shown: readonly CropCycle[], today: Day): Day {
  return shown.length > 0 ? shown.map(seasonStart).reduce(earlierDay, periodAround('season', today).from) : FIRST_DAY
}

/** Each crop once, as it was last spelt, the latest first. */
export function cropNames(cycles: readonly CropCycle[]): string[] {
  return uniqBy(
    latestFirst(cycles).map(({ crop }) => crop),
    nameKey,
  )
}

/** Rounded to the paisa; null when the yield is missing or nothing. */
export function costPerUnit(expensePaise: Paise, harvest: number | null): Paise | null {
  const cost = harvest ? Math.round((expensePaise * 1000) / (harvest * 1000)) : NaN
  return Number.isSafeInteger(cost) ? paise(cost) : null
}
