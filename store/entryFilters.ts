import { create } from 'zustand'

import type { Category, EntryKind } from '@/domain/choices'
import { ALL_TIME, type NamedPeriod } from '@/domain/periods'

/** What narrows the list of all entries. Null stands for any. */
interface EntryFilters {
  search: string
  period: NamedPeriod
  kind: EntryKind | null
  category: Category | null
  farmId: string | null
}

export const useEntryFilters = create<EntryFilters>(() => ({
  search: '',
  period: { kind: 'all', ...ALL_TIME },
  kind: null,
  category: null,
  farmId: null,
}))

export function clearEntryFilters(): void {
  useEntryFilters.setState(useEntryFilters.getInitialState())
}
