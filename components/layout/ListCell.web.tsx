import { useEffect, useRef, type ReactElement } from 'react'
import { View, type CellRendererProps, type LayoutChangeEvent } from 'react-native'

import { useStableCallback } from '@/hooks/useStableCallback'

/**
 * A browser reports a row's layout only when its size changes. A list that has lost track of rows that moved cannot
 * tell where its window ends, and goes on to draw all of them. So a row is measured again when it is read anew.
 */
export function ListCell({ item, index, onLayout, style, children }: CellRendererProps<unknown>): ReactElement {
  const cell = useRef<View>(null)
  const isNew = useRef(true)
  const measure = useStableCallback(() =>
    cell.current?.measure((x, y, width, height) =>
      onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent),
    ),
  )
  useEffect(() => {
    if (!isNew.current) measure()
    isNew.current = false
  }, [item, index, measure])
  return (
    <View ref={cell} style={style} onLayout={onLayout}>
      {children}
    </View>
  )
}
