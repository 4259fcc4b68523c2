import { save, type Change } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { hasTradeEntry, selectAnimalEntries } from '@/db/queries/livestock/animalEntries'
import { tallyEntries } from '@/db/queries/tallies'
import { animalLink } from '@/domain/entries/links'
import {
  afterDeparture,
  departureProblems,
  herdOf,
  tradeEntry,
  type Departure,
  type Herd,
  type Trade,
} from '@/domain/livestock/herd'
import { livestockResult, type LivestockResult } from '@/domain/livestock/livestockResult'
import type { Period } from '@/domain/periods'
import { refuse } from '@/domain/refusals'
import type { Totals } from '@/domain/reports/totals'
import type { Animal } from '@/domain/schema/livestock'
import { rememberLink } from '@/services/farms/firstLink'
import { readLivestockTotals } from '@/services/reports/totals'

export async function readHerd(db: Reader, period: Period): Promise<Herd & { totals: Totals }> {
  const [animals, totals] = await Promise.all([db.list('animals'), readLivestockTotals(db, period)])
  return { ...herdOf(animals), totals: totals.all }
}

export async function readLivestockResult(db: Reader, period: Period): Promise<LivestockResult> {
  return livestockResult(await tallyEntries(db, { period, scope: 'livestock' }, ['species', 'category']))
}

export function readAnimal(db: Reader, id: string): Promise<Animal | null> {
  return db.get('animals', id)
}

export interface AnimalStart {
  animal: Animal
  purchaseRecorded: boolean
  saleRecorded: boolean
}

export async function readAnimalStart(db: Reader, id: string): Promise<AnimalStart | null> {
  const [animal, purchaseRecorded, saleRecorded] = await Promise.all([
    readAnimal(db, id),
    hasTradeEntry(db, id, 'animalPurchase'),
    hasTradeEntry(db, id, 'animalSale'),
  ])
  return animal && { animal, purchaseRecorded, saleRecorded }
}

/** All that names an animal names its species too, and has to change with it. */
async function followSpecies(db: Reader, animal: Animal): Promise<Change[]> {
  const entries = await selectAnimalEntries(db, animal.id)
  return entries.map((entry) => save('transactions', { ...entry, species: animal.species }))
}

/** With `purchase`, the price becomes an expense too, unless the animal has such an entry already. */
export function saveAnimal(animal: Animal, purchase: Trade | null): Plan {
  return async (db) => {
    const stored = await readAnimal(db, animal.id)
    const changes = stored && stored.species !== animal.species ? await followSpecies(db, animal) : []
    changes.push(save('animals', animal))
    if (!stored && animal.status === 'active') changes.push(...(await rememberLink(db, 'added', animalLink(animal))))
    if (purchase && animal.purchasePaise !== null && !(await hasTradeEntry(db, animal.id, 'animalPurchase'))) {
      changes.push(save('transactions', tradeEntry(animal, 'expense', animal.purchasePaise, purchase)))
    }
    return changes
  }
}

/** The animal's row, the part that left a group and the sale are saved together, and undone together. */
export function saveDeparture(departure: Departure): Plan {
  return async (db) => {
    const [animal, part] = await Promise.all([readAnimal(db, departure.animalId), readAnimal(db, departure.partId)])
    if (animal?.status !== 'active' || part) return refuse({ cause: 'alreadyGone' })
    const problems = departureProblems(animal, departure)
    if (problems) return refuse({ cause: 'badFields', problems })
    const { animals, sale } = afterDeparture(animal, departure)
    return [...animals.map((row) => save('animals', row)), ...(sale ? [save('transactions', sale)] : [])]
  }
}
