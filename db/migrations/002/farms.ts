import { choice, day, flag, KEYS, refers } from '@/db/migrations/002/columns'
import type { Step } from '@/db/migrations/steps'
export const FARM_STEPS: readonly Step[] = [
  {
    rebuild: 'farms',
    as: `(
      ${KEYS},
      name TEXT NOT NULL,
      area REAL NOT NULL CHECK (area > 0),
      areaUnit TEXT NOT NULL,
      note TEXT,
      ${flag('archived')},
      createdAt TEXT NOT NULL
    ) STRICT`,
  },
  {
    rebuild: 'cropCycles',
    as: `(
      ${KEYS},
      farmId TEXT NOT NULL ${refers('farms')},
      crop TEXT NOT NULL,
      variety TEXT,
      ${choice('season', 'kharif rabi zaid perennial')} NOT NULL,
      year INTEGER NOT NULL,
      area REAL CHECK (area > 0),
      areaUnit TEXT,
      ${day('sowingDate')},
      expectedYield REAL CHECK (expectedYield >= 0),
      actualYield REAL CHECK (actualYield >= 0),
      yieldUnit TEXT NOT NULL,
      ${choice('status', 'planned growing harvested closed')} NOT NULL,
      UNIQUE (id, farmId)
    ) STRICT`,
  },
  // One link served every form. Each job's own is found again from its records.
  "DELETE FROM preferences WHERE key = 'lastLink'",
]
