import { remove, save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { findOpeningId } from '@/db/queries/workers/ledgerRecords'
import { balanceWithout } from '@/domain/accounts/accounts'
import type { Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import { askFirst, type Unconfirmed } from '@/domain/refusals'
import type { Worker, WorkerAdjustment } from '@/domain/schema/workers'
import { excessOf, movementOf, takesAway, type Excess } from '@/domain/workers/account'
import type { Directory } from '@/i18n/labels'
import { readAccount } from '@/services/accounts/ledger'
import { readDirectory } from '@/services/directory'
import { workerSource } from '@/services/workers/accountSource'

export interface AdjustmentStart {
  worker: Worker
  everyone: readonly Worker[]
  /** The adjustment being corrected. */
  adjustment: WorkerAdjustment | null
  /** Without that adjustment. */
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
  const { balancePaise } = await readAccount(db, { source: workerSource, holder: worker, today })
  return {
    worker,
    everyone,
    adjustment,
    directory,
    balancePaise: adjustment ? balanceWithout(balancePaise, movementOf(worker, adjustment)) : balancePaise,
  }
}

/** The id of the balance that was carried over from the old notebook, if one was. */
export const readOpeningId = findOpeningId

/** Asks first about a deduction above all that was earned, or money returned above all that was paid, unless `agreed`. */
export function saveAdjustment(adjustment: WorkerAdjustment, today: Day, agreed = false): Plan<Unconfirmed<Excess>> {
  return async (db) => {
    const worker = agreed ? null : await db.get('workers', adjustment.workerId)
    if (worker && takesAway(adjustment.kind)) {
      const account = await readAccount(db, { source: workerSource, holder: worker, today })
      const excess = excessOf(worker, account, adjustment, await db.get('workerAdjustments', adjustment.id))
      if (excess) return askFirst(excess)
    }
    return [save('workerAdjustments', adjustment)]
  }
}

export const deleteAdjustment = (id: string): Plan => [remove('workerAdjustments', id)]
