import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { BottomPadding } from '@/components/layout/ContentScrollView'
import { ToastMessages } from '@/components/overlays/ToastMessages'
import { space } from '@/constants/tokens'
import { useOverlays } from '@/store/overlays'
import { useShownToasts, useToastStrip } from '@/store/toasts'

interface AboveToastsProps {
  /** What the screen claims the toasts under. */
  strip: string
  /** How much of the screen's foot the dock and the home bar take. */
  floor: number
  children: ReactNode
}

/**
 * A screen's content, which gives up a strip at its foot while a toast is up. Nothing moves for it: the content's top,
 * the footer and the dock stay where they are.
 */
export function AboveToasts({ strip, floor, children }: AboveToastsProps): ReactElement {
  const isCovered = useOverlays((overlays) => overlays.length > 0)
  const isInView = useToastStrip((claimed) => claimed === strip)
  const toasts = useShownToasts(isInView && !isCovered)
  const [height, setHeight] = useState(0)
  // A screen that comes into view is drawn first, and the toast slides in over it.
  const isUp = useDeferredValue(isInView, false) && toasts.length > 0
  // The room of a strip that has gone stays as padding. Without it, a list scrolled to its end would drop by as much.
  const padding = space.lg + (isUp ? 0 : floor + height)
  return (
    <>
      <BottomPadding value={padding}>{children}</BottomPadding>
      {isUp && (
        <View testID="toast-strip" style={[styles.strip, { height, marginBottom: floor }]}>
          <ToastMessages toasts={toasts} position="bottom" onHeight={setHeight} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({ strip: { overflow: 'hidden' } })
