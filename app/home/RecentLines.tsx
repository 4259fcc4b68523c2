import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'

import { DayBookRow } from '@/components/entries/DayBookRow'
import { EmptyState } from '@/components/layout/EmptyState'
import { Stack } from '@/components/layout/Layout'
import { Heading } from '@/components/text/Heading'
import type { DayBookLine } from '@/domain/entries/dayBook'
import { useTranslate } from '@/hooks/useLanguage'
import { nearDayLabel } from '@/i18n/dates'
import type { DayBookNames } from '@/i18n/dayBookLines'
import { useToday } from '@/store/today'

/** The top of the day book. */
export const RecentLines = memo(function RecentLines({
  lines,
  names,
}: {
  lines: readonly DayBookLine[]
  names: DayBookNames
}): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const today = useToday()
  if (lines.length === 0) {
    return <EmptyState icon="notebook" title={t('common.noEntries')} message={t('home.noEntriesHint')} />
  }
  return (
    <Stack gap="sm">
      <Heading
        title={t('home.recent')}
        link={{ label: t('common.seeAll'), onPress: () => navigation.navigate('DayBook') }}
      />
      {lines.map((line) => (
        <DayBookRow key={line.key} line={line} names={names} day={nearDayLabel(t, line.date, today)} />
      ))}
    </Stack>
  )
})
