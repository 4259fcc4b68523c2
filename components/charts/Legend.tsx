import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Series } from '@/components/charts/Plot'
import { Wrap } from '@/components/layout/Layout'
import { Txt } from '@/components/text/Txt'
import { space } from '@/constants/tokens'

interface LegendProps {
  series: readonly Series[]
  sampleOf: (series: Series, isSecond: boolean) => ReactNode
}

export function Legend({ series, sampleOf }: LegendProps): ReactElement {
  return (
    <View aria-hidden>
      <Wrap gap="lg">
        {series.map((one, index) => (
          <View key={one.label} style={styles.entry}>
            {sampleOf(one, index > 0)}
            <Txt variant="label" ink={one.tone} style={styles.label}>
              {one.label}
            </Txt>
          </View>
        ))}
      </Wrap>
    </View>
  )
}

const styles = StyleSheet.create({
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flexShrink: 1 },
})
