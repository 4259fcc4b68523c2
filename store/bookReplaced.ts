import { create } from 'zustand'

import { clearDayBookFilters } from '@/store/dayBookFilters'
import { setLivestockPeriod } from '@/store/livestockPeriod'
import { dismissOverlays } from '@/store/overlays'
import { setReportPeriod } from '@/store/reportPeriod'
import { clearToasts } from '@/store/toasts'
import { showAllWorkers } from '@/store/workerList'

/** Rises when all records are replaced or erased. Whatever names a record starts afresh with it. */
export const useTimesReplaced = create<number>(() => 0)

/** Drops each open question, Undo, filter and screen, since they speak of records that are gone. */
export function forgetReplacedBook(): void {
  dismissOverlays()
  clearToasts()
  clearDayBookFilters()
  showAllWorkers()
  setReportPeriod(undefined)
  setLivestockPeriod(null)
  useTimesReplaced.setState((edition) => edition + 1)
}
