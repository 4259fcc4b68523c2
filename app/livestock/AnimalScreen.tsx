import { useEffect, type ReactElement } from 'react'

import { AnimalEvents } from '@/app/livestock/AnimalEvents'
import { NetCard } from '@/app/livestock/NetCard'
import type { RouteProps } from '@/app/routes'
import { Button } from '@/components/controls/Button'
import { Shortcuts } from '@/components/controls/Shortcuts'
import { EntryList } from '@/components/entries/EntryList'
import { entryShortcuts } from '@/components/entries/entryShortcuts'
import { PendingScreen } from '@/components/forms/FormScreen'
import { Card } from '@/components/layout/Card'
import { Fact } from '@/components/layout/Fact'
import { Stack } from '@/components/layout/Layout'
import { Screen } from '@/components/layout/Screen'
import { Heading } from '@/components/text/Heading'
import { Txt } from '@/components/text/Txt'
import { animalLink } from '@/domain/entries/links'
import { recordIds, type AnimalHistory } from '@/domain/livestock/history'
import { profileOf } from '@/domain/livestock/profile'
import { formatMoney } from '@/domain/money'
import { formatQuantity } from '@/domain/numbers'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { netLabel } from '@/i18n/figures'
import { animalLabel, joined } from '@/i18n/labels'
import { readAnimalPage } from '@/services/livestock/animals'

function Profile({ history }: { history: AnimalHistory }): ReactElement {
  const t = useTranslate()
  const { species, count, breed, sex, acquiredDate, purchasePaise, status, statusDate, notes } = profileOf(history)
  // A group that went in several lots has no one status: its events tell how each lot went.
  const wentInLots = history.kept === 0 && history.departures.length > 1
  const standing = t(`livestock.statuses.${status}`)
  return (
    <Stack gap="sm">
      <Fact label={t('livestock.species')}>{t(`species.${species}`)}</Fact>
      <Fact label={t('livestock.count')} testID="animal-count">
        {formatQuantity(wentInLots ? 0 : count)}
      </Fact>
      {breed !== null && <Fact label={t('livestock.breed')}>{breed}</Fact>}
      {sex !== 'unknown' && <Fact label={t('livestock.sex')}>{t(`livestock.sexes.${sex}`)}</Fact>}
      {acquiredDate !== null && <Fact label={t('livestock.acquiredDate')}>{dayLabel(t, acquiredDate)}</Fact>}
      {purchasePaise !== null && <Fact label={t('livestock.price')}>{formatMoney(purchasePaise)}</Fact>}
      {status !== 'active' && !wentInLots && (
        <Fact label={t('common.status')} testID="animal-status">
          {joined(standing, statusDate && dayLabel(t, statusDate))}
        </Fact>
      )}
      {notes !== null && <Txt variant="caption">{notes}</Txt>}
    </Stack>
  )
}

export function AnimalScreen({ navigation, route }: RouteProps<'Animal'>): ReactElement {
  const t = useTranslate()
  const page = useQuery(readAnimalPage, route.params.id)
  const groupId = page?.history.animal.id
  // A part opens its group's page, which must stay when that part is taken back.
  useEffect(() => {
    if (groupId && groupId !== route.params.id) navigation.setParams({ id: groupId })
  }, [groupId, navigation, route.params.id])
  if (!page) return <PendingScreen title={t('livestock.species')} accent="terracotta" record={page} />

  const { history, totals } = page
  const { animal } = history
  const { id } = animal
  const link = animalLink(animal)
  const header = (
    <>
      {(totals.incomePaise > 0 || totals.expensePaise > 0) && (
        <NetCard label={netLabel(t, totals.netPaise)} totals={totals} testID="animal-net" />
      )}
      <Shortcuts items={entryShortcuts(t, (kind) => navigation.navigate('EntryForm', { kind, link }))} />
      <Card>
        <Profile history={history} />
        {animal.status === 'active' && (
          <Button
            look="soft"
            icon="tag"
            label={t('livestock.markGone')}
            onPress={() => navigation.navigate('DepartureForm', { animalId: id })}
          />
        )}
      </Card>
      <AnimalEvents history={history} />
      <Heading title={t('common.entries')} />
    </>
  )
  return (
    <Screen
      title={animalLabel(t, animal)}
      accent="terracotta"
      actions={[{ label: t('livestock.edit'), icon: 'edit', onPress: () => navigation.navigate('AnimalForm', { id }) }]}
      scroll={false}
      testID="animal-ready"
    >
      <EntryList rowFilter={{ animalId: recordIds(history) }} header={header} />
    </Screen>
  )
}
