import groupBy from 'lodash/groupBy'

import type { Reader } from '@/db/engine/reader'
import { FIRST_DAY, LAST_DAY, type Day } from '@/domain/days'
import { cardCrops, cardStart } from '@/domain/farms/crops'
import { hasFigures, type Totals } from '@/domain/reports/totals'
import { readPlaceTotals } from '@/services/reports/totals'

/** Money and labour since `from` that name one of these farms but no crop. A farm that has none is left out. */
export async function readWithoutCrop(
  db: Reader,
  farmIds: readonly string[],
  from: Day = FIRST_DAY,
): Promise<Map<string, Totals>> {
  const totals = await readPlaceTotals(db, 'farmId', farmIds, { countedIn: { from, to: LAST_DAY }, withoutCrop: true })
  return new Map([...totals].filter(([, own]) => hasFigures(own)))
}

/** The same for the farms' cards, each as far back as its card looks. */
export async function readCardsWithoutCrop(
  db: Reader,
  farmIds: readonly string[],
  today: Day,
): Promise<Map<string, Totals>> {
  const cycles = await db.list('cropCycles')
  const byStart = groupBy(farmIds, (id) => cardStart(cardCrops(cycles, id), today))
  const found = await Promise.all(Object.entries(byStart).map(([from, ids]) => readWithoutCrop(db, ids, from as Day)))
  return new Map(found.flatMap((some) => [...some]))
}
