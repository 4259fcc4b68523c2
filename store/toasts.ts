import isMatch from 'lodash/isMatch'
import { create } from 'zustand'

import { UNDO_MS } from '@/constants/limits'

export interface ToastMessage {
  key: number
  text: string
  bad?: boolean
  undo?: () => void
  /** The records, as they now stand, that the Undo would change. */
  records?: readonly object[]
}

const GOOD_NEWS_MS = 2000
const BAD_NEWS_MS = 7000

/** The toasts in view. Those with an Undo are the undo buffer. */
export const useToasts = create<readonly ToastMessage[]>(() => [])

let lastKey = 0

/** False when it had already gone, so that a double tap undoes once. */
export function dismissToast(key: number): boolean {
  const kept = useToasts.getState().filter((toast) => toast.key !== key)
  if (kept.length === useToasts.getState().length) return false
  useToasts.setState(kept, true)
  return true
}

/** Takes the place of earlier toasts, except those whose Undo is still open. */
export function showToast(toast: Omit<ToastMessage, 'key'>): void {
  const key = ++lastKey
  useToasts.setState((toasts) => [...toasts.filter(({ undo }) => undo), { ...toast, key }], true)
  setTimeout(() => dismissToast(key), toast.undo ? UNDO_MS : toast.bad ? BAD_NEWS_MS : GOOD_NEWS_MS)
}

/** Ends each Undo that would change a record with these fields. */
export function endUndosOf(fields: object): void {
  for (const { key, records } of useToasts.getState()) {
    if (records?.some((record) => isMatch(record, fields))) dismissToast(key)
  }
}

export function clearToasts(): void {
  useToasts.setState([], true)
}
