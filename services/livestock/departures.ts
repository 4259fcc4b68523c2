import type { Reader } from '@/db/engine/reader'
import { netOfBill, plainBill, type Bill } from '@/domain/entries/bills'
import type { DepartureInput } from '@/domain/livestock/departureForm'
import { tradeEntry, withDeparture, withoutDeparture } from '@/domain/livestock/events'
import { recordIds, type AnimalHistory, type Departure } from '@/domain/livestock/history'
import { salesWithoutHeads } from '@/domain/livestock/questions'
import { askFirst, refuse } from '@/domain/refusals'
import {
  historyChanges,
  readEventBill,
  readHistory,
  type EventPlan,
  type EventSaving,
} from '@/services/livestock/history'

export interface DepartureStart {
  history: AnimalHistory
  /** The sale or death to correct, and its sale's bill. */
  saved: Departure | null
  bill: Bill | null
}

export async function readDepartureStart(
  db: Reader,
  of: { animalId: string; id?: string },
): Promise<DepartureStart | null> {
  const history = await readHistory(db, of.animalId)
  const saved = history?.departures.find(({ id }) => id === of.id) ?? null
  if (!history || (of.id && !saved)) return null
  return { history, saved, bill: saved?.sale ? ((await readEventBill(db, saved.sale)) ?? plainBill(saved.sale)) : null }
}

/** A sale or death from the animal's page. With `corrects` it is a saved one. Heads and money are saved and undone as one. */
export function saveDeparture(input: DepartureInput, saving: EventSaving, corrects = false): EventPlan {
  const { animalId, partId: id, status, count, date, salePaise, saleId, partyId, spot, createdAt } = input
  const { twinId, dropsSale } = saving.answers ?? {}
  return async (db) => {
    const start = await readDepartureStart(db, { animalId, id: corrects ? id : undefined })
    if (!start) return refuse({ cause: 'eventGone' })
    const { history, saved, bill } = start
    if (!saved && (history.kept === 0 || recordIds(history).includes(id))) return refuse({ cause: 'alreadyGone' })
    if (saved?.sale && salePaise === null && !dropsSale) return askFirst({ about: 'dropsSale', sale: saved.sale })

    const isNewSale = status === 'sold' && !saved?.sale && (saved?.status !== 'sold' || salePaise !== null)
    const twins = isNewSale && twinId === undefined ? salesWithoutHeads(history, date) : []
    if (twins.length > 0) return askFirst({ about: 'twin', twins })
    const twin = history.looseTrades.find((entry) => entry.id === twinId) ?? null

    const trade = salePaise && { id: saleId, amountPaise: salePaise, date, partyId, createdAt }
    // A sale that was already written needs no price typed again.
    const sale =
      status !== 'sold' ? null : trade ? tradeEntry(history.animal, 'income', trade, saved?.sale ?? twin) : twin
    if (sale && bill && netOfBill({ ...bill, entry: sale }) < 0) {
      return refuse({ cause: 'badFields', problems: { salePaise: 'cutsAboveSale' } })
    }
    const changed = withDeparture(history, { id, status, count, date: sale?.date ?? date, sale })
    if ('problems' in changed) return refuse({ cause: 'badFields', problems: changed.problems })
    return historyChanges(db, history, changed.history, {
      ...saving,
      typed: sale && trade ? { entryId: sale.id, spot } : undefined,
    })
  }
}

/** The heads return to their group, and a sale's whole bill goes. */
export function takeBackDeparture(id: string, saving: EventSaving): EventPlan {
  return async (db) => {
    const history = await readHistory(db, id)
    if (!history?.departures.some((one) => one.id === id)) return refuse({ cause: 'eventGone' })
    return historyChanges(db, history, withoutDeparture(history, id), saving)
  }
}
