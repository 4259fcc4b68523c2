import type { ReactElement } from 'react'

import { SumBox, type SumBoxProps } from '@/components/controls/SumBox'
import { TextBox, type TextBoxProps } from '@/components/controls/TextBox'
import { Field } from '@/components/forms/Field'
import { useTextScale } from '@/components/text/fonts'
import { Txt } from '@/components/text/Txt'
import { colors, type TextVariant } from '@/constants/tokens'
import { formatMoney, parseAmount } from '@/domain/money'
import { formatQuantity, parseQuantity } from '@/domain/numbers'
import type { FieldProps } from '@/hooks/useForm'

interface TextFieldProps
  extends
    Omit<FieldProps<string | null>, 'onChange'>,
    Omit<TextBoxProps, 'aria-label' | 'value' | 'onChange' | 'wrong'> {
  onChange: (text: string) => void
  optional?: boolean
  hint?: string
}

interface SumFieldProps extends TextFieldProps, Pick<SumBoxProps, 'keys'> {
  /** What stands above the box, or its placeholder, names it already. */
  unlabelled?: boolean
}

export function TextField({ label, value, onChange, problem, optional, hint, ...box }: TextFieldProps): ReactElement {
  return (
    <Field label={label} optional={optional} problem={problem} hint={hint}>
      <TextBox {...box} aria-label={label} value={value ?? ''} onChangeText={onChange} wrong={problem !== undefined} />
    </Field>
  )
}

function SumField({
  label,
  unlabelled,
  value,
  onChange,
  problem,
  optional,
  hint,
  ...box
}: SumFieldProps): ReactElement {
  return (
    <Field label={unlabelled ? undefined : label} optional={optional} problem={problem} hint={hint}>
      <SumBox
        placeholderTextColor={colors.secondary}
        {...box}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        wrong={problem !== undefined}
      />
    </Field>
  )
}

/** Never rewrites what is being typed: the number as it is understood shows beneath. */
export function NumberField({ hint, ...field }: TextFieldProps): ReactElement {
  const read = parseQuantity(field.value ?? '')
  const understood = read.ok && String(read.value) !== field.value ? formatQuantity(read.value) : hint
  return <SumField hint={understood} {...field} />
}

/** A long amount or sum takes smaller letters, so that all of it stays in view beside the keys. */
function largeVariant(signs: number): TextVariant {
  return signs <= 7 ? 'lead' : signs <= 10 ? 'figure' : 'strong'
}

/** `large` is a money form's own amount. */
export function AmountField({ large, hint, ...field }: SumFieldProps & { large?: boolean }): ReactElement {
  const read = parseAmount(field.value ?? '')
  const scale = useTextScale()
  return (
    <SumField
      keys={large ? 'always' : 'inUse'}
      variant={large ? largeVariant((field.value?.length ?? 0) * scale) : 'strong'}
      before={
        <Txt aria-hidden variant={large ? 'figure' : 'strong'} ink="secondary">
          ₹
        </Txt>
      }
      // A blank line holds the place, so that the chips below do not jump under the thumb at the first digit.
      hint={read.ok ? formatMoney(read.paise) : (hint ?? (large ? '\u00a0' : undefined))}
      {...field}
    />
  )
}
