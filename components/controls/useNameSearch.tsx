import memoize from 'lodash/memoize'
import { useMemo, useState, type ReactElement } from 'react'

import { SearchBox } from '@/components/controls/SearchBox'
import type { ScreenProps } from '@/components/layout/Screen'
import { SEARCH_FROM } from '@/constants/limits'
import { nameMatches } from '@/domain/names'
import { useTranslate } from '@/hooks/useLanguage'

export interface NameSearch {
  /** Null while the search is closed or empty. */
  matches: ((name: string) => boolean) | null
  /** Stands in the title's place while the search is open. */
  box: ReactElement | null
  /** The header's button, for a list that is long enough to need it. */
  actions: NonNullable<ScreenProps['actions']>
  close: () => void
}

/** A search that takes no room from the rows until its button in the header is tapped. */
export function useNameSearch(count: number): NameSearch {
  const t = useTranslate()
  const [typed, setTyped] = useState<string | null>(null)
  const matches = useMemo(() => (typed ? memoize((name: string) => nameMatches(name, typed)) : null), [typed])
  const close = (): void => setTyped(null)
  if (typed !== null) {
    const box = <SearchBox autoFocus value={typed} onChange={setTyped} />
    return { matches, box, close, actions: [{ label: t('common.close'), icon: 'close', onPress: close }] }
  }
  const open = { label: t('common.search'), icon: 'search', onPress: () => setTyped('') } as const
  return { matches, box: null, close, actions: count >= SEARCH_FROM ? [open] : [] }
}
