import { amount, choice, day, flag, KEYS, refers } from '@/db/migrations/002/columns'
import type { Step } from '@/db/migrations/steps'

export const PARTY_STEPS: readonly Step[] = [
  `CREATE TABLE parties (
    ${KEYS},
    name TEXT NOT NULL,
    phone TEXT,
    note TEXT,
    openingPaise INTEGER CHECK (abs(openingPaise) <= 1000000000),
    ${flag('archived')}
  ) STRICT`,
  `CREATE TABLE partyPayments (
    ${KEYS},
    partyId TEXT NOT NULL ${refers('parties')},
    ${choice('direction', 'paid received')} NOT NULL,
    ${amount('amountPaise')} NOT NULL,
    ${day('date')} NOT NULL,
    mode TEXT NOT NULL,
    isLoan INTEGER CHECK (isLoan IN (0, 1)),
    note TEXT,
    billId TEXT,
    createdAt TEXT
  ) STRICT`,
  'CREATE INDEX partyPaymentsByParty ON partyPayments (partyId, direction, mode, isLoan, date, amountPaise)',
  'CREATE INDEX partyPaymentsByDate ON partyPayments (date, direction, amountPaise, billId)',
  'CREATE INDEX partyPaymentsByBill ON partyPayments (billId) WHERE billId IS NOT NULL',
]
