// Making, correcting and taking back an event. Each gives the animal's history with its money and heads moved together.
import partition from 'lodash/partition'

import type { EntryKind } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { animalLink } from '@/domain/entries/links'
import {
  allHeads,
  firstHeads,
  headsIn,
  type AnimalHistory,
  type Departure,
  type Purchase,
} from '@/domain/livestock/history'
import type { Entry } from '@/domain/schema/entries'
import type { Animal } from '@/domain/schema/livestock'
import type { Problems } from '@/domain/schema/parser'

/** What an event's entry needs that the animal does not know. */
type Trade = Pick<Entry, 'id' | 'amountPaise' | 'date' | 'partyId' | 'createdAt'>

/** An entry counts the heads of a group. One that measures something else, such as weight, is left to do so. */
export function withHeads(entry: Entry, count: number, isGroup: boolean): Entry {
  const isSettled = entry.quantity === null ? !isGroup : entry.unit !== 'count' || entry.quantity === count
  return isSettled ? entry : { ...entry, quantity: count, unit: 'count', ratePaise: null }
}

/** The entry for a sale or purchase. What `trade` does not say stays as it is in the `saved` entry. */
export function tradeEntry(animal: Animal, kind: EntryKind, trade: Trade, saved: Entry | null): Entry {
  const { id, createdAt } = saved ?? trade
  const { amountPaise, date, partyId } = trade
  const category = kind === 'income' ? 'animalSale' : 'animalPurchase'
  const rest = saved ?? { quantity: null, unit: null, note: null, billId: null }
  const ratePaise = saved?.amountPaise === amountPaise ? saved.ratePaise : null
  return { ...rest, ...animalLink(animal), id, createdAt, kind, category, amountPaise, ratePaise, date, partyId }
}

/** The history after an event, or what stands in the event's way. */
export type Changed = { history: AnimalHistory } | { problems: Problems<{ count: unknown; date: unknown }> }

const isBeforeAcquired = ({ animal: { acquiredDate } }: AnimalHistory, date: Day | null): boolean =>
  acquiredDate !== null && date !== null && date < acquiredDate

export const leftBefore = ({ departures }: Pick<AnimalHistory, 'departures'>, day: Day): boolean =>
  departures.some(({ date }) => date !== null && date < day)

export function withoutDeparture(history: AnimalHistory, id: string): AnimalHistory {
  const [[taken], departures] = partition(history.departures, (one) => one.id === id)
  return { ...history, departures, kept: history.kept + (taken?.count ?? 0) }
}

/** Adds a departure, or corrects the one with its id. */
export function withDeparture(history: AnimalHistory, departure: Departure): Changed {
  const { id, count, date } = departure
  const { kept, departures } = withoutDeparture(history, id)
  if (count > kept) return { problems: { count: 'moreThanKept' } }
  if (isBeforeAcquired(history, date)) return { problems: { date: 'beforeAcquired' } }
  const sale = departure.sale && withHeads(departure.sale, count, allHeads(history) > 1)
  return {
    history: {
      ...history,
      kept: kept - count,
      departures: [...departures, { ...departure, sale }],
      looseTrades: history.looseTrades.filter((entry) => entry.id !== sale?.id),
    },
  }
}

/** Adds a purchase, or corrects the one with its entry. A first purchase that is added is of heads already counted. */
export function withPurchase(history: AnimalHistory, purchase: Purchase): Changed {
  const { entry, count, isFirst } = purchase
  const [[saved], others] = partition(history.purchases, (one) => one.entry.id === entry.id)
  const kept = history.kept + (saved ? count - saved.count : isFirst ? 0 : count)
  const heads = allHeads({ ...history, kept })
  if (kept < 0 || heads === 0) return { problems: { count: 'fewerThanGone' } }
  if (isFirst && !saved && count > firstHeads(history)) return { problems: { count: 'moreThanKept' } }
  if (isFirst && leftBefore(history, entry.date)) return { problems: { date: 'afterLeaving' } }
  if (!isFirst && isBeforeAcquired(history, entry.date)) return { problems: { date: 'beforeAcquired' } }

  // A later purchase's heads are read back from its entry, so they take the place of any other quantity.
  const counted = withHeads(isFirst ? entry : { ...entry, quantity: headsIn(entry) }, count, heads > 1)
  const profile = isFirst ? { acquiredDate: entry.date, purchasePaise: entry.amountPaise } : null
  return {
    history: {
      ...history,
      kept,
      animal: { ...history.animal, ...profile },
      purchases: [...others, { ...purchase, entry: counted }],
      looseTrades: history.looseTrades.filter(({ id }) => id !== entry.id),
    },
  }
}

/** Takes back a purchase's money, and with `heads` the animals too. The caller checks that that many are still kept. */
export function withoutPurchase(history: AnimalHistory, entryId: string, heads: boolean): AnimalHistory {
  const [[taken], purchases] = partition(history.purchases, ({ entry }) => entry.id === entryId)
  if (!taken || !heads) return { ...history, purchases }
  const animal = taken.isFirst ? { ...history.animal, purchasePaise: null } : history.animal
  return { ...history, animal, purchases, kept: history.kept - taken.count }
}
