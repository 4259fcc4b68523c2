import { create } from 'zustand'

import { periodAround, type NamedPeriod } from '@/domain/periods'
import { useToday } from '@/store/today'

const useChosenPeriod = create<{ period?: NamedPeriod }>(() => ({}))

/** The period that the reports share: this season, as on Home, until the farmer chooses another. */
export function useReportPeriod(): NamedPeriod {
  const today = useToday()
  return useChosenPeriod().period ?? periodAround('season', today)
}

/** Undefined goes back to following the season. */
export function setReportPeriod(period: NamedPeriod | undefined): void {
  useChosenPeriod.setState({ period })
}
