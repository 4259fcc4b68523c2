// The animal form shows fields that belong to events. Changing one of them corrects the event.
import type { Day } from '@/domain/days'
import type { CreditTerms } from '@/domain/livestock/credit'
import { leftBefore, tradeEntry, withHeads } from '@/domain/livestock/events'
import {
  allHeads,
  firstHeads,
  firstPurchase,
  type AnimalHistory,
  type Departure,
  type Purchase,
} from '@/domain/livestock/history'
import type { Entry } from '@/domain/schema/entries'
import type { Animal } from '@/domain/schema/livestock'
import type { Problems } from '@/domain/schema/parser'

/** The date of a purchase's entry. An animal that has gone was bought no later than that. */
export function purchaseDay(
  { acquiredDate, statusDate }: Pick<Animal, 'acquiredDate' | 'statusDate'>,
  today: Day,
): Day {
  return acquiredDate ?? statusDate ?? today
}

/** The profile as the form and the page show it. Where an older book's profile and entry disagree, the money counts. */
export function profileOf(history: AnimalHistory): Animal {
  const { animal } = history
  const bought = firstPurchase(history)?.entry
  return bought
    ? { ...animal, purchasePaise: bought.amountPaise, acquiredDate: animal.acquiredDate ?? bought.date }
    : animal
}

/** The departure that the animal's own record stands for, once no head is left. */
export const lastDeparture = ({ animal, departures }: AnimalHistory): Departure | undefined =>
  departures.find(({ id }) => id === animal.id)

function withStanding(history: AnimalHistory, typed: Animal): AnimalHistory {
  const { id, status, count, statusDate } = typed
  const last = lastDeparture(history)
  const departures = history.departures.filter((one) => one !== last)
  if (status === 'active') return { ...history, animal: typed, kept: count, departures }

  let sale = status === 'sold' ? (last?.sale ?? null) : null
  if (sale && count !== last?.count) sale = withHeads(sale, count, count > 1 || departures.length > 0)
  if (sale && statusDate && statusDate !== last?.date) sale = { ...sale, date: statusDate }
  return {
    ...history,
    animal: typed,
    kept: 0,
    departures: [...departures, { id, status, count, date: statusDate, sale }],
  }
}

/** What the first purchase's count would be, if the change in the form's count is a correction of it. */
export function recountedPurchase(history: AnimalHistory, typed: Animal): number | null {
  const first = firstPurchase(history)
  const change = typed.count - history.animal.count
  return first && change !== 0 && first.count + change > 0 ? first.count + change : null
}

/** What the expense for the profile's price needs besides. A purchase that is saved already takes only its credit. */
export type ProfilePurchase = CreditTerms & Pick<Entry, 'id' | 'date' | 'createdAt'>

interface ProfileEdit {
  typed: Animal
  purchase: ProfilePurchase | null
  /** A changed count corrects the purchase. Otherwise it stands for births or a fresh count. */
  recounts: boolean
}

function purchaseAfter(
  before: AnimalHistory,
  after: AnimalHistory,
  { typed, purchase, recounts }: ProfileEdit,
): Purchase | null {
  const first = firstPurchase(before)
  const known = first?.entry ?? purchase
  if (!known || typed.purchasePaise === null) return null
  const date = (typed.acquiredDate !== profileOf(before).acquiredDate && typed.acquiredDate) || known.date
  const trade = { ...known, date, amountPaise: typed.purchasePaise, partyId: (purchase ?? known).partyId }
  const entry = tradeEntry(typed, 'expense', trade, first?.entry ?? null)
  if (first && typed.count === before.animal.count) return { ...first, entry }
  const count = first ? (recounts && recountedPurchase(before, typed)) || first.count : firstHeads(after)
  return { isFirst: true, count, entry: withHeads(entry, count, allHeads(after) > 1) }
}

export function withProfile(
  history: AnimalHistory,
  edit: ProfileEdit,
): { history: AnimalHistory } | { problems: Problems<Animal> } {
  const { purchasePaise, acquiredDate } = edit.typed
  const after = withStanding(history, edit.typed)
  if (firstPurchase(history) && purchasePaise === null) return { problems: { purchasePaise: 'required' } }
  if (acquiredDate && acquiredDate !== profileOf(history).acquiredDate && leftBefore(after, acquiredDate)) {
    return { problems: { acquiredDate: 'afterLeaving' } }
  }
  const first = purchaseAfter(history, after, edit)
  const later = after.purchases.filter(({ isFirst }) => !isFirst)
  return { history: { ...after, purchases: first ? [first, ...later] : later } }
}
