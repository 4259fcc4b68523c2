import type { ReactElement } from 'react'

import { Field } from '@/components/forms/Field'
import { AmountField, NumberField } from '@/components/forms/TextField'
import { Money } from '@/components/Money'
import { PlaceSelector } from '@/components/PlaceSelector'
import { Segments } from '@/components/ui/Chips'
import { Columns } from '@/components/ui/Layout'
import { ListSelector } from '@/components/ui/ListSelector'
import { Fact } from '@/components/ui/Row'
import { WorkChips } from '@/components/work/WorkChips'
import type { AdjustmentValues, Pricing } from '@/domain/adjustments'
import type { Paise } from '@/domain/money'
import type { WorkerAdjustment } from '@/domain/records'
import type { Form } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { unitOptions, type Directory } from '@/i18n/labels'

interface FieldsProps {
  form: Form<AdjustmentValues, WorkerAdjustment>
}

export function PricingSwitch({ form }: FieldsProps): ReactElement {
  const t = useTranslate()
  const options = (['amount', 'piece'] as const).map((value) => ({ value, label: t(`ledger.extra.${value}`) }))
  const shown = form.values.pricing === 'piece' ? 'piece' : 'amount'
  return (
    <Segments<Pricing>
      label={t('ledger.extra.pricing')}
      options={options}
      value={shown}
      onChange={(pricing) => pricing !== shown && form.set({ pricing })}
    />
  )
}

export function UnitSelector({ form }: FieldsProps): ReactElement {
  const t = useTranslate()
  const options = unitOptions(t, form.values.unit)
  return <ListSelector<string | null> {...form.field('unit')} options={options} />
}

export function PieceWorkFields({ form, amountPaise }: FieldsProps & { amountPaise: Paise | null }): ReactElement {
  const t = useTranslate()
  return (
    <>
      <Columns>
        <NumberField autoFocus={form.values.quantity === ''} {...form.field('quantity')} />
        <AmountField {...form.field('ratePaise')} />
      </Columns>
      <UnitSelector form={form} />
      <Field problem={form.problems.amountPaise}>
        <Fact label={t('ledger.extra.comesTo')} testID="piece-work-pay">
          {amountPaise === null ? '—' : <Money amount={amountPaise} variant="figure" />}
        </Fact>
      </Field>
    </>
  )
}

/** What the work was and where, so that it counts in a crop's labour. */
export function WorkAndPlaceFields({ form, directory }: FieldsProps & { directory: Directory }): ReactElement {
  const t = useTranslate()
  const { categoryId } = form.values
  return (
    <>
      <Field label={t('common.workCategory')} optional>
        <WorkChips
          categories={directory.workCategories}
          value={categoryId}
          onChange={(tapped) => form.set({ categoryId: tapped === categoryId ? null : tapped })}
        />
      </Field>
      {directory.farms.length > 0 && <PlaceSelector directory={directory} value={form.values} onChange={form.set} />}
    </>
  )
}
