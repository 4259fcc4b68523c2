import { save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { SEEDED_WORK, type Language } from '@/domain/choices'
import { refuse } from '@/domain/refusals'
import type { WorkCategory } from '@/domain/schema/workCategories'
import type { Pay } from '@/domain/work/crews'
import { workLabel } from '@/i18n/labels'
import { translator } from '@/i18n/translator'
import { NAME_TAKEN, namesakeAmong } from '@/services/namedCategories'

export function readWorkCategories(db: Reader): Promise<readonly WorkCategory[]> {
  return db.list('workCategories')
}

export async function findNamesake(db: Reader, category: WorkCategory): Promise<WorkCategory | undefined> {
  return namesakeAmong(await readWorkCategories(db), category, workLabel)
}

/** A seeded category that is given its own name, as `language` shows it, goes on following the language. */
function named(category: WorkCategory, language: Language): WorkCategory {
  if (!Object.keys(SEEDED_WORK).includes(category.id)) return category
  const seeded = { ...category, name: SEEDED_WORK[category.id as keyof typeof SEEDED_WORK], renamed: null }
  if (workLabel(translator(language), seeded) === category.name) return seeded
  return { ...category, renamed: category.name === seeded.name || null }
}

/** Adds or renames a category, unless another has that name. */
export function saveWorkCategory(category: WorkCategory, language: Language): Plan {
  const record = named(category, language)
  return async (db) => ((await findNamesake(db, record)) ? NAME_TAKEN : [save('workCategories', record)])
}

export function archiveWorkCategory(category: WorkCategory, archived: boolean): Plan {
  return [save('workCategories', { ...category, archived })]
}

/** Saved days keep what they were given. */
export function saveUsualPay(categoryId: string, pay: Pay): Plan {
  return async (db) => {
    const category = await db.get('workCategories', categoryId)
    return category
      ? [save('workCategories', { ...category, ...pay })]
      : refuse({ cause: 'gone', table: 'workCategories' })
  }
}
