import { EntriesScreen } from '@/app/money/EntriesScreen'
import { EntryFormScreen } from '@/app/money/EntryFormScreen'
import type { Screens } from '@/app/routes'

export const moneyScreens: Screens = { EntryForm: () => EntryFormScreen, Entries: () => EntriesScreen }
