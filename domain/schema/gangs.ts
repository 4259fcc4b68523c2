import { COMMISSION_BASES } from '@/domain/choices'
import { nested } from '@/domain/schema/defineTable'
import * as field from '@/domain/schema/fields'
import { optional } from '@/domain/schema/fields'
import { Invalid } from '@/domain/schema/parser'

/** What a gang is usually given, beside its leader's daily rate, which is the rate for a head. */
export const gangTerms = {
  /** Where men are paid differently. The daily rate is then the women's. */
  menRatePaise: optional(field.amount),
  commissionPaise: optional(field.amount),
  commissionPer: field.oneOf(COMMISSION_BASES),
  farePaise: optional(field.amount),
}

export const gang = nested(gangTerms)

export type Gang = Exclude<ReturnType<typeof gang>, Invalid>
