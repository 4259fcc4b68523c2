import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'

import type { CropCycle, Entry, Party, PartyPayment } from './backup'
import { cyclesOn, linkTo } from './land'
import { addDays, dayBetween, momentOn, type Plan } from './plan'
import type { Random } from './random'

const TRADES = ['shop', 'trader', 'dairy', 'lender', 'shop', 'trader'] as const
type Trade = (typeof TRADES)[number]

const NAMES = [
  'Krishi Seva Kendra',
  'Shah Traders',
  'गोकुळ दूध संघ',
  'Credit society',
  'श्री छत्रपती शिवाजी कृषी सेवा केंद्र',
  'Shah Traders',
]
const MODES = ['cash', 'cash', 'gpay', 'phonepe', 'bank']

const tradeOf = (index: number): Trade => TRADES[index % TRADES.length] as Trade

function makeParties({ counts, random }: Plan): Party[] {
  return Array.from({ length: counts.parties }, (_, index) => ({
    id: random.id(),
    name: NAMES[index] ?? `${random.pick(['Patil', 'Jadhav', 'Agarwal', 'Shinde'])} ${tradeOf(index)} ${index}`,
    phone: index % 2 ? undefined : String(random.int(9_000_000_000, 9_999_999_999)),
    note: index === NAMES.length - 1 ? 'Latur market' : undefined,
    openingPaise: { shop: random.rupees(500, 9_000), dairy: -random.rupees(500, 3_000) }[tradeOf(index) as string],
    archived: false,
  }))
}

function tradeFor({ kind, category }: Entry): Trade | null {
  if (kind === 'expense')
    return ['seed', 'fertilizer', 'pesticide', 'feed'].includes(category as string) ? 'shop' : null
  return category === 'milk' ? 'dairy' : category === 'cropSale' ? 'trader' : null
}

/** The entry that makes a bill of `entry`: a sale's cuts, or another crop's share of a purchase. */
function otherHalf(random: Random, entry: Entry, cycles: CropCycle[]): Entry | null {
  const half = { ...entry, id: random.id(), quantity: undefined, unit: undefined }
  if (entry.category === 'cropSale') {
    return {
      ...half,
      kind: 'expense',
      category: 'marketCharges',
      amountPaise: Math.ceil(entry.amountPaise / 8_000) * 100,
    }
  }
  const other = entry.scope === 'crop' && cyclesOn(cycles, entry.date).find(({ id }) => id !== entry.cropCycleId)
  return other ? { ...half, ...linkTo(other), amountPaise: random.rupees(300, 4_000) } : null
}

function payment(random: Random, partyId: string, date: string, owedPaise: number): PartyPayment {
  const direction = owedPaise > 0 ? 'paid' : 'received'
  const amountPaise = Math.abs(owedPaise)
  return { id: random.id(), partyId, date, direction, amountPaise, mode: random.pick(MODES), createdAt: momentOn(date) }
}

const owed = ({ kind, amountPaise }: Entry): number => (kind === 'expense' ? amountPaise : -amountPaise)

/** A loan each year, with its interest, and all but the latest paid back. */
function loans({ counts, random, today }: Plan, partyId: string): { entries: Entry[]; payments: PartyPayment[] } {
  const years = Array.from({ length: counts.years }, (_, back) => {
    const taken = addDays(today, -365 * back - random.int(120, 300))
    const [amountPaise, date] = [random.rupees(20_000, 150_000, 1_000), addDays(taken, 110)]
    const interest = { kind: 'expense', scope: 'general', category: 'interest', amountPaise: amountPaise / 25 }
    return {
      entry: { id: random.id(), ...interest, partyId, date, createdAt: momentOn(date) },
      payments: [
        { ...payment(random, partyId, taken, -amountPaise), isLoan: true },
        ...(back > 0 ? [payment(random, partyId, date, amountPaise + interest.amountPaise)] : []),
      ],
    }
  })
  return { entries: years.map(({ entry }) => entry), payments: years.flatMap(({ payments }) => payments) }
}

/** Puts some of the entries on parties' accounts, some of those as bills, and pays most of them off. */
export function makeCredit(
  plan: Plan,
  plain: Entry[],
  cycles: CropCycle[],
): { parties: Party[]; transactions: Entry[]; partyPayments: PartyPayment[] } {
  const { random, today } = plan
  const parties = makeParties(plan)
  const dealingIn = (trade: Trade): Party[] => parties.filter((_, index) => tradeOf(index) === trade)
  const borrowed = dealingIn('lender').map(({ id }) => loans(plan, id))
  const added = borrowed.flatMap(({ entries }) => entries)
  const partyPayments = borrowed.flatMap(({ payments }) => payments)
  const unpaid = new Map<string, number>()

  const entries = sortBy(plain, 'date').map((bare) => {
    const trade = tradeFor(bare)
    if (!trade || !random.chance(45)) return bare
    // The first of each trade has the most custom, and so a long ledger.
    const { id: partyId } = random.pick(dealingIn(trade).slice(0, random.chance(40) ? 1 : undefined))
    const entry: Entry = { ...bare, partyId }
    const half = random.chance(30) ? otherHalf(random, entry, cycles) : null
    let owedPaise = sumBy(half ? [entry, half] : [entry], owed)
    if (half) {
      entry.billId = half.billId = random.id()
      const onTheSpot = Math.round(owedPaise / 300) * 100
      partyPayments.push({ ...payment(random, partyId, entry.date, onTheSpot), billId: entry.billId })
      added.push(half)
      owedPaise -= onTheSpot
    }
    owedPaise += unpaid.get(partyId) ?? 0
    const settles = entry.date < addDays(today, -30) && random.chance(25)
    if (settles)
      partyPayments.push(payment(random, partyId, dayBetween(random, entry.date, addDays(entry.date, 20)), owedPaise))
    unpaid.set(partyId, settles ? 0 : owedPaise)
    return entry
  })

  // As many small cash expenses go as were added, so that the book keeps its stated size.
  const spare = entries.filter(
    ({ kind, partyId, category }) => kind === 'expense' && !partyId && category !== 'animalPurchase',
  )
  const dropped = new Set(random.shuffled(spare).slice(0, added.length))
  return { parties, transactions: [...entries.filter((entry) => !dropped.has(entry)), ...added], partyPayments }
}
