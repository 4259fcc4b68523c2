import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { BalanceFact } from '@/components/accounts/BalanceFact'
import { Card } from '@/components/layout/Card'
import { Spread } from '@/components/layout/Layout'
import { Fact } from '@/components/layout/Row'
import { Money } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { colors, sizes, space } from '@/constants/tokens'
import type { LedgerTotals } from '@/domain/accounts/ledgerTotals'
import type { AdjustmentKind } from '@/domain/choices'
import type { Paise } from '@/domain/money'
import type { Worker } from '@/domain/schema/workers'
import { useTranslate } from '@/hooks/useLanguage'
import { daysLabel, joined, workLabelOf, type Directory } from '@/i18n/labels'

interface Sum {
  label: string
  amount: Paise
  testID: string
}

/** A total above its parts. Parts that come to nothing are left out. */
function Section({ total, parts }: { total: Sum; parts: readonly Sum[] }): ReactElement {
  return (
    <View style={styles.section}>
      <View accessible testID={total.testID}>
        <Spread left={<Txt variant="strong">{total.label}</Txt>} right={<Money amount={total.amount} />} />
      </View>
      <View style={styles.parts}>
        {parts
          .filter(({ amount }) => amount !== 0)
          .map(({ label, amount, testID }) => (
            <Fact key={testID} label={label} testID={testID}>
              <Money amount={amount} variant="body" />
            </Fact>
          ))}
      </View>
    </View>
  )
}

interface TotalsCardProps {
  totals: LedgerTotals
  worker: Worker
  directory: Directory
  /** All time has nothing before it. */
  fromStart: boolean
}

/** The period as one sum, from the balance that it opens on to the one that it closes on. */
export function TotalsCard({ totals, worker, directory, fromStart }: TotalsCardProps): ReactElement {
  const t = useTranslate()
  const { movement } = totals
  const adjustment = (kind: AdjustmentKind): Sum => ({
    label: t(`adjustmentKinds.${kind}`),
    amount: totals.adjustments[kind],
    testID: `total-${kind}`,
  })
  const days = totals.byWork.map(({ categoryId, days: count, earnedPaise }) => ({
    label: joined(workLabelOf(t, directory, categoryId), daysLabel(t, count)),
    amount: earnedPaise,
    testID: `total-work-${categoryId}`,
  }))
  const fixed = {
    label: t(worker.kind === 'contract' ? 'workerKinds.contract' : 'ledger.lines.salary'),
    amount: totals.fixedPaise,
    testID: 'total-fixed',
  }
  const modes = totals.byMode.map(({ mode, paidPaise }) => ({
    label: t(`modes.${mode}`),
    amount: paidPaise,
    testID: `total-${mode}`,
  }))

  return (
    <Card testID="totals">
      {!fromStart && (
        <BalanceFact label={t('common.broughtForward')} balance={totals.broughtForwardPaise} testID="total-before" />
      )}
      {movement.openingPaise !== 0 && (
        <BalanceFact label={t('ledger.opening.title')} balance={movement.openingPaise} testID="total-opening" />
      )}
      <Section
        total={{ label: t('common.earned'), amount: movement.earnedPaise, testID: 'total-earned' }}
        parts={[...days, fixed, adjustment('extra'), adjustment('deduction')]}
      />
      <Section
        total={{ label: t('common.paid'), amount: movement.paidPaise, testID: 'total-paid' }}
        parts={[...modes, adjustment('repayment')]}
      />
      <BalanceFact label={t('ledger.closing')} balance={totals.closingPaise} testID="total-after" />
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
