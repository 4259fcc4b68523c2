import { save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { LANGUAGES, SEEDED_WORK, type Language } from '@/domain/choices'
import { nameKey } from '@/domain/names'
import { refuse } from '@/domain/refusals'
import type { WorkCategory } from '@/domain/schema/workCategories'
import { workLabel } from '@/i18n/labels'
import { translator } from '@/i18n/translator'

export function readWorkCategories(db: Reader): Promise<readonly WorkCategory[]> {
  return db.list('workCategories')
}

/** A seeded category answers to its name in every language. */
function keysOf(category: WorkCategory): string[] {
  return LANGUAGES.map((language) => nameKey(workLabel(translator(language), category)))
}

/** Another category that has this one's name, archived or not. */
export async function findNamesake(db: Reader, category: WorkCategory): Promise<WorkCategory | undefined> {
  const keys = keysOf(category)
  const categories = await readWorkCategories(db)
  return categories.find((other) => other.id !== category.id && keysOf(other).some((key) => keys.includes(key)))
}

/** A seeded category that is given its own name, as `language` shows it, goes on following the language. */
function named(category: WorkCategory, language: Language): WorkCategory {
  if (!Object.keys(SEEDED_WORK).includes(category.id)) return category
  const seeded = { ...category, name: SEEDED_WORK[category.id as keyof typeof SEEDED_WORK] }
  return workLabel(translator(language), seeded) === category.name ? seeded : category
}

/** Adds or renames a category, unless another has that name. */
export function saveWorkCategory(category: WorkCategory, language: Language): Plan {
  const record = named(category, language)
  return async (db) =>
    (await findNamesake(db, record))
      ? refuse({ cause: 'badFields', problems: { name: 'nameTaken' } })
      : [save('workCategories', record)]
}

export function archiveWorkCategory(category: WorkCategory, archived: boolean): Plan {
  return [save('workCategories', { ...category, archived })]
}
