import memoize from 'lodash/memoize'
import { useMemo, useState, type ReactElement } from 'react'

import { SearchBox } from '@/components/controls/SearchBox'
import type { ScreenProps } from '@/components/layout/Screen'
import { SEARCH_FROM } from '@/constants/limits'
import { nameMatches } from '@/domain/names'
import { useTranslate } from '@/hooks/useLanguage'
import type { Translate } from '@/i18n/translator'

export interface NameSearch {
  /** Empty while the search is closed. */
  text: string
  /** Null while the search is closed or empty. */
  matches: ((name: string) => boolean) | null
  /** Stands in the title's place while the search is open. */
  box: ReactElement | null
  /** The header's button, for a list that is long enough to need it. */
  actions: NonNullable<ScreenProps['actions']>
  close: () => void
}

/** The header's button that opens or closes a search, whose text is null while it is closed. */
export function searchButton(
  t: Translate,
  isOpen: boolean,
  setText: (text: string | null) => void,
): NameSearch['actions'][number] {
  return isOpen
    ? { label: t('common.close'), icon: 'close', onPress: () => setText(null) }
    : { label: t('common.search'), icon: 'search', onPress: () => setText('') }
}

/** A search that takes no room from the rows until its button in the header is tapped. */
export function useNameSearch(count: number): NameSearch {
  const t = useTranslate()
  const [typed, setTyped] = useState<string | null>(null)
  const matches = useMemo(() => (typed ? memoize((name: string) => nameMatches(name, typed)) : null), [typed])
  const isOpen = typed !== null
  return {
    text: typed ?? '',
    matches,
    box: isOpen ? <SearchBox autoFocus value={typed} onChange={setTyped} /> : null,
    actions: isOpen || count >= SEARCH_FROM ? [searchButton(t, isOpen, setTyped)] : [],
    close: () => setTyped(null),
  }
}
