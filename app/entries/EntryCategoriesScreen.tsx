import type { ReactElement } from 'react'

import { CategoryList } from '@/components/categories/CategoryList'
import { askCategoryName } from '@/components/categories/CategoryNameDialog'
import { ENTRY_CATEGORIES } from '@/components/entries/entryCategoryTable'
import { KIND_TONES } from '@/components/icons/looks'
import { pick } from '@/components/overlays/pick'
import { CATEGORY_SCOPES, ENTRY_KINDS } from '@/domain/choices'
import type { EntryCategory } from '@/domain/schema/entryCategories'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { readEntryCategories } from '@/services/entries/categories'

export function EntryCategoriesScreen(): ReactElement {
  const t = useTranslate()
  const categories = useQuery(readEntryCategories)
  const listName = ({ scope, kind }: Pick<EntryCategory, 'scope' | 'kind'>): string =>
    t(`money.categories.lists.${scope}.${kind}`)

  async function add(): Promise<void> {
    const lists = CATEGORY_SCOPES.flatMap((scope) => ENTRY_KINDS.map((kind) => ({ scope, kind })))
    const options = lists.map((list) => ({
      value: list,
      label: listName(list),
      icon: list.kind,
      tone: KIND_TONES[list.kind],
    }))
    const picked = await pick({ title: t('money.categories.add'), options })
    if (picked) await askCategoryName({ table: ENTRY_CATEGORIES, fields: picked.value })
  }

  return <CategoryList table={ENTRY_CATEGORIES} categories={categories} icon="tag" captionOf={listName} onAdd={add} />
}
