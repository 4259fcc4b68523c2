import { askCategoryName, type CategoryTable } from '@/components/categories/CategoryNameDialog'
import { SCHEMA } from '@/domain/schema/tables'
import type { WorkCategory } from '@/domain/schema/workCategories'
import { workLabel } from '@/i18n/labels'
import { archiveWorkCategory, findNamesake, saveWorkCategory } from '@/services/work/workCategories'

export const WORK_CATEGORIES: CategoryTable<WorkCategory> = {
  words: 'attendance.work',
  parse: SCHEMA.workCategories.parse,
  label: workLabel,
  findNamesake,
  save: saveWorkCategory,
  archive: archiveWorkCategory,
}

/** Adds a category, or renames the one given. Resolves to its id, or null when the farmer backs out. */
export function askWorkName(category?: WorkCategory): Promise<string | null> {
  return askCategoryName({ table: WORK_CATEGORIES, category })
}
