// Which season a record counts in, and which seasons Home shows. `rowFilterSql` gives SQL the same rule.
import sortBy from 'lodash/sortBy'
import uniqBy from 'lodash/uniqBy'

import { addDays, type Day } from '@/domain/days'
import { isOpenCrop } from '@/domain/farms/crops'
import { holds, namedSeason, periodAround, seasonOfPeriod, type NamedPeriod, type Period } from '@/domain/periods'
import type { CropCycle } from '@/domain/schema/farms'

/** A crop with a record in this many days is still being worked, picked or sold. */
const RECENT_DAYS = 60

/** Anything that earns or costs money. */
export interface Counted {
  date: Day
  cropCycleId: string | null
}

/** Null for a perennial, which stands through every season. */
function seasonOfCrop({ season, year }: CropCycle): NamedPeriod | null {
  return season === 'perennial' ? null : namedSeason({ season, year })
}

/** Whatever names a Kharif, Rabi or Zaid crop counts in that crop's season. All else goes by its date. */
export function seasonOfRecord({ date, cropCycleId }: Counted, cycles: readonly CropCycle[]): NamedPeriod {
  const cycle = cropCycleId === null ? undefined : cycles.find(({ id }) => id === cropCycleId)
  return (cycle && seasonOfCrop(cycle)) ?? periodAround('season', date)
}

/** Only a season follows its crops. Every other period goes by date. */
export function countsIn(period: Period, record: Counted, cycles: readonly CropCycle[]): boolean {
  return seasonOfPeriod(period) ? seasonOfRecord(record, cycles).from === period.from : holds(period, record.date)
}

/** Each once, the latest first. */
function seasonsOfCrops(cycles: readonly CropCycle[]): NamedPeriod[] {
  const seasons = uniqBy(cycles, ({ season, year }) => season + year).flatMap((cycle) => seasonOfCrop(cycle) ?? [])
  return sortBy(seasons, 'from').reverse()
}

export const recentDays = (today: Day): Period => ({ from: addDays(today, -RECENT_DAYS), to: today })

/** While this holds, today's season leads, whatever has been recorded lately. */
export function hasOpenCropNow(cycles: readonly CropCycle[], today: Day): boolean {
  return seasonsOfCrops(cycles.filter(isOpenCrop)).some((season) => holds(season, today))
}

export interface Seasons {
  /** What Home and the reports open on. */
  leading: NamedPeriod
  /** Those that may be shown beside it, the most wanted first. */
  others: NamedPeriod[]
  /** Today's, or a later one for which a crop has been added. */
  latest: NamedPeriod
}

/** `recentCropIds` are the crops that have a record within `recentDays`. */
export function seasonsInView(cycles: readonly CropCycle[], recentCropIds: readonly string[], today: Day): Seasons {
  const current = periodAround('season', today)
  const recent = hasOpenCropNow(cycles, today) ? [] : cycles.filter(({ id }) => recentCropIds.includes(id))
  const leading = seasonsOfCrops(recent).find(({ to }) => to < today) ?? current
  const otherOpen = seasonsOfCrops(cycles.filter(isOpenCrop)).find(({ from }) => from !== leading.from)
  const [last] = seasonsOfCrops(cycles)
  return {
    leading,
    others: [...(leading === current ? [] : [current]), ...(otherOpen ? [otherOpen] : [])],
    latest: last && last.from > today ? last : current,
  }
}
