import groupBy from 'lodash/groupBy'

import type { WorkerAccount } from '@/domain/accounts'
import type { Day } from '@/domain/days'
import { nameKey, sortByName } from '@/domain/names'
import type { Worker } from '@/domain/records'

export function hasLeft({ active, endDate }: Worker, today: Day): boolean {
  return !active || (endDate !== null && endDate < today)
}

/** A worker who left stays in the list until the account is settled. */
export function isListed({ worker, balancePaise }: WorkerAccount, today: Day): boolean {
  return !hasLeft(worker, today) || balancePaise !== 0
}

export function byWorkerName<Item extends { worker: Worker }>(items: readonly Item[]): Item[] {
  return sortByName(items, ({ worker }) => worker.name)
}

// Every row of a list asks about the same workers, so they are grouped once.
const groupedByName = new WeakMap<readonly Worker[], Map<string, Worker[]>>()

/** Those of `everyone` who go by this name, in the order given. */
export function workersNamed(everyone: readonly Worker[], name: string): readonly Worker[] {
  const groups =
    groupedByName.get(everyone) ?? new Map(Object.entries(groupBy(everyone, (worker) => nameKey(worker.name))))
  groupedByName.set(everyone, groups)
  return groups.get(nameKey(name)) ?? []
}
