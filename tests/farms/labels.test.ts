import { cropLink } from '@/domain/entries/links'
import { farmLabel, placeLabel } from '@/i18n/labels'
import { translator } from '@/i18n/translator'
import { aCrop, aFarm, tablesOf } from '@/tests/support/records'

const t = translator('en')

const farm = aFarm()
const onion = (fields) => aCrop({ farmId: farm.id, crop: 'Onion', ...fields })

test.each`
  crops                                                                         | labels
  ${[{ variety: 'Red' }, { crop: 'Tur' }]}                                      | ${['Onion', 'Tur']}
  ${[{ variety: 'Red' }, { variety: 'White', crop: 'onion' }]}                  | ${['Onion · Red', 'onion · White']}
  ${[{}, { year: 2024 }]}                                                       | ${['Onion · Kharif 2025', 'Onion · Kharif 2024']}
  ${[{ variety: 'Red' }, { variety: 'Red', year: 2024 }, { variety: 'White' }]} | ${['Onion · Red · Kharif 2025', 'Onion · Kharif 2024', 'Onion · White']}
  ${[{}, {}]}                                                                   | ${['Onion · Kharif 2025 · No. 1', 'Onion · Kharif 2025 · No. 2']}
`('crops read $labels', ({ crops, labels }) => {
  const cropCycles = crops.map(onion)
  const directory = tablesOf({ farms: [farm], cropCycles })
  expect(cropCycles.map((cycle) => placeLabel(t, directory, cropLink(cycle)))).toEqual(
    labels.map((label) => `North plot · ${label}`),
  )
})

test('farms of one name are told apart by where they are, else by area', () => {
  const farms = [aFarm({ note: 'By the canal' }), aFarm({ area: 3 }), aFarm({ name: 'constructor' })]
  expect(farms.map((one) => farmLabel(t, one, farms))).toEqual([
    'North plot · By the canal',
    'North plot · 3 acre',
    'constructor',
  ])
})
