import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'

import { SPECIES, type Species } from '@/domain/choices'
import type { Day, Moment } from '@/domain/days'
import { animalLink } from '@/domain/entries/links'
import type { Paise } from '@/domain/money'
import { sortByName } from '@/domain/names'
import type { Entry } from '@/domain/schema/entries'
import * as field from '@/domain/schema/fields'
import type { Animal } from '@/domain/schema/livestock'
import { recordParser, type Problems } from '@/domain/schema/parser'

export interface Herd {
  /** Only the species that there are animals of. */
  kept: { species: Species; heads: number; animals: Animal[] }[]
  /** Sold or dead, the latest first. */
  gone: Animal[]
}

export function herdOf(animals: readonly Animal[]): Herd {
  const active = sortByName(
    animals.filter(({ status }) => status === 'active'),
    ({ name, tag }) => `${name ?? ''} ${tag ?? ''}`,
  )
  const kept = SPECIES.map((species) => {
    const own = active.filter((animal) => animal.species === species)
    return { species, heads: sumBy(own, ({ count }) => count), animals: own }
  })
  const gone = animals.filter(({ status }) => status !== 'active')
  return {
    kept: kept.filter(({ heads }) => heads > 0),
    gone: sortBy(gone, ({ statusDate }) => statusDate ?? '').reverse(),
  }
}

/** The date of a purchase's entry. An animal that has gone was bought no later than that. */
export function purchaseDay(
  { acquiredDate, statusDate }: Pick<Animal, 'acquiredDate' | 'statusDate'>,
  today: Day,
): Day {
  return acquiredDate ?? statusDate ?? today
}

/** What an entry needs that is not known from the animal. */
export type Trade = Pick<Entry, 'id' | 'date' | 'createdAt'>

/** The entry for buying or selling all of an animal's row. */
export function tradeEntry(animal: Animal, kind: Entry['kind'], amountPaise: Paise, trade: Trade): Entry {
  const isGroup = animal.count > 1
  return {
    ...trade,
    ...animalLink(animal),
    kind,
    category: kind === 'income' ? 'animalSale' : 'animalPurchase',
    amountPaise,
    quantity: isGroup ? animal.count : null,
    unit: isGroup ? 'count' : null,
    note: null,
    partyId: null,
    ratePaise: null,
    billId: null,
  }
}

export const DEPARTURES = ['sold', 'dead'] as const

/** An animal, or some or all of a group, being sold or dying. */
export interface Departure {
  animalId: string
  status: (typeof DEPARTURES)[number]
  count: number
  date: Day
  salePaise: Paise | null
  /** For the new row, if only part of a group goes. */
  partId: string
  saleId: string
  createdAt: Moment
}

export const parseDeparture = recordParser<Departure>({
  animalId: field.id,
  status: field.oneOf(DEPARTURES),
  count: field.count,
  date: field.pastDay,
  salePaise: field.optional(field.amount),
  partId: field.id,
  saleId: field.id,
  createdAt: field.moment,
})

export function departureProblems(animal: Animal, { count, date }: Departure): Problems<Departure> | null {
  if (count > animal.count) return { count: 'moreThanKept' }
  return animal.acquiredDate && date < animal.acquiredDate ? { date: 'beforeAcquired' } : null
}

/** The rows to save. Part of a group becomes a row of its own, which takes the sale; the rest keep their history. */
export function afterDeparture(animal: Animal, departure: Departure): { animals: Animal[]; sale: Entry | null } {
  const { status, count, date, salePaise, partId, saleId, createdAt } = departure
  const isPart = count < animal.count
  const whole: Animal = { ...animal, status, statusDate: date }
  // The price was paid once, for the whole group, so it stays on the row that holds the purchase.
  const gone = isPart ? { ...whole, id: partId, count, purchasePaise: null } : whole
  const sold = status === 'sold' && salePaise !== null
  return {
    animals: isPart ? [{ ...animal, count: animal.count - count }, gone] : [gone],
    sale: sold ? tradeEntry(gone, 'income', salePaise, { id: saleId, date, createdAt }) : null,
  }
}
