import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Picture } from '@/components/charts/Picture'
import { useTextScale } from '@/components/text/fonts'
import { Txt } from '@/components/text/Txt'
import { chartSizes, colors, signWidths, sizes, space, type Tone } from '@/constants/tokens'
import { axisFor } from '@/domain/reports/axis'
import { useTranslate } from '@/hooks/useLanguage'
import { shortMoneyLabel, shortNumberLabel } from '@/i18n/shortFigures'

export interface Series {
  label: string
  tone: Tone
  /** One for each of the chart's labels. */
  values: readonly number[]
}

export interface ChartProps {
  /** Along the foot. Some are left out when all do not fit. */
  labels: readonly string[]
  /** One or two. The second is drawn hollow or dashed, so that colour is not needed to tell them apart. */
  series: readonly Series[]
  /** The values are plain numbers, not paise. */
  plain?: boolean
}

interface Drawing {
  /** The width that each label's values have. */
  slot: number
  /** A value's height. The library sees only these, so it never meets a negative or a huge number. */
  heightOf: (value: number) => number
  /** What every chart of the library is given. */
  frame: typeof FRAME & { width: number }
}

const MOST_TEXT_SCALE = 1.5

// The library's own labels have fixed sizes and are cut short, so it draws only the marks.
const FRAME = {
  height: chartSizes.height,
  maxValue: chartSizes.height,
  yAxisExtraHeight: chartSizes.headroom,
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  endSpacing: 0,
  disableScroll: true,
  animationDuration: 0,
} as const

function AxisLabel({ children, align }: { children: string; align: 'center' | 'right' }): ReactElement {
  return (
    <Txt variant="small" ink="secondary" align={align} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
      {children}
    </Txt>
  )
}

/** Counted back from the last, so that the latest month or year always has its name. */
function FootLabels({ labels, slot }: { labels: readonly string[]; slot: number }): ReactElement {
  const scale = Math.min(useTextScale(), MOST_TEXT_SCALE)
  const letters = Math.max(...labels.flatMap((label) => label.split('\n')).map((line) => line.length))
  const every = Math.ceil((letters * signWidths.letter * scale + space.md) / slot)
  const shown = labels.filter((_, index) => (labels.length - 1 - index) % every === 0)
  return (
    <View style={[styles.foot, { marginRight: (slot * (1 - every)) / 2 }]}>
      {shown.map((label, index) => (
        <View key={index} style={{ width: slot * every }}>
          <AxisLabel align="center">{label}</AxisLabel>
        </View>
      ))}
    </View>
  )
}

/** The axes and rules of a line or bar chart, as wide as the room that it has. */
export function Plot(props: ChartProps & { draw: (drawing: Drawing) => ReactNode }): ReactElement {
  const { labels, series, plain, draw } = props
  const t = useTranslate()
  const [width, setWidth] = useState(0)
  const values = series.flatMap((one) => one.values)
  const { ticks, place } = axisFor(values, plain ? 1 : 100)
  const step = chartSizes.height / (ticks.length - 1)
  const heightOf = (value: number): number => place(value) * chartSizes.height
  const slot = width / labels.length

  return (
    <Picture style={styles.picture}>
      <View style={[styles.side, { marginVertical: -step / 2 }]}>
        {ticks.map((tick) => (
          <View key={tick} style={[styles.tick, { height: step }]}>
            <AxisLabel align="right">{plain ? shortNumberLabel(t, tick) : shortMoneyLabel(t, tick)}</AxisLabel>
          </View>
        ))}
      </View>
      <View testID="plot" style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={styles.area}>
          {ticks.map((tick) => (
            <View key={tick} style={[styles.rule, tick === 0 && styles.zero, { bottom: heightOf(tick) }]} />
          ))}
          {width > 0 && (
            // The library keeps what it worked out in state, so new figures get a new chart.
            <View key={`${width} ${values.join()}`} style={styles.marks}>
              {draw({ slot, heightOf, frame: { ...FRAME, width } })}
            </View>
          )}
        </View>
        {width > 0 ? <FootLabels labels={labels} slot={slot} /> : <AxisLabel align="center"> </AxisLabel>}
      </View>
    </Picture>
  )
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, paddingTop: chartSizes.headroom },
  side: { flexDirection: 'column-reverse' },
  tick: { justifyContent: 'center' },
  plot: { flex: 1, gap: space.sm },
  area: { height: chartSizes.height },
  rule: { position: 'absolute', left: 0, right: 0, height: sizes.hairline, backgroundColor: colors.border },
  zero: { backgroundColor: colors.outline },
  marks: { position: 'absolute', left: 0, right: 0, top: -chartSizes.headroom },
  foot: { flexDirection: 'row', justifyContent: 'flex-end' },
})
