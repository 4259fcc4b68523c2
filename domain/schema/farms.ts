import { AREA_UNITS, CROP_STATUSES, SEASONS, YIELD_UNITS } from '@/domain/choices'
import { defineTable, refersTo, type RowOf } from '@/domain/schema/defineTable'
import * as field from '@/domain/schema/fields'
import { optional } from '@/domain/schema/fields'

export const farms = defineTable('farms', {
  name: field.name,
  area: field.quantity,
  areaUnit: field.oneOf(AREA_UNITS),
  note: optional(field.note),
  archived: field.flag,
  createdAt: field.moment,
})

export type Farm = RowOf<typeof farms>

/** One crop on one farm in one season. */
export const cropCycles = defineTable('cropCycles', {
  farmId: refersTo(farms),
  crop: field.name,
  variety: optional(field.name),
  season: field.oneOf(SEASONS),
  year: field.year,
  /** Given when the crop takes only a part of its farm. */
  area: optional(field.quantity),
  areaUnit: optional(field.oneOf(AREA_UNITS)),
  sowingDate: optional(field.pastDay),
  expectedYield: optional(field.orZero(field.quantity)),
  actualYield: optional(field.orZero(field.quantity)),
  yieldUnit: field.oneOf(YIELD_UNITS),
  status: field.oneOf(CROP_STATUSES),
})

export type CropCycle = RowOf<typeof cropCycles>

/** Where money was spent or work was done. A crop always comes with its farm. */
export interface Place {
  farmId: string | null
  cropCycleId: string | null
}

export const NO_PLACE: Place = { farmId: null, cropCycleId: null }

export const placeFields = { farmId: optional(refersTo(farms)), cropCycleId: optional(refersTo(cropCycles, 'farmId')) }
