import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/controls/Button'
import { DayPicker } from '@/components/controls/DayPicker'
import { space } from '@/constants/tokens'
import { addDays, FIRST_DAY, yearOf, type Day } from '@/domain/days'
import { useTranslate } from '@/hooks/useLanguage'
import { narrowDayLabel, weekdayLabel } from '@/i18n/dates'
import { useToday } from '@/store/today'

interface SheetDateProps {
  date: Day
  onChange: (date: Day) => void
}

/** It stands in the title, so the day being marked is in view however far the list is scrolled. */
export const SheetDate = memo(function SheetDate({ date, onChange }: SheetDateProps): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const short = narrowDayLabel(t, date)
  const dateLabel = yearOf(date) === yearOf(today) ? `${weekdayLabel(t, date)}, ${short}` : `${short} ${yearOf(date)}`
  const face = { label: t('common.attendance'), value: date === today ? t('common.today') : dateLabel, short: true }
  const step = (days: number): void => onChange(addDays(date, days))
  return (
    <View testID="sheet-date" style={styles.line}>
      <View style={styles.picker}>
        <DayPicker face={face} day={date} latest={today} onPick={onChange} />
      </View>
      <IconButton label={t('periods.previous')} icon="previous" disabled={date <= FIRST_DAY} onPress={() => step(-1)} />
      <IconButton label={t('periods.next')} icon="next" disabled={date >= today} onPress={() => step(1)} />
    </View>
  )
})

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  picker: { flex: 1 },
})
