import type { ReactElement } from 'react'

import { Fact } from '@/components/layout/Row'
import { Money } from '@/components/text/Money'
import type { Day } from '@/domain/days'
import type { Worker } from '@/domain/schema/workers'
import { typedPay, type MarkValues } from '@/domain/work/markForm'
import { useTranslate } from '@/hooks/useLanguage'

export function MarkPay({ worker, date, values }: { worker: Worker; date: Day; values: MarkValues }): ReactElement {
  const t = useTranslate()
  const pay = typedPay(worker, date, values)
  return (
    <Fact label={t('attendance.sheet.pay')} testID="day-pay">
      {pay === null ? '—' : <Money amount={pay} />}
    </Fact>
  )
}
