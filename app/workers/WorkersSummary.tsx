import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Shortcuts } from '@/components/controls/Shortcuts'
import { LeadCard, LeadFigure } from '@/components/layout/Card'
import { Txt } from '@/components/text/Txt'
import { colors, radii, space } from '@/constants/tokens'
import { totalDues } from '@/domain/accounts/accounts'
import { formatMoneyShort } from '@/domain/money'
import type { WorkerAccount } from '@/domain/workers/account'
import { useTranslate } from '@/hooks/useLanguage'

/** The dues and the three shortcuts, kept low so that workers show beneath them on a small phone. */
export function WorkersSummary({ accounts }: { accounts: readonly WorkerAccount[] }): ReactElement {
  const t = useTranslate()
  const { navigate } = useNavigation()
  const { owedPaise, advancesPaise } = totalDues(accounts)
  return (
    <>
      <LeadCard>
        <View style={styles.figures}>
          <LeadFigure label={t('common.totalDue')} value={formatMoneyShort(owedPaise)} testID="workers-due" />
          <View accessible testID="workers-advances" style={styles.advances}>
            <Txt variant="small" ink="onDarkSoft">
              {t('workers.advancesOut')}
            </Txt>
            <Txt variant="amount" ink="onDark">
              {formatMoneyShort(advancesPaise)}
            </Txt>
          </View>
        </View>
      </LeadCard>
      <Shortcuts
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
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  advances: {
    maxWidth: '100%',
    borderRadius: radii.row,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.shade,
  },
})
