import type { ReactElement } from 'react'

import { Stepper } from '@/components/controls/Stepper'
import { LeadCard, LeadFigure, LeadFigures } from '@/components/layout/Card'
import { Spread, Stack } from '@/components/layout/Layout'
import { Txt } from '@/components/text/Txt'
import { formatMoney } from '@/domain/money'
import type { NamedPeriod } from '@/domain/periods'
import type { Totals } from '@/domain/reports/totals'
import { useTranslate } from '@/hooks/useLanguage'
import { periodLabel, rangeLabel } from '@/i18n/dates'

interface SeasonCardProps {
  season: NamedPeriod
  /** Until they arrive, blank lines keep the card's height, so the quick-adds do not move under a thumb. */
  totals: Totals | undefined
  atLatest: boolean
  onStep: (step: -1 | 1) => void
}

export function SeasonCard({ season, totals, atLatest, onStep }: SeasonCardProps): ReactElement {
  const t = useTranslate()
  const figure = (name: keyof Totals): string => (totals ? formatMoney(totals[name]) : '\u00a0')
  return (
    <LeadCard testID={totals && 'home-ready'}>
      <Stepper onDark atLatest={atLatest} onStep={onStep}>
        <Txt variant="strong" ink="onDark" align="center">
          {periodLabel(t, season)}
        </Txt>
        <Txt variant="small" ink="onDarkSoft" align="center">
          {rangeLabel(t, season)}
        </Txt>
      </Stepper>
      <Stack gap="xs">
        <LeadFigure
          label={t(totals && totals.netPaise < 0 ? 'home.netBelowZero' : 'common.net')}
          value={figure('netPaise')}
          testID="home-net"
        />
        <LeadFigures
          figures={[
            { label: t('kinds.income'), value: figure('incomePaise'), testID: 'home-income' },
            { label: t('kinds.expense'), value: figure('expensePaise'), testID: 'home-expense' },
          ]}
        />
        <Spread
          left={
            <Txt variant="small" ink="onDarkSoft">
              {t('home.wagesInExpense')}
            </Txt>
          }
          right={
            <Txt variant="label" ink="onDark" testID="home-wages">
              {figure('wagesPaise')}
            </Txt>
          }
        />
      </Stack>
    </LeadCard>
  )
}
