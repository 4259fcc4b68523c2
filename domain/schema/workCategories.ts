import { defineTable, type RowOf } from '@/domain/schema/defineTable'
import * as field from '@/domain/schema/fields'
import { optional } from '@/domain/schema/fields'

export const workCategories = defineTable(
  'workCategories',
  {
    name: field.name,
    /** A seeded category was renamed to its own English name, and so no longer follows the language. */
    renamed: optional(field.flag),
    /** The usual pay for one `unit`, or without a unit for a day. Null means each worker's own rate. */
    ratePaise: optional(field.amount),
    unit: optional(field.name),
    archived: field.flag,
  },
  { together: ({ unit, ratePaise }) => (unit && ratePaise === null ? { ratePaise: 'required' } : null) },
)

export type WorkCategory = RowOf<typeof workCategories>
