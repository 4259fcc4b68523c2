import groupBy from 'lodash/groupBy'

import type { Day } from '@/domain/days'
import { nameMatches } from '@/domain/names'
import type { Worker } from '@/domain/schema/workers'
import type { WorkerAccount } from '@/domain/workers/account'

export function hasLeft({ active, endDate }: Worker, today: Day): boolean {
  return !active || (endDate !== null && endDate < today)
}

/** A worker who left stays in the list until the account is settled. */
export function isListed({ worker, balancePaise }: WorkerAccount, today: Day): boolean {
  return !hasLeft(worker, today) || balancePaise !== 0
}

export const WORKER_FILTERS = ['all', 'daily', 'fixedPay', 'left'] as const
export type WorkerFilter = (typeof WORKER_FILTERS)[number]

export const workerMatches = ({ name, note, phone }: Worker, search: string): boolean =>
  [name, note, phone].some((text) => text && nameMatches(text, search))

/** A search also finds those who left and were settled, since the farmer is asking for them by name. */
export function filterAccounts(
  accounts: readonly WorkerAccount[],
  { filter, search }: { filter: WorkerFilter; search: string },
  today: Day,
): WorkerAccount[] {
  const searching = search.trim() !== ''
  return accounts.filter((account) => {
    const { kind } = account.worker
    if (searching && !workerMatches(account.worker, search)) return false
    if (filter === 'left') return hasLeft(account.worker, today)
    const ofKind = filter === 'all' || (kind === 'daily') === (filter === 'daily')
    return ofKind && (searching || isListed(account, today))
  })
}

/** Sorts rows by worker once, and then gives any worker's own. */
export function byWorker<Row extends { workerId: string }>(rows: readonly Row[]): (worker: Worker) => Row[] {
  const groups = new Map(Object.entries(groupBy(rows, (row) => row.workerId)))
  return (worker) => groups.get(worker.id) ?? []
}
