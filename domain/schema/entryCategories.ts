import { CATEGORY_SCOPES, ENTRY_KINDS } from '@/domain/choices'
import { defineTable, type RowOf } from '@/domain/schema/defineTable'
import * as field from '@/domain/schema/fields'

/** The categories of income and expense that the farmer has added. The seeded ones need no row. */
export const entryCategories = defineTable(
  'entryCategories',
  { name: field.name, kind: field.oneOf(ENTRY_KINDS), scope: field.oneOf(CATEGORY_SCOPES), archived: field.flag },
  { since: 2, mayBeMissing: true },
)

export type EntryCategory = RowOf<typeof entryCategories>
