// An animal's or group's purchases, sales and deaths, read from its records and written back to them.
//
// The animal's own record counts the heads that are kept. Each part that left is a record of its own, which names the
// group, and is named by its sale. When no head is left, the animal's own record stands for those that went last.
import partition from 'lodash/partition'
import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'
import uniq from 'lodash/uniq'

import type { EntryKind } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { sameData } from '@/domain/sameData'
import type { Entry } from '@/domain/schema/entries'
import type { Animal, TradeIds } from '@/domain/schema/livestock'

export interface Purchase {
  entry: Entry
  count: number
  /** The purchase whose date and price are on the profile. The others added heads to a group. */
  isFirst: boolean
}

export const DEPARTURES = ['sold', 'dead'] as const

/** An animal, or some or all of a group, being sold or dying. */
export interface Departure {
  /** That of the animal record which counts these heads. */
  id: string
  status: (typeof DEPARTURES)[number]
  count: number
  date: Day | null
  sale: Entry | null
}

export interface AnimalHistory {
  /** The profile. Its count and status are worked out from `kept` and `departures` when it is written. */
  animal: Animal
  kept: number
  purchases: readonly Purchase[]
  departures: readonly Departure[]
  /** Sale and purchase entries that name the animal and move no heads. Only an older book has them. */
  looseTrades: readonly Entry[]
}

type Kinded = { kind: EntryKind; category: string | null }

export const isSale = ({ kind, category }: Kinded): boolean => kind === 'income' && category === 'animalSale'
export const isPurchase = ({ kind, category }: Kinded): boolean => kind === 'expense' && category === 'animalPurchase'
export const isTrade = (entry: Kinded): boolean => isSale(entry) || isPurchase(entry)

const isPartOf = (part: Animal, group: Animal): boolean =>
  part.groupId === group.id && part.status !== 'active' && group.groupId === null && part.species === group.species

/** The record of the group that `animal` was part of, or its own. */
export const groupOf = (animal: Animal, animals: readonly Animal[]): Animal =>
  animals.find((one) => isPartOf(animal, one)) ?? animal

export const partsOf = (group: Animal, animals: readonly Animal[]): Animal[] =>
  animals.filter((one) => isPartOf(one, group))

/** Every head that there has been, kept or gone. */
export const allHeads = ({ kept, departures }: Pick<AnimalHistory, 'kept' | 'departures'>): number =>
  kept + sumBy(departures, 'count')

/** The heads that no later purchase brought. */
export const firstHeads = (history: Omit<AnimalHistory, 'looseTrades'>): number =>
  Math.max(1, allHeads(history) - sumBy(history.purchases, ({ isFirst, count }) => (isFirst ? 0 : count)))

/** The heads that an entry's quantity gives, if it is a count. */
export function headsIn({ quantity, unit }: Pick<Entry, 'quantity' | 'unit'>): number | null {
  return unit === 'count' && Number.isInteger(quantity) ? quantity : null
}

/** What a record's `tradeIds` are unless it says otherwise: the first purchase written for it, and the last sale. */
function usualTradeIds({ id, status }: Animal, trades: readonly Entry[]): TradeIds {
  const own = sortBy(
    trades.filter(({ animalId }) => animalId === id),
    ['createdAt', 'id'],
  )
  const sale = status === 'sold' ? own.filter(isSale).at(-1) : undefined
  return { purchase: own.find(isPurchase)?.id ?? null, sale: sale?.id ?? null }
}

