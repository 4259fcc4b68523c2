import type { ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { Button } from '@/components/controls/Button'
import { Shortcuts } from '@/components/controls/Shortcuts'
import { EntryList } from '@/components/entries/EntryList'
import { entryShortcuts } from '@/components/entries/entryShortcuts'
import { PendingScreen } from '@/components/forms/FormScreen'
import { Card } from '@/components/layout/Card'
import { Stack } from '@/components/layout/Layout'
import { Fact } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { Heading } from '@/components/text/Heading'
import { Txt } from '@/components/text/Txt'
import { animalLink } from '@/domain/entries/links'
import { formatMoney } from '@/domain/money'
import { formatQuantity } from '@/domain/numbers'
import type { Animal } from '@/domain/schema/livestock'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { animalLabel, joined } from '@/i18n/labels'
import { readAnimal } from '@/services/livestock/livestock'

function Profile({ animal }: { animal: Animal }): ReactElement {
  const t = useTranslate()
  const { species, count, breed, sex, acquiredDate, purchasePaise, status, statusDate, notes } = animal
  const standing = t(`livestock.statuses.${status}`)
  return (
    <Stack gap="sm">
      <Fact label={t('livestock.species')}>{t(`species.${species}`)}</Fact>
      <Fact label={t('livestock.count')} testID="animal-count">
        {formatQuantity(count)}
      </Fact>
      {breed !== null && <Fact label={t('livestock.breed')}>{breed}</Fact>}
      {sex !== 'unknown' && <Fact label={t('livestock.sex')}>{t(`livestock.sexes.${sex}`)}</Fact>}
      {acquiredDate !== null && <Fact label={t('livestock.acquiredDate')}>{dayLabel(t, acquiredDate)}</Fact>}
      {purchasePaise !== null && <Fact label={t('livestock.price')}>{formatMoney(purchasePaise)}</Fact>}
      {status !== 'active' && (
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
  const { id } = route.params
  const animal = useQuery(readAnimal, id)
  if (!animal) return <PendingScreen title={t('livestock.species')} accent="terracotta" record={animal} />

  const link = animalLink(animal)
  const header = (
    <>
      <Shortcuts items={entryShortcuts(t, (kind) => navigation.navigate('EntryForm', { kind, link }))} />
      <Card>
        <Profile animal={animal} />
        {animal.status === 'active' && (
          <Button
            look="soft"
            icon="tag"
            label={t('livestock.markGone')}
            onPress={() => navigation.navigate('DepartureForm', { animalId: id })}
          />
        )}
      </Card>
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
      <EntryList rowFilter={{ animalId: id }} header={header} />
    </Screen>
  )
}
