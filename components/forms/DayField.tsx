import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/controls/Button'
import { DayPicker } from '@/components/controls/DayPicker'
import { Field } from '@/components/forms/Field'
import { space } from '@/constants/tokens'
import { LAST_DAY, type Day } from '@/domain/days'
import type { FieldProps } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { dayLabel, nearDayLabel } from '@/i18n/dates'
import { useToday } from '@/store/today'

interface DayFieldProps extends Omit<FieldProps<Day | null>, 'onChange'> {
  onChange: (day: Day) => void
  /** Makes the date optional. */
  onClear?: () => void
  /** The last day that can be picked; today unless given. */
  latest?: Day
  hint?: string
  /** Shows the day alone, where height is scarce. */
  short?: boolean
}

export function DayField({
  label,
  value,
  onChange,
  onClear,
  latest,
  problem,
  hint,
  short,
}: DayFieldProps): ReactElement {
  const t = useTranslate()
  const today = useToday()
  // A day to come is nothing odd in a field that takes one, such as a worker's last day.
  const isPlanned = value !== null && value > today && latest === LAST_DAY
  const shown = !value ? t('common.notSet') : isPlanned ? dayLabel(t, value) : nearDayLabel(t, value, today)
  return (
    <Field problem={problem} hint={hint}>
      <View style={styles.row}>
        <View style={styles.picker}>
          <DayPicker
            face={{ label, value: shown, icon: 'calendar', short }}
            day={value ?? today}
            latest={latest ?? today}
            onPick={onChange}
          />
        </View>
        {onClear && value ? (
          <IconButton label={`${t('common.clear')}: ${label}`} icon="close" onPress={onClear} />
        ) : null}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  picker: { flex: 1 },
})
