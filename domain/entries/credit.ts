import type { PaymentMode } from '@/domain/choices'
import type { Bill, SpotPayment } from '@/domain/entries/bills'
import { amountText } from '@/domain/money'
import * as field from '@/domain/schema/fields'
import { Invalid, type Problems, type Source } from '@/domain/schema/parser'

/** The "On credit" part of a form. */
export interface CreditValues {
  partyId: string | null
  /** What was paid or received on the spot. */
  spotPaise: string
  spotMode: PaymentMode
}

export const NO_CREDIT: CreditValues = { partyId: null, spotPaise: '', spotMode: 'cash' }

export function creditValuesOf({ entry, spot }: Bill): CreditValues {
  return { partyId: entry.partyId, spotPaise: amountText(spot?.amountPaise ?? null), spotMode: spot?.mode ?? 'cash' }
}

type ParsedSpot = { ok: true; spot: SpotPayment | null } | { ok: false; problems: Problems<CreditValues> }

/** Nothing typed, or 0, means that the whole bill is on credit. */
export function parseSpot({ partyId, spotPaise, spotMode }: CreditValues, source: Source): ParsedSpot {
  const amountPaise = partyId === null ? null : field.optional(field.amount)(spotPaise, source)
  if (!(amountPaise instanceof Invalid)) return { ok: true, spot: amountPaise && { amountPaise, mode: spotMode } }
  return amountPaise.problem === 'zero'
    ? { ok: true, spot: null }
    : { ok: false, problems: { spotPaise: amountPaise.problem } }
}
