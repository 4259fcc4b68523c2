import partition from 'lodash/partition'

import type { Reader } from '@/db/engine/reader'
import { tallySinceLastPayment } from '@/db/queries/workers/payDay'
import { standingOf } from '@/domain/accounts/accounts'
import type { Day } from '@/domain/days'
import type { Worker } from '@/domain/schema/workers'
import type { Owed } from '@/domain/workers/payDay'
import { byWorker } from '@/domain/workers/roster'
import { DAYS_WORKED } from '@/domain/workers/wages'
import { readRoster } from '@/services/workers/roster'

export interface PayDay {
  /** Daily workers first, then by name. */
  owed: readonly Owed[]
  everyone: readonly Worker[]
}

export async function readPayDay(db: Reader, today: Day): Promise<PayDay> {
  const { accounts, everyone } = await readRoster(db, today)
  const due = accounts.filter(({ balancePaise }) => standingOf(balancePaise) === 'due')
  const tallies = await tallySinceLastPayment(
    db,
    due.map(({ worker }) => worker.id),
    today,
  )
  const talliesOf = byWorker(tallies)
  const owed = due.map((account) => {
    const { lastPaidOn = null, present = 0, half = 0 } = talliesOf(account.worker)[0] ?? {}
    return { ...account, lastPaidOn, daysWorked: present * DAYS_WORKED.present + half * DAYS_WORKED.half }
  })
  return { owed: partition(owed, ({ worker }) => worker.kind === 'daily').flat(), everyone }
}
