import { ANIMAL_STATUSES, SEXES, SPECIES } from '@/domain/choices'
import { defineTable, nested, type RowOf } from '@/domain/schema/defineTable'
import * as field from '@/domain/schema/fields'
import { optional } from '@/domain/schema/fields'

/** One animal, a group with a head count, or a part of a group that was sold or died. */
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
    /** The group that these heads left. A record whose group is not in the book stands by itself. */
    groupId: optional(field.id),
    /** The entries of its purchase and its sale, when they are not the first purchase and last sale that name it. */
    tradeIds: optional(nested({ purchase: optional(field.id), sale: optional(field.id) })),
  },
  {
    together: ({ acquiredDate, statusDate }, { from }) =>
      from === 'form' && acquiredDate && statusDate && statusDate < acquiredDate
        ? { statusDate: 'endBeforeStart' }
        : null,
  },
)

export type Animal = RowOf<typeof animals>

export type TradeIds = NonNullable<Animal['tradeIds']>
