import { useRoute } from '@react-navigation/native'
import debounce from 'lodash/debounce'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import { logError } from '@/device/errors/errorLog'
import type { DraftScope } from '@/domain/drafts'
import { sameData } from '@/domain/sameData'
import { useBook } from '@/hooks/useBook'
import type { Book } from '@/services/book'

const PAUSE_MS = 250

/** A draft's key is the screen that it was typed in, which is also the way back to it. */
export type DraftRoute = [name: string, params: object | null]

export type ScopeOf<Values> = (values: Values) => DraftScope

interface FormDraft<Values> {
  key: string
  /** What an earlier run of the app left. */
  found: Values | null
  /** Stores the values after a pause in typing. Null drops the draft. */
  keep(values: Values | null): void
  /** Writes what is waiting, now. Work queued after this comes after it. */
  flush(): void
  cancel(): void
}

/** This route's own draft, or else one of the same form for the same record or day, however that was opened. */
function findKey(book: Book, route: DraftRoute, { belongsTo }: DraftScope): string {
  const own = JSON.stringify(route)
  if (book.drafts().has(own) || !belongsTo) return own
  const twin = [...book.drafts()].find(
    ([key, draft]) => (JSON.parse(key) as DraftRoute)[0] === route[0] && sameData(draft.belongsTo, belongsTo),
  )
  return twin?.[0] ?? own
}

function openDraft<Values>(book: Book, key: string, scopeOf: ScopeOf<Values>): FormDraft<Values> {
  function write(values: Values | null): void {
    const draft = values && { json: JSON.stringify(values), belongsTo: scopeOf(values).belongsTo }
    // If a draft cannot be written the form still holds it all, and Save reports its own failure.
    book.keepDraft(key, draft).catch((error) => logError('draft', error))
  }
  const stored = book.drafts().get(key)
  const keep = debounce(write, PAUSE_MS, { maxWait: 4 * PAUSE_MS })
  return { key, found: stored ? JSON.parse(stored.json) : null, keep, flush: keep.flush, cancel: keep.cancel }
}

/** Keeps a half-filled form in the database, so that it survives the app being killed. Null without `scopeOf`. */
export function useDraft<Values>(start: Values, scopeOf: ScopeOf<Values> | undefined): FormDraft<Values> | null {
  const book = useBook()
  const { name, params } = useRoute()
  const [draft] = useState(() =>
    scopeOf ? openDraft(book, findKey(book, [name, params ?? null], scopeOf(start)), scopeOf) : null,
  )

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
