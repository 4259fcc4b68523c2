import { SPECIES } from '@/domain/choices'
import { allCategories } from '@/domain/entries/categories'
import type { SearchTerm } from '@/domain/entries/entries'
import { parseAmount } from '@/domain/money'
import { nameKey, nameMatches } from '@/domain/names'
import { animalLabel, categoryLabel, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

/** Reads a search word by word, against the names that the farmer sees. An amount such as `Rs 1 lakh` is one word. */
export function searchTerms(t: Translate, directory: Directory, text: string): SearchTerm[] {
  const words = parseAmount(text).ok ? [text.trim()] : text.split(/\s+/).filter((word) => nameKey(word) !== '')
  return words.map((word) => {
    const amount = parseAmount(word)
    const named = <Row extends { id: string }>(rows: readonly Row[], nameOf: (row: Row) => string): string[] =>
      rows.filter((row) => nameMatches(nameOf(row), word)).map(({ id }) => id)
    return {
      inNote: word,
      amountPaise: amount.ok ? amount.paise : null,
      category: allCategories(directory.entryCategories).filter((category) =>
        nameMatches(categoryLabel(t, directory, category), word),
      ),
      species: SPECIES.filter((species) => nameMatches(t(`species.${species}`), word)),
      farmId: named(directory.farms, (farm) => farm.name),
      cropCycleId: named(directory.cropCycles, (cycle) => cycle.crop),
      animalId: named(directory.animals, (animal) => animalLabel(t, animal)),
    }
  })
}
