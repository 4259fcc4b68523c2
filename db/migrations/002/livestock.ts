import { amount, choice, day, KEYS } from '@/db/migrations/002/columns'
import type { Step } from '@/db/migrations/steps'
export const LIVESTOCK_STEPS: readonly Step[] = [
  {
    rebuild: 'animals',
    as: `(
      ${KEYS},
      species TEXT NOT NULL,
      tag TEXT,
      name TEXT,
      count INTEGER NOT NULL CHECK (count >= 1),
      breed TEXT,
      ${choice('sex', 'male female mixed unknown')} NOT NULL,
      ${day('acquiredDate')},
      ${amount('purchasePaise')},
      ${choice('status', 'active sold dead')} NOT NULL,
      ${day('statusDate')},
      notes TEXT,
      groupId TEXT,
      tradeIds TEXT,
      UNIQUE (id, species)
    ) STRICT`,
  },
]
