import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { EntryFilterFields } from '@/app/entries/EntryFilterFields'
import { Chip } from '@/components/controls/Chips'
import { SearchBox } from '@/components/controls/SearchBox'
import { EntryList } from '@/components/entries/EntryList'
import { Card } from '@/components/layout/Card'
import { EmptyState } from '@/components/layout/EmptyState'
import { Stack } from '@/components/layout/Layout'
import { Fact } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { Money } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { space } from '@/constants/tokens'
import type { EntryFilter } from '@/domain/entries/entries'
import { formatQuantity } from '@/domain/numbers'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { periodLabel } from '@/i18n/dates'
import { searchTerms } from '@/i18n/entrySearch'
import { netLabel } from '@/i18n/figures'
import { categoryLabel, joined } from '@/i18n/labels'
import { readDirectory } from '@/services/directory'
import { readEntryTotals, type EntryTotals } from '@/services/entries/entryList'
import { clearEntryFilters, useEntryFilters } from '@/store/entryFilters'

function MatchTotals({ totals }: { totals: EntryTotals }): ReactElement {
  const t = useTranslate()
  return (
    <Card>
      <Stack gap="xxs">
        <Fact label={t('kinds.income')} testID="entries-income">
          <Money amount={totals.incomePaise} tone="green" />
        </Fact>
        <Fact label={t('kinds.expense')} testID="entries-expense">
          <Money amount={totals.expensePaise} tone="red" />
        </Fact>
        <Fact label={netLabel(t, totals.netPaise)} testID="entries-net">
          <Money amount={totals.netPaise} tone="signed" />
        </Fact>
        <Txt variant="caption">{t('money.wagesElsewhere')}</Txt>
      </Stack>
    </Card>
  )
}

export function EntriesScreen(): ReactElement {
  const t = useTranslate()
  const { search, period, kind, category, farmId } = useEntryFilters()
  const [unfolded, setUnfolded] = useState(false)
  const directory = useQuery(readDirectory)
  const searched = useDeferredValue(search)
  const terms = useMemo(() => (directory ? searchTerms(t, directory, searched) : []), [t, directory, searched])
  const filter: EntryFilter = {
    period: period.kind === 'all' ? undefined : period,
    kind: kind ?? undefined,
    category: category ?? undefined,
    farmId: farmId ?? undefined,
    search: terms,
  }
  const totals = useQuery(readEntryTotals, filter)

  // A filter left on from an earlier visit would make new entries look lost.
  useEffect(() => clearEntryFilters, [])

  const narrowedTo = joined(
    filter.period && periodLabel(t, period),
    kind && t(`kinds.${kind}`),
    category && directory && categoryLabel(t, directory, category),
    directory?.farms.find(({ id }) => id === farmId)?.name,
  )
  const count = totals && t('money.entries', { count: totals.count, shown: formatQuantity(totals.count) })
  const showAll = { label: t('money.showAll'), onPress: clearEntryFilters }

  return (
    <Screen title={t('money.allEntries')} subtitle={joined(count, narrowedTo) || '\u00a0'} scroll={false}>
      <EntryList
        rowFilter={filter}
        header={
          <>
            <View style={styles.bar}>
              <View style={styles.search}>
                <SearchBox value={search} onChange={(text) => useEntryFilters.setState({ search: text })} />
              </View>
              <Chip
                label={t('money.filters')}
                icon="filter"
                role="switch"
                chosen={unfolded}
                onPress={() => setUnfolded(!unfolded)}
              />
            </View>
            {unfolded && directory && <EntryFilterFields directory={directory} />}
            {totals && totals.count > 0 && <MatchTotals totals={totals} />}
          </>
        }
        empty={
          narrowedTo || terms.length > 0 ? (
            <EmptyState icon="search" title={t('common.noMatches')} action={showAll} />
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
