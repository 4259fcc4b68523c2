import { useMemo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { LineRow, type LineLook } from '@/app/accounts/LineRow'
import { BalanceFact } from '@/components/accounts/BalanceFact'
import { List } from '@/components/layout/List'
import { Txt } from '@/components/text/Txt'
import { space } from '@/constants/tokens'
import { standingOf } from '@/domain/accounts/accounts'
import type { Ledger, LedgerLine } from '@/domain/accounts/ledger'
import { useStableCallback } from '@/hooks/useStableCallback'
import { broughtForwardLabel, lineWords, type Worded } from '@/i18n/accountWording'
import { monthLabel } from '@/i18n/dates'
import { useToday } from '@/store/today'

interface LineListProps<Holder, Detail> {
  worded: Worded<Holder, Detail>
  ledger: Ledger<Detail>
  header: ReactNode
  empty: ReactElement
  /** The oldest line shown is not the first of all. */
  bringsForward: boolean
  lookOf: (line: LedgerLine<Detail>) => LineLook
  onOpen: (line: LedgerLine<Detail>) => void
  onEndReached: () => void
}

/** Lines newest first under month headings. */
export function LineList<Holder, Detail>(props: LineListProps<Holder, Detail>): ReactElement {
  const { worded, ledger, header, empty, bringsForward, lookOf, onOpen, onEndReached } = props
  const { t, wording } = worded
  const today = useToday()
  const lines = useMemo(() => [...ledger.lines].reverse(), [ledger.lines])
  const open = useStableCallback((key: string) => onOpen(lines.find((line) => line.key === key) as LedgerLine<Detail>))

  return (
    <List
      dense
      testID="ledger-lines"
      data={lines}
      header={header}
      keyExtractor={({ key }) => key}
      renderItem={({ item: line, index }) => (
        <>
          {line.date.slice(0, 7) !== lines[index - 1]?.date.slice(0, 7) && (
            <Txt variant="label" ink="heading" role="heading">
              {monthLabel(t, line.date)}
            </Txt>
          )}
          <LineRow
            {...lineWords(worded, line, today)}
            lineKey={line.key}
            date={line.date}
            {...lookOf(line)}
            balance={wording.balance(line.balancePaise, line.undatedPaise)}
            standing={standingOf(line.balancePaise)}
            onOpen={open}
          />
        </>
      )}
      ListEmptyComponent={empty}
      ListFooterComponent={
        bringsForward && lines.length > 0 ? (
          <View style={styles.foot}>
            <BalanceFact
              label={t('common.broughtForward')}
              balance={ledger.broughtForwardPaise}
              words={broughtForwardLabel(worded, ledger)}
              testID="brought-forward"
            />
          </View>
        ) : null
      }
      onEndReached={onEndReached}
    />
  )
}

const styles = StyleSheet.create({ foot: { padding: space.md } })
