import type { Category, EntryKind, Species } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { categoryScope, offeredCategories, type CategoryFacts } from '@/domain/entries/categories'
import type { FirstLink } from '@/domain/entries/firstLink'
import { amountText, paise, type Paise } from '@/domain/money'
import { quantityText } from '@/domain/numbers'
import type { Period } from '@/domain/periods'
import type { Entry } from '@/domain/schema/entries'
import type { FormValues } from '@/domain/schema/parser'

export type EntryValues = FormValues<Entry> & Pick<FirstLink, 'appChoseCrop'>

/** Applies a change of kind or link. A category that no longer fits is dropped, and nothing else. */
export function refit(values: EntryValues, change: Partial<EntryValues>, facts: CategoryFacts): EntryValues {
  const next = { ...values, ...change }
  if (next.kind === values.kind && categoryScope(next.scope) === categoryScope(values.scope)) return next
  const fits = next.category !== null && offeredCategories(facts, next.scope, next.kind).includes(next.category)
  return fits ? next : { ...next, category: null }
}

export function valuesOf(entry: Entry): EntryValues {
  const quantity = quantityText(entry.quantity)
  return { ...entry, amountPaise: amountText(entry.amountPaise), quantity, note: entry.note ?? '', appChoseCrop: false }
}

export function blankValues(
  start: Pick<EntryValues, 'id' | 'kind' | 'date' | 'createdAt'>,
  { link, appChoseCrop }: FirstLink,
): EntryValues {
  return {
    ...start,
    ...link,
    appChoseCrop,
    category: null,
    amountPaise: '',
    quantity: '',
    unit: null,
    note: '',
    partyId: null,
    billId: null,
  }
}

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
