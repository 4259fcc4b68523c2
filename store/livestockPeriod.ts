import { create } from 'zustand'

import type { NamedPeriod } from '@/domain/periods'

/** The period chosen for livestock profit and loss. Null is this month, whichever that is by then. */
export const useLivestockPeriod = create<NamedPeriod | null>(() => null)

export function setLivestockPeriod(period: NamedPeriod | null): void {
  useLivestockPeriod.setState(period, true)
}
