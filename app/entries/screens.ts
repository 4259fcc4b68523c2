import { EntriesScreen } from '@/app/entries/EntriesScreen'
import { EntryCategoriesScreen } from '@/app/entries/EntryCategoriesScreen'
import { EntryFormScreen } from '@/app/entries/EntryFormScreen'
import type { Screens } from '@/app/routes'

export const entriesScreens: Screens = {
  EntryCategories: () => EntryCategoriesScreen,
  EntryForm: () => EntryFormScreen,
  Entries: () => EntriesScreen,
}
