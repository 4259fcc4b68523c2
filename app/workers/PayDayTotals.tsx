import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { MODE_LOOKS } from '@/components/icons/looks'
import { Fact, MoneyFact } from '@/components/layout/Fact'
import { Question } from '@/components/overlays/Question'
import { Txt } from '@/components/text/Txt'
import { paidByMode, totalPaid } from '@/domain/accounts/payments'
import { formatMoneyShort } from '@/domain/money'
import type { WorkerPayment } from '@/domain/schema/workers'
import { useTranslate } from '@/hooks/useLanguage'
import { nearDayLabel } from '@/i18n/dates'
import { useToday } from '@/store/today'

/** How much cash to carry and how much to send by each app, in as few lines as will hold it. */
export function ModeTotals({ payments }: { payments: readonly WorkerPayment[] }): ReactElement {
  const t = useTranslate()
  return (
    <View testID="mode-totals" style={styles.totals}>
      {paidByMode(payments).map(({ mode, paidPaise }) => (
        <Txt key={mode} variant="label" ink={MODE_LOOKS[mode].tone}>
          {`${t(`modes.${mode}`)} ${formatMoneyShort(paidPaise)}`}
        </Txt>
      ))}
    </View>
  )
}

interface PayDayQuestionProps {
  payments: readonly WorkerPayment[]
  date: WorkerPayment['date']
  /** What advances are left with those whose wages are partly kept back; empty when there are none. */
  advances: string
  close: (agreed: true | null) => void
}

export function PayDayQuestion({ payments, date, advances, close }: PayDayQuestionProps): ReactElement {
  const t = useTranslate()
  const today = useToday()
  return (
    <Question
      title={t('workers.payDay.question', { count: payments.length })}
      answer={{ label: t('workers.payDay.confirm'), icon: 'check', onPress: () => close(true) }}
      onCancel={() => close(null)}
    >
      <Fact label={t('common.date')}>{nearDayLabel(t, date, today)}</Fact>
      {paidByMode(payments).map(({ mode, paidPaise }) => (
        <MoneyFact key={mode} label={t(`modes.${mode}`)} amount={paidPaise} />
      ))}
      <MoneyFact label={t('common.total')} testID="pay-day-total" amount={totalPaid(payments)} variant="figure" />
      {advances ? <Txt ink="blue">{advances}</Txt> : null}
    </Question>
  )
}

const styles = StyleSheet.create({
  totals: { maxWidth: '100%' },
})
