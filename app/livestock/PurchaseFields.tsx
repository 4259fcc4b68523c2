import type { ReactElement } from 'react'

import { TradeCredit } from '@/app/livestock/TradeCredit'
import { DayField } from '@/components/forms/DayField'
import { SwitchField } from '@/components/forms/SwitchField'
import { AmountField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { Txt } from '@/components/text/Txt'
import { recordsPurchase, type AnimalValues } from '@/domain/livestock/animalForm'
import type { CreditTerms } from '@/domain/livestock/credit'
import { purchaseDay } from '@/domain/livestock/profile'
import type { Animal } from '@/domain/schema/livestock'
import type { Form } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { dayLabel } from '@/i18n/dates'
import { useToday } from '@/store/today'

interface PurchaseFieldsProps {
  form: Form<AnimalValues, Animal & CreditTerms>
  /** The price is an expense already. */
  isRecorded: boolean
}

/** When the animal came and what it cost, with the offer to count that as an expense. */
export function PurchaseFields({ form, isRecorded }: PurchaseFieldsProps): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { values } = form
  return (
    <Card>
      <DayField
        {...form.field('acquiredDate')}
        onClear={isRecorded ? undefined : () => form.set({ acquiredDate: null })}
      />
      <AmountField optional={!isRecorded} {...form.field('purchasePaise')} />
      {isRecorded && <Txt variant="caption">{t('livestock.purchaseRecorded')}</Txt>}
      {!isRecorded && values.purchasePaise.trim() !== '' && (
        <SwitchField
          {...form.field('recordPurchase')}
          hint={t('livestock.recordPurchaseHelp', { date: dayLabel(t, purchaseDay(values, today)) })}
        />
      )}
      {recordsPurchase(values) && (
        <TradeCredit
          kind="expense"
          price={values.purchasePaise}
          values={values}
          problems={form.problems}
          onChange={form.set}
        />
      )}
    </Card>
  )
}
