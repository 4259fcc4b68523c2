import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { ResultCard } from '@/app/farms/ResultCard'
import { EmptyState } from '@/components/layout/EmptyState'
import { Stack } from '@/components/layout/Layout'
import { List } from '@/components/layout/List'
import { Row } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { Heading } from '@/components/text/Heading'
import type { Totals } from '@/domain/reports/totals'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { cropLabel, quantityLabel } from '@/i18n/labels'
import { readFarms, type FarmSummary } from '@/services/farms/farms'
import { readCardsWithoutCrop } from '@/services/farms/withoutCrop'
import { useToday } from '@/store/today'

function FarmItem({ farm, current, withoutCrop }: FarmSummary & { withoutCrop?: Totals }): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const item = {
    title: farm.name,
    caption: quantityLabel(t, farm.area, farm.areaUnit),
    testID: 'farm-card',
    onPress: () => navigation.navigate('Farm', { id: farm.id }),
  }
  if (farm.archived) return <Row {...item} icon="archive" tone="slate" />
  const about = current ? cropLabel(t, current.cycle) : t('farms.noCrops')
  return <ResultCard {...item} icon="farm" about={about} totals={current?.totals} withoutCrop={withoutCrop} />
}

export function FarmsScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const farms = useQuery(readFarms)
  // A query of its own, so that the cards do not wait for it.
  const withoutCrop = useQuery(readCardsWithoutCrop, useToday())
  const add = { label: t('farms.add'), onPress: () => navigation.navigate('FarmForm') }
  const screen = { title: t('tabs.Farms'), tab: true, testID: farms && 'farms-ready' }

  if (!farms?.length) {
    return (
      <Screen {...screen}>
        {farms && <EmptyState icon="farm" title={t('farms.none')} message={t('farms.noneHelp')} action={add} />}
      </Screen>
    )
  }

  const firstArchived = farms.find(({ farm }) => farm.archived)
  return (
    <Screen {...screen} add={add} scroll={false}>
      <List
        data={farms}
        extraData={withoutCrop}
        keyExtractor={({ farm }) => farm.id}
        initialNumToRender={4}
        header={<Row icon="compare" title={t('farms.compare')} onPress={() => navigation.navigate('Compare')} />}
        renderItem={({ item }) => (
          <Stack gap="sm">
            {item === firstArchived && <Heading title={t('farms.archivedFarms')} />}
            <FarmItem {...item} withoutCrop={withoutCrop?.get(item.farm.id)} />
          </Stack>
        )}
      />
    </Screen>
  )
}
