import { save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { selectLastSales, tallyCategoryUses } from '@/db/queries/entries/categoryUses'
import { allCategories, type CategoryFacts } from '@/domain/entries/categories'
import type { EntryCategory } from '@/domain/schema/entryCategories'
import { categoryLabel } from '@/i18n/labels'
import { NAME_TAKEN, namesakeAmong } from '@/services/namedCategories'

export function readEntryCategories(db: Reader): Promise<readonly EntryCategory[]> {
  return db.list('entryCategories')
}

export async function readCategoryFacts(db: Reader): Promise<CategoryFacts> {
  const [own, uses, lastSales] = await Promise.all([
    readEntryCategories(db),
    tallyCategoryUses(db),
    selectLastSales(db),
  ])
  return { own, uses, lastSales }
}

/** Two categories of one kind never share a name, whatever their scopes, since a report lists them together. */
export async function findEntryNamesake(db: Reader, category: EntryCategory): Promise<EntryCategory | undefined> {
  const own = (await readEntryCategories(db)).filter(({ kind }) => kind === category.kind)
  const seeded = allCategories([], category.kind).map((id) => ({ ...category, id, archived: false }))
  return namesakeAmong([...own, ...seeded], category, (t, one) => categoryLabel(t, { entryCategories: [one] }, one.id))
}

/** Adds or renames a category, unless another has that name. */
export function saveEntryCategory(category: EntryCategory): Plan {
  return async (db) => ((await findEntryNamesake(db, category)) ? NAME_TAKEN : [save('entryCategories', category)])
}

export function archiveEntryCategory(category: EntryCategory, archived: boolean): Plan {
  return category.archived === archived ? [] : [save('entryCategories', { ...category, archived })]
}
