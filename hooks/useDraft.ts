import { useRoute } from '@react-navigation/native'
import debounce from 'lodash/debounce'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import { useBook } from '@/hooks/useBook'
import type { Book } from '@/services/book'

const PAUSE_MS = 250

/** A draft is filed under the screen that it was typed in, so its key is also the way back to it. */
export type DraftRoute = [name: string, params: object | null]

interface Draft<Values> {
  key: string
  /** What an earlier run of the app left. */
  found: Values | null
  /** Null drops the draft. */
  keep(values: Values | null): void
  /** Writes what is waiting, now. Work queued after this comes after it. */
  flush(): void
  cancel(): void
}

function openDraft<Values>(book: Book, route: DraftRoute): Draft<Values> {
  const key = JSON.stringify(route)
  const stored = book.drafts().get(key)
  // If a draft cannot be written the form still holds it all, and Save reports its own failure.
  const write = (values: Values | null): void =>
    void book.keepDraft(key, values && JSON.stringify(values)).catch(() => undefined)
  const keep = debounce(write, PAUSE_MS, { maxWait: 4 * PAUSE_MS })
  return { key, found: stored ? JSON.parse(stored) : null, keep, flush: keep.flush, cancel: keep.cancel }
}

/** Keeps a half-filled form in the database, so that it survives the app being killed. */
export function useDraft<Values>(wanted: boolean): Draft<Values> | null {
  const book = useBook()
  const { name, params } = useRoute()
  const [draft] = useState(() => (wanted ? openDraft<Values>(book, [name, params ?? null]) : null))

  useEffect(() => {
    if (!draft) return undefined
    const appState = AppState.addEventListener('change', draft.flush)
    return () => {
      appState.remove()
      draft.flush()
    }
  }, [draft])

  return draft
}
