import { KIND_TONES } from '@/components/looks'
import type { Shortcut } from '@/components/ui/Shortcuts'
import { TRANSACTION_KINDS, type TransactionKind } from '@/domain/choices'
import type { Translate } from '@/i18n/translator'

/** The Expense and Income tiles. */
export function entryShortcuts(t: Translate, onPress: (kind: TransactionKind) => void): Shortcut[] {
  return TRANSACTION_KINDS.map((kind) => ({
    label: t(`kinds.${kind}`),
    icon: kind,
    tone: KIND_TONES[kind],
    onPress: () => onPress(kind),
  }))
}
