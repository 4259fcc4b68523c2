import { ENTRY_KINDS, isOneOf, SCOPES, SEEDED_CATEGORIES, SPECIES } from '@/domain/choices'
import { allCategories } from '@/domain/entries/categories'
import { defineTable, refersTo, refersToOrIs, type RowOf } from '@/domain/schema/defineTable'
import { entryCategories } from '@/domain/schema/entryCategories'
import { placeFields } from '@/domain/schema/farms'
import * as field from '@/domain/schema/fields'
import { optional } from '@/domain/schema/fields'
import { animals } from '@/domain/schema/livestock'
import { parties } from '@/domain/schema/parties'

/** Income and expense entries, under the name that the backup format gives them. */
export const transactions = defineTable(
  'transactions',
  {
    kind: field.oneOf(ENTRY_KINDS),
    amountPaise: field.amount,
    category: refersToOrIs(entryCategories, SEEDED_CATEGORIES),
    date: field.pastDay,
    scope: field.oneOf(SCOPES),
    ...placeFields,
    animalId: optional(refersTo(animals, 'species')),
    species: optional(field.oneOf(SPECIES)),
    quantity: optional(field.quantity),
    unit: optional(field.name),
    /** For one unit. A shared bill's entries each hold the rate of the whole. */
    ratePaise: optional(field.amount),
    note: optional(field.note),
    /** The account that the entry is on. Without one, its money changed hands at once. */
    partyId: optional(refersTo(parties)),
    /** Shared by the entries and payments that make up one bill. */
    billId: optional(field.id),
    createdAt: field.moment,
  },
  {
    together: ({ scope, kind, category, species, animalId, farmId, cropCycleId }, { from }) => {
      if (scope === 'livestock' && species === null && animalId === null) return { species: 'notChosen' }
      if (scope === 'crop' && farmId === null && cropCycleId === null) return { farmId: 'notChosen' }
      if (from !== 'form' || !kind || !isOneOf(SEEDED_CATEGORIES, category)) return null
      return allCategories([], kind).includes(category) ? null : { category: 'notChosen' }
    },
  },
)

export type Entry = RowOf<typeof transactions>

/** What an entry is for. An animal always comes with its species. */
export type Link = Pick<Entry, 'scope' | 'farmId' | 'cropCycleId' | 'animalId' | 'species'>
