import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { Figures, ResultCard, WithoutCrop } from '@/app/farms/ResultCard'
import type { RouteProps } from '@/app/routes'
import { Button } from '@/components/controls/Button'
import { Shortcuts } from '@/components/controls/Shortcuts'
import { EntryList } from '@/components/entries/EntryList'
import { entryShortcuts } from '@/components/entries/entryShortcuts'
import { PendingScreen } from '@/components/forms/FormScreen'
import { Card } from '@/components/layout/Card'
import { EmptyState } from '@/components/layout/EmptyState'
import { Notice } from '@/components/layout/Notice'
import { Screen } from '@/components/layout/Screen'
import { Heading } from '@/components/text/Heading'
import { Txt } from '@/components/text/Txt'
import { placeLink } from '@/domain/entries/links'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { useWrite } from '@/hooks/useWrite'
import { seasonLabel } from '@/i18n/dates'
import { joined, quantityLabel } from '@/i18n/labels'
import { readFarmPage, setFarmArchived, type FarmPage } from '@/services/farms/farms'
import { readWithoutCrop } from '@/services/farms/withoutCrop'

const FIRST_CROPS = 3
const MORE_CROPS = 10

function ArchivedNotice({ id }: { id: string }): ReactElement {
  const t = useTranslate()
  const write = useWrite()
  const bringBack = (): void =>
    void write(() => ({ plan: setFarmArchived(id, false), message: t('farms.broughtBack'), undoable: true }))
  return (
    <Notice
      icon="archive"
      title={t('farms.isArchived')}
      message={t('farms.archiveHelp')}
      actions={[{ label: t('farms.bringBack'), onPress: bringBack }]}
    />
  )
}

function Crops({ farm, crops, hasEarlier, onEarlier }: FarmPage & { onEarlier: () => void }): ReactElement | null {
  const t = useTranslate()
  const navigation = useNavigation()
  const add = { label: t('farms.addCrop'), onPress: () => navigation.navigate('CropForm', { farmId: farm.id }) }
  if (crops.length === 0) {
    if (farm.archived) return null
    return <EmptyState icon="sprout" title={t('farms.noCrops')} message={t('farms.noCropsHelp')} action={add} />
  }
  return (
    <>
      <Heading title={t('farms.crops')} link={farm.archived ? undefined : add} />
      {crops.map(({ cycle, totals }) => (
        <ResultCard
          key={cycle.id}
          icon="sprout"
          title={joined(cycle.crop, cycle.variety)}
          caption={joined(seasonLabel(t, cycle), t(`farms.statuses.${cycle.status}`))}
          testID="crop-card"
          onPress={() => navigation.navigate('Crop', { id: cycle.id })}
        >
          <Figures totals={totals} />
        </ResultCard>
      ))}
      {hasEarlier && <Button look="soft" icon="down" label={t('farms.earlierCrops')} onPress={onEarlier} />}
    </>
  )
}

function WithoutCropCard({ id }: { id: string }): ReactElement | null {
  const t = useTranslate()
  const totals = useQuery(readWithoutCrop, [id])?.get(id)
  if (!totals) return null
  return (
    <Card>
      <WithoutCrop totals={totals} />
      <Txt variant="caption">{t('farms.withoutCrop.help')}</Txt>
    </Card>
  )
}

export function FarmScreen({ navigation, route }: RouteProps<'Farm'>): ReactElement {
  const t = useTranslate()
  const { id } = route.params
  const [most, setMost] = useState(FIRST_CROPS)
  const page = useQuery(readFarmPage, id, most)
  if (!page) return <PendingScreen title={t('common.farm')} record={page} />

  const { farm } = page
  const link = placeLink({ farmId: id, cropCycleId: null })
  const header = (
    <>
      {farm.archived && <ArchivedNotice id={id} />}
      {farm.note ? <Txt variant="caption">{farm.note}</Txt> : null}
      {!farm.archived && (
        <Shortcuts items={entryShortcuts(t, (kind) => navigation.navigate('EntryForm', { kind, link }))} />
      )}
      <Crops {...page} onEarlier={() => setMost(most + MORE_CROPS)} />
      <WithoutCropCard id={id} />
      <Heading title={t('common.entries')} />
    </>
  )
  return (
    <Screen
      title={farm.name}
      subtitle={quantityLabel(t, farm.area, farm.areaUnit)}
      actions={[{ label: t('farms.edit'), icon: 'edit', onPress: () => navigation.navigate('FarmForm', { id }) }]}
      scroll={false}
      testID="farm-ready"
    >
      <EntryList rowFilter={{ farmId: id }} header={header} />
    </Screen>
  )
}
