import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AccountCard } from '@/app/accounts/AccountCard'
import { CallButton } from '@/app/accounts/CallButton'
import { LineList } from '@/app/accounts/LineList'
import type { LineLook } from '@/app/accounts/LineRow'
import { TotalsCard } from '@/app/accounts/TotalsCard'
import { Button } from '@/components/controls/Button'
import { PeriodPicker } from '@/components/controls/PeriodPicker'
import { PendingScreen } from '@/components/forms/FormScreen'
import { EmptyState } from '@/components/layout/EmptyState'
import { Screen } from '@/components/layout/Screen'
import { PAGE_SIZE } from '@/constants/limits'
import { space, type Accent } from '@/constants/tokens'
import type { Account } from '@/domain/accounts/accounts'
import type { LedgerLine } from '@/domain/accounts/ledger'
import { periodAround, type NamedPeriod } from '@/domain/periods'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { readLedgerPage, type LedgerPage } from '@/services/accounts/ledger'
import type { AccountHolder, AccountSource } from '@/services/accounts/source'
import { useToday } from '@/store/today'

interface AccountLedgerProps<Holder extends AccountHolder, Detail> {
  source: AccountSource<Holder, Detail>
  holderId: string
  accent: Accent
  /** The lead card's small print: a worker's rate, say. */
  terms: (page: LedgerPage<Holder, Detail>) => readonly string[]
  lookOf: (line: LedgerLine<Detail>) => LineLook
  /** The buttons that are pinned at the foot. */
  footer: (holder: Holder, account: Account) => ReactNode
  /** Opens the record that a line comes from. */
  onOpen: (line: LedgerLine<Detail>) => void
  onShare: (period: NamedPeriod) => void
  onEdit: () => void
}

/** The ledger screen of any account: its balance, a period's totals, and its lines, newest first. */
export function AccountLedger<Holder extends AccountHolder, Detail>(
  props: AccountLedgerProps<Holder, Detail>,
): ReactElement {
  const { source, holderId, accent } = props
  const t = useTranslate()
  const today = useToday()
  const [period, setPeriod] = useState(() => periodAround('all', today))
  const [leastLines, setLeastLines] = useState(PAGE_SIZE)
  const [totalsAsked, setTotalsAsked] = useState(false)
  const isAllTime = period.kind === 'all'
  const view = { period, leastLines, withTotals: totalsAsked || !isAllTime }
  const page = useQuery(readLedgerPage<Holder, Detail>, source, holderId, view, today)
  if (!page) return <PendingScreen dense record={page} accent={accent} title={t('common.ledger')} />

  const { holder, account, latest, hasEarlier, totals, directory, everyone } = page
  const wording = source.wording(t, directory, everyone)
  const worded = { t, holder, wording }

  function showPeriod(chosen: NamedPeriod): void {
    setPeriod(chosen)
    setLeastLines(PAGE_SIZE)
  }

  // All the lines in view are read again together, so they always agree. Doubling keeps the rereading small.
  function showEarlier(): void {
    if (hasEarlier) setLeastLines(2 * latest.lines.length)
  }

  const header = (
    <>
      <AccountCard account={account} wording={wording} terms={props.terms(page)} />
      <View style={styles.controls}>
        <View style={isAllTime ? styles.allTime : styles.period}>
          <PeriodPicker short={isAllTime} value={period} onChange={showPeriod} />
        </View>
        {isAllTime && (
          <Button
            look="soft"
            label={t(totalsAsked ? 'ledger.hideTotals' : 'ledger.showTotals')}
            onPress={() => setTotalsAsked(!totalsAsked)}
          />
        )}
        {isAllTime && holder.phone ? <CallButton phone={holder.phone} /> : null}
      </View>
      {totals && <TotalsCard worded={worded} totals={totals} fromStart={isAllTime} />}
    </>
  )
  const empty = (
    <EmptyState
      icon="notebook"
      title={t('common.noEntries')}
      message={isAllTime ? wording.labels.nothingYet : t('ledger.nothingInPeriod')}
    />
  )

  return (
    <Screen
      dense
      accent={accent}
      title={holder.name}
      subtitle={wording.hint(holder)}
      scroll={false}
      testID="ledger"
      actions={[
        { label: t('common.share'), icon: 'share', onPress: () => props.onShare(period) },
        { label: t('common.edit'), icon: 'edit', onPress: props.onEdit },
      ]}
      footer={props.footer(holder, account)}
    >
      <LineList
        worded={worded}
        ledger={latest}
        header={header}
        empty={empty}
        bringsForward={hasEarlier || !isAllTime}
        lookOf={props.lookOf}
        onOpen={props.onOpen}
        onEndReached={showEarlier}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  allTime: { flexGrow: 1 },
  period: { flexBasis: '100%' },
})
