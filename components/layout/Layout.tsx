import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTextScale } from '@/components/text/fonts'
import { columnWidths, labelSizes, space } from '@/constants/tokens'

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
  const flexBasis = columnWidths[least] * useTextScale()
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>)}
    </View>
  )
}

function textsIn(node: ReactNode): string[] {
  return Children.toArray(node).flatMap((child) => {
    if (isValidElement<{ children?: ReactNode }>(child)) return textsIn(child.props.children)
    return typeof child === 'string' ? [child] : []
  })
}

/**
 * The least room that these words can do with. Short ones take their own width. Longer ones may wrap, and ask for
 * their longest word, which is reckoned because a phone's layout would sooner break it than measure it.
 */
function roomFor(words: ReactNode, textScale: number): number | 'auto' {
  const texts = textsIn(words)
  if (texts.length === 0) return columnWidths.usual * textScale
  if (texts.every((text) => text.length <= labelSizes.shortLetters || !text.includes(' '))) return 'auto'
  const lengths = texts.flatMap((text) => text.split(' ').map(({ length }) => length))
  return Math.max(columnWidths.narrow, Math.max(labelSizes.fewestLetters, ...lengths) * labelSizes.letter * textScale)
}

/** Words at the left and a figure at the right. When both do not fit, the figure starts under its words. */
export function Spread({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  const textScale = useTextScale()
  return (
    <View style={styles.spread}>
      <View style={[styles.left, { flexBasis: right ? roomFor(left, textScale) : '100%' }]}>{left}</View>
      {right ? <View style={styles.right}>{right}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  column: { flexGrow: 1 },
  spread: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  left: { flexGrow: 1, maxWidth: '100%' },
  right: { maxWidth: '100%', alignItems: 'flex-end' },
})
