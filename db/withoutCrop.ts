import type { Reader } from '@/db/reader'
import { IN_LIST } from '@/db/repository'
import type { Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { KindSum } from '@/domain/totals'
import type { DayTally } from '@/domain/wages'

type ByFarm<Row> = (Row & { farmId: string })[]

const NO_CROP = 'cropCycleId IS NULL AND date BETWEEN ? AND ?'

/** The entries, extras and days that name a farm but no crop. The days are those of every farm. */
export function tallyWithoutCrop(
  db: Reader,
  farmIds: readonly string[],
  { from, to }: Period,
): Promise<[sums: ByFarm<KindSum>, extras: ByFarm<{ amountPaise: Paise }>, days: ByFarm<DayTally>]> {
  const sums = <Row>(table: string, kinds: string): Promise<ByFarm<Row>> =>
    db.all(
      `SELECT farmId, kind, sum(amountPaise) AS amountPaise FROM ${table}
       WHERE ${kinds} AND farmId ${IN_LIST} AND ${NO_CROP} GROUP BY farmId, kind`,
      [JSON.stringify(farmIds), from, to],
    )
  // Days have no index by farm, so one pass serves all farms until attendance or a rate changes.
  const days = db.remember({ name: `daysWithoutCrop ${from} ${to}`, subjects: ['attendance', 'workers'] }, () =>
    db.all<DayTally & { farmId: string }>(
      `SELECT farmId, workerId, rateEnd AS date, status, ratePaise, count(*) AS count FROM workedDays
       WHERE farmId IS NOT NULL AND ${NO_CROP} GROUP BY farmId, workerId, rateEnd, status, ratePaise`,
      [from, to],
    ),
  )
  return Promise.all([
    sums<KindSum>('transactions', 'true'),
    sums<{ amountPaise: Paise }>('workerAdjustments', "kind = 'extra'"),
    days,
  ])
}
