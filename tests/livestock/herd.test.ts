import fc from 'fast-check'

import { ENTRY_KINDS, SPECIES } from '@/domain/choices'
import { seededCategories } from '@/domain/entries/categories'
import { withDeparture } from '@/domain/livestock/events'
import { herdOf } from '@/domain/livestock/herd'
import { historyOf } from '@/domain/livestock/history'
import { livestockResult } from '@/domain/livestock/livestockResult'
import { purchaseDay } from '@/domain/livestock/profile'
import { paise } from '@/domain/money'
import { anAnimal, TODAY } from '@/tests/support/records'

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

test.each`
  count | date            | problems
  ${50} | ${'2025-06-01'} | ${null}
  ${51} | ${'2025-06-01'} | ${{ count: 'moreThanKept' }}
  ${1}  | ${'2025-05-31'} | ${{ date: 'beforeAcquired' }}
`('$count of 50 bought on 1 June, going on $date: $problems', ({ count, date, problems }) => {
  const flock = anAnimal({ count: 50, acquiredDate: '2025-06-01' })
  const changed = withDeparture(historyOf(flock, [], []), { id: 'part', status: 'dead', count, date, sale: null })
  expect(changed.problems ?? null).toEqual(problems)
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
