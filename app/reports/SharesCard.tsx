import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ChartCard } from '@/components/charts/ChartCard'
import { NumberBadge } from '@/components/charts/NumberBadge'
import { MOST_SLICES, Pie, sliceColor } from '@/components/charts/Pie'
import { useCategoryLabel } from '@/components/entries/useCategoryLabel'
import { MoneyFact } from '@/components/layout/Fact'
import { Spread, Stack } from '@/components/layout/Layout'
import { Money } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { chartSizes, space } from '@/constants/tokens'
import { pieParts, type ExpenseShare } from '@/domain/reports/trends'
import { useTranslate } from '@/hooks/useLanguage'
import { joined } from '@/i18n/labels'
import { percentLabel } from '@/i18n/shortFigures'
import type { MoneyCharts } from '@/services/reports/charts'

interface ShareLineProps extends Pick<ExpenseShare, 'amountPaise' | 'share'> {
  name: string
  /** Counts from 0. A line without one stands under the slice that holds it. */
  slice?: number
  testID: string
}

function ShareLine({ name, amountPaise, share, slice, testID }: ShareLineProps): ReactElement {
  const t = useTranslate()
  return (
    <View accessible testID={testID} style={[styles.share, slice === undefined && styles.unnumbered]}>
      {slice !== undefined && <NumberBadge number={slice + 1} color={sliceColor(slice)} />}
      <View style={styles.words}>
        <Spread
          left={
            <Txt variant="caption" ink={slice === undefined ? 'secondary' : 'text'}>
              {joined(name, share === null ? t('reports.shares.deducted') : percentLabel(share))}
            </Txt>
          }
          right={<Money amount={amountPaise} variant={slice === undefined ? 'caption' : 'label'} />}
        />
      </View>
    </View>
  )
}

export function SharesCard({ totals, shares }: MoneyCharts): ReactElement {
  const t = useTranslate()
  const labelOf = useCategoryLabel()
  const title = t('reports.shares.title')
  if (shares.length === 0) return <ChartCard testID="shares" title={title} caption={t('reports.shares.empty')} />

  const { own, rest } = pieParts(shares, MOST_SLICES)
  const drawn = own.filter(({ share }) => share !== null)
  const slices = [...drawn, ...(rest ? [rest] : [])].map(({ share }) => share ?? 0)
  const lineOf = ({ category, ...figures }: ExpenseShare, slice?: number): ReactElement => (
    <ShareLine
      key={category}
      name={category === 'wages' ? t('common.wages') : labelOf(category)}
      {...figures}
      slice={slice}
      testID={`share-${category}`}
    />
  )
  return (
    <ChartCard testID="shares" title={title}>
      {slices.length > 0 && <Pie shares={slices} />}
      <Stack gap="sm">
        {drawn.map(lineOf)}
        {rest && (
          <ShareLine
            name={t('reports.shares.rest', { count: rest.parts.length })}
            amountPaise={rest.amountPaise}
            share={rest.share}
            slice={drawn.length}
            testID="share-rest"
          />
        )}
        {[...(rest?.parts ?? []), ...own.filter(({ share }) => share === null)].map((part) => lineOf(part))}
      </Stack>
      <MoneyFact label={t('common.total')} testID="shares-total" amount={totals.expensePaise} tone="red" />
    </ChartCard>
  )
}

const styles = StyleSheet.create({
  share: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  unnumbered: { paddingLeft: chartSizes.badge + space.sm },
  words: { flex: 1 },
})
