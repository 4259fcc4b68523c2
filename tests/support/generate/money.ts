import type { Animal, CropCycle, Entry } from './backup'
import { cyclesOn, GROWING_DAYS, linkTo } from './land'
import { addDays, dayBetween, momentOn, type Plan } from './plan'
import type { Random } from './random'

type Details = Record<string, unknown> & { amountPaise: number }
type Category = readonly [category: string, leastRupees: number, mostRupees: number]

const CROP_EXPENSES: Category[] = [
  ['seed', 800, 9_000],
  ['fertilizer', 600, 7_000],
  ['fertilizer', 300, 3_000],
  ['pesticide', 300, 4_000],
  ['machinery', 500, 6_000],
  ['labour', 300, 3_000],
  ['irrigation', 100, 2_000],
  ['other', 20, 900],
]
const LIVESTOCK_EXPENSES: Category[] = [
  ['feed', 200, 3_000],
  ['feed', 200, 1_500],
  ['feed', 100, 900],
  ['vet', 100, 1_800],
  ['transport', 100, 900],
  ['other', 20, 500],
]
const NOTES = ['Krishi Seva Kendra', 'उधारीवर घेतले, पुढच्या आठवड्यात बाजाराच्या दिवशी द्यायचे', 'Bill no. 4471', 'नकद दिया']

function priced(random: Random, kind: string, [category, least, most]: Category): Details {
  return { kind, category, amountPaise: random.rupees(least, most) }
}

function sale(category: string, quantity: number, unit: string, pricePaise: number): Details {
  return { kind: 'income', category, quantity, unit, amountPaise: Math.round(quantity * pricePaise) }
}

function cropEntry(random: Random, cycle: CropCycle, date: string): Details {
  const isSale = date > addDays(cycle.sowingDate, GROWING_DAYS - 10) && random.chance(45)
  const details = isSale
    ? sale('cropSale', random.int(4, 24) / 2, 'quintal', random.rupees(2_200, 7_200, 5))
    : priced(random, 'expense', random.pick(CROP_EXPENSES))
  return { scope: 'crop', ...linkTo(cycle), ...details }
}

function livestockEntry(random: Random, animals: Animal[], date: string): Details {
  const kept = animals.filter(({ acquiredDate, statusDate }) => acquiredDate <= date && date <= (statusDate ?? date))
  const milkers = kept.filter(({ species }) => species === 'cow' || species === 'buffalo')
  const isMilk = random.chance(55)
  const { id, species } = random.pick(isMilk ? milkers : kept)
  const link = { scope: 'livestock', species, animalId: random.chance(70) ? id : undefined }
  if (isMilk) return { ...link, ...sale('milk', random.int(12, 60) / 2, 'litre', random.int(68, 124) * 50) }
  if (random.chance(10)) return { ...link, ...priced(random, 'income', ['manure', 500, 5_000]) }
  return { ...link, ...priced(random, 'expense', random.pick(LIVESTOCK_EXPENSES)) }
}

function generalEntry(random: Random): Details {
  const details = random.chance(15)
    ? priced(random, 'income', ['other', 1_000, 6_000])
    : priced(random, 'expense', random.pick(CROP_EXPENSES))
  return { scope: 'general', ...details }
}

export function makeTransactions(plan: Plan, cycles: CropCycle[], animals: Animal[]): Entry[] {
  const { counts, random, firstDay, today } = plan
  const entry = (date: string, details: Details): Entry => ({
    id: random.id(),
    date,
    note: random.chance(25) ? random.pick(NOTES) : undefined,
    createdAt: momentOn(date),
    ...details,
  })

  const trades = animals.flatMap(({ id, species, count, acquiredDate, purchasePaise, status, statusDate }) => {
    const link = { scope: 'livestock', animalId: id, species }
    const amountPaise = Number(purchasePaise ?? count * random.rupees(200, 6_000))
    const bought = entry(acquiredDate, { ...link, kind: 'expense', category: 'animalPurchase', amountPaise })
    const sold = entry(statusDate ?? today, { ...link, kind: 'income', category: 'animalSale', amountPaise })
    return [...(purchasePaise ? [bought] : []), ...(status === 'sold' ? [sold] : [])]
  })

  const everyday = Array.from({ length: counts.transactions - trades.length }, (_, index) => {
    // One entry in twenty is from this month, whatever the seed and however young the month.
    const date = dayBetween(random, index % 20 ? firstDay : `${today.slice(0, 8)}01`, today)
    if (random.chance(50)) return entry(date, livestockEntry(random, animals, date))
    const cycle = random.chance(88) ? random.pick(cyclesOn(cycles, date)) : undefined
    return entry(date, cycle ? cropEntry(random, cycle, date) : generalEntry(random))
  })
  return [...trades, ...everyday]
}

/** The largest amount that the app takes, for the screens to fit. */
export function largestEntry({ random, today }: Plan, cycles: CropCycle[]): Entry {
  const cycle = cyclesOn(cycles, today).at(-1)
  const link = { scope: cycle ? 'crop' : 'general', ...linkTo(cycle) }
  const details = {
    kind: 'income',
    category: 'other',
    amountPaise: 1_00_00_000_00,
    note: 'महामार्गासाठी गेलेल्या जमिनीचा मोबदला',
  }
  return { id: random.id(), date: today, createdAt: momentOn(today), ...link, ...details }
}
