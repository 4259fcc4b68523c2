import { useNavigation } from '@react-navigation/native'
import sumBy from 'lodash/sumBy'
import { memo, useDeferredValue, useMemo, type ReactElement } from 'react'

import { ShortNetCard } from '@/app/livestock/NetCard'
import { Touch } from '@/components/controls/Touch'
import { useNameSearch, type NameSearch } from '@/components/controls/useNameSearch'
import { SPECIES_LOOKS } from '@/components/icons/looks'
import { EmptyState } from '@/components/layout/EmptyState'
import { List } from '@/components/layout/List'
import { Row } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { Heading } from '@/components/text/Heading'
import { Txt } from '@/components/text/Txt'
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

function itemsOf(t: Translate, { kept, gone }: Pick<Herd, 'kept' | 'gone'>, matches: NameSearch['matches']): Item[] {
  const isFound = (animal: Animal): boolean =>
    matches?.(joined(animalLabel(t, animal), t(`species.${animal.species}`), animal.breed)) ?? true
  const under = (heading: string, animals: Animal[]): Item[] => {
    const found = animals.filter(isFound)
    return found.length > 0 ? [heading, ...found] : []
  }
  return [
    ...kept.flatMap(({ species, heads, animals }) =>
      under(joined(t(`species.${species}`), formatQuantity(heads)), animals),
    ),
    ...under(t('livestock.gone'), gone),
  ]
}

const AnimalRow = memo(function AnimalRow({ animal }: { animal: Animal }): ReactElement {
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
      dense
      title={animalLabel(t, animal)}
      caption={caption}
      icon={icon}
      tone={status === 'active' ? tone : 'slate'}
      testID="animal-row"
      onPress={() => navigation.navigate('Animal', { id })}
    />
  )
})

const keyOf = (item: Item): string => (typeof item === 'string' ? `heading ${item}` : `animal ${item.id}`)

const draw = ({ item }: { item: Item }): ReactElement =>
  typeof item === 'string' ? <Heading title={item} /> : <AnimalRow animal={item} />

export function LivestockScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const herd = useQuery(readHerd, monthAround(useToday()))
  const listed = herd ? sumBy(herd.kept, ({ animals }) => animals.length) + herd.gone.length : 0
  const search = useNameSearch(listed)
  const sought = useDeferredValue(search.matches)
  const items = useMemo(() => (herd ? itemsOf(t, herd, sought) : []), [t, herd, sought])
  const add = { label: t('livestock.add'), onPress: () => navigation.navigate('AnimalForm') }
  const isEmpty = listed === 0

  function showThisMonth(): void {
    setLivestockPeriod(null)
    navigation.navigate('LivestockResult')
  }

  // A search hides it, so that what is found shows above the keyboard.
  const header = herd && !search.box && (
    <>
      {isEmpty && <EmptyState icon="cow" title={t('livestock.none')} message={t('livestock.noneHelp')} action={add} />}
      {/* An entry may name just a species, so there can be money with no animal listed. */}
      {(!isEmpty || herd.totals.incomePaise > 0 || herd.totals.expensePaise > 0) && (
        <Touch onPress={showThisMonth}>
          <ShortNetCard
            label={t(herd.totals.netPaise < 0 ? 'livestock.lossThisMonth' : 'livestock.netThisMonth')}
            totals={herd.totals}
            testID="herd-net"
          />
        </Touch>
      )}
      <Row dense icon="reports" title={t('livestock.result')} onPress={() => navigation.navigate('LivestockResult')} />
    </>
  )
  return (
    <Screen
      tab
      title={t('tabs.Livestock')}
      titleControl={search.box}
      actions={search.actions}
      accent="terracotta"
      add={isEmpty ? undefined : add}
      scroll={false}
      testID={herd && 'livestock-ready'}
    >
      {herd && (
        <List
          dense
          initialNumToRender={8}
          data={items}
          keyExtractor={keyOf}
          header={header}
          renderItem={draw}
          ListEmptyComponent={
            isEmpty ? null : (
              <Txt variant="caption" align="center">
                {t('common.noMatches')}
              </Txt>
            )
          }
        />
      )}
    </Screen>
  )
}
