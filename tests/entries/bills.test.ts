import fc from 'fast-check'
import sum from 'lodash/sum'
import sumBy from 'lodash/sumBy'

import { asBill, NO_RECORDS, plainBill, recordsOf } from '@/domain/entries/bills'
import { billValues, withChange } from '@/domain/entries/entryValues'
import { cropLink, speciesLink } from '@/domain/entries/links'
import { parseBill } from '@/domain/entries/parseBill'
import { apportion, shareOut } from '@/domain/entries/shares'
import { amountText, paise } from '@/domain/money'
import { quantityText } from '@/domain/numbers'
import { aCrop, aFarm, anEntry, aPartyPayment, rupees, TODAY } from '@/tests/support/records'

const SEEDED = { seed: 39 }
const FORM = { from: 'form', today: TODAY } as const
const NO_FACTS = { own: [], uses: [], lastSales: [] }

/** One farm and its crop for each area. */
function landOf(...areas) {
  const farms = areas.map(([area, areaUnit = 'acre']) => aFarm({ area, areaUnit }))
  const cropCycles = farms.map(({ id }) => aCrop({ farmId: id }))
  const places = cropCycles.map(({ id, farmId }) => ({ farmId, cropCycleId: id }))
  return { farms, cropCycles, places }
}

const land = landOf([4], [2])
const blank = { ...billValues(plainBill(anEntry(cropLink(land.cropCycles[0]))), land), amountPaise: '' }
const sharing = (...amounts) => land.places.map((place, at) => ({ ...place, amountPaise: amounts[at] ?? '' }))
const sale = { kind: 'income', category: 'cropSale' }
const cut = (amountPaise) => ({ category: 'marketCharges', amountPaise })
const counter = () => {
  let count = 0
  return () => `new-${++count}`
}

test.each`
  total    | areas                           | parts
  ${10000} | ${[[4], [2]]}                   | ${[6666.67, 3333.33]}
  ${100}   | ${[[1], [1], [1]]}              | ${[33.34, 33.33, 33.33]}
  ${900}   | ${[[1], [20, 'guntha']]}        | ${[600, 300]}
  ${1000}  | ${[[1, 'hectare'], [1]]}        | ${[711.9, 288.1]}
  ${700}   | ${[[5, 'bigha'], [2, 'bigha']]} | ${[500, 200]}
`('₹$total by area is $parts', ({ total, areas, parts }) => {
  const own = landOf(...areas)
  expect(shareOut(rupees(total), 'area', own.places, own)).toEqual(parts.map(rupees))
})

test('a crop’s own area counts in place of its farm’s', () => {
  const own = { ...land, cropCycles: [{ ...land.cropCycles[0], area: 1 }, land.cropCycles[1]] }
  expect(shareOut(rupees(300), 'area', land.places, own)).toEqual([rupees(100), rupees(200)])
})

test.each`
  first   | second  | parts
  ${null} | ${null} | ${[200, 200, 200]}
  ${1}    | ${null} | ${[100, 300, 200]}
  ${4}    | ${null} | ${[240, 240, 120]}
`(
  'crops of $first and $second acres in one field of 4, beside 2 acres, share ₹600 as $parts',
  ({ first, second, parts }) => {
    const [north, south] = land.farms
    const cropCycles = [
      ...[first, second].map((area) => aCrop({ farmId: north.id, area })),
      aCrop({ farmId: south.id }),
    ]
    const places = cropCycles.map(({ id, farmId }) => ({ farmId, cropCycleId: id }))
    expect(shareOut(rupees(600), 'area', places, { ...land, cropCycles })).toEqual(parts.map(rupees))
  },
)

test('the parts add up to the whole, and none is a paisa or more from its exact share', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 1e6 }), { minLength: 1, maxLength: 12 })
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e9 }), weights, (total, all) => {
      const parts = apportion(total, all)
      expect(sum(parts)).toBe(total)
      parts.forEach((part, at) => expect(Math.abs(part - (total * all[at]) / sum(all))).toBeLessThan(1))
    }),
    SEEDED,
  )
})

