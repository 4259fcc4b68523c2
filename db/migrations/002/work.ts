import { amount, choice, day, flag, KEYS, PLACE, refers } from '@/db/migrations/002/columns'
import type { Step } from '@/db/migrations/steps'
export const WORK_STEPS: readonly Step[] = [
  {
    rebuild: 'workCategories',
    as: `(
      ${KEYS},
      name TEXT NOT NULL,
      renamed INTEGER CHECK (renamed IN (0, 1)),
      ${amount('ratePaise')},
      unit TEXT,
      ${flag('archived')}
    ) STRICT`,
  },
  {
    // Stored in date order, so a day, a month or a season is one stretch of the file.
    rebuild: 'attendance',
    as: `(
      id TEXT NOT NULL UNIQUE,
      workerId TEXT NOT NULL ${refers('workers')},
      ${day('date')} NOT NULL,
      categoryId TEXT NOT NULL ${refers('workCategories')},
      ${choice('status', 'present half absent')} NOT NULL,
      ${amount('ratePaise')},
      second TEXT CHECK (second IS NULL OR (status = 'present' AND json_type(second) = 'object')),
      ${PLACE},
      PRIMARY KEY (date, workerId)
    ) STRICT, WITHOUT ROWID`,
  },
  'CREATE INDEX attendanceByWorker ON attendance (workerId, date, status, ratePaise, second)',
  `CREATE INDEX attendanceByCrop ON attendance (cropCycleId, workerId, status, ratePaise, categoryId, farmId, second)
   WHERE cropCycleId IS NOT NULL`,
  'CREATE INDEX attendanceWithSecond ON attendance (date, workerId, second) WHERE second IS NOT NULL',
  `CREATE INDEX attendanceByOwnWage ON attendance (categoryId, date, ratePaise)
   WHERE ratePaise IS NOT NULL AND status <> 'absent'`,
]
