import type { Season } from '@/domain/choices'
import { addDays, dayOfMonth, monthOf, noonOf, yearOf, type Day } from '@/domain/days'
import { seasonAt, type NamedPeriod, type Period } from '@/domain/periods'
import type { Translate } from '@/i18n/translator'

// Month names come from our own tables: date-fns has no Marathi, and writes Hindi dates in Devanagari digits.

type MonthNumber = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12
type WeekdayNumber = 0 | 1 | 2 | 3 | 4 | 5 | 6

/** Jul, for a chart's axis. */
export const shortMonthLabel = (t: Translate, day: Day): string => t(`shortMonths.${monthOf(day) as MonthNumber}`)

/** July 2025 */
export const monthLabel = (t: Translate, day: Day): string =>
  `${t(`months.${monthOf(day) as MonthNumber}`)} ${yearOf(day)}`

/** Thu */
export const weekdayLabel = (t: Translate, day: Day): string => t(`weekdays.${noonOf(day).getDay() as WeekdayNumber}`)

/** Jul in English, but in full in Hindi and Marathi, whose short forms are hard to tell apart (जन, जून). */
export const monthNameLabel = (t: Translate, day: Day): string => t(`monthsInDates.${monthOf(day) as MonthNumber}`)

/** 10 Jul, never split over two lines. */
export const shortDayLabel = (t: Translate, day: Day): string => `${dayOfMonth(day)}\u00a0${monthNameLabel(t, day)}`

/** 10 Jul, for a place too narrow for a month's full name. */
export const narrowDayLabel = (t: Translate, day: Day): string => `${dayOfMonth(day)} ${shortMonthLabel(t, day)}`

/** 10 Jul 2025 */
export const dayLabel = (t: Translate, day: Day): string => `${shortDayLabel(t, day)} ${yearOf(day)}`

/** Marks a record that is dated after today, which only a wrong clock can cause. Empty for any other. */
export const afterTodayLabel = (t: Translate, day: Day, today: Day): string =>
  day > today ? t('common.afterToday') : ''

/** A record's date: Today, Yesterday, 8 Jul 2025, or 11 Jul 2025 · After today */
export function nearDayLabel(t: Translate, day: Day, today: Day): string {
  if (day > today) return `${dayLabel(t, day)} · ${afterTodayLabel(t, day, today)}`
  if (day === today) return t('common.today')
  return day === addDays(today, -1) ? t('common.yesterday') : dayLabel(t, day)
}

/** 1 Jun – 31 Oct 2025 */
export function rangeLabel(t: Translate, { from, to }: Period): string {
  if (from === to) return dayLabel(t, from)
  return `${yearOf(from) === yearOf(to) ? shortDayLabel(t, from) : dayLabel(t, from)} – ${dayLabel(t, to)}`
}

const twoYearsLabel = (first: number): string => `${first}–${String(first + 1).slice(-2)}`

/** 2025, or 2025–26 for Rabi */
export function seasonYearLabel({ season, year }: { season: Season; year: number }): string {
  return season === 'rabi' ? twoYearsLabel(year) : String(year)
}

/** Kharif 2025, or Rabi 2025–26 */
export function seasonLabel(t: Translate, of: { season: Season; year: number }): string {
  return `${t(`seasons.${of.season}`)} ${seasonYearLabel(of)}`
}

export function periodLabel(t: Translate, period: NamedPeriod): string {
  switch (period.kind) {
    case 'month':
      return monthLabel(t, period.from)
    case 'season':
      return seasonLabel(t, seasonAt(period.from))
    case 'year':
      return String(yearOf(period.from))
    case 'financialYear':
      return t('periods.financialYearOf', { years: twoYearsLabel(yearOf(period.from)) })
    case 'custom':
      return rangeLabel(t, period)
    case 'all':
      return t('periods.all')
  }
}
