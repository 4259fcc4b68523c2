import { createContext, useContext, type ReactElement } from 'react'
import type { ScrollViewProps, ViewStyle } from 'react-native'

import { FieldScrollView } from '@/components/layout/keyboard'
import { space } from '@/constants/tokens'

/** How much room scrolling content leaves at its end, to come clear of the dock and the home bar. */
export const BottomPadding = createContext<number>(space.lg)

export const contentStyle: ViewStyle = { paddingHorizontal: space.lg, paddingTop: space.xs }

/** Scrolls a screen's content. It reads the padding itself, so that a change of it redraws no row. */
export function ContentScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const paddingBottom = useContext(BottomPadding)
  return <FieldScrollView {...props} contentContainerStyle={[contentContainerStyle, { paddingBottom }]} />
}
