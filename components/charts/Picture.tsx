import type { ReactElement } from 'react'
import { Platform, StyleSheet, View, type ViewProps } from 'react-native'

// The chart library wraps its drawings in buttons, which a browser's Tab key would stop at.
const OUT_OF_TAB_ORDER = Platform.OS === 'web' ? { inert: true } : {}

/** A drawing that screen readers and touches pass over. Its figures are always in text beside it. */
export function Picture({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} {...OUT_OF_TAB_ORDER} aria-hidden testID="chart" style={[styles.picture, style]} />
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
})
