import { memo, type ReactElement, type ReactNode } from 'react'
import { Animated, StyleSheet, View } from 'react-native'

import { MonthSquare, squareFigure, type MonthSquareProps } from '@/app/work/MonthSquare'
import type { Band } from '@/app/work/useSidewaysScroll'
import { Touch } from '@/components/controls/Touch'
import { Txt } from '@/components/text/Txt'
import { colors, radii, sizes, space, tones } from '@/constants/tokens'
import { dayOfMonth, type Day } from '@/domain/days'
import { formatMoneyShort } from '@/domain/money'
import { sameData } from '@/domain/sameData'
import { canBeMarked } from '@/domain/work/marks'
import { countsOn, statusOn, type MonthColumn, type MonthRow } from '@/domain/work/monthSheet'
import { useTranslate } from '@/hooks/useLanguage'
import { shortDayLabel, weekdayLabel } from '@/i18n/dates'
import { daysLabel, quantityLabel } from '@/i18n/labels'
import { useToday } from '@/store/today'

/** The names' column stops widening, so a long word has to stop growing too. */
const MOST_NAME_SCALE = 1.3

interface LineProps {
  band: Band
  columns: readonly MonthColumn[]
}

/** A fixed start, and beside it the cells that are near the screen. */
function Line(props: LineProps & { start: ReactNode; cell: (column: MonthColumn) => ReactNode }): ReactElement {
  const { band, columns, start, cell } = props
  return (
    <View style={styles.line}>
      <Animated.View style={[styles.start, { width: band.nameWidth, transform: [{ translateX: band.shift }] }]}>
        {start}
      </Animated.View>
      <View style={{ width: band.first * band.cellWidth }} />
      {columns.slice(band.first, band.end).map(cell)}
    </View>
  )
}

interface DayHeadProps extends Pick<MonthColumn, 'date' | 'heads'> {
  width: number
  onOpen: (date: Day) => void
}

const DayHead = memo(function DayHead({ date, heads, width, onOpen }: DayHeadProps): ReactElement {
  const t = useTranslate()
  const isToday = date === useToday()
  const ink = isToday ? 'onDark' : 'teal'
  return (
    <View style={{ width }}>
      <Touch
        aria-label={`${weekdayLabel(t, date)} ${shortDayLabel(t, date)}`}
        testID="square"
        onPress={() => onOpen(date)}
        style={styles.narrow}
      >
        <View style={[styles.date, isToday && styles.today]}>
          <Txt variant="small" ink={ink} align="center">
            {weekdayLabel(t, date)}
          </Txt>
          <Txt variant="amount" ink={ink} align="center">
            {dayOfMonth(date)}
          </Txt>
        </View>
      </Touch>
      <Txt variant="small" align="center" testID={`heads-${date}`}>
        {squareFigure(heads)}
      </Txt>
    </View>
  )
})

export const DaysLine = memo(function DaysLine(props: LineProps & Pick<DayHeadProps, 'onOpen'>): ReactElement {
  const { onOpen, ...line } = props
  const t = useTranslate()
  const cell = ({ date, heads }: MonthColumn): ReactElement => (
    <DayHead key={date} date={date} heads={heads} width={line.band.cellWidth} onOpen={onOpen} />
  )
  const start = (
    <Txt variant="small" ink="secondary" style={styles.corner}>
      {t('attendance.monthSheet.atWork')}
    </Txt>
  )
  return <Line {...line} start={start} cell={cell} />
})

interface WorkerLineProps extends LineProps, Pick<MonthSquareProps, 'name' | 'onOpen'> {
  row: MonthRow
}

/** After a save, only the line that changed is redrawn. A line reads the columns' dates, and not their heads. */
function sameLine(a: WorkerLineProps, b: WorkerLineProps): boolean {
  return a.band === b.band && a.name === b.name && a.columns.length === b.columns.length && sameData(a.row, b.row)
}

export const WorkerLine = memo(function WorkerLine({ row, name, onOpen, ...line }: WorkerLineProps): ReactElement {
  const t = useTranslate()
  const width = line.band.cellWidth

  function cell({ date }: MonthColumn): ReactElement {
    const status = statusOn(row, date)
    const counts = countsOn(row, date)
    return canBeMarked(row.worker, date) || (status && status !== 'absent') || counts.length > 0 ? (
      <MonthSquare
        key={date}
        t={t}
        workerId={row.worker.id}
        name={name}
        date={date}
        status={status}
        counts={counts.length > 0 ? counts : undefined}
        width={width}
        onOpen={onOpen}
      />
    ) : (
      <View key={date} style={[styles.closed, { width }]} />
    )
  }

  // Each figure wraps as a whole, which keeps a line of both days and kilos short.
  const done = [
    ...(row.days > 0 || row.quantities.length === 0 ? [daysLabel(t, row.days)] : []),
    ...row.quantities.map(({ quantity, unit }) => quantityLabel(t, quantity, unit)),
  ]
  const start = (
    <View accessible testID={`month-${row.worker.id}`}>
      <Txt variant="small" maxFontSizeMultiplier={MOST_NAME_SCALE}>
        {name}
      </Txt>
      <View style={styles.figures}>
        {done.map((figure) => (
          <Txt key={figure} variant="small" ink="secondary">
            {figure}
          </Txt>
        ))}
        <Txt variant="small" ink="teal">
          {formatMoneyShort(row.wagesPaise)}
        </Txt>
      </View>
    </View>
  )
  return <Line {...line} start={start} cell={cell} />
}, sameLine)

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    borderBottomWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  start: {
    zIndex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingLeft: space.xs,
    paddingRight: space.xxs,
    borderRightWidth: sizes.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  corner: { marginTop: 'auto' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  narrow: { minWidth: 0 },
  date: {
    flexGrow: 1,
    justifyContent: 'center',
    marginHorizontal: sizes.hairline,
    borderRadius: radii.chip,
    backgroundColor: tones.teal.wash,
  },
  today: { backgroundColor: tones.teal.ink },
  closed: { backgroundColor: colors.border },
})
