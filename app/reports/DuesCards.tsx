import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Bars } from '@/components/charts/Bars'
import { ChartCard } from '@/components/charts/ChartCard'
import { FigureTable } from '@/components/charts/FigureTable'
import { NumberBadge } from '@/components/charts/NumberBadge'
import { Stack } from '@/components/layout/Layout'
import { Fact, Row } from '@/components/layout/Row'
import { pick } from '@/components/overlays/pick'
import { Money } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { space, tones } from '@/constants/tokens'
import { formatMoneyShort } from '@/domain/money'
import type { NamedPeriod } from '@/domain/periods'
import type { WorkerAccount } from '@/domain/workers/account'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { dayLabel, shortMonthLabel } from '@/i18n/dates'
import { workerCaption } from '@/i18n/workerLabels'
import { readDuesCharts, type DuesCharts } from '@/services/reports/charts'
import { currentDay, useToday } from '@/store/today'

function WorkerDuesCard({ day, ranked, workers }: DuesCharts): ReactElement {
  const t = useTranslate()
  const { navigate } = useNavigation()
  const { largest, others } = ranked
  const caption = t('reports.dues.on', { day: dayLabel(t, day) })
  const othersTitle = t('reports.dues.others', { count: others.length })
  const factsOf = ({ worker, balancePaise }: WorkerAccount): { caption: string; trailing: ReactElement } => ({
    caption: workerCaption(t, worker, workers, currentDay()),
    trailing: <Money amount={balancePaise} tone="amber" />,
  })

  async function showOthers(): Promise<void> {
    const options = others.map((account) => ({
      value: account.worker.id,
      label: account.worker.name,
      ...factsOf(account),
    }))
    const picked = await pick({ title: othersTitle, options })
    if (picked) navigate('Ledger', { workerId: picked.value })
  }

  return (
    <ChartCard testID="dues" title={t('reports.dues.title')} caption={caption}>
      {largest.length === 0 ? (
        <Txt variant="caption">{t('reports.dues.empty')}</Txt>
      ) : (
        <>
          <Bars
            labels={largest.map((_, index) => String(index + 1))}
            series={[{ label: t('standings.due'), tone: 'amber', values: largest.map((one) => one.balancePaise) }]}
          />
          <View style={styles.rows}>
            {largest.map((account, index) => (
              <Row
                key={account.worker.id}
                flat
                leading={<NumberBadge number={index + 1} color={tones.amber.ink} />}
                title={account.worker.name}
                {...factsOf(account)}
                onPress={() => navigate('Ledger', { workerId: account.worker.id })}
              />
            ))}
            {others.length > 0 && (
              <Row
                flat
                title={othersTitle}
                caption={t('common.seeAll')}
                trailing={<Money amount={ranked.othersPaise} tone="amber" />}
                testID="dues-others"
                onPress={showOthers}
              />
            )}
          </View>
        </>
      )}
      {(ranked.owedPaise > 0 || ranked.advancesPaise > 0) && (
        <Stack gap="sm">
          <Fact label={t('common.totalDue')} testID="dues-total">
            <Money amount={ranked.owedPaise} tone="amber" />
          </Fact>
          <Fact label={t('standings.advance')} testID="dues-advances">
            <Money amount={ranked.advancesPaise} tone="blue" />
          </Fact>
        </Stack>
      )}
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
    </Stack>
  )
}

const styles = StyleSheet.create({
  // Cancels the rows' own padding, so that they line up with the card's text.
  rows: { margin: -space.md },
})
