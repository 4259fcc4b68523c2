import type { Book } from '@/db/engine/book'
import { save, type Receipt } from '@/db/engine/changes'
import type { Reader } from '@/db/engine/reader'
import { LANGUAGES, SEEDED_WORK, type Language } from '@/domain/choices'
import { nameKey } from '@/domain/names'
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

function namesake(categories: readonly WorkCategory[], category: WorkCategory): WorkCategory | undefined {
  const keys = keysOf(category)
  return categories.find((other) => other.id !== category.id && keysOf(other).some((key) => keys.includes(key)))
}

interface AddedWork {
  id: string
  how: 'added' | 'alreadyListed' | 'broughtBack'
}

/** A name that is already known gives that category, and brings it back if it was archived. */
export async function addWorkCategory(book: Book, category: WorkCategory): Promise<AddedWork> {
  let added: AddedWork = { id: category.id, how: 'added' }
  await book.commit(async (db) => {
    const known = namesake(await readWorkCategories(db), category)
    if (known) added = { id: known.id, how: known.archived ? 'broughtBack' : 'alreadyListed' }
    return [save('workCategories', { ...(known ?? category), archived: false })]
  })
  return added
}

/** A seeded category that is given its own name, as `language` shows it, goes on following the language. */
function named(category: WorkCategory, language: Language): WorkCategory {
  if (!Object.keys(SEEDED_WORK).includes(category.id)) return category
  const seeded = { ...category, name: SEEDED_WORK[category.id as keyof typeof SEEDED_WORK] }
  return workLabel(translator(language), seeded) === category.name ? seeded : category
}

/** Null, with nothing changed, when another category has that name. */
export async function renameWorkCategory(
  book: Book,
  category: WorkCategory,
  language: Language,
): Promise<Receipt | null> {
  const renamed = named(category, language)
  let taken = false
  const receipt = await book.commit(async (db) => {
    taken = namesake(await readWorkCategories(db), renamed) !== undefined
    return taken ? [] : [save('workCategories', renamed)]
  })
  return taken ? null : receipt
}

export function archiveWorkCategory(book: Book, category: WorkCategory, archived: boolean): Promise<Receipt> {
  return book.commit([save('workCategories', { ...category, archived })])
}
