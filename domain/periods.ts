import {
  addDays,
  calendarDay,
  earlierDay,
  FIRST_DAY,
  LAST_DAY,
  laterDay,
  monthOf,
  yearOf,
  type Day,
} from '@/domain/days'

/** Includes both its ends. */
export interface Period {
  from: Day
  to: Day
}

export const ALL_TIME: Period = { from: FIRST_DAY, to: LAST_DAY }

/** A Rabi season belongs to the year in which it starts. */
export interface SeasonOfYear {
  season: 'kharif' | 'rabi' | 'zaid'
  year: number
}

export function seasonAt(day: Day): SeasonOfYear {
  const [year, month] = [yearOf(day), monthOf(day)]
  if (month <= 3) return { season: 'rabi', year: year - 1 }
  if (month <= 5) return { season: 'zaid', year }
  return { season: month <= 10 ? 'kharif' : 'rabi', year }
}

const SEASON_MONTHS = { zaid: [4, 5], kharif: [6, 10], rabi: [11, 15] } as const

function months(year: number, first: number, last: number): Period {
  return { from: calendarDay(year, first, 1), to: calendarDay(year, last + 1, 0) }
}

export const monthAround = (day: Day): Period => months(yearOf(day), monthOf(day), monthOf(day))

export function seasonPeriod({ season, year }: SeasonOfYear): Period {
  const [first, last] = SEASON_MONTHS[season]
  return months(year, first, last)
}

export const PERIOD_KINDS = ['month', 'season', 'year', 'financialYear', 'custom', 'all'] as const
type PeriodKind = (typeof PERIOD_KINDS)[number]

/** A period as the farmer picked it. */
export interface NamedPeriod extends Period {
  kind: PeriodKind
}

export const namedSeason = (season: SeasonOfYear): NamedPeriod => ({ kind: 'season', ...seasonPeriod(season) })

/** Null unless the period was picked as a season. The same dates, chosen by hand, are only dates. */
export function seasonOfPeriod(period: Period | NamedPeriod): SeasonOfYear | null {
  return 'kind' in period && period.kind === 'season' ? seasonAt(period.from) : null
}

/**
 * The month, season or year that holds `day`. A financial year runs from April to March, and a custom period starts as
 * the month so far.
 */
export function periodAround(kind: PeriodKind, day: Day): NamedPeriod {
  switch (kind) {
    case 'month':
      return { kind, ...monthAround(day) }
    case 'season':
      return namedSeason(seasonAt(day))
    case 'year':
      return { kind, ...months(yearOf(day), 1, 12) }
    case 'financialYear':
      return { kind, ...months(yearOf(day) - (monthOf(day) <= 3 ? 1 : 0), 4, 15) }
    case 'custom':
      return { kind, from: monthAround(day).from, to: day }
    case 'all':
      return { kind, ...ALL_TIME }
  }
}

export function stepPeriod(period: NamedPeriod, step: -1 | 1): NamedPeriod {
  return periodAround(period.kind, addDays(step < 0 ? period.from : period.to, step))
}

/** Ends before it starts when the two share no day. */
export function overlap(a: Period, b: Period): Period {
  return { from: laterDay(a.from, b.from), to: earlierDay(a.to, b.to) }
}

export function untilToday<Asked extends Period>(period: Asked, today: Day): Asked {
  return { ...period, to: earlierDay(period.to, today) }
}

export const holds = (period: Period, day: Day): boolean => period.from <= day && day <= period.to

/** The period cut at each month's end. `around` gives the month that holds a day. */
export function splitByMonth(period: Period, around = monthAround): Period[] {
  const parts: Period[] = []
  for (let from = period.from; from <= period.to; from = addDays(around(from).to, 1)) {
    parts.push(overlap(period, around(from)))
  }
  return parts
}
