import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { PieChart } from 'react-native-gifted-charts/dist/PieChart'

import { Picture } from '@/components/charts/Picture'
import { useTextStyle } from '@/components/text/fonts'
import { chartSizes, colors, sliceColors, space } from '@/constants/tokens'

/** A thinner slice has no room for its number. */
const LEAST_NUMBERED = 0.04

/** No two slices share a colour. */
export const MOST_SLICES = sliceColors.length

export const sliceColor = (index: number): string => sliceColors[index] as string

/** Slices run clockwise from the top, numbered from 1 as the list beside them is. The shares add up to 1. */
export function Pie({ shares }: { shares: readonly number[] }): ReactElement {
  const { fontFamily, fontSize } = useTextStyle('amount', 1)
  return (
    <Picture style={styles.picture}>
      <PieChart
        key={shares.join()}
        radius={chartSizes.pie}
        strokeWidth={space.xxs}
        strokeColor={colors.card}
        showText
        labelsPosition="outward"
        textColor={colors.onDark}
        textSize={fontSize}
        font={fontFamily}
        data={shares.map((share, index) => ({
          value: share,
          color: sliceColor(index),
          text: share >= LEAST_NUMBERED ? String(index + 1) : '',
          // The library sets text by its baseline, and as if it had two letters.
          shiftTextX: space.xs,
          shiftTextY: space.xs,
        }))}
      />
    </Picture>
  )
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
})
