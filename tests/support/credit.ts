import { placeLink } from '@/domain/entries/links'
import {
  aCrop,
  aFarm,
  anAdjustment,
  anEntry,
  aParty,
  aPartyPayment,
  aPayment,
  aWorker,
  rupees,
} from '@/tests/support/records'

// A season on credit, with sums small enough to check by hand.
const well = aFarm({ name: 'Plot 2' })
const hill = aFarm({ name: 'Plot 20' })
export const cotton = aCrop({ farmId: well.id, crop: 'Cotton' })
export const soybean = aCrop({ farmId: hill.id, crop: 'Soybean' })
export const onCrop = ({ id, farmId }) => placeLink({ farmId, cropCycleId: id })

export const shop = aParty({ name: 'Krishi Kendra', openingPaise: rupees(4000), phone: '9876543210' })
export const trader = aParty({ name: 'Shah Traders' })
export const bank = aParty({ name: 'Credit society' })
export const sunita = aWorker({ name: 'Sunita Pawar' })

const urea = { category: 'fertilizer', date: '2025-06-20', partyId: shop.id, billId: 'urea', note: 'Urea', unit: 'bag' }
const sale = { ...onCrop(soybean), date: '2025-11-20', partyId: trader.id, billId: 'sale' }

/** The shop is owed ₹11,500 and the society ₹1,34,375, and the trader owes ₹24,468. */
export const CREDIT_BOOK = {
  farms: [well, hill],
  cropCycles: [cotton, soybean],
  workers: [sunita],
  parties: [shop, trader, bank],
  transactions: [
    anEntry({ id: 'urea-cotton', ...urea, ...onCrop(cotton), amountPaise: rupees(6666.67), quantity: 20 }),
    anEntry({ id: 'urea-soybean', ...urea, ...onCrop(soybean), amountPaise: rupees(3333.33), quantity: 10 }),
    anEntry({
      id: 'spray',
      ...onCrop(cotton),
      category: 'pesticide',
      date: '2025-07-02',
      amountPaise: rupees(1850.5),
      note: '2 tins',
    }),
    anEntry({
      id: 'sale',
      ...sale,
      kind: 'income',
      category: 'cropSale',
      amountPaise: rupees(55200),
      quantity: 12,
      unit: 'quintal',
      ratePaise: rupees(4600),
    }),
    anEntry({ id: 'cuts', ...sale, category: 'marketCharges', amountPaise: rupees(732) }),
    anEntry({ id: 'interest', category: 'interest', date: '2025-11-05', partyId: bank.id, amountPaise: rupees(4375) }),
    anEntry({ id: 'scrap', kind: 'income', category: 'other', date: '2025-11-02', amountPaise: rupees(160) }),
  ],
  partyPayments: [
    aPartyPayment({
      id: 'loan',
      partyId: bank.id,
      direction: 'received',
      isLoan: true,
      mode: 'bank',
      date: '2025-06-05',
      amountPaise: rupees(150000),
    }),
    aPartyPayment({ id: 'urea-paid', partyId: shop.id, billId: 'urea', date: '2025-06-20', amountPaise: rupees(2500) }),
    aPartyPayment({ id: 'instalment', partyId: bank.id, mode: 'bank', date: '2025-11-06', amountPaise: rupees(20000) }),
    aPartyPayment({
      id: 'sale-received',
      partyId: trader.id,
      billId: 'sale',
      direction: 'received',
      date: '2025-11-20',
      amountPaise: rupees(30000),
    }),
  ],
  workerPayments: [
    aPayment({ id: 'wages', workerId: sunita.id, mode: 'phonepe', date: '2025-07-05', amountPaise: rupees(1000) }),
  ],
  workerAdjustments: [
    anAdjustment({
      id: 'returned',
      workerId: sunita.id,
      kind: 'repayment',
      date: '2025-07-06',
      amountPaise: rupees(300),
    }),
    anAdjustment({ workerId: sunita.id, kind: 'extra', date: '2025-07-04', amountPaise: rupees(900) }),
  ],
}

export const AFTER_HARVEST = '2025-11-24'
