import { placeLabel } from '@/i18n/labels'
import { translator } from '@/i18n/translator'
import { aCrop, aFarm } from '@/tests/support/records'

const farm = aFarm()
const [last, now] = [2024, 2025].map((year) => aCrop({ farmId: farm.id, year }))
const directory = { farms: [farm], cropCycles: [last, now] }

test.each([
  [now, undefined, 'North plot · Soybean · Kharif 2025'],
  [now, '2025-07-08', 'North plot · Soybean'],
  [now, '2025-11-08', 'North plot · Soybean · Kharif 2025'],
  [last, '2025-07-08', 'North plot · Soybean · Kharif 2024'],
])('a crop’s season is left out only beside a date that says it: %#', (crop, date, label) => {
  expect(placeLabel(translator('en'), directory, { farmId: farm.id, cropCycleId: crop.id }, date)).toBe(label)
})
