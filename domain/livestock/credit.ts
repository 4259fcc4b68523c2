import type { SpotPayment } from '@/domain/entries/bills'
import { parseSpot, type CreditValues } from '@/domain/entries/credit'
import type { Parsed, Problems, Source } from '@/domain/schema/parser'

/** Whose account a purchase or sale is on, and what changed hands at once. */
export interface CreditTerms {
  partyId: string | null
  spot: SpotPayment | null
}

export type ParsedWithCredit<Row> =
  { ok: true; record: Row & CreditTerms } | { ok: false; problems: Problems<Row> & Problems<CreditValues> }

/** Adds the "On credit" part to what the rest of a form gave. */
export function withCredit<Row>(parsed: Parsed<Row>, values: CreditValues, source: Source): ParsedWithCredit<Row> {
  const credit = parseSpot(values, source)
  if (parsed.ok && credit.ok)
    return { ok: true, record: { ...parsed.record, partyId: values.partyId, spot: credit.spot } }
  return {
    ok: false,
    problems: { ...(parsed.ok ? {} : parsed.problems), ...(credit.ok ? {} : credit.problems) } as Problems<Row> &
      Problems<CreditValues>,
  }
}
