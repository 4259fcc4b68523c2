import type { ReactElement } from 'react'

import { Chips, type Option } from '@/components/controls/Chips'
import { Field } from '@/components/forms/Field'
import { MODE_LOOKS } from '@/components/icons/looks'
import { PAYMENT_MODES, type PaymentMode } from '@/domain/choices'
import type { FieldProps } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import type { Translate } from '@/i18n/translator'

export function modeOptions(t: Translate): Option<PaymentMode>[] {
  return PAYMENT_MODES.map((mode) => ({ value: mode, label: t(`modes.${mode}`), ...MODE_LOOKS[mode] }))
}

export function ModeChips({ problem, ...field }: FieldProps<PaymentMode>): ReactElement {
  const t = useTranslate()
  return (
    <Field label={field.label} problem={problem}>
      <Chips {...field} options={modeOptions(t).map((option) => ({ ...option, icon: undefined }))} />
    </Field>
  )
}
