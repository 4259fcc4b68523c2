import { EntriesScreen } from '@/app/entries/EntriesScreen'
import { EntryFormScreen } from '@/app/entries/EntryFormScreen'
import type { Screens } from '@/app/routes'

export const entriesScreens: Screens = { EntryForm: () => EntryFormScreen, Entries: () => EntriesScreen }
