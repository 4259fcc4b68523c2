import { Random } from './random'

export type BookSize = 'empty' | 'small' | 'usual' | 'large'

const COUNTS = {
  empty: {
    years: 0,
    farms: 0,
    animals: 0,
    workers: 0,
    left: 0,
    attendance: 0,
    transactions: 0,
    payments: 0,
    parties: 0,
  },
  small: {
    years: 2,
    farms: 3,
    animals: 9,
    workers: 12,
    left: 1,
    attendance: 900,
    transactions: 260,
    payments: 140,
    parties: 6,
  },
  usual: {
    years: 4,
    farms: 4,
    animals: 24,
    workers: 40,
    left: 4,
    attendance: 15_000,
    transactions: 3_000,
    payments: 1_500,
    parties: 20,
  },
  large: {
    years: 10,
    farms: 12,
    animals: 240,
    workers: 400,
    left: 12,
    attendance: 150_000,
    transactions: 30_000,
    payments: 15_000,
    parties: 120,
  },
}

export const BOOK_SIZES = Object.keys(COUNTS) as BookSize[]

/** What every part of a book is made from. */
export interface Plan {
  counts: (typeof COUNTS)[BookSize]
  random: Random
  firstDay: string
  today: string
}

const DAY_MS = 86_400_000

export const addDays = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10)

export function daysFrom(first: string, last: string): string[] {
  const length = (Date.parse(last) - Date.parse(first)) / DAY_MS + 1
  return Array.from({ length }, (_, index) => addDays(first, index))
}

export function dayBetween(random: Random, first: string, last: string): string {
  return addDays(first, random.int(0, (Date.parse(last) - Date.parse(first)) / DAY_MS))
}

/** Early in the morning in India, so never later than the tests' clock on the same day. */
export const momentOn = (day: string): string => `${day}T01:30:00.000Z`

export function planBook(size: BookSize, seed: number, today: string): Plan {
  const counts = COUNTS[size]
  return { counts, random: new Random(seed), firstDay: addDays(today, -365 * counts.years), today }
}
