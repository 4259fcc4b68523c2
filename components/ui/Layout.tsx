import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { columnWidths, space } from '@/constants/tokens'
import { textScale } from '@/device/textScale'

interface LayoutProps {
  gap?: keyof typeof space
  children: ReactNode
}

/** One under another. */
export function Stack({ gap = 'md', children }: LayoutProps): ReactElement {
  return <View style={{ gap: space[gap] }}>{children}</View>
}

/** Side by side at their own widths, going on to a new line rather than being cut. */
export function Wrap({ gap = 'sm', children }: LayoutProps): ReactElement {
  return <View style={[styles.wrap, { gap: space[gap] }]}>{children}</View>
}

interface ColumnsProps {
  least?: keyof typeof columnWidths
  children: ReactNode
}

/** Equal columns of at least `least` wide, which go one under another when text is large. */
export function Columns({ least = 'usual', children }: ColumnsProps): ReactElement {
  const flexBasis = columnWidths[least] * textScale()
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>)}
    </View>
  )
}

/** Words at the left and a figure at the right, which drops to its own line when both do not fit. */
export function Spread({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  // Larger text needs a larger share, or a long name would break inside a word.
  const flexBasis = `${Math.min(100, 45 * textScale())}%` as const
  return (
    <View style={styles.spread}>
      <View style={[styles.left, { flexBasis }]}>{left}</View>
      {right ? <View style={styles.right}>{right}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  column: { flexGrow: 1 },
  spread: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  left: { flexGrow: 1000, maxWidth: '100%' },
  right: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-end' },
})
