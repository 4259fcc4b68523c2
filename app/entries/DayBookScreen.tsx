import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { DayBookFilterFields } from '@/app/entries/DayBookFilterFields'
import { DayBookTotalsStrip } from '@/app/entries/DayBookTotalsStrip'
import { Chip } from '@/components/controls/Chips'
import { SearchBox } from '@/components/controls/SearchBox'
import { EntryList } from '@/components/entries/EntryList'
import { EmptyState } from '@/components/layout/EmptyState'
import { Screen } from '@/components/layout/Screen'
import { space } from '@/constants/tokens'
import type { DayBookFilter } from '@/domain/entries/dayBook'
import { formatQuantity } from '@/domain/numbers'
import { useTranslate } from '@/hooks/useLanguage'
import { useLongQuery, useQuery } from '@/hooks/useQuery'
import { periodLabel } from '@/i18n/dates'
import { searchTerms } from '@/i18n/entrySearch'
import { categoryLabel, cropLabel, joined } from '@/i18n/labels'
import { findDayBookTotals, readDayBookNames } from '@/services/entries/dayBook'
import { clearDayBookFilters, useDayBookFilters } from '@/store/dayBookFilters'
import { useToday } from '@/store/today'

export function DayBookScreen(): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { search, period, kind, category, farmId, cropCycleId } = useDayBookFilters()
  const [unfolded, setUnfolded] = useState(false)
  const names = useQuery(readDayBookNames)
  const searched = useDeferredValue(search)
  const terms = useMemo(() => (names ? searchTerms(t, names, searched, today) : []), [t, names, searched, today])
  const filter: DayBookFilter = {
    period: period.kind === 'all' ? undefined : period,
    kind: kind ?? undefined,
    category: category ?? undefined,
    farmId: farmId ?? undefined,
    cropCycleId: cropCycleId ?? undefined,
    search: terms,
  }
  const added = useLongQuery(findDayBookTotals, filter)
  const totals = added?.result
  // A filter left on from an earlier visit would make new entries look lost.
  useEffect(() => clearDayBookFilters, [])

  const crop = names?.cropCycles.find(({ id }) => id === cropCycleId)
  const narrowedTo = joined(
    filter.period && periodLabel(t, period),
    kind && t(kind === 'payment' ? 'dayBook.payments' : `kinds.${kind}`),
    category && names && categoryLabel(t, names, category),
    names?.farms.find(({ id }) => id === farmId)?.name,
    crop && cropLabel(t, crop),
  )
  const count =
    terms.length > 0 && !added?.isCurrent
      ? t('dayBook.searching')
      : totals && t('money.entries', { count: totals.count, shown: formatQuantity(totals.count) })
  const showAll = { label: t('money.showAll'), onPress: clearDayBookFilters }

  return (
    <Screen title={t('dayBook.title')} subtitle={joined(count, narrowedTo) || '\u00a0'} scroll={false}>
      <EntryList
        rowFilter={filter}
        header={
          <>
            <View style={styles.bar}>
              <View style={styles.search}>
                <SearchBox value={search} onChange={(text) => useDayBookFilters.setState({ search: text })} />
              </View>
              <Chip
                label={t('money.filters')}
                icon="filter"
                role="switch"
                chosen={unfolded}
                onPress={() => setUnfolded(!unfolded)}
              />
            </View>
            {unfolded && names && <DayBookFilterFields directory={names} />}
            {totals && totals.count > 0 && <DayBookTotalsStrip totals={totals} />}
          </>
        }
        empty={
          narrowedTo || terms.length > 0 ? (
            <EmptyState
              icon="search"
              title={t('common.noMatches')}
              message={terms.length > 0 ? t('dayBook.searchHint') : undefined}
              action={showAll}
            />
          ) : undefined
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm },
  search: { flex: 1 },
})
