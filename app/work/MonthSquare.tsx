import round from 'lodash/round'
import { memo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { Txt } from '@/components/text/Txt'
import { STATUS_SIGNS, STATUS_TONES } from '@/components/work/StatusSwitch'
import { colors, sizes, tones } from '@/constants/tokens'
import type { Measure } from '@/domain/accounts/totals'
import type { AttendanceStatus } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { PERSON } from '@/domain/work/labour'
import { measuresLabel } from '@/i18n/accountWording'
import { shortDayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

export interface MonthSquareProps {
  /** Handed down, so that a hundred squares do not each subscribe to the language. */
  t: Translate
  workerId: string
  name: string
  date: Day
  status: AttendanceStatus | null
  /** That day's heads and quantities. */
  counts?: readonly Measure[]
  width: number
  onOpen: (workerId: string, date: Day) => void
}

/** As much of a figure as four signs can hold. The square's label and its form have all of it. */
export function squareFigure(quantity: number): string {
  if (quantity >= 100_000) return `${Math.round(quantity / 100_000)}L`
  if (quantity >= 10_000) return `${Math.round(quantity / 1000)}k`
  return String(round(quantity, quantity >= 100 ? 0 : quantity >= 10 ? 1 : 2))
}

export const MonthSquare = memo(function MonthSquare(props: MonthSquareProps): ReactElement {
  const { t, workerId, name, date, counts = [], width, onOpen } = props
  // Heads and quantities are stored beside an Absent row, which they must never be shown as.
  const status = counts.length > 0 && props.status === 'absent' ? null : props.status
  const tone = status ? STATUS_TONES[status] : 'blue'
  const words =
    joined(status && t(`statuses.${status}`), measuresLabel(t, counts)) || t('attendance.monthSheet.notMarked')
  const backgroundColor = counts.length > 0 || (status && status !== 'absent') ? tones[tone].wash : colors.clear
  return (
    <Touch
      testID="square"
      aria-label={joined(name, shortDayLabel(t, date), words)}
      onPress={() => onOpen(workerId, date)}
      style={[styles.square, { width, backgroundColor }]}
    >
      {status && (
        <Txt variant={status === 'absent' ? 'body' : 'amount'} ink={tone} align="center">
          {STATUS_SIGNS[status]}
        </Txt>
      )}
      {counts.map(({ unit, quantity }) => (
        <Txt key={unit} variant="small" ink={unit === PERSON ? 'violet' : 'blue'} align="center">
          {squareFigure(quantity)}
        </Txt>
      ))}
    </Touch>
  )
})

const styles = StyleSheet.create({
  square: { minWidth: 0, justifyContent: 'center', borderRightWidth: sizes.hairline, borderColor: colors.border },
})
