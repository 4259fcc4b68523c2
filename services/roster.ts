import type { Reader } from '@/db/reader'
import type { WorkerAccount } from '@/domain/accounts'
import type { Day } from '@/domain/days'
import type { Worker } from '@/domain/records'
import { byWorkerName } from '@/domain/roster'
import { readAccounts } from '@/services/accounts'

export interface Roster {
  /** By name. */
  accounts: readonly WorkerAccount[]
  /** In the order added, which is what numbers namesakes. */
  everyone: readonly Worker[]
}

export async function readRoster(db: Reader, today: Day): Promise<Roster> {
  const [accounts, everyone] = await Promise.all([readAccounts(db, today), db.list('workers')])
  return { accounts: byWorkerName(accounts), everyone }
}
