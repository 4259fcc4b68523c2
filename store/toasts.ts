import { create } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { UNDO_MS } from '@/constants/limits'

export interface News {
  text: string
  bad?: boolean
}

export interface ToastMessage extends News {
  key: number
  /** Says how it went, and never rejects. */
  undo?: () => Promise<News>
  /** Out of sight behind a form, sheet or question that opened after it. */
  held?: boolean
}

const GOOD_NEWS_MS = 2000
const BAD_NEWS_MS = 7000

/** The toasts whose time is not up. Those with an Undo are the undo buffer. */
export const useToasts = create<readonly ToastMessage[]>(() => [])

/** The toasts in sight, or none for a caller that is not showing them, which is then not redrawn for them. */
export const useShownToasts = (isShowing: boolean): readonly ToastMessage[] =>
  useToasts(useShallow((toasts) => toasts.filter(({ held }) => isShowing && !held)))

/** The strip of the screen in view, if it has one. */
export const useToastStrip = create<string | null>(() => null)

/** Sends the toasts to this strip until the result is called. */
export function claimToasts(strip: string): () => void {
  useToastStrip.setState(strip, true)
  return () => useToastStrip.setState((current) => (current === strip ? null : current), true)
}

let lastKey = 0

export function dismissToast(key: number): void {
  const kept = useToasts.getState().filter((toast) => toast.key !== key)
  if (kept.length < useToasts.getState().length) useToasts.setState(kept, true)
}

/** Each Undo that has been tapped, so that a double tap undoes once. */
const tapped = new WeakSet<object>()

/** The toast stays until the outcome takes its place, so its strip is not built a second time. */
export async function undoToast({ key, undo }: ToastMessage): Promise<void> {
  if (!undo || tapped.has(undo) || !useToasts.getState().some((toast) => toast.key === key)) return
  tapped.add(undo)
  const outcome = await undo()
  dismissToast(key)
  showToast(outcome)
}

/** Takes the place of earlier toasts, except those whose Undo is still open. */
export function showToast(toast: Omit<ToastMessage, 'key'>): void {
  const key = ++lastKey
  useToasts.setState((toasts) => [...toasts.filter(({ undo }) => undo), { ...toast, key }], true)
  setTimeout(() => dismissToast(key), toast.undo ? UNDO_MS : toast.bad ? BAD_NEWS_MS : GOOD_NEWS_MS)
}

/**
 * Clears the way for a form, sheet or question. Over it, "Saved" would be untrue, and Undo would take a tap meant for
 * something else and change what it has read. Each Undo is back, if its time is not up, when the result is called.
 */
export function holdToasts(): () => void {
  const earlier = useToasts.getState()
  if (earlier.length === 0) return () => undefined
  const mine = earlier.filter(({ undo, held }) => undo && !held).map(({ key }) => key)
  const hold = (toasts: readonly ToastMessage[], held: boolean): void =>
    useToasts.setState(
      toasts.map((toast) => (mine.includes(toast.key) ? { ...toast, held } : toast)),
      true,
    )
  hold(
    earlier.filter(({ undo, bad }) => undo ?? bad),
    true,
  )
  return () => hold(useToasts.getState(), false)
}

export function clearToasts(): void {
  useToasts.setState([], true)
}
