import { memo, useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { DayBookFilterFields } from '@/app/entries/DayBookFilterFields'
import { DayBookTotalsStrip } from '@/app/entries/DayBookTotalsStrip'
import { Chip } from '@/components/controls/Chips'
import { SearchBox } from '@/components/controls/SearchBox'
import { LinesByDay } from '@/components/entries/EntryList'
import { useEntryLines } from '@/components/entries/useEntryLines'
import { EmptyState } from '@/components/layout/EmptyState'
import { Screen } from '@/components/layout/Screen'
import { space } from '@/constants/tokens'
import type { DayBookFilter } from '@/domain/entries/dayBook'
import { formatQuantity } from '@/domain/numbers'
import { readAhead } from '@/hooks/keptAnswers'
import { useBook } from '@/hooks/useBook'
import { useIdle } from '@/hooks/useIdle'
import { useTranslate } from '@/hooks/useLanguage'
import { useLongQuery, useQuery } from '@/hooks/useQuery'
import { periodLabel } from '@/i18n/dates'
import { searchTerms } from '@/i18n/entrySearch'
import { categoryLabel, cropLabel, joined } from '@/i18n/labels'
import { findDayBookTotals, readDayBookNames } from '@/services/entries/dayBook'
import { readStretches } from '@/services/entries/dayBookSearch'
import { clearDayBookFilters, useDayBookFilters } from '@/store/dayBookFilters'
import { useToday } from '@/store/today'

const useTypedSearch = (): string => useDayBookFilters(({ search }) => search)

function TypedSearch(): ReactElement {
  return <SearchBox value={useTypedSearch()} onChange={(search) => useDayBookFilters.setState({ search })} />
}

const DayBook = memo(function DayBook({ searched }: { searched: string }): ReactElement {
  const t = useTranslate()
  const book = useBook()
  const today = useToday()
  const { period, kind, category, farmId, cropCycleId } = useDayBookFilters(
    useShallow(({ search: _search, ...chosen }) => chosen),
  )
  const [unfolded, setUnfolded] = useState(false)
  const names = useQuery(readDayBookNames)
  const terms = useMemo(() => (names ? searchTerms(t, names, searched, today) : []), [t, names, searched, today])
  const filter: DayBookFilter = {
    period: period.kind === 'all' ? undefined : period,
    kind: kind ?? undefined,
    category: category ?? undefined,
    farmId: farmId ?? undefined,
    cropCycleId: cropCycleId ?? undefined,
    search: terms,
  }
  const found = useEntryLines(filter)
  const added = useLongQuery(findDayBookTotals, filter)
  // A filter left on from an earlier visit would make new entries look lost.
  useEffect(() => clearDayBookFilters, [])
  useIdle(() => readAhead(book, readStretches))
  if (!found || !added) return <Screen title={t('dayBook.title')} />

  const totals = added.result
  const crop = names?.cropCycles.find(({ id }) => id === cropCycleId)
  const narrowedTo = joined(
    filter.period && periodLabel(t, period),
    kind && t(kind === 'payment' ? 'dayBook.payments' : `kinds.${kind}`),
    category && names && categoryLabel(t, names, category),
    names?.farms.find(({ id }) => id === farmId)?.name,
    crop && cropLabel(t, crop),
  )
  const count =
    terms.length > 0 && !added.isCurrent
      ? t('dayBook.searching')
      : t('money.entries', { count: totals.count, shown: formatQuantity(totals.count) })
  const showAll = { label: t('money.showAll'), onPress: clearDayBookFilters }

  return (
    <Screen title={t('dayBook.title')} subtitle={joined(count, narrowedTo)} scroll={false}>
      <LinesByDay
        found={found}
        rowFilter={filter}
        header={
          <>
            <View style={styles.bar}>
              <View style={styles.search}>
                <TypedSearch />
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
            {totals.count > 0 && <DayBookTotalsStrip totals={totals} />}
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
})

/** A key redraws only the search box, and the rest follows when there is time. */
export function DayBookScreen(): ReactElement {
  return <DayBook searched={useDeferredValue(useTypedSearch())} />
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm },
  search: { flex: 1 },
})