test('a shared bill’s records add up to the paisa and the gram, and open as the bill that was typed', () => {
  const area = fc.tuple(
    fc.integer({ min: 10, max: 5000 }).map((n) => n / 100),
    fc.constantFrom('acre', 'guntha', 'hectare'),
  )
  const grams = fc.option(fc.integer({ min: 1, max: 1e8 }))
  const areas = fc.array(area, { minLength: 2, maxLength: 6 })
  fc.assert(
    fc.property(
      fc.integer({ min: 1e6, max: 1e9 }),
      areas,
      fc.constantFrom('area', 'equal'),
      grams,
      (total, all, shareBy, weight) => {
        const own = landOf(...all)
        const shares = own.places.map((place) => ({ ...place, amountPaise: '' }))
        const measure = { quantity: quantityText(weight && weight / 1000), unit: 'kg' }
        const values = {
          ...blank,
          ...measure,
          amountPaise: amountText(paise(total)),
          shareBy,
          shares,
          partyId: 'shop',
          spotPaise: '10',
        }
        const records = recordsOf(parseBill(values, FORM, own).record, NO_RECORDS, counter())
        expect(sumBy(records.entries, 'amountPaise')).toBe(total)
        expect(sumBy(records.entries, ({ quantity }) => Math.round(quantity * 1000))).toBe(weight ?? 0)
        const reopened = parseBill(billValues(asBill(records), own), FORM, own).record
        expect(recordsOf(reopened, records, counter())).toEqual(records)
      },
    ),
    SEEDED,
  )
})

test.each([
  [{ amountPaise: '100', shareBy: 'typed', shares: sharing('60', '39.99') }, { shares: 'sharesDoNotAddUp' }],
  [{ amountPaise: '100', shareBy: 'typed', shares: sharing('100', '') }, { shares: 'required' }],
  [{ amountPaise: '100', opened: { shares: true } }, { shares: 'notChosen' }],
  [{ amountPaise: '0.01', shares: sharing() }, { shares: 'tooLittleToShare' }],
  [{ ...sale, amountPaise: '100', cuts: [cut('60'), cut('40.01')] }, { cuts: 'cutsAboveSale' }],
  [{ ...sale, amountPaise: '100', cuts: [cut('1.500')] }, { cuts: 'amountDecimals' }],
  [{ opened: { quantity: true }, ratePaise: '40' }, { quantity: 'required' }],
  [{ quantity: '5000', ratePaise: '5000' }, { ratePaise: 'amountTooLarge' }],
  [{ amountPaise: '100', partyId: 'shop', spotPaise: '5,0' }, { spotPaise: 'unclearComma' }],
])('refusal %#', (typed, problems) => {
  expect(parseBill({ ...blank, ...typed }, FORM, land)).toEqual({ ok: false, problems })
})

test('bigha and acres cannot be shared by area', () => {
  const own = landOf([3, 'bigha'], [2])
  const values = { ...blank, amountPaise: '100', shares: own.places.map((place) => ({ ...place, amountPaise: '' })) }
  expect(parseBill(values, FORM, own).problems).toEqual({ shares: 'areasUnlike' })
})

test('what is typed in a closed part is neither checked nor saved', () => {
  const hidden = { quantity: 'x', ratePaise: 'y', opened: { quantity: false }, cuts: [cut('?')], spotPaise: '?' }
  const { record } = parseBill({ ...blank, ...hidden, amountPaise: '500' }, FORM, land)
  expect(record).toMatchObject({ entry: { quantity: null, ratePaise: null }, cuts: [], spot: null })
})

test('what a backup holds and no form would take stays as it is', () => {
  const stored = anEntry({ category: 'milk', note: 'x'.repeat(900), quantity: 1 / 3, unit: 'tin' })
  const values = { ...billValues(plainBill(stored), land), amountPaise: '7' }
  expect(parseBill(values, FORM, land, stored).record.entry).toEqual({ ...stored, amountPaise: 700 })
})

