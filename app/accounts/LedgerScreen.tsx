import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AccountCard } from '@/app/accounts/AccountCard'
import { LineList } from '@/app/accounts/LineList'
import { TotalsCard } from '@/app/accounts/TotalsCard'
import type { RouteProps } from '@/app/routes'
import { chooseAdjustment } from '@/app/workers/adjustmentChoices'
import { Button } from '@/components/controls/Button'
import { PeriodPicker } from '@/components/controls/PeriodPicker'
import { PendingScreen } from '@/components/forms/FormScreen'
import { EmptyState } from '@/components/layout/EmptyState'
import { Columns, Spread } from '@/components/layout/Layout'
import { Screen } from '@/components/layout/Screen'
import { PAGE_SIZE } from '@/constants/limits'
import { space } from '@/constants/tokens'
import { periodAround, type NamedPeriod } from '@/domain/periods'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { namesakeHint } from '@/i18n/workerLabels'
import { readLedgerPage } from '@/services/accounts/ledger'
import { useToday } from '@/store/today'

export function LedgerScreen({ route, navigation }: RouteProps<'Ledger'>): ReactElement {
  const { workerId } = route.params
  const t = useTranslate()
  const today = useToday()
  const [period, setPeriod] = useState(() => periodAround('all', today))
  const [leastLines, setLeastLines] = useState(PAGE_SIZE)
  const [totalsAsked, setTotalsAsked] = useState(false)
  const isAllTime = period.kind === 'all'
  const page = useQuery(readLedgerPage, workerId, { period, leastLines, withTotals: totalsAsked || !isAllTime }, today)
  if (!page) return <PendingScreen record={page} accent="teal" title={t('common.ledger')} />

  const { account, latest, hasEarlier, totals, openingId, directory, everyone } = page
  const { worker } = latest

  function showPeriod(chosen: NamedPeriod): void {
    setPeriod(chosen)
    setLeastLines(PAGE_SIZE)
  }

  // All the lines in view are read again together, so they always agree. Doubling keeps the rereading small.
  function showEarlier(): void {
    if (hasEarlier) setLeastLines(2 * latest.lines.length)
  }

  async function addAdjustment(): Promise<void> {
    const entry = await chooseAdjustment(t, worker, openingId)
    if (entry) navigation.navigate('AdjustmentForm', entry)
  }

  const header = (
    <>
      <AccountCard worker={worker} account={account} directory={directory} />
      <Spread
        left={<PeriodPicker value={period} onChange={showPeriod} />}
        right={
          isAllTime && (
            <View style={styles.totalsButton}>
              <Button
                tall
                look="soft"
                label={t(totalsAsked ? 'ledger.hideTotals' : 'ledger.showTotals')}
                onPress={() => setTotalsAsked(!totalsAsked)}
              />
            </View>
          )
        }
      />
      {totals && <TotalsCard totals={totals} worker={worker} directory={directory} fromStart={isAllTime} />}
    </>
  )
  const empty = (
    <EmptyState
      icon="notebook"
      title={t('common.noEntries')}
      message={t(isAllTime ? 'ledger.nothingYet' : 'ledger.nothingInPeriod')}
    />
  )

  return (
    <Screen
      accent="teal"
      title={worker.name}
      subtitle={namesakeHint(t, worker, everyone)}
      scroll={false}
      testID="ledger"
      actions={[
        {
          label: t('common.share'),
          icon: 'share',
          onPress: () => navigation.navigate('Statement', { workerId, period }),
        },
        { label: t('common.edit'), icon: 'edit', onPress: () => navigation.navigate('WorkerForm', { id: workerId }) },
      ]}
      footer={
        <Columns least="narrow">
          <Button tall look="soft" icon="plus" label={t('ledger.otherEntry')} onPress={addAdjustment} />
          <Button
            icon="payment"
            label={t('ledger.pay')}
            onPress={() => navigation.navigate('PaymentForm', { workerId })}
          />
        </Columns>
      }
    >
      <LineList
        ledger={latest}
        directory={directory}
        header={header}
        empty={empty}
        bringsForward={hasEarlier || !isAllTime}
        onEndReached={showEarlier}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ totalsButton: { alignSelf: 'stretch', paddingVertical: space.xs } })
