import { ATTENDANCE_STATUSES } from '@/domain/choices'
import { defineTable, nested, refersTo, type RowOf } from '@/domain/schema/defineTable'
import { placeFields } from '@/domain/schema/farms'
import * as field from '@/domain/schema/fields'
import { optional } from '@/domain/schema/fields'
import { workCategories } from '@/domain/schema/workCategories'
import { workers } from '@/domain/schema/workers'

export const attendance = defineTable(
  'attendance',
  {
    workerId: refersTo(workers),
    date: field.pastDay,
    categoryId: refersTo(workCategories),
    status: field.oneOf(ATTENDANCE_STATUSES),
    ...placeFields,
    /** That day's own wage, in place of the worker's rate. */
    ratePaise: optional(field.amount),
    /** The work of a present day's other half. It takes no place or wage from the first. */
    second: optional(
      nested({ categoryId: refersTo(workCategories), ...placeFields, ratePaise: optional(field.amount) }),
    ),
  },
  {
    unique: ['date', 'workerId'],
    storedByUnique: true,
    isOnlyFiled: ({ status }) => status === 'absent',
    together: ({ status, second }) => (second && status && status !== 'present' ? { second: 'badValue' } : null),
  },
)

export type Attendance = RowOf<typeof attendance>
