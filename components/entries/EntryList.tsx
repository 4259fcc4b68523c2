import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { DayBookRow } from '@/components/entries/DayBookRow'
import { EmptyState } from '@/components/layout/EmptyState'
import { List } from '@/components/layout/List'
import { Txt } from '@/components/text/Txt'
import { PAGE_SIZE } from '@/constants/limits'
import { space } from '@/constants/tokens'
import type { Day } from '@/domain/days'
import { underDays, type DayBookFilter, type DayBookLine } from '@/domain/entries/dayBook'
import { useTranslate } from '@/hooks/useLanguage'
import { useLongQuery, useQuery } from '@/hooks/useQuery'
import { nearDayLabel } from '@/i18n/dates'
import { findDayBookLines, readDayBookNames } from '@/services/entries/dayBook'
import { useToday } from '@/store/today'

interface EntryListProps {
  rowFilter: DayBookFilter
  /** Scrolls away above the rows. */
  header?: ReactNode
  /** In place of the usual "No entries". */
  empty?: ReactElement
}

const keyOf = (item: Day | DayBookLine): string => (typeof item === 'string' ? item : item.key)

/** The day book's lines under their days, newest first, loaded as they are scrolled to. Give the `Screen` `scroll={false}`. */
export function EntryList({ rowFilter, header, empty }: EntryListProps): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const names = useQuery(readDayBookNames)
  const filterKey = JSON.stringify(rowFilter)
  const [scrolled, setScrolled] = useState({ filterKey, least: PAGE_SIZE })
  const found = useLongQuery(findDayBookLines, rowFilter, scrolled.filterKey === filterKey ? scrolled.least : PAGE_SIZE)
  const page = found?.result
  const items = useMemo(() => page && underDays(page.lines), [page])
  const withLink = rowFilter.animalId === undefined && rowFilter.cropCycleId === undefined

  function draw({ item }: { item: Day | DayBookLine }): ReactElement | null {
    if (typeof item !== 'string') return names ? <DayBookRow line={item} names={names} withLink={withLink} /> : null
    return (
      <Txt variant="label" ink="secondary" role="heading" style={styles.day}>
        {nearDayLabel(t, item, today)}
      </Txt>
    )
  }

  // All the lines in view are read again together, so they always agree. Doubling keeps the rereading small.
  function showEarlier(): void {
    if (found?.isCurrent && page?.hasEarlier) setScrolled({ filterKey, least: 2 * page.lines.length })
  }

  const nothing = empty ?? <EmptyState icon="notebook" title={t('common.noEntries')} message={t('money.emptyHint')} />
  return (
    <List
      testID="entries"
      header={header}
      data={names && items}
      keyExtractor={keyOf}
      renderItem={draw}
      ListEmptyComponent={names && found?.isCurrent ? nothing : null}
      onEndReached={showEarlier}
    />
  )
}

const styles = StyleSheet.create({ day: { paddingTop: space.xs, paddingHorizontal: space.xs } })
