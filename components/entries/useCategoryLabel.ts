import type { Category } from '@/domain/choices'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { categoryLabel } from '@/i18n/labels'
import { readEntryCategories } from '@/services/entries/categories'

/** `categoryLabel`, for a part that has no directory at hand. */
export function useCategoryLabel(): (category: Category) => string {
  const t = useTranslate()
  const entryCategories = useQuery(readEntryCategories) ?? []
  return (category) => categoryLabel(t, { entryCategories }, category)
}
