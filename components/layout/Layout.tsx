import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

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
  if (Array.isArray(node)) return node.flatMap(textsIn)
  if (isValidElement<{ children?: ReactNode }>(node)) return textsIn(node.props.children)
  return typeof node === 'string' ? [node] : []
}

/**
 * The least room that these words can do with. Short ones take their own width. Longer ones may wrap, and ask for
 * their longest word, which is reckoned because a phone's layout would sooner break it than measure it.
 */
export function roomForWords(texts: readonly string[], textScale: number): number | 'auto' {
  if (texts.length === 0) return columnWidths.usual * textScale
  if (texts.every((text) => text.length <= labelSizes.shortLetters || !text.includes(' '))) return 'auto'
  const lengths = texts.flatMap((text) => text.split(' ').map(({ length }) => length))
  return Math.max(columnWidths.narrow, Math.max(labelSizes.fewestLetters, ...lengths) * labelSizes.letter * textScale)
}

interface SpreadProps extends Pick<ViewProps, 'style' | 'accessible' | 'testID'> {
  left: ReactNode
  right: ReactNode
  /** On a line of its own beneath both. */
  children?: ReactNode
}

/** Words at the left and a figure at the right. When both do not fit, the figure starts under its words. */
export function Spread({ left, right, style, children, ...view }: SpreadProps): ReactElement {
  const textScale = useTextScale()
  const flexBasis = right ? roomForWords(textsIn(left), textScale) : '100%'
  return (
    <View {...view} style={[spreadStyles.spread, style]}>
      <View style={[spreadStyles.left, { flexBasis }]}>{left}</View>
      {right ? <View style={spreadStyles.right}>{right}</View> : null}
      {children}
    </View>
  )
}

export const spreadStyles = StyleSheet.create({
  spread: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  left: { flexGrow: 1, maxWidth: '100%' },
  right: { maxWidth: '100%', alignItems: 'flex-end' },
})

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  column: { flexGrow: 1 },
})
