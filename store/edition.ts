import { create } from 'zustand'

import { clearEntryFilters } from '@/store/entryFilters'
import { useOverlays } from '@/store/overlays'
import { setReportPeriod } from '@/store/reportPeriod'
import { clearToasts } from '@/store/toasts'

/** Rises when all records are replaced or erased. Whatever names a record starts afresh with it. */
export const useEdition = create<number>(() => 0)

/** Drops each open question, Undo, filter and screen, since they speak of records that are gone. */
export function startNewEdition(): void {
  for (const { dismiss } of useOverlays.getState()) dismiss()
  clearToasts()
  clearEntryFilters()
  setReportPeriod(undefined)
  useEdition.setState((edition) => edition + 1)
}
