import { create } from 'zustand'

import { UNDO_MS } from '@/constants/limits'

export interface ToastMessage {
  key: number
  text: string
  bad?: boolean
  undo?: () => void
  /** Out of sight behind a form that opened after it. */
  held?: boolean
}

const GOOD_NEWS_MS = 2000
const BAD_NEWS_MS = 7000

/** The toasts whose time is not up. Those with an Undo are the undo buffer. */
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

/**
 * Puts the toasts out of sight until the returned function is called. Over a new form, "Saved" would be untrue, and
 * Undo would take a tap meant for a field and change what the form has read. An Undo's time runs on meanwhile.
 */
export function holdToasts(): () => void {
  const earlier = useToasts.getState()
  if (earlier.length === 0) return () => undefined
  const mine = earlier.flatMap(({ key, held }) => (held ? [] : key))
  const hold = (toasts: readonly ToastMessage[], held: boolean): void =>
    useToasts.setState(
      toasts.map((toast) => (mine.includes(toast.key) ? { ...toast, held } : toast)),
      true,
    )
  hold(
    earlier.filter(({ undo }) => undo),
    true,
  )
  return () => hold(useToasts.getState(), false)
}

export function clearToasts(): void {
  useToasts.setState([], true)
}
