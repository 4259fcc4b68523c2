import { useNavigation } from '@react-navigation/native'
import { useCallback, useMemo, type ReactElement } from 'react'

import { WorkersSummary } from '@/app/workers/WorkersSummary'
import { Button } from '@/components/controls/Button'
import { Chips } from '@/components/controls/Chips'
import { SearchBox } from '@/components/controls/SearchBox'
import { searchButton } from '@/components/controls/useNameSearch'
import { EmptyState } from '@/components/layout/EmptyState'
import { List } from '@/components/layout/List'
import { Screen, type ScreenProps } from '@/components/layout/Screen'
import { WorkerRow } from '@/components/workers/WorkerRow'
import { monthAround } from '@/domain/periods'
import { filterAccounts, WORKER_FILTERS } from '@/domain/workers/roster'
import { readAhead } from '@/hooks/keptAnswers'
import { useBook } from '@/hooks/useBook'
import { useIdle } from '@/hooks/useIdle'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { readMonthSheet } from '@/services/work/monthSheet'
import { readPayDay } from '@/services/workers/payDay'
import { readRoster, type Roster } from '@/services/workers/roster'
import { currentDay, useToday } from '@/store/today'
import { showAllWorkers, useWorkerList } from '@/store/workerList'

function WorkerList({ accounts, everyone }: Roster): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const today = useToday()
  const { filter, search } = useWorkerList()
  const shown = useMemo(
    () => filterAccounts(accounts, { filter, search: search ?? '' }, today),
    [accounts, filter, search, today],
  )
  const open = useCallback((workerId: string) => navigation.navigate('Ledger', { workerId }), [navigation])

  // The search box takes the summary's place, so that what it finds shows above the keyboard.
  const header = (
    <>
      {search === null ? (
        <WorkersSummary accounts={accounts} />
      ) : (
        <SearchBox autoFocus value={search} onChange={(text) => useWorkerList.setState({ search: text })} />
      )}
      <Chips
        label={t('workers.show')}
        options={WORKER_FILTERS.map((value) => ({ value, label: t(`workers.filters.${value}`) }))}
        value={filter}
        onChange={(value) => useWorkerList.setState({ filter: value })}
      />
    </>
  )
  return (
    <List
      dense
      header={header}
      data={shown}
      keyExtractor={({ worker }) => worker.id}
      renderItem={({ item }) => (
        <WorkerRow worker={item.worker} balancePaise={item.balancePaise} everyone={everyone} onOpen={open} />
      )}
      ListFooterComponent={
        <Button
          look="plain"
          icon="work"
          label={t('attendance.work.title')}
          onPress={() => navigation.navigate('WorkCategories')}
        />
      }
      ListEmptyComponent={
        search ? (
          <EmptyState icon="search" title={t('common.noMatches')} message={t('workers.noMatchHint')} />
        ) : (
          <EmptyState icon="workers" title={t('workers.noneHere')} message={t('workers.noneHereHint')} />
        )
      }
    />
  )
}

export function WorkersScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const roster = useQuery(readRoster, useToday())
  const book = useBook()
  useIdle(() => {
    const today = currentDay()
    readAhead(book, readPayDay, today, today)
    readAhead(book, readMonthSheet, { from: monthAround(today).from, to: today })
  })
  const searching = useWorkerList(({ search }) => search !== null)

  const add = {
    label: t('workers.add'),
    onPress: (): void => {
      // A filter left on would hide the new worker.
      showAllWorkers()
      navigation.navigate('WorkerForm')
    },
  }
  const search = searchButton(t, searching, (text) => useWorkerList.setState({ search: text }))
  const screen: ScreenProps = { tab: true, accent: 'teal', title: t('tabs.Workers') }

  if (!roster) return <Screen {...screen} />
  if (roster.accounts.length === 0) {
    return (
      <Screen {...screen}>
        <EmptyState icon="workers" title={t('workers.emptyTitle')} message={t('workers.emptyMessage')} action={add} />
      </Screen>
    )
  }
  return (
    <Screen {...screen} actions={[search]} add={add} scroll={false}>
      <WorkerList {...roster} />
    </Screen>
  )
}
