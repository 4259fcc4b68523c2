import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { BarChart } from 'react-native-gifted-charts/dist/BarChart'

import { Legend } from '@/components/charts/Legend'
import { Plot, type ChartProps, type Series } from '@/components/charts/Plot'
import { Stack } from '@/components/layout/Layout'
import { chartSizes, sizes, space, stripes, tones } from '@/constants/tokens'

/** How much of its slot a label's bars take. */
const FILLED = 0.7

function paintOf({ tone }: Series, isSecond: boolean): { backgroundColor: string; borderColor: string } {
  const { ink, wash } = tones[tone]
  return { backgroundColor: isSecond ? wash : (stripes[tone] ?? ink), borderColor: ink }
}

const sampleOf = (series: Series, isSecond: boolean): ReactElement => (
  <View style={[styles.sample, paintOf(series, isSecond)]} />
)

/** Solid bars, with hollow ones beside them for a second series. No value may be negative. */
export function Bars(props: ChartProps): ReactElement {
  const { labels, series } = props
  return (
    <Stack>
      <Legend series={series} sampleOf={sampleOf} />
      <Plot
        {...props}
        draw={({ slot, heightOf, frame }) => {
          const barWidth = Math.min((slot * FILLED) / series.length, chartSizes.widestBar)
          const gap = slot - barWidth * series.length
          const bars = labels.flatMap((_, at) =>
            series.map((one, index) => {
              const value = one.values[at] ?? 0
              const { backgroundColor, borderColor } = paintOf(one, index > 0)
              return {
                value: value > 0 ? Math.max(heightOf(value), chartSizes.lowestBar) : 0,
                spacing: index === series.length - 1 ? gap : 0,
                frontColor: backgroundColor,
                barBorderColor: borderColor,
                barBorderWidth: value > 0 ? sizes.outline : 0,
              }
            }),
          )
          return (
            // The library's own first space is applied twice in a browser and once on a phone.
            <View style={{ marginLeft: gap / 2 }}>
              <BarChart
                {...frame}
                width={frame.width - gap / 2}
                data={bars}
                barWidth={barWidth}
                spacing={0}
                initialSpacing={0}
                barBorderTopLeftRadius={space.xs}
                barBorderTopRightRadius={space.xs}
                disablePress
              />
            </View>
          )
        }}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  sample: { width: sizes.iconSmall, height: sizes.iconSmall, borderRadius: space.xs, borderWidth: sizes.outline },
})
