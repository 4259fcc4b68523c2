import type { ReactElement } from 'react'

import { ChartCard } from '@/components/charts/ChartCard'
import { Fact } from '@/components/layout/Fact'
import { Stack } from '@/components/layout/Layout'
import type { EntryKind } from '@/domain/choices'
import { cropArea } from '@/domain/farms/area'
import { formatMoney, type Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'
import { netLabel } from '@/i18n/figures'
import { categoryLabel, quantityLabel, unitLabel } from '@/i18n/labels'
import type { CropPage } from '@/services/reports/cropPage'

/** A crop's income or expense by category. Wages are a line of the expense. */
export function CategoryCard({
  kind,
  categories,
  totals,
  directory,
}: CropPage & { kind: EntryKind }): ReactElement | null {
  const t = useTranslate()
  const sums = categories.filter((sum) => sum.kind === kind)
  const hasWages = kind === 'expense' && totals.wagesPaise !== 0
  if (sums.length === 0 && !hasWages) return null
  return (
    <ChartCard testID={`crop-${kind}-categories`} title={t(`reports.crop.${kind}`)}>
      <Stack gap="xs">
        {sums.map(({ category, amountPaise }) => (
          <Fact key={category} label={categoryLabel(t, directory, category)} testID={`crop-${kind}-${category}`}>
            {formatMoney(amountPaise)}
          </Fact>
        ))}
        {hasWages && (
          <Fact label={t('common.wages')} testID="crop-wages">
            {formatMoney(totals.wagesPaise)}
          </Fact>
        )}
      </Stack>
    </ChartCard>
  )
}

type Line = readonly [testID: string, label: string, value: string | null]

const moneyOrNull = (amount: Paise | null): string | null => (amount === null ? null : formatMoney(amount))

/** Leaves out the lines that have no value, and the whole card when none has. */
function FactsCard({
  lines,
  ...card
}: {
  title: string
  caption?: string
  testID: string
  lines: readonly Line[]
}): ReactElement | null {
  const known = lines.flatMap(([testID, label, value]) => (value === null ? [] : { testID, label, value }))
  if (known.length === 0) return null
  return (
    <ChartCard {...card}>
      <Stack gap="xs">
        {known.map(({ testID, label, value }) => (
          <Fact key={testID} label={label} testID={testID}>
            {value}
          </Fact>
        ))}
      </Stack>
    </ChartCard>
  )
}

export function AreaCard({ cycle, farm, totals, byArea }: CropPage): ReactElement {
  const t = useTranslate()
  const { area, areaUnit } = cropArea(cycle, farm)
  const { unit, costPaise, netPaise, harvest } = byArea
  return (
    <FactsCard
      testID="crop-by-area"
      title={t('reports.crop.per', { unit: unitLabel(t, unit) })}
      caption={t(cycle.area === null ? 'reports.crop.wholeFarm' : 'reports.crop.ownArea', {
        area: quantityLabel(t, area, areaUnit),
      })}
      lines={[
        ['area-cost', t('kinds.expense'), totals.expensePaise === 0 ? null : moneyOrNull(costPaise)],
        [
          'area-yield',
          t('reports.compare.yield'),
          harvest === null ? null : quantityLabel(t, harvest, cycle.yieldUnit),
        ],
        ['area-net', netLabel(t, totals.netPaise), totals.incomePaise === 0 ? null : moneyOrNull(netPaise)],
      ]}
    />
  )
}

export function HarvestCard({ cycle, sold, costPerUnitPaise }: CropPage): ReactElement {
  const t = useTranslate()
  const { expectedYield, actualYield, yieldUnit } = cycle
  const yieldOf = (quantity: number | null): string | null =>
    quantity === null ? null : quantityLabel(t, quantity, yieldUnit)
  const costLabel =
    yieldUnit === 'count'
      ? t('reports.compare.costPerPiece')
      : t('reports.compare.costPer', { unit: unitLabel(t, yieldUnit) })
  const sales = sold.flatMap(({ quantity, unit, pricePaise }): Line[] => [
    [`sold-${unit}`, t('reports.crop.sold'), quantityLabel(t, quantity, unit)],
    [
      `price-${unit}`,
      unit && unit !== 'count' ? t('reports.crop.pricePer', { unit: unitLabel(t, unit) }) : t('reports.crop.price'),
      moneyOrNull(pricePaise),
    ],
  ])
  return (
    <FactsCard
      testID="crop-harvest"
      title={t('reports.crop.harvest')}
      lines={[
        ['expected-yield', t('farms.expectedYield'), yieldOf(expectedYield)],
        ['actual-yield', t('farms.actualYield'), yieldOf(actualYield)],
        ['unit-cost', costLabel, moneyOrNull(costPerUnitPaise)],
        ...sales,
      ]}
    />
  )
}
