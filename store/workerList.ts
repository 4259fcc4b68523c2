import { create } from 'zustand'

import type { WorkerFilter } from '@/domain/workers/roster'

interface WorkerListView {
  filter: WorkerFilter
  /** Null while the search box is closed. */
  search: string | null
}

export const useWorkerList = create<WorkerListView>(() => ({ filter: 'all', search: null }))

export function showAllWorkers(): void {
  useWorkerList.setState(useWorkerList.getInitialState())
}
