import { useNavigation } from '@react-navigation/native'
import { useMemo, type ReactElement } from 'react'

import { NetCard } from '@/app/livestock/NetCard'
import { Touch } from '@/components/controls/Touch'
import { SPECIES_LOOKS } from '@/components/icons/looks'
import { EmptyState } from '@/components/layout/EmptyState'
import { List } from '@/components/layout/List'
import { Row } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { Heading } from '@/components/text/Heading'
import type { Herd } from '@/domain/livestock/herd'
import { formatQuantity } from '@/domain/numbers'
import { monthAround } from '@/domain/periods'
import type { Animal } from '@/domain/schema/livestock'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { animalLabel, joined } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { readHerd } from '@/services/livestock/livestock'
import { setLivestockPeriod } from '@/store/livestockPeriod'
import { useToday } from '@/store/today'

/** A heading, or an animal under it. */
type Item = string | Animal

function itemsOf(t: Translate, { kept, gone }: Herd): Item[] {
  const bySpecies = kept.flatMap(({ species, heads, animals }) => [
    joined(t(`species.${species}`), formatQuantity(heads)),
    ...animals,
  ])
  return gone.length > 0 ? [...bySpecies, t('livestock.gone'), ...gone] : bySpecies
}

function AnimalRow({ animal }: { animal: Animal }): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const { id, species, count, breed, status, statusDate } = animal
  const { icon, tone } = SPECIES_LOOKS[species]
  const group = count > 1 && t('livestock.group', { heads: formatQuantity(count) })
  const caption =
    status === 'active'
      ? joined(group, breed)
      : joined(group, t(`livestock.statuses.${status}`), statusDate && dayLabel(t, statusDate))
  return (
    <Row
      title={animalLabel(t, animal)}
      caption={caption}
      icon={icon}
      tone={status === 'active' ? tone : 'slate'}
      testID="animal-row"
      onPress={() => navigation.navigate('Animal', { id })}
    />
  )
}

export function LivestockScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const herd = useQuery(readHerd, monthAround(useToday()))
  const items = useMemo(() => (herd ? itemsOf(t, herd) : []), [t, herd])
  const add = { label: t('livestock.add'), onPress: () => navigation.navigate('AnimalForm') }
  const isEmpty = items.length === 0

  function showThisMonth(): void {
    setLivestockPeriod(null)
    navigation.navigate('LivestockResult')
  }

  const header = herd && (
    <>
      {isEmpty && <EmptyState icon="cow" title={t('livestock.none')} message={t('livestock.noneHelp')} action={add} />}
      {/* An entry may name just a species, so there can be money with no animal listed. */}
      {(!isEmpty || herd.totals.incomePaise > 0 || herd.totals.expensePaise > 0) && (
        <Touch onPress={showThisMonth}>
          <NetCard
            label={t(herd.totals.netPaise < 0 ? 'livestock.lossThisMonth' : 'livestock.netThisMonth')}
            totals={herd.totals}
            testID="herd-net"
          />
        </Touch>
      )}
      <Row icon="reports" title={t('livestock.result')} onPress={() => navigation.navigate('LivestockResult')} />
    </>
  )
  return (
    <Screen
      tab
      title={t('tabs.Livestock')}
      accent="terracotta"
      add={isEmpty ? undefined : add}
      scroll={false}
      testID={herd && 'livestock-ready'}
    >
      {herd && (
        <List
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? `heading ${item}` : `animal ${item.id}`)}
          header={header}
          renderItem={({ item }) => (typeof item === 'string' ? <Heading title={item} /> : <AnimalRow animal={item} />)}
        />
      )}
    </Screen>
  )
}
