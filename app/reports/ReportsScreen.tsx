import { useNavigation } from '@react-navigation/native'
import { useMemo, type ReactElement } from 'react'

import { DuesCards } from '@/app/reports/DuesCards'
import { SharesCard, TrendCard } from '@/app/reports/MoneyCards'
import { PeriodPicker } from '@/components/controls/PeriodPicker'
import { Shortcuts } from '@/components/controls/Shortcuts'
import { List } from '@/components/layout/List'
import { Screen } from '@/components/layout/Screen'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { readMoneyCharts } from '@/services/reports/charts'
import { setReportPeriod, useReportPeriod } from '@/store/reportPeriod'
import { useToday } from '@/store/today'

function ReportLinks(): ReactElement {
  const t = useTranslate()
  const { navigate } = useNavigation()
  return (
    <Shortcuts
      pairs
      items={[
        { label: t('reports.statement'), icon: 'document', tone: 'teal', onPress: () => navigate('Statement') },
        { label: t('reports.financial'), icon: 'rupee', tone: 'green', onPress: () => navigate('FinancialReport') },
        { label: t('reports.labour.title'), icon: 'work', tone: 'amber', onPress: () => navigate('LabourByWork') },
        { label: t('reports.compare.title'), icon: 'compare', tone: 'blue', onPress: () => navigate('Compare') },
      ]}
    />
  )
}

const renderCard = ({ item }: { item: ReactElement }): ReactElement => item

export function ReportsScreen(): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const period = useReportPeriod()
  const money = useQuery(readMoneyCharts, period, today)
  const cards = useMemo(
    () =>
      money
        ? [<TrendCard key="trend" {...money} />, <SharesCard key="shares" {...money} />, <DuesCards key="dues" />]
        : [],
    [money],
  )
  return (
    <Screen tab title={t('tabs.Reports')} scroll={false}>
      <List
        testID="charts"
        header={
          <>
            <ReportLinks />
            <PeriodPicker value={period} onChange={setReportPeriod} />
          </>
        }
        data={cards}
        renderItem={renderCard}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
      />
    </Screen>
  )
}
