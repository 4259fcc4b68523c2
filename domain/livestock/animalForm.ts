import { draftOf, type DraftScope } from '@/domain/drafts'
import type { Bill } from '@/domain/entries/bills'
import { creditValuesOf, NO_CREDIT, type CreditValues } from '@/domain/entries/credit'
import { withCredit, type ParsedWithCredit } from '@/domain/livestock/credit'
import type { AnimalHistory } from '@/domain/livestock/history'
import { profileOf } from '@/domain/livestock/profile'
import { amountText } from '@/domain/money'
import type { Animal } from '@/domain/schema/livestock'
import type { FormValues, Source } from '@/domain/schema/parser'
import { namedBy } from '@/domain/schema/references'
import { SCHEMA } from '@/domain/schema/tables'

export interface AnimalValues extends FormValues<Animal>, CreditValues {
  /** The price is an expense, or is to become one under `purchaseId`. */
  recordPurchase: boolean
  purchaseId: string
}

const NEW_ANIMAL = {
  species: 'cow',
  name: null,
  tag: null,
  count: 1,
  breed: null,
  sex: 'unknown',
  acquiredDate: null,
  purchasePaise: null,
  status: 'active',
  statusDate: null,
  notes: null,
  groupId: null,
  tradeIds: null,
} as const

/** `bill` is that of the animal's purchase, once that is an expense. */
export function animalValues(history: AnimalHistory | null, bill: Bill | null, newId: () => string): AnimalValues {
  const animal = history ? profileOf(history) : { ...NEW_ANIMAL, id: newId() }
  return {
    ...animal,
    ...(bill ? creditValuesOf(bill) : NO_CREDIT),
    count: String(animal.count),
    purchasePaise: amountText(animal.purchasePaise),
    recordPurchase: bill !== null,
    purchaseId: bill?.entry.id ?? newId(),
  }
}

export const recordsPurchase = ({ recordPurchase, purchasePaise }: AnimalValues): boolean =>
  recordPurchase && purchasePaise.trim() !== ''

/** Only a price that is an expense can be on credit. */
export function parseAnimal(values: AnimalValues, source: Source): ParsedWithCredit<Animal> {
  return withCredit(SCHEMA.animals.parse(values, source), recordsPurchase(values) ? values : NO_CREDIT, source)
}

/** A draft belongs to one animal record, and may name the party that its price is on credit with. */
export function animalDraft(id: string, partyId: string | null): DraftScope {
  return { ...draftOf('animals', { id }, ['id']), names: namedBy('transactions', { partyId }) }
}
