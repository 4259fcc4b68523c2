import difference from 'lodash/difference'
import differenceBy from 'lodash/differenceBy'

import { remove, save, type Change } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { selectAnimalEntries, selectTrades } from '@/db/queries/livestock/animalEntries'
import { asBill, NO_RECORDS, plainBill, type Bill } from '@/domain/entries/bills'
import {
  eventEntries,
  groupOf,
  historyOf,
  historyRecords,
  isPurchase,
  isSale,
  partsOf,
  recordIds,
  type AnimalHistory,
} from '@/domain/livestock/history'
import type { EventAnswers, EventQuestion } from '@/domain/livestock/questions'
import type { Refused, Unconfirmed } from '@/domain/refusals'
import { sameData } from '@/domain/sameData'
import type { Entry } from '@/domain/schema/entries'
import type { Animal } from '@/domain/schema/livestock'
import { billChanges, readBillRecords, replaceRecords, type SpotQuestion } from '@/services/entries/bills'

/** The history of an animal or group, by its own id or that of a part that has left it. */
export async function readHistory(db: Reader, id: string | null): Promise<AnimalHistory | null> {
  const animals = await db.list('animals')
  const named = animals.find((one) => one.id === id)
  if (!named) return null
  const animal = groupOf(named, animals)
  const parts = partsOf(animal, animals)
  return historyOf(
    animal,
    parts,
    await selectTrades(
      db,
      [animal, ...parts].map((one) => one.id),
    ),
  )
}

/** The bill of an event's entry. Null for a backup's bill of some other shape, whose entries stand each by itself. */
export async function readEventBill(db: Reader, entry: Entry): Promise<Bill | null> {
  const records = await readBillRecords(db, entry.id)
  const bill = records.entries.length > 0 ? asBill(records) : plainBill(entry)
  return bill?.entry.id === entry.id ? bill : null
}

export type EventPlan = Plan<Unconfirmed<EventQuestion | SpotQuestion>>

export interface EventSaving {
  newId: () => string
  answers?: EventAnswers
}

interface HistoryWrite extends EventSaving {
  /** The rest of one entry's bill, as a form gave it. */
  typed?: { entryId: string } & Pick<Bill, 'spot'> & Partial<Pick<Bill, 'cuts'>>
}

/** An event's entry is saved with its bill, so that the cuts and the money paid on the spot follow its date and animal. */
async function moneyChanges(
  db: Reader,
  entry: Entry,
  { typed, newId, answers }: HistoryWrite,
): ReturnType<typeof billChanges> {
  const own = typed?.entryId === entry.id ? typed : null
  const stored = (own || entry.billId) && (await readEventBill(db, entry))
  if (!stored) return [save('transactions', entry)]
  const bill = { ...stored, ...own, entry }
  const saving = { now: new Date(entry.createdAt), newId, confirmed: !own || answers?.paysOver }
  return billChanges(db, bill, await readBillRecords(db, entry.id), saving)
}

export async function moneyRemoval(db: Reader, entry: Entry): Promise<Change[]> {
  const isOwnBill = (await readEventBill(db, entry)) !== null
  return isOwnBill
    ? replaceRecords(await readBillRecords(db, entry.id), NO_RECORDS)
    : [remove('transactions', entry.id)]
}

/** Entries such as feed name the animal's species too, and cannot go on naming a part that is taken back. */
async function followAnimal(
  db: Reader,
  ids: readonly string[],
  animal: Animal,
  made: readonly Change[],
): Promise<Change[]> {
  const done = new Set(made.map((change) => 'table' in change && change.table === 'transactions' && change.id))
  return (await selectAnimalEntries(db, ids))
    .filter((entry) => !done.has(entry.id) && !isSale(entry) && !isPurchase(entry))
    .map((entry) => save('transactions', { ...entry, animalId: animal.id, species: animal.species }))
}

/** The changes that turn one history into the other. Every write of an animal or of an event's money goes through here. */
export async function historyChanges(
  db: Reader,
  before: AnimalHistory,
  after: AnimalHistory,
  write: HistoryWrite,
): Promise<Change[] | Refused<Unconfirmed<SpotQuestion>>> {
  const { animals, trades } = historyRecords(after, write.newId())
  const goneIds = difference(
    recordIds(before),
    animals.map(({ id }) => id),
  )
  const changes = [...animals.map((animal) => save('animals', animal)), ...goneIds.map((id) => remove('animals', id))]

  const stored = new Map([...eventEntries(before), ...before.looseTrades].map((entry) => [entry.id, entry]))
  for (const entry of trades) {
    if (entry.id !== write.typed?.entryId && sameData(entry, stored.get(entry.id) ?? null)) continue
    const money = await moneyChanges(db, entry, write)
    if ('reason' in money) return money
    changes.push(...money)
  }
  for (const entry of differenceBy(eventEntries(before), trades, 'id')) changes.push(...(await moneyRemoval(db, entry)))

  const namedIds = before.animal.species === after.animal.species ? goneIds : recordIds(before)
  return [...changes, ...(await followAnimal(db, namedIds, after.animal, changes))]
}
