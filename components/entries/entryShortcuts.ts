import type { Shortcut } from '@/components/controls/Shortcuts'
import { KIND_TONES } from '@/components/icons/looks'
import { ENTRY_KINDS, type EntryKind } from '@/domain/choices'
import type { Translate } from '@/i18n/translator'

/** The Expense and Income tiles. */
export function entryShortcuts(t: Translate, onPress: (kind: EntryKind) => void): Shortcut[] {
  return ENTRY_KINDS.map((kind) => ({
    label: t(`kinds.${kind}`),
    icon: kind,
    tone: KIND_TONES[kind],
    onPress: () => onPress(kind),
  }))
}
