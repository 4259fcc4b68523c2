import { amount, choice, day, flag, KEYS, PLACE, refers } from '@/db/migrations/002/columns'
import type { Step } from '@/db/migrations/steps'
export const ENTRY_STEPS: readonly Step[] = [
  `CREATE TABLE entryCategories (
    ${KEYS},
    name TEXT NOT NULL,
    ${choice('kind', 'income expense')} NOT NULL,
    ${choice('scope', 'crop livestock')} NOT NULL,
    ${flag('archived')}
  ) STRICT`,
  {
    rebuild: 'transactions',
    as: `(
      ${KEYS},
      ${choice('kind', 'income expense')} NOT NULL,
      ${choice('scope', 'crop livestock general')} NOT NULL,
      category TEXT NOT NULL,
      ${amount('amountPaise')} NOT NULL,
      ${day('date')} NOT NULL,
      quantity REAL CHECK (quantity > 0),
      unit TEXT,
      ${amount('ratePaise')},
      note TEXT,
      createdAt TEXT NOT NULL,
      animalId TEXT,
      species TEXT,
      partyId TEXT ${refers('parties')},
      billId TEXT,
      ${PLACE},
      CHECK (species IS NOT NULL OR (animalId IS NULL AND scope <> 'livestock')),
      CHECK (farmId IS NOT NULL OR scope <> 'crop'),
      FOREIGN KEY (animalId, species) ${refers('animals', 'id, species')}
    ) STRICT`,
  },
  'CREATE INDEX transactionsByDate ON transactions (date, createdAt, kind, scope, category, species, amountPaise, partyId, billId)',
  `CREATE INDEX transactionsByFarm ON transactions (farmId, date, createdAt, kind, category, amountPaise)
   WHERE farmId IS NOT NULL`,
  'CREATE INDEX transactionsByCrop ON transactions (cropCycleId, kind, amountPaise) WHERE cropCycleId IS NOT NULL',
  `CREATE INDEX transactionsByAnimal ON transactions (animalId, date, createdAt, kind, amountPaise)
   WHERE animalId IS NOT NULL`,
  `CREATE INDEX transactionsByParty ON transactions (partyId, kind, category, unit, date, quantity, amountPaise)
   WHERE partyId IS NOT NULL`,
  'CREATE INDEX transactionsByBill ON transactions (billId) WHERE billId IS NOT NULL',
]
