// A sale or purchase as the entry form writes it.
import { remove } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { deletesNamedRecord } from '@/db/engine/referenceChecks'
import { NO_RECORDS, type Bill } from '@/domain/entries/bills'
import { animalLink } from '@/domain/entries/links'
import { withDeparture, withoutPurchase, withPurchase, type Changed } from '@/domain/livestock/events'
import {
  allHeads,
  eventOf,
  firstPurchase,
  isSale,
  isTrade,
  type AnimalHistory,
  type Departure,
  type Purchase,
} from '@/domain/livestock/history'
import { salesWithoutMoney, type EventQuestion } from '@/domain/livestock/questions'
import { askFirst, refuse, type Refusal, type Refused, type Unconfirmed } from '@/domain/refusals'
import type { Entry } from '@/domain/schema/entries'
import * as field from '@/domain/schema/fields'
import { Invalid } from '@/domain/schema/parser'
import { readBillRecords, replaceRecords } from '@/services/entries/bills'
import { rememberLink } from '@/services/farms/firstLink'
import {
  historyChanges,
  moneyRemoval,
  readHistory,
  type EventPlan,
  type EventSaving,
} from '@/services/livestock/history'

/** The event that an entry is the money of. */
export async function readEventOf(
  db: Reader,
  entry: Entry | null,
): Promise<{ history: AnimalHistory; event: Purchase | Departure } | null> {
  const history = entry && isTrade(entry) ? await readHistory(db, entry.animalId) : null
  const event = entry && history && eventOf(history, entry.id)
  return history && event ? { history, event } : null
}

interface TradeInput {
  bill: Bill
  /** The heads, as typed. With none, a saved event keeps its own. */
  count: string
  /** A new purchase adds heads to the group. Otherwise it is of the animals that are already counted. */
  more?: boolean
}

function changeOf(
  history: AnimalHistory,
  entry: Entry,
  { count: typed, more = false }: TradeInput,
  saving: EventSaving,
): Changed | Refused<Refusal | Unconfirmed<EventQuestion>> {
  const { twinId } = saving.answers ?? {}
  const saved = eventOf(history, entry.id)
  const twins = !saved && isSale(entry) && twinId === undefined ? salesWithoutMoney(history, entry.date) : []
  if (twins.length > 0 && history.kept > 0) return askFirst({ about: 'twin', twins })
  // With no head left, a sale can only be the price of those that were marked as sold without one.
  const twin = history.departures.find(({ id, sale }) => !sale && id === (twinId ?? twins[0]?.id))
  if (isSale(entry) && !saved && !twin && history.kept === 0) return refuse({ cause: 'alreadyGone' })

  const known = saved?.count ?? (allHeads(history) === 1 ? 1 : '')
  const count = field.count(twin?.count ?? (typed.trim() || known), { from: 'form', today: entry.date })
  if (count instanceof Invalid) return { problems: { count: count.problem } }
  if (isSale(entry)) {
    const id = (saved && 'id' in saved ? saved : twin)?.id ?? saving.newId()
    return withDeparture(history, { id, status: 'sold', count, date: entry.date, sale: entry })
  }
  const isFirst = saved && 'isFirst' in saved ? saved.isFirst : !more
  if (isFirst && !saved && firstPurchase(history)) return refuse({ cause: 'alreadyBought' })
  return withPurchase(history, { entry, count, isFirst })
}

/** Saves the bill with its heads. The entry of a saved event stays that animal's sale or purchase. */
export function saveTrade(input: TradeInput, saving: EventSaving & { now: Date }): EventPlan {
  const { entry: typed, spot, cuts } = input.bill
  return async (db) => {
    const [history, stored] = await Promise.all([readHistory(db, typed.animalId), db.get('transactions', typed.id)])
    const earlier = await readEventOf(db, stored)
    const staysItself =
      isTrade(typed) && typed.kind === stored?.kind && history?.animal.id === earlier?.history.animal.id
    if (earlier && !staysItself) return refuse({ cause: 'partOfEvent' })
    if (!history) return refuse({ cause: 'gone', table: 'animals' })

    const entry = { ...typed, createdAt: stored?.createdAt ?? saving.now.toISOString() }
    const changed = changeOf(history, entry, input, saving)
    if ('reason' in changed) return changed
    if ('problems' in changed) return refuse({ cause: 'badFields', problems: changed.problems })
    const changes = await historyChanges(db, history, changed.history, {
      ...saving,
      typed: { entryId: entry.id, spot, cuts },
    })
    if ('reason' in changes || stored) return changes
    return [...changes, ...(await rememberLink(db, entry.kind, animalLink(history.animal)))]
  }
}

/** What goes if a purchase is taken back with its heads. Null once they have left, or have other entries of their own. */
export async function readHeadsBack(
  db: Reader,
  history: AnimalHistory,
  { entry, count }: Purchase,
): Promise<'heads' | 'animal' | null> {
  if (count > history.kept) return null
  if (count < allHeads(history)) return 'heads'
  const deletions = [
    { table: 'animals', id: history.animal.id, after: null },
    { table: 'transactions', id: entry.id, after: null },
  ] as const
  return (await deletesNamedRecord(db, deletions)) ? null : 'animal'
}

/** The purchase's bill goes, and with `heads` the animals that it bought. A record that is left with no head goes too. */
export function takeBackPurchase(entryId: string, heads: boolean, saving: EventSaving): EventPlan {
  return async (db) => {
    const found = await readEventOf(db, await db.get('transactions', entryId))
    if (!found || !('entry' in found.event)) return refuse({ cause: 'eventGone' })
    const { history, event } = found
    const going = heads && (await readHeadsBack(db, history, event))
    if (going === null) return refuse({ cause: 'inUse' })
    if (going === 'animal') return [remove('animals', history.animal.id), ...(await moneyRemoval(db, event.entry))]
    return historyChanges(db, history, withoutPurchase(history, entryId, heads), saving)
  }
}

/** Deletes a bill that is shown record by record, unless that would take an event's money and leave its heads. */
export function deleteBillWithoutEvent(entryId: string): Plan {
  return async (db) => {
    const records = await readBillRecords(db, entryId)
    const events = await Promise.all(records.entries.map((entry) => readEventOf(db, entry)))
    return events.some(Boolean) ? refuse({ cause: 'billHoldsEvent' }) : replaceRecords(records, NO_RECORDS)
  }
}
