import partition from 'lodash/partition'
import type { ReactElement } from 'react'

import { Selector } from '@/components/controls/Selector'
import { fullPlaceLabel, placeOptions } from '@/components/farms/PlaceSelector'
import { SPECIES_LOOKS } from '@/components/icons/looks'
import { animalOption } from '@/components/livestock/animalOption'
import { pick } from '@/components/overlays/pick'
import type { PickerOption } from '@/components/overlays/PickerSheet'
import { SPECIES, type Species } from '@/domain/choices'
import { animalLink, placeLink, speciesLink } from '@/domain/entries/links'
import type { Link } from '@/domain/schema/entries'
import type { Place } from '@/domain/schema/farms'
import type { Animal } from '@/domain/schema/livestock'
import { useTranslate } from '@/hooks/useLanguage'
import { animalLabel, linkLabel, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

/** An animal with no name or tag goes by its species, so the species as a whole then has to say that it means them all. */
function speciesLabel(t: Translate, species: Species, { animals }: Directory): string {
  const name = t(`species.${species}`)
  const isTaken = animals.some((animal) => animal.species === species && animalLabel(t, animal) === name)
  return isTaken ? t('livestock.allOf', { species: name }) : name
}

function chosenLabel(t: Translate, directory: Directory, link: Link): string {
  if (!link.species) return fullPlaceLabel(t, directory, link)
  return link.animalId ? linkLabel(t, directory, link) : speciesLabel(t, link.species, directory)
}

/** Open crops and kept animals come first; then the farms and their other crops; last, the species that are not kept. */
function linkOptions(t: Translate, directory: Directory, chosen: Link): PickerOption<Link>[] {
  const { usual, others } = placeOptions(t, directory, chosen.species ? null : chosen)
  const animals = directory.animals.filter(({ id, status }) => status === 'active' || id === chosen.animalId)
  const [kept, notKept] = partition(SPECIES, (species) => animals.some((animal) => animal.species === species))

  const ofPlace = (option: PickerOption<Place>): PickerOption<Link> => ({ ...option, value: placeLink(option.value) })
  const ofSpecies = (species: Species): PickerOption<Link> => ({
    ...SPECIES_LOOKS[species],
    value: speciesLink(species),
    label: speciesLabel(t, species, directory),
    caption: t('money.wholeSpecies'),
    chosen: chosen.species === species && chosen.animalId === null,
  })
  const ofAnimal = (animal: Animal): PickerOption<Link> => ({
    ...animalOption(t, animal),
    value: animalLink(animal),
    chosen: chosen.animalId === animal.id,
  })
  return [
    ...usual.map(ofPlace),
    ...kept.map(ofSpecies),
    ...animals.map(ofAnimal),
    ...others.map(ofPlace),
    ...notKept.map(ofSpecies),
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
      short
      testID="link"
      label={label}
      value={chosenLabel(t, directory, value)}
      icon={value.species ? SPECIES_LOOKS[value.species].icon : 'place'}
      onPress={choose}
    />
  )
}
