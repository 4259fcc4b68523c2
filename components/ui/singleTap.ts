import { useRef } from 'react'
import type { GestureResponderEvent } from 'react-native'

import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '@/constants/limits'

type Press = (event: GestureResponderEvent) => void

let last: { control: object; x: number; y: number; at: number } | null = null

/**
 * The first half of a double tap can put another control under the thumb: a form's Save where Pay was, or a toast's
 * Undo where Save was. This drops a tap that comes at the same spot, that soon, on a different control.
 */
export function useSingleTap(onPress: Press | null | undefined): Press {
  const control = useRef(null)
  return (event) => {
    // A keyboard's or screen reader's press has no spot.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {}
    if (x && y) {
      const at = event.timeStamp
      const isNear = last && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_REACH
      if (last && isNear && last.control !== control && Math.abs(at - last.at) < DOUBLE_TAP_MS) return
      last = { control, x, y, at }
    }
    onPress?.(event)
  }
}
