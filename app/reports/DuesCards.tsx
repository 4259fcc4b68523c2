import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { RankedBalances } from '@/app/reports/RankedBalances'
import { Bars } from '@/components/charts/Bars'
import { ChartCard } from '@/components/charts/ChartCard'
import { FigureTable } from '@/components/charts/FigureTable'
import { MoneyFact } from '@/components/layout/Fact'
import { Stack } from '@/components/layout/Layout'
import { STANDING_TONES } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { formatMoneyShort } from '@/domain/money'
import type { NamedPeriod } from '@/domain/periods'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { dayLabel, shortMonthLabel } from '@/i18n/dates'
import { partyHint } from '@/i18n/partyLabels'
import { workerCaption } from '@/i18n/workerLabels'
import { readDuesCharts, type DuesCharts } from '@/services/reports/charts'
import { currentDay, useToday } from '@/store/today'

function WorkerDuesCard({ day, ranked, workers }: DuesCharts): ReactElement {
  const t = useTranslate()
  const { navigate } = useNavigation()
  return (
    <ChartCard testID="dues" title={t('reports.dues.title')} caption={t('reports.dues.on', { day: dayLabel(t, day) })}>
      {ranked.largest.length === 0 ? (
        <Txt variant="caption">{t('reports.dues.empty')}</Txt>
      ) : (
        <RankedBalances
          ranked={ranked}
          label={t('standings.due')}
          tone="amber"
          othersTitle={t('reports.dues.others', { count: ranked.others.length })}
          testID="dues"
          describe={({ worker }) => ({
            id: worker.id,
            name: worker.name,
            caption: workerCaption(t, worker, workers, currentDay()),
          })}
          onOpen={(workerId) => navigate('Ledger', { workerId })}
        />
      )}
      {(ranked.owedPaise > 0 || ranked.advancesPaise > 0) && (
        <Stack gap="sm">
          <MoneyFact label={t('common.totalDue')} testID="dues-total" amount={ranked.owedPaise} tone="amber" />
          <MoneyFact label={t('standings.advance')} testID="dues-advances" amount={ranked.advancesPaise} tone="blue" />
        </Stack>
      )}
    </ChartCard>
  )
}

/** What shops, traders and lenders are owed, or owe. A book with no such balance has no card. */
function CreditCard({
  day,
  credit,
  parties,
  standing,
}: DuesCharts & { standing: 'due' | 'advance' }): ReactElement | null {
  const t = useTranslate()
  const { navigate } = useNavigation()
  const ranked = credit[standing]
  if (ranked.largest.length === 0) return null
  const [testID, tone] = [`credit-${standing}`, STANDING_TONES[standing]]
  return (
    <ChartCard
      testID={testID}
      title={t(`reports.credit.${standing}`)}
      caption={t('reports.dues.on', { day: dayLabel(t, day) })}
    >
      <RankedBalances
        ranked={ranked}
        label={t(`parties.standings.${standing}`)}
        tone={tone}
        othersTitle={t('reports.credit.others', { count: ranked.others.length })}
        testID={testID}
        describe={({ party }) => ({ id: party.id, name: party.name, caption: partyHint(t, party, parties) })}
        onOpen={(partyId) => navigate('PartyLedger', { partyId })}
      />
      <MoneyFact label={t('common.total')} testID={`${testID}-total`} amount={ranked.owedPaise} tone={tone} />
    </ChartCard>
  )
}

function MonthEndsCard({ monthEnds }: DuesCharts): ReactElement {
  const t = useTranslate()
  const owed = monthEnds.map((end) => end.owedPaise)
  const hasDues = owed.some((amount) => amount > 0)
  const hasAdvances = monthEnds.some((end) => end.advancesPaise > 0)
  return (
    <ChartCard
      testID="month-ends"
      title={t('reports.monthEnds.title')}
      caption={t(hasDues ? 'reports.monthEnds.span' : 'reports.monthEnds.empty')}
    >
      {hasDues && (
        <Bars
          labels={monthEnds.map(({ day }) => shortMonthLabel(t, day))}
          series={[{ label: t('standings.due'), tone: 'amber', values: owed }]}
        />
      )}
      {(hasDues || hasAdvances) && (
        <FigureTable
          columns={[t('standings.due'), t('standings.advance')]}
          rows={monthEnds.map(({ day, owedPaise, advancesPaise }) => ({
            label: dayLabel(t, day),
            cells: [
              { text: formatMoneyShort(owedPaise), tone: 'amber', testID: `due-${day}` },
              { text: formatMoneyShort(advancesPaise), tone: 'blue' },
            ],
          }))}
        />
      )}
    </ChartCard>
  )
}

/** Reads its own figures once the list reaches it, so the charts above do not wait for the dues. */
export function DuesCards({ period }: { period: NamedPeriod }): ReactElement | null {
  const dues = useQuery(readDuesCharts, period, useToday())
  if (!dues) return null
  return (
    <Stack gap="sm">
      <WorkerDuesCard {...dues} />
      <MonthEndsCard {...dues} />
      <CreditCard {...dues} standing="due" />
      <CreditCard {...dues} standing="advance" />
    </Stack>
  )
}
