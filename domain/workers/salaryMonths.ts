// A salary by the month has months of its own. Each begins on the start date's day number, or on a shorter month's
// last day, so from 31 January they are 31 January to 27 February, then 28 February to 30 March.
import { addDays, calendarDay, countDays, dayOfMonth, earlierDay, monthOf, yearOf, type Day } from '@/domain/days'
import { paise, type Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'

/** The first day of the month that begins `count` calendar months after `startDate`. */
function monthStart(startDate: Day, count: number): Day {
  const [year, month] = [yearOf(startDate), monthOf(startDate) + count]
  return earlierDay(calendarDay(year, month, dayOfMonth(startDate)), calendarDay(year, month + 1, 0))
}

interface SalaryMonth extends Period {
  /** How many whole months come before it. */
  index: number
}

/** The salary's month that holds `day`. */
export function salaryMonthAround(startDate: Day, day: Day): SalaryMonth {
  const calendarMonths = (yearOf(day) - yearOf(startDate)) * 12 + monthOf(day) - monthOf(startDate)
  const index = day < monthStart(startDate, calendarMonths) ? calendarMonths - 1 : calendarMonths
  return { index, from: monthStart(startDate, index), to: addDays(monthStart(startDate, index + 1), -1) }
}

/** 28, 29, 30 and 31 all divide this, so a day of any month is a whole number of these parts. */
const PARTS_IN_MONTH = 377_580

/** The time from the start date to the beginning of `day`, in parts of a month. */
function partsBefore(startDate: Day, day: Day): number {
  const { index, from, to } = salaryMonthAround(startDate, day)
  return index * PARTS_IN_MONTH + (countDays(from, day) - 1) * (PARTS_IN_MONTH / countDays(from, to))
}

/** The whole paise that these spans earn at their monthly rates. Each day earns the rate ÷ the days of its month. */
export function monthlyPay(startDate: Day, spans: readonly (Period & { ratePaise: Paise })[]): Paise {
  let wholePaise = 0
  // Whole months are priced apart, because years of them in parts would be too large a number to stay exact.
  let paiseParts = 0
  for (const { from, to, ratePaise } of spans) {
    const parts = partsBefore(startDate, addDays(to, 1)) - partsBefore(startDate, from)
    paiseParts += ratePaise * (parts % PARTS_IN_MONTH)
    wholePaise += ratePaise * Math.floor(parts / PARTS_IN_MONTH) + Math.floor(paiseParts / PARTS_IN_MONTH)
    paiseParts %= PARTS_IN_MONTH
  }
  return paise(wholePaise)
}
