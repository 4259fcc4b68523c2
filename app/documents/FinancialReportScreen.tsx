import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PaperScreen } from '@/app/documents/PaperScreen'
import { FarmFilter } from '@/components/FarmFilter'
import { PeriodPicker } from '@/components/PeriodPicker'
import { Screen } from '@/components/ui/Screen'
import { periodAround } from '@/domain/periods'
import { useQuery } from '@/hooks/useQuery'
import { totalsFigures } from '@/i18n/figures'
import { financialWriter, readFinancialOutline, type FinancialChoice } from '@/services/financialReport'
import { useToday } from '@/store/today'

export function FinancialReportScreen(): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const [choice, setChoice] = useState<FinancialChoice>({ period: periodAround('season', today), farmId: null })
  const outline = useQuery(readFinancialOutline, choice)
  const heading = { title: t('documents.financialReport'), accent: 'green' } as const
  if (!outline) return <Screen {...heading} />

  return (
    <PaperScreen
      {...heading}
      figures={totalsFigures(t, outline.totals)}
      rows={outline.rows}
      write={financialWriter(choice)}
    >
      <FarmFilter farms={outline.farms} value={choice.farmId} onChange={(farmId) => setChoice({ ...choice, farmId })} />
      <PeriodPicker value={choice.period} onChange={(period) => setChoice({ ...choice, period })} />
    </PaperScreen>
  )
}
