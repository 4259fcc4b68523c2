import { create } from 'zustand'

import { useOverlays } from '@/store/overlays'
import { clearToasts } from '@/store/toasts'

/** Rises when all records are replaced or erased. Whatever names a record starts afresh with it. */
export const useEdition = create<number>(() => 0)

/** Drops each open question, Undo and screen, since they speak of records that are gone. */
export function startNewEdition(): void {
  for (const { dismiss } of useOverlays.getState()) dismiss()
  clearToasts()
  useEdition.setState((edition) => edition + 1)
}
