import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chips, type Option } from '@/components/controls/Chips'
import { Txt } from '@/components/text/Txt'
import { space } from '@/constants/tokens'
import type { Problem } from '@/domain/schema/parser'
import type { FieldProps } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'

interface FrameProps {
  /** Left out for a control that shows its own. */
  label?: string
  optional?: boolean
  problem?: Problem
  /** Shown beneath while there is no problem. */
  hint?: string
  children: ReactNode
}

/** A label above a control, and its message below. */
export function Field({ label, optional, problem, hint, children }: FrameProps): ReactElement {
  const t = useTranslate()
  return (
    <View style={styles.field}>
      {label ? (
        <Txt variant="label" ink="secondary">
          {optional ? t('common.optional', { label }) : label}
        </Txt>
      ) : null}
      {children}
      {problem ? (
        <Txt variant="label" ink="red" role="alert">
          {t(`problems.${problem}`)}
        </Txt>
      ) : hint ? (
        <Txt variant="caption">{hint}</Txt>
      ) : null}
    </View>
  )
}

interface ChoiceFieldProps<Value> extends Omit<FieldProps<Value | null>, 'onChange'> {
  options: readonly Option<Value>[]
  onChange: (value: Value) => void
  optional?: boolean
}

export function ChoiceField<Value>({ problem, optional, ...chips }: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field label={chips.label} optional={optional} problem={problem}>
      <Chips {...chips} />
    </Field>
  )
}

const styles = StyleSheet.create({ field: { flexGrow: 1, gap: space.xs } })
