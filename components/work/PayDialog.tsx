import { useState, type ReactElement } from 'react'

import { Segments } from '@/components/controls/Chips'
import { ListSelector } from '@/components/controls/ListSelector'
import { SwitchField } from '@/components/forms/SwitchField'
import { AmountField } from '@/components/forms/TextField'
import { Question } from '@/components/overlays/Question'
import type { WorkCategory } from '@/domain/schema/workCategories'
import type { Pay } from '@/domain/work/crews'
import { parsePay, payValues } from '@/domain/work/markForm'
import { USUAL_UNIT } from '@/domain/workers/adjustments'
import { useTranslate } from '@/hooks/useLanguage'
import { unitOptions, workLabel } from '@/i18n/labels'
import { present } from '@/store/overlays'
import { useToday } from '@/store/today'

interface PayQuestion {
  title: string
  message?: string
  pay: Pay
  /** The work for which the pay may also be kept as the usual one. */
  category?: WorkCategory
}

interface PayAnswer {
  pay: Pay
  isUsual: boolean
}

function PayDialog(props: PayQuestion & { close: (answer: PayAnswer | null) => void }): ReactElement {
  const { pay, category, close, ...words } = props
  const t = useTranslate()
  const [values, setValues] = useState(payValues(pay))
  const [chosenAsUsual, setChosenAsUsual] = useState<boolean>()
  const [tried, setTried] = useState(false)
  const parsed = parsePay(values, { from: 'form', today: useToday() })
  const byQuantity = values.unit !== null
  // A rate for a kilo holds for the season, while a day's wage is mostly for the day.
  const isUsual = category !== undefined && (chosenAsUsual ?? (byQuantity && category.ratePaise === null))
  const submit = (): void => (parsed.ok ? close({ pay: parsed.record, isUsual }) : setTried(true))
  return (
    <Question {...words} long answer={{ label: t('common.ok'), onPress: submit }} onCancel={() => close(null)}>
      <Segments
        label={t('attendance.pay.how')}
        options={[
          { value: false, label: t('attendance.pay.byDay') },
          { value: true, label: t('attendance.pay.byQuantity') },
        ]}
        value={byQuantity}
        onChange={(chosen) =>
          chosen !== byQuantity && setValues({ ...values, unit: chosen ? (pay.unit ?? USUAL_UNIT) : null })
        }
      />
      <AmountField
        autoFocus
        label={byQuantity ? t('attendance.pay.rate') : t('common.amount')}
        hint={byQuantity ? undefined : t('attendance.sheet.crewWageHint')}
        value={values.ratePaise}
        problem={tried && !parsed.ok ? parsed.problems.ratePaise : undefined}
        onChange={(ratePaise) => setValues({ ...values, ratePaise })}
        onSubmitEditing={submit}
      />
      {byQuantity && (
        <ListSelector
          label={t('common.unit')}
          options={unitOptions(t, values.unit)}
          value={values.unit}
          onChange={(unit) => setValues((old) => ({ ...old, unit }))}
        />
      )}
      {category && (
        <SwitchField
          label={t('attendance.pay.keepAsUsual', { work: workLabel(t, category) })}
          value={isUsual}
          onChange={setChosenAsUsual}
        />
      )}
    </Question>
  )
}

/** Asks for a day's wage or a rate by quantity. An empty wage means each worker's own rate. */
export function askPay(question: PayQuestion): Promise<PayAnswer | null> {
  return present<PayAnswer>((close) => <PayDialog {...question} close={close} />)
}
