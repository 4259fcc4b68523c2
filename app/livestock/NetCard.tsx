import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { LeadCard, LeadFigure, LeadFigures } from '@/components/layout/Card'
import { Txt } from '@/components/text/Txt'
import { MOST_LEAD_SCALE, space } from '@/constants/tokens'
import { formatMoney } from '@/domain/money'
import type { Totals } from '@/domain/reports/totals'
import { useTranslate } from '@/hooks/useLanguage'

interface NetCardProps {
  label: string
  totals: Totals
  testID: string
}

export function NetCard({ label, totals, testID }: NetCardProps): ReactElement {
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

/** The same figures in two lines, above a list. */
export function ShortNetCard({ label, totals, testID }: NetCardProps): ReactElement {
  const t = useTranslate()
  return (
    <LeadCard short>
      <View accessible testID={testID} style={styles.line}>
        <Txt variant="label" ink="onDarkSoft" maxFontSizeMultiplier={MOST_LEAD_SCALE}>
          {label}
        </Txt>
        <Txt variant="figure" ink="onDark" maxFontSizeMultiplier={MOST_LEAD_SCALE}>
          {formatMoney(totals.netPaise)}
        </Txt>
      </View>
      <View style={styles.line}>
        {(['income', 'expense'] as const).map((kind) => (
          <View key={kind} accessible style={styles.line}>
            <Txt variant="small" ink="onDarkSoft" maxFontSizeMultiplier={MOST_LEAD_SCALE}>
              {t(`kinds.${kind}`)}
            </Txt>
            <Txt variant="label" ink="onDark" maxFontSizeMultiplier={MOST_LEAD_SCALE}>
              {formatMoney(totals[`${kind}Paise`])}
            </Txt>
          </View>
        ))}
      </View>
    </LeadCard>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
})
