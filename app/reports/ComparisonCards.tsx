import { useState, type ReactElement } from 'react'

import { Bars } from '@/components/charts/Bars'
import { FigureTable, type TableRow } from '@/components/charts/FigureTable'
import type { Series } from '@/components/charts/Plot'
import { Segments } from '@/components/controls/Chips'
import { Card } from '@/components/layout/Card'
import { Txt } from '@/components/text/Txt'
import type { Tone } from '@/constants/tokens'
import type { Season, YieldUnit } from '@/domain/choices'
import type { Comparison, YearResult } from '@/domain/farms/compare'
import { formatMoneyShort, type Paise } from '@/domain/money'
import { formatQuantity } from '@/domain/numbers'
import { useTranslate } from '@/hooks/useLanguage'
import { seasonYearLabel } from '@/i18n/dates'
import type { Translate } from '@/i18n/translator'

type Compared = Comparison & { season: Season }

const MEASURES = ['money', 'yield', 'cost'] as const
const UNKNOWN = '—'

const yieldLabel = (t: Translate, unit: YieldUnit): string => t('reports.compare.yieldIn', { unit: t(`units.${unit}`) })

const costLabel = (t: Translate, unit: YieldUnit): string =>
  unit === 'count' ? t('reports.compare.costPerPiece') : t('reports.compare.costPer', { unit: t(`units.${unit}`) })

export function ComparisonChart({ years, unit, season }: Compared): ReactElement {
  const t = useTranslate()
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('money')
  const oldestFirst = [...years].reverse()
  const seriesOf = (label: string, tone: Tone, part: keyof YearResult): Series => ({
    label,
    tone,
    values: oldestFirst.map((year) => year[part] ?? 0),
  })
  const series = {
    money: [seriesOf(t('kinds.income'), 'green', 'incomePaise'), seriesOf(t('kinds.expense'), 'red', 'expensePaise')],
    yield: [seriesOf(yieldLabel(t, unit), 'teal', 'harvest')],
    cost: [seriesOf(costLabel(t, unit), 'blue', 'costPerUnitPaise')],
  }[measure]

  return (
    <Card testID="compare-chart">
      <Segments
        label={t('reports.compare.chart')}
        options={MEASURES.map((value) => ({ value, label: t(`reports.compare.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
      {series.some(({ values }) => values.some((value) => value > 0)) ? (
        <Bars
          labels={oldestFirst.map(({ year }) => seasonYearLabel({ season, year }).replace('–', '\n–'))}
          series={series}
          plain={measure === 'yield'}
        />
      ) : (
        <Txt variant="caption">{t('reports.compare.nothingToChart')}</Txt>
      )}
    </Card>
  )
}

export function ComparisonTable({ years, unit, season }: Compared): ReactElement {
  const t = useTranslate()
  const oldestFirst = [...years].reverse()
  const rowOf = (label: string, name: string, cellOf: (year: YearResult) => TableRow['cells'][number]): TableRow => ({
    label,
    cells: oldestFirst.map((year) => ({ ...cellOf(year), testID: `${name}-${year.year}` })),
  })
  const money = (amount: Paise | null, tone?: Tone): TableRow['cells'][number] => ({
    text: amount === null ? UNKNOWN : formatMoneyShort(amount),
    tone,
  })
  return (
    <Card testID="compare-table">
      <FigureTable
        fromEnd
        columns={oldestFirst.map(({ year }) => seasonYearLabel({ season, year }))}
        rows={[
          rowOf(t('common.wages'), 'labour', (year) => money(year.wagesPaise)),
          rowOf(t('reports.compare.otherExpense'), 'other', (year) => money(year.otherExpensePaise)),
          {
            ...rowOf(t('reports.compare.totalExpense'), 'expense', (year) => money(year.expensePaise, 'red')),
            strong: true,
          },
          { ...rowOf(t('kinds.income'), 'income', (year) => money(year.incomePaise, 'green')), strong: true },
          rowOf(t('common.netEitherWay'), 'net', ({ netPaise }) => money(netPaise, netPaise < 0 ? 'red' : 'green')),
          rowOf(yieldLabel(t, unit), 'yield', ({ harvest }) => ({
            text: harvest === null ? UNKNOWN : formatQuantity(harvest),
          })),
          { ...rowOf(costLabel(t, unit), 'cost', (year) => money(year.costPerUnitPaise)), strong: true },
        ]}
      />
      {years.some(({ harvest }) => harvest === null) && <Txt variant="caption">{t('reports.compare.noYield')}</Txt>}
    </Card>
  )
}
