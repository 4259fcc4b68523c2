import type { Standing } from '@/domain/accounts/accounts'
import { amountText, paise, unsigned, ZERO } from '@/domain/money'
import type { FormValues, Parsed, Source } from '@/domain/schema/parser'
import type { Party } from '@/domain/schema/parties'
import { SCHEMA } from '@/domain/schema/tables'

/** The old notebook's balance is typed without a sign, and `openingSide` says who owes it. */
export type PartyValues = FormValues<Party> & { openingSide: Exclude<Standing, 'settled'> }

export function partyValues(party: Party): PartyValues {
  const opening = party.openingPaise ?? ZERO
  return {
    ...party,
    openingPaise: opening === 0 ? '' : amountText(unsigned(opening)),
    openingSide: opening < 0 ? 'advance' : 'due',
  }
}

export const blankParty = (id: string): Party => ({
  id,
  name: '',
  phone: null,
  note: null,
  openingPaise: null,
  archived: false,
})

export function parseParty(values: PartyValues, source: Source): Parsed<Party> {
  const parsed = SCHEMA.parties.parse(values, source)
  if (!parsed.ok) return parsed
  const size = parsed.record.openingPaise
  const openingPaise = size ? paise(values.openingSide === 'due' ? size : -size) : null
  return { ok: true, record: { ...parsed.record, openingPaise } }
}
