import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ChartCard } from '@/components/charts/ChartCard'
import { FigureTable, type TableRow } from '@/components/charts/FigureTable'
import { Lines } from '@/components/charts/Lines'
import { NumberBadge } from '@/components/charts/NumberBadge'
import { Pie, sliceColor } from '@/components/charts/Pie'
import { useCategoryLabel } from '@/components/entries/useCategoryLabel'
import { Spread, Stack } from '@/components/layout/Layout'
import { Fact } from '@/components/layout/Row'
import { Money } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { space } from '@/constants/tokens'
import { yearOf } from '@/domain/days'
import { formatMoneyShort } from '@/domain/money'
import type { Totals } from '@/domain/reports/totals'
import type { ExpenseShare } from '@/domain/reports/trends'
import { useTranslate } from '@/hooks/useLanguage'
import { monthNameLabel, shortMonthLabel } from '@/i18n/dates'
import { netLabel } from '@/i18n/figures'
import { joined } from '@/i18n/labels'
import { percentLabel } from '@/i18n/shortFigures'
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
    <ChartCard testID="trend" title={title} caption={t('reports.trend.withWages')}>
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
      <Fact label={netLabel(t, totals.netPaise)} testID="trend-net">
        <Money amount={totals.netPaise} tone="signed" />
      </Fact>
    </ChartCard>
  )
}

function ShareLine({ category, amountPaise, share, index }: ExpenseShare & { index: number }): ReactElement {
  const t = useTranslate()
  const labelOf = useCategoryLabel()
  const name = category === 'wages' ? t('common.wagesPaid') : labelOf(category)
  return (
    <View accessible testID={`share-${category}`} style={styles.share}>
      {share !== null && <NumberBadge number={index + 1} color={sliceColor(index)} />}
      <View style={styles.words}>
        <Spread
          left={
            <Txt variant="caption" ink="text">
              {joined(name, share === null ? t('reports.shares.returned') : percentLabel(share))}
            </Txt>
          }
          right={<Money amount={amountPaise} variant="label" />}
        />
      </View>
    </View>
  )
}

export function SharesCard({ totals, shares }: MoneyCharts): ReactElement {
  const t = useTranslate()
  const title = t('reports.shares.title')
  if (shares.length === 0) return <ChartCard testID="shares" title={title} caption={t('reports.shares.empty')} />

  const slices = shares.flatMap(({ share }) => share ?? [])
  return (
    <ChartCard testID="shares" title={title}>
      {slices.length > 0 && <Pie shares={slices} />}
      <Stack gap="sm">
        {shares.map((share, index) => (
          <ShareLine key={share.category} {...share} index={index} />
        ))}
      </Stack>
      <Fact label={t('common.total')} testID="shares-total">
        <Money amount={totals.expensePaise} tone="red" />
      </Fact>
    </ChartCard>
  )
}

const styles = StyleSheet.create({
  share: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
})
