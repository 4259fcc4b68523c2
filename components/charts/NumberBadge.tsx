import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Txt } from '@/components/text/Txt'
import { chartSizes, radii } from '@/constants/tokens'

/** Ties a line of figures to the slice or bar that has the same number. */
export function NumberBadge({ number, color }: { number: number; color: string }): ReactElement {
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: color }]}>
      <Txt variant="label" ink="onDark" maxFontSizeMultiplier={1.2}>
        {number}
      </Txt>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    minWidth: chartSizes.badge,
    minHeight: chartSizes.badge,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
