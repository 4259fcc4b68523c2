import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { LineChart } from 'react-native-gifted-charts/dist/LineChart'

import { Legend } from '@/components/charts/Legend'
import { Plot, type ChartProps, type Series } from '@/components/charts/Plot'
import { Stack } from '@/components/layout/Layout'
import { chartSizes, colors, radii, space, tones } from '@/constants/tokens'

const DASHES = [6, 4]
/** The library cuts off whatever lies below its own zero, which would be half of a marker on the lowest rule. */
const FOOTROOM = chartSizes.marker

function Marker({ tone, hollow }: Pick<Series, 'tone'> & { hollow: boolean }): ReactElement {
  const { ink } = tones[tone]
  return <View style={[styles.marker, { borderColor: ink }, hollow ? styles.square : { backgroundColor: ink }]} />
}

function sampleOf({ tone }: Series, isSecond: boolean): ReactElement {
  const stroke = <View style={[styles.stroke, isSecond && styles.dash, { backgroundColor: tones[tone].ink }]} />
  return (
    <View style={styles.sample}>
      {stroke}
      <Marker tone={tone} hollow={isSecond} />
      {stroke}
    </View>
  )
}

/** A solid line through dots, and a dashed one through hollow squares. */
export function Lines(props: ChartProps): ReactElement {
  return (
    <Stack>
      <Legend series={props.series} sampleOf={sampleOf} />
      <Plot
        {...props}
        draw={({ slot, heightOf, frame }) => (
          <LineChart
            {...frame}
            height={frame.height + FOOTROOM}
            maxValue={frame.maxValue + FOOTROOM}
            spacing={slot}
            initialSpacing={slot / 2}
            thickness={chartSizes.line}
            dataSet={props.series.map(({ tone, values }, index) => ({
              color: tones[tone].ink,
              strokeDashArray: index > 0 ? DASHES : undefined,
              data: values.map((value) => ({
                value: heightOf(value) + FOOTROOM,
                dataPointWidth: chartSizes.marker,
                dataPointHeight: chartSizes.marker,
                customDataPoint: () => <Marker tone={tone} hollow={index > 0} />,
              })),
            }))}
          />
        )}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  marker: { width: chartSizes.marker, height: chartSizes.marker, borderWidth: space.xxs, borderRadius: radii.round },
  square: { borderRadius: 0, backgroundColor: colors.card },
  sample: { flexDirection: 'row', alignItems: 'center' },
  stroke: { width: chartSizes.marker, height: chartSizes.line },
  dash: { width: chartSizes.marker - space.xs, marginHorizontal: space.xxs },
})
