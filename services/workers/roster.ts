import type { Reader } from '@/db/engine/reader'
import type { Day } from '@/domain/days'
import { sortByName } from '@/domain/names'
import type { Worker } from '@/domain/schema/workers'
import type { WorkerAccount } from '@/domain/workers/account'
import { readAccounts } from '@/services/workers/accounts'

export interface Roster {
  /** By name. */
  accounts: readonly WorkerAccount[]
  /** In the order added, which is what numbers namesakes. */
  everyone: readonly Worker[]
}

/** Kept between payments, since comparing hundreds of names is slow on a phone. */
export function readWorkersByName(db: Reader): Promise<readonly Worker[]> {
  return db.remember({ name: 'workersByName', from: ['workers'] }, async () =>
    sortByName(await db.list('workers'), ({ name }) => name),
  )
}

export async function readRoster(db: Reader, today: Day): Promise<Roster> {
  const [accounts, everyone, byName] = await Promise.all([
    readAccounts(db, today),
    db.list('workers'),
    readWorkersByName(db),
  ])
  const byId = new Map(accounts.map((account) => [account.worker.id, account]))
  return { accounts: byName.flatMap(({ id }) => byId.get(id) ?? []), everyone }
}
