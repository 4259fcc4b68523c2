import { amount, choice, day, flag, KEYS, PLACE, refers } from '@/db/migrations/002/columns'
import type { Step } from '@/db/migrations/steps'
export const WORKER_STEPS: readonly Step[] = [
  {
    rebuild: 'workers',
    as: `(
      ${KEYS},
      name TEXT NOT NULL,
      ${choice('kind', 'annual contract daily')} NOT NULL,
      ${amount('salaryPaise')},
      ${choice('salaryPer', 'year month')},
      ${amount('dailyRatePaise')},
      gang TEXT CHECK (gang IS NULL OR json_type(gang) = 'object'),
      earlierRates TEXT NOT NULL CHECK (json_type(earlierRates) = 'array'),
      ${day('startDate')} NOT NULL,
      ${day('endDate')} CHECK (endDate >= startDate),
      phone TEXT,
      note TEXT,
      ${flag('active')},
      ${PLACE},
      CHECK (iif(kind = 'daily', dailyRatePaise, salaryPaise) IS NOT NULL)
    ) STRICT`,
  },
  {
    rebuild: 'workerAdjustments',
    as: `(
      ${KEYS},
      workerId TEXT NOT NULL ${refers('workers')},
      ${day('date')} NOT NULL,
      ${choice('kind', 'extra deduction repayment openingDue openingAdvance')} NOT NULL,
      ${amount('amountPaise')} NOT NULL,
      quantity REAL CHECK (quantity > 0),
      unit TEXT,
      ${amount('ratePaise')},
      gangPart TEXT,
      note TEXT,
      categoryId TEXT ${refers('workCategories')},
      createdAt TEXT,
      ${PLACE}
    ) STRICT`,
  },
  'CREATE INDEX adjustmentsByWorker ON workerAdjustments (workerId, kind, date, amountPaise)',
  'CREATE INDEX adjustmentsByKind ON workerAdjustments (kind, date, amountPaise)',
]
