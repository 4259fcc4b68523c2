import type { Animal } from './backup'
import { addDays, dayBetween, type Plan } from './plan'

const KINDS = [
  { species: 'cow', breed: 'Gir', most: 1, rupees: 55_000, names: ['गौरी', 'Kapila', 'Lakshmi'] },
  { species: 'buffalo', breed: 'Murrah', most: 1, rupees: 80_000, names: ['चंद्री', 'Kali'] },
  { species: 'poultry', breed: 'गावरान', most: 200, rupees: 200, names: ['मागच्या गोठ्यातील गावरान कोंबड्या'] },
  { species: 'goat', breed: 'उस्मानाबादी', most: 15, rupees: 7_000, names: ['शेळ्यांचा कळप'] },
  { species: 'sheep', breed: 'Deccani', most: 30, rupees: 6_000, names: ['Hill flock'] },
  { species: 'pig', breed: 'Yorkshire', most: 8, rupees: 5_000, names: ['Back pen'] },
]

/** One of each species comes first and is still kept. Of the rest, some are sold or dead. */
export function makeAnimals({ counts, random, firstDay, today }: Plan): Animal[] {
  return Array.from({ length: counts.animals }, (_, index) => {
    const founder = KINDS[index]
    const { species, breed, most, rupees, names } = founder ?? random.pick([...KINDS, ...KINDS.slice(0, 2)])
    const count = random.int(Math.ceil(most / 3), most)
    const acquiredDate = founder ? firstDay : dayBetween(random, firstDay, addDays(today, -30))
    const status = founder ? 'active' : random.pick(['active', 'active', 'active', 'sold', 'sold', 'dead'])
    return {
      id: random.id(),
      species,
      tag: `MH-${1001 + index}`,
      name: founder || random.chance(50) ? random.pick(names) : undefined,
      count,
      breed,
      sex: count > 1 ? 'mixed' : 'female',
      acquiredDate,
      purchasePaise: random.chance(75) ? count * random.rupees(rupees * 0.8, rupees * 1.2) : undefined,
      status,
      statusDate: status === 'active' ? undefined : dayBetween(random, acquiredDate, today),
      notes: random.chance(25) ? 'लाळ-खुरकूत लस दिली' : undefined,
    }
  })
}
