import sortBy from 'lodash/sortBy'
import { useState, type ReactElement } from 'react'

import type { EntryFormState } from '@/app/entries/useEntryForm'
import { TopChips } from '@/components/controls/TopChips'
import { Field } from '@/components/forms/Field'
import { AmountField, NumberField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { MoneyFact } from '@/components/layout/Fact'
import { Columns } from '@/components/layout/Layout'
import { likelyUnit, spokenUnit } from '@/domain/entries/categories'
import { useTranslate } from '@/hooks/useLanguage'
import { unitLabel, unitOptions } from '@/i18n/labels'

/** Quantity, unit and rate. A rate is optional: with one, the two fill in the amount. */
export function QuantityFields({ form, autoFocus }: { form: EntryFormState; autoFocus: boolean }): ReactElement {
  const t = useTranslate()
  const { values, totalPaise } = form
  const [cameWith] = useState(values.unit)
  const { problem, ...unit } = form.field('unit')
  const options = unitOptions(t, cameWith).map(({ value }) => ({
    value,
    label: unitLabel(t, spokenUnit(values.category, value)),
  }))
  const units = sortBy(options, ({ value }) => value !== likelyUnit(values.category))
  return (
    <Card>
      <Columns>
        <NumberField autoFocus={autoFocus} {...form.field('quantity')} />
        <AmountField optional {...form.field('ratePaise')} />
      </Columns>
      <Field problem={problem}>
        <TopChips
          {...unit}
          rows={1}
          options={units}
          actions={
            values.unit ? [{ label: t('money.noUnit'), icon: 'close', onPress: () => form.set({ unit: null }) }] : []
          }
        />
      </Field>
      {values.ratePaise !== '' && totalPaise !== null && (
        <MoneyFact label={t('common.total')} testID="priced" amount={totalPaise} />
      )}
    </Card>
  )
}
