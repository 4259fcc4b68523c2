import { remove, save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { balanceWithout } from '@/domain/accounts/balances'
import type { Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import type { Worker, WorkerAdjustment } from '@/domain/schema/workers'
import type { Directory } from '@/i18n/labels'
import { readAccount } from '@/services/accounts/accounts'
import { readDirectory } from '@/services/directory'

export interface AdjustmentStart {
  worker: Worker
  everyone: readonly Worker[]
  /** The adjustment being corrected. */
  adjustment: WorkerAdjustment | null
  /** Today's, without that adjustment. */
  balancePaise: Paise
  directory: Directory
}

/** Null when the worker, or the adjustment that `id` names, is gone. */
export async function readAdjustmentStart(
  db: Reader,
  workerId: string,
  id: string | null,
  today: Day,
): Promise<AdjustmentStart | null> {
  const [worker, everyone, adjustment, directory] = await Promise.all([
    db.get('workers', workerId),
    db.list('workers'),
    id === null ? null : db.get('workerAdjustments', id),
    readDirectory(db),
  ])
  if (!worker || (id !== null && !adjustment)) return null
  const { balancePaise } = await readAccount(db, worker, today)
  return {
    worker,
    everyone,
    adjustment,
    directory,
    balancePaise: adjustment ? balanceWithout(balancePaise, adjustment, today) : balancePaise,
  }
}

export const saveAdjustment = (adjustment: WorkerAdjustment): Plan => [save('workerAdjustments', adjustment)]

export const deleteAdjustment = (id: string): Plan => [remove('workerAdjustments', id)]
