import { useState } from 'react'

import { PAGE_SIZE } from '@/constants/limits'
import type { DayBookFilter } from '@/domain/entries/dayBook'
import { useLongQuery } from '@/hooks/useQuery'
import { findDayBookLines, type FoundLines } from '@/services/entries/dayBook'

export interface EntryLines extends FoundLines {
  /** False while the lines are still those of an earlier filter. */
  isCurrent: boolean
  showEarlier: () => void
}

/** The day book's newest lines that pass the filter. Undefined until the first have been read. */
export function useEntryLines(filter: DayBookFilter): EntryLines | undefined {
  const filterKey = JSON.stringify(filter)
  const [scrolled, setScrolled] = useState({ filterKey, least: PAGE_SIZE })
  const found = useLongQuery(findDayBookLines, filter, scrolled.filterKey === filterKey ? scrolled.least : PAGE_SIZE)
  if (!found) return undefined
  const { result, isCurrent } = found

  // All the lines in view are read again together, so they always agree. Doubling keeps the rereading small.
  function showEarlier(): void {
    if (isCurrent && result.hasEarlier) setScrolled({ filterKey, least: 2 * result.lines.length })
  }
  return { ...result, isCurrent, showEarlier }
}
