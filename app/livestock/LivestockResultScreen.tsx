import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { NetCard } from '@/app/livestock/NetCard'
import { PeriodPicker } from '@/components/controls/PeriodPicker'
import { useCategoryLabel } from '@/components/entries/useCategoryLabel'
import type { IconName } from '@/components/icons/icons'
import { SPECIES_LOOKS } from '@/components/icons/looks'
import { EmptyState } from '@/components/layout/EmptyState'
import { MoneyFact } from '@/components/layout/Fact'
import { Spread } from '@/components/layout/Layout'
import { List } from '@/components/layout/List'
import { Row, RowGroup } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { Money } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { space } from '@/constants/tokens'
import type { EntryKind } from '@/domain/choices'
import type { LivestockResult, Result } from '@/domain/livestock/livestockResult'
import type { Paise } from '@/domain/money'
import { periodAround } from '@/domain/periods'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import type { Translate } from '@/i18n/translator'
import { readLivestockResult } from '@/services/livestock/livestock'
import { setLivestockPeriod, useLivestockPeriod } from '@/store/livestockPeriod'
import { useToday } from '@/store/today'

interface Section extends Result {
  id: string
  title: string
  icon: IconName
}

const resultLabel = (t: Translate, { totals }: Pick<Result, 'totals'>): string =>
  t(totals.netPaise < 0 ? 'livestock.loss' : 'common.net')

function sectionsOf(t: Translate, { all, bySpecies }: LivestockResult): Section[] {
  const sections = bySpecies.map(({ species, ...result }): Section => {
    return { ...result, id: species, title: t(`species.${species}`), icon: SPECIES_LOOKS[species].icon }
  })
  if (sections.length < 2) return sections
  return [...sections, { ...all, id: 'all', title: t('livestock.allAnimals'), icon: 'list' }]
}

function KindLines({ kind, total, lines }: Pick<Result, 'lines'> & { kind: EntryKind; total: Paise }): ReactElement {
  const labelOf = useCategoryLabel()
  const t = useTranslate()
  return (
    <View style={styles.block}>
      <Spread
        left={<Txt variant="strong">{t(`kinds.${kind}`)}</Txt>}
        right={<Money amount={total} variant="strong" />}
      />
      {lines
        .filter((line) => line.kind === kind)
        .map(({ category, amountPaise }) => (
          <MoneyFact key={category} label={labelOf(category)} amount={amountPaise} variant="body" />
        ))}
    </View>
  )
}

function SectionCard({ id, title, icon, totals, lines }: Section): ReactElement {
  const t = useTranslate()
  const net = (
    <>
      <Money amount={totals.netPaise} tone="signed" testID={`net-${id}`} />
      <Txt variant="caption">{resultLabel(t, { totals })}</Txt>
    </>
  )
  return (
    <View testID={`result-${id}`}>
      <RowGroup>
        <Row flat icon={icon} title={title} trailing={net} />
        {totals.incomePaise > 0 && <KindLines kind="income" total={totals.incomePaise} lines={lines} />}
        {totals.expensePaise > 0 && <KindLines kind="expense" total={totals.expensePaise} lines={lines} />}
      </RowGroup>
    </View>
  )
}

export function LivestockResultScreen(): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const period = useLivestockPeriod() ?? periodAround('month', today)
  const result = useQuery(readLivestockResult, period)

  return (
    <Screen title={t('livestock.result')} subtitle={t('tabs.Livestock')} accent="terracotta" scroll={false}>
      {result && (
        <List
          data={sectionsOf(t, result)}
          keyExtractor={({ id }) => id}
          initialNumToRender={2}
          header={
            <>
              <PeriodPicker value={period} onChange={setLivestockPeriod} />
              <NetCard label={resultLabel(t, result.all)} totals={result.all.totals} testID="livestock-net" />
            </>
          }
          renderItem={({ item }) => <SectionCard {...item} />}
          ListEmptyComponent={
            <EmptyState icon="notebook" title={t('common.noEntries')} message={t('livestock.noEntriesHelp')} />
          }
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ block: { padding: space.md, gap: space.xxs } })
