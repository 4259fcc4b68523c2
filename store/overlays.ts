import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { create } from 'zustand'

import { holdToasts } from '@/store/toasts'

interface Overlay {
  key: number
  content: ReactNode
  dismiss: () => void
}

export const useOverlays = create<readonly Overlay[]>(() => [])

let lastKey = 0

/** Shows a dialog or sheet until it calls `close`. Resolves to what it closed with; Back closes it with null. */
export function present<Result>(render: (close: (result: Result | null) => void) => ReactNode): Promise<Result | null> {
  Keyboard.dismiss()
  return new Promise((resolve) => {
    const key = ++lastKey
    const releaseToasts = holdToasts()
    function close(result: Result | null): void {
      useOverlays.setState((overlays) => overlays.filter((overlay) => overlay.key !== key), true)
      releaseToasts()
      resolve(result)
    }
    useOverlays.setState((overlays) => [...overlays, { key, content: render(close), dismiss: () => close(null) }], true)
  })
}

/** Closes every dialog and sheet, as Back would. */
export function dismissOverlays(): void {
  for (const { dismiss } of useOverlays.getState()) dismiss()
}
