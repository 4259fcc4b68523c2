import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ToastMessages } from '@/components/overlays/ToastMessages'
import { useOverlays } from '@/store/overlays'
import { useShownToasts, useToasts, useToastStrip } from '@/store/toasts'

/**
 * Reads each toast out once. It also shows the toasts where no screen's strip can: over the scrim of a dialog or
 * sheet, and on a page outside the navigator. Both leave the top of the window empty.
 */
export function Toasts(): ReactElement | null {
  const { top } = useSafeAreaInsets()
  const isCovered = useOverlays((overlays) => overlays.length > 0)
  const hasStrip = useToastStrip((strip) => strip !== null)
  const toasts = useShownToasts(isCovered || !hasStrip)
  useEffect(
    () =>
      useToasts.subscribe((now, before) => {
        const latest = now.at(-1)
        if (latest && !before.some(({ key }) => key === latest.key))
          AccessibilityInfo.announceForAccessibility(latest.text)
      }),
    [],
  )
  return toasts.length > 0 ? <ToastMessages toasts={toasts} position="top" offset={top} /> : null
}
