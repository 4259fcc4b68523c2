import { useNavigation } from '@react-navigation/native'
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { LineRow } from '@/app/accounts/LineRow'
import { BalanceFact } from '@/components/accounts/BalanceFact'
import { List } from '@/components/layout/List'
import { Heading } from '@/components/text/Heading'
import { space } from '@/constants/tokens'
import type { LedgerLine, WorkerLedger } from '@/domain/accounts/ledger'
import { useTranslate } from '@/hooks/useLanguage'
import { monthLabel } from '@/i18n/dates'
import type { Directory } from '@/i18n/labels'

interface Item {
  line: LedgerLine
  opensMonth: boolean
}

function newestFirst(lines: readonly LedgerLine[]): Item[] {
  return lines
    .map((line, index) => ({ line, opensMonth: line.date.slice(0, 7) !== lines[index + 1]?.date.slice(0, 7) }))
    .reverse()
}

interface LineListProps {
  ledger: WorkerLedger
  directory: Directory
  header: ReactNode
  empty: ReactElement
  /** The oldest line shown is not the first of all. */
  bringsForward: boolean
  onEndReached: () => void
}

/** Lines newest first under month headings. Tapping one opens the record that it comes from. */
export function LineList({
  ledger,
  directory,
  header,
  empty,
  bringsForward,
  onEndReached,
}: LineListProps): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const { worker, lines, broughtForwardPaise } = ledger
  const workerId = worker.id
  const items = useMemo(() => newestFirst(lines), [lines])

  const open = useCallback(
    (line: LedgerLine): void => {
      if (line.type === 'day') navigation.navigate('MarkForm', { workerId, date: line.date })
      else if (line.type === 'payment') navigation.navigate('PaymentForm', { workerId, id: line.payment.id })
      else if (line.type === 'adjustment') navigation.navigate('AdjustmentForm', { workerId, id: line.adjustment.id })
      else navigation.navigate('WorkerForm', { id: workerId })
    },
    [navigation, workerId],
  )

  return (
    <List
      testID="ledger-lines"
      data={items}
      header={header}
      keyExtractor={({ line }) => line.key}
      renderItem={({ item: { line, opensMonth } }) => (
        <View style={styles.item}>
          {opensMonth && <Heading title={monthLabel(t, line.date)} />}
          <LineRow line={line} worker={worker} directory={directory} onOpen={open} />
        </View>
      )}
      ListEmptyComponent={empty}
      ListFooterComponent={
        bringsForward && lines.length > 0 ? (
          <View style={styles.foot}>
            <BalanceFact label={t('common.broughtForward')} balance={broughtForwardPaise} testID="brought-forward" />
          </View>
        ) : null
      }
      onEndReached={onEndReached}
    />
  )
}

const styles = StyleSheet.create({
  item: { gap: space.sm },
  foot: { padding: space.md },
})
