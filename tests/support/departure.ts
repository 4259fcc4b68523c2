import type { Departure } from '@/domain/livestock/herd'

import { TODAY } from './records'

let lastId = 0

export const aDeparture = (fields: Partial<Departure>): Departure => ({
  animalId: 'flock',
  status: 'sold',
  count: 1,
  date: TODAY,
  salePaise: null,
  partId: `part-${++lastId}`,
  saleId: `sale-${lastId}`,
  createdAt: `${TODAY}T06:00:00.000Z`,
  ...fields,
})
