import type { Category, EntryKind, Species } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { paise, type Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { Entry } from '@/domain/schema/entries'

/** An expense counts below zero. */
export function signedAmount({ kind, amountPaise }: Pick<Entry, 'kind' | 'amountPaise'>): Paise {
  return paise(kind === 'expense' ? -amountPaise : amountPaise)
}

/** One word of a search, with everything that it could mean. An entry needs to match only one meaning. */
export interface SearchTerm {
  inNote: string
  amountPaise: Paise | null
  category: readonly Category[]
  species: readonly Species[]
  farmId: readonly string[]
  cropCycleId: readonly string[]
  animalId: readonly string[]
}

/** Each given field narrows the entries, as does each term of the search. */
export interface EntryFilter {
  period?: Period
  kind?: EntryKind
  category?: Category
  farmId?: string
  animalId?: string
  search?: readonly SearchTerm[]
}

/** The entries, each day's under its date. */
export function underDays(entries: readonly Entry[]): (Day | Entry)[] {
  return entries.flatMap((entry, index) => (entry.date === entries[index - 1]?.date ? [entry] : [entry.date, entry]))
}
