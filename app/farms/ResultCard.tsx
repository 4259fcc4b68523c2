import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { Icon, IconSquare } from '@/components/icons/Icon'
import type { IconName } from '@/components/icons/icons'
import { Card } from '@/components/layout/Card'
import { Fact, MoneyFact } from '@/components/layout/Fact'
import { Stack } from '@/components/layout/Layout'
import { Txt } from '@/components/text/Txt'
import { colors, space } from '@/constants/tokens'
import { ENTRY_KINDS } from '@/domain/choices'
import { formatMoney } from '@/domain/money'
import type { Totals } from '@/domain/reports/totals'
import { useTranslate } from '@/hooks/useLanguage'
import { netLabel } from '@/i18n/figures'

interface ResultCardProps {
  icon: IconName
  title: string
  caption: string
  children: ReactNode
  onPress: () => void
  testID: string
}

export function Figures({ title, totals }: { title?: string; totals: Totals }): ReactElement {
  const t = useTranslate()
  return (
    <Stack gap="xxs">
      {title && (
        <Txt variant="label" ink="green">
          {title}
        </Txt>
      )}
      {totals.incomePaise > 0 && <MoneyFact label={t('kinds.income')} amount={totals.incomePaise} variant="strong" />}
      <MoneyFact label={t('kinds.expense')} testID="crop-expense" amount={totals.expensePaise} variant="strong" />
      {totals.wagesPaise > 0 && (
        <View style={styles.part}>
          <MoneyFact
            label={t('farms.labourInExpense')}
            testID="crop-labour"
            amount={totals.wagesPaise}
            variant="body"
          />
        </View>
      )}
      <MoneyFact label={netLabel(t, totals.netPaise)} testID="crop-net" amount={totals.netPaise} tone="signed" />
    </Stack>
  )
}

/** What names a farm but no crop, and so is in no crop's result. */
export function WithoutCrop({ totals }: { totals: Totals }): ReactElement[] {
  const t = useTranslate()
  return ENTRY_KINDS.filter((kind) => totals[`${kind}Paise`] > 0).map((kind) => (
    <Fact key={kind} label={t(`farms.withoutCrop.${kind}`)} testID={`${kind}-without-crop`}>
      {formatMoney(totals[`${kind}Paise`])}
    </Fact>
  ))
}

/** A farm or a crop, with its figures beneath. */
export function ResultCard({ icon, title, caption, children, ...touch }: ResultCardProps): ReactElement {
  return (
    <Touch {...touch}>
      <Card>
        <View style={styles.head}>
          <IconSquare name={icon} tone="green" />
          <View style={styles.words}>
            <Txt variant="amount">{title}</Txt>
            <Txt variant="caption">{caption}</Txt>
          </View>
          <Icon name="next" color={colors.secondary} />
        </View>
        {children}
      </Card>
    </Touch>
  )
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  part: { paddingLeft: space.md },
})
