import partition from 'lodash/partition'
import type { ReactElement } from 'react'

import { Selector } from '@/components/controls/Selector'
import { fullPlaceLabel, placeOptions } from '@/components/farms/PlaceSelector'
import { SPECIES_LOOKS } from '@/components/icons/looks'
import { pick } from '@/components/overlays/pick'
import type { PickerOption } from '@/components/overlays/PickerSheet'
import { SPECIES, type Species } from '@/domain/choices'
import { animalLink, placeLink, speciesLink } from '@/domain/entries/links'
import { formatQuantity } from '@/domain/numbers'
import type { Link } from '@/domain/schema/entries'
import type { Place } from '@/domain/schema/farms'
import type { Animal } from '@/domain/schema/livestock'
import { useTranslate } from '@/hooks/useLanguage'
import { animalLabel, joined, linkLabel, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

/** The farms with their current crops and the herd come first; old crops and kinds that are not kept come last. */
function linkOptions(t: Translate, directory: Directory, chosen: Link): PickerOption<Link>[] {
  const { usual, others } = placeOptions(t, directory, chosen.species ? null : chosen)
  const animals = directory.animals.filter(({ id, status }) => status === 'active' || id === chosen.animalId)
  const [kept, notKept] = partition(SPECIES, (species) => animals.some((animal) => animal.species === species))

  const ofPlace = (option: PickerOption<Place>): PickerOption<Link> => ({ ...option, value: placeLink(option.value) })
  const ofSpecies = (species: Species): PickerOption<Link> => ({
    ...SPECIES_LOOKS[species],
    value: speciesLink(species),
    label: t(`species.${species}`),
    caption: t('money.wholeSpecies'),
    chosen: chosen.species === species && chosen.animalId === null,
  })
  const ofAnimal = (animal: Animal): PickerOption<Link> => ({
    ...SPECIES_LOOKS[animal.species],
    value: animalLink(animal),
    label: animalLabel(t, animal),
    caption: joined(
      t(`species.${animal.species}`),
      animal.breed,
      animal.count > 1 && t('livestock.group', { heads: formatQuantity(animal.count) }),
    ),
    chosen: chosen.animalId === animal.id,
  })
  return [
    ...usual.map(ofPlace),
    ...kept.map(ofSpecies),
    ...animals.map(ofAnimal),
    ...notKept.map(ofSpecies),
    ...others.map(ofPlace),
  ]
}

interface LinkSelectorProps {
  directory: Directory
  value: Link
  onChange: (link: Link) => void
}

/** What an entry is for: no farm, a farm and its crop, an animal, or a whole species. */
export function LinkSelector({ directory, value, onChange }: LinkSelectorProps): ReactElement {
  const t = useTranslate()
  const label = t('money.link')
  async function choose(): Promise<void> {
    const picked = await pick({ title: label, options: linkOptions(t, directory, value) })
    if (picked) onChange(picked.value)
  }
  return (
    <Selector
      testID="link"
      label={label}
      value={value.species ? linkLabel(t, directory, value) : fullPlaceLabel(t, directory, value)}
      icon={value.species ? SPECIES_LOOKS[value.species].icon : 'place'}
      onPress={choose}
    />
  )
}
