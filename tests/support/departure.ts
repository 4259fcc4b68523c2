import { plainBill } from '@/domain/entries/bills'
import { animalLink } from '@/domain/entries/links'
import type { DepartureInput } from '@/domain/livestock/departureForm'

import { anEntry, TODAY } from './records'

let lastId = 0

export const aDeparture = (fields: Partial<DepartureInput>): DepartureInput => ({
  animalId: 'flock',
  status: 'sold',
  count: 1,
  date: TODAY,
  salePaise: null,
  partId: `part-${++lastId}`,
  saleId: `sale-${lastId}`,
  createdAt: `${TODAY}T06:00:00.000Z`,
  partyId: null,
  spot: null,
  ...fields,
})

/** What a write of an animal or event needs, with the farmer's `answers` to its questions. */
export const saving = (answers = {}) => ({
  newId: () => `new-${++lastId}`,
  now: new Date(`${TODAY}T07:00:00Z`),
  answers,
})

export const aSale = (animal, fields = {}) =>
  anEntry({ ...animalLink(animal), kind: 'income', category: 'animalSale', ...fields })

export const aPurchase = (animal, fields = {}) =>
  anEntry({ ...animalLink(animal), category: 'animalPurchase', ...fields })

/** An entry as the entry form hands it over. */
export const asTrade = (entry, count = '', more = false) => ({ bill: plainBill(entry), count: String(count), more })
