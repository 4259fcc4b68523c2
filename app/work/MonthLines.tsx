import { memo, type ReactElement, type ReactNode } from 'react'
import { Animated, StyleSheet, View } from 'react-native'

import type { Band } from '@/app/work/useSidewaysScroll'
import { Touch } from '@/components/controls/Touch'
import { Txt } from '@/components/text/Txt'
import { STATUS_TONES } from '@/components/work/StatusSwitch'
import { colors, radii, sizes, space, tones } from '@/constants/tokens'
import type { AttendanceStatus } from '@/domain/choices'
import { dayOfMonth, type Day } from '@/domain/days'
import { formatMoneyShort } from '@/domain/money'
import { sameData } from '@/domain/sameData'
import { canBeMarked } from '@/domain/work/marks'
import { statusOn, type MonthColumn, type MonthRow } from '@/domain/work/monthSheet'
import { useTranslate } from '@/hooks/useLanguage'
import { shortDayLabel, weekdayLabel } from '@/i18n/dates'
import { daysLabel, joined } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { useToday } from '@/store/today'

/** Each has its own shape, so the sheet reads without colour. */
export const SIGNS: Record<AttendanceStatus, string> = { present: '✓', half: '½', absent: '×' }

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

export const DaysLine = memo(function DaysLine(props: LineProps & { onOpen: (date: Day) => void }): ReactElement {
  const { onOpen, ...line } = props
  const t = useTranslate()
  const today = useToday()

  function cell({ date, heads }: MonthColumn): ReactElement {
    const ink = date === today ? 'onDark' : 'teal'
    return (
      <View key={date} style={[styles.heading, { width: line.band.cellWidth }]}>
        <Touch aria-label={`${weekdayLabel(t, date)} ${shortDayLabel(t, date)}`} onPress={() => onOpen(date)}>
          <View style={[styles.date, date === today && styles.today]}>
            <Txt variant="small" ink={ink} align="center">
              {weekdayLabel(t, date)}
            </Txt>
            <Txt variant="amount" ink={ink} align="center">
              {dayOfMonth(date)}
            </Txt>
          </View>
        </Touch>
        <Txt variant="label" align="center" testID={`heads-${date}`}>
          {heads}
        </Txt>
      </View>
    )
  }

  const start = (
    <Txt variant="label" ink="secondary" style={styles.corner}>
      {t('attendance.monthSheet.atWork')}
    </Txt>
  )
  return <Line {...line} start={start} cell={cell} />
})

interface DayCellProps {
  /** Handed down, so that a hundred cells do not each subscribe to the language. */
  t: Translate
  workerId: string
  name: string
  date: Day
  status: AttendanceStatus | null
  width: number
  onOpen: (workerId: string, date: Day) => void
}

const DayCell = memo(function DayCell({ t, workerId, name, date, status, width, onOpen }: DayCellProps): ReactElement {
  const tone = status ? STATUS_TONES[status] : 'slate'
  const words = status ? t(`statuses.${status}`) : t('attendance.monthSheet.notMarked')
  const backgroundColor = status && status !== 'absent' ? tones[tone].wash : colors.clear
  return (
    <Touch
      aria-label={joined(name, shortDayLabel(t, date), words)}
      onPress={() => onOpen(workerId, date)}
      style={[styles.cell, { width, backgroundColor }]}
    >
      {status && (
        <Txt variant={status === 'absent' ? 'body' : 'figure'} ink={tone} align="center">
          {SIGNS[status]}
        </Txt>
      )}
    </Touch>
  )
})

interface WorkerLineProps extends LineProps, Pick<DayCellProps, 'name' | 'onOpen'> {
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
    return canBeMarked(row.worker, date) || (status && status !== 'absent') ? (
      <DayCell
        key={date}
        t={t}
        workerId={row.worker.id}
        name={name}
        date={date}
        status={status}
        width={width}
        onOpen={onOpen}
      />
    ) : (
      <View key={date} style={[styles.cell, styles.closed, { width }]} />
    )
  }

  const start = (
    <View accessible testID={`month-${row.worker.id}`}>
      <Txt variant="label">{name}</Txt>
      <View style={styles.figures}>
        <Txt variant="small" ink="secondary">
          {daysLabel(t, row.days)}
        </Txt>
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
    minHeight: sizes.bigTouch,
    justifyContent: 'center',
    paddingLeft: space.sm,
    paddingRight: space.xxs,
    paddingVertical: space.xs,
    borderRightWidth: sizes.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  corner: { marginTop: 'auto' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  heading: { gap: space.xxs, paddingVertical: space.xs },
  date: {
    flexGrow: 1,
    justifyContent: 'center',
    marginHorizontal: space.xxs,
    borderRadius: radii.chip,
    backgroundColor: tones.teal.wash,
  },
  today: { backgroundColor: tones.teal.ink },
  cell: { justifyContent: 'center', borderRightWidth: sizes.hairline, borderColor: colors.border },
  closed: { backgroundColor: colors.border },
})
