import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { ReportPeriodPicker, useReportPeriod } from '@/app/reports/reportPeriod'
import { FarmFilter } from '@/components/farms/FarmFilter'
import { LeadCard, LeadFigure, LeadFigures } from '@/components/layout/Card'
import { EmptyState } from '@/components/layout/EmptyState'
import { Screen } from '@/components/layout/Screen'
import { LabourRows } from '@/components/reports/LabourRows'
import { formatMoney } from '@/domain/money'
import { formatQuantity } from '@/domain/numbers'
import type { NamedPeriod } from '@/domain/periods'
import type { LabourReport } from '@/domain/work/labourReport'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import type { Directory } from '@/i18n/labels'
import { readDirectory } from '@/services/directory'
import { readLabourReport } from '@/services/work/labourReport'
import { useToday } from '@/store/today'

function Figures({ report, directory }: { report: LabourReport; directory: Directory }): ReactElement {
  const t = useTranslate()
  return (
    <>
      <LeadCard>
        <LeadFigure label={t('common.wages')} value={formatMoney(report.totalPaise)} testID="labour-total" />
        <LeadFigures
          figures={[{ label: t('reports.labour.days'), value: formatQuantity(report.days), testID: 'labour-days' }]}
        />
      </LeadCard>
      <LabourRows lines={report.lines} directory={directory} />
    </>
  )
}

function LabourByWork({ period }: { period: NamedPeriod }): ReactElement | null {
  const t = useTranslate()
  const navigation = useNavigation()
  const [farmId, setFarmId] = useState<string | null>(null)
  const directory = useQuery(readDirectory)
  const report = useQuery(readLabourReport, { period, farmId, today: useToday() })
  if (!report || !directory) return null
  return (
    <>
      <ReportPeriodPicker period={period} />
      <FarmFilter farms={directory.farms} value={farmId} onChange={setFarmId} />
      {report.lines.length > 0 ? (
        <Figures report={report} directory={directory} />
      ) : (
        <EmptyState
          icon="work"
          title={t('reports.labour.empty')}
          message={t('reports.labour.emptyHint')}
          action={{ label: t('common.attendance'), onPress: () => navigation.navigate('Attendance') }}
        />
      )}
    </>
  )
}

export function LabourByWorkScreen(): ReactElement {
  const t = useTranslate()
  const period = useReportPeriod()
  return (
    <Screen title={t('reports.labour.title')} accent="teal">
      {period && <LabourByWork period={period} />}
    </Screen>
  )
}
