import { useState, type ReactElement } from 'react'

import { useReportPeriod } from '@/app/reports/reportPeriod'
import { FarmFilter } from '@/components/farms/FarmFilter'
import { Screen } from '@/components/layout/Screen'
import { DocumentScreen } from '@/components/reports/DocumentScreen'
import type { NamedPeriod } from '@/domain/periods'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { totalsFigures } from '@/i18n/figures'
import { financialWriter, readFinancialOutline, type FinancialChoice } from '@/services/reports/financialReport'
import { useToday } from '@/store/today'

function FinancialReport({ start }: { start: NamedPeriod }): ReactElement {
  const t = useTranslate()
  const [choice, setChoice] = useState<FinancialChoice>({ period: start, farmId: null })
  const outline = useQuery(readFinancialOutline, { ...choice, today: useToday() })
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

export function FinancialReportScreen(): ReactElement {
  const t = useTranslate()
  const period = useReportPeriod()
  return period ? <FinancialReport start={period} /> : <Screen title={t('documents.financialReport')} />
}
