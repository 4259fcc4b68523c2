import chunk from 'lodash/chunk'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip, type Option } from '@/components/controls/Chips'
import { Field } from '@/components/forms/Field'
import { MODE_LOOKS } from '@/components/icons/looks'
import { space } from '@/constants/tokens'
import { PAYMENT_MODES, type PaymentMode } from '@/domain/choices'
import type { FieldProps } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import type { Translate } from '@/i18n/translator'

export function modeOptions(t: Translate): Option<PaymentMode>[] {
  return PAYMENT_MODES.map((mode) => ({ value: mode, label: t(`modes.${mode}`), ...MODE_LOOKS[mode] }))
}

/** The chips wrap in pairs, so they make one row or two even ones. */
export function ModeChips({ label, value, problem, onChange }: FieldProps<PaymentMode>): ReactElement {
  const t = useTranslate()
  return (
    <Field label={label} problem={problem}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {chunk(modeOptions(t), 2).map((pair, index) => (
          <View key={index} style={[styles.row, styles.share]}>
            {pair.map(({ value: mode, label: name, tone }) => (
              <View key={mode} style={styles.share}>
                <Chip label={name} tone={tone} role="radio" chosen={mode === value} onPress={() => onChange(mode)} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + space.xxs },
  share: { flexGrow: 1, maxWidth: '100%' },
})
