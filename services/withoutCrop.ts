import groupBy from 'lodash/groupBy'

import type { Reader } from '@/db/reader'
import { tallyWithoutCrop } from '@/db/withoutCrop'
import { cardStart, currentCrop } from '@/domain/crops'
import { FIRST_DAY, LAST_DAY, type Day } from '@/domain/days'
import { labourPricer } from '@/domain/labour'
import { sumPaise } from '@/domain/money'
import type { Place } from '@/domain/records'
import { totalsOf, type Totals } from '@/domain/totals'

/** Money and labour since `from` that name one of these farms but no crop. A farm that has none is left out. */
export async function readWithoutCrop(
  db: Reader,
  farmIds: readonly string[],
  from: Day = FIRST_DAY,
): Promise<Map<string, Totals>> {
  const period = { from, to: LAST_DAY }
  const [workers, [sums, extras, days]] = await Promise.all([db.list('workers'), tallyWithoutCrop(db, farmIds, period)])
  const labourUsed = labourPricer(workers, period)
  const found = new Map<string, Totals>()
  for (const id of farmIds) {
    const isHere = ({ farmId, cropCycleId }: Partial<Place>): boolean => farmId === id && !cropCycleId
    const extrasPaise = sumPaise(extras.filter(isHere), (extra) => extra.amountPaise)
    const totals = totalsOf(sums.filter(isHere), labourUsed({ days: days.filter(isHere), extrasPaise, isHere }))
    if (totals.incomePaise > 0 || totals.expensePaise > 0) found.set(id, totals)
  }
  return found
}

/** The same for the farms' cards, each as far back as its card looks. */
export async function readCardsWithoutCrop(db: Reader, today: Day): Promise<Map<string, Totals>> {
  const [farms, cycles] = await Promise.all([db.list('farms'), db.list('cropCycles')])
  const worked = farms.flatMap(({ id, archived }) => (archived ? [] : [id]))
  const byStart = groupBy(worked, (id) => cardStart(currentCrop(cycles, id), today))
  const found = await Promise.all(Object.entries(byStart).map(([from, ids]) => readWithoutCrop(db, ids, from as Day)))
  return new Map(found.flatMap((some) => [...some]))
}
