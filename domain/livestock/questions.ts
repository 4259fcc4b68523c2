import sortBy from 'lodash/sortBy'

import { countDays, type Day } from '@/domain/days'
import { allHeads, isSale, type AnimalHistory } from '@/domain/livestock/history'
import type { Paise } from '@/domain/money'
import type { Entry } from '@/domain/schema/entries'

/** What a write of an animal or of one of its events may need answered first. */
export type EventQuestion =
  /** The change would leave this sale without its money. */
  | { about: 'dropsSale'; sale: Entry }
  /** A group's changed count may be a correction of how many were bought. */
  | { about: 'recount'; bought: number; recounted: number }
  /** The sale may already be written, as money without heads or as heads without money. */
  | { about: 'twin'; twins: readonly Twin[] }

/** Half of a sale. `id` is that of its entry or of its departure. */
export interface Twin {
  id: string
  date: Day | null
  amountPaise?: Paise
  count?: number
}

export interface EventAnswers {
  dropsSale?: true
  recounts?: boolean
  /** The twin that is this same sale; null for none. */
  twinId?: string | null
  /** More may change hands on the spot than is owed. */
  paysOver?: true
}

const SAME_SALE_DAYS = 31
const MOST_TWINS = 3

/** Any half of a single animal's sale may be this very sale. A group's has to be of about that date. */
function near(history: AnimalHistory, halves: readonly Twin[], day: Day): Twin[] {
  const isNear = ({ date }: Twin): boolean =>
    date === null || Math.max(countDays(date, day), countDays(day, date)) <= SAME_SALE_DAYS
  const twins = allHeads(history) === 1 || history.kept === 0 ? halves : halves.filter(isNear)
  return sortBy(twins, 'date').reverse().slice(0, MOST_TWINS)
}

/** Sale entries that moved no heads. */
export function salesWithoutHeads(history: AnimalHistory, day: Day): Twin[] {
  const halves = history.looseTrades.filter(isSale).map(({ id, date, amountPaise }) => ({ id, date, amountPaise }))
  return near(history, halves, day)
}

/** Heads that were marked as sold with no price. */
export function salesWithoutMoney(history: AnimalHistory, day: Day): Twin[] {
  const unpriced = history.departures.filter(({ status, sale }) => status === 'sold' && !sale)
  return near(
    history,
    unpriced.map(({ id, date, count }) => ({ id, date, count })),
    day,
  )
}
