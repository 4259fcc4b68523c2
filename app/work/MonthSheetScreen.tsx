import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import type { RouteProps } from '@/app/routes'
import { MonthGrid } from '@/app/work/MonthGrid'
import { Totals } from '@/app/work/WageTotals'
import { useNameSearch } from '@/components/controls/useNameSearch'
import { EmptyState } from '@/components/layout/EmptyState'
import { Wrap } from '@/components/layout/Layout'
import { Screen } from '@/components/layout/Screen'
import { Txt } from '@/components/text/Txt'
import { STATUS_SIGNS, STATUS_TONES } from '@/components/work/StatusSwitch'
import { ATTENDANCE_STATUSES } from '@/domain/choices'
import { addDays, earlierDay, FIRST_DAY, type Day } from '@/domain/days'
import { monthAround } from '@/domain/periods'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { monthLabel } from '@/i18n/dates'
import { daysLabel } from '@/i18n/labels'
import { workDoneLabel } from '@/i18n/labourLabels'
import { readMonthSheet, type MonthFacts } from '@/services/work/monthSheet'
import { useToday } from '@/store/today'

function Foot(sheet: MonthFacts): ReactElement {
  const t = useTranslate()
  return (
    <View>
      <Totals testID="month-total" work={workDoneLabel(t, sheet) || daysLabel(t, 0)} wagesPaise={sheet.wagesPaise} />
      <Wrap gap="md">
        {ATTENDANCE_STATUSES.map((status) => (
          <Txt key={status} variant="small" ink={STATUS_TONES[status]}>
            {`${STATUS_SIGNS[status]} ${t(`statuses.${status}`)}`}
          </Txt>
        ))}
      </Wrap>
    </View>
  )
}

export function MonthSheetScreen({ navigation }: RouteProps<'MonthSheet'>): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const [chosen, setChosen] = useState<Day | null>(null)
  const month = monthAround(earlierDay(chosen ?? today, today))
  // Days after today are left off, so they cannot be marked and the sheet ends on today.
  const sheet = useQuery(readMonthSheet, { from: month.from, to: earlierDay(month.to, today) })
  const search = useNameSearch(sheet?.rows.length ?? 0)

  const arrows = [
    {
      label: t('periods.previous'),
      icon: 'previous',
      disabled: month.from <= FIRST_DAY,
      onPress: () => setChosen(addDays(month.from, -1)),
    },
    {
      label: t('periods.next'),
      icon: 'next',
      disabled: month.to >= today,
      onPress: () => setChosen(addDays(month.to, 1)),
    },
  ] as const
  const frame = {
    title: monthLabel(t, month.from),
    // Beside a third button, a long month's name takes both lines.
    subtitle: search.actions.length > 0 ? undefined : t('attendance.monthSheet.title'),
    titleControl: search.box,
    dense: true,
    accent: 'teal',
    // The search box needs the arrows' room.
    actions: [...(search.box ? [] : arrows), ...search.actions],
  } as const
  if (!sheet) return <Screen {...frame} />
  if (sheet.rows.length === 0) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="workers"
          title={t('attendance.sheet.noWorkers')}
          message={t('attendance.sheet.noWorkersHint')}
          action={{ label: t('workers.add'), onPress: () => navigation.navigate('WorkerForm') }}
        />
      </Screen>
    )
  }
  return (
    <Screen {...frame} scroll={false} footer={<Foot {...sheet} />}>
      <MonthGrid
        key={sheet.period.to}
        {...sheet}
        rows={sheet.rows.filter(({ worker }) => search.matches?.(worker.name) ?? true)}
      />
    </Screen>
  )
}
