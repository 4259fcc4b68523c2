import type { ReactElement } from 'react'

import { Fact } from '@/components/layout/Row'
import { Money } from '@/components/text/Money'
import type { AttendanceStatus } from '@/domain/choices'
import type { Day } from '@/domain/days'
import type { Worker } from '@/domain/schema/workers'
import { parseWage } from '@/domain/work/markForm'
import { attendancePay } from '@/domain/workers/wages'
import { useTranslate } from '@/hooks/useLanguage'

interface DayPayProps {
  worker: Worker
  date: Day
  status: AttendanceStatus
  /** The day's own wage, as typed so far. */
  wage: string
}

export function MarkPay({ worker, date, status, wage }: DayPayProps): ReactElement {
  const t = useTranslate()
  const read = parseWage({ ratePaise: status === 'absent' ? '' : wage }, { from: 'form', today: date })
  return (
    <Fact label={t('attendance.sheet.pay')} testID="day-pay">
      {read.ok ? <Money amount={attendancePay(worker, { date, status, ...read.record })} /> : '—'}
    </Fact>
  )
}
