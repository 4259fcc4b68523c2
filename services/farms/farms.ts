import sortBy from 'lodash/sortBy'

import { save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { cropLink } from '@/domain/entries/links'
import { cardCrops, cropNames, isOpenCrop, latestFirst } from '@/domain/farms/crops'
import { nameMatches, sortByName } from '@/domain/names'
import { refuse } from '@/domain/refusals'
import { totalsOf, type Totals } from '@/domain/reports/totals'
import type { CropCycle, Farm } from '@/domain/schema/farms'
import { rememberLink } from '@/services/farms/firstLink'
import { readCropTotals } from '@/services/reports/totals'

interface CropResult {
  cycle: CropCycle
  totals: Totals
}

async function withResults(db: Reader, cycles: readonly CropCycle[]): Promise<CropResult[]> {
  const totals = await readCropTotals(
    db,
    cycles.map(({ id }) => id),
  )
  return cycles.map((cycle) => ({ cycle, totals: totals.get(cycle.id) ?? totalsOf([]) }))
}

export interface FarmSummary {
  farm: Farm
  /** Each open crop, else the latest. None for an archived farm. */
  crops: CropResult[]
}

interface FarmList {
  /** By name, with the archived farms last. */
  found: FarmSummary[]
  hasMore: boolean
  /** In the order added. */
  everyFarm: readonly Farm[]
}

/** The first `most` farms whose names hold `search`. */
export async function readFarms(db: Reader, search: string, most: number): Promise<FarmList> {
  const [everyFarm, cycles] = await Promise.all([db.list('farms'), db.list('cropCycles')])
  const byName = sortByName(everyFarm, ({ name }) => name).filter(({ name }) => !search || nameMatches(name, search))
  const shown = sortBy(byName, 'archived').slice(0, most)
  const results = await withResults(
    db,
    shown.flatMap(({ id, archived }) => (archived ? [] : cardCrops(cycles, id))),
  )
  const found = shown.map((farm) => ({ farm, crops: results.filter(({ cycle }) => cycle.farmId === farm.id) }))
  return { found, hasMore: byName.length > most, everyFarm }
}

export interface FarmPage {
  farm: Farm
  /** The latest `most` cycles. */
  crops: CropResult[]
  hasEarlier: boolean
}

export async function readFarmPage(db: Reader, id: string, most: number): Promise<FarmPage | null> {
  const [farm, cycles] = await Promise.all([db.get('farms', id), db.list('cropCycles')])
  if (!farm) return null
  const own = latestFirst(cycles.filter(({ farmId }) => farmId === id))
  return {
    farm,
    crops: await withResults(db, own.slice(0, most)),
    hasEarlier: own.length > most,
  }
}

/** In the order added. */
export const readAllFarms = (db: Reader): Promise<readonly Farm[]> => db.list('farms')

export const saveFarm = (farm: Farm): Plan => [save('farms', farm)]

export function setFarmArchived(id: string, archived: boolean): Plan {
  return async (db) => {
    const farm = await db.get('farms', id)
    return farm ? [save('farms', { ...farm, archived })] : refuse({ cause: 'gone', table: 'farms' })
  }
}

export interface CropStart {
  farm: Farm
  farms: readonly Farm[]
  /** Null for a new one. */
  cycle: CropCycle | null
  earlierNames: string[]
}

export async function readCropStart(db: Reader, of: { id: string } | { farmId: string }): Promise<CropStart | null> {
  const [farms, cycles] = await Promise.all([db.list('farms'), db.list('cropCycles')])
  const cycle = 'id' in of ? (cycles.find(({ id }) => id === of.id) ?? null) : null
  const farmId = 'farmId' in of ? of.farmId : cycle?.farmId
  const farm = farms.find(({ id }) => id === farmId)
  return farm ? { farm, farms, cycle, earlierNames: cropNames(cycles) } : null
}

/** A crop that opens, as it is added or later, is where the next forms start. A saved crop stays on its farm. */
export function saveCrop(typed: CropCycle): Plan {
  return async (db) => {
    const stored = await db.get('cropCycles', typed.id)
    const cycle = { ...typed, farmId: stored?.farmId ?? typed.farmId }
    const opens = isOpenCrop(cycle) && (!stored || stored.status === 'planned')
    return [save('cropCycles', cycle), ...(opens ? await rememberLink(db, 'added', cropLink(cycle)) : [])]
  }
}
