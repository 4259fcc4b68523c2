import { useState, type ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { PeriodPicker } from '@/components/controls/PeriodPicker'
import { FarmFilter } from '@/components/farms/FarmFilter'
import { LeadCard, LeadFigure, LeadFigures } from '@/components/layout/Card'
import { EmptyState } from '@/components/layout/EmptyState'
import { Row, RowGroup } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { Money } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { formatMoney } from '@/domain/money'
import { formatQuantity } from '@/domain/numbers'
import type { LabourReport } from '@/domain/work/labourReport'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { daysLabel, workLabelOf, type Directory } from '@/i18n/labels'
import { readDirectory } from '@/services/directory'
import { readLabourReport } from '@/services/work/labourReport'
import { setReportPeriod, useReportPeriod } from '@/store/reportPeriod'

function Figures({ report, directory }: { report: LabourReport; directory: Directory }): ReactElement {
  const t = useTranslate()
  return (
    <>
      <LeadCard>
        <LeadFigure label={t('common.labourUsed')} value={formatMoney(report.totalPaise)} testID="labour-total" />
        <LeadFigures
          figures={[{ label: t('reports.labour.days'), value: formatQuantity(report.days), testID: 'labour-days' }]}
        />
      </LeadCard>
      <RowGroup>
        {report.work.map(({ categoryId, days, earnedPaise }) => (
          <Row
            key={categoryId}
            flat
            icon="work"
            title={workLabelOf(t, directory, categoryId)}
            caption={daysLabel(t, days)}
            trailing={<Money amount={earnedPaise} />}
            testID={`labour-${categoryId}`}
          />
        ))}
        {report.extrasPaise > 0 && (
          <Row
            flat
            icon="plus"
            tone="violet"
            title={t('adjustmentKinds.extra')}
            caption={t('reports.labour.extras')}
            trailing={<Money amount={report.extrasPaise} />}
            testID="labour-extras"
          />
        )}
        {report.contractsPaise > 0 && (
          <Row
            flat
            icon="notebook"
            tone="blue"
            title={t('reports.labour.contracts')}
            trailing={<Money amount={report.contractsPaise} />}
            testID="labour-contracts"
          />
        )}
      </RowGroup>
      <Txt variant="caption">{t('reports.labour.basis')}</Txt>
    </>
  )
}

export function LabourByWorkScreen({ navigation }: RouteProps<'LabourByWork'>): ReactElement {
  const t = useTranslate()
  const period = useReportPeriod()
  const [farmId, setFarmId] = useState<string | null>(null)
  const directory = useQuery(readDirectory)
  const report = useQuery(readLabourReport, period, farmId)
  return (
    <Screen title={t('reports.labour.title')} accent="teal">
      {report && directory && (
        <>
          <PeriodPicker value={period} onChange={setReportPeriod} />
          <FarmFilter farms={directory.farms} value={farmId} onChange={setFarmId} />
          {report.totalPaise > 0 ? (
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
      )}
    </Screen>
  )
}
