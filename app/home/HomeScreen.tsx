import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Balance } from '@/components/Money'
import { LeadCard, LeadFigure, LeadFigures } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { Screen } from '@/components/ui/Screen'
import { formatMoney } from '@/domain/money'
import { periodAround } from '@/domain/periods'
import { useQuery } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { readHome } from '@/services/home'
import { useToday } from '@/store/today'

export function HomeScreen(): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const home = useQuery(readHome, periodAround('season', today), today)
  return (
    <Screen tab title={t('common.appName')} subtitle={dayLabel(t, today)}>
      {home && (
        <>
          <LeadCard testID="home-ready">
            <LeadFigure label={t('common.net')} value={formatMoney(home.season.netPaise)} />
            <LeadFigures
              figures={[
                { label: t('kinds.income'), value: formatMoney(home.season.incomePaise) },
                { label: t('kinds.expense'), value: formatMoney(home.season.expensePaise) },
              ]}
            />
          </LeadCard>
          <Row icon="workers" title={t('tabs.Workers')} trailing={<Balance balance={home.dues.owedPaise} />} />
        </>
      )}
    </Screen>
  )
}
