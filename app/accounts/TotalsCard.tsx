import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { BalanceFact } from '@/components/accounts/BalanceFact'
import { Card } from '@/components/layout/Card'
import { MoneyFact } from '@/components/layout/Fact'
import { FirstDozen } from '@/components/layout/FirstDozen'
import { Spread } from '@/components/layout/Layout'
import { Money } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { colors, sizes, space } from '@/constants/tokens'
import type { LedgerTotals } from '@/domain/accounts/totals'
import { broughtForwardLabel, closingLabel, subtotalLabel, type Worded } from '@/i18n/accountWording'

interface TotalsProps<Holder, Detail> {
  worded: Worded<Holder, Detail>
  totals: LedgerTotals
}

/** Earned or paid, above what makes it up. */
function Section<Holder, Detail>({
  worded,
  totals,
  part,
}: TotalsProps<Holder, Detail> & { part: 'earned' | 'paid' }): ReactElement {
  return (
    <View style={styles.section}>
      <Spread
        accessible
        testID={`total-${part}`}
        left={<Txt variant="strong">{worded.wording.parts[part]}</Txt>}
        right={<Money amount={totals.movement[`${part}Paise`]} />}
      />
      <View style={styles.parts}>
        <FirstDozen items={totals.subtotals.filter((subtotal) => subtotal.part === part)}>
          {(shown) =>
            shown.map((subtotal) => (
              <MoneyFact
                key={subtotal.heading}
                label={subtotalLabel(worded, subtotal)}
                testID={`total-${subtotal.heading}`}
                amount={subtotal.amountPaise}
                variant="body"
              />
            ))
          }
        </FirstDozen>
      </View>
    </View>
  )
}

/** The period as one sum, from the balance that it opens on to the one that it closes on. All time has none before it. */
export function TotalsCard<Holder, Detail>({
  worded,
  totals,
  fromStart,
}: TotalsProps<Holder, Detail> & { fromStart: boolean }): ReactElement {
  const { t, holder, wording } = worded
  const { openingPaise } = totals.movement
  const caveat = wording.caveat(holder, totals)
  return (
    <Card testID="totals">
      {!fromStart && (
        <BalanceFact
          label={t('common.broughtForward')}
          balance={totals.broughtForwardPaise}
          words={broughtForwardLabel(worded, totals)}
          testID="total-before"
        />
      )}
      {openingPaise !== 0 && (
        <BalanceFact
          label={t('ledger.opening.title')}
          balance={openingPaise}
          words={wording.balance(openingPaise)}
          testID="total-opening"
        />
      )}
      <Section worded={worded} totals={totals} part="earned" />
      <Section worded={worded} totals={totals} part="paid" />
      <BalanceFact
        label={t('ledger.closing')}
        balance={totals.closingPaise}
        words={closingLabel(worded, totals)}
        testID="total-after"
      />
      {caveat ? <Txt variant="caption">{caveat}</Txt> : null}
    </Card>
  )
}

const styles = StyleSheet.create({
  parts: { gap: space.xs, paddingLeft: space.md },
  section: {
    gap: space.xs,
    paddingBottom: space.md,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
  },
})
