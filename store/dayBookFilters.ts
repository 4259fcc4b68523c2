import { create } from 'zustand'

import type { Category, EntryKind } from '@/domain/choices'
import { ALL_TIME, type NamedPeriod } from '@/domain/periods'

/** What narrows the day book. Null stands for any. */
interface DayBookFilters {
  search: string
  period: NamedPeriod
  kind: EntryKind | 'payment' | null
  category: Category | null
  farmId: string | null
  cropCycleId: string | null
}

export const useDayBookFilters = create<DayBookFilters>(() => ({
  search: '',
  period: { kind: 'all', ...ALL_TIME },
  kind: null,
  category: null,
  farmId: null,
  cropCycleId: null,
}))

export function clearDayBookFilters(): void {
  useDayBookFilters.setState(useDayBookFilters.getInitialState())
}
