import type { CategoryTable } from '@/components/categories/CategoryNameDialog'
import type { EntryCategory } from '@/domain/schema/entryCategories'
import { SCHEMA } from '@/domain/schema/tables'
import { archiveEntryCategory, findEntryNamesake, saveEntryCategory } from '@/services/entries/categories'

export const ENTRY_CATEGORIES: CategoryTable<EntryCategory> = {
  words: 'money.categories',
  parse: SCHEMA.entryCategories.parse,
  label: (_, { name }) => name,
  findNamesake: findEntryNamesake,
  save: saveEntryCategory,
  archive: archiveEntryCategory,
}
