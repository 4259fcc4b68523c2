import { create } from 'zustand'

import type { NamedPeriod } from '@/domain/periods'

const useChosenPeriod = create<{ period?: NamedPeriod }>(() => ({}))

/** Undefined until the farmer chooses a period for the reports. */
export const useChosenReportPeriod = (): NamedPeriod | undefined => useChosenPeriod().period

/** Undefined goes back to following the season. */
export function setReportPeriod(period: NamedPeriod | undefined): void {
  useChosenPeriod.setState({ period })
}
