import { defineTable, type RowOf } from '@/domain/schema/defineTable'
import * as field from '@/domain/schema/fields'

export const workCategories = defineTable('workCategories', { name: field.name, archived: field.flag })

export type WorkCategory = RowOf<typeof workCategories>
