import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'

import { SPECIES, type Species } from '@/domain/choices'
import { sortByName } from '@/domain/names'
import type { Animal } from '@/domain/schema/livestock'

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
