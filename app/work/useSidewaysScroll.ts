import { useDeferredValue, useMemo, useState } from 'react'
import {
  Animated,
  Platform,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native'

import { useTextScale } from '@/components/text/fonts'
import { monthSheetSizes, sizes } from '@/constants/tokens'

/** Columns are drawn in blocks of this many, with one block to spare on each side. */
const BLOCK = 4

/** The month sheet's measures, and the columns that are near enough to the screen to be drawn. */
export interface Band {
  nameWidth: number
  cellWidth: number
  first: number
  end: number
  /** Moves the names along with the scrolling, so that they stand still. */
  shift: Animated.Value
}

interface Sideways {
  band: Band
  width: number
  /** Where the last day is in view. */
  farthest: number
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void
}

export function useSidewaysScroll(columnCount: number): Sideways {
  const textScale = useTextScale()
  const screenWidth = Math.min(useWindowDimensions().width, sizes.maxWidth)
  const leastName = Math.min(Math.round(monthSheetSizes.name * Math.max(textScale, 1)), monthSheetSizes.widestName)
  const cellWidth = Math.round(monthSheetSizes.day * Math.max(textScale, 1))
  const columnsInView = Math.floor((screenWidth - leastName) / cellWidth)
  const nameWidth = screenWidth - columnsInView * cellWidth
  const width = Math.max(nameWidth + columnCount * cellWidth, screenWidth)
  const farthest = width - screenWidth
  const blockWidth = BLOCK * cellWidth

  const [shift] = useState(() => new Animated.Value(farthest))
  const [block, setBlock] = useState(Math.floor(farthest / blockWidth))
  const onScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: shift } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({ nativeEvent }) => setBlock(Math.floor(nativeEvent.contentOffset.x / blockWidth)),
      }),
    [shift, blockWidth],
  )

  // The first frame has only the columns in view. The spare ones follow it.
  const hasSpare = useDeferredValue(true, false)
  const band = useMemo(() => {
    const inView = Math.ceil((screenWidth - nameWidth) / cellWidth)
    const first = hasSpare ? Math.max(block - 1, 0) * BLOCK : Math.floor(farthest / cellWidth)
    return { nameWidth, cellWidth, shift, first, end: (block + 2) * BLOCK + inView }
  }, [screenWidth, nameWidth, cellWidth, shift, block, farthest, hasSpare])
  return { band, width, farthest, onScroll }
}
