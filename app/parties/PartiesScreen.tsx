import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { Chips } from '@/components/controls/Chips'
import { SearchBox } from '@/components/controls/SearchBox'
import { LeadCard, LeadFigures } from '@/components/layout/Card'
import { EmptyState } from '@/components/layout/EmptyState'
import { List } from '@/components/layout/List'
import { Row } from '@/components/layout/Row'
import { Screen, type ScreenProps } from '@/components/layout/Screen'
import { partyRowParts } from '@/components/parties/partyRowParts'
import { SEARCH_FROM } from '@/constants/limits'
import { formatMoneyShort } from '@/domain/money'
import { totalCredit, type PartyAccount } from '@/domain/parties/balances'
import { listParties, PARTY_FILTERS, type PartyFilter } from '@/domain/parties/partyList'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { readPartyAccounts } from '@/services/parties/accounts'

function PartyList({ accounts }: { accounts: readonly PartyAccount[] }): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const [filter, setFilter] = useState<PartyFilter>('all')
  const [search, setSearch] = useState('')
  const everyone = accounts.map(({ party }) => party)
  const { toPayPaise, toReceivePaise } = totalCredit(accounts)
  const filterLabels = {
    all: t('common.all'),
    due: t('parties.standings.due'),
    advance: t('parties.standings.advance'),
    archived: t('parties.archived'),
  }
  const filters = PARTY_FILTERS.filter(
    (one) => one !== 'archived' || one === filter || everyone.some(({ archived }) => archived),
  )

  const header = (
    <>
      <LeadCard short>
        <LeadFigures
          figures={[
            { label: filterLabels.due, value: formatMoneyShort(toPayPaise), testID: 'parties-to-pay' },
            { label: filterLabels.advance, value: formatMoneyShort(toReceivePaise), testID: 'parties-to-receive' },
          ]}
        />
      </LeadCard>
      {accounts.length >= SEARCH_FROM && <SearchBox value={search} onChange={setSearch} />}
      <Chips
        label={t('parties.show')}
        options={filters.map((value) => ({ value, label: filterLabels[value] }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  )

  return (
    <List
      header={header}
      data={listParties(accounts, filter, search)}
      keyExtractor={({ party }) => party.id}
      renderItem={({ item }) => (
        <Row
          {...partyRowParts(t, item, everyone)}
          testID="party-row"
          title={item.party.name}
          onPress={() => navigation.navigate('PartyLedger', { partyId: item.party.id })}
        />
      )}
      ListEmptyComponent={<EmptyState icon="search" title={t('common.noMatches')} />}
    />
  )
}

export function PartiesScreen({ navigation }: RouteProps<'Parties'>): ReactElement {
  const t = useTranslate()
  const accounts = useQuery(readPartyAccounts)
  const add = { label: t('parties.add'), onPress: () => navigation.navigate('PartyForm') }
  const share = {
    label: t('common.share'),
    icon: 'share',
    onPress: () => navigation.navigate('PartyStatement'),
  } as const
  const screen: ScreenProps = { accent: 'blue', title: t('parties.title') }

  if (!accounts) return <Screen {...screen} />
  if (accounts.length === 0) {
    return (
      <Screen {...screen}>
        <EmptyState icon="shop" title={t('parties.emptyTitle')} message={t('parties.emptyMessage')} action={add} />
      </Screen>
    )
  }
  return (
    <Screen {...screen} actions={[share]} add={add} scroll={false}>
      <PartyList accounts={accounts} />
    </Screen>
  )
}
