import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Stepper } from '@/components/controls/Stepper'
import { LeadCard } from '@/components/layout/Card'
import { Txt } from '@/components/text/Txt'
import { colors, sizes, space } from '@/constants/tokens'
import { formatMoney, ZERO } from '@/domain/money'
import type { Totals } from '@/domain/reports/totals'
import { useTranslate } from '@/hooks/useLanguage'
import { periodLabel, rangeLabel } from '@/i18n/dates'
import { netLabel, type Figure } from '@/i18n/figures'
import { joined } from '@/i18n/labels'
import type { HomeFigures } from '@/services/home'

const BLANK = '\u00a0'

interface SeasonCardProps {
  /** Until they arrive, blank lines keep the card's height, so the quick-adds do not move under a thumb. */
  home: HomeFigures | undefined
  onStep: (step: -1 | 1) => void
}

function Part({ label, value, testID }: Figure & { testID: string }): ReactElement {
  return (
    <View accessible testID={testID} style={styles.part}>
      <Txt variant="small" ink="onDarkSoft">
        {label}
      </Txt>
      <Txt variant="label" ink="onDark">
        {value}
      </Txt>
    </View>
  )
}

/** The net of another season that is under way. */
function SecondSeason({ season, netPaise }: NonNullable<HomeFigures['second']>): ReactElement {
  const t = useTranslate()
  return (
    <View accessible testID="home-second" style={[styles.line, styles.second]}>
      <Txt variant="small" ink="onDarkSoft">
        {joined(periodLabel(t, season), netLabel(t, netPaise))}
      </Txt>
      <Txt variant="small" ink="onDark">
        {formatMoney(netPaise)}
      </Txt>
    </View>
  )
}

export function SeasonCard({ home, onStep }: SeasonCardProps): ReactElement {
  const t = useTranslate()
  const figure = (name: keyof Totals): string => (home ? formatMoney(home.totals[name]) : BLANK)
  return (
    <LeadCard short testID={home && 'home-ready'}>
      <Stepper onDark atLatest={!home || home.season.from >= home.latestSeason.from} onStep={onStep}>
        <Txt variant="strong" ink="onDark" align="center">
          {home ? periodLabel(t, home.season) : BLANK}
        </Txt>
        <Txt variant="small" ink="onDarkSoft" align="center">
          {home ? rangeLabel(t, home.season) : BLANK}
        </Txt>
      </Stepper>
      <View accessible testID="home-net" style={[styles.line, styles.spaced]}>
        <Txt variant="strong" ink="onDarkSoft">
          {netLabel(t, home?.totals.netPaise ?? ZERO)}
        </Txt>
        {/* Already large, and any larger a crore would not fit the card. */}
        <Txt variant="title" ink="onDark" maxFontSizeMultiplier={1}>
          {figure('netPaise')}
        </Txt>
      </View>
      <View style={[styles.line, styles.parts]}>
        <Part label={t('kinds.income')} value={figure('incomePaise')} testID="home-income" />
        <Part label={t('kinds.expense')} value={figure('expensePaise')} testID="home-expense" />
        <Part label={t('home.wagesInExpense')} value={figure('wagesPaise')} testID="home-wages" />
      </View>
      {home?.second && <SecondSeason {...home.second} />}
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
  spaced: { marginVertical: space.xs },
  parts: { marginBottom: space.sm },
  part: { maxWidth: '100%' },
  second: { paddingTop: space.xs, borderTopWidth: sizes.hairline, borderTopColor: colors.glass },
})
