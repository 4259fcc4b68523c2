import { useNavigation } from '@react-navigation/native'
import { useMemo, type ReactElement } from 'react'

import { DuesCards } from '@/app/reports/DuesCards'
import { ReportPeriodPicker, useReportPeriod } from '@/app/reports/reportPeriod'
import { SharesCard } from '@/app/reports/SharesCard'
import { TrendCard } from '@/app/reports/TrendCard'
import { Shortcuts } from '@/components/controls/Shortcuts'
import { Stack } from '@/components/layout/Layout'
import { List } from '@/components/layout/List'
import { Screen } from '@/components/layout/Screen'
import type { NamedPeriod } from '@/domain/periods'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { readMoneyCharts } from '@/services/reports/charts'
import { useToday } from '@/store/today'

function ReportLinks(): ReactElement {
  const t = useTranslate()
  const { navigate } = useNavigation()
  return (
    <Stack gap="sm">
      <Shortcuts
        pairs
        items={[
          { label: t('reports.statement'), icon: 'document', tone: 'teal', onPress: () => navigate('Statement') },
          { label: t('reports.financial'), icon: 'rupee', tone: 'green', onPress: () => navigate('FinancialReport') },
        ]}
      />
      <Shortcuts
        items={[
          { label: t('reports.labour.title'), icon: 'work', tone: 'amber', onPress: () => navigate('LabourByWork') },
          { label: t('reports.compare.title'), icon: 'compare', tone: 'blue', onPress: () => navigate('Compare') },
          { label: t('reports.sheets.title'), icon: 'table', tone: 'violet', onPress: () => navigate('Spreadsheets') },
        ]}
      />
    </Stack>
  )
}

const renderCard = ({ item }: { item: ReactElement }): ReactElement => item

function Charts({ period }: { period: NamedPeriod }): ReactElement {
  const money = useQuery(readMoneyCharts, period, useToday())
  // A new period redraws these only when its figures have come.
  const moneyCards = useMemo(
    () => money && [<TrendCard key="trend" {...money} />, <SharesCard key="shares" {...money} />],
    [money],
  )
  const cards = moneyCards ? [...moneyCards, <DuesCards key="dues" period={period} />] : []
  return (
    <List
      testID="charts"
      header={
        <>
          <ReportLinks />
          <ReportPeriodPicker period={period} />
        </>
      }
      data={cards}
      renderItem={renderCard}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
    />
  )
}

export function ReportsScreen(): ReactElement {
  const t = useTranslate()
  const period = useReportPeriod()
  return (
    <Screen tab title={t('tabs.Reports')} scroll={false}>
      {period && <Charts period={period} />}
    </Screen>
  )
}
