import type { Day, Moment } from '@/domain/days'
import { NO_CREDIT, type CreditValues } from '@/domain/entries/credit'
import { withCredit, type CreditTerms, type ParsedWithCredit } from '@/domain/livestock/credit'
import { DEPARTURES, type Departure } from '@/domain/livestock/history'
import type { Paise } from '@/domain/money'
import * as field from '@/domain/schema/fields'
import { recordParser, type FormValues, type Source } from '@/domain/schema/parser'

/** A sale or death as its form gives it. Version 1's drafts hold these same fields. */
interface DepartureFields {
  animalId: string
  status: Departure['status']
  count: number
  date: Day
  salePaise: Paise | null
  /** The departure's own id. */
  partId: string
  saleId: string
  createdAt: Moment
}

export type DepartureValues = FormValues<DepartureFields> & CreditValues
export type DepartureInput = DepartureFields & CreditTerms

const parseFields = recordParser<DepartureFields>({
  animalId: field.id,
  status: field.oneOf(DEPARTURES),
  count: field.count,
  date: field.pastDay,
  salePaise: field.optional(field.amount),
  partId: field.id,
  saleId: field.id,
  createdAt: field.moment,
})

/** A death has no price or buyer, whatever was typed before it was chosen. A sale on credit needs its price. */
export function parseDeparture(typed: DepartureValues, source: Source): ParsedWithCredit<DepartureFields> {
  const values = typed.status === 'sold' ? typed : { ...typed, ...NO_CREDIT, salePaise: '' }
  const parsed = withCredit(parseFields(values, source), values, source)
  const lacksPrice = parsed.ok && parsed.record.partyId !== null && parsed.record.salePaise === null
  return lacksPrice ? { ok: false, problems: { salePaise: 'required' } } : parsed
}
