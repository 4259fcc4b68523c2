import { LANGUAGES } from '@/domain/choices'
import { nameKey } from '@/domain/names'
import { refuse } from '@/domain/refusals'
import { translator, type Translate } from '@/i18n/translator'

/** What a work category and an entry category have in common. */
export interface NamedCategory {
  id: string
  name: string
  archived: boolean
}

/** Another of `categories` that has this one's name, archived or not. A seeded one answers to its name in every language. */
export function namesakeAmong<Row extends NamedCategory>(
  categories: readonly Row[],
  category: Row,
  labelOf: (t: Translate, category: Row) => string,
): Row | undefined {
  const keysOf = (one: Row): string[] => LANGUAGES.map((language) => nameKey(labelOf(translator(language), one)))
  const keys = keysOf(category)
  return categories.find((other) => other.id !== category.id && keysOf(other).some((key) => keys.includes(key)))
}

export const NAME_TAKEN = refuse({ cause: 'badFields', problems: { name: 'nameTaken' } })
