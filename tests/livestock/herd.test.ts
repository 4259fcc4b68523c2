import fc from 'fast-check'

import { ENTRY_KINDS, SPECIES } from '@/domain/choices'
import { seededCategories } from '@/domain/entries/categories'
import { afterDeparture, departureProblems, DEPARTURES, herdOf, purchaseDay } from '@/domain/livestock/herd'
import { livestockResult } from '@/domain/livestock/livestockResult'
import { paise } from '@/domain/money'
import { aDeparture } from '@/tests/support/departure'
import { anAnimal, rupees, TODAY } from '@/tests/support/records'

const SEEDED = { seed: 7, numRuns: 200 }
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0)

test('the herd counts the heads that are kept, by species, and sets the rest apart with the latest first', () => {
  const { kept, gone } = herdOf([
    anAnimal({ species: 'poultry', name: 'Hens', count: 37 }),
    anAnimal({ name: 'Kapila' }),
    anAnimal({ name: 'Gauri' }),
    anAnimal({ species: 'poultry', name: 'Lost', count: 3, status: 'dead', statusDate: '2025-06-01' }),
    anAnimal({ species: 'goat', name: 'Kid', status: 'sold', statusDate: '2025-07-01' }),
  ])

  expect(kept.map(({ species, heads, animals }) => [species, heads, animals.map(({ name }) => name)])).toEqual([
    ['cow', 2, ['Gauri', 'Kapila']],
    ['poultry', 37, ['Hens']],
  ])
  expect(gone.map(({ name }) => name)).toEqual(['Kid', 'Lost'])
})

test('however a group is split, no head and no purchase price is lost or counted twice', () => {
  const splits = fc
    .integer({ min: 1, max: 500 })
    .chain((heads) => fc.tuple(fc.constant(heads), fc.integer({ min: 1, max: heads })))
  fc.assert(
    fc.property(splits, fc.constantFrom(...DEPARTURES), ([heads, count], status) => {
      const flock = anAnimal({ count: heads, purchasePaise: rupees(900) })
      const { animals, sale } = afterDeparture(flock, aDeparture({ count, status, salePaise: rupees(100) }))
      const gone = animals.filter((row) => row.status === status)

      expect(sum(animals.map((row) => row.count))).toBe(heads)
      expect(sum(animals.map((row) => row.purchasePaise ?? 0))).toBe(rupees(900))
      expect(animals[0].id).toBe(flock.id)
      expect(gone).toMatchObject([{ count, statusDate: TODAY }])
      expect(sale?.animalId).toBe(status === 'sold' ? gone[0].id : undefined)
    }),
    SEEDED,
  )
})

test.each`
  count | date            | problems
  ${50} | ${'2025-06-01'} | ${null}
  ${51} | ${'2025-06-01'} | ${{ count: 'moreThanKept' }}
  ${1}  | ${'2025-05-31'} | ${{ date: 'beforeAcquired' }}
`('$count of 50 bought on 1 June, going on $date: $problems', ({ count, date, problems }) => {
  const flock = anAnimal({ count: 50, acquiredDate: '2025-06-01' })
  expect(departureProblems(flock, aDeparture({ count, date }))).toEqual(problems)
})

test('a purchase with no date of its own is not dated after the animal has gone', () => {
  expect(purchaseDay({ acquiredDate: '2024-01-05', statusDate: '2025-02-01' }, TODAY)).toBe('2024-01-05')
  expect(purchaseDay({ acquiredDate: null, statusDate: '2025-02-01' }, TODAY)).toBe('2025-02-01')
  expect(purchaseDay({ acquiredDate: null, statusDate: null }, TODAY)).toBe(TODAY)
})

test('in profit and loss, the lines add up to each species and the species to the whole', () => {
  const entries = fc.constantFrom(...ENTRY_KINDS).chain((kind) =>
    fc.record({
      kind: fc.constant(kind),
      category: fc.constantFrom(...seededCategories('livestock', kind)),
      species: fc.constantFrom(...SPECIES),
      amountPaise: fc.integer({ min: 1, max: 1e9 }).map(paise),
    }),
  )
  const netOf = (lines) => sum(lines.map(({ kind, amountPaise }) => (kind === 'income' ? amountPaise : -amountPaise)))
  fc.assert(
    fc.property(fc.array(entries), (sums) => {
      const { all, bySpecies } = livestockResult(sums)

      expect(all.totals.netPaise).toBe(netOf(sums))
      expect(sum(bySpecies.map(({ totals }) => totals.netPaise))).toBe(netOf(sums))
      for (const { lines, totals } of [all, ...bySpecies]) expect(netOf(lines)).toBe(totals.netPaise)
    }),
    SEEDED,
  )
})
