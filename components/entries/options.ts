import type { Option } from '@/components/controls/Chips'
import { categoryLook, KIND_TONES } from '@/components/icons/looks'
import { ENTRY_KINDS, type Category, type EntryKind } from '@/domain/choices'
import { categoryLabel, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

export function kindOptions(t: Translate): Option<EntryKind>[] {
  return ENTRY_KINDS.map((value) => ({ value, label: t(`kinds.${value}`), tone: KIND_TONES[value] }))
}

export function categoryOptions(
  t: Translate,
  directory: Pick<Directory, 'entryCategories'>,
  categories: readonly Category[],
): Option<Category>[] {
  return categories.map((value) => ({ value, label: categoryLabel(t, directory, value), ...categoryLook(value) }))
}
