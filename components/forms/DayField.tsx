import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/controls/Button'
import { DayPicker } from '@/components/controls/DayPicker'
import { Field } from '@/components/forms/Field'
import { space } from '@/constants/tokens'
import type { Day } from '@/domain/days'
import type { FieldProps } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { nearDayLabel } from '@/i18n/dates'
import { useToday } from '@/store/today'

interface DayFieldProps extends Omit<FieldProps<Day | null>, 'onChange'> {
  onChange: (day: Day) => void
  /** Makes the date optional. */
  onClear?: () => void
  /** The last day that can be picked; today unless given. */
  latest?: Day
  hint?: string
}

export function DayField({ label, value, onChange, onClear, latest, problem, hint }: DayFieldProps): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const shown = value ? nearDayLabel(t, value, today) : t('common.notSet')
  return (
    <Field problem={problem} hint={hint}>
      <View style={styles.row}>
        <View style={styles.picker}>
          <DayPicker
            face={{ label, value: shown, icon: 'calendar' }}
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
