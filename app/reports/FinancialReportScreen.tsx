import { useState, type ReactElement } from 'react'

import { FarmFilter } from '@/components/farms/FarmFilter'
import { Screen } from '@/components/layout/Screen'
import { DocumentScreen } from '@/components/reports/DocumentScreen'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { totalsFigures } from '@/i18n/figures'
import { financialWriter, readFinancialOutline, type FinancialChoice } from '@/services/reports/financialReport'
import { useReportPeriod } from '@/store/reportPeriod'

export function FinancialReportScreen(): ReactElement {
  const t = useTranslate()
  const reportPeriod = useReportPeriod()
  const [choice, setChoice] = useState<FinancialChoice>({ period: reportPeriod, farmId: null })
  const outline = useQuery(readFinancialOutline, choice)
  const heading = { title: t('documents.financialReport'), accent: 'green' } as const
  if (!outline) return <Screen {...heading} />

  return (
    <DocumentScreen
      {...heading}
      figures={totalsFigures(t, outline.totals)}
      rows={outline.rows}
      period={choice.period}
      onPeriod={(period) => setChoice({ ...choice, period })}
      write={financialWriter(choice)}
    >
      <FarmFilter farms={outline.farms} value={choice.farmId} onChange={(farmId) => setChoice({ ...choice, farmId })} />
    </DocumentScreen>
  )
}
