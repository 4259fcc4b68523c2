import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'

import { FIRST_YEAR, LAST_YEAR } from '@/constants/limits'

/** A local calendar day, `YYYY-MM-DD`, so days compare and sort as text. */
export type Day = string

export const FIRST_DAY: Day = `${FIRST_YEAR}-01-01`
export const LAST_DAY: Day = `${LAST_YEAR}-12-31`

const twoDigits = (value: number): string => String(value).padStart(2, '0')

export const yearOf = (day: Day): number => Number(day.slice(0, 4))
/** 1 to 12. */
export const monthOf = (day: Day): number => Number(day.slice(5, 7))
export const dayOfMonth = (day: Day): number => Number(day.slice(8, 10))

/** The day that the phone's calendar shows at `moment`. */
export function dayAt(moment: Date): Day {
  return `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`
}

/** Months and days past either end roll over, so day 0 is the last day of the month before. */
export function calendarDay(year: number, month: number, day: number): Day {
  return dayAt(new Date(year, month - 1, day, 12))
}

/** Noon, which no change of summer time can move to another day. */
export function noonOf(day: Day): Date {
  return new Date(yearOf(day), monthOf(day) - 1, dayOfMonth(day), 12)
}

export function isDay(value: unknown): value is Day {
  if (typeof value !== 'string' || !/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(value)) return false
  if (value < FIRST_DAY || value > LAST_DAY) return false
  return dayOfMonth(value) <= 28 || dayOfMonth(value) <= getDaysInMonth(noonOf(`${value.slice(0, 8)}01`))
}

export function addDays(day: Day, count: number): Day {
  return calendarDay(yearOf(day), monthOf(day), dayOfMonth(day) + count)
}

/** Counts both ends; 0 when `to` comes before `from`. */
export function countDays(from: Day, to: Day): number {
  return to < from ? 0 : differenceInCalendarDays(noonOf(to), noonOf(from)) + 1
}

export const earlierDay = (a: Day, b: Day): Day => (a < b ? a : b)
export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b)

/** An ISO 8601 moment. It orders the records of one day and dates backups; periods go by `Day`. */
export type Moment = string
