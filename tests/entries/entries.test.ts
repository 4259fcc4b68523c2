import fc from 'fast-check'

import { ENTRY_KINDS } from '@/domain/choices'
import { plainBill } from '@/domain/entries/bills'
import { seededCategories } from '@/domain/entries/categories'
import { underDays } from '@/domain/entries/dayBook'
import { billValues, withChange } from '@/domain/entries/entryValues'
import { animalLink, nextPlace, NO_LINK, placeLink, speciesLink } from '@/domain/entries/links'
import { parseBill } from '@/domain/entries/parseBill'
import { paise } from '@/domain/money'
import { aCrop, aFarm, anAnimal, anEntry, TODAY } from '@/tests/support/records'

const SEEDED = { seed: 7 }
const NO_LAND = { farms: [], cropCycles: [] }
const farm = aFarm()
const crop = aCrop({ farmId: farm.id })
const cow = anAnimal()
const cropLink = placeLink({ farmId: farm.id, cropCycleId: crop.id })

test('a change of kind or link drops only a category that no longer fits', () => {
  const links = fc.constantFrom(NO_LINK, cropLink, speciesLink('goat'), animalLink(cow))
  fc.assert(
    fc.property(
      fc.constantFrom(...seededCategories('general', 'expense')),
      fc.constantFrom(...ENTRY_KINDS),
      links,
      (category, kind, link) => {
        const values = billValues(plainBill(anEntry({ category, note: 'Shop', quantity: 2, unit: 'bag' })), NO_LAND)
        const fits = seededCategories(link.scope, kind).includes(category)
        expect(withChange(values, { kind, ...link }, { own: [], uses: [], lastSales: [] })).toEqual({
          ...values,
          kind,
          ...link,
          category: fits ? category : null,
        })
      },
    ),
    SEEDED,
  )
})

test('an entry that is opened and saved untouched stays the same', () => {
  const amounts = fc.integer({ min: 1, max: 1e9 })
  fc.assert(
    fc.property(amounts, fc.option(amounts), (amount, thousandths) => {
      const entry = anEntry({ amountPaise: paise(amount), quantity: thousandths && thousandths / 1000 })
      expect(parseBill(billValues(plainBill(entry), NO_LAND), { from: 'form', today: TODAY }, NO_LAND)).toEqual({
        ok: true,
        record: plainBill(entry),
      })
    }),
    SEEDED,
  )
})

test.each`
  other                                  | takesOver
  ${{ season: 'rabi', year: 2025 }}      | ${true}
  ${{ season: 'kharif', year: 2025 }}    | ${true}
  ${{ season: 'perennial', year: 2020 }} | ${true}
  ${{ season: 'rabi', year: 2024 }}      | ${false}
`(
  'an open crop of $other.season $other.year takes over from a closed Kharif 2025: $takesOver',
  ({ other, takesOver }) => {
    const open = aCrop({ farmId: farm.id, ...other })
    const cycles = [{ ...crop, status: 'closed' }, open]
    expect(nextPlace(cropLink, cycles)).toEqual({ farmId: farm.id, cropCycleId: takesOver ? open.id : null })
  },
)

test('each day has one heading', () => {
  const [a, b, c] = [anEntry(), anEntry(), anEntry({ date: '2025-07-01' })]
  expect(underDays([a, b, c])).toEqual([TODAY, a, b, '2025-07-01', c])
})
