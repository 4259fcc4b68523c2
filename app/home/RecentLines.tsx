import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'

import { DayBookRow } from '@/components/entries/DayBookRow'
import { EmptyState } from '@/components/layout/EmptyState'
import { Stack } from '@/components/layout/Layout'
import { Heading } from '@/components/text/Heading'
import { useTranslate } from '@/hooks/useLanguage'
import { useLongQuery } from '@/hooks/useQuery'
import { nearDayLabel } from '@/i18n/dates'
import { readRecentLines } from '@/services/home'
import { useToday } from '@/store/today'

/** The top of the day book. It starts at the foot of the screen, so neither a launch nor a save waits for it. */
export const RecentLines = memo(function RecentLines(): ReactElement | null {
  const t = useTranslate()
  const navigation = useNavigation()
  const today = useToday()
  const recent = useLongQuery(readRecentLines)
  if (!recent) return null
  const { lines, names } = recent.result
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
