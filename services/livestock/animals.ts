import type { Reader } from '@/db/engine/reader'
import { tallyEntries } from '@/db/queries/tallies'
import { plainBill, type Bill } from '@/domain/entries/bills'
import { animalLink } from '@/domain/entries/links'
import { firstPurchase, historyOf, recordIds, type AnimalHistory } from '@/domain/livestock/history'
import { lastDeparture, recountedPurchase, withProfile, type ProfilePurchase } from '@/domain/livestock/profile'
import type { EventAnswers, EventQuestion } from '@/domain/livestock/questions'
import { askFirst, refuse } from '@/domain/refusals'
import { totalsOf, type Totals } from '@/domain/reports/totals'
import type { Animal } from '@/domain/schema/livestock'
import { rememberLink } from '@/services/farms/firstLink'
import {
  historyChanges,
  readEventBill,
  readHistory,
  type EventPlan,
  type EventSaving,
} from '@/services/livestock/history'

export function readAnimal(db: Reader, id: string): Promise<Animal | null> {
  return db.get('animals', id)
}

export async function readAnimalPage(
  db: Reader,
  id: string,
): Promise<{ history: AnimalHistory; totals: Totals } | null> {
  const history = await readHistory(db, id)
  return history && { history, totals: totalsOf(await tallyEntries(db, { animalId: recordIds(history) })) }
}

export interface AnimalStart {
  history: AnimalHistory
  /** Of its first purchase, once that is an expense. */
  bill: Bill | null
}

export async function readAnimalStart(db: Reader, id: string): Promise<AnimalStart | null> {
  const history = await readHistory(db, id)
  const bought = history && firstPurchase(history)?.entry
  return history && { history, bill: bought ? ((await readEventBill(db, bought)) ?? plainBill(bought)) : null }
}

function questionOf(
  history: AnimalHistory,
  typed: Animal,
  { dropsSale, recounts }: EventAnswers = {},
): EventQuestion | null {
  const sale = lastDeparture(history)?.sale
  if (sale && typed.status !== 'sold' && !dropsSale) return { about: 'dropsSale', sale }
  const [bought, recounted] = [firstPurchase(history)?.count, recountedPurchase(history, typed)]
  return bought && recounted && recounts === undefined ? { about: 'recount', bought, recounted } : null
}

/** Saves the profile, and corrects the events that it speaks of. With `purchase`, its price is an expense. */
export function saveAnimal(typed: Animal, purchase: ProfilePurchase | null, saving: EventSaving): EventPlan {
  return async (db) => {
    const stored = await readHistory(db, typed.id)
    const history = stored ?? historyOf(typed, [], [])
    const changed = withProfile(history, { typed, purchase, recounts: saving.answers?.recounts ?? false })
    if ('problems' in changed) return refuse({ cause: 'badFields', problems: changed.problems })
    const question = questionOf(history, typed, saving.answers)
    if (question) return askFirst(question)

    const entryId = firstPurchase(changed.history)?.entry.id
    const bill = purchase && entryId ? { entryId, spot: purchase.spot } : undefined
    const changes = await historyChanges(db, history, changed.history, { ...saving, typed: bill })
    if ('reason' in changes || stored || typed.status !== 'active') return changes
    return [...changes, ...(await rememberLink(db, 'added', animalLink(typed)))]
  }
}
