import { screen } from '@testing-library/react-native'

import { byArea, soldOf } from '@/domain/reports/cropFigures'
import { totalsOf } from '@/domain/reports/totals'
import { openApp, see, seeIn, tap, type } from '@/tests/support/app'
import { aCrop, aFarm, anAdjustment, anAttendance, anEntry, aWorker, rupees } from '@/tests/support/records'

const farm = aFarm({ area: 6 })
const crop = aCrop({ farmId: farm.id, area: 160, areaUnit: 'guntha', actualYield: 20 })
const other = aCrop({ farmId: farm.id, crop: 'Tur' })
const here = { farmId: farm.id, cropCycleId: crop.id }
const worker = aWorker()
const entry = (category, amount, more?) =>
  anEntry({ scope: 'crop', ...here, category, amountPaise: rupees(amount), ...more })
const sale = (amount, quantity, unit) => entry('cropSale', amount, { kind: 'income', quantity, unit })
const records = {
  farms: [farm],
  cropCycles: [crop, other],
  workers: [worker],
  attendance: [anAttendance({ workerId: worker.id, ...here })],
  workerAdjustments: [
    anAdjustment({
      workerId: worker.id,
      ...here,
      categoryId: 'weeding',
      quantity: 14,
      unit: 'person',
      amountPaise: rupees(3500),
    }),
    anAdjustment({
      workerId: worker.id,
      ...here,
      categoryId: 'harvesting',
      quantity: 37.5,
      unit: 'kg',
      amountPaise: rupees(375),
    }),
  ],
  transactions: [
    entry('seed', 3000),
    entry('seed', 725, { date: '2025-05-20' }),
    entry('fertilizer', 9999, { cropCycleId: other.id }),
    sale(55_200, 12, 'quintal'),
    sale(15_000, 300, 'kg'),
    sale(1000, null, null),
  ],
}

async function openCrop(name, tables = records) {
  const app = await openApp({ records: tables })
  await tap('Farms')
  await tap(/North plot/)
  await tap(new RegExp(`^${name}`))
  return app
}

test('a crop’s page gives its cost by category and work, its sales, its figures by the acre and its records', async () => {
  await openCrop('Soybean')
  await seeIn('crop-page-expense', '₹8,000.00')
  await seeIn('crop-page-net', '₹63,200.00')
  await seeIn('crop-expense-categories', 'Seed₹3,725.00Wages₹4,275.00')
  await seeIn('labour-weeding', '15 days₹3,900.00')
  await seeIn('labour-harvesting', '37.5 kg₹375.00')
  await seeIn('unit-cost', 'Cost per quintal₹400.00')
  await seeIn('sold-quintal', '15 quintal')
  await seeIn('price-quintal', '₹4,680.00')
  await seeIn('crop-by-area', 'Per acreOn 160 gunthaExpense₹2,000.00Yield5 quintalNet₹15,800.00')
  await seeIn('crop-ready', '20 May 2025')
  expect(screen.getByTestId('crop-ready')).not.toHaveTextContent(/Fertilizer/)
})

test('a crop with no area of its own goes by its farm’s, until the pencil gives it one', async () => {
  await openCrop('Tur')
  await seeIn('area-cost', '₹1,666.50')
  await tap('Edit crop')
  await type('Area under this crop', '2')
  await tap('Save')
  await seeIn('crop-by-area', 'On 2 acreExpense₹4,999.50')
})

test('an expense from a crop’s page goes to that crop', async () => {
  await openCrop('Soybean')
  await tap('Expense')
  await type('Amount', '100')
  await tap('Seed')
  await tap('Save')
  await seeIn('crop-expense-seed', '₹3,825.00')
})

test('deleting a crop from its page returns to the farm', async () => {
  await openCrop('Tur', { farms: [farm], cropCycles: [other] })
  await tap('Edit crop')
  await tap('Delete')
  await tap('Delete')
  await see('No crop yet')
  expect(screen.queryByTestId('crop-ready')).toBeNull()
})

test('bags are never added to weights, and a bigha is never converted', () => {
  const sales = [
    { unit: 'bag', thousandths: 3000, amountPaise: rupees(1000) },
    { unit: 'tonne', thousandths: 500, amountPaise: rupees(20_000) },
  ]
  expect(soldOf(sales, 'quintal')).toEqual([
    { unit: 'quintal', quantity: 5, pricePaise: rupees(4000) },
    { unit: 'bag', quantity: 3, pricePaise: rupees(333.33) },
  ])
  expect(byArea({ area: 4, areaUnit: 'bigha' }, crop, totalsOf([], rupees(1000)))).toEqual({
    unit: 'bigha',
    costPaise: rupees(250),
    netPaise: rupees(-250),
    harvest: 5,
  })
})
