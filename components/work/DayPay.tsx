import type { ReactElement } from 'react'

import { Money } from '@/components/Money'
import { Fact } from '@/components/ui/Row'
import type { AttendanceStatus } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { parseWage } from '@/domain/parse/work'
import type { Worker } from '@/domain/records'
import { dayPay } from '@/domain/wages'
import { useTranslate } from '@/hooks/useLanguage'

interface DayPayProps {
  worker: Worker
  date: Day
  status: AttendanceStatus
  /** The day's own wage, as typed so far. */
  wage: string
}

export function DayPay({ worker, date, status, wage }: DayPayProps): ReactElement {
  const t = useTranslate()
  const read = parseWage({ ratePaise: status === 'absent' ? '' : wage }, { from: 'form', today: date })
  return (
    <Fact label={t('attendance.sheet.pay')} testID="day-pay">
      {read.ok ? <Money amount={dayPay(worker, { date, status, ...read.record })} /> : '—'}
    </Fact>
  )
}
