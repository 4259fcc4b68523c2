import { ANIMAL_STATUSES, SEXES, SPECIES } from '@/domain/choices'
import { defineTable, type RowOf } from '@/domain/schema/defineTable'
import * as field from '@/domain/schema/fields'
import { optional } from '@/domain/schema/fields'

/** One animal, or a group with a head count. */
export const animals = defineTable(
  'animals',
  {
    species: field.oneOf(SPECIES),
    tag: optional(field.name),
    name: optional(field.name),
    count: field.count,
    breed: optional(field.name),
    sex: field.oneOf(SEXES),
    acquiredDate: optional(field.pastDay),
    purchasePaise: optional(field.amount),
    status: field.oneOf(ANIMAL_STATUSES),
    statusDate: optional(field.pastDay),
    notes: optional(field.note),
  },
  {
    together: ({ acquiredDate, statusDate }, { from }) =>
      from === 'form' && acquiredDate && statusDate && statusDate < acquiredDate
        ? { statusDate: 'endBeforeStart' }
        : null,
  },
)

export type Animal = RowOf<typeof animals>
