import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ChoiceField } from '@/components/forms/Field'
import { MODE_LOOKS } from '@/components/looks'
import type { Option } from '@/components/ui/Chips'
import { PAYMENT_MODES, type PaymentMode } from '@/domain/choices'
import type { FieldProps } from '@/hooks/useForm'
import type { Translate } from '@/i18n/translator'

export function modeOptions(t: Translate): Option<PaymentMode>[] {
  return PAYMENT_MODES.map((mode) => ({ value: mode, label: t(`modes.${mode}`), ...MODE_LOOKS[mode] }))
}

export function ModeChips(field: FieldProps<PaymentMode>): ReactElement {
  const { t } = useTranslation()
  return <ChoiceField {...field} options={modeOptions(t)} />
}
