import { useCallback, useEffect, useRef, useState } from 'react'

import type { EntryFilter } from '@/domain/entries/entries'
import type { Entry } from '@/domain/schema/entries'
import { useBook } from '@/hooks/useBook'
import { watchEntries, type EntryWatch } from '@/services/entries/entryList'

interface EntryPages {
  /** Undefined until the first page arrives. After the filter changes, the old entries stay until the new arrive. */
  entries: readonly Entry[] | undefined
  loadMore: () => void
}

export function useEntries(filter: EntryFilter): EntryPages {
  const book = useBook()
  const filterKey = JSON.stringify(filter)
  const watch = useRef<EntryWatch>(null)
  const [answer, setAnswer] = useState<Pick<EntryPages, 'entries'> | { error: unknown }>({ entries: undefined })

  useEffect(() => {
    watch.current = watchEntries(book, JSON.parse(filterKey), {
      onChange: setAnswer,
      onError: (error) => setAnswer({ error }),
    })
    return watch.current.stop
  }, [book, filterKey])

  const loadMore = useCallback(() => watch.current?.loadMore(), [])
  if ('error' in answer) throw answer.error
  return { entries: answer.entries, loadMore }
}
