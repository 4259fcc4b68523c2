import { useState, type ReactElement, type ReactNode } from 'react'

import { Button } from '@/components/controls/Button'
import { PAGE_SIZE, SEARCH_FROM } from '@/constants/limits'
import { useTranslate } from '@/hooks/useLanguage'

interface FirstDozenProps<Item> {
  items: readonly Item[]
  children: (shown: readonly Item[]) => ReactNode
}

/** For a list among other things on a screen: its first dozen, and "More" for the rest, a page at a time. */
export function FirstDozen<Item>({ items, children }: FirstDozenProps<Item>): ReactElement {
  const t = useTranslate()
  const [most, setMost] = useState(SEARCH_FROM - 1)
  return (
    <>
      {children(items.slice(0, most))}
      {items.length > most && (
        <Button look="soft" icon="down" label={t('common.more')} onPress={() => setMost(most + PAGE_SIZE)} />
      )}
    </>
  )
}
