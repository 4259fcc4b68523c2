import type { ReactElement } from 'react'

import { PlaceSelector } from '@/components/farms/PlaceSelector'
import { Field } from '@/components/forms/Field'
import { AmountField } from '@/components/forms/TextField'
import { LastWageOffer } from '@/components/work/LastWageOffer'
import { WorkChips } from '@/components/work/WorkChips'
import type { Day } from '@/domain/days'
import { amountText, formatMoneyShort } from '@/domain/money'
import type { FormValues, Problems } from '@/domain/schema/parser'
import type { Worker } from '@/domain/schema/workers'
import type { Work } from '@/domain/work/marks'
import { rateOn } from '@/domain/workers/wages'
import { useTranslate } from '@/hooks/useLanguage'
import type { Directory } from '@/i18n/labels'
import type { SheetFacts } from '@/services/work/attendance'

interface WorkFieldsProps extends Pick<SheetFacts, 'lastWages'> {
  worker: Worker
  date: Day
  directory: Directory
  values: FormValues<Work>
  problems: Problems<Work>
  onChange: (change: Partial<FormValues<Work>>) => void
}

/** One person's work, place and wage on one day. */
export function WorkFields(props: WorkFieldsProps): ReactElement {
  const { worker, date, directory, lastWages, values, problems, onChange } = props
  const t = useTranslate()
  return (
    <>
      <Field label={t('common.workCategory')} problem={problems.categoryId}>
        <WorkChips
          categories={directory.workCategories}
          value={values.categoryId}
          onChange={(categoryId) => onChange({ categoryId })}
        />
      </Field>
      {directory.farms.length > 0 && <PlaceSelector directory={directory} value={values} onChange={onChange} />}
      <AmountField
        optional
        label={t('attendance.sheet.wage')}
        hint={t('attendance.sheet.ownWageHint', { amount: formatMoneyShort(rateOn(worker, date)) })}
        value={values.ratePaise}
        problem={problems.ratePaise}
        onChange={(ratePaise) => onChange({ ratePaise })}
      />
      <LastWageOffer
        lastWages={lastWages}
        categoryId={values.categoryId}
        hasWage={values.ratePaise !== ''}
        onUse={(wage) => onChange({ ratePaise: amountText(wage) })}
      />
    </>
  )
}
