import type { ReactElement } from 'react'

import { Segments } from '@/components/controls/Chips'
import { ListSelector } from '@/components/controls/ListSelector'
import { PlaceSelector } from '@/components/farms/PlaceSelector'
import { Field } from '@/components/forms/Field'
import { AmountField, NumberField } from '@/components/forms/TextField'
import { MoneyFact } from '@/components/layout/Fact'
import { Columns } from '@/components/layout/Layout'
import { WorkChips } from '@/components/work/WorkChips'
import type { Paise } from '@/domain/money'
import type { WorkerAdjustment } from '@/domain/schema/workers'
import type { AdjustmentValues, Pricing } from '@/domain/workers/adjustments'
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

type PricedProps = FieldsProps & { amountPaise: Paise | null }

function ComesTo({ form, amountPaise }: PricedProps): ReactElement {
  const t = useTranslate()
  return (
    <Field problem={form.problems.amountPaise}>
      <MoneyFact label={t('ledger.extra.comesTo')} testID="piece-work-pay" amount={amountPaise} variant="figure" />
    </Field>
  )
}

export function PieceWorkFields({ form, amountPaise }: PricedProps): ReactElement {
  return (
    <>
      <Columns>
        <NumberField autoFocus={form.values.quantity === ''} {...form.field('quantity')} />
        <AmountField {...form.field('ratePaise')} />
      </Columns>
      <UnitSelector form={form} />
      <ComesTo form={form} amountPaise={amountPaise} />
    </>
  )
}

export function DaysOffFields({ form, amountPaise }: PricedProps): ReactElement {
  return (
    <>
      <NumberField autoFocus={form.values.quantity === ''} {...form.field('quantity')} />
      <ComesTo form={form} amountPaise={amountPaise} />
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
