import groupBy from 'lodash/groupBy'

import type { Reader } from '@/db/engine/reader'
import { tallyAttendance, tallyEntries, tallyExtras } from '@/db/queries/tallies'
import { FIRST_DAY, LAST_DAY, type Day } from '@/domain/days'
import { cardCrops, cardStart } from '@/domain/farms/crops'
import { placeTotaller, type Totals } from '@/domain/reports/totals'

/** Money and labour since `from` that name one of these farms but no crop. A farm that has none is left out. */
export async function readWithoutCrop(
  db: Reader,
  farmIds: readonly string[],
  from: Day = FIRST_DAY,
): Promise<Map<string, Totals>> {
  const period = { from, to: LAST_DAY }
  const everyFarm = { period, withoutCrop: true }
  const rowFilter = { ...everyFarm, farmId: farmIds }
  const [workers, sums, extras, days] = await Promise.all([
    db.list('workers'),
    tallyEntries(db, rowFilter, ['farmId']),
    tallyExtras(db, rowFilter, ['farmId']),
    // Days have no index by farm, so one pass serves all farms until attendance or a rate changes.
    db.remember({ name: `daysWithoutCrop ${from}`, from: ['attendance', 'workers'] }, () =>
      tallyAttendance(db, everyFarm, ['farmId']),
    ),
  ])
  const totalsAt = placeTotaller(workers, period, { sums, days, extras })
  const found = new Map<string, Totals>()
  for (const id of farmIds) {
    const totals = totalsAt(({ farmId, cropCycleId }) => farmId === id && !cropCycleId)
    if (totals.incomePaise > 0 || totals.expensePaise > 0) found.set(id, totals)
  }
  return found
}

/** The same for the farms' cards, each as far back as its card looks. */
export async function readCardsWithoutCrop(db: Reader, today: Day): Promise<Map<string, Totals>> {
  const [farms, cycles] = await Promise.all([db.list('farms'), db.list('cropCycles')])
  const worked = farms.flatMap(({ id, archived }) => (archived ? [] : [id]))
  const byStart = groupBy(worked, (id) => cardStart(cardCrops(cycles, id), today))
  const found = await Promise.all(Object.entries(byStart).map(([from, ids]) => readWithoutCrop(db, ids, from as Day)))
  return new Map(found.flatMap((some) => [...some]))
}
