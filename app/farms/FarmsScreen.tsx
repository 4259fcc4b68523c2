import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { Figures, ResultCard, WithoutCrop } from '@/app/farms/ResultCard'
import { useNameSearch } from '@/components/controls/useNameSearch'
import { EmptyState } from '@/components/layout/EmptyState'
import { Later } from '@/components/layout/Later'
import { Stack } from '@/components/layout/Layout'
import { List } from '@/components/layout/List'
import { Row } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { Heading } from '@/components/text/Heading'
import { Txt } from '@/components/text/Txt'
import type { Totals } from '@/domain/reports/totals'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { cropLabel, farmCaption } from '@/i18n/labels'
import { readAllFarms, readFarms, type FarmSummary } from '@/services/farms/farms'
import { readCardsWithoutCrop } from '@/services/farms/withoutCrop'
import { useToday } from '@/store/today'

/** A screen holds no more than this many names of farms and figures of crops. */
const BLOCKS_IN_VIEW = 4

const FIRST_FARMS = 4

function FarmItem({
  farm,
  crops,
  caption,
  withoutCrop,
}: FarmSummary & { caption: string; withoutCrop?: Totals }): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const item = {
    title: farm.name,
    caption,
    testID: 'farm-card',
    onPress: () => navigation.navigate('Farm', { id: farm.id }),
  }
  if (farm.archived) return <Row {...item} icon="archive" tone="slate" />
  const blocks = crops.map(({ cycle, totals }) => (
    <Figures key={cycle.id} title={cropLabel(t, cycle)} totals={totals} />
  ))
  return (
    <ResultCard {...item} icon="farm">
      {crops.length === 0 && (
        <Txt variant="label" ink="secondary">
          {t('farms.noCrops')}
        </Txt>
      )}
      {blocks.slice(0, BLOCKS_IN_VIEW)}
      <Later>{blocks.slice(BLOCKS_IN_VIEW)}</Later>
      {withoutCrop && (
        <Stack gap="xxs">
          <WithoutCrop totals={withoutCrop} />
        </Stack>
      )}
    </ResultCard>
  )
}

/** A card grows with its farm's crops, so one can fill the screen. */
function cardsDrawnFirst(farms: readonly FarmSummary[]): number {
  let blocks = 0
  const last = farms.findIndex(({ crops }) => (blocks += 1 + Math.max(crops.length, 1)) >= BLOCKS_IN_VIEW)
  return last < 0 ? farms.length : last + 1
}

export function FarmsScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const [most, setMost] = useState(FIRST_FARMS)
  const search = useNameSearch(useQuery(readAllFarms)?.length ?? 0)
  const farms = useQuery(readFarms, search.text, most)
  const worked = farms?.found.flatMap(({ farm }) => (farm.archived ? [] : farm.id)) ?? []
  // A query of its own, so that the cards do not wait for it.
  const withoutCrop = useQuery(readCardsWithoutCrop, worked, useToday())
  const add = { label: t('farms.add'), onPress: () => navigation.navigate('FarmForm') }
  const screen = { title: t('tabs.Farms'), tab: true, testID: farms && 'farms-ready' }

  if (!farms?.everyFarm.length) {
    return (
      <Screen {...screen}>
        {farms && <EmptyState icon="farm" title={t('farms.none')} message={t('farms.noneHelp')} action={add} />}
      </Screen>
    )
  }

  const { found, hasMore, everyFarm } = farms
  const firstArchived = found.find(({ farm }) => farm.archived)
  return (
    <Screen {...screen} titleControl={search.box} actions={search.actions} add={add} scroll={false}>
      <List
        data={found}
        extraData={withoutCrop}
        keyExtractor={({ farm }) => farm.id}
        initialNumToRender={cardsDrawnFirst(found)}
        onEndReached={() => hasMore && setMost(2 * found.length)}
        maxToRenderPerBatch={2}
        header={
          !search.box && (
            <Row icon="compare" title={t('farms.compare')} onPress={() => navigation.navigate('Compare')} />
          )
        }
        ListEmptyComponent={<EmptyState icon="search" title={t('common.noMatches')} />}
        renderItem={({ item }) => (
          <Stack gap="sm">
            {item === firstArchived && <Heading title={t('farms.archivedFarms')} />}
            <FarmItem
              {...item}
              caption={farmCaption(t, item.farm, everyFarm)}
              withoutCrop={withoutCrop?.get(item.farm.id)}
            />
          </Stack>
        )}
      />
    </Screen>
  )
}
