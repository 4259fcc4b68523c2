import { createContext, useContext } from 'react'
import type { ViewStyle } from 'react-native'

import { space } from '@/constants/tokens'

/** How much room scrolling content leaves at its end, to come clear of the dock, the add pill and the home bar. */
export const BottomPadding = createContext<number>(space.lg)

export const useBottomPadding = (): number => useContext(BottomPadding)

export const contentStyle: ViewStyle = { paddingHorizontal: space.lg, paddingTop: space.xs }