describe('quantity × rate', () => {
  const after = (facts, ...changes) => changes.reduce((values, change) => withChange(values, change, facts), blank)

  test('a crop sale is in quintals unless another unit, or none, is chosen', () => {
    const [sale, weight] = [{ kind: 'income', category: 'cropSale' }, { quantity: '9.28' }]
    expect(after(NO_FACTS, sale, weight).unit).toBe('quintal')
    expect(after(NO_FACTS, { category: null }, weight, sale).unit).toBe('quintal')
    expect(after(NO_FACTS, sale, { unit: 'kg' }, weight).unit).toBe('kg')
    expect(after(NO_FACTS, sale, weight, { unit: null }, { quantity: '9' }).unit).toBeNull()
  })

  test('fills in the amount, which a typed amount then overrules', () => {
    const priced = [{ quantity: '6.5' }, { ratePaise: '42.35' }]
    expect(after(NO_FACTS, ...priced).amountPaise).toBe('275.28')
    expect(after(NO_FACTS, ...priced, { quantity: '' }).amountPaise).toBe('')
    expect(after(NO_FACTS, ...priced, { amountPaise: '275' }, { quantity: '7' })).toMatchObject({
      amountPaise: '275',
      ratePaise: '',
    })
  })

  const sold = (species, quantity, amount) => ({
    category: 'milk',
    species,
    quantity,
    unit: 'kg',
    amountPaise: rupees(amount),
    ratePaise: null,
  })
  const facts = { ...NO_FACTS, lastSales: [sold('cow', 10, 380), sold('buffalo', 5, 310), sold('goat', 3, 100)] }
  const milk = (species) => ({ kind: 'income', category: 'milk', ...speciesLink(species) })

  test('milk brings its own species’ last rate and unit', () => {
    expect(after(facts, milk('cow'), { quantity: '2' })).toMatchObject({ amountPaise: '76', unit: 'kg' })
    expect(after(facts, milk('cow'), { quantity: '2' }, speciesLink('buffalo')).amountPaise).toBe('124')
    expect(after(facts, milk('goat'))).toMatchObject({ ratePaise: '', unit: 'kg' })
    expect(after(facts, milk('sheep'))).toMatchObject({ ratePaise: '', unit: 'litre' })
  })

  test('the remembered rate yields to a typed amount, and goes with the category', () => {
    expect(after(facts, { amountPaise: '480' }, milk('cow'), { quantity: '2' }).amountPaise).toBe('480')
    expect(after(facts, milk('cow'), { category: 'manure' })).toMatchObject({ ratePaise: '', unit: null })
  })
})

describe('records that the form could not have made are no bill for it', () => {
  const [first, second] = land.cropCycles.map((crop) => anEntry({ ...cropLink(crop), billId: 'b', partyId: 'shop' }))
  const paid = aPartyPayment({ partyId: 'shop', billId: 'b' })

  test('but these are', () => {
    expect(asBill({ entries: [first, second], payments: [paid] }).entry.amountPaise).toBe(rupees(1000))
  })

  test.each([
    [{ date: '2025-07-01' }, [paid]],
    [{ category: 'diesel' }, [paid]],
    [{ note: 'Its own note' }, [paid]],
    [{ partyId: null }, [paid]],
    [{ quantity: 3 }, [paid]],
    [{ cropCycleId: null }, [paid]],
    [cropLink(land.cropCycles[0]), [paid]],
    [{}, [paid, { ...paid, id: 'another' }]],
    [{}, [{ ...paid, direction: 'received' }]],
    [{}, [{ ...paid, date: '2025-07-01' }]],
  ])('%j', (difference, payments) => {
    expect(asBill({ entries: [first, { ...second, ...difference }], payments })).toBeNull()
  })
})
