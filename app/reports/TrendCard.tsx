import type { ReactElement } from 'react'

import { ChartCard } from '@/components/charts/ChartCard'
import { FigureTable, type TableRow } from '@/components/charts/FigureTable'
import { Lines } from '@/components/charts/Lines'
import { MoneyFact } from '@/components/layout/Fact'
import { yearOf } from '@/domain/days'
import { formatMoneyShort } from '@/domain/money'
import type { Totals } from '@/domain/reports/totals'
import { useTranslate } from '@/hooks/useLanguage'
import { monthNameLabel, shortMonthLabel } from '@/i18n/dates'
import { netLabel } from '@/i18n/figures'
import type { MoneyCharts } from '@/services/reports/charts'

const cellsOf = (totals: Totals, name: string): TableRow['cells'] => [
  { text: formatMoneyShort(totals.incomePaise), tone: 'green', testID: `income-${name}` },
  { text: formatMoneyShort(totals.expensePaise), tone: 'red', testID: `expense-${name}` },
]

export function TrendCard({ totals, trend: { by, steps } }: MoneyCharts): ReactElement {
  const t = useTranslate()
  const title = t(`reports.trend.${by}`)
  if (steps.length === 0) return <ChartCard testID="trend" title={title} caption={t('reports.trend.empty')} />

  const nameOf = (day: string, month: string): string => `${by === 'year' ? '' : month}${yearOf(day)}`
  const monthsRepeat = steps.length > 12
  const rows = steps.map((step) => ({
    label: nameOf(step.from, `${monthNameLabel(t, step.from)} `),
    cells: cellsOf(step, step.from.slice(0, 7)),
  }))
  return (
    <ChartCard testID="trend" title={title}>
      <Lines
        labels={steps.map(({ from }) =>
          by === 'year' || monthsRepeat ? nameOf(from, `${shortMonthLabel(t, from)}\n`) : shortMonthLabel(t, from),
        )}
        series={[
          { label: t('kinds.income'), tone: 'green', values: steps.map((step) => step.incomePaise) },
          { label: t('kinds.expense'), tone: 'red', values: steps.map((step) => step.expensePaise) },
        ]}
      />
      <FigureTable
        columns={[t('kinds.income'), t('kinds.expense')]}
        rows={[...rows, { label: t('common.total'), cells: cellsOf(totals, 'total'), strong: true }]}
      />
      <MoneyFact label={netLabel(t, totals.netPaise)} testID="trend-net" amount={totals.netPaise} tone="signed" />
    </ChartCard>
  )
}
