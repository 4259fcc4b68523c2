import { amount, day, flag, KEYS, refers } from '@/db/migrations/002/columns'
import type { Step } from '@/db/migrations/steps'
export const ACCOUNT_STEPS: readonly Step[] = [
  {
    rebuild: 'workerPayments',
    as: `(
      ${KEYS},
      workerId TEXT NOT NULL ${refers('workers')},
      ${amount('amountPaise')} NOT NULL,
      ${day('date')} NOT NULL,
      mode TEXT NOT NULL,
      ${flag('isAdvance')},
      keptPaise INTEGER CHECK (keptPaise >= 0),
      note TEXT,
      createdAt TEXT
    ) STRICT`,
  },
  'CREATE INDEX paymentsByWorker ON workerPayments (workerId, date, amountPaise)',
  'CREATE INDEX paymentsThatKept ON workerPayments (workerId, date) WHERE keptPaise IS NOT NULL',
  'CREATE INDEX paymentsByDate ON workerPayments (date, amountPaise)',
]
