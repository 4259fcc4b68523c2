import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Shortcuts } from '@/components/controls/Shortcuts'
import { LeadCard } from '@/components/layout/Card'
import { Txt } from '@/components/text/Txt'
import { MOST_LEAD_SCALE, space } from '@/constants/tokens'
import { totalDues } from '@/domain/accounts/accounts'
import { formatMoneyShort, type Paise } from '@/domain/money'
import type { WorkerAccount } from '@/domain/workers/account'
import { useTranslate } from '@/hooks/useLanguage'

function DuesFigure({ label, amount, testID }: { label: string; amount: Paise; testID: string }): ReactElement {
  return (
    <View accessible testID={testID} style={styles.figure}>
      <Txt variant="small" ink="onDarkSoft" maxFontSizeMultiplier={MOST_LEAD_SCALE}>
        {label}
      </Txt>
      <Txt variant="figure" ink="onDark" maxFontSizeMultiplier={MOST_LEAD_SCALE}>
        {formatMoneyShort(amount)}
      </Txt>
    </View>
  )
}

/** The dues and the three shortcuts, kept low so that workers show beneath them on a small phone. */
export function WorkersSummary({ accounts }: { accounts: readonly WorkerAccount[] }): ReactElement {
  const t = useTranslate()
  const { navigate } = useNavigation()
  const { owedPaise, advancesPaise } = totalDues(accounts)
  return (
    <>
      <LeadCard short>
        <View style={styles.figures}>
          <DuesFigure label={t('common.totalDue')} amount={owedPaise} testID="workers-due" />
          <DuesFigure label={t('workers.advancesOut')} amount={advancesPaise} testID="workers-advances" />
        </View>
      </LeadCard>
      <Shortcuts
        low
        items={[
          { label: t('common.attendance'), icon: 'attendance', tone: 'teal', onPress: () => navigate('Attendance') },
          { label: t('workers.payDay.title'), icon: 'payment', tone: 'amber', onPress: () => navigate('PayDay') },
          {
            label: t('attendance.monthSheet.title'),
            icon: 'table',
            tone: 'blue',
            onPress: () => navigate('MonthSheet'),
          },
        ]}
      />
    </>
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  figure: { flexGrow: 1, maxWidth: '100%' },
})