/** `trades` are the sale and purchase entries that name the animal or one of its parts. */
export function historyOf(animal: Animal, parts: readonly Animal[], trades: readonly Entry[]): AnimalHistory {
  const idsOf = (row: Animal): TradeIds => row.tradeIds ?? usualTradeIds(row, trades)
  const departures = [...parts, animal].flatMap((row): Departure[] => {
    const { id, status, count, statusDate } = row
    if (status === 'active') return []
    const saleId = status === 'sold' && idsOf(row).sale
    const sale = trades.find((entry) => entry.id === saleId && entry.animalId === id && isSale(entry)) ?? null
    return [{ id, status, count, date: statusDate ?? sale?.date ?? null, sale }]
  })
  const heads = { animal, kept: animal.status === 'active' ? animal.count : 0, departures }

  const firstId = idsOf(animal).purchase
  const [[first], others] = partition(trades.filter(isPurchase), ({ id }) => id === firstId)
  const purchases = others.flatMap((entry): Purchase[] => {
    const count = headsIn(entry)
    return count !== null && count < allHeads(heads) ? [{ entry, count, isFirst: false }] : []
  })
  if (first)
    purchases.unshift({ entry: first, count: headsIn(first) ?? firstHeads({ ...heads, purchases }), isFirst: true })

  const inEvents = new Set(eventEntries({ purchases, departures }))
  return { ...heads, purchases, looseTrades: trades.filter((entry) => !inEvents.has(entry)) }
}

/** The entries that hold the money of the events. */
export function eventEntries({ purchases, departures }: Pick<AnimalHistory, 'purchases' | 'departures'>): Entry[] {
  return [...purchases.map(({ entry }) => entry), ...departures.flatMap(({ sale }) => sale ?? [])]
}

export const firstPurchase = ({ purchases }: AnimalHistory): Purchase | undefined =>
  purchases.find(({ isFirst }) => isFirst)

export function eventOf({ purchases, departures }: AnimalHistory, entryId: string): Purchase | Departure | undefined {
  return purchases.find(({ entry }) => entry.id === entryId) ?? departures.find(({ sale }) => sale?.id === entryId)
}

/** The ids of the animal's own record and of its parts', which its entries may name. */
export const recordIds = ({ animal, departures }: AnimalHistory): string[] =>
  uniq([animal, ...departures].map(({ id }) => id))

/** Gives the animal's own id to one departure when no head is left, and takes it back when some are. */
function seated({ animal, kept, departures }: AnimalHistory, spareId: string): readonly Departure[] {
  const holder = departures.find(({ id }) => id === animal.id)
  const moved = kept > 0 ? holder : holder ? undefined : sortBy(departures, ({ date }) => date ?? '').at(-1)
  return departures.map((one) => (one === moved ? { ...one, id: kept > 0 ? spareId : animal.id } : one))
}

/** All the records that hold a history. `spareId` is for a departure that can no longer use the animal's own record. */
export function historyRecords(history: AnimalHistory, spareId: string): { animals: Animal[]; trades: Entry[] } {
  const { animal, kept, purchases, looseTrades } = history
  const departures = seated(history, spareId)
  const naming = (animalId: string, entry: Entry): Entry => ({ ...entry, animalId, species: animal.species })
  const trades = [
    ...[...purchases.map(({ entry }) => entry), ...looseTrades].map((entry) => naming(animal.id, entry)),
    ...departures.flatMap(({ id, sale }) => (sale ? naming(id, sale) : [])),
  ]
  const rowOf = ({ id, status, count, date }: Departure): Animal => ({ ...animal, id, status, count, statusDate: date })

  const [[last], parts] = partition(departures, ({ id }) => id === animal.id)
  const own: Animal = last ? rowOf(last) : { ...animal, status: 'active', count: kept, statusDate: null }
  const ids = { purchase: firstPurchase(history)?.entry.id ?? null, sale: last?.sale?.id ?? null }
  return {
    trades,
    animals: [
      { ...own, groupId: null, tradeIds: sameData(ids, usualTradeIds(own, trades)) ? null : ids },
      // The price was paid once, for the whole group, so it stays on the group's own record.
      ...parts.map((part) => ({ ...rowOf(part), purchasePaise: null, groupId: animal.id, tradeIds: null })),
    ],
  }
}
