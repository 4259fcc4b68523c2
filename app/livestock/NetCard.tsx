import type { ReactElement } from 'react'

import { LeadCard, LeadFigure, LeadFigures } from '@/components/layout/Card'
import { formatMoney } from '@/domain/money'
import type { Totals } from '@/domain/reports/totals'
import { useTranslate } from '@/hooks/useLanguage'

export function NetCard({ label, totals, testID }: { label: string; totals: Totals; testID: string }): ReactElement {
  const t = useTranslate()
  return (
    <LeadCard>
      <LeadFigure label={label} value={formatMoney(totals.netPaise)} testID={testID} />
      <LeadFigures
        figures={[
          { label: t('kinds.income'), value: formatMoney(totals.incomePaise) },
          { label: t('kinds.expense'), value: formatMoney(totals.expensePaise) },
        ]}
      />
    </LeadCard>
  )
}
