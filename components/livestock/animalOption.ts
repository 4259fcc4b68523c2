import { SPECIES_LOOKS } from '@/components/icons/looks'
import type { PickerOption } from '@/components/overlays/PickerSheet'
import { formatQuantity } from '@/domain/numbers'
import type { Animal } from '@/domain/schema/livestock'
import { animalLabel, joined } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

/** An animal or group as a picker lists it. */
export function animalOption(t: Translate, animal: Animal): Omit<PickerOption<never>, 'value'> {
  const { species, name, tag, breed, count } = animal
  return {
    ...SPECIES_LOOKS[species],
    label: animalLabel(t, animal),
    caption: joined(
      (name ?? tag) !== null && t(`species.${species}`),
      breed,
      count > 1 && t('livestock.group', { heads: formatQuantity(count) }),
    ),
  }
}
