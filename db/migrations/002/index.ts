import { ACCOUNT_STEPS } from '@/db/migrations/002/accounts'
import { BACKUP_STEPS } from '@/db/migrations/002/backup'
import { DRAFT_STEPS } from '@/db/migrations/002/drafts'
import { ENTRY_STEPS } from '@/db/migrations/002/entries'
import { FARM_STEPS } from '@/db/migrations/002/farms'
import { LIVESTOCK_STEPS } from '@/db/migrations/002/livestock'
import { PARTY_STEPS } from '@/db/migrations/002/parties'
import { WORK_STEPS } from '@/db/migrations/002/work'
import { WORKER_STEPS } from '@/db/migrations/002/workers'
import type { Step } from '@/db/migrations/steps'
/** Version 1 kept its running counts in the migration. Those still needed are now in `db/derived`. */
const DROP_COUNTS = `
DROP TRIGGER dayAdded; DROP TRIGGER dayChanged; DROP TRIGGER dayRemoved;
DROP TRIGGER workerAdded; DROP TRIGGER ratesChanged; DROP TRIGGER workerRemoved;
DROP TRIGGER paymentAdded; DROP TRIGGER paymentChanged; DROP TRIGGER paymentRemoved;
DROP VIEW workedDays; DROP TABLE dayCounts; DROP TABLE rateEnds; DROP TABLE paymentSums;`

export const MIGRATION_2: readonly Step[] = [
  DROP_COUNTS,
  ...FARM_STEPS,
  ...LIVESTOCK_STEPS,
  ...PARTY_STEPS,
  ...ENTRY_STEPS,
  ...WORKER_STEPS,
  ...WORK_STEPS,
  ...ACCOUNT_STEPS,
  ...DRAFT_STEPS,
  ...BACKUP_STEPS,
]
