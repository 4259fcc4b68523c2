import type { ReactElement } from 'react'

import { MoneyFact } from '@/components/layout/Fact'
import type { Day } from '@/domain/days'
import type { Worker } from '@/domain/schema/workers'
import { typedPay, type MarkValues } from '@/domain/work/markForm'
import { useTranslate } from '@/hooks/useLanguage'

export function MarkPay({ worker, date, values }: { worker: Worker; date: Day; values: MarkValues }): ReactElement {
  const t = useTranslate()
  const pay = typedPay(worker, date, values)
  return <MoneyFact label={t('attendance.sheet.pay')} testID="day-pay" amount={pay} />
}
