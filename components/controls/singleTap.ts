import { useState } from 'react'
import type { GestureResponderEvent } from 'react-native'

import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '@/constants/limits'

type Press = (event: GestureResponderEvent) => void

interface Tap {
  control: { isConnected?: boolean }
  x: number
  y: number
  at: number
}

let last: Tap | null = null
let tapCount = 0

const isSecondHalf = (first: Tap, second: Tap): boolean =>
  second.at - first.at < DOUBLE_TAP_MS && Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_REACH

/**
 * The first half of a double tap can put another control under the thumb: a form's Save where Pay was, or whatever
 * lay beneath a dialog's answer. This drops the second half when it lands on such a control.
 */
export function useSingleTap(onPress: Press | null | undefined, repeats = false): Press {
  const [tapsBeforeMount] = useState(tapCount)
  return (event) => {
    // A keyboard's or screen reader's press has no spot.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {}
    if (x && y) {
      const tap = { control: event.currentTarget as Tap['control'], x, y, at: event.timeStamp }
      const isUncovered = tapsBeforeMount === tapCount || last?.control.isConnected === false
      if (last && !repeats && isUncovered && isSecondHalf(last, tap)) return
      last = tap
      tapCount += 1
    }
    onPress?.(event)
  }
}
