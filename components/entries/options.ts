import { CATEGORY_LOOKS, KIND_TONES } from '@/components/looks'
import type { Option } from '@/components/ui/Chips'
import { TRANSACTION_KINDS, type Category, type TransactionKind } from '@/domain/choices'
import type { Translate } from '@/i18n/translator'

export function kindOptions(t: Translate): Option<TransactionKind>[] {
  return TRANSACTION_KINDS.map((value) => ({ value, label: t(`kinds.${value}`), tone: KIND_TONES[value] }))
}

export function categoryOptions(t: Translate, categories: readonly Category[]): Option<Category>[] {
  return categories.map((value) => ({ value, label: t(`categories.${value}`), ...CATEGORY_LOOKS[value] }))
}
