import { DayBookScreen } from '@/app/entries/DayBookScreen'
import { EntryCategoriesScreen } from '@/app/entries/EntryCategoriesScreen'
import { EntryFormScreen } from '@/app/entries/EntryFormScreen'
import type { Screens } from '@/app/routes'

export const entriesScreens: Screens = {
  EntryCategories: () => EntryCategoriesScreen,
  EntryForm: () => EntryFormScreen,
  DayBook: () => DayBookScreen,
}
