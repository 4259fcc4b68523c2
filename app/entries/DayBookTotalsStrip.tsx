import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Txt } from '@/components/text/Txt'
import { colors, radii, shadows, space, type Tone } from '@/constants/tokens'
import type { DayBookTotals } from '@/domain/entries/dayBook'
import { formatMoney, paise, type Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'

interface TotalProps {
  label: string
  amount: Paise
  tone: Tone
  testID: string
}

function Total({ label, amount, tone, testID }: TotalProps): ReactElement {
  return (
    <View accessible testID={testID} style={styles.total}>
      <Txt variant="small" ink="secondary">
        {label}
      </Txt>
      <Txt variant="label" ink={tone}>
        {formatMoney(amount)}
      </Txt>
    </View>
  )
}

/** The money that changed hands, above what went on credit. It is kept low, so that a search's rows show beneath. */
export function DayBookTotalsStrip({ totals }: { totals: DayBookTotals }): ReactElement {
  const t = useTranslate()
  const { inPaise, outPaise, incomeOnCreditPaise, expenseOnCreditPaise } = totals
  const difference = paise(inPaise - outPaise)
  return (
    <View style={styles.strip}>
      <View style={styles.line}>
        <Total label={t('dayBook.moneyIn')} amount={inPaise} tone="green" testID="entries-income" />
        <Total label={t('dayBook.moneyOut')} amount={outPaise} tone="red" testID="entries-expense" />
        <Total
          label={t('dayBook.difference')}
          amount={difference}
          tone={difference < 0 ? 'red' : 'green'}
          testID="entries-net"
        />
      </View>
      <View style={styles.line}>
        {incomeOnCreditPaise > 0 && (
          <Total
            label={t('dayBook.incomeOnCredit')}
            amount={incomeOnCreditPaise}
            tone="amber"
            testID="entries-income-on-credit"
          />
        )}
        {expenseOnCreditPaise > 0 && (
          <Total
            label={t('dayBook.expenseOnCredit')}
            amount={expenseOnCreditPaise}
            tone="amber"
            testID="entries-expense-on-credit"
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  total: { flexGrow: 1, maxWidth: '100%', paddingVertical: space.xxs },
})
